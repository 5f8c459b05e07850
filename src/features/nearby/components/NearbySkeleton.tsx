import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../components/ui';
import { spacing } from '../../../theme';
import { DirectionRowSkeleton } from '../../departures';

export function NearbySkeleton(): ReactElement {
  return (
    <Skeleton repeatCount={4}>
      <View style={styles.stop}>
        <SkeletonBlock width="40%" height={18} />
        <DirectionRowSkeleton />
        <DirectionRowSkeleton />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  stop: { gap: spacing.sm, padding: spacing.lg },
});
