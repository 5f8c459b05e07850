// eslint-disable-next-line no-restricted-imports
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  createContext,
  useContext,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { View, type ViewProps } from 'react-native';

const ItemCountContext = createContext({ current: 0 });

/** FlashList throws when the layout event of a removed item arrives after the removal. */
function ListCell({
  index,
  onLayout,
  ...viewProps
}: ViewProps & { index: number }): ReactElement {
  const itemCountRef = useContext(ItemCountContext);
  return (
    <View
      {...viewProps}
      onLayout={event => {
        if (index < itemCountRef.current) {
          onLayout?.(event);
        }
      }}
    />
  );
}

/** The app's virtualized list. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const itemCountRef = useRef(0);
  // FlashList removes layouts while it renders, so an effect would be too late.
  itemCountRef.current = props.data?.length ?? 0;
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        {...props}
        CellRendererComponent={ListCell}
        // An idle cell can keep an index beyond the end of shorter data, and
        // FlashList throws when it renders that cell.
        maxItemsInRecyclePool={0}
      />
    </ItemCountContext>
  );
}
