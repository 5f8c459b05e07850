import Footprints from 'lucide-react-native/icons/footprints';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import {
  estimateWalkMinutes,
  type NearbyStop,
} from '../../../domain/boards/nearby';
import type { Stop } from '../../../domain/types';
import { joinCaptionParts, joinSpokenParts } from '../../../i18n/formatText';
import { formatDuration } from '../../../i18n/formatTime';
import { formatDistance } from '../../../i18n/formatTransit';
import { spacing } from '../../../theme';
import { DepartureSummaryRows, useDepartureSummary } from '../../departures';

export const MIN_ROW_HEIGHT = 80;

interface NearbyStopRowProps extends NearbyStop {
  isViewable: boolean;
  onPress: (stop: Stop) => void;
}

export const NearbyStopRow = memo(function NearbyStopRow({
  stop,
  distanceMeters,
  isViewable,
  onPress,
}: NearbyStopRowProps): ReactElement {
  const { t } = useTranslation();
  const summary = useDepartureSummary({ stop, rowCount: 1, isViewable });
  const distance = formatDistance(distanceMeters);
  const walkMinutes = estimateWalkMinutes(distanceMeters);
  const spokenHeading = joinSpokenParts([
    stop.name,
    distance,
    t('nearby.spokenWalk', { count: walkMinutes }),
  ]);

  return (
    <Touchable
      accessibilityLabel={`${spokenHeading}. ${summary.spokenText}`}
      onPress={() => onPress(stop)}
      style={styles.row}
    >
      <View style={styles.heading}>
        <Text variant="rowTitle" style={styles.text}>
          {stop.name}
        </Text>
        <View style={styles.walk}>
          <Icon icon={Footprints} size="sm" color="captionText" />
          <Text variant="caption" color="captionText" style={styles.text}>
            {joinCaptionParts([distance, formatDuration(walkMinutes)])}
          </Text>
        </View>
      </View>
      <DepartureSummaryRows summary={summary} skeletonRowCount={1} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  walk: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
