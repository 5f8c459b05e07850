import { useState } from 'react';
import type { Favourite, LineDirection } from '../../../domain/types';
import { useUserDataActions } from '../../../store';
import type { BoardControls } from './useBoardControls';

export interface FavouriteLines {
  /** True while the board's line filter is the favourite's "Alleen mijn lijnen". */
  isStored: boolean;
  setIsStored: (isStored: boolean) => void;
  changeLineFilter: (lineFilter: LineDirection[]) => void;
  /** Shows all lines for now; the favourite keeps its own. */
  clearLineFilter: () => void;
}

/** Connects the line filter of a departures board to that of its favourite. */
export function useFavouriteLines(
  { selection, lineFilter, setLineFilter }: BoardControls,
  favourite: Favourite | undefined,
  addFavourite: () => Promise<void>,
): FavouriteLines {
  const actions = useUserDataActions();
  const storedFilter = favourite?.lineFilter ?? [];
  const [isSwitchOn, setIsSwitchOn] = useState(storedFilter.length > 0);
  const isDepartures = selection.direction === 'departures';
  const isStored = isSwitchOn && isDepartures && favourite !== undefined;

  async function storeLineFilter(): Promise<void> {
    const nextFilter = lineFilter.length > 0 ? lineFilter : storedFilter;
    setLineFilter(nextFilter);
    if (favourite === undefined) {
      await addFavourite();
    }
    await actions.setLineFilter(selection.stop, nextFilter);
  }

  return {
    isStored,
    setIsStored(isOn) {
      setIsSwitchOn(isOn);
      void (isOn
        ? storeLineFilter()
        : actions.setLineFilter(selection.stop, []));
    },
    changeLineFilter(nextFilter) {
      setLineFilter(nextFilter);
      if (isStored) {
        void actions.setLineFilter(selection.stop, nextFilter);
      }
    },
    clearLineFilter() {
      setLineFilter([]);
      if (isDepartures) {
        setIsSwitchOn(false);
      }
    },
  };
}
