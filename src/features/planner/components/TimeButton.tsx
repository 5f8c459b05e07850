import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import { HOUR_MS } from '../../../domain/time/time';
import type { PlanTime } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import {
  formatClockTime,
  formatPickedTime,
  formatRelativeDay,
} from '../../../i18n/formatTime';
import { sizes, spacing } from '../../../theme';
import { formatNight, formatPlanTime } from '../formatPlanTime';

interface TimeButtonProps {
  value: PlanTime;
  onPress: () => void;
}

export function TimeButton({ value, onPress }: TimeButtonProps): ReactElement {
  const { t } = useTranslation();
  // Only the name of the day depends on the current time.
  const now = useCurrentTime(HOUR_MS);
  const { time, isLastJourney } = value;
  const formatDay = isLastJourney ? formatNight : formatRelativeDay;
  const timeText = time === null ? t('time.now') : formatClockTime(time);

  return (
    <Touchable
      accessibilityLabel={t('planner.time.spokenButton', {
        time: isLastJourney
          ? formatPlanTime(value, now)
          : formatPickedTime(time, now),
      })}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.texts}>
        {time !== null && (
          <Text variant="tag" weight="medium" color="captionText">
            {formatDay(time, now)}
          </Text>
        )}
        <Text variant="rowTitle" weight="bold" isTabular>
          {isLastJourney ? t('planner.time.last') : timeText}
        </Text>
      </View>
      <Icon icon={ChevronDown} size="sm" color="text" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  texts: { alignItems: 'flex-end' },
});
