import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { isJourneyActive } from '../../domain/guidance/guidance';
import { isBikeMissing } from '../../domain/journeys/bike';
import { hasVehicle } from '../../domain/journeys/journey';
import { getRefreshTime } from '../../domain/journeys/legUpdates';
import {
  createCommuteSearch,
  selectCommute,
  selectCommuteJourneys,
  type Commute,
  type CommutePlaces,
} from '../../domain/planning/commute';
import {
  findEndPlaces,
  resolveStreetModes,
} from '../../domain/planning/streetModes';
import { isRecent, MAX_LIVE_AGE_MS, MINUTE_MS } from '../../domain/time/time';
import type { Journey, JourneySearch } from '../../domain/types';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectTravelOptions, useUserData } from '../../store';
import { COMMUTE_INTERVAL_MS, createCommuteQuery } from '../plans/commuteQuery';
import { useDataLayer } from './DataLayerContext';
import { useExpiryTimer } from './useExpiryTimer';
import { useLiveJourneys } from './useLiveJourneys';
import type { DataState } from './useLoadState';
import { usePlanPosition } from './usePlanPosition';
import {
  useProviderQueries,
  type QueryResult,
  type ScreenQuery,
} from './useProviderQuery';
import { useRefreshedJourneys } from './useRefreshedJourneys';

export interface CommuteState {
  commute: Commute;
  search: JourneySearch;
  /** The next journey and the two after it. */
  journeys: Journey[];
  dataState: DataState;
  isWalkingFallback: boolean;
  isPositionApproximate: boolean;
  retryRequest: () => void;
}

/** After an error, the query waits for its interval, a reconnection or `retryRequest`. */
function useQueryWithBackoff(
  query: ScreenQuery<Journey[]>,
): QueryResult<Journey[]> & Pick<CommuteState, 'retryRequest'> {
  const { clock } = useDataLayer().services;
  const [errorTimes, setErrorTimes] = useState<Record<string, number>>({});
  const queryHash = hashKey(query.key);
  const errorTime = errorTimes[queryHash] ?? -Infinity;
  const now = useExpiryTimer([errorTime + COMMUTE_INTERVAL_MS]);
  const isBackingOff = isRecent(errorTime, COMMUTE_INTERVAL_MS, now);
  const retryRequest = (): void => setErrorTimes({});
  if (!useIsOnline() && isBackingOff) {
    retryRequest();
  }

  const [result] = useProviderQueries([
    {
      ...query,
      isEnabled: query.isEnabled && !isBackingOff,
      loadValue: context =>
        query.loadValue(context).catch(error => {
          setErrorTimes({ [queryHash]: clock.getCurrentTime() });
          throw error;
        }),
    },
  ]);
  return { ...result, retryRequest };
}

export function useCommute(commutePlaces: CommutePlaces): CommuteState {
  const now = useCurrentTime();
  const places = useUserData(state => state.places);
  const savedJourneys = useUserData(state => state.savedJourneys);
  const options = useUserData(selectTravelOptions);
  const { position, isLocating } = usePlanPosition(true);
  const commute = selectCommute(commutePlaces, position, now);
  const search = createCommuteSearch(commute, savedJourneys, now);

  const { value, dataState, retryRequest } = useQueryWithBackoff({
    ...createCommuteQuery(
      useDataLayer(),
      { search, options, places },
      position,
    ),
    isEnabled: !isLocating,
  });
  const journeys = selectCommuteJourneys(useLiveJourneys(value ?? []), now);

  // Between two plans, one small request a minute keeps the first journey live.
  useRefreshedJourneys(
    journeys.slice(0, 1),
    journey =>
      commute.isPlausible &&
      dataState.status === 'fresh' &&
      hasVehicle(journey) &&
      isJourneyActive(journey, now) &&
      now + MINUTE_MS - getRefreshTime(journey, now) > MAX_LIVE_AGE_MS,
  );

  return {
    commute,
    search,
    journeys,
    dataState,
    isWalkingFallback: isBikeMissing(
      resolveStreetModes(search, findEndPlaces(search, places, position)),
      value ?? [],
    ),
    isPositionApproximate:
      commute.origin === null && position !== null && position.isApproximate,
    retryRequest,
  };
}
