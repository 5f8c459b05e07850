import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineBadge } from '../../../components/transit';
import { DialogSheet, ListCard, Text } from '../../../components/ui';
import type { LiveBoard } from '../../../data/hooks/useBoards';
import { listNoticeLines } from '../../../domain/boards/lineNotices';
import { joinSpokenParts } from '../../../i18n/formatText';
import { formatLineName } from '../../../i18n/formatTransit';
import { spacing } from '../../../theme';

interface NoticesSheetProps {
  board: LiveBoard;
  onClose: () => void;
}

/** Each notice in full, under the lines that it concerns. */
export function NoticesSheet({
  board: { notices, allDepartures },
  onClose,
}: NoticesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogSheet title={t('board.notices.title')} onClose={onClose}>
      <ListCard>
        {notices.map(({ title, text }, index) => {
          const lines = listNoticeLines(title, allDepartures);
          return (
            <View
              key={index}
              accessible
              accessibilityLabel={joinSpokenParts([
                ...lines.map(formatLineName),
                title,
                text,
              ])}
              style={styles.notice}
            >
              {lines.length > 0 && (
                <View style={styles.lines}>
                  {lines.map((line, lineIndex) => (
                    <LineBadge key={lineIndex} {...line} isCompact />
                  ))}
                </View>
              )}
              <Text weight={text === '' ? 'regular' : 'semiBold'}>{title}</Text>
              {text !== '' && <Text color="secondaryText">{text}</Text>}
            </View>
          );
        })}
      </ListCard>
    </DialogSheet>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
