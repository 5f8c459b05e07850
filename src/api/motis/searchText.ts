import { MAX_SEARCH_TEXT_LENGTH } from '../../domain/limits';
import {
  parseAddress,
  separateHouseNumber,
  type ParsedAddress,
} from '../../domain/search/addressParsing';
import { expandPlaceNameAliases } from '../../domain/search/placeNameAliases';
import {
  findPostcode,
  movePostcodeToStart,
  removePostcode,
} from '../../domain/search/postcode';
import { cleanTypedText } from '../../domain/search/text';

/** The geocoder returns an empty array for shorter text. */
const MIN_GEOCODER_TEXT_LENGTH = 3;

/** Matches "12" and "12a Delft", but not the street "2e Oosterparkstraat". */
const STREETLESS_TEXT_PATTERN = /^\d\S*(?: \D*)?$|^(?!.*[a-z]{3})/i;
const POSTCODE_AND_TOWN_PATTERN = /^\d{4}\D*$/;
const STOP_WORD_PATTERN = /\b(?:bus|tram|metro)?halte\b ?/i;

export interface GeocoderQuery {
  text: string;
  /** `text` without the suffix of its house number; null when it has no suffix. */
  fallbackText: string | null;
  /** The word before the house number, with that number; null when `text` has no more. */
  townlessText: string | null;
  address: ParsedAddress;
  /** Set when the text has a postcode in place of a street. */
  requiredPostcode: string | null;
  /** True for "halte Markt". No stop has that word in its name. */
  isStopRequested: boolean;
}

/** The geocoder reads a house number as one word: "48f" for "48 f", "12-3" for "12 / 3". */
function joinSuffix(suffix: string): string {
  return suffix.replace(/[ /-]+/g, '-').replace(/^-(?=[a-z]\b)/i, '');
}

/** Returns null when the geocoder cannot match anything. */
export function buildGeocoderQuery(typedText: string): GeocoderQuery | null {
  // The slice can leave half an emoji, for which encodeURIComponent throws.
  const cleanText = cleanTypedText(
    typedText.trim().slice(0, MAX_SEARCH_TEXT_LENGTH),
  ).replace(/\s+/g, ' ');
  const fullText = movePostcodeToStart(separateHouseNumber(cleanText));
  // Beside a street, a postcode spoils the match.
  const text = expandPlaceNameAliases(
    removePostcode(fullText.replace(STOP_WORD_PATTERN, '')),
  );
  const postcode = findPostcode(fullText);
  const isStreetless =
    STREETLESS_TEXT_PATTERN.test(text) ||
    POSTCODE_AND_TOWN_PATTERN.test(fullText);
  const requiredPostcode = isStreetless ? postcode : null;
  // A server that indexes postcodes has them as street names.
  const address = parseAddress(requiredPostcode ? `postcode ${text}` : text);
  const { houseNumber, houseNumberSuffix } = address;
  const buildText = (suffix: string): string =>
    `${requiredPostcode ?? ''} ${text.replace(houseNumber + houseNumberSuffix, houseNumber + suffix)}`.trim();

  const geocoderText = buildText(joinSuffix(houseNumberSuffix));
  const streetWords = address.street.split(' ');
  const canHaveTown =
    houseNumber !== '' && (address.town !== '' || streetWords.length > 1);
  return geocoderText.length < MIN_GEOCODER_TEXT_LENGTH
    ? null
    : {
        text: geocoderText,
        fallbackText: houseNumberSuffix === '' ? null : buildText(''),
        townlessText:
          canHaveTown && !requiredPostcode
            ? `${streetWords.at(-1)} ${houseNumber}`
            : null,
        address: { ...address, postcode: postcode ?? '' },
        requiredPostcode,
        isStopRequested: STOP_WORD_PATTERN.test(fullText),
      };
}
