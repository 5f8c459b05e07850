import { useQueries } from '@tanstack/react-query';
import { createJourneyQueryOptions } from '../../../data/journeys/journeyQuery';
import { LIVE_REFETCH_INTERVAL_MS } from '../../../data/queryClient';
import { isJourneyPolled } from '../../../domain/journeys/guidance';
import {
  getRefreshTime,
  mergeNewerCopy,
} from '../../../domain/journeys/realtimeMerge';
import type { Journey } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useLoadState, type LoadState } from '../../../hooks/useLoadState';
import { useUserData } from '../../../store';
import { useJourneyQueryServices } from './useJourneyQueryServices';

interface LiveJourneys {
  /** In the order of the input. An unchanged journey keeps its identity. */
  journeys: Journey[];
  /** Covers the refreshed journeys; `updatedAt` is that of the oldest data. */
  loadState: LoadState;
}

/**
 * Returns the newest known state of each journey, so that all screens agree.
 * Only journeys that pass `shouldRefresh` send requests, while the screen is visible.
 */
export function useLiveJourneys(
  initialJourneys: Journey[],
  shouldRefresh: (journey: Journey, now: number) => boolean = () => false,
): LiveJourneys {
  const services = useJourneyQueryServices();
  const savedJourneys = useUserData(state => state.savedJourneys);
  const now = useCurrentTime();

  function applyToSavedCopy(journey: Journey): Journey {
    const savedJourney = savedJourneys.find(({ id }) => id === journey.id);
    return savedJourney ? mergeNewerCopy(savedJourney, journey) : journey;
  }

  const { journeys, ...refreshQuery } = useQueries({
    queries: initialJourneys.map(journey => ({
      ...createJourneyQueryOptions(services, journey),
      enabled: shouldRefresh(journey, now),
      refetchInterval:
        isJourneyPolled(journey, now) && LIVE_REFETCH_INTERVAL_MS,
    })),
    subscribed: useIsScreenVisible(),
    combine: queries => {
      const enabledQueries = queries.filter(query => query.isEnabled);
      return {
        journeys: queries.map(({ data }, index) =>
          applyToSavedCopy(data ?? initialJourneys[index]),
        ),
        error: enabledQueries.find(query => query.error)?.error ?? null,
        refetch: () =>
          Promise.all(enabledQueries.map(query => query.refetch())),
      };
    },
  });

  const refreshTimes = journeys
    .filter(journey => shouldRefresh(journey, now))
    .map(getRefreshTime)
    .filter(time => time > 0);
  const updatedAt =
    refreshTimes.length > 0 ? Math.min(...refreshTimes) : undefined;
  return { journeys, loadState: useLoadState(refreshQuery, updatedAt) };
}
