import { normalizeText } from './text';

/** Everyday names, with their spelling in the timetable. */
const ALIASES: [RegExp, string][] = [
  [/(?<!van )\bden\s*bosch\b/i, "'s-Hertogenbosch"],
  [/['‘’]?\bs[- ]?gravenhage\b|\bdenhaag\b|\bthe hague\b/i, 'Den Haag'],
  [/\ba['’]dam\b/i, 'Amsterdam'],
  [/\br['’]dam\b/i, 'Rotterdam'],
  [/\bcs\b|\bc\.s\.?$/i, 'Centraal'],
];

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
