import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineBadge } from '../../../components/transit';
import { Text, Touchable } from '../../../components/ui';
import type { BoardingPointLines } from '../../../domain/boards/boardingPoints';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { joinSpokenParts } from '../../../i18n/formatText';
import {
  formatLineDestination,
  formatPlatform,
} from '../../../i18n/formatTransit';
import { i18n } from '../../../i18n/i18n';
import { createStylesHook, spacing } from '../../../theme';

interface BoardingPointRowProps {
  point: BoardingPointLines;
  /** A point of another stop, such as a station's bus stop, also shows that stop's name. */
  stopName: string;
  isSelected: boolean;
  onPress: (() => void) | undefined;
}

/** "Perron A", or "Richting Centraal Station" without a platform. */
export function formatBoardingPoint(point: BoardingPointLines): string {
  return (
    formatPlatform({ ...point, plannedPlatform: null }) ??
    i18n.t('board.boardingPoints.direction', {
      destination: point.mainDestination,
    })
  );
}

export function BoardingPointRow({
  point,
  stopName,
  isSelected,
  onPress,
}: BoardingPointRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const title = formatBoardingPoint(point);
  const otherStopName = point.point.name !== stopName && point.point.name;
  return (
    <Touchable
      accessibilityLabel={joinSpokenParts([
        title,
        otherStopName,
        ...point.lines.map(({ line, lineDirection }) =>
          formatLineDestination(line, lineDirection.destination ?? ''),
        ),
      ])}
      aria-selected={isSelected}
      disabled={onPress === undefined}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <View style={styles.heading}>
        <Text variant="rowTitle" style={styles.text}>
          {title}
        </Text>
        {otherStopName && (
          <Text variant="caption" color="captionText" style={styles.text}>
            {otherStopName}
          </Text>
        )}
      </View>
      {point.lines.map(({ key, line, lineDirection }) => (
        <View key={key} style={[styles.line, hasLargeText && styles.wrapping]}>
          <LineBadge {...line} />
          <Text style={styles.text}>{lineDirection.destination}</Text>
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selected: { backgroundColor: colors.primaryBackground },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs + 2,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  text: { flexShrink: 1 },
}));
