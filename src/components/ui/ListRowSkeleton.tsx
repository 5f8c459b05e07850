import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { SkeletonBlock } from './Skeleton';

/** The shape of a ListRow, for use inside a Skeleton. */
export function ListRowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={sizes.tile} height={sizes.tile} />
      <View style={styles.texts}>
        <SkeletonBlock width="60%" height={14} />
        <SkeletonBlock width="35%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.sm },
});
