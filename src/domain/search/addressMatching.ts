import { groupItems, removeDuplicates } from '../collections';
import { isWithinDistance } from '../places/geometry';
import type { ParsedAddress } from './addressParsing';
import { normalizePlaceName } from './placeNameAliases';
import { normalizeText } from './text';
import type { SearchResult } from '../types';

/** The entrances of one house number and its suffixes lie within this distance. */
const MAX_BUILDING_DISTANCE_METERS = 500;
const MAX_SUGGESTION_COUNT = 3;

/** Districts that people write as their town, by the name of that town. */
const DISTRICT_PATTERNS = Object.entries({
  'den haag': /^(scheveningen|kijkduin|loosduinen)$/,
  amsterdam: /^amsterdam /,
});
/** Matches the province in "Rijswijk (ZH)" and "Hengelo Gld". */
const PROVINCE_SUFFIX_PATTERN = / (dr|fr|gld|gr|l|lb|nb|nh|ov|ut|zh|zld)$/;

export interface AddressResolution {
  /** The result that is certainly the building; null with an `errorKind`. */
  match: SearchResult | null;
  /** "conflict": the town and the postcode disagree. "ambiguous": several buildings fit. */
  errorKind: 'notFound' | 'conflict' | 'ambiguous' | null;
  /** The results that only the traveller can accept. */
  candidates: SearchResult[];
}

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
  const key = normalizePlaceName(town).replace(PROVINCE_SUFFIX_PATTERN, '');
  return DISTRICT_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ?? key;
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

/** Compares the town and the postcode, each only when both sides have it. */
function compareAreas(address: ParsedAddress, result: SearchResult): boolean[] {
  return [
    [getTownKey(address.town), getTownKey(result.town)],
    // The four digits identify the district; the street and number do the rest.
    [address.postcode.slice(0, 4), result.address?.postcode?.slice(0, 4)],
  ]
    .filter(keys => keys.every(Boolean))
    .map(([addressKey, resultKey]) => addressKey === resultKey);
}

function matchesArea(address: ParsedAddress, result: SearchResult): boolean {
  const comparisons = compareAreas(address, result);
  // A geocoder without administrative areas gives no town that could disagree.
  return comparisons.length > 0
    ? comparisons.every(Boolean)
    : address.town !== '';
}

/** Returns one result per building, preferring the suffix of `address`. */
function listBuildings(
  address: ParsedAddress,
  results: SearchResult[],
): SearchResult[] {
  return groupItems(
    results.filter(result => matchesBuilding(address, result)),
    result => result.town,
    ({ location }, firstResult) =>
      isWithinDistance(
        location,
        firstResult.location,
        MAX_BUILDING_DISTANCE_METERS,
      ),
  ).map(
    entrances =>
      entrances.find(result => matchesHouseNumber(address, result)) ??
      entrances[0],
  );
}

/** The geocoder is fuzzy, so its first result can be another street, number or town. */
export function resolveAddress(
  address: ParsedAddress,
  results: SearchResult[],
): AddressResolution {
  const buildings = listBuildings(address, results);
  const matches = buildings.filter(result => matchesArea(address, result));
  if (matches.length === 1) {
    return { match: matches[0], errorKind: null, candidates: [] };
  }
  if (matches.length > 1) {
    return { match: null, errorKind: 'ambiguous', candidates: matches };
  }
  const partialMatches = buildings.filter(result =>
    compareAreas(address, result).includes(true),
  );
  if (partialMatches.length > 0) {
    return { match: null, errorKind: 'conflict', candidates: partialMatches };
  }
  const candidates = removeDuplicates(
    [...buildings, ...results],
    result => result.location.label,
  ).slice(0, MAX_SUGGESTION_COUNT);
  return { match: null, errorKind: 'notFound', candidates };
}
