import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  MAX_PLAN_DAY_OFFSET,
  MIN_PLAN_DAY_OFFSET,
} from '../../domain/planning/planValidation';
import { capitalizeFirstLetter } from '../../domain/search/text';
import { createLocalTime } from '../../domain/time/time';
import { formatRelativeDay } from '../../i18n/formatTime';
import { spacing } from '../../theme';
import { Chip } from '../ui';

const NOON = { hour: 12, minute: 0 };
const DAY_OFFSETS = Array.from(
  { length: MAX_PLAN_DAY_OFFSET - MIN_PLAN_DAY_OFFSET + 1 },
  (_, index) => MIN_PLAN_DAY_OFFSET + index,
);
/** The distance in dp before the selected day, which keeps the previous day in view. */
const SELECTED_DAY_INSET = 120;

/** "Morgen" or "vr 5 mrt" */
function formatDayLabel(dayOffset: number, now: number): string {
  const day = formatRelativeDay(createLocalTime(now, dayOffset, NOON), now);
  return Math.abs(dayOffset) <= 1 ? capitalizeFirstLetter(day) : day;
}

interface DayPickerProps {
  now: number;
  isFutureOnly: boolean;
  selectedDayOffset: number;
  onChange: (dayOffset: number) => void;
}

export const DayPicker = memo(function DayPicker({
  now,
  isFutureOnly,
  selectedDayOffset,
  onChange,
}: DayPickerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const xByDayOffsetRef = useRef(new Map<number, number>());

  const scrollToSelectedDay = useCallback(() => {
    const x = xByDayOffsetRef.current.get(selectedDayOffset) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x - SELECTED_DAY_INSET) });
  }, [selectedDayOffset]);
  useEffect(scrollToSelectedDay, [scrollToSelectedDay]);

  function recordDayPosition(dayOffset: number, x: number): void {
    xByDayOffsetRef.current.set(dayOffset, x);
    if (dayOffset === selectedDayOffset) {
      scrollToSelectedDay();
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {DAY_OFFSETS.filter(dayOffset => dayOffset >= 0 || !isFutureOnly).map(
        dayOffset => (
          <Chip
            key={dayOffset}
            label={formatDayLabel(dayOffset, now)}
            isSelected={dayOffset === selectedDayOffset}
            onLayout={event =>
              recordDayPosition(dayOffset, event.nativeEvent.layout.x)
            }
            onPress={() => onChange(dayOffset)}
          />
        ),
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
