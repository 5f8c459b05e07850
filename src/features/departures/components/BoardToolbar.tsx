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
import { formatDayAndTime } from '../../../i18n/formatTime';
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
  // The options also open the line filter, for a row without room for both chips.
  const hasLineChip =
    !hasCallChip ||
    (mode === null && !isNarrow && notices.length === 0 && startTime === null);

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
        label={timeLabel}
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
              : !isNarrow && !hasCallChip && t('board.lineFilter.chip')
          }
          accessibilityLabel={joinSpokenParts([
            t('board.lineFilter.title'),
            lineCount > 0 &&
              t('board.lineFilter.selectedCount', { count: lineCount }),
          ])}
          onPress={() => onOpenSheet('lineFilter')}
          clearAction={
            isNarrow && notices.length > 0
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
          icon={!isNarrow && !callName && Search}
          label={callName ?? t('board.callFilter.title')}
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
      {notices.length > 0 && (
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
