type OptionalText = string | null | undefined | false;

export function lowercaseFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** Joins the non-empty parts of a visible caption: "1 u 4 min · 2 overstappen". */
export function joinCaptionParts(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts of a screen-reader label. */
export function joinSpokenParts(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Keeps "spoor 5b" or "1 u 4 min" on one line. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

/** Keeps each number of a longer text on the line of the word after it. */
export function bindNumbersToUnits(text: string): string {
  return text.replace(/\d( min)? [a-z]/g, preventLineBreaks);
}
