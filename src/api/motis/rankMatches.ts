import { matchesHouseNumber } from '../../domain/search/addressMatching';
import { findPostcode } from '../../domain/search/postcode';
import { containsWords } from '../../domain/search/text';
import type { SearchResult } from '../../domain/types';
import type { SearchMatch } from './parseSearchResponse';
import type { GeocoderQuery } from './searchText';
import { getStopNameKey } from './stopNames';

export function hasPostcode(
  { address }: SearchResult,
  postcode: string,
): boolean {
  return [address?.postcode, findPostcode(address?.street ?? '')].includes(
    postcode,
  );
}

/** The geocoder can rank a town above its station, and "23-I" above the typed "23-II". */
export function selectExactMatches(
  matches: SearchMatch[],
  { text, address }: GeocoderQuery,
): SearchMatch[] {
  const nameKey = getStopNameKey(text);
  const bestStreet = matches.find(({ result }) => result.address)?.result
    .address?.street;
  return matches.filter(({ result }) =>
    result.stop
      ? result.stop.kind === 'station' &&
        getStopNameKey(result.name) === nameKey
      : address.houseNumber !== '' &&
        result.address?.street === bestStreet &&
        matchesHouseNumber(address, result),
  );
}

export function hasTypedStreet({ result }: SearchMatch, text: string): boolean {
  return result.address !== null && containsWords(text, result.address.street);
}

export function hasTypedTown({ result }: SearchMatch, text: string): boolean {
  return containsWords(text, result.town);
}

/** Repeats the best matches at the start: exact ones, then those with the typed postcode. */
export function rankMatches(
  matches: SearchMatch[],
  query: GeocoderQuery,
): SearchMatch[] {
  const postcodeFirst = [
    ...matches.filter(({ result }) =>
      hasPostcode(result, query.address.postcode),
    ),
    ...matches,
  ];
  return [...selectExactMatches(postcodeFirst, query), ...postcodeFirst];
}
