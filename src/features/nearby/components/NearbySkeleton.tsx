import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../components/ui';
import { spacing } from '../../../theme';
import { DepartureSummarySkeleton } from '../../departures';
import { MIN_ROW_HEIGHT } from './NearbyStopRow';

const ROW_COUNT = 5;

export function NearbySkeleton(): ReactElement {
  return (
    <Skeleton repeatCount={ROW_COUNT}>
      <View style={styles.row}>
        <SkeletonBlock width="40%" height={14} />
        <DepartureSummarySkeleton />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    justifyContent: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
  },
});
