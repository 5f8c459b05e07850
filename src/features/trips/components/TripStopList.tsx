import { useCallback, useRef, type ReactElement } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  type LayoutChangeEvent,
} from 'react-native';
import { spacing } from '../../../theme';
import type { TripStopModel } from '../tripStopModel';
import { TripStopRow } from './TripStopRow';

/** The part of the window height that stays visible above the traveller's stop. */
const LEADING_WINDOW_FRACTION = 0.3;

interface TripStopListProps {
  stops: TripStopModel[];
  onStopPress: (stopIndex: number) => void;
}

/** Scrolls to the traveller's stop once; a refresh keeps the scroll position. */
export function TripStopList({
  stops,
  onStopPress,
}: TripStopListProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  const scrollToSelectedStop = useCallback(
    ({ nativeEvent }: LayoutChangeEvent) => {
      if (hasScrolledRef.current) {
        return;
      }
      hasScrolledRef.current = true;
      const y = Math.max(
        0,
        nativeEvent.layout.y - windowHeight * LEADING_WINDOW_FRACTION,
      );
      // The native scroll view receives its content size after this event.
      requestAnimationFrame(() =>
        scrollViewRef.current?.scrollTo({ y, animated: false }),
      );
    },
    [windowHeight],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={{ paddingVertical: spacing.sm }}
    >
      {stops.map(stop => (
        <TripStopRow
          key={stop.index}
          {...stop}
          onPress={onStopPress}
          onLayout={stop.isSelected ? scrollToSelectedStop : undefined}
        />
      ))}
    </ScrollView>
  );
}
