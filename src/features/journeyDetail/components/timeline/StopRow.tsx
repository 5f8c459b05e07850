import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  PlatformTag,
  TimelineRow,
  TimelineTime,
  type RailStroke,
} from '../../../../components/transit';
import { Tag, Text } from '../../../../components/ui';
import { joinSpokenParts } from '../../../../i18n/formatText';
import {
  formatPlatform,
  type PlatformFields,
} from '../../../../i18n/formatTransit';
import { spacing } from '../../../../theme';
import { formatSpokenTime } from '../../../../i18n/formatJourney';

export interface StopRowProps extends PropsWithChildren {
  name: string;
  plannedTime: string;
  expectedTime: string | null;
  platform?: PlatformFields;
  /** Why the vehicle does not call here. */
  cancellationText?: string | null;
  isPassed: boolean;
  isIntermediate?: boolean;
  nodeColor: string;
  strokeAbove?: RailStroke;
  strokeBelow?: RailStroke;
}

/** "Utrecht Centraal, 10:52, 2 minuten vertraging, Spoor 19" */
export function formatSpokenStop(stop: StopRowProps): string {
  return joinSpokenParts([
    stop.name,
    formatSpokenTime(stop.plannedTime, stop.expectedTime),
    stop.cancellationText ?? (stop.platform && formatPlatform(stop.platform)),
  ]);
}

/** A StopRow without its screen-reader element, for use inside a control. */
export function StopRowContent({
  name,
  plannedTime,
  expectedTime,
  platform,
  cancellationText,
  isPassed,
  isIntermediate,
  nodeColor,
  children,
  ...strokes
}: StopRowProps): ReactElement {
  const isCancelled = Boolean(cancellationText);
  return (
    <TimelineRow
      {...strokes}
      node={{ color: nodeColor, isMinor: isIntermediate }}
      time={
        <TimelineTime
          plannedTime={plannedTime}
          expectedTime={expectedTime}
          isCancelled={isCancelled}
          isPassed={isPassed || isIntermediate}
        />
      }
    >
      <View style={styles.heading}>
        <Text
          variant={isIntermediate ? 'body' : 'rowTitle'}
          color={isPassed || isCancelled ? 'captionText' : 'text'}
          isStruckThrough={isCancelled}
        >
          {name}
        </Text>
        {cancellationText ? (
          <Tag label={cancellationText} severity="danger" />
        ) : (
          platform && <PlatformTag {...platform} />
        )}
      </View>
      {children}
    </TimelineRow>
  );
}

export function StopRow(stop: StopRowProps): ReactElement {
  return (
    <View accessible accessibilityLabel={formatSpokenStop(stop)}>
      <StopRowContent {...stop} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    rowGap: 2,
  },
});
