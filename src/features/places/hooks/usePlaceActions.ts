import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { MAX_OWN_PLACE_COUNT } from '../../../domain/limits';
import type { Location, Place, PlaceDraft } from '../../../domain/types';
import { formatPlaceName } from '../../../i18n/formatPlaceName';
import {
  usePlanForm,
  useUpdatePlanForm,
  useUserData,
  useUserDataActions,
} from '../../../store';
import { createPlaceEnd, isPlaceEnd } from '../placeEnds';

/** Each resolves with true once storage has accepted the change. */
interface PlaceActions {
  storePlace: (draft: PlaceDraft) => Promise<boolean>;
  clearPlace: (place: Place) => Promise<boolean>;
}

/** Changes places, and the plan form's fields that show one by name. */
export function usePlaceActions(): PlaceActions {
  const { t } = useTranslation();
  const places = useUserData(state => state.places);
  const actions = useUserDataActions();
  const { from, to } = usePlanForm();
  const updatePlanForm = useUpdatePlanForm();

  function replaceFormEnds(place: Place, replacement: Location): void {
    updatePlanForm({
      from: isPlaceEnd(from, place) ? replacement : from,
      to: isPlaceEnd(to, place) ? replacement : to,
    });
  }

  async function writePlace(draft: PlaceDraft): Promise<boolean> {
    const result = await actions.setPlace(draft);
    if (result === 'limitReached') {
      showToast({
        message: t('places.own.limitReached', { count: MAX_OWN_PLACE_COUNT }),
        severity: 'warning',
      });
    }
    return result === 'stored';
  }

  return {
    async storePlace(draft) {
      if (!(await writePlace(draft))) {
        return false;
      }
      const previousPlace = places.find(({ slot }) => slot === draft.slot);
      if (previousPlace) {
        replaceFormEnds(previousPlace, createPlaceEnd(draft));
      }
      showToast({
        message: t('places.stored', {
          name: formatPlaceName(draft),
          address: draft.location.label,
        }),
      });
      return true;
    },

    async clearPlace(place) {
      if ((await actions.clearPlace(place.slot)) !== 'stored') {
        return false;
      }
      replaceFormEnds(place, place.location);
      showToast({
        message: t('places.cleared', { name: formatPlaceName(place) }),
        action: { label: t('common.undo'), onPress: () => writePlace(place) },
      });
      return true;
    },
  };
}
