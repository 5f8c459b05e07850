import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useBoards } from '../../../data/hooks/useBoards';
import type { LoadState } from '../../../data/hooks/useLoadState';
import { restoreStop } from '../../../domain/places/stop';
import type { Favourite } from '../../../domain/types';

/** FlashList reports viewable items after 250 ms; these load without that delay. */
const INITIAL_VIEWABLE_INDEXES = [0, 1, 2];

type ViewabilityListener = NonNullable<
  FlashListProps<Favourite>['onViewableItemsChanged']
>;

export interface FavouriteList {
  viewableIndexes: number[];
  /** The combined state of the viewable cards. */
  loadState: LoadState;
  onViewableItemsChanged: ViewabilityListener;
}

/** Tracks which cards of the list of `favourites` are on screen. */
export function useFavouriteList(favourites: Favourite[]): FavouriteList {
  const [viewableIndexes, setIndexes] = useState(INITIAL_VIEWABLE_INDEXES);
  const { loadState } = useBoards(
    favourites
      .filter((_, index) => viewableIndexes.includes(index))
      .map(favourite => ({
        stop: restoreStop(favourite),
        direction: 'departures',
        rowCount: 1,
      })),
  );
  const onViewableItemsChanged = useCallback<ViewabilityListener>(
    ({ viewableItems }) =>
      setIndexes(viewableItems.flatMap(({ index }) => index ?? [])),
    [],
  );
  return { viewableIndexes, loadState, onViewableItemsChanged };
}
