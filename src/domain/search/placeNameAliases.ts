import { normalizeText } from './text';

/** Everyday names, with their spelling in the timetable. */
const ALIASES: [RegExp, string][] = [
  [/(?<!van )\bden[\s-]*bosch\b/i, "'s-Hertogenbosch"],
  [/['‘’]?\bs[- ]?gravenhage\b|\bdenhaag\b|\bthe hague\b/i, 'Den Haag'],
  [/\ba['‘’`´]dam\b/i, 'Amsterdam'],
  [/\br['‘’`´]dam\b/i, 'Rotterdam'],
  [/\bcs\b|\bc\.s\.?\s*$/i, 'Centraal'],
];

/** Words that travellers add to a station's name, also while "station" is half typed. */
const STATION_WORD_PATTERN =
  /\b(ns|(centraal |trein)?stat(i|io|ion)?)\b| centr(aal|um)\b/g;

/** Returns "utrecht Centraal" for "utrecht cs". */
export function expandPlaceNameAliases(text: string): string {
  return ALIASES.reduce(
    (result, [pattern, name]) => result.replace(pattern, name),
    text,
  );
}

/** Returns one comparison form for "Den Bosch" and "'s-Hertogenbosch". */
export function normalizePlaceName(text: string): string {
  return normalizeText(expandPlaceNameAliases(text));
}

/**
 * Also applies the abbreviations of the timetable: "Laan v NOI" and "Alphen a/d Rijn",
 * of which "alphen aan" is the start.
 */
export function normalizeStationName(text: string): string {
  return normalizePlaceName(text)
    .replace(/\bvan\b/g, 'v')
    .replace(/\baan (d|den?)\b/g, 'a d')
    .replace(/ aan?$/, ' a')
    .replace(/\bhollands? ?spoor\b/g, 'hs')
    .replace(/\bhauptbahnhof\b/g, 'hbf');
}

/** Reduces "ns station haarlem" and "haarlem centraal" to "haarlem". */
export function removeStationWords(normalizedQuery: string): string {
  return normalizedQuery.replace(STATION_WORD_PATTERN, '').trim();
}
