import { useEffect, useState } from 'react';
import type { VehiclePosition } from '../../domain/types';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { createVehiclePositionQuery } from '../trips/tripQueries';
import { useDataLayer } from './DataLayerContext';
import { useProviderQuery } from './useProviderQuery';

const RESUME_DELAY_MS = 500;

export interface VehiclePositionState {
  position: VehiclePosition | null;
  /** True only during the first request. */
  isLocating: boolean;
}

/** A link that resumes the app leaves the map at once, and must not download the feed. */
function useHasResumed(): boolean {
  const isVisible = useIsScreenVisible();
  const [hasResumed, setHasResumed] = useState(true);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const timer = setTimeout(() => setHasResumed(true), RESUME_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasResumed(false);
    };
  }, [isVisible]);

  return hasResumed;
}

export function useVehiclePosition(tripId: string): VehiclePositionState {
  const { value, loadState } = useProviderQuery({
    ...createVehiclePositionQuery(useDataLayer(), tripId),
    isEnabled: useHasResumed(),
  });
  return {
    position: value ?? null,
    isLocating: loadState.status === 'loading',
  };
}
