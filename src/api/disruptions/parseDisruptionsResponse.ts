// Also runs in the iOS widget extension, which has only ECMAScript globals.
import { capitalizeFirstLetter } from '../../domain/search/text';
import type { Disruption } from '../../domain/types';
import { convertHtmlToText } from '../http/convertHtmlToText';
import { parseRows } from '../http/validation';
import {
  entrySchema,
  type CalamityEntry,
  type SectionEntry,
  type Timespan,
} from './schemas';

function formatHeading(sentence: string): string {
  return convertHtmlToText(sentence).replace(/\.$/, '');
}

function joinParagraphs(paragraphs: (string | null | undefined)[]): string {
  const texts = paragraphs.map(html => convertHtmlToText(html ?? ''));
  return [...new Set(texts)].filter(text => text !== '').join('\n\n');
}

/** Some labels are sentence fragments: "er rijden stopbussen". */
function formatSentence(label: string | null | undefined): string | null {
  const text = formatHeading(label ?? '');
  return text === '' ? null : `${capitalizeFirstLetter(text)}.`;
}

/**
 * Shortens "Door een seinstoring: tussen A en B rijden er geen treinen." to
 * "Geen treinen door een seinstoring" when all sections have one consequence.
 */
function formatTitle(entry: SectionEntry, situation: string): string {
  const cause = /^Door ([^:]+):/.exec(situation)?.[1];
  const [consequence, ...otherConsequences] = new Set(
    entry.publicationSections.map(section => section.consequence?.description),
  );
  return formatHeading(
    cause && consequence && otherConsequences.length === 0
      ? `${capitalizeFirstLetter(consequence)} door ${cause}`
      : situation,
  );
}

/** Returns the current and future timespans, or the last one when all have ended. */
function getRemainingTimespans(timespans: Timespan[], now: number): Timespan[] {
  const remaining = timespans.filter(
    ({ end }) => !end || Date.parse(end) > now,
  );
  return remaining.length > 0 ? remaining : timespans.slice(-1);
}

function convertSectionEntry(entry: SectionEntry, now: number): Disruption {
  const timespans = getRemainingTimespans(entry.timespans, now);
  const timespan = timespans.at(0);
  const transportTimespan = getRemainingTimespans(
    entry.alternativeTransportTimespans,
    now,
  ).at(0);
  const section = formatHeading(entry.title).replace(/ - /g, ' – ');
  const stationNames = entry.publicationSections.flatMap(publication =>
    publication.section.stations.map(station => station.name),
  );
  // Recurring works are inactive between two timespans, although they have started.
  const start = entry.isActive ? entry.start : (timespan?.start ?? entry.start);

  return {
    id: entry.id,
    type: entry.type === 'MAINTENANCE' ? 'works' : 'disruption',
    title: formatTitle(entry, timespan?.situation?.label ?? '') || section,
    section,
    start: start ?? null,
    end: entry.end ?? null,
    text: joinParagraphs([
      ...timespans.map(({ situation }) => situation?.label),
      entry.expectedDuration?.description,
    ]),
    isAnnouncement: false,
    stationNames: [...new Set(stationNames)],
    alternativeTransport: formatSentence(
      transportTimespan?.alternativeTransport?.label ??
        timespan?.alternativeTransport?.label,
    ),
    additionalTravelTime: formatSentence(
      entry.summaryAdditionalTravelTime?.label ??
        timespan?.additionalTravelTime?.label,
    ),
    advices: (timespan?.advices ?? []).map(convertHtmlToText),
  };
}

function convertCalamity(entry: CalamityEntry): Disruption {
  return {
    id: entry.id,
    type: 'disruption',
    title: formatHeading(entry.title),
    section: '',
    start: null,
    end: null,
    text: joinParagraphs([
      entry.description,
      ...entry.bodyItems.map(item => item.content?.text),
    ]),
    isAnnouncement: entry.priority === 'PRIO_3',
    stationNames: [],
    alternativeTransport: null,
    additionalTravelTime: null,
    advices: [],
  };
}

/** Returns the active entries of a parsed JSON body. Throws a ProviderError. */
export function parseDisruptionsResponse(
  body: unknown,
  now: number,
): Disruption[] {
  return parseRows(entrySchema, body, 'disruptions')
    .filter(entry => entry.isActive)
    .map(entry =>
      entry.type === 'CALAMITY'
        ? convertCalamity(entry)
        : convertSectionEntry(entry, now),
    );
}

/** Returns the works that are absent from the active list. Throws a ProviderError. */
export function parsePlannedWorksResponse(
  body: unknown,
  now: number,
): Disruption[] {
  return parseRows(entrySchema, body, 'disruptions').flatMap(entry =>
    entry.type === 'MAINTENANCE' && !entry.isActive
      ? [convertSectionEntry(entry, now)]
      : [],
  );
}
