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
import {
  calculateMaxFontScale,
  SkeletonBlock,
  Tag,
  Text,
} from '../../../components/ui';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { estimateLongestWordWidth, spacing } from '../../../theme';
import type { DirectionRowModel } from '../directionRowModel';

/** Fits "48, 58 min" at font scale 1. */
export const LATER_TIMES_WIDTH = 66;

interface DirectionRowProps extends DirectionRowModel {
  /** The width of the column of later times. Null puts them under the emphasised time. */
  laterTimesWidth: number | null;
}

function Destination({
  destination,
  delayText,
  isCancelled,
}: DirectionRowModel): ReactElement {
  const { fontScale } = useWindowDimensions();
  // The times move to the next line before a word of the destination has to break.
  const flexBasis = estimateLongestWordWidth(destination, 'body') * fontScale;
  return (
    <Text
      weight="medium"
      color={isCancelled ? 'captionText' : 'text'}
      isStruckThrough={isCancelled}
      maxFontSizeMultiplier={calculateMaxFontScale(destination, 'body')}
      style={[styles.destination, { flexBasis }]}
    >
      <NativeText>{destination}</NativeText>
      {delayText && (
        <Text variant="caption" weight="bold" color="danger">
          {` ${delayText}`}
        </Text>
      )}
    </Text>
  );
}

/** The line under the destination: the tags, and later times that have no column. */
function DirectionDetails({
  tags,
  isScheduleOnly,
  laterText,
  laterTimesWidth,
}: DirectionRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.details}>
      {laterTimesWidth === null && laterText !== '' && (
        <Text variant="caption" color="captionText">
          {laterText}
        </Text>
      )}
      <View style={styles.tags}>
        {tags.map((tag, index) => (
          <Tag key={index} {...tag} />
        ))}
        {isScheduleOnly && (
          <Text variant="caption" color="captionText">
            {t('transit.scheduleOnly')}
          </Text>
        )}
      </View>
    </View>
  );
}

function DirectionTimes({
  earlierText,
  reachableText,
  unitText,
  laterText,
  isLive,
  laterTimesWidth,
}: DirectionRowProps): ReactElement {
  const trailingText = [unitText, laterTimesWidth !== null && laterText]
    .filter(Boolean)
    .join(', ');
  const textAlign = unitText ? 'left' : 'right';
  return (
    <View style={styles.times}>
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
        style={[styles.laterTimes, { minWidth: laterTimesWidth, textAlign }]}
      >
        {trailingText}
      </Text>
    </View>
  );
}

/** One line in one direction with its next times. The parent control speaks `spokenText`. */
export const DirectionRow = memo(
  function DirectionRow(row: DirectionRowProps): ReactElement {
    const badge = (
      <LineBadge {...row.line} isMuted={row.isCancelled} style={styles.badge} />
    );
    if (useHasLargeText()) {
      return (
        <View style={styles.stackedRow}>
          <View style={styles.columns}>
            {badge}
            <DirectionTimes {...row} laterTimesWidth={0} />
          </View>
          <View style={styles.columns}>
            <Destination {...row} />
          </View>
          <DirectionDetails {...row} laterTimesWidth={0} />
        </View>
      );
    }
    return (
      <View style={styles.row}>
        {badge}
        <View style={styles.flexible}>
          <View style={styles.columns}>
            <Destination {...row} />
            {!row.isCancelled && <DirectionTimes {...row} />}
          </View>
          <DirectionDetails {...row} />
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
  row: { flexDirection: 'row', columnGap: spacing.sm },
  stackedRow: { paddingVertical: spacing.xs },
  skeleton: { alignItems: 'center' },
  badge: { alignSelf: 'flex-start' },
  flexible: { flex: 1 },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.xs,
    paddingTop: 2,
  },
  // With flexShrink as well, Yoga would ignore flexBasis.
  destination: { flexGrow: 1, maxWidth: '100%', paddingTop: 1 },
  times: { flexDirection: 'row', alignItems: 'baseline', marginLeft: 'auto' },
  earlierTimes: { marginRight: spacing.xs },
  liveMark: { alignSelf: 'flex-start', marginLeft: 1 },
  laterTimes: { marginLeft: 3 },
  // Reversed, so that tags that need the full width wrap below the times.
  details: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
  },
  tags: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs + 2,
    rowGap: 2,
    flexGrow: 1,
  },
});
