import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Line } from '../../domain/types';
import {
  getBadgeColors,
  getMutedBadgeColors,
  iconSizes,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { Text } from '../ui';
import { MODE_ICONS } from './icons';

export const LINE_BADGE_SIZE = { width: 60, height: 28 };

interface LineBadgeProps extends Pick<Line, 'mode' | 'line' | 'lineColor'> {
  /** Draws the badge in grey, for a cancelled or past trip. */
  isMuted?: boolean;
  /** For a badge within a line, which has no column to fill. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function LineBadge({
  mode,
  line,
  lineColor,
  isMuted,
  isCompact,
  style,
}: LineBadgeProps): ReactElement {
  const { colors } = useTheme();
  const ModeIcon = MODE_ICONS[mode];
  const { textColor, ...surfaceStyle } = isMuted
    ? getMutedBadgeColors(colors)
    : getBadgeColors({ mode, line, lineColor }, colors);

  return (
    <View
      style={[styles.badge, isCompact && styles.compact, surfaceStyle, style]}
    >
      <ModeIcon size={iconSizes.sm} color={textColor} style={styles.icon} />
      {line ? (
        <Text
          variant="label"
          weight="bold"
          numberOfLines={1}
          style={[styles.line, { color: textColor }]}
        >
          {line}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: LINE_BADGE_SIZE.width,
    minHeight: LINE_BADGE_SIZE.height,
    maxWidth: 2 * LINE_BADGE_SIZE.width,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.badge,
  },
  compact: { minWidth: 48, minHeight: 24 },
  icon: { flexShrink: 0 },
  line: { flexShrink: 1 },
});
