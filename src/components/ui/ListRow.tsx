import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { joinSpokenParts } from '../../i18n/formatText';
import { sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Partial<TouchableProps> {
  /** Usually an IconTile. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

export function ListRow({
  leading,
  title,
  subtitle,
  trailing,
  hasChevron,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const accessibilityLabel = joinSpokenParts([title, subtitle]);
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="captionText">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && !hasLargeText && (
        <Icon icon={ChevronRight} color="captionText" />
      )}
    </>
  );

  return touchableProps.onPress ? (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      {...touchableProps}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      accessibilityLabel={accessibilityLabel}
      style={[styles.row, style]}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
