import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, DialogSheet } from '../../../components/ui';
import {
  calculateDayOffset,
  createLocalTime,
  getClockTime,
  HOUR_MS,
  MINUTE_MS,
} from '../../../domain/time/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useServices } from '../../../services';
import type { PlanForm } from '../../../store';
import { createStylesHook, radii, sizes, spacing } from '../../../theme';
import { formatPlanTime } from '../formatPlan';
import { ArriveByControl } from './ArriveByControl';
import { DayPicker } from './DayPicker';

type PlanTime = Pick<PlanForm, 'time' | 'arriveBy'>;

interface DateTimeSheetProps {
  initialValue: PlanTime;
  onApply: (value: PlanTime) => void;
  onClose: () => void;
}

export function DateTimeSheet({
  initialValue,
  onApply,
  onClose,
}: DateTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { TimePicker } = useServices();
  const now = useCurrentTime();
  const [time, setTime] = useState(initialValue.time);
  const [arriveBy, setArriveBy] = useState(initialValue.arriveBy);
  const dayOffset = calculateDayOffset(time ?? now, now);
  const presets = [
    { label: t('time.now'), time: null },
    { label: t('planner.time.inQuarter'), time: now + 15 * MINUTE_MS },
    { label: t('planner.time.inHour'), time: now + HOUR_MS },
  ];

  const selectDay = useCallback(
    (nextDayOffset: number) =>
      setTime(previousTime =>
        createLocalTime(now, nextDayOffset, getClockTime(previousTime ?? now)),
      ),
    [now],
  );

  function applyTime(): void {
    onApply({ time, arriveBy });
    onClose();
  }

  return (
    <DialogSheet title={t('planner.time.title')} onClose={onClose}>
      <View>
        <ArriveByControl arriveBy={arriveBy} onChange={setArriveBy} />
        <DayPicker
          now={now}
          selectedDayOffset={dayOffset}
          onChange={selectDay}
        />
      </View>
      <View style={styles.picker}>
        <TimePicker
          value={getClockTime(time ?? now)}
          onChange={clockTime =>
            setTime(createLocalTime(now, dayOffset, clockTime))
          }
        />
      </View>
      <View style={styles.presets}>
        {presets.map(preset => (
          <Button
            key={preset.label}
            variant="secondary"
            label={preset.label}
            onPress={() => setTime(preset.time)}
            style={styles.preset}
          />
        ))}
      </View>
      <Button
        label={`${t(arriveBy ? 'transit.arrival' : 'transit.departure')} ${formatPlanTime(time, now)}`}
        onPress={applyTime}
      />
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
  preset: { flexGrow: 1, minWidth: sizes.touchTarget },
}));
