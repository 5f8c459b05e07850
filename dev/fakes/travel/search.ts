import { buildGeocoderQuery } from '../../../src/api/motis/searchText';
import type { SearchRequest } from '../../../src/services/TravelProvider';
import {
  calculateDistanceMeters,
  sortByDistance,
} from '../../../src/domain/places/geometry';
import { normalizePlaceName } from '../../../src/domain/search/placeNameAliases';
import { matchesQuery, normalizeText } from '../../../src/domain/search/text';
import type {
  Coordinates,
  Location,
  SearchResult,
  Station,
} from '../../../src/domain/types';
import { STATION_CODES } from './data/stops';
import { STOPS } from './network';
import { ADDRESS_RESULTS, SEARCH_RESULTS } from './searchIndex';

const MAX_RESULT_COUNT = 12;
const MAX_ADDRESS_DISTANCE_METERS = 500;

export const STATIONS: Station[] = STOPS.filter(
  stop => stop.kind === 'station',
).map((stop, index) => ({
  stop,
  code: STATION_CODES[stop.name] ?? null,
  importance: 1 / (index + 1),
}));

/** Applies the adapter's aliases. Text that is too short for them still matches. */
function normalizeSearchText(text: string): string {
  return normalizeText(buildGeocoderQuery(text)?.text ?? text);
}

const SEARCH_ENTRIES = SEARCH_RESULTS.map(result => {
  const prefix = result.stop?.kind === 'station' ? 'station' : '';
  return {
    result,
    text: normalizePlaceName(
      `${prefix} ${result.location.label} ${result.address?.postcode ?? ''}`,
    ),
  };
});

function isInScope(
  result: SearchResult,
  scope: SearchRequest['scope'],
): boolean {
  switch (scope) {
    case 'all':
      return true;
    case 'stops':
      return result.stop !== null;
    case 'addresses':
      return result.address !== null;
  }
}

export function searchLocations({
  text,
  scope,
}: SearchRequest): SearchResult[] {
  const query = normalizeSearchText(text);
  if (query === '') {
    return [];
  }
  return SEARCH_ENTRIES.filter(entry => matchesQuery(entry.text, query))
    .map(({ result }) => result)
    .filter(result => isInScope(result, scope))
    .slice(0, MAX_RESULT_COUNT);
}

export function findNearestAddress(position: Coordinates): Location | null {
  const locations = ADDRESS_RESULTS.map(({ location }) => location).filter(
    location =>
      calculateDistanceMeters(position, location) <=
      MAX_ADDRESS_DISTANCE_METERS,
  );
  return sortByDistance(locations, position)[0] ?? null;
}
