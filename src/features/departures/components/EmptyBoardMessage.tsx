import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MODE_ICONS, NoticeList } from '../../../components/transit';
import { StateMessage, type StateMessageProps } from '../../../components/ui';
import type { Notice } from '../../../domain/types';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { formatDayAndTime } from '../../../i18n/formatTime';
import { spacing } from '../../../theme';
import type { BoardControls } from '../hooks/useBoardControls';

interface EmptyBoardMessageProps {
  controls: BoardControls;
  /** The time until which the absence is proven; Infinity for the whole timetable. */
  endTime: number;
  /** Shown above the message, because they can explain it. */
  notices: Notice[];
  now: number;
  onClearLineFilter: () => void;
  onPlanFromStop: () => void;
}

/** Names the narrowest filter that leaves no rows, and offers to remove it. */
export function EmptyBoardMessage({
  controls: { selection, updateFilters },
  endTime,
  notices,
  now,
  onClearLineFilter,
  onPlanFromStop,
}: EmptyBoardMessageProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { direction, mode, lineFilter, callName } = selection;
  const text =
    endTime === Infinity
      ? t('board.empty.text')
      : t('board.searchedUntil', { time: formatDayAndTime(endTime, now) });

  function getMessage(): StateMessageProps {
    if (callName !== null) {
      return {
        icon: MODE_ICONS.train,
        title: t('board.emptyCall.title', { stopName: callName }),
        text,
        action: {
          label: t('board.emptyCall.action'),
          onPress: () => updateFilters({ callName: null }),
        },
      };
    }
    if (lineFilter.length > 0) {
      return {
        icon: ListFilter,
        title: t(`board.emptyLines.title.${direction}`),
        text,
        action: {
          label: t('board.emptyLines.action'),
          onPress: onClearLineFilter,
        },
      };
    }
    if (mode !== null) {
      return {
        icon: MODE_ICONS[mode],
        title: t(`board.emptyMode.title.${direction}`),
        text: t('board.emptyMode.text'),
        action: {
          label: t('board.emptyMode.action'),
          onPress: () => updateFilters({ mode: null }),
        },
      };
    }
    return {
      icon: CalendarClock,
      title: t(`board.empty.title.${direction}`),
      text,
      action: { label: t('board.empty.action'), onPress: onPlanFromStop },
    };
  }

  return (
    <>
      <NoticeList notices={notices} style={styles.notices} />
      <View style={!hasLargeText && styles.message}>
        <StateMessage {...getMessage()} isInline />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notices: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  message: { paddingTop: spacing.xl },
});
