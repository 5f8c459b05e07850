import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { mergeRealtimeUpdates } from '../../domain/journeys/realtimeMerge';
import { formatIsoTime } from '../../domain/time/time';
import type { Journey, StopReference } from '../../domain/types';
import type { LocationService, PermissionService } from '../../services/device';
import type { QueryServices } from '../timestamped';

export interface JourneyQueryServices extends QueryServices {
  locationService: LocationService;
  permissionService: PermissionService;
  /** Receives each journey of a plan response, and each refreshed journey. */
  onJourneyUpdate: (journey: Journey) => void;
  onStopIdChange: (stop: StopReference, currentStopId: string) => void;
}

export function createJourneyQueryKey(journeyId: string): readonly unknown[] {
  return ['journey', journeyId];
}

/**
 * The one cache entry per journey id, which every screen reads. A plan response
 * or the saved copy seeds it, and a fetch merges real-time data into it.
 */
export function createJourneyQueryOptions(
  { travelProvider, clock, onJourneyUpdate }: JourneyQueryServices,
  initialJourney: Journey,
): UseQueryOptions<Journey> {
  return queryOptions({
    queryKey: createJourneyQueryKey(initialJourney.id),
    queryFn: async ({ client, queryKey, signal }) => {
      const getJourney = (): Journey =>
        client.getQueryData<Journey>(queryKey) ?? initialJourney;
      const updates = await travelProvider.refreshJourney(getJourney(), signal);
      const refreshedAt = formatIsoTime(clock.getCurrentTime());
      const journey = mergeRealtimeUpdates(getJourney(), updates, refreshedAt);
      onJourneyUpdate(journey);
      return journey;
    },
    initialData: initialJourney,
    initialDataUpdatedAt: 0,
  });
}
