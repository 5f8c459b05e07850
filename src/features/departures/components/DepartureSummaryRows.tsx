import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CompactDepartureRow,
  LINE_BADGE_SIZE,
} from '../../../components/transit';
import { SkeletonBlock, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import type { DepartureSummary } from '../hooks/useDepartureSummary';

interface DepartureSummaryRowsProps {
  summary: DepartureSummary;
  skeletonRowCount: number;
}

export function DepartureSummarySkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <SkeletonBlock {...LINE_BADGE_SIZE} />
      <View style={styles.flexible}>
        <SkeletonBlock width="65%" height={14} />
      </View>
      <SkeletonBlock width={44} height={14} />
    </View>
  );
}

/** The parent control speaks `summary.spokenText` for these rows. */
export function DepartureSummaryRows({
  summary: { rows, message },
  skeletonRowCount,
}: DepartureSummaryRowsProps): ReactElement {
  if (message !== null) {
    return (
      <View style={styles.row}>
        <Text color="captionText" style={styles.flexible}>
          {message}
        </Text>
      </View>
    );
  }
  // Index keys let FlashList reuse these views when it recycles the parent.
  return (
    <View style={styles.rows}>
      {rows.length > 0
        ? rows.map((row, index) => <CompactDepartureRow key={index} {...row} />)
        : Array.from({ length: skeletonRowCount }, (_, index) => (
            <DepartureSummarySkeleton key={index} />
          ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: {
    minHeight: LINE_BADGE_SIZE.height,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
  },
  flexible: { flex: 1 },
});
