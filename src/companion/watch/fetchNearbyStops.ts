import type { DataLayer } from '../../data/DataLayer';
import { createNearbyStopsQuery } from '../../data/nearby/nearbyQuery';
import { fetchResponse, getCachedResponse } from '../../data/providerQuery';
import {
  selectNearbyStops,
  type NearbyStop,
} from '../../domain/nearby/nearbyStops';
import type { Coordinates } from '../../domain/types';

/** Stops rarely change, so an older response for the same area replaces a failed one. */
export async function fetchNearbyStops(
  dataLayer: DataLayer,
  position: Coordinates,
): Promise<NearbyStop[]> {
  const query = createNearbyStopsQuery(dataLayer, position);
  const { value } = await fetchResponse(dataLayer, query).catch(
    error => getCachedResponse(dataLayer, query) ?? Promise.reject(error),
  );
  return selectNearbyStops(value, position);
}
