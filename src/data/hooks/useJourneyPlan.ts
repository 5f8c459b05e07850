import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createPlanQuery, JourneySearchError } from '../plans/planQuery';
import type { PageDirection } from '../../domain/journeys/journeyList';
import type { Journey, JourneySearch } from '../../domain/types';
import { useDataLayer } from './DataLayerContext';
import type { LoadState } from './useLoadState';
import { EMPTY_USER_DATA, selectTravelOptions, useUserData } from '../../store';
import { useJourneyPaging, type JourneyPaging } from './useJourneyPaging';
import { useLiveJourneys } from './useLiveJourneys';
import { useProviderQuery } from './useProviderQuery';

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

  const query = createPlanQuery(useDataLayer(), {
    searchId: useId(),
    search,
    options,
    currentLocationLabel: t('common.currentLocation'),
  });
  const { value: plan, loadState, error } = useProviderQuery(query);
  const journeys = useLiveJourneys(plan?.journeys ?? []);
  const earlier = useJourneyPaging(query.key, plan, 'earlier');
  const later = useJourneyPaging(query.key, plan, 'later');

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
      !plan && error instanceof JourneySearchError ? error.reason : null,
    paging: { earlier, later },
    ignoreOptions: hasOptions ? () => setAreOptionsIgnored(true) : null,
  };
}
