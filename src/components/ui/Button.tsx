import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import {
  createStylesHook,
  MAX_FIXED_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A labelled callback, as messages and toasts take it. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: 'primary' | 'secondary' | 'text';
  /** Gives a primary button the height of the other variants. */
  isCompact?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const isTall = variant === 'primary' && !isCompact;
  const enabledColor = variant === 'primary' ? 'onPrimary' : 'primaryText';
  const color: ColorName = isDisabled ? 'secondaryText' : enabledColor;

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isTall && styles.tall,
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && !hasLargeText && (
        <Icon icon={icon} color={color} />
      )}
      <Text
        variant={isTall ? 'rowTitle' : 'body'}
        weight="bold"
        color={color}
        maxFontSizeMultiplier={isTall ? MAX_FIXED_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.primaryBackground,
    paddingHorizontal: spacing.md,
  },
  text: { paddingHorizontal: spacing.sm },
  tall: { minHeight: sizes.button, borderRadius: radii.button },
  disabled: { backgroundColor: colors.border },
  label: { flexShrink: 1, textAlign: 'center' },
}));
