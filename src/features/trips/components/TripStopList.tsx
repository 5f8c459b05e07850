import {
  useCallback,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ScrollView, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { spacing } from '../../../theme';
import type { TripStopModel } from '../tripStopModel';
import { TripStopRow } from './TripStopRow';

/** The largest part of the viewport that lies above the traveller's stop at first. */
const LEADING_VIEWPORT_FRACTION = 0.55;
const SCROLL_EVENT_INTERVAL_MS = 50;

interface TripStopListProps extends PropsWithChildren {
  stops: TripStopModel[];
  /** The height in dp that the stop sheet covers. */
  sheetHeight: number;
  onStopPress: (stopIndex: number) => void;
}

/** Scrolls to the traveller's stop once, and keeps the open stop above the sheet. */
export function TripStopList({
  stops,
  sheetHeight,
  onStopPress,
  children,
}: TripStopListProps): ReactElement {
  const bottomInset = useBottomInset();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const rowLayoutsRef = useRef(new Map<number, LayoutRectangle>());
  const selectedIndex = stops.findIndex(stop => stop.isSelected);
  const openIndex = stops.findIndex(stop => stop.isOpen);

  const recordRowLayout = useCallback(
    (index: number, layout: LayoutRectangle) => {
      if (index === selectedIndex && !rowLayoutsRef.current.has(index)) {
        // The native scroll view receives its content size after this event.
        requestAnimationFrame(() => {
          const minY =
            layout.y - viewportRef.current.height * LEADING_VIEWPORT_FRACTION;
          // The viewport starts at the top of a row, so that no row is cut off.
          const rowTops = [
            0,
            ...[...rowLayoutsRef.current.values()].map(row => row.y),
          ];
          const y = Math.min(...rowTops.filter(top => top >= minY));
          scrollViewRef.current?.scrollTo({ y, animated: false });
        });
      }
      rowLayoutsRef.current.set(index, layout);
    },
    [selectedIndex],
  );

  useEffect(() => {
    const row = rowLayoutsRef.current.get(openIndex);
    const { offset, height } = viewportRef.current;
    const y = row ? row.y + row.height + spacing.sm + sheetHeight - height : 0;
    if (y > offset) {
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    }
  }, [isMotionReduced, openIndex, sheetHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      contentContainerStyle={{
        paddingTop: spacing.xs,
        paddingBottom: spacing.sm + Math.max(sheetHeight, bottomInset),
      }}
    >
      {stops.map(stop => (
        <TripStopRow
          key={stop.index}
          {...stop}
          onPress={onStopPress}
          onLayout={recordRowLayout}
        />
      ))}
      {children}
    </ScrollView>
  );
}
