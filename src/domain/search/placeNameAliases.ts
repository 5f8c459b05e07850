/** Everyday names, with their spelling in the timetable. */
const ALIASES: [RegExp, string][] = [
  [/(?<!van )\bden\s+bosch\b/i, "'s-Hertogenbosch"],
  [/['‘’]?\bs[- ]gravenhage\b/i, 'Den Haag'],
  [/\ba['’]dam\b/i, 'Amsterdam'],
  [/\br['’]dam\b/i, 'Rotterdam'],
  [/\bcs\b/i, 'Centraal'],
];

/** Returns "utrecht Centraal" for "utrecht cs". Call it before normalizeText. */
export function expandPlaceNameAliases(text: string): string {
  return ALIASES.reduce(
    (result, [pattern, name]) => result.replace(pattern, name),
    text,
  );
}
