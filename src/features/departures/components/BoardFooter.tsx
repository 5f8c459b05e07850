import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import type { LaterRowsStatus } from '../../../data/hooks/useBoards';

interface BoardFooterProps {
  status: LaterRowsStatus;
  onLoadNextPage: () => void;
}

export function BoardFooter({
  status,
  onLoadNextPage,
}: BoardFooterProps): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'ended') {
    return null;
  }

  return (
    <View style={styles.footer}>
      {status === 'idle' || status === 'loading' ? (
        <Button
          variant="text"
          icon={ChevronDown}
          label={t('departures.board.loadLater')}
          isLoading={status === 'loading'}
          onPress={onLoadNextPage}
        />
      ) : (
        <Text variant="caption" color="captionText" style={styles.message}>
          {t(`departures.board.pagingError.${status}`)}
        </Text>
      )}
      {status === 'failed' && (
        <Button
          variant="text"
          label={t('common.retry')}
          onPress={onLoadNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.lg },
  message: { textAlign: 'center' },
});
