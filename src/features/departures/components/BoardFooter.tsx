import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../components/ui';
import type { LaterRowsStatus } from '../../../data/hooks/useBoards';
import { formatDayAndTime } from '../../../i18n/formatTime';
import { spacing } from '../../../theme';

interface BoardFooterProps {
  status: LaterRowsStatus;
  /** Infinity when the timetable has no later rows. */
  endTime: number;
  now: number;
  onLoadLaterRows: () => void;
  onRetry: () => void;
  onStartAtEndTime: () => void;
}

function Message({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="captionText" style={styles.message}>
      {text}
    </Text>
  );
}

function FooterContent({
  status,
  endTime,
  now,
  onLoadLaterRows,
  onRetry,
  onStartAtEndTime,
}: BoardFooterProps): ReactElement {
  const { t } = useTranslation();
  switch (status) {
    case 'idle':
    case 'loading':
      return (
        <Button
          variant="text"
          icon={ChevronDown}
          label={t('board.footer.loadLater')}
          isLoading={status === 'loading'}
          onPress={onLoadLaterRows}
        />
      );
    case 'offline':
      return <Message text={t('board.footer.offline')} />;
    case 'failed':
      return (
        <>
          <Message text={t('board.footer.failed')} />
          <Button variant="text" label={t('common.retry')} onPress={onRetry} />
        </>
      );
    case 'ended': {
      if (endTime === Infinity) {
        return <Message text={t('board.footer.timetableEnded')} />;
      }
      const time = formatDayAndTime(endTime, now);
      return (
        <>
          <Message text={t('board.footer.ended', { time })} />
          <Button
            variant="text"
            label={t('board.footer.continue', { time })}
            onPress={onStartAtEndTime}
          />
        </>
      );
    }
  }
}

export function BoardFooter(props: BoardFooterProps): ReactElement {
  return (
    <View style={styles.footer}>
      <FooterContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.lg },
  message: { textAlign: 'center' },
});
