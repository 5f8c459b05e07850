import {
  useCallback,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  ScrollView,
  useWindowDimensions,
  type LayoutRectangle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { spacing } from '../../../theme';
import type { TripStopModel } from '../tripStopModel';
import { TripStopRow } from './TripStopRow';

/** The part of the window height that stays visible above the traveller's stop. */
const LEADING_WINDOW_FRACTION = 0.25;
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
  const { height: windowHeight } = useWindowDimensions();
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
        const y = Math.max(
          0,
          layout.y - windowHeight * LEADING_WINDOW_FRACTION,
        );
        // The native scroll view receives its content size after this event.
        requestAnimationFrame(() =>
          scrollViewRef.current?.scrollTo({ y, animated: false }),
        );
      }
      rowLayoutsRef.current.set(index, layout);
    },
    [selectedIndex, windowHeight],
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
