import { z } from 'zod/v3';
import { getSearchTextKey } from '../../domain/search/searchText';
import { DAY_MS, MINUTE_MS } from '../../domain/time/time';
import type {
  Coordinates,
  Location,
  SearchResult,
  Station,
} from '../../domain/types';
import type { SearchRequest } from '../../services/TravelProvider';
import { stopSchema } from '../../store/persistence/commonSchemas';
import type { DataLayer } from '../DataLayer';
import type { ProviderQuery } from '../providerQuery';

export const STATIONS_GROUP = 'stations';
const SEARCH_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

const stationListSchema = z.array(
  z.object({
    stop: stopSchema,
    code: z.string().nullable(),
    importance: z.number(),
  }),
);

export function createSearchQuery(
  { services }: DataLayer,
  request: SearchRequest,
): ProviderQuery<SearchResult[]> {
  return {
    // The position only affects the order, so a new one does not repeat the request.
    key: ['search', request.scope, getSearchTextKey(request.text)],
    loadValue: ({ signal }) =>
      services.travelProvider.searchLocations(request, signal),
    refreshIntervalMs: SEARCH_REFRESH_INTERVAL_MS,
    isAbortable: true,
  };
}

export function createNearestAddressQuery(
  { services }: DataLayer,
  { lat, lon }: Coordinates,
): ProviderQuery<Location | null> {
  return {
    key: ['nearestAddress', lat, lon],
    loadValue: ({ signal }) =>
      services.travelProvider.findNearestAddress({ lat, lon }, signal),
    refreshIntervalMs: SEARCH_REFRESH_INTERVAL_MS,
    isAbortable: true,
  };
}

/** Stations rarely change, and a request with an outdated stop id repairs it. */
export function createStationsQuery({
  services,
}: DataLayer): ProviderQuery<Station[]> {
  return {
    key: [STATIONS_GROUP],
    loadValue: () => services.travelProvider.getStations(),
    refreshIntervalMs: 30 * DAY_MS,
    cachePolicy: {
      schema: stationListSchema,
      maxCount: 1,
      maxAgeMs: 365 * DAY_MS,
    },
  };
}
