import { useMemo } from 'react';
import { combineDataStates } from '../dataState';
import {
  createNearbyStopsQuery,
  getLatestNearbyStops,
} from '../nearby/nearbyQuery';
import { selectNearbyStops, type NearbyStop } from '../../domain/boards/nearby';
import { restoreStop } from '../../domain/places/stop';
import type { Coordinates } from '../../domain/types';
import { useDataLayer } from './DataLayerContext';
import { useLoadState, type LoadState } from './useLoadState';
import { useUserData } from '../../store';
import { useProviderQueries } from './useProviderQuery';

interface NearbyStops {
  nearbyStops: NearbyStop[];
  loadState: LoadState;
}

/**
 * Without a response for `position`, the stops come from earlier responses and,
 * after a failure, also from the favourites and recent stops.
 */
export function useNearbyStops(position: Coordinates | null): NearbyStops {
  const dataLayer = useDataLayer();
  const favourites = useUserData(state => state.favourites);
  const recentStops = useUserData(state => state.recentStops);
  const queries = position ? [createNearbyStopsQuery(dataLayer, position)] : [];
  const results = useProviderQueries(queries);
  const response = results.at(0)?.value;
  const loadState = useLoadState(
    combineDataStates(results.map(result => result.dataState)),
    queries.map(({ key }) => key),
  );
  const hasFailed = loadState.errorKind !== null;

  const nearbyStops = useMemo(() => {
    if (position === null) {
      return [];
    }
    const storedStops = hasFailed ? [...favourites, ...recentStops] : [];
    const stops = response ?? [
      ...getLatestNearbyStops(dataLayer),
      ...storedStops.map(restoreStop),
    ];
    return selectNearbyStops(stops, position);
  }, [favourites, hasFailed, position, dataLayer, recentStops, response]);

  return { nearbyStops, loadState };
}
