import type { ReactTestInstance } from 'react-test-renderer';

/** FlashList recycles its cells, so the element order is not the display order. */
export function getItemIndex(element: ReactTestInstance): number {
  return element.props.index ?? getItemIndex(element.parent!);
}
