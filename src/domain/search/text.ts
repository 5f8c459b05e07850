/** The Latin letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŋ: 'n',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ŧ: 't',
  þ: 'th',
};
const NON_BASE_LETTER_PATTERN = new RegExp(
  `[\\u0300-\\u036f\\u00ad${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);
/** The two ranges hold the scripts other than Latin. */
const SEPARATOR_PATTERN = /[^a-z0-9\u0370-\u1fff\u3040-\ud7ff]+/g;

/** Returns a comparison form: lower case, without accents or punctuation. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(NON_BASE_LETTER_PATTERN, letter => BASE_LETTERS[letter] ?? '')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}

/** Matches emoji, direction marks, soft hyphens and zero-width characters. */
const NON_TEXT_PATTERN =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2600-\u27bf\ud800-\udfff]|\ufe0f/g;

/** Returns typed or pasted text with plain quotes and hyphens, without NON_TEXT_PATTERN. */
export function cleanTypedText(text: string): string {
  return text
    .replace(NON_TEXT_PATTERN, '')
    .replace(/[‘’ʼ`´]/g, "'")
    .replace(/[‐‑–—]/g, '-')
    .normalize('NFKC');
}

/** Returns `matchesQuery` for one query, which a long list then splits only once. */
export function createQueryMatcher(
  normalizedQuery: string,
): (normalizedText: string) => boolean {
  const words = normalizedQuery.split(' ');
  const separatedWords = words.map(word => ` ${word}`);
  return text =>
    words.every(
      (word, index) =>
        text.startsWith(word) || text.includes(separatedWords[index]),
    );
}

/** Reports whether every query word starts a word of the text; both are normalized. */
export function matchesQuery(
  normalizedText: string,
  normalizedQuery: string,
): boolean {
  return createQueryMatcher(normalizedQuery)(normalizedText);
}

/** Reports whether `text` has `words` as consecutive whole words, after normalizeText. */
export function containsWords(text: string, words: string): boolean {
  return ` ${normalizeText(text)} `.includes(` ${normalizeText(words)} `);
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
