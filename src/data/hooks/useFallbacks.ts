import { useEffect, useEffectEvent } from 'react';
import {
  addFallbacks,
  listPendingBoardings,
  shouldPlanFallback,
} from '../../domain/recovery/fallbacks';
import type { Journey } from '../../domain/types';
import {
  selectTravelOptions,
  useUserData,
  useUserDataActions,
} from '../../store';
import { getCachedResponse } from '../providerQuery';
import { createFallbackQuery } from '../recovery/fallbackQuery';
import { useDataLayer } from './DataLayerContext';
import { useLiveJourneys } from './useLiveJourneys';
import { useProviderQueries } from './useProviderQuery';

interface FallbacksState {
  journey: Journey;
  /** The indexes of the legs whose first fallback has not arrived yet. */
  pendingLegIndexes: number[];
}

/** Returns `journey` with a fallback for each pending boarding, and stores them under `savedId`. */
export function useFallbacks(
  journey: Journey,
  savedId: string | null,
  now: number,
): FallbacksState {
  const dataLayer = useDataLayer();
  const options = useUserData(selectTravelOptions);
  const { storeFallbacks } = useUserDataActions();
  const boardings = listPendingBoardings(journey, now);
  const queries = boardings.map(boarding =>
    createFallbackQuery(dataLayer, journey, boarding, options),
  );
  const fallbacks = queries.flatMap(
    query => getCachedResponse(dataLayer, query)?.value ?? [],
  );
  const [liveJourney] = useLiveJourneys([addFallbacks(journey, fallbacks)]);

  const isDue = (index: number): boolean =>
    shouldPlanFallback(liveJourney, boardings[index], now);
  const results = useProviderQueries(
    queries.map((query, index) => ({
      ...query,
      isEnabled: isDue(index),
      isAbortable: savedId === null,
    })),
  );

  const storeResponses = useEffectEvent((journeyId: string) =>
    storeFallbacks(journeyId, fallbacks),
  );
  const responseKey = fallbacks.map(({ plannedAt }) => plannedAt).join();
  useEffect(() => {
    if (savedId !== null && responseKey !== '') {
      void storeResponses(savedId);
    }
  }, [savedId, responseKey]);

  return {
    journey: liveJourney,
    pendingLegIndexes: boardings
      .filter(
        (_, index) =>
          isDue(index) && results[index].dataState.status === 'loading',
      )
      .map(({ legIndex }) => legIndex),
  };
}
