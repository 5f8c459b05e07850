import { useState } from 'react';
import { applyLegUpdates } from '../../domain/journeys/legUpdates';
import { DEFAULT_TRAVEL_OPTIONS } from '../../domain/journeys/travelOptions';
import {
  getNextPageTime,
  selectAlternatives,
} from '../../domain/recovery/alternativeList';
import { createAlternative } from '../../domain/recovery/recovery';
import {
  findBoardedLeg,
  type RecoveryPoint,
} from '../../domain/recovery/recoveryPoints';
import type { Journey, Trip } from '../../domain/types';
import { selectTravelOptions, useUserData } from '../../store';
import { combineDataStates, hasData } from '../dataState';
import { createAlternativesQuery } from '../recovery/alternativesQuery';
import { createTripQuery } from '../trips/tripQueries';
import { useDataLayer } from './DataLayerContext';
import { useLegUpdates } from './useLiveJourneys';
import { useLoadState, type LoadState } from './useLoadState';
import { useProviderQueries } from './useProviderQuery';

/** Every page is polled, and plan requests are limited. */
const MAX_PAGE_COUNT = 3;
/** With several points, a full page of the first would push the others out of view. */
const SHARED_PAGE_SIZE = 2;

export interface AlternativeGroup {
  point: RecoveryPoint;
  /** The journeys from `point` that the traveller can catch, in order of departure. */
  alternatives: Journey[];
}

export interface AlternativesState {
  /** One for each point. */
  groups: AlternativeGroup[];
  /** Null when there is no point to plan from. */
  loadState: LoadState | null;
  /** "loading" or "error" while the response for a page or a point is missing. */
  completeness: 'complete' | 'loading' | 'error';
  /** Null without a further page. */
  loadLater: (() => void) | null;
  /** Plans again without restricting options; null when none applies. */
  ignoreOptions: (() => void) | null;
}

/** `listPoints` receives the trip of a boarded vehicle that skips the traveller's stop. */
export function useAlternatives(
  journey: Journey,
  listPoints: (boardedTrip: Trip | undefined) => RecoveryPoint[],
  now: number,
): AlternativesState {
  const dataLayer = useDataLayer();
  const [pageTimes, setPageTimes] = useState<(number | null)[]>([null]);
  const [areOptionsIgnored, setAreOptionsIgnored] = useState(false);
  const ownOptions = useUserData(selectTravelOptions);
  const options = areOptionsIgnored
    ? { ...DEFAULT_TRAVEL_OPTIONS, walkingSpeed: ownOptions.walkingSpeed }
    : ownOptions;

  const boardedLeg = findBoardedLeg(journey, now);
  const tripQueries = boardedLeg?.isToSkipped
    ? [createTripQuery(dataLayer, boardedLeg.tripId)]
    : [];
  const tripResults = useProviderQueries(tripQueries);
  const points = listPoints(tripResults.at(0)?.value);

  const inputs = points.flatMap(point =>
    pageTimes.map(pageTime => ({ journey, point, options, pageTime })),
  );
  const queries = inputs.map(input =>
    createAlternativesQuery(dataLayer, input),
  );
  const results = useProviderQueries(queries);
  const updates = useLegUpdates();

  function listAlternatives(point: RecoveryPoint): Journey[] {
    const { extraTransferMinutes } = options;
    return results
      .filter((_, index) => inputs[index].point === point)
      .flatMap(({ value = [] }) => value)
      .map(result => applyLegUpdates(result, updates))
      .map(result =>
        createAlternative(journey, point, result, extraTransferMinutes, now),
      )
      .filter(alternative => alternative !== null);
  }

  const maxCount =
    points.length > 1 ? SHARED_PAGE_SIZE * pageTimes.length : Infinity;
  const groups = points.map(point => ({
    point,
    alternatives: selectAlternatives(listAlternatives(point), maxCount),
  }));

  // "Nothing found" needs every response.
  const dataStates = [...results, ...tripResults].map(
    ({ dataState }) => dataState,
  );
  const pendingStates = dataStates.filter(state => !hasData(state));
  const isEmpty = groups.every(({ alternatives }) => alternatives.length === 0);
  const loadState = useLoadState(
    combineDataStates(
      isEmpty && pendingStates.length > 0
        ? pendingStates
        : dataStates.slice(0, results.length),
    ),
    [...queries, ...tripQueries].map(({ key }) => key),
  );

  const nextPageTime = getNextPageTime(groups.map(group => group.alternatives));
  const hasNextPage =
    nextPageTime !== null &&
    pageTimes.length < MAX_PAGE_COUNT &&
    !pageTimes.includes(nextPageTime);
  const hasOptions =
    options.excludedModes.length > 0 || options.extraTransferMinutes > 0;

  return {
    groups,
    loadState: points.length > 0 || pendingStates.length > 0 ? loadState : null,
    completeness: pendingStates.at(0)?.status ?? 'complete',
    loadLater: hasNextPage
      ? () => setPageTimes([...pageTimes, nextPageTime])
      : null,
    ignoreOptions: hasOptions ? () => setAreOptionsIgnored(true) : null,
  };
}
