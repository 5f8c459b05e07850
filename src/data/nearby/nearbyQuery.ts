import {
  queryOptions,
  skipToken,
  type QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import {
  NEARBY_REQUEST_RADIUS_METERS,
  roundPosition,
} from '../../domain/boards/nearby';
import { HOUR_MS } from '../../domain/time/time';
import type { Coordinates, Stop } from '../../domain/types';
import { LIVE_REFETCH_INTERVAL_MS } from '../queryClient';
import {
  addTimestamp,
  type QueryServices,
  type Timestamped,
} from '../timestamped';

const QUERY_NAME = 'nearbyStops';

/** Not persisted, because the key reveals where the device has been. */
export function createNearbyStopsQueryOptions(
  { travelProvider, clock }: QueryServices,
  position: Coordinates | null,
): UseQueryOptions<Timestamped<Stop[]>> {
  const center = position && roundPosition(position);
  return queryOptions<Timestamped<Stop[]>>({
    queryKey: [QUERY_NAME, center],
    queryFn:
      center === null
        ? skipToken
        : ({ signal }) =>
            addTimestamp(
              travelProvider.getNearbyStops(
                center,
                NEARBY_REQUEST_RADIUS_METERS,
                signal,
              ),
              clock,
            ),
    staleTime: HOUR_MS,
    refetchInterval: ({ state }) =>
      state.error === null ? false : LIVE_REFETCH_INTERVAL_MS,
  });
}

/** Returns the stops of all responses since the app started, with duplicates. */
export function getCachedNearbyStops(queryClient: QueryClient): Stop[] {
  return queryClient
    .getQueriesData<Timestamped<Stop[]>>({ queryKey: [QUERY_NAME] })
    .flatMap(([, response]) => response?.value ?? []);
}
