import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable, type Action } from '../../../components/ui';
import {
  createStylesHook,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../../../theme';

const PILL_INSET = 7;
const CLEAR_BUTTON_WIDTH = 28;
const CLEAR_BUTTON_HIT_SLOP = (sizes.touchTarget - CLEAR_BUTTON_WIDTH) / 2;

const TEXT_COLORS = {
  plain: 'secondaryText',
  selected: 'primaryText',
  warning: 'warning',
} satisfies Record<string, ColorName>;

interface BoardChipProps {
  variant: keyof typeof TEXT_COLORS;
  icon?: LucideIcon | false;
  label?: string | false;
  trailingIcon?: LucideIcon | false;
  accessibilityLabel: string;
  onPress: () => void;
  /** A second button inside a selected chip. */
  clearAction?: Action;
}

/** A chip that is narrow enough for the board's one row of controls. */
export function BoardChip({
  variant,
  icon,
  label,
  trailingIcon,
  accessibilityLabel,
  onPress,
  clearAction,
}: BoardChipProps): ReactElement {
  const styles = useStyles();
  const color = TEXT_COLORS[variant];
  const hasClearButton = variant === 'selected' && clearAction !== undefined;
  return (
    <View style={styles.chip}>
      <View style={[styles.pill, styles[variant]]} />
      <Touchable
        accessibilityLabel={accessibilityLabel}
        onPress={onPress}
        style={[styles.button, hasClearButton && styles.beforeClearButton]}
      >
        {icon && <Icon icon={icon} size="sm" color={color} />}
        {label && (
          <Text
            variant="caption"
            weight="semiBold"
            color={color}
            style={styles.label}
          >
            {label}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size="sm" color={color} />}
      </Touchable>
      {hasClearButton && (
        <Touchable
          accessibilityLabel={clearAction.label}
          hitSlop={CLEAR_BUTTON_HIT_SLOP}
          onPress={clearAction.onPress}
          style={styles.clearButton}
        >
          <Icon icon={X} size="sm" color={color} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: { maxWidth: '100%', flexDirection: 'row' },
  pill: {
    position: 'absolute',
    top: PILL_INSET,
    right: 2,
    bottom: PILL_INSET,
    left: 2,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  plain: { borderColor: colors.border },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryBackground,
  },
  warning: {
    borderColor: colors.warningBackground,
    backgroundColor: colors.warningBackground,
  },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  beforeClearButton: { paddingRight: 0 },
  label: { flexShrink: 1 },
  clearButton: {
    width: CLEAR_BUTTON_WIDTH,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
  },
}));
