import type { VehiclePosition } from '../../domain/types';
import { createVehiclePositionQuery } from '../trips/tripQueries';
import { useDataLayer } from './DataLayerContext';
import { useProviderQuery } from './useProviderQuery';

export interface VehiclePositionState {
  position: VehiclePosition | null;
  /** True only during the first request. */
  isLocating: boolean;
}

export function useVehiclePosition(tripId: string): VehiclePositionState {
  const { value, loadState } = useProviderQuery(
    createVehiclePositionQuery(useDataLayer(), tripId),
  );
  return {
    position: value ?? null,
    isLocating: loadState.status === 'loading',
  };
}
