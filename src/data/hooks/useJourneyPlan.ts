import { hashKey } from '@tanstack/react-query';
import { useId, useState } from 'react';
import {
  countActiveOptions,
  DEFAULT_TRAVEL_OPTIONS,
} from '../../domain/journeys/travelOptions';
import type { PageDirection } from '../../domain/planning/journeyList';
import type { Journey, JourneySearch, StreetLeg } from '../../domain/types';
import { selectTravelOptions, useUserData } from '../../store';
import { createPlanQuery } from '../plans/planQuery';
import {
  JourneySearchError,
  type SearchErrorKind,
} from '../plans/searchPosition';
import { useDataLayer } from './DataLayerContext';
import { useJourneyPaging, type JourneyPaging } from './useJourneyPaging';
import { useLiveJourneys } from './useLiveJourneys';
import type { LoadState } from './useLoadState';
import { useProviderQuery } from './useProviderQuery';

export interface JourneyPlanState {
  /** Changes with the search or the options. */
  id: string;
  journeys: Journey[];
  loadState: LoadState;
  /** Why no request was sent. */
  searchErrorKind: SearchErrorKind | null;
  /** Null for a direction without a further page. */
  paging: Record<PageDirection, JourneyPaging | null>;
  /** The last ride of each journey, from the stop where the bike waits. */
  parkedBikeLeg: StreetLeg | undefined;
  isWalkingFallback: boolean;
  isPositionApproximate: boolean;
  areOptionsIgnored: boolean;
  /** Plans again without travel options and via stop; null when none applies. */
  ignoreOptions: (() => void) | null;
}

export function useJourneyPlan(
  search: JourneySearch,
  isEnabled = true,
): JourneyPlanState {
  const places = useUserData(state => state.places);
  const options = useUserData(selectTravelOptions);
  const [searchWithoutOptions, setSearchWithoutOptions] =
    useState<JourneySearch>();
  const areOptionsIgnored = searchWithoutOptions === search;
  const hasOptions = countActiveOptions(options, search.via) > 0;

  const query = createPlanQuery(
    useDataLayer(),
    useId(),
    areOptionsIgnored
      ? {
          search: { ...search, via: null },
          options: DEFAULT_TRAVEL_OPTIONS,
          places,
        }
      : { search, options, places },
  );
  const {
    value: plan,
    loadState,
    error,
  } = useProviderQuery({ ...query, isEnabled });
  const earlier = useJourneyPaging(query.key, 'earlier');
  const later = useJourneyPaging(query.key, 'later');

  return {
    id: hashKey(query.key),
    journeys: useLiveJourneys(plan?.journeys ?? []),
    loadState,
    searchErrorKind: error instanceof JourneySearchError ? error.kind : null,
    paging: {
      earlier: plan?.earlierCursor ? earlier : null,
      later: plan?.laterCursor ? later : null,
    },
    parkedBikeLeg: plan?.request.parkedBikeLeg,
    isWalkingFallback: plan?.isWalkingFallback ?? false,
    isPositionApproximate: plan?.position?.isApproximate ?? false,
    areOptionsIgnored,
    ignoreOptions:
      hasOptions && !areOptionsIgnored
        ? () => setSearchWithoutOptions(search)
        : null,
  };
}
