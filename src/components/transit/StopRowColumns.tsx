import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme';
import { Text } from '../ui';
import {
  CancellationTag,
  DepartureConditions,
  DepartureSubtitle,
  DepartureTitle,
  type RowPartProps,
} from './DepartureRowParts';
import { LineBadge } from './LineBadge';
import { LiveMark } from './LiveMark';
import { PlatformTag } from './PlatformTag';

/** "10:00 +4 → 10:04" */
function ClockTimes({ row }: RowPartProps): ReactElement {
  return (
    <View style={styles.clockTimes}>
      <Text
        variant="caption"
        color="secondaryText"
        isTabular
        isStruckThrough={row.cancelled}
      >
        {row.plannedTimeText}
      </Text>
      {row.delayText && (
        <Text variant="caption" weight="bold" color="danger" isTabular>
          {row.delayText}
        </Text>
      )}
      {row.expectedTimeText && (
        <>
          <Text variant="caption" color="captionText">
            →
          </Text>
          <Text variant="caption" weight="bold" isTabular>
            {row.expectedTimeText}
          </Text>
        </>
      )}
    </View>
  );
}

function Countdown({ row }: RowPartProps): ReactElement {
  const isClockTime = row.countdownText.includes(':');
  const variant = isClockTime ? 'section' : 'title';
  return (
    <View style={styles.countdown}>
      <View style={styles.countdownTexts}>
        <View style={styles.countdownValue}>
          <Text
            variant={row.isMuted ? 'label' : variant}
            color={row.isMuted ? 'captionText' : 'text'}
            isTabular
          >
            {row.countdownText}
          </Text>
          {row.countdownUnit && (
            <Text variant="tag" weight="medium" color="captionText">
              {row.countdownUnit}
            </Text>
          )}
        </View>
        {row.countdownDay && (
          <Text variant="tag" weight="medium" color="captionText">
            {row.countdownDay}
          </Text>
        )}
      </View>
      <LiveMark isLive={row.isLive} />
    </View>
  );
}

/** A row as on a stop's display: line, destination above its times, countdown. */
export function StopRowColumns({ row }: RowPartProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowWindow();
  const isPlannedTimeInCountdown =
    !row.cancelled && row.countdownText === row.plannedTimeText;
  const details = (
    <>
      <DepartureTitle row={row} />
      <DepartureSubtitle>
        {!isPlannedTimeInCountdown && <ClockTimes row={row} />}
        {isNarrow && <CancellationTag row={row} />}
        <PlatformTag {...row} />
        <DepartureConditions row={row} />
      </DepartureSubtitle>
    </>
  );

  return (
    <>
      <View style={[styles.columns, isNarrow && styles.narrowColumns]}>
        <LineBadge {...row} />
        <View style={styles.flexible}>{!hasLargeText && details}</View>
        {!isNarrow && <CancellationTag row={row} />}
        {!row.cancelled && <Countdown row={row} />}
      </View>
      {hasLargeText && details}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  narrowColumns: { gap: spacing.sm },
  flexible: { flex: 1 },
  clockTimes: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
  },
  countdown: { flexDirection: 'row', gap: 1 },
  countdownTexts: { alignItems: 'flex-end' },
  countdownValue: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
});
