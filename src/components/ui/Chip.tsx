import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Partial<TouchableProps> {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Draws a dashed outline, for a shortcut that has no value yet. */
  isEmpty?: boolean;
}

/** The touch target is taller than the pill, so wrapped chips need no row gap. */
export function Chip({
  label,
  icon,
  isSelected = false,
  isEmpty,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'secondaryText';
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      {...touchableProps}
      style={[styles.touchTarget, style]}
    >
      <View
        style={[
          styles.pill,
          isEmpty && styles.empty,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon icon={icon} size="sm" color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.cardBackground,
  },
  empty: {
    borderStyle: 'dashed',
    borderColor: colors.inactive,
    backgroundColor: 'transparent',
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryBackground,
  },
  label: { flexShrink: 1 },
}));
