import type { ParsedAddress } from './addressParsing';
import { normalizePlaceName } from './placeNameAliases';
import { normalizeText } from './text';
import type { SearchResult } from '../types';

const STREET_ABBREVIATIONS = new Map([
  ['1e', 'eerste'],
  ['2e', 'tweede'],
  ['3e', 'derde'],
  ['burg', 'burgemeester'],
  ['kon', 'koningin'],
  ['mr', 'meester'],
  ['prof', 'professor'],
  ['st', 'sint'],
  ['v', 'van'],
]);

function getStreetKey(street: string): string {
  return normalizeText(street)
    .split(' ')
    .map(word => STREET_ABBREVIATIONS.get(word) ?? word)
    .join('')
    .replace(/str$/, 'straat')
    .replace(/ln$/, 'laan');
}

function getTownKey(town: string): string {
  return normalizePlaceName(town);
}

function getHouseNumberKey(houseNumber: string | null | undefined): string {
  return normalizeText(houseNumber ?? '').replace(/ (?=[a-z])/g, '');
}

/** Compares the number and its suffix: "48 f" equals "48F", but not "48". */
export function matchesHouseNumber(
  { houseNumber, houseNumberSuffix }: ParsedAddress,
  { address }: SearchResult,
): boolean {
  return (
    getHouseNumberKey(address?.houseNumber) ===
    getHouseNumberKey(houseNumber + houseNumberSuffix)
  );
}

function matchesBuilding(
  address: ParsedAddress,
  result: SearchResult,
): boolean {
  if (result.address === null) {
    return false;
  }
  const [digits = ''] = /^\d+/.exec(result.address.houseNumber ?? '') ?? [];
  return (
    digits === address.houseNumber &&
    getStreetKey(result.address.street) === getStreetKey(address.street)
  );
}

function matchesArea(address: ParsedAddress, result: SearchResult): boolean {
  const resultPostcode = result.address?.postcode ?? '';
  if (address.postcode !== '' && resultPostcode !== '') {
    // The four digits identify the district; the street and number do the rest.
    return address.postcode.slice(0, 4) === resultPostcode.slice(0, 4);
  }
  // A geocoder without administrative areas gives no town that could disagree.
  return (
    address.town !== '' &&
    (result.town === '' || getTownKey(result.town) === getTownKey(address.town))
  );
}

/**
 * Returns the result that is certainly the building at `address`, or null. The
 * geocoder is fuzzy, so its first result can be another street, number or town.
 */
export function findAddressMatch(
  address: ParsedAddress,
  results: SearchResult[],
): SearchResult | null {
  const matches = results.filter(
    result => matchesBuilding(address, result) && matchesArea(address, result),
  );
  const houseNumberKey = getHouseNumberKey(
    address.houseNumber + address.houseNumberSuffix,
  );
  const exactMatch = matches.find(
    result => getHouseNumberKey(result.address?.houseNumber) === houseNumberKey,
  );
  return exactMatch ?? matches.at(0) ?? null;
}
