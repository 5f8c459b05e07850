import Footprints from 'lucide-react-native/icons/footprints';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MODE_ICONS } from '../../../components/transit';
import { Text } from '../../../components/ui';
import {
  calculateLegMinutes,
  isTransitLeg,
} from '../../../domain/journeys/leg';
import { selectSummaryLegs } from '../../../domain/journeys/legSummary';
import type { Leg } from '../../../domain/types';
import {
  getContrastingTextColor,
  getLineColor,
  getVisibleStrokeColor,
  radii,
  spacing,
  useTheme,
} from '../../../theme';

const ICON_SIZE = 12;

interface LegSegmentProps {
  leg: Leg;
}

function LegSegment({ leg }: LegSegmentProps): ReactElement {
  const { colors } = useTheme();
  const minutes = Math.max(1, calculateLegMinutes(leg));
  const isTransit = isTransitLeg(leg);
  const LegIcon = isTransit ? MODE_ICONS[leg.mode] : Footprints;
  const backgroundColor = isTransit
    ? getVisibleStrokeColor(getLineColor(leg), colors)
    : colors.border;
  const color = isTransit
    ? getContrastingTextColor(backgroundColor)
    : colors.secondaryText;

  return (
    <View style={[styles.segment, { flexGrow: minutes, backgroundColor }]}>
      <LegIcon size={ICON_SIZE} color={color} />
      <Text
        variant="tag"
        numberOfLines={1}
        isStruckThrough={isTransit && leg.cancelled}
        style={[styles.label, { color }]}
      >
        {isTransit ? leg.line : minutes}
      </Text>
    </View>
  );
}

/** Each segment has the width of its label plus a share by duration; the bar wraps when full. */
export const LegBar = memo(function LegBar({
  legs,
}: {
  legs: Leg[];
}): ReactElement {
  return (
    <View style={styles.bar}>
      {selectSummaryLegs(legs).map((leg, index) => (
        <LegSegment key={index} leg={leg} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 2,
    borderRadius: radii.input + 1,
    overflow: 'hidden',
  },
  segment: {
    minHeight: 26,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: spacing.xs + 1,
  },
  label: { flexShrink: 1 },
});
