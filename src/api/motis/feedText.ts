/** Some operators append an English translation after "--". */
const TRANSLATION_SEPARATOR_PATTERN = /(?:[\s|]|(?<=[.!?]))--(?!-*>)|--[\s|]/;

export function removeTranslation(text: string): string {
  return (
    text.split(TRANSLATION_SEPARATOR_PATTERN).find(part => /\w/.test(part)) ??
    ''
  );
}

/** Removes the line breaks of stop displays ("|") and stray punctuation. */
export function cleanFeedText(text: string): string {
  return text
    .replace(/(\w) \| (?=[A-Z])/g, '$1 – ')
    .replace(/[|\t \u00a0]+/g, ' ')
    .replace(/ ([,.:;!?])(?=\s|$)/g, '$1')
    .replace(/([^.])\.[.,;](?!\.)/g, '$1.')
    .replace(/^[\s,.:;/*-]+|[\s,:;/*-]{1,20}$/g, '');
}
