import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createRowAgeTag } from '../../../components/states';
import { LineBadge } from '../../../components/transit';
import { Icon, Text } from '../../../components/ui';
import type { LiveRow } from '../../../data/hooks/useBoards';
import type { DataState } from '../../../data/hooks/useLoadState';
import type { NearbyBoard } from '../../../data/hooks/useNearbyStops';
import type { StopDirections } from '../../../domain/nearby/nearbyDirections';
import { estimateWalkMinutes } from '../../../domain/nearby/nearbyStops';
import type { Stop } from '../../../domain/types';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { joinCaptionParts, joinSpokenParts } from '../../../i18n/formatText';
import { formatDuration } from '../../../i18n/formatTime';
import { formatDistance, formatLineName } from '../../../i18n/formatTransit';
import { selectTravelOptions, useUserData } from '../../../store';
import { spacing } from '../../../theme';
import {
  DirectionRows,
  StopSummary,
  useDirectionSummary,
} from '../../departures';

export type NearbyEntry = NearbyBoard & StopDirections<LiveRow>;

const COLLAPSED_ROW_COUNT = 5;

interface NearbyStopRowProps {
  entry: NearbyEntry;
  listStatus: DataState['status'];
  now: number;
  onPress: (stop: Stop) => void;
}

export function NearbyStopRow({
  entry,
  listStatus,
  now,
  onPress,
}: NearbyStopRowProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { stop, distanceMeters, directions, lines, dataState } = entry;
  const walkMinutes = estimateWalkMinutes(
    distanceMeters,
    useUserData(state => selectTravelOptions(state).walkingSpeed),
  );
  const { rows, message, spokenText, toggle } = useDirectionSummary({
    stop,
    board: entry,
    directions,
    collapsedRowCount: COLLAPSED_ROW_COUNT,
    walkMinutes,
    now,
  });
  const distance = formatDistance(distanceMeters);
  const displayedMinutes = Math.max(walkMinutes, 1);
  const hasOnlyBadges = directions.length === 0 && lines.length > 0;
  const walk = (
    <View style={styles.walk}>
      <Icon icon={Footprints} size="sm" color="captionText" />
      <Text variant="caption" color="captionText" style={styles.walkText}>
        {joinCaptionParts([distance, formatDuration(displayedMinutes)])}
      </Text>
    </View>
  );

  return (
    <StopSummary
      stopName={stop.name}
      headingDetails={hasLargeText && walk}
      trailingDetails={!hasLargeText && walk}
      spokenDetails={joinSpokenParts([
        distance,
        t('nearby.spokenWalk', { count: displayedMinutes }),
      ])}
      spokenText={
        hasOnlyBadges ? joinSpokenParts(lines.map(formatLineName)) : spokenText
      }
      ageTag={
        hasOnlyBadges ? null : createRowAgeTag(dataState, listStatus, now)
      }
      toggle={toggle}
      onPress={() => onPress(stop)}
    >
      {hasOnlyBadges ? (
        <View style={styles.badges}>
          {lines.map(({ mode, line, lineColor }, index) => (
            <LineBadge
              key={index}
              mode={mode}
              line={line}
              lineColor={lineColor}
              isCompact
            />
          ))}
        </View>
      ) : (
        <DirectionRows rows={rows} message={message} />
      )}
    </StopSummary>
  );
}

const styles = StyleSheet.create({
  walk: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  walkText: { flexShrink: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
});
