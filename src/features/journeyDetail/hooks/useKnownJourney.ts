import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createJourneyQueryKey } from '../../../data/journeys/journeyQuery';
import { isJourneyRefreshable } from '../../../domain/journeys/guidance';
import { getRefreshTime } from '../../../domain/journeys/realtimeMerge';
import type { Journey } from '../../../domain/types';
import type { LoadState } from '../../../hooks/useLoadState';
import { useUserData } from '../../../store';
import { useLiveJourneys } from '../../journeys';

interface KnownJourney {
  /** Null when `journeyId` is neither saved nor cached. */
  journey: Journey | null;
  isSaved: boolean;
  loadState: LoadState;
}

function getCachedJourney(
  queryClient: QueryClient,
  journeyId: string,
): Journey | undefined {
  return queryClient.getQueryData(createJourneyQueryKey(journeyId));
}

/** Returns the journey with `journeyId` and keeps it up to date. */
export function useKnownJourney(journeyId: string): KnownJourney {
  const queryClient = useQueryClient();
  const savedJourney = useUserData(state =>
    state.savedJourneys.find(({ id }) => id === journeyId),
  );
  // The cache evicts the entry when the app stays in the background for a day.
  const openedJourney = useMemo(
    () => getCachedJourney(queryClient, journeyId),
    [journeyId, queryClient],
  );
  const knownJourney =
    savedJourney ?? getCachedJourney(queryClient, journeyId) ?? openedJourney;
  const { journeys, loadState } = useLiveJourneys(
    knownJourney ? [knownJourney] : [],
    isJourneyRefreshable,
  );
  const journey = journeys.at(0) ?? null;
  const updatedAt = (journey && getRefreshTime(journey)) || null;
  return {
    journey,
    isSaved: savedJourney !== undefined,
    loadState: { ...loadState, updatedAt },
  };
}
