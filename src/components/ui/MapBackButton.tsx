import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';

/** The back button of a screen whose map replaces the header. */
export function MapBackButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <IconButton
      icon={ChevronLeft}
      isFloating
      accessibilityLabel={t('common.back')}
      onPress={() => onPress()}
      style={[styles.button, { top: top + spacing.sm }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', left: spacing.lg },
});
