import { sortByDistance } from '../../domain/places/geometry';
import { matchesQuery, normalizeText } from '../../domain/search/text';
import type { Coordinates, Location, SearchResult } from '../../domain/types';
import type { SearchRequest } from '../../services/TravelProvider';
import type { QueryParameters } from '../http/buildUrl';
import { formatCoordinates, type MotisClient } from './createMotisClient';
import { getMotisModes } from './modes';
import { mergeSearchResults, parseSearchResponse } from './parseSearchResponse';
import { buildGeocoderText, extractStationName } from './searchText';
import { getStopNameKey } from './stopNames';

type Scope = SearchRequest['scope'];

const NETHERLANDS_BOUNDS = { min: '50.7,3.3', max: '53.6,7.3' };

const MATCH_TYPES: Record<Scope, string | undefined> = {
  all: undefined,
  stops: 'STOP',
  addresses: 'ADDRESS',
};

async function geocodeText(
  client: MotisClient,
  parameters: QueryParameters,
): Promise<SearchResult[]> {
  return parseSearchResponse(
    await client.getJson('geocode', { ...parameters, ...NETHERLANDS_BOUNDS }),
  );
}

function isStation({ stop }: SearchResult): boolean {
  return stop?.kind === 'station';
}

function isInScope({ stop, address }: SearchResult, scope: Scope): boolean {
  return scope === 'all' || (scope === 'stops' ? stop : address) !== null;
}

/** "Station Delft" does not match the railway station, which is named "Delft". */
async function searchStations(
  client: MotisClient,
  stationName: string,
): Promise<SearchResult[]> {
  const results = await geocodeText(client, {
    text: stationName,
    type: MATCH_TYPES.stops,
    mode: getMotisModes('train'),
  });
  const query = normalizeText(stationName);
  return results
    .filter(isStation)
    .filter(({ location }) =>
      matchesQuery(normalizeText(location.label), query),
    );
}

export async function searchLocations(
  client: MotisClient,
  { text: typedText, scope }: SearchRequest,
): Promise<SearchResult[]> {
  const text = buildGeocoderText(typedText);
  if (text === null) {
    return [];
  }
  const stationName = scope === 'addresses' ? null : extractStationName(text);
  const responses = await Promise.all([
    stationName === null ? [] : searchStations(client, stationName),
    geocodeText(client, { text, type: MATCH_TYPES[scope] }),
  ]);
  const results = responses.flat().filter(result => isInScope(result, scope));

  // The geocoder can rank a town above the station of the same name.
  const nameKey = getStopNameKey(stationName ?? text);
  const exactStations = results.filter(
    result => isStation(result) && getStopNameKey(result.name) === nameKey,
  );
  return mergeSearchResults([...exactStations, ...results]);
}

export async function findNearestAddress(
  client: MotisClient,
  position: Coordinates,
): Promise<Location | null> {
  const body = await client.getJson('reverseGeocode', {
    place: formatCoordinates(position),
    type: MATCH_TYPES.addresses,
  });
  const locations = parseSearchResponse(body)
    .filter(result => isInScope(result, 'addresses'))
    .map(result => result.location);
  return sortByDistance(locations, position).at(0) ?? null;
}
