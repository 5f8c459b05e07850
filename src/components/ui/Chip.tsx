import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CLEAR_BUTTON_WIDTH = 32;
const CLEAR_BUTTON_HIT_SLOP = { right: sizes.touchTarget - CLEAR_BUTTON_WIDTH };

interface ChipProps extends Partial<TouchableProps> {
  /** An empty label leaves only the icon, and requires `accessibilityLabel`. */
  label: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  isWarning?: boolean;
  /** Draws a dashed outline, for a shortcut that has no value yet. */
  isEmpty?: boolean;
  /** A second button at the end of the pill. */
  clearAction?: Action;
}

/** The touch target is taller than the pill, so wrapped chips need no row gap. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  isWarning,
  isEmpty,
  clearAction,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const unselectedColor = isWarning ? 'warning' : 'secondaryText';
  const color = isSelected ? 'primaryText' : unselectedColor;
  const chip = (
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
          isWarning && styles.warning,
          isSelected && styles.selected,
          clearAction && styles.clearable,
        ]}
      >
        {icon && <Icon icon={icon} size="sm" color={color} />}
        {label !== '' && (
          <Text variant="label" color={color} style={styles.label}>
            {label}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size="sm" color={color} />}
      </View>
    </Touchable>
  );

  // A screen reader cannot reach a button inside another, so the two are siblings.
  return clearAction ? (
    <View>
      {chip}
      <Touchable
        accessibilityLabel={clearAction.label}
        hitSlop={CLEAR_BUTTON_HIT_SLOP}
        onPress={() => clearAction.onPress()}
        style={styles.clearButton}
      >
        <Icon icon={X} size="sm" color={color} />
      </Touchable>
    </View>
  ) : (
    chip
  );
}

const useStyles = createStylesHook(colors => ({
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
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
  warning: {
    borderColor: colors.warningBackground,
    backgroundColor: colors.warningBackground,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryBackground,
  },
  clearable: { paddingLeft: spacing.md, paddingRight: CLEAR_BUTTON_WIDTH },
  clearButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: CLEAR_BUTTON_WIDTH,
    justifyContent: 'center',
    paddingLeft: spacing.sm - 2,
  },
  label: { flexShrink: 1 },
}));
