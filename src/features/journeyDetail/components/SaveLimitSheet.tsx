import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, DialogSheet, Text } from '../../../components/ui';
import { MAX_SAVED_JOURNEY_COUNT } from '../../../domain/limits';
import { spacing } from '../../../theme';

interface SaveLimitSheetProps {
  onOpenSaved: () => void;
  onClose: () => void;
}

export function SaveLimitSheet({
  onOpenSaved,
  onClose,
}: SaveLimitSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogSheet
      title={t('journeyDetail.limit.title', {
        maxCount: MAX_SAVED_JOURNEY_COUNT,
      })}
      onClose={onClose}
    >
      <Text color="secondaryText">{t('journeyDetail.limit.text')}</Text>
      <Button
        label={t('journeys.openSaved')}
        onPress={onOpenSaved}
        style={styles.button}
      />
    </DialogSheet>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.sm } });
