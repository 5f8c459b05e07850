import type { Trip } from '../../domain/types';
import { createTripQuery } from '../trips/tripQueries';
import { useDataLayer } from './DataLayerContext';
import type { LoadState } from './useLoadState';
import { useProviderQuery } from './useProviderQuery';

interface TripState {
  trip: Trip | undefined;
  loadState: LoadState;
}

export function useTrip(tripId: string): TripState {
  const { value, loadState } = useProviderQuery(
    createTripQuery(useDataLayer(), tripId),
  );
  return { trip: value, loadState };
}
