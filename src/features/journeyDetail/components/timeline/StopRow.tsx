import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  PlatformTag,
  TimelineRow,
  TimelineTime,
  type RailStroke,
} from '../../../../components/transit';
import { Tag, Text, Touchable, type TagProps } from '../../../../components/ui';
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
  tag?: TagProps;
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
    stop.tag?.label,
  ]);
}

/** A StopRow without its screen-reader element, for use inside a control. */
export function StopRowContent({
  name,
  plannedTime,
  expectedTime,
  platform,
  cancellationText,
  tag,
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
        <View style={styles.tags}>
          {tag && <Tag {...tag} />}
          {cancellationText ? (
            <Tag label={cancellationText} severity="danger" />
          ) : (
            platform && <PlatformTag {...platform} />
          )}
        </View>
      </View>
      {children}
    </TimelineRow>
  );
}

/** `onPress` shows the stop's leg on the map. */
export function StopRow({
  onPress,
  ...stop
}: StopRowProps & { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const label = formatSpokenStop(stop);
  const content = <StopRowContent {...stop} />;
  return onPress ? (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={t('journeyDetail.timeline.stepHint')}
      hitSlop={spacing.sm + 1}
      onPress={onPress}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible accessibilityLabel={label}>
      {content}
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
  tags: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
});
