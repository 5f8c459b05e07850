import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { estimateTextWidth, spacing } from '../../theme';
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
import { PlatformSign } from './PlatformSign';

// In dp at font scale 1.
/** Fits "+12 10:03". */
const TIME_COLUMN_WIDTH = 70;
/** The margins, the time column, the badge and the platform. */
const FIXED_COLUMNS_WIDTH = 218;

/** The planned time, above the countdown or the delay with the expected time. */
function TimeColumn({ row }: RowPartProps): ReactElement {
  const minWidth = TIME_COLUMN_WIDTH * useWindowDimensions().fontScale;
  const caption = row.expectedTimeText
    ? `${row.delayText ? '' : '→ '}${row.expectedTimeText}`
    : row.relativeTimeText;
  return (
    <View style={{ minWidth }}>
      <View style={styles.time}>
        <Text
          variant="section"
          color={row.isMuted ? 'captionText' : 'text'}
          isTabular
          isStruckThrough={row.cancelled}
        >
          {row.plannedTimeText}
        </Text>
        <LiveMark isLive={row.isLive} />
      </View>
      {caption && (
        <View style={styles.timeCaption}>
          {row.delayText && (
            <Text variant="caption" weight="bold" color="danger" isTabular>
              {row.delayText}
            </Text>
          )}
          <Text variant="caption" color="captionText" isTabular>
            {caption}
          </Text>
        </View>
      )}
    </View>
  );
}

/** A row as on a station's own board: time, destination with main calls, platform. */
export function StationRowColumns({ row }: RowPartProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowWindow();
  const viaText = row.dangerText ? null : row.viaText;
  const via = viaText && (
    <Text variant="caption" color="captionText">
      {viaText}
    </Text>
  );
  // Otherwise the calls get a line of their own, which continues under the platform.
  const isViaBesideBadge =
    !row.warningText &&
    !row.isReplacement &&
    !row.isScheduleOnly &&
    estimateTextWidth(viaText ?? '', 'caption') <=
      width / fontScale - FIXED_COLUMNS_WIDTH;

  const details = (
    <>
      <DepartureTitle row={row} />
      <DepartureSubtitle>
        <LineBadge {...row} isCompact />
        {isNarrow && <CancellationTag row={row} />}
        <DepartureConditions row={row} />
        {isViaBesideBadge && via}
      </DepartureSubtitle>
    </>
  );
  const viaLine = !isViaBesideBadge && via && (
    <View style={styles.viaLine}>{via}</View>
  );

  return hasLargeText ? (
    <>
      <View style={[styles.columns, styles.centered]}>
        <TimeColumn row={row} />
        <PlatformSign {...row} />
      </View>
      {details}
      {viaLine}
    </>
  ) : (
    <View style={[styles.columns, isNarrow && styles.narrowColumns]}>
      <TimeColumn row={row} />
      <View style={styles.flexible}>
        <View
          style={[
            styles.columns,
            styles.centered,
            isNarrow && styles.narrowColumns,
          ]}
        >
          <View style={styles.flexible}>{details}</View>
          {!isNarrow && <CancellationTag row={row} />}
          <PlatformSign {...row} />
        </View>
        {viaLine}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  narrowColumns: { gap: spacing.xs },
  centered: { alignItems: 'center' },
  flexible: { flex: 1 },
  // Puts the time on the baseline of the destination, whose font is smaller.
  time: { flexDirection: 'row', gap: 1, marginTop: -1 },
  timeCaption: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  viaLine: { marginTop: 2 },
});
