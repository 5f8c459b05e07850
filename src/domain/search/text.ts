/** Returns a comparison form: lower case, without accents or punctuation. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Reports whether every query word starts a word of the text; both are normalized. */
export function matchesQuery(
  normalizedText: string,
  normalizedQuery: string,
): boolean {
  return normalizedQuery
    .split(' ')
    .every(word => ` ${normalizedText}`.includes(` ${word}`));
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
