import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Info from 'lucide-react-native/icons/info';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '../../../components/ui';
import type { LiveBoard } from '../../../data/hooks/useBoards';
import type { BoardDirection } from '../../../domain/types';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { joinSpokenParts } from '../../../i18n/formatText';
import { formatClockTime, formatDayAndTime } from '../../../i18n/formatTime';
import { createStylesHook, spacing } from '../../../theme';
import type { BoardControls } from '../hooks/useBoardControls';
import { BoardChip } from './BoardChip';
import type { BoardSheetName } from './BoardSheet';

interface BoardToolbarProps {
  board: LiveBoard;
  controls: BoardControls;
  now: number;
  onClearLineFilter: () => void;
  onOpenSheet: (name: BoardSheetName) => void;
}

export function BoardToolbar({
  board: { allDepartures, notices },
  controls: { selection, updateFilters },
  now,
  onClearLineFilter,
  onOpenSheet,
}: BoardToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const { direction, mode, startTime, lineFilter, callName } = selection;
  const lineCount = lineFilter.length;
  const timeLabel = startTime
    ? formatDayAndTime(startTime, now)
    : t('time.now');

  const hasCallChip =
    callName !== null ||
    ((mode === null || mode === 'train') &&
      lineCount === 0 &&
      allDepartures.some(({ laterCalls }) => laterCalls !== null));
  // Chips lose their icon or label to stay in one row. The options also open the line filter.
  const hasNotices = notices.length > 0;
  const isCrowded = isNarrow || startTime !== null;
  const hasRoomForAll = !isCrowded && !hasNotices;
  const hasLineChip = !hasCallChip || (mode === null && hasRoomForAll);
  const hasCallLabel = !(isCrowded && hasNotices) && !(isNarrow && startTime);

  return (
    <View style={[styles.toolbar, isNarrow && styles.narrowToolbar]}>
      <SegmentedControl<BoardDirection>
        isCompact
        segments={[
          { value: 'departures', label: t('transit.departure') },
          { value: 'arrivals', label: t('transit.arrival') },
        ]}
        selectedValue={direction}
        onChange={value => updateFilters({ direction: value })}
        style={styles.directions}
      />
      <BoardChip
        variant={startTime ? 'selected' : 'plain'}
        label={
          startTime && (hasNotices || isNarrow)
            ? formatClockTime(startTime)
            : timeLabel
        }
        trailingIcon={!isNarrow && !startTime && ChevronDown}
        accessibilityLabel={t('board.startTime.spokenChip', {
          time: timeLabel,
        })}
        onPress={() => onOpenSheet('startTime')}
      />
      {hasLineChip && (
        <BoardChip
          variant={lineCount > 0 ? 'selected' : 'plain'}
          icon={ListFilter}
          label={
            lineCount > 0
              ? String(lineCount)
              : !isCrowded && !hasCallChip && t('board.lineFilter.chip')
          }
          accessibilityLabel={joinSpokenParts([
            t('board.lineFilter.title'),
            lineCount > 0 &&
              t('board.lineFilter.selectedCount', { count: lineCount }),
          ])}
          onPress={() => onOpenSheet('lineFilter')}
          clearAction={
            isCrowded && hasNotices
              ? undefined
              : {
                  label: t('board.lineFilter.clear'),
                  onPress: onClearLineFilter,
                }
          }
        />
      )}
      {hasCallChip && (
        <BoardChip
          variant={callName ? 'selected' : 'plain'}
          icon={
            !callName &&
            ((hasRoomForAll && !hasLineChip) || !hasCallLabel) &&
            Search
          }
          label={callName ?? (hasCallLabel && t('board.callFilter.title'))}
          accessibilityLabel={
            callName
              ? t('board.callFilter.spokenChip', { stopName: callName })
              : t('board.callFilter.title')
          }
          onPress={() => onOpenSheet('callFilter')}
          clearAction={{
            label: t('board.callFilter.clear'),
            onPress: () => updateFilters({ callName: null }),
          }}
        />
      )}
      {hasNotices && (
        <BoardChip
          variant="warning"
          icon={Info}
          label={String(notices.length)}
          accessibilityLabel={t('board.notices.count', {
            count: notices.length,
          })}
          onPress={() => onOpenSheet('notices')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  narrowToolbar: { columnGap: 0, paddingLeft: spacing.sm },
  directions: { marginRight: 2 },
}));
