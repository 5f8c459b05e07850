import {
  useCallback,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  calculateDayOffset,
  createLocalTime,
  getClockTime,
  getNextLocalTime,
  HOUR_MS,
  MINUTE_MS,
  type ClockTime,
} from '../../domain/time/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServices } from '../../services';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { Button, DialogSheet, type Action } from '../ui';
import { DayPicker } from './DayPicker';

/** Null means "Nu". */
type PickedTime = number | null;

interface DateTimeSheetProps {
  title: string;
  time: PickedTime;
  /** Shown above the days. */
  header?: ReactNode;
  extraPresets?: Action[];
  /** True omits the days before today. */
  isFutureOnly?: boolean;
  applyLabel: string;
  /** Takes an updater, as a state setter does. */
  onChange: Dispatch<(previousTime: PickedTime) => PickedTime>;
  onApply: () => void;
  onClose: () => void;
}

export function DateTimeSheet({
  title,
  time,
  header,
  extraPresets = [],
  isFutureOnly = false,
  applyLabel,
  onChange,
  onApply,
  onClose,
}: DateTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { TimePicker } = useServices();
  const now = useCurrentTime();
  const dayOffset = calculateDayOffset(time ?? now, now);
  const [isDayChosen, setIsDayChosen] = useState(dayOffset !== 0);

  const selectDay = useCallback(
    (nextDayOffset: number) => {
      setIsDayChosen(true);
      onChange(previousTime =>
        createLocalTime(now, nextDayOffset, getClockTime(previousTime ?? now)),
      );
    },
    [now, onChange],
  );

  // Until the traveller chooses a day, 00:30 at 23:40 means 00:30 of the next day.
  function selectClockTime(clockTime: ClockTime): void {
    onChange(() =>
      isDayChosen
        ? createLocalTime(now, dayOffset, clockTime)
        : getNextLocalTime(now, clockTime),
    );
  }

  function createPreset(label: string, presetTime: PickedTime): Action {
    return {
      label,
      onPress() {
        setIsDayChosen(false);
        onChange(() => presetTime);
      },
    };
  }

  const presets = [
    createPreset(t('time.now'), null),
    createPreset(t('time.inQuarter'), now + 15 * MINUTE_MS),
    createPreset(t('time.inHour'), now + HOUR_MS),
    ...extraPresets,
  ];

  return (
    <DialogSheet
      title={title}
      footer={
        <Button
          label={applyLabel}
          onPress={() => {
            onApply();
            onClose();
          }}
        />
      }
      hasOwnGestures
      onClose={onClose}
    >
      <View>
        {header}
        <DayPicker
          now={now}
          isFutureOnly={isFutureOnly}
          selectedDayOffset={dayOffset}
          onChange={selectDay}
        />
      </View>
      <View style={styles.picker}>
        <TimePicker
          value={getClockTime(time ?? now)}
          onChange={selectClockTime}
        />
      </View>
      <View style={styles.presets}>
        {presets.map(preset => (
          <Button
            key={preset.label}
            {...preset}
            variant="secondary"
            style={styles.preset}
          />
        ))}
      </View>
    </DialogSheet>
  );
}

const useStyles = createStylesHook(colors => ({
  picker: {
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.inputBackground,
    overflow: 'hidden',
  },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  preset: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
}));
