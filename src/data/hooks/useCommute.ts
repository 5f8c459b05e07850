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
import { MAX_LIVE_AGE_MS, MINUTE_MS } from '../../domain/time/time';
import type { Journey, JourneySearch } from '../../domain/types';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { selectTravelOptions, useUserData } from '../../store';
import { COMMUTE_INTERVAL_MS, createCommuteQuery } from '../plans/commuteQuery';
import { useDataLayer } from './DataLayerContext';
import { useLiveJourneys } from './useLiveJourneys';
import type { DataState, LoadState } from './useLoadState';
import { usePlanPosition } from './usePlanPosition';
import { useQueryWithBackoff } from './useQueryWithBackoff';
import { useRefreshedJourneys } from './useRefreshedJourneys';

export interface CommuteState {
  commute: Commute;
  search: JourneySearch;
  /** The next journey and the two after it. */
  journeys: Journey[];
  dataState: DataState;
  isWalkingFallback: boolean;
  isPositionApproximate: boolean;
  refreshData: LoadState['refreshData'];
}

export function useCommute(commutePlaces: CommutePlaces): CommuteState {
  const now = useCurrentTime();
  const places = useUserData(state => state.places);
  const savedJourneys = useUserData(state => state.savedJourneys);
  const options = useUserData(selectTravelOptions);
  const { position, isLocating } = usePlanPosition(true);
  const commute = selectCommute(commutePlaces, position, now);
  const search = createCommuteSearch(commute, savedJourneys, now);

  const { value, dataState, refreshData } = useQueryWithBackoff(
    {
      ...createCommuteQuery(
        useDataLayer(),
        { search, options, places },
        position,
      ),
      isEnabled: !isLocating,
    },
    COMMUTE_INTERVAL_MS,
  );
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
    refreshData,
  };
}
