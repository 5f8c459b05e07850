import { findPostcode, removePostcode } from './postcode';
import { cleanTypedText } from './text';

/** Missing parts are empty strings. */
export interface ParsedAddress {
  street: string;
  /** The digits only: "11" for "11-A". */
  houseNumber: string;
  /** As written, with its separator: "-A", " hs". */
  houseNumberSuffix: string;
  postcode: string;
  town: string;
}

const COUNTRY_PATTERN =
  /(?:^|\s)(?:nederland|(?:the )?netherlands|nl)$|^holland$/i;

/** A line for an addressee or a part of a building. */
const DELIVERY_DETAIL_PATTERN =
  /^(?:t\.?a\.?v|kamer|gebouw|unit|app(?:artement)?|(?:\d+e )?(?:etage|verdieping))(?:[ .:]|$)/i;
const CARE_OF_PATTERN = /^(?:p\/a|c\/o) /i;

/** "Prinsengracht 1001 hs" has the form of a postcode. */
const POSTCODE_LIKE_NUMBER_PATTERN = /([a-z] \d{4}) ?(hs|bg)\b/;

const STREET = '[^a-z]*[a-z].*?';
// The lookahead leaves a year in the street name, as in "Plein 1940 12".
const HOUSE_NUMBER = String.raw`(?!1[5-9]\d\d(?:-\d+)? \d)\d{1,5}`;
const SUFFIX = String.raw`(?:[ /-]{1,3}\d{1,4}|[ /-]{0,3}(?:hs|huis|bis|bg|hoog|rood|zwart|rd|zw|iii?|iv|[a-z]\d{0,3})\b)`;
const STREET_LINE_PATTERN = new RegExp(
  `^(${STREET}) (${HOUSE_NUMBER})(${SUFFIX}{0,3})(?:[.]? (?:(?:-|te|in) )?(.+))?$`,
  'i',
);

/** Returns "mekelweg 4 delft" for "mekelweg4delft" and "mekelweg nr. 4 delft", and "Neude 11" for "Neude, 11". */
export function separateHouseNumber(text: string): string {
  return text
    .replace(/([a-zà-ÿ]{3}\.?)(\d)/i, '$1 $2')
    .replace(/([a-zà-ÿ]) ?, ?(\d{1,3}[a-z]?)(?= ?,|$)/i, '$1 $2')
    .replace(/ (?:nr\.?|nummer) ?(?=\d)/i, ' ')
    .replace(/( \d+)([a-z]{4})/i, '$1 $2')
    .replace(POSTCODE_LIKE_NUMBER_PATTERN, '$1-$2');
}

function splitAddressLines(text: string): string[] {
  return removePostcode(text)
    .split(', ')
    .map(line => line.replace(COUNTRY_PATTERN, '').replace(CARE_OF_PATTERN, ''))
    .filter(line => line !== '' && !DELIVERY_DETAIL_PATTERN.test(line));
}

function parseLines(
  lines: string[],
  knownTown: string,
): Omit<ParsedAddress, 'postcode'> {
  for (const [index, line] of lines.entries()) {
    const match = STREET_LINE_PATTERN.exec(line);
    if (match) {
      const [, street, houseNumber, houseNumberSuffix, lineTown = ''] = match;
      const town = knownTown || lines[index + 1] || lineTown;
      return { street, houseNumber, houseNumberSuffix, town };
    }
  }
  const town = knownTown || (lines.length > 1 ? lines[lines.length - 1] : '');
  const street = lines.filter(line => line !== town).at(-1) ?? '';
  return { street, houseNumber: '', houseNumberSuffix: '', town };
}

/** Parses a Dutch address on one or more lines; drops its addressee and country. */
export function parseAddress(text: string, knownTown = ''): ParsedAddress {
  const separatedText = separateHouseNumber(
    cleanTypedText(text).replace(/[\r\n;]+/g, ','),
  );
  return {
    ...parseLines(splitAddressLines(separatedText), knownTown.trim()),
    postcode: findPostcode(separatedText) ?? '',
  };
}

/** Returns "Neude 11-A, Utrecht"; the postcode replaces a missing town. */
export function formatAddress(address: ParsedAddress): string {
  const { street, houseNumber, houseNumberSuffix, postcode, town } = address;
  return [
    `${street} ${houseNumber}${houseNumberSuffix}`.trim(),
    town || postcode,
  ]
    .filter(part => part !== '')
    .join(', ');
}

/** Omits the postcode and the suffix, which make the geocoder's match worse. */
export function buildAddressQuery(address: ParsedAddress): string {
  return formatAddress({ ...address, houseNumberSuffix: '', postcode: '' });
}
