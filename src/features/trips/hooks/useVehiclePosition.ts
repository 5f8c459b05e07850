import { useQuery } from '@tanstack/react-query';
import { createVehiclePositionQueryOptions } from '../../../data/trips/tripQueries';
import type { VehiclePosition } from '../../../domain/types';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useServices } from '../../../services';

export interface VehiclePositionState {
  position: VehiclePosition | null;
  /** True only during the first request. */
  isLocating: boolean;
}

export function useVehiclePosition(tripId: string): VehiclePositionState {
  const { data, isFetched, isPaused } = useQuery({
    ...createVehiclePositionQueryOptions(useServices(), tripId),
    subscribed: useIsScreenVisible(),
  });
  return { position: data ?? null, isLocating: !isFetched && !isPaused };
}
