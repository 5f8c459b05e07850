import { useQuery } from '@tanstack/react-query';
import { createTripQueryOptions } from '../../../data/trips/tripQueries';
import type { Trip } from '../../../domain/types';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useLoadState, type LoadState } from '../../../hooks/useLoadState';
import { useServices } from '../../../services';

interface TripState {
  trip: Trip | undefined;
  loadState: LoadState;
}

export function useTrip(tripId: string): TripState {
  const query = useQuery({
    ...createTripQueryOptions(useServices(), tripId),
    subscribed: useIsScreenVisible(),
  });
  const loadState = useLoadState(query, query.data?.receivedAt);
  return { trip: query.data?.value, loadState };
}
