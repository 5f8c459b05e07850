import type { FlashListProps } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useBoards } from '../../../data/hooks/useBoards';
import type { StopReference } from '../../../domain/types';
import type { LoadState } from '../../../data/hooks/useLoadState';

/** FlashList reports viewable items after 250 ms; these load without that delay. */
const INITIAL_VIEWABLE_INDEXES = [0, 1, 2];

export interface StopList {
  viewableIndexes: number[];
  /** The combined state of the viewable stops' departures. */
  loadState: LoadState;
  listProps: Pick<
    FlashListProps<unknown>,
    'onViewableItemsChanged' | 'maintainVisibleContentPosition'
  >;
}

/**
 * Tracks which items of a FlashList of `stops` are on screen.
 * `maxViewableCount` applies to a list that extends below the screen.
 */
export function useStopList(
  stops: StopReference[],
  maxViewableCount?: number,
): StopList {
  const [indexes, setIndexes] = useState(INITIAL_VIEWABLE_INDEXES);
  const viewableIndexes = indexes.slice(0, maxViewableCount);

  const { loadState } = useBoards(
    stops
      .filter((_, index) => viewableIndexes.includes(index))
      .map(stop => ({ stop, direction: 'departures', rowCount: 1 })),
  );

  const listProps = useMemo<StopList['listProps']>(
    () => ({
      onViewableItemsChanged: ({ viewableItems }) =>
        setIndexes(viewableItems.flatMap(({ index }) => index ?? [])),
      // By default the list scrolls along with its first item when the order changes.
      maintainVisibleContentPosition: { disabled: true },
    }),
    [],
  );

  return { viewableIndexes, loadState, listProps };
}
