import type { ReactElement } from 'react';
import {
  Dimensions,
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  estimateLongestWordWidth,
  fontFamilies,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

/** The margins of a card and its row, with an icon tile, in dp. */
const NON_TEXT_WIDTH = 116;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Gives all digits one width; for times and countdowns. */
  isTabular?: boolean;
  isStruckThrough?: boolean;
  /** React Native's Text ignores it. Use `accessibilityLiveRegion`. */
  'aria-live'?: never;
}

/** Returns the font scale above which a word of `text` breaks, or undefined while none does. */
export function calculateMaxFontScale(
  text: string,
  variant: TextVariant,
): number | undefined {
  const { width, fontScale } = Dimensions.get('window');
  if (fontScale <= 1) {
    return undefined;
  }
  const maxFontScale =
    (width - NON_TEXT_WIDTH) / estimateLongestWordWidth(text, variant);
  return maxFontScale < fontScale ? Math.max(1, maxFontScale) : undefined;
}

/** Follows the phone's text size as far as its longest word fits on a line. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isTabular,
  isStruckThrough,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { children } = textProps;
  const maxFontScale =
    typeof children === 'string' && calculateMaxFontScale(children, variant);
  return (
    <NativeText
      {...textProps}
      maxFontSizeMultiplier={
        maxFontScale
          ? Math.min(maxFontScale, maxFontSizeMultiplier ?? Infinity)
          : maxFontSizeMultiplier
      }
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && styles.tabular,
        isStruckThrough && styles.struckThrough,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  struckThrough: { textDecorationLine: 'line-through' },
});
