// The first lookahead excludes a number that is followed by a town, as in
// "Rijksstraatweg 1200 De Meern" and "Plein 1944 te Nijmegen".
const POSTCODE_PATTERN =
  /\b(?:[Nn][Ll]-)?([1-9]\d{3})(?! (?:De|te) [A-Z])\s{0,3}([A-Za-z]{2})(?![A-Za-zÀ-ÿ])/;

export function containsPostcode(text: string): boolean {
  return POSTCODE_PATTERN.test(text);
}

/** Returns the first Dutch postcode in `text` as "2741JV", or null. */
export function findPostcode(text: string): string | null {
  const match = POSTCODE_PATTERN.exec(text);
  return match && `${match[1]}${match[2].toUpperCase()}`;
}

/** Returns "Neude 11, Utrecht" for "Neude 11, 3512 AE Utrecht". */
export function removePostcode(text: string): string {
  return text
    .replace(POSTCODE_PATTERN, ' ')
    .split(',')
    .map(part => part.replace(/\s+/g, ' ').trim())
    .filter(part => part !== '')
    .join(', ');
}

/** Returns "2611GS 87 Delft" for "Delft 2611GS 87", where the postcode replaces the street. */
export function movePostcodeToStart(text: string): string {
  const match = POSTCODE_PATTERN.exec(text);
  if (!match) {
    return text;
  }
  const prefix = text.slice(0, match.index);
  const suffix = text.slice(match.index + match[0].length);
  return /^\D+$/.test(prefix) && /^ ?\d/.test(suffix)
    ? `${match[0]}${suffix} ${prefix}`
    : text;
}
