import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_FIXED_FONT_SCALE, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetHeaderProps {
  /** A heading, or an element that replaces it. */
  title: string | ReactElement;
  onClose: () => void;
}

/** A sheet's title above `children`, beside its close button. */
export function SheetHeader({
  title,
  onClose,
  children,
}: PropsWithChildren<SheetHeaderProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {typeof title === 'string' ? (
          <Text
            variant="headline"
            accessibilityRole="header"
            accessibilityLiveRegion="polite"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
        {children}
      </View>
      <IconButton
        icon={X}
        accessibilityLabel={t('common.close')}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
  titles: { flex: 1, alignItems: 'flex-start' },
});
