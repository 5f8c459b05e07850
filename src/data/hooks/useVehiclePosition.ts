import { useEffect, useState } from 'react';
import { canHavePosition } from '../../domain/trips/vehicle';
import type { VehiclePosition } from '../../domain/types';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { createVehiclePositionQuery } from '../trips/tripQueries';
import { useDataLayer } from './DataLayerContext';
import { useProviderQuery } from './useProviderQuery';
import { useTrip } from './useTrip';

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

/** Downloads no feed for a trip that is known not to be under way. */
export function useVehiclePosition(tripId: string): VehiclePositionState {
  const { trip } = useTrip(tripId);
  const now = useCurrentTime();
  const hasResumed = useHasResumed();
  const isAvailable = trip === undefined || canHavePosition(trip, now);
  const { value, loadState } = useProviderQuery({
    ...createVehiclePositionQuery(useDataLayer(), tripId),
    isEnabled: hasResumed && isAvailable,
  });
  return {
    position: isAvailable ? (value ?? null) : null,
    isLocating: isAvailable && loadState.status === 'loading',
  };
}
