import { startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import { showToast } from '../../../components/ui';
import { MAX_WIDGET_FAVOURITE_COUNT } from '../../../domain/limits';
import { restoreStop } from '../../../domain/places/stop';
import type { Favourite } from '../../../domain/types';
import { useUserData, useUserDataActions } from '../../../store';

export interface WidgetFavourites {
  favourites: Favourite[];
  moveFavourite: (fromIndex: number, toIndex: number) => void;
  setInWidget: (favourite: Favourite, inWidget: boolean) => void;
}

export function useWidgetFavourites(): WidgetFavourites {
  const { t } = useTranslation();
  const actions = useUserDataActions();
  // The store changes after the write; a dropped row or a switch would revert until then.
  const [favourites, setOptimisticFavourites] = useOptimistic(
    useUserData(state => state.favourites),
  );

  function moveFavourite(fromIndex: number, toIndex: number): void {
    startTransition(async () => {
      setOptimisticFavourites(reorderItems(favourites, fromIndex, toIndex));
      if ((await actions.moveFavourite(fromIndex, toIndex)) === 'stored') {
        AccessibilityInfo.announceForAccessibility(
          t('settings.widgets.position', {
            stopName: favourites[fromIndex].stopName,
            position: toIndex + 1,
            count: favourites.length,
          }),
        );
      }
    });
  }

  function setInWidget(favourite: Favourite, inWidget: boolean): void {
    startTransition(async () => {
      setOptimisticFavourites(
        favourites.map(item =>
          item === favourite ? { ...item, inWidget } : item,
        ),
      );
      const stop = restoreStop(favourite);
      const result = await actions.setFavouriteInWidget(stop, inWidget);
      if (result === 'limitReached') {
        showToast({
          message: t('settings.widgets.limitReached', {
            count: MAX_WIDGET_FAVOURITE_COUNT,
          }),
          severity: 'warning',
        });
      }
    });
  }

  return { favourites, moveFavourite, setInWidget };
}
