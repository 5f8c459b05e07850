import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  createNearbyStopsQueryOptions,
  getCachedNearbyStops,
} from '../../../data/nearby/nearbyQuery';
import {
  selectNearbyStops,
  type NearbyStop,
} from '../../../domain/boards/nearby';
import { restoreStop } from '../../../domain/places/stop';
import type { Coordinates } from '../../../domain/types';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useLoadState, type LoadState } from '../../../hooks/useLoadState';
import { useServices } from '../../../services';
import { useUserData } from '../../../store';

interface NearbyStops {
  nearbyStops: NearbyStop[];
  loadState: LoadState;
}

/**
 * Without a response for `position`, the stops come from earlier responses and,
 * after a failure, also from the favourites and recent stops.
 */
export function useNearbyStops(position: Coordinates | null): NearbyStops {
  const queryClient = useQueryClient();
  const favourites = useUserData(state => state.favourites);
  const recentStops = useUserData(state => state.recentStops);
  const query = useQuery({
    ...createNearbyStopsQueryOptions(useServices(), position),
    subscribed: useIsScreenVisible(),
  });
  const response = query.data;
  const loadState = useLoadState(query, response?.receivedAt);
  const hasFailed = loadState.errorKind !== null;

  const nearbyStops = useMemo(() => {
    if (position === null) {
      return [];
    }
    const storedStops = hasFailed ? [...favourites, ...recentStops] : [];
    const stops = response?.value ?? [
      ...getCachedNearbyStops(queryClient),
      ...storedStops.map(restoreStop),
    ];
    return selectNearbyStops(stops, position);
  }, [favourites, hasFailed, position, queryClient, recentStops, response]);

  return { nearbyStops, loadState };
}
