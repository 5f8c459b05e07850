import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PlatformSign } from '../../../components/transit';
import { Text } from '../../../components/ui';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import type { GuidanceText } from '../../../i18n/describeGuidance';
import { bindNumbersToUnits } from '../../../i18n/formatText';
import {
  createStylesHook,
  radii,
  spacing,
  type ColorName,
} from '../../../theme';

interface InstructionProps extends GuidanceText {
  titleColor: ColorName;
  captionColor: ColorName;
  /** Takes the position of the platform. */
  children?: ReactNode;
}

/** The wording of a step with its platform, on the guidance card and in the detail. */
export function Instruction({
  title,
  caption,
  platform,
  titleColor,
  captionColor,
  children,
}: InstructionProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isTitleFullWidth = useIsNarrowWindow();
  const titleText = (
    <Text variant="title" color={titleColor}>
      {bindNumbersToUnits(title)}
    </Text>
  );

  return (
    <View>
      {isTitleFullWidth && titleText}
      <View style={hasLargeText ? styles.stack : styles.columns}>
        <View style={!hasLargeText && styles.texts}>
          {!isTitleFullWidth && titleText}
          <Text variant="label" weight="medium" color={captionColor}>
            {caption}
          </Text>
        </View>
        {platform && (
          <View style={styles.platform}>
            <PlatformSign {...platform} />
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stack: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-start',
    gap: spacing.xs,
  },
  texts: { flex: 1 },
  platform: {
    borderRadius: radii.badge,
    backgroundColor: colors.cardBackground,
  },
}));
