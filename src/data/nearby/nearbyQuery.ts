import { z } from 'zod/v3';
import {
  NEARBY_REQUEST_RADIUS_METERS,
  roundPosition,
} from '../../domain/boards/nearby';
import { HOUR_MS } from '../../domain/time/time';
import type { Coordinates, Stop } from '../../domain/types';
import { stopSchema } from '../../store/persistence/commonSchemas';
import type { DataLayer } from '../DataLayer';
import type { ProviderQuery } from '../providerQuery';

const STOPS_GROUP = 'nearbyStops';
export const NEARBY_GROUPS = [STOPS_GROUP];

const stopsSchema = z.array(stopSchema);

export function createNearbyStopsQuery(
  { services }: DataLayer,
  position: Coordinates,
): ProviderQuery<Stop[]> {
  const center = roundPosition(position);
  return {
    key: [STOPS_GROUP, center],
    loadValue: () =>
      services.travelProvider.getNearbyStops(
        center,
        NEARBY_REQUEST_RADIUS_METERS,
      ),
    refreshIntervalMs: HOUR_MS,
    cachePolicy: { schema: stopsSchema, maxCount: 1 },
  };
}

/** Returns the stops of the latest response, whatever its position. */
export function getLatestNearbyStops({ responseCache }: DataLayer): Stop[] {
  return responseCache
    .listKeys(STOPS_GROUP)
    .flatMap(key => responseCache.readResponse(key, stopsSchema)?.value ?? []);
}
