import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import { HOUR_MS } from '../../../domain/time/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { formatClockTime, formatRelativeDay } from '../../../i18n/formatTime';
import { sizes, spacing } from '../../../theme';
import { formatPlanTime } from '../formatPlan';

interface TimeButtonProps {
  time: number | null;
  onPress: () => void;
}

export function TimeButton({ time, onPress }: TimeButtonProps): ReactElement {
  const { t } = useTranslation();
  // Only the name of the day depends on the current time.
  const now = useCurrentTime(HOUR_MS);

  return (
    <Touchable
      accessibilityLabel={t('planner.time.spokenButton', {
        time: formatPlanTime(time, now),
      })}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.texts}>
        {time !== null && (
          <Text variant="tag" weight="medium" color="captionText">
            {formatRelativeDay(time, now)}
          </Text>
        )}
        <Text variant="rowTitle" weight="bold" isTabular>
          {time === null ? t('time.now') : formatClockTime(time)}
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
