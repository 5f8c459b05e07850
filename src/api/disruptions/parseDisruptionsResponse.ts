// Also runs in the iOS widget extension, which has only ECMAScript globals.
import { removeDuplicates } from '../../domain/collections';
import { capitalizeFirstLetter } from '../../domain/search/text';
import type {
  Disruption,
  DisruptionList,
  ReplacementBusStop,
} from '../../domain/types';
import type { DisruptionScope } from '../../services/TravelProvider';
import { parseRows, parseValue, rowsSchema } from '../http/validation';
import { convertPhases, dropEndedPeriods } from './convertPhases';
import { formatHeading, formatSection, joinParagraphs } from './entryText';
import { entrySchema, type CalamityEntry, type SectionEntry } from './schemas';

const RESOLVED_PHASE_ID = '4';
const UNKNOWN_END_PATTERN = /^\D+$|^(?!.*\btot\b).*(on|niet )bekend/i;
const LOWER_BOUND_PATTERN =
  /ten ?minste|minstens|minimaal|\bzeker\b|in (ieder|elk) geval/i;

/** Without an `endTime`, the `end` of a disruption is only the end of the service day. */
function convertEnd({
  end,
  expectedDuration,
}: SectionEntry): Pick<Disruption, 'end' | 'endKind'> {
  const description = formatHeading(expectedDuration?.description);
  if (/rest van de dag/i.test(description)) {
    return { end, endKind: 'restOfDay' };
  }
  const isUnknown = UNKNOWN_END_PATTERN.test(description);
  return {
    end: isUnknown ? null : (expectedDuration?.endTime ?? end),
    endKind: LOWER_BOUND_PATTERN.test(description) ? 'lowerBound' : 'estimate',
  };
}

function convertBusStops(
  { alternativeTransportTimespans }: SectionEntry,
  now: number,
): ReplacementBusStop[] {
  const locations = dropEndedPeriods(alternativeTransportTimespans, now)
    .flatMap(({ alternativeTransport }) => alternativeTransport?.location ?? [])
    .filter(({ description }) => description);
  return removeDuplicates(
    locations,
    ({ station, description }) => `${station.name}|${description}`,
  ).map(({ station, description }) => ({
    stationName: station.name,
    description: capitalizeFirstLetter(formatHeading(description)),
  }));
}

function convertSectionEntry(entry: SectionEntry, now: number): Disruption {
  const stationNames = [
    ...new Set(
      entry.publicationSections.flatMap(publication =>
        publication.section.stations.map(({ name }) => name),
      ),
    ),
  ];
  const section = formatSection(entry.title, stationNames);
  const phases = convertPhases(entry, section, now);

  return {
    id: entry.id,
    type: entry.type === 'MAINTENANCE' ? 'works' : 'disruption',
    title: phases[0].title,
    section,
    start: entry.start,
    ...convertEnd(entry),
    text: joinParagraphs([
      ...phases.map(({ text }) => text),
      entry.expectedDuration?.description,
    ]),
    isAnnouncement: false,
    isResolved: entry.phase?.id === RESOLVED_PHASE_ID,
    stationNames,
    phases,
    busStops: convertBusStops(entry, now),
  };
}

function convertCalamity(entry: CalamityEntry): Disruption {
  return {
    id: entry.id,
    type: 'disruption',
    title: capitalizeFirstLetter(formatHeading(entry.title)),
    section: '',
    start: null,
    end: null,
    endKind: 'estimate',
    text: joinParagraphs([
      entry.description,
      ...entry.bodyItems.map(item => item.content?.text),
    ]),
    isAnnouncement: entry.priority === 'PRIO_3',
    isResolved: false,
    stationNames: [],
    phases: [],
    busStops: [],
  };
}

/**
 * Converts a parsed JSON body, or throws a ProviderError. Scope "planned" includes
 * active works, because recurring works leave the active list between timespans.
 */
export function parseDisruptionsResponse(
  body: unknown,
  now: number,
  scope: DisruptionScope = 'active',
): DisruptionList {
  const rows = parseValue(rowsSchema, body, 'disruptions');
  const entries = parseRows(entrySchema, rows, 'disruptions');
  return {
    disruptions: entries
      .filter(({ type, isActive }) =>
        scope === 'active' ? isActive : type === 'MAINTENANCE',
      )
      .map(entry =>
        entry.type === 'CALAMITY'
          ? convertCalamity(entry)
          : convertSectionEntry(entry, now),
      ),
    isComplete: entries.length === rows.length,
  };
}
