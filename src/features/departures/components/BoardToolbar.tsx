import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Info from 'lucide-react-native/icons/info';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip, SegmentedControl } from '../../../components/ui';
import type { LiveBoard } from '../../../data/hooks/useBoards';
import type { BoardDirection } from '../../../domain/types';
import { capitalizeFirstLetter } from '../../../domain/search/text';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { formatClockTime, formatDayAndTime } from '../../../i18n/formatTime';
import { createStylesHook, spacing } from '../../../theme';
import type { BoardControls } from '../hooks/useBoardControls';
import type { BoardSheetName } from './BoardSheet';
import { CallFilterChip, LineFilterChip } from './FilterChips';

interface BoardToolbarProps {
  board: LiveBoard;
  controls: BoardControls;
  now: number;
  onClearLineFilter: () => void;
  onOpenSheet: (name: BoardSheetName) => void;
}

/** One row of controls. They scroll when they do not fit. */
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
  const hasLargeText = useHasLargeText();
  const scrollViewRef = useRef<ScrollView>(null);
  const { direction, mode, startTime, lineFilter, callName } = selection;
  const time = startTime ? formatDayAndTime(startTime, now) : t('time.now');
  const hasNotices = notices.length > 0;
  const hasFilter = callName !== null || lineFilter.length > 0;
  const hasCallChip = hasFilter
    ? callName !== null
    : (mode === null || mode === 'train') &&
      allDepartures.some(({ laterCalls }) => laterCalls !== null);
  // Without its chip, the line filter opens from the stop's options.
  const isRowFull = hasCallChip
    ? hasNotices || isNarrow
    : hasNotices && startTime !== null;
  const hasLineChip = hasFilter ? callName === null : !isRowFull;
  const isCompact =
    [isNarrow, hasNotices, startTime !== null].filter(Boolean).length > 1;
  const margin = isNarrow ? spacing.sm : spacing.lg;

  // The chip of an active filter is the last one.
  function scrollToActiveFilter(): void {
    if (hasFilter) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  const noticesChip = hasNotices && (
    <Chip
      icon={Info}
      label={String(notices.length)}
      accessibilityLabel={t('board.notices.count', { count: notices.length })}
      isWarning
      onPress={() => onOpenSheet('notices')}
      style={[styles.notices, { marginRight: margin }]}
    />
  );

  return (
    <View style={styles.toolbar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToActiveFilter}
        contentContainerStyle={[
          styles.controls,
          isNarrow && hasNotices && styles.denseControls,
          { paddingLeft: margin, paddingRight: hasNotices ? 0 : margin },
        ]}
      >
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
        <Chip
          label={
            isNarrow && startTime
              ? formatClockTime(startTime)
              : capitalizeFirstLetter(time)
          }
          trailingIcon={
            isNarrow || startTime || callName ? undefined : ChevronDown
          }
          accessibilityLabel={t('board.startTime.spokenChip', { time })}
          isSelected={startTime !== null}
          onPress={() => onOpenSheet('startTime')}
        />
        {hasCallChip && (
          <CallFilterChip
            stopName={callName}
            isCompact={isCompact}
            onPress={() => onOpenSheet('callFilter')}
            onClear={() => updateFilters({ callName: null })}
          />
        )}
        {hasLineChip && (
          <LineFilterChip
            count={lineFilter.length}
            isCompact={isCompact || hasCallChip}
            onPress={() => onOpenSheet('lineFilter')}
            onClear={onClearLineFilter}
          />
        )}
        {hasLargeText && noticesChip}
      </ScrollView>
      {!hasLargeText && noticesChip}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  controls: { alignItems: 'center', gap: spacing.xs },
  denseControls: { gap: 2 },
  directions: { width: 'auto' },
  notices: { marginLeft: spacing.xs },
}));
