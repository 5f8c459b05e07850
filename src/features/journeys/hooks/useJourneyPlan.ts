import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createJourneyPlanQueryOptions,
  JourneySearchError,
} from '../../../data/plans/planQuery';
import type { PageDirection } from '../../../domain/journeys/journeyList';
import type { Journey, JourneySearch } from '../../../domain/types';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useLoadState, type LoadState } from '../../../hooks/useLoadState';
import {
  EMPTY_USER_DATA,
  selectTravelOptions,
  useUserData,
} from '../../../store';
import { useJourneyPaging, type JourneyPaging } from './useJourneyPaging';
import { useJourneyQueryServices } from './useJourneyQueryServices';
import { useLiveJourneys } from './useLiveJourneys';

export interface JourneyPlanState {
  /** The search in effect; once a response has arrived, "Nu" is resolved. */
  search: JourneySearch;
  journeys: Journey[];
  loadState: LoadState;
  /** Why no request was sent; null while an earlier result is on screen. */
  searchErrorKind: JourneySearchError['reason'] | null;
  paging: Record<PageDirection, JourneyPaging | null>;
  /** Plans again without travel options and via stop; null when none applies. */
  ignoreOptions: (() => void) | null;
}

export function useJourneyPlan(
  requestedSearch: JourneySearch,
): JourneyPlanState {
  const { t } = useTranslation();
  const [areOptionsIgnored, setAreOptionsIgnored] = useState(false);
  const options = useUserData(state =>
    selectTravelOptions(areOptionsIgnored ? EMPTY_USER_DATA : state),
  );
  const search = areOptionsIgnored
    ? { ...requestedSearch, via: null }
    : requestedSearch;

  const planOptions = createJourneyPlanQueryOptions(useJourneyQueryServices(), {
    searchId: useId(),
    search,
    options,
    currentLocationLabel: t('common.currentLocation'),
  });
  const query = useQuery({ ...planOptions, subscribed: useIsScreenVisible() });
  const plan = query.data?.value;
  const loadState = useLoadState(query, query.data?.receivedAt);
  const { journeys } = useLiveJourneys(plan?.journeys ?? []);
  const earlier = useJourneyPaging(planOptions.queryKey, plan, 'earlier');
  const later = useJourneyPaging(planOptions.queryKey, plan, 'later');

  const hasOptions =
    search.via !== null ||
    options.excludedModes.length > 0 ||
    options.extraTransferMinutes > 0;

  return {
    search: plan
      ? { ...search, time: Date.parse(plan.request.dateTime) }
      : search,
    journeys,
    loadState,
    searchErrorKind:
      !plan && query.error instanceof JourneySearchError
        ? query.error.reason
        : null,
    paging: { earlier, later },
    ignoreOptions: hasOptions ? () => setAreOptionsIgnored(true) : null,
  };
}
