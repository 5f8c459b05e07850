import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/ui';
import {
  MAX_PLAN_DAY_OFFSET,
  MIN_PLAN_DAY_OFFSET,
} from '../../../domain/planValidation';
import { createLocalTime } from '../../../domain/time';
import { spacing } from '../../../theme';
import { formatDayLabel } from '../formatPlan';

const NOON = { hour: 12, minute: 0 };
const DAY_OFFSETS = Array.from(
  { length: MAX_PLAN_DAY_OFFSET - MIN_PLAN_DAY_OFFSET + 1 },
  (_, index) => MIN_PLAN_DAY_OFFSET + index,
);
/** The distance in dp before the selected day, which keeps the previous day in view. */
const SELECTED_DAY_INSET = 120;

interface DayPickerProps {
  now: number;
  selectedDayOffset: number;
  onChange: (dayOffset: number) => void;
}

export const DayPicker = memo(function DayPicker({
  now,
  selectedDayOffset,
  onChange,
}: DayPickerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [xByDayOffset, setXByDayOffset] = useState<Record<number, number>>({});
  const scrollX = Math.max(
    0,
    (xByDayOffset[selectedDayOffset] ?? 0) - SELECTED_DAY_INSET,
  );

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollX });
  }, [scrollX]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {DAY_OFFSETS.map(dayOffset => (
        <Chip
          key={dayOffset}
          label={formatDayLabel(createLocalTime(now, dayOffset, NOON), now)}
          isSelected={dayOffset === selectedDayOffset}
          onLayout={({ nativeEvent: { layout } }) =>
            setXByDayOffset(previous => ({
              ...previous,
              [dayOffset]: layout.x,
            }))
          }
          onPress={() => onChange(dayOffset)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
