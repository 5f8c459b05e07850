import { useQueryClient } from '@tanstack/react-query';
import { createJourneyQueryKey } from '../../../api/queries/journey';
import { isJourneyRefreshable } from '../../../domain/guidance';
import { getRefreshTime } from '../../../domain/realtimeMerge';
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

/** Returns the journey with `journeyId` and keeps it up to date. */
export function useKnownJourney(journeyId: string): KnownJourney {
  const queryClient = useQueryClient();
  const savedJourney = useUserData(state =>
    state.savedJourneys.find(({ id }) => id === journeyId),
  );
  const knownJourney =
    savedJourney ??
    queryClient.getQueryData<Journey>(createJourneyQueryKey(journeyId));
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
