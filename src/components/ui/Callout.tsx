import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { joinSpokenParts } from '../../i18n/formatText';
import {
  radii,
  SEVERITY_COLORS,
  sizes,
  spacing,
  typography,
  useTheme,
  type Severity,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface CalloutProps extends Partial<TouchableProps> {
  icon: LucideIcon;
  text: string;
  /** A second line, in the body colour. */
  detail?: string | null;
  severity: Severity;
  trailingIcon?: LucideIcon;
  /** Limits `text`, for a callout that expands. */
  numberOfLines?: number;
  /** Follows `detail`. */
  children?: ReactNode;
}

/** A tinted block of status or validation text. With `onPress` it is one control. */
export function Callout({
  icon,
  text,
  detail,
  severity,
  trailingIcon,
  numberOfLines,
  children,
  style,
  ...touchableProps
}: CalloutProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = SEVERITY_COLORS[severity];
  const calloutStyle = [
    styles.callout,
    { backgroundColor: colors[background] },
    style,
  ];

  // An icon is centred on the first line of `text`.
  const renderIcon = (lucideIcon: LucideIcon): ReactElement => (
    <View
      style={[styles.icon, { height: typography.label.lineHeight * fontScale }]}
    >
      <Icon icon={lucideIcon} color={foreground} />
    </View>
  );
  const content = (
    <View style={styles.columns}>
      {renderIcon(icon)}
      <View style={styles.texts}>
        <Text variant="label" color={foreground} numberOfLines={numberOfLines}>
          {text}
        </Text>
        {detail ? (
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {trailingIcon && renderIcon(trailingIcon)}
    </View>
  );

  return touchableProps.onPress ? (
    <Touchable
      accessibilityLabel={joinSpokenParts([text, detail])}
      {...touchableProps}
      style={[styles.touchTarget, calloutStyle]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={calloutStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  callout: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.input,
  },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  columns: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  texts: { flex: 1 },
});
