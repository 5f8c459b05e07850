import { MAX_SEARCH_TEXT_LENGTH } from '../../domain/limits';
import { expandPlaceNameAliases } from '../../domain/search/placeNameAliases';
import { containsPostcode, removePostcode } from '../../domain/search/postcode';

/** The geocoder returns an empty array for shorter text. */
const MIN_GEOCODER_TEXT_LENGTH = 3;

const STATION_WORD_PATTERN = /(^| )(ns[- ]?|trein)?station( |$)/i;

function getSearchableText(text: string): string | null {
  return text.length >= MIN_GEOCODER_TEXT_LENGTH ? text : null;
}

/** Returns the text to send, or null when the geocoder cannot match anything. */
export function buildGeocoderText(typedText: string): string | null {
  const text = typedText
    .trim()
    .slice(0, MAX_SEARCH_TEXT_LENGTH)
    // No name holds an emoji, and encodeURIComponent throws for half of one.
    .replace(/[\ud800-\udfff]/g, '')
    .normalize('NFC')
    .replace(/[‘’ʼ`´]/g, "'")
    .replace(/[‐‑–—]/g, '-')
    .replace(/\s+/g, ' ');
  // The geocoder does not index postcodes, and one in the text spoils the match.
  const remainingText = removePostcode(text);
  if (containsPostcode(text) && !/[a-z]{3}/i.test(remainingText)) {
    return null;
  }
  return getSearchableText(expandPlaceNameAliases(remainingText));
}

/** Returns "delft" for "station delft"; null when `text` asks for no station. */
export function extractStationName(text: string): string | null {
  return STATION_WORD_PATTERN.test(text)
    ? getSearchableText(text.replace(STATION_WORD_PATTERN, ' ').trim())
    : null;
}
