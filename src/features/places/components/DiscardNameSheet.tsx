import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, DialogSheet, Text } from '../../../components/ui';
import { spacing } from '../../../theme';

interface DiscardNameSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardNameSheet({
  onDiscard,
  onClose,
}: DiscardNameSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogSheet title={t('places.own.discard.title')} onClose={onClose}>
      <Text color="secondaryText" style={styles.text}>
        {t('places.own.discard.text')}
      </Text>
      <Button label={t('places.own.discard.cancel')} onPress={onClose} />
      <Button
        variant="text"
        label={t('places.own.discard.confirm')}
        onPress={onDiscard}
      />
    </DialogSheet>
  );
}

const styles = StyleSheet.create({ text: { marginBottom: spacing.sm } });
