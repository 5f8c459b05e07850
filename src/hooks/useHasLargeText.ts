import { useIsNarrowWindow } from './useIsNarrowWindow';

/** The narrowest window, in dp at font scale 1, in which a row's columns fit. */
const MIN_COLUMN_LAYOUT_WIDTH = 280;

/** Returns true when the font scale requires rows to stack their columns. */
export function useHasLargeText(): boolean {
  return useIsNarrowWindow(MIN_COLUMN_LAYOUT_WIDTH);
}
