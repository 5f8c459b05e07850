import { groupItems } from '../../domain/collections';
import { capitalizeFirstLetter, normalizeText } from '../../domain/search/text';
import { formatIsoTime } from '../../domain/time/time';
import type { DisruptionPhase } from '../../domain/types';
import { formatHeading, formatSentence, listDistinctTexts } from './entryText';
import { findAffectedSections } from './findAffectedSections';
import { parseSituation, type SituationClause } from './parseSituation';
import type { EntryTimespan, SectionEntry } from './schemas';

type Period = Pick<EntryTimespan, 'start' | 'end'>;

/** Returns the current and future periods, or the last one when all have ended. */
export function dropEndedPeriods<Item extends Period>(
  periods: Item[],
  now: number,
): Item[] {
  const openPeriods = periods.filter(
    ({ end }) => !end || Date.parse(end) > now,
  );
  const lastEnd = periods.at(-1)?.end;
  return openPeriods.length > 0
    ? openPeriods
    : periods.filter(({ end }) => end === lastEnd);
}

function startsBeforeEnd({ start }: Period, { end }: Period): boolean {
  return !start || !end || start < end;
}

/** The title can shorten a name: "Leiden – Haarlem" for "Leiden Centraal". */
function isWholeLine(clause: SituationClause, line: string): boolean {
  const endNames = line.split(' – ').map(normalizeText);
  const stationNames = clause.stationNames.map(normalizeText);
  return (
    !clause.isOneWay &&
    endNames.length === stationNames.length &&
    endNames.every(end => stationNames.some(name => name.startsWith(end)))
  );
}

function formatLocation(
  clauses: SituationClause[],
  section: string,
): string | null {
  const lines = section.split(', ');
  const repeatsSection =
    clauses.every(clause => lines.some(line => isWholeLine(clause, line))) &&
    lines.every(line => clauses.some(clause => isWholeLine(clause, line)));
  const locations = listDistinctTexts(clauses.map(({ location }) => location));
  return repeatsSection || clauses.length === 0
    ? null
    : capitalizeFirstLetter(locations.join(', '));
}

function formatAlternativeTransport(
  { alternativeTransportTimespans }: SectionEntry,
  timespans: EntryTimespan[],
  now: number,
): string | null {
  const sentences = dropEndedPeriods(alternativeTransportTimespans, now)
    .filter(period =>
      timespans.some(
        timespan =>
          startsBeforeEnd(period, timespan) &&
          startsBeforeEnd(timespan, period),
      ),
    )
    .map(period => formatSentence(period.alternativeTransport?.label));
  return (
    listDistinctTexts(sentences).join('\n') ||
    formatSentence(timespans[0].alternativeTransport?.label)
  );
}

/** Groups the timespans that have not ended by their situation. */
export function convertPhases(
  entry: SectionEntry,
  section: string,
  now: number,
): DisruptionPhase[] {
  const defaultStart = entry.start ?? formatIsoTime(now);
  const entryTimespans: EntryTimespan[] =
    entry.timespans.length > 0 ? entry.timespans : [{ start: null, end: null }];
  const datedTimespans = entryTimespans
    .map(timespan => ({
      ...timespan,
      start: timespan.start ?? defaultStart,
      end: timespan.end ?? entry.end,
    }))
    .sort(
      (first, second) => Date.parse(first.start) - Date.parse(second.start),
    );

  return groupItems(
    dropEndedPeriods(datedTimespans, now),
    ({ situation }) => situation?.label ?? '',
  ).map(timespans => {
    const [{ situation, additionalTravelTime }] = timespans;
    const { title, clauses } = parseSituation(formatHeading(situation?.label));
    return {
      timespans: timespans.map(({ start, end }) => ({ start, end })),
      title:
        (entry.type === 'MAINTENANCE'
          ? title.replace(/ door werkzaamheden$/, '')
          : title) || section,
      location: formatLocation(clauses, section),
      text: formatSentence(situation?.label) ?? '',
      sections: findAffectedSections(clauses, entry.publicationSections),
      alternativeTransport: formatAlternativeTransport(entry, timespans, now),
      additionalTravelTime: formatSentence(
        additionalTravelTime?.label ?? entry.summaryAdditionalTravelTime?.label,
      ),
      advices: listDistinctTexts(
        timespans.flatMap(({ advices }) => advices ?? []),
      ),
    };
  });
}
