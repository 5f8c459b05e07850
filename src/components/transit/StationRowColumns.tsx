import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { joinCaptionParts } from '../../i18n/formatText';
import { spacing } from '../../theme';
import { Tag, Text } from '../ui';
import type { DepartureRowModel } from './departureRowModel';
import {
  DepartureConditions,
  DepartureSubtitle,
  DepartureTitle,
} from './DepartureTitle';
import { LineBadge } from './LineBadge';
import { LiveMark } from './LiveMark';
import { PlatformSign } from './PlatformSign';

/** Fits "+12 10:03" at font scale 1. */
const TIME_COLUMN_WIDTH = 70;

/** The planned time, above the countdown or the delay with the expected time. */
function TimeColumn({ row }: { row: DepartureRowModel }): ReactElement {
  const minWidth = TIME_COLUMN_WIDTH * useWindowDimensions().fontScale;
  const caption = row.expectedTimeText
    ? `${row.delayText ? '' : '→ '}${row.expectedTimeText}`
    : row.relativeTimeText;
  return (
    <View style={{ minWidth }}>
      <View style={styles.time}>
        <Text
          variant="section"
          color={row.isMuted ? 'captionText' : 'text'}
          isTabular
          isStruckThrough={row.cancelled}
        >
          {row.plannedTimeText}
        </Text>
        <LiveMark isLive={row.isLive} />
      </View>
      {caption && (
        <View style={styles.timeCaption}>
          {row.delayText && (
            <Text variant="caption" weight="bold" color="danger" isTabular>
              {row.delayText}
            </Text>
          )}
          <Text variant="caption" color="captionText" isTabular>
            {caption}
          </Text>
        </View>
      )}
    </View>
  );
}

/** A row as on a station's own board: time, destination with main calls, platform. */
export function StationRowColumns({
  row,
}: {
  row: DepartureRowModel;
}): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowWindow();
  const caption = joinCaptionParts([
    row.isScheduleOnly && t('transit.scheduleOnly'),
    !row.dangerText && row.viaText,
  ]);
  const hasConditions = row.dangerText || row.warningText || row.isReplacement;
  const cancellationTag = row.cancellationText && (
    <Tag label={row.cancellationText} severity="danger" />
  );

  const details = (
    <>
      <DepartureTitle row={row} />
      <DepartureSubtitle>
        <LineBadge {...row} style={styles.badge} />
        {isNarrow && cancellationTag}
        <DepartureConditions row={row} />
        {caption !== '' && (
          <Text
            variant="caption"
            color="captionText"
            style={
              isNarrow || hasConditions ? styles.shrinking : styles.growing
            }
          >
            {caption}
          </Text>
        )}
      </DepartureSubtitle>
    </>
  );

  return (
    <>
      <View
        style={[
          styles.columns,
          isNarrow && !hasLargeText && styles.narrowColumns,
        ]}
      >
        <TimeColumn row={row} />
        <View style={styles.growing}>{!hasLargeText && details}</View>
        {!isNarrow && cancellationTag}
        <PlatformSign {...row} />
      </View>
      {hasLargeText && details}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  narrowColumns: { gap: spacing.xs, marginHorizontal: -spacing.xs },
  time: { flexDirection: 'row', gap: 1 },
  timeCaption: { flexDirection: 'row', gap: spacing.xs },
  badge: { minWidth: 48, minHeight: 24 },
  growing: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
