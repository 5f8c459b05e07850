import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import {
  findFavourite,
  matchesStoredStop,
} from '../../../domain/boards/favourites';
import { MAX_FAVOURITE_COUNT } from '../../../domain/limits';
import type { Favourite, Stop } from '../../../domain/types';
import {
  useUserData,
  useUserDataActions,
  type UpdateResult,
} from '../../../store';

interface FavouriteToggle {
  favourite: Favourite | undefined;
  toggleFavourite: () => Promise<void>;
}

export function useFavouriteToggle(stop: Stop | undefined): FavouriteToggle {
  const { t } = useTranslation();
  const actions = useUserDataActions();
  const favourite = useUserData(
    state => stop && findFavourite(state.favourites, stop),
  );
  // Starring again, as in a double tap, keeps the order, widget flag and line filter.
  const removedFavouriteRef = useRef<Favourite | null>(null);

  function showAddResult(result: UpdateResult): void {
    if (result === 'stored') {
      showToast({ message: t('departures.favourite.added') });
    } else if (result === 'limitReached') {
      showToast({
        message: t('departures.favourite.limitReached', {
          count: MAX_FAVOURITE_COUNT,
        }),
        severity: 'warning',
      });
    }
  }

  function addFavourite(newStop: Stop): Promise<UpdateResult> {
    const removedFavourite = removedFavouriteRef.current;
    return removedFavourite && matchesStoredStop(removedFavourite, newStop)
      ? actions.restoreFavourite(removedFavourite)
      : actions.addFavourite(newStop);
  }

  async function toggleFavourite(): Promise<void> {
    if (stop === undefined) {
      return;
    }
    if (favourite === undefined) {
      showAddResult(await addFavourite(stop));
      return;
    }
    removedFavouriteRef.current = favourite;
    if ((await actions.removeFavourite(stop)) === 'stored') {
      showToast({
        message: t('departures.favourite.removed'),
        action: {
          label: t('common.undo'),
          onPress: () =>
            actions.restoreFavourite(favourite).then(showAddResult),
        },
      });
    }
  }

  return { favourite, toggleFavourite };
}
