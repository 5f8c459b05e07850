import { getOutwardCommute } from '../../domain/journeys/commute';
import { selectTravelOptions, useUserData } from '../../store';
import { createCommuteQuery, type CommutePlan } from '../plans/commuteQuery';
import { useDataLayer } from './DataLayerContext';
import type { LoadState } from './useLoadState';
import { useProviderQuery } from './useProviderQuery';

interface CommuteState {
  plan: CommutePlan | null;
  isLoading: boolean;
  loadState: LoadState;
}

export function useCommute(): CommuteState {
  const places = useUserData(state => state.places);
  const options = useUserData(selectTravelOptions);
  const isEnabled = getOutwardCommute(places) !== null;
  const { value, loadState } = useProviderQuery({
    ...createCommuteQuery(useDataLayer(), places, options),
    isEnabled,
  });
  const isPending =
    loadState.status === 'loading' || loadState.status === 'stale';
  return { plan: value ?? null, isLoading: isEnabled && isPending, loadState };
}
