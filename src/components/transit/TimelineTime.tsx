import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  calculateDelayMinutes,
  getEffectiveTime,
} from '../../domain/time/time';
import { formatClockTime } from '../../i18n/formatTime';
import { formatDelay } from '../../i18n/formatTransit';
import { Text } from '../ui';

interface TimelineTimeProps {
  plannedTime: string;
  expectedTime: string | null;
  isCancelled?: boolean;
  isPassed?: boolean;
}

/** The planned time with its delay, and under it the expected time if that differs. */
export function TimelineTime({
  plannedTime,
  expectedTime,
  isCancelled,
  isPassed,
}: TimelineTimeProps): ReactElement {
  const delayMinutes = isCancelled
    ? 0
    : calculateDelayMinutes(plannedTime, expectedTime);
  const delayText = formatDelay(delayMinutes);

  return (
    <View>
      <View style={styles.plannedTime}>
        <Text
          weight="bold"
          color={isCancelled || isPassed ? 'captionText' : 'text'}
          isTabular
          isStruckThrough={isCancelled}
        >
          {formatClockTime(Date.parse(plannedTime))}
        </Text>
        {delayText && (
          <Text variant="tag" color={isPassed ? 'captionText' : 'danger'}>
            {delayText}
          </Text>
        )}
      </View>
      {delayMinutes !== 0 && (
        <Text variant="caption" color="captionText" isTabular>
          {`→ ${formatClockTime(getEffectiveTime(plannedTime, expectedTime))}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plannedTime: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 2,
  },
});
