import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { SkeletonBlock, Touchable } from '../ui';
import type { DepartureRowModel } from './departureRowModel';
import { LINE_BADGE_SIZE } from './LineBadge';
import { StationRowColumns } from './StationRowColumns';
import { StopRowColumns } from './StopRowColumns';

interface DepartureRowProps extends DepartureRowModel {
  /** True leads with the clock time and gives the platform a column. */
  hasStationLayout?: boolean;
  /** Must keep its identity between renders, or the row renders each time. */
  onPress: (tripId: string, stopId: string, plannedTime: string) => void;
}

export const DepartureRow = memo(function DepartureRow({
  hasStationLayout,
  onPress,
  ...row
}: DepartureRowProps): ReactElement {
  const Columns = hasStationLayout ? StationRowColumns : StopRowColumns;
  return (
    <Touchable
      accessibilityLabel={row.accessibilityLabel}
      onPress={() => onPress(row.tripId, row.stopId, row.plannedTime)}
      style={styles.row}
    >
      <Columns row={row} />
    </Touchable>
  );
});

/** The shape of a DepartureRow, for use inside a Skeleton. */
export function DepartureRowSkeleton(): ReactElement {
  return (
    <View style={[styles.row, styles.columns]}>
      <SkeletonBlock {...LINE_BADGE_SIZE} />
      <View style={[styles.details, styles.skeletonDetails]}>
        <SkeletonBlock width="70%" height={14} />
        <SkeletonBlock width="40%" height={12} />
      </View>
      <SkeletonBlock width={44} height={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  skeletonDetails: { gap: spacing.sm },
});
