import { useWindowDimensions } from 'react-native';

/** In dp at font scale 1. */
const MIN_REGULAR_WIDTH = 385;

/** Returns true on a small phone, and on a larger one with enlarged text. */
export function useIsNarrowWindow(minWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
