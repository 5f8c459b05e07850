import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  Text as NativeText,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  LINE_BADGE_SIZE,
  LineBadge,
  LiveMark,
} from '../../../components/transit';
import { SkeletonBlock, Tag, Text } from '../../../components/ui';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { spacing } from '../../../theme';
import type { DirectionRowModel } from '../directionRowModel';

// In dp at font scale 1.
const LETTER_WIDTH = 7.5;
const REACHABLE_TIME_WIDTH = 36;
const LATER_TIMES_WIDTH = 64;

function DirectionTimes({
  earlierText,
  reachableText,
  laterText,
  isLive,
}: DirectionRowModel): ReactElement {
  const { fontScale } = useWindowDimensions();
  const laterWidth = LATER_TIMES_WIDTH * fontScale;
  // A text that starts with the unit belongs to the emphasised number.
  const textAlign = /^\d/.test(laterText) || !reachableText ? 'right' : 'left';
  return (
    <View
      style={[
        styles.times,
        { minWidth: laterWidth + REACHABLE_TIME_WIDTH * fontScale },
      ]}
    >
      {earlierText !== '' && (
        <Text variant="caption" color="captionText" style={styles.earlierTimes}>
          {earlierText}
        </Text>
      )}
      <Text variant="section" isTabular>
        {reachableText}
      </Text>
      <View style={styles.liveMark}>
        <LiveMark isLive={isLive} />
      </View>
      <Text
        variant="caption"
        color="captionText"
        style={{ minWidth: laterWidth, textAlign }}
      >
        {laterText}
      </Text>
    </View>
  );
}

/** One line in one direction with its next times. The parent control speaks `spokenText`. */
export const DirectionRow = memo(
  function DirectionRow(row: DirectionRowModel): ReactElement {
    const { t } = useTranslation();
    const { fontScale } = useWindowDimensions();
    const hasLargeText = useHasLargeText();
    const { destination, delayText, tags, isCancelled, isScheduleOnly } = row;
    // A no-break space keeps the delay with the last word.
    const delaySuffix = delayText ? `\u00a0${delayText}` : '';
    // The times move to the next line before a word of the destination has to break.
    const letterCount = Math.max(
      ...(destination + delaySuffix).split(' ').map(word => word.length),
    );

    return (
      <View style={[styles.row, hasLargeText && styles.stackedRow]}>
        <LineBadge {...row.line} isMuted={isCancelled} style={styles.badge} />
        <View style={!hasLargeText && styles.flexible}>
          <View style={styles.columns}>
            <Text
              weight="medium"
              color={isCancelled ? 'captionText' : 'text'}
              isStruckThrough={isCancelled}
              style={[
                styles.destination,
                { flexBasis: letterCount * LETTER_WIDTH * fontScale },
              ]}
            >
              <NativeText>{destination}</NativeText>
              {delayText && (
                <Text variant="caption" weight="bold" color="danger">
                  {delaySuffix}
                </Text>
              )}
            </Text>
            {!isCancelled && <DirectionTimes {...row} />}
          </View>
          {(tags.length > 0 || isScheduleOnly) && (
            <View style={styles.details}>
              {tags.map((tag, index) => (
                <Tag key={index} {...tag} />
              ))}
              {isScheduleOnly && (
                <Text variant="tag" weight="medium" color="captionText">
                  {t('transit.scheduleOnly')}
                </Text>
              )}
            </View>
          )}
        </View>
      </View>
    );
  },
  // Each poll makes a new model, mostly with the same texts.
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);

export function DirectionRowSkeleton(): ReactElement {
  return (
    <View style={[styles.row, styles.skeleton]}>
      <SkeletonBlock {...LINE_BADGE_SIZE} />
      <View style={styles.flexible}>
        <SkeletonBlock width="65%" height={14} />
      </View>
      <SkeletonBlock width={LATER_TIMES_WIDTH} height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm + 2 },
  stackedRow: { flexDirection: 'column' },
  skeleton: { alignItems: 'center' },
  badge: { alignSelf: 'flex-start' },
  flexible: { flex: 1 },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.xs,
    paddingVertical: 2,
  },
  destination: { flexGrow: 1, flexShrink: 1, paddingTop: 1 },
  times: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    marginLeft: 'auto',
  },
  earlierTimes: { marginRight: 6 },
  liveMark: { alignSelf: 'flex-start', marginLeft: 1, marginRight: 3 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
});
