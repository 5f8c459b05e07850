import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook, radii, spacing } from '../../theme';
import { Touchable, type TouchableProps } from './Touchable';

interface CardAppearance {
  /** Draws the border in the primary colour. */
  isHighlighted?: boolean;
}

/** A bordered block without padding, for rows that bring their own. */
export function Card({
  isHighlighted,
  style,
  ...viewProps
}: ViewProps & CardAppearance): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, isHighlighted && styles.highlighted, style]}
    />
  );
}

/** A padded card that is one control. */
export function TouchableCard({
  isHighlighted,
  style,
  ...touchableProps
}: TouchableProps & CardAppearance): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.card,
        styles.padded,
        isHighlighted && styles.highlighted,
        style,
      ]}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.cardBackground,
    overflow: 'hidden',
  },
  padded: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
  },
  highlighted: { borderColor: colors.primary },
}));
