import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { joinSpokenParts } from '../../i18n/formatText';
import {
  estimateTextWidth,
  MAX_BAR_FONT_SCALE,
  sizes,
  spacing,
  type TextVariant,
} from '../../theme';
import { Text } from './Text';

const SIDE_BUTTON_WIDTH = sizes.touchTarget + spacing.lg;
/** Two lines of this height fit in iOS's 44 dp bar at MAX_BAR_FONT_SCALE. */
const WRAPPED_LINE_HEIGHT = 18;
/** Below 2, because a line ends at a word. */
const MAX_WRAPPED_LINE_COUNT = 1.6;

interface HeaderTitleProps {
  title: string;
  subtitle?: string;
  /** The number of buttons in `rightButton`. */
  rightButtonCount?: number;
}

function HeaderTitle({
  title,
  subtitle,
  rightButtonCount = 0,
}: HeaderTitleProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const titleScale = Math.min(fontScale, MAX_BAR_FONT_SCALE);
  // The native header does not limit the width of a custom title.
  const maxWidth =
    width -
    2 * SIDE_BUTTON_WIDTH -
    Math.max(0, rightButtonCount - 1) * sizes.touchTarget;
  const estimateLineCount = (variant: TextVariant): number =>
    (estimateTextWidth(title, variant) * titleScale) / maxWidth;
  // A long title gets smaller, and beside buttons then takes the subtitle's line.
  const isWrapped = rightButtonCount > 0 && estimateLineCount('label') > 1;
  const singleLineVariant =
    estimateLineCount('rowTitle') > 1 ? 'label' : 'rowTitle';
  const wrappedVariant =
    estimateLineCount('label') > MAX_WRAPPED_LINE_COUNT ? 'tag' : 'label';
  const textProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    minimumFontScale: 0.8,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
    style: styles.text,
  };
  return (
    <View
      accessible
      accessibilityRole="header"
      accessibilityLabel={joinSpokenParts([title, subtitle])}
      style={{ maxWidth }}
    >
      <Text
        variant={isWrapped ? wrappedVariant : singleLineVariant}
        weight="bold"
        {...textProps}
        numberOfLines={isWrapped ? 2 : 1}
        style={[styles.text, isWrapped && styles.wrapped]}
      >
        {/* A word joiner keeps "'s-" with the rest of its name. */}
        {isWrapped ? title.replace("'s-", "'s-\u2060") : title}
      </Text>
      {subtitle && !isWrapped ? (
        <Text variant="tag" weight="medium" color="captionText" {...textProps}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

interface ScreenHeaderProps extends HeaderTitleProps {
  rightButton?: ReactElement;
}

/** Sets the content of the platform's header for the screen that renders it. */
export function ScreenHeader({
  title,
  subtitle,
  rightButton,
  rightButtonCount,
}: ScreenHeaderProps): null {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: () => (
        <HeaderTitle
          title={title}
          subtitle={subtitle}
          rightButtonCount={rightButtonCount}
        />
      ),
      headerRight: rightButton && (() => rightButton),
    } satisfies NativeStackNavigationOptions);
  }, [navigation, rightButton, rightButtonCount, subtitle, title]);

  return null;
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
  wrapped: { lineHeight: WRAPPED_LINE_HEIGHT },
});
