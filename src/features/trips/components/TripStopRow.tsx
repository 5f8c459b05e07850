import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import {
  PlatformTag,
  TimelineRow,
  TimelineTime,
} from '../../../components/transit';
import { Tag, Text, Touchable } from '../../../components/ui';
import {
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
  onLayout?: (event: LayoutChangeEvent) => void;
}

export const TripStopRow = memo(function TripStopRow({
  onPress,
  onLayout,
  ...stop
}: TripStopRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isDimmed = stop.isPassed || stop.isCancelled;
  const roleLabel = formatStopRole(stop);
  const getRailColor = (isAhead: boolean): string =>
    isAhead ? getVisibleStrokeColor(stop.color, colors) : colors.inactive;

  return (
    <Touchable
      accessibilityLabel={formatSpokenTripStop(stop)}
      accessibilityHint={t('trips.openBoardHint')}
      onPress={() => onPress(stop.index)}
      onLayout={onLayout}
      style={[
        styles.row,
        stop.isSelected && { backgroundColor: colors.primaryBackground },
      ]}
    >
      <TimelineRow
        time={
          <TimelineTime
            plannedTime={stop.plannedTime}
            expectedTime={stop.expectedTime}
            isCancelled={stop.isCancelled}
            isPassed={stop.isPassed}
          />
        }
        node={{ color: getRailColor(!isDimmed) }}
        strokeAbove={
          stop.index === 0
            ? undefined
            : { color: getRailColor(stop.isRouteAboveAhead) }
        }
        strokeBelow={
          stop.isLast
            ? undefined
            : { color: getRailColor(stop.isRouteBelowAhead) }
        }
        verticalPadding={spacing.sm}
      >
        <View style={styles.content}>
          <View style={styles.texts}>
            <Text
              variant="rowTitle"
              color={isDimmed ? 'captionText' : 'text'}
              isStruckThrough={stop.isCancelled}
            >
              {stop.name}
            </Text>
            {roleLabel && (
              <Text
                variant="caption"
                weight="bold"
                color={stop.isSelected ? 'primaryText' : 'secondaryText'}
              >
                {roleLabel}
              </Text>
            )}
            {stop.dwellText && (
              <Text variant="caption" color="captionText">
                {stop.dwellText}
              </Text>
            )}
          </View>
          <PlatformTag
            mode={stop.mode}
            platform={stop.platform}
            plannedPlatform={stop.plannedPlatform}
          />
          {stop.isCancelled && (
            <Tag label={t('trips.cancelledStop')} severity="danger" />
          )}
        </View>
      </TimelineRow>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  texts: { flexShrink: 1 },
});
