import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { MODE_ICONS, STREET_MODE_ICONS } from '../../../components/transit';
import { Icon, Text } from '../../../components/ui';
import {
  calculateLegMinutes,
  isTransitLeg,
} from '../../../domain/journeys/leg';
import {
  MAX_SUMMARY_LEG_COUNT,
  selectSummaryLegs,
} from '../../../domain/journeys/legSummary';
import type { Leg, StreetLeg, TransitLeg } from '../../../domain/types';
import { joinCaptionParts, preventLineBreaks } from '../../../i18n/formatText';
import { formatDuration } from '../../../i18n/formatTime';
import { formatDistance } from '../../../i18n/formatTransit';
import { i18n } from '../../../i18n/i18n';
import {
  createStylesHook,
  getBadgeColors,
  getMutedBadgeColors,
  radii,
  spacing,
  useTheme,
} from '../../../theme';

const ICON_SIZE = 12;
export const LEG_BAR_HEIGHT = 24;

function getSegmentMinutes(leg: Leg): number {
  return Math.max(1, calculateLegMinutes(leg));
}

interface VehicleSegmentProps {
  leg: TransitLeg;
  isMuted: boolean;
}

function VehicleSegment({ leg, isMuted }: VehicleSegmentProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { textColor, ...surfaceStyle } = isMuted
    ? getMutedBadgeColors(colors)
    : getBadgeColors(leg, colors);
  const ModeIcon = MODE_ICONS[leg.mode];
  return (
    <View
      style={[
        styles.segment,
        styles.vehicle,
        surfaceStyle,
        { flexGrow: getSegmentMinutes(leg) },
      ]}
    >
      <ModeIcon size={ICON_SIZE} color={textColor} />
      <Text
        variant="tag"
        numberOfLines={1}
        isStruckThrough={leg.cancelled}
        style={[styles.label, { color: textColor }]}
      >
        {leg.line}
      </Text>
    </View>
  );
}

/** The fewer segments share the bar, the longer the label. */
function formatStreetLabel(leg: StreetLeg, segmentCount: number): string {
  if (segmentCount === 1) {
    return joinCaptionParts([
      i18n.t(`journeys.wholeWay.${leg.mode}`),
      leg.walkMeters !== null &&
        preventLineBreaks(formatDistance(leg.walkMeters)),
    ]);
  }
  const minutes = getSegmentMinutes(leg);
  return segmentCount > MAX_SUMMARY_LEG_COUNT
    ? String(minutes)
    : formatDuration(minutes);
}

interface LegBarProps {
  legs: Leg[];
  /** The vehicles among this many first legs are grey. */
  mutedLegCount?: number;
}

/** Each vehicle has the width of its label plus a share by duration; the bar wraps when full. */
export const LegBar = memo(function LegBar({
  legs,
  mutedLegCount = 0,
}: LegBarProps): ReactElement {
  const styles = useStyles();
  const segments = selectSummaryLegs(legs);
  return (
    <View style={styles.bar}>
      {segments.map((leg, index) =>
        isTransitLeg(leg) ? (
          <VehicleSegment
            key={index}
            leg={leg}
            isMuted={leg.cancelled || legs.indexOf(leg) < mutedLegCount}
          />
        ) : (
          <View
            key={index}
            style={[styles.segment, segments.length === 1 && styles.wholeWay]}
          >
            <Icon icon={STREET_MODE_ICONS[leg.mode]} size="sm" />
            <Text
              variant="tag"
              weight="medium"
              color="secondaryText"
              style={styles.label}
            >
              {formatStreetLabel(leg, segments.length)}
            </Text>
          </View>
        ),
      )}
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  segment: {
    minHeight: LEG_BAR_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
    borderRadius: radii.badge,
  },
  vehicle: { paddingHorizontal: spacing.xs / 2, borderWidth: 2 },
  wholeWay: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.neutralBackground,
  },
  label: { flexShrink: 1 },
}));
