import { sortByDistance } from '../../domain/places/geometry';
import type {
  Coordinates,
  Location,
  SearchResult,
  StreetAddress,
} from '../../domain/types';
import type { SearchRequest } from '../../services/TravelProvider';
import { formatCoordinates, type MotisClient } from './createMotisClient';
import {
  mergeSearchMatches,
  parseSearchResponse,
  type SearchMatch,
} from './parseSearchResponse';
import { listAmbiguousPlaces, qualifyMatches } from './qualifyMatches';
import {
  hasPostcode,
  hasTypedStreet,
  hasTypedTown,
  rankMatches,
  selectExactMatches,
} from './rankMatches';
import { buildGeocoderQuery, type GeocoderQuery } from './searchText';

type Scope = SearchRequest['scope'];

/** The nearest address, or null, of each position that was looked up. */
export type AddressCache = Map<string, StreetAddress | null>;

export const NETHERLANDS_BOUNDS = { min: '50.7,3.3', max: '53.6,7.3' };
/** A bias of 10 loses exact matches in other cities. */
const POSITION_BIAS = 3;

const MATCH_TYPES: Record<Scope, string | undefined> = {
  all: undefined,
  stops: 'STOP',
  addresses: 'ADDRESS',
};

function isInScope({ stop, address }: SearchResult, scope: Scope): boolean {
  return scope === 'all' || (scope === 'stops' ? stop : address) !== null;
}

async function geocodeText(
  client: MotisClient,
  { text, scope, position }: SearchRequest,
): Promise<SearchMatch[]> {
  const body = await client.getJson('geocode', {
    text,
    type: MATCH_TYPES[scope],
    ...NETHERLANDS_BOUNDS,
    ...(position && {
      place: formatCoordinates(position),
      placeBias: POSITION_BIAS,
    }),
  });
  return parseSearchResponse(body).filter(({ result }) =>
    isInScope(result, scope),
  );
}

async function findNearestResult(
  client: MotisClient,
  position: Coordinates,
): Promise<SearchResult | undefined> {
  const body = await client.getJson('reverseGeocode', {
    place: formatCoordinates(position),
    type: MATCH_TYPES.addresses,
  });
  const addresses = parseSearchResponse(body)
    .filter(({ result }) => isInScope(result, 'addresses'))
    .map(({ result }) => ({ ...result.location, result }));
  return sortByDistance(addresses, position).at(0)?.result;
}

/** The geocoder gives the branches of a shop no address. */
async function addNearestAddress(
  client: MotisClient,
  match: SearchMatch,
  cache: AddressCache,
): Promise<void> {
  const { location } = match.result;
  const key = formatCoordinates(location);
  if (!cache.has(key)) {
    const nearestResult = await findNearestResult(client, location);
    cache.set(key, nearestResult?.address ?? null);
  }
  match.nearestAddress = cache.get(key) ?? null;
}

async function findMatches(
  client: MotisClient,
  request: SearchRequest,
  query: GeocoderQuery,
): Promise<SearchMatch[]> {
  const {
    text,
    fallbackText,
    townlessText,
    requiredPostcode,
    isStopRequested,
  } = query;
  const scope =
    isStopRequested && request.scope === 'all' ? 'stops' : request.scope;
  const findText = async (geocoderText: string): Promise<SearchMatch[]> =>
    (
      await geocodeText(client, { ...request, scope, text: geocoderText })
    ).filter(
      ({ result }) =>
        requiredPostcode === null || hasPostcode(result, requiredPostcode),
    );

  const matches = await findText(text);
  // Beside a town, a short street name is lost among the names that contain that town.
  if (
    townlessText &&
    matches.length > 0 &&
    !matches.some(match => hasTypedStreet(match, text))
  ) {
    const addresses = (await findText(townlessText)).filter(
      match => hasTypedStreet(match, text) && hasTypedTown(match, text),
    );
    matches.unshift(...addresses);
  }
  // The geocoder misses a suffix such as "6-I", but lists it for the bare number.
  return fallbackText && selectExactMatches(matches, query).length === 0
    ? [...(await findText(fallbackText)), ...matches]
    : matches;
}

export async function searchLocations(
  client: MotisClient,
  request: SearchRequest,
  addressCache: AddressCache,
): Promise<SearchResult[]> {
  const query = buildGeocoderQuery(request.text);
  if (query === null) {
    return [];
  }
  const allMatches = await findMatches(client, request, query);
  const matches = mergeSearchMatches(rankMatches(allMatches, query));
  // After a failed lookup, qualifyMatches uses the position instead.
  await Promise.allSettled(
    listAmbiguousPlaces(matches).map(match =>
      addNearestAddress(client, match, addressCache),
    ),
  );
  return qualifyMatches(matches);
}

export async function findNearestAddress(
  client: MotisClient,
  position: Coordinates,
): Promise<Location | null> {
  return (await findNearestResult(client, position))?.location ?? null;
}
