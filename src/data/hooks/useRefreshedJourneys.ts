import { removeDuplicates } from '../../domain/collections';
import { isJourneyPolled } from '../../domain/guidance/guidance';
import { getTransitKey } from '../../domain/journeys/journey';
import { getRefreshTime } from '../../domain/journeys/legUpdates';
import { isRecent, MAX_LIVE_AGE_MS } from '../../domain/time/time';
import type { Journey } from '../../domain/types';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  combineDataStates,
  getDataState,
  getLoadErrorKind,
  type DataState,
} from '../dataState';
import { createJourneyQuery } from '../journeys/journeyQuery';
import { useDataLayer } from './DataLayerContext';
import { useExpiryTimer } from './useExpiryTimer';
import { useLiveJourneys } from './useLiveJourneys';
import { useLoadState, type LoadState } from './useLoadState';
import { useProviderQueries } from './useProviderQuery';

interface RefreshedJourneys {
  /** In the order of the input, like `dataStates`. */
  journeys: Journey[];
  dataStates: DataState[];
  loadState: LoadState;
}

/** Like useLiveJourneys, and refreshes the journeys that pass `shouldRefresh`. */
export function useRefreshedJourneys(
  plannedJourneys: Journey[],
  shouldRefresh: (journey: Journey, now: number) => boolean = isJourneyPolled,
): RefreshedJourneys {
  const dataLayer = useDataLayer();
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  const journeys = useLiveJourneys(plannedJourneys);
  const dueJourneys = journeys.filter(journey => shouldRefresh(journey, now));

  // Journeys with the same vehicles share one query.
  const queries = removeDuplicates(dueJourneys, getTransitKey).map(journey => ({
    ...createJourneyQuery(dataLayer, journey),
    isPolled: isJourneyPolled(journey, now),
    transitKey: getTransitKey(journey),
  }));
  const errors = new Map(
    useProviderQueries(queries).map(({ error }, index) => [
      queries[index].transitKey,
      error,
    ]),
  );

  const refreshTimes = journeys.map(journey => getRefreshTime(journey, now));
  const exactTime = useExpiryTimer(
    refreshTimes.map(time => time + MAX_LIVE_AGE_MS),
  );
  const dataStates = journeys.map((journey, index) => {
    const updatedAt = refreshTimes[index];
    // Outside its polling period, a journey has no real-time data that can age.
    const isFresh =
      !isJourneyPolled(journey, now) ||
      isRecent(updatedAt, MAX_LIVE_AGE_MS, exactTime);
    const error = errors.get(getTransitKey(journey)) ?? null;
    return getDataState(
      { updatedAt, isFresh },
      getLoadErrorKind(error, isOnline),
    );
  });

  // While no journey is due, the last one tells whether the device is offline.
  const listStates = dataStates.filter((_, index) =>
    dueJourneys.length > 0
      ? dueJourneys.includes(journeys[index])
      : index === journeys.length - 1,
  );
  const loadState = useLoadState(
    combineDataStates(listStates),
    queries.map(({ key }) => key),
  );
  return { journeys, dataStates, loadState };
}
