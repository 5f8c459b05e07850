import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import {
  PlatformTag,
  TimelineRow,
  TimelineTime,
  type RailStroke,
} from '../../../components/transit';
import { Tag, Text, Touchable } from '../../../components/ui';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import {
  estimateLongestWordWidth,
  getVisibleStrokeColor,
  sizes,
  spacing,
  useTheme,
} from '../../../theme';
import {
  formatSpokenTripStop,
  formatStopRole,
  type TripStopModel,
} from '../tripStopModel';

interface TripStopRowProps extends TripStopModel {
  onPress: (stopIndex: number) => void;
  onLayout: (stopIndex: number, layout: LayoutRectangle) => void;
}

export const TripStopRow = memo(function TripStopRow({
  onPress,
  onLayout,
  ...stop
}: TripStopRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  // The name wraps beside its tag, unless its longest word needs the whole line.
  const flexBasis =
    (estimateLongestWordWidth(stop.name, 'rowTitle') + spacing.xs) * fontScale;
  const isCancelled = stop.cancellationText !== null;
  const nameColor = stop.isPassed || isCancelled ? 'captionText' : 'text';
  const roleLabel = formatStopRole(stop);
  const roleTag = roleLabel && (
    <Tag label={roleLabel} severity={stop.isSelected ? 'primary' : 'neutral'} />
  );
  const getStroke = (isActive: boolean): RailStroke => ({
    color: isActive
      ? getVisibleStrokeColor(stop.color, colors)
      : colors.inactive,
  });

  return (
    <Touchable
      accessibilityLabel={formatSpokenTripStop(stop)}
      accessibilityHint={t('trips.openStopHint')}
      aria-expanded={stop.isOpen}
      onPress={() => onPress(stop.index)}
      onLayout={event => onLayout(stop.index, event.nativeEvent.layout)}
      style={[
        styles.row,
        stop.isOpen && { backgroundColor: colors.primaryBackground },
      ]}
    >
      <TimelineRow
        time={
          <View style={!hasLargeText && styles.time}>
            <TimelineTime
              plannedTime={stop.plannedTime}
              expectedTime={stop.expectedTime}
              isCancelled={isCancelled}
              isPassed={stop.isPassed}
            />
          </View>
        }
        node={getStroke(stop.isNodeActive)}
        strokeAbove={
          stop.index === 0 ? undefined : getStroke(stop.isRailAboveActive)
        }
        strokeBelow={
          stop.isLast ? undefined : getStroke(stop.isRailBelowActive)
        }
        verticalPadding={spacing.md}
      >
        <View style={[styles.line, styles.title]}>
          <Text
            variant="rowTitle"
            weight={stop.isSelected || stop.isOpen ? 'bold' : 'medium'}
            color={stop.isOpen ? 'primaryText' : nameColor}
            isStruckThrough={isCancelled}
            style={[styles.name, { flexBasis }]}
          >
            {stop.name}
          </Text>
          {stop.platform ? (
            <PlatformTag
              mode={stop.mode}
              platform={stop.platform}
              plannedPlatform={stop.plannedPlatform}
            />
          ) : (
            roleTag
          )}
          {stop.cancellationText && (
            <Tag label={stop.cancellationText} severity="danger" />
          )}
        </View>
        <View style={styles.line}>
          {stop.platform ? roleTag : null}
          {stop.restrictionText && (
            <Tag label={stop.restrictionText} severity="warning" />
          )}
          {stop.dwellText && (
            <Text variant="caption" color="captionText">
              {stop.dwellText}
            </Text>
          )}
        </View>
      </TimelineRow>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { alignItems: 'baseline', marginBottom: 2 },
  // With flexShrink as well, Yoga would ignore flexBasis.
  name: { flexGrow: 1, maxWidth: '100%' },
  // The expected time under a planned time extends into the row's padding.
  time: { marginBottom: -spacing.sm },
});
