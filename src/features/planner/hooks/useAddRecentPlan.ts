import type { JourneySearch } from '../../../domain/types';
import { useUserData, useUserDataActions } from '../../../store';
import { applyPlaceAddress } from '../../places';

export function useAddRecentPlan(): (search: JourneySearch) => void {
  const places = useUserData(state => state.places);
  const { addRecentPlan } = useUserDataActions();
  return ({ from, to }) =>
    void addRecentPlan(
      applyPlaceAddress(from, places),
      applyPlaceAddress(to, places),
    );
}
