import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import type { Location, Place, PlaceSlot } from '../../../domain/types';
import {
  usePlanForm,
  useUpdatePlanForm,
  useUserData,
  useUserDataActions,
} from '../../../store';
import { createPlaceEnd, isPlaceEnd } from '../placeEnds';

interface PlaceActions {
  /** Resolves with true once storage has accepted the place. */
  storePlace: (slot: PlaceSlot, location: Location) => Promise<boolean>;
  clearPlace: (place: Place) => Promise<void>;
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

  return {
    async storePlace(slot, location) {
      const previousPlace = places.find(place => place.slot === slot);
      const isStored = (await actions.setPlace(slot, location)) === 'stored';
      if (isStored && previousPlace) {
        replaceFormEnds(previousPlace, createPlaceEnd(slot, location));
      }
      return isStored;
    },

    async clearPlace(place) {
      const { slot, location } = place;
      if ((await actions.clearPlace(slot)) !== 'stored') {
        return;
      }
      replaceFormEnds(place, location);
      showToast({
        message: t('places.cleared', { name: t(`common.place.${slot}`) }),
        action: {
          label: t('common.undo'),
          onPress: () => actions.setPlace(slot, location),
        },
      });
    },
  };
}
