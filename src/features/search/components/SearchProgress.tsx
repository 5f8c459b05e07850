import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRowSkeleton, Skeleton } from '../../../components/ui';
import { createStylesHook, radii, spacing } from '../../../theme';

/** The number of rows that fit above the keyboard of a small phone. */
const VISIBLE_ROW_COUNT = 4;

/** Placeholder rows after `rowCount` rows, or a bar above them. It moves no row. */
export function SearchProgress({
  rowCount,
}: {
  rowCount: number;
}): ReactElement {
  const styles = useStyles();
  return rowCount < VISIBLE_ROW_COUNT ? (
    <Skeleton repeatCount={VISIBLE_ROW_COUNT - rowCount}>
      <ListRowSkeleton />
    </Skeleton>
  ) : (
    <View style={styles.overlay}>
      <Skeleton>
        <View style={styles.bar} />
      </Skeleton>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  overlay: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
  },
  bar: {
    height: spacing.xs / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
