import { useEffect, useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, Text, View } from 'react-native';
import type { TimePickerProps } from '../../src/services';
import { createStylesHook, radii, spacing, typography } from '../../src/theme';

const ROW_HEIGHT = 36;
/** The opacity of a row by its distance from the selected row. */
const ROW_OPACITIES = [1, 0.5];
const DISTANT_ROW_OPACITY = 0.22;

interface WheelProps {
  optionCount: number;
  /** Completes the accessibility label of a row: "10 uur", "30 minuten". */
  unit: string;
  value: number;
  onChange: (value: number) => void;
}

function Wheel({
  optionCount,
  unit,
  value,
  onChange,
}: WheelProps): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledValueRef = useRef(0);

  useEffect(() => {
    if (value !== scrolledValueRef.current) {
      scrolledValueRef.current = value;
      scrollViewRef.current?.scrollTo({
        y: value * ROW_HEIGHT,
        animated: false,
      });
    }
  }, [value]);

  function selectOptionAtOffset(offset: number): void {
    const option = Math.round(offset / ROW_HEIGHT);
    const isInRange = option >= 0 && option < optionCount;
    // react-native-web reports a final offset of 0 after the wheel has unmounted.
    const isMounted = scrollViewRef.current !== null;
    if (isMounted && isInRange && option !== scrolledValueRef.current) {
      scrolledValueRef.current = option;
      onChange(option);
    }
  }

  // In a browser pagingEnabled snaps to each child, so the padding consists of rows.
  return (
    <ScrollView
      ref={scrollViewRef}
      style={styles.wheel}
      pagingEnabled
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={event =>
        selectOptionAtOffset(event.nativeEvent.contentOffset.y)
      }
    >
      <View style={styles.row} />
      <View style={styles.row} />
      {Array.from({ length: optionCount }, (_, option) => {
        const opacity =
          ROW_OPACITIES[Math.abs(option - value)] ?? DISTANT_ROW_OPACITY;
        return (
          <Pressable
            key={option}
            role="radio"
            aria-label={`${option} ${unit}`}
            aria-checked={option === value}
            style={[styles.row, { opacity }]}
            onPress={() => onChange(option)}
          >
            <Text style={styles.digits}>{String(option).padStart(2, '0')}</Text>
          </Pressable>
        );
      })}
      <View style={styles.row} />
      <View style={styles.row} />
    </ScrollView>
  );
}

export function FakeTimePicker({
  value,
  onChange,
}: TimePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      <View style={styles.selection} />
      <Wheel
        optionCount={24}
        unit="uur"
        value={value.hour}
        onChange={hour => onChange({ ...value, hour })}
      />
      <Text style={styles.digits}>:</Text>
      <Wheel
        optionCount={60}
        unit="minuten"
        value={value.minute}
        onChange={minute => onChange({ ...value, minute })}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  picker: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selection: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: ROW_HEIGHT,
    borderRadius: radii.badge,
    backgroundColor: colors.border,
  },
  wheel: { flexGrow: 0, width: 72, height: 5 * ROW_HEIGHT },
  row: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  digits: {
    ...typography.headline,
    color: colors.text,
    fontVariant: ['tabular-nums'],
  },
}));
