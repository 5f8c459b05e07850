import type { ReactElement } from 'react';
import { retryLoad } from '../../../components/states';
import {
  createDepartureRowModel,
  DepartureRow,
} from '../../../components/transit';
import { Divider, List } from '../../../components/ui';
import type { LiveBoard } from '../../../data/hooks/useBoards';
import type { LoadState } from '../../../data/hooks/useLoadState';
import { HOUR_MS } from '../../../domain/time/time';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useAnchoredRows } from '../hooks/useAnchoredRows';
import { PAGE_ROW_COUNT, type BoardControls } from '../hooks/useBoardControls';
import { BoardFooter } from './BoardFooter';

/** A longer board continues from another start time. */
const MAX_ROW_COUNT = 400;
/** The number of rows below the viewport that must be loaded. */
const PRELOAD_ROW_COUNT = 4;

interface BoardListProps {
  board: LiveBoard;
  loadState: LoadState;
  controls: BoardControls;
  now: number;
  hasStationLayout: boolean;
  header: ReactElement;
  emptyMessage: ReactElement;
  onOpenTrip: (tripId: string, stopId: string, plannedTime: string) => void;
}

export function BoardList({
  board,
  loadState,
  controls: { selection, setLength, updateFilters },
  now,
  hasStationLayout,
  header,
  emptyMessage,
  onOpenTrip,
}: BoardListProps): ReactElement {
  const paddingBottom = useBottomInset();
  const { rows, listProps } = useAnchoredRows(board.rows, now);
  const { startTime, endTime, laterRowsStatus } = board;
  const { direction, periodMs, lineFilter, callName } = selection;
  const isAtLimit = laterRowsStatus === 'idle' && rows.length >= MAX_ROW_COUNT;
  const footerStatus = isAtLimit ? 'ended' : laterRowsStatus;

  function calculateRowCount(rowIndex: number): number {
    const pageCount = Math.ceil(
      (rowIndex + PRELOAD_ROW_COUNT) / PAGE_ROW_COUNT,
    );
    return Math.min(MAX_ROW_COUNT, pageCount * PAGE_ROW_COUNT);
  }

  function preloadRows(rowIndex: number): void {
    const rowCount = calculateRowCount(rowIndex);
    if (rowCount > selection.rowCount) {
      setLength({ rowCount, periodMs });
    }
  }

  // A search for lines or calls has stopped at its own limit, so it gets more time instead.
  function loadLaterRows(): void {
    const isSearch = lineFilter.length > 0 || callName !== null;
    setLength({
      rowCount: calculateRowCount(rows.length),
      periodMs: isSearch ? endTime + HOUR_MS - startTime : periodMs,
    });
  }

  return (
    <List
      {...listProps}
      testID="board-list"
      data={rows}
      keyExtractor={row => row.key}
      renderItem={({ item, item: { isFresh } }) => (
        <DepartureRow
          {...createDepartureRowModel(item, { now, direction, isFresh })}
          hasStationLayout={hasStationLayout}
          onPress={onOpenTrip}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyMessage}
      ListFooterComponent={
        rows.length > 0 || footerStatus !== 'ended' ? (
          <BoardFooter
            status={footerStatus}
            endTime={endTime}
            now={now}
            onLoadLaterRows={loadLaterRows}
            onRetry={() => retryLoad(loadState)}
            onStartAtEndTime={() => updateFilters({ startTime: endTime })}
          />
        ) : null
      }
      onViewableItemsChanged={({ viewableItems }) =>
        preloadRows(viewableItems.at(-1)?.index ?? 0)
      }
      refreshing={loadState.isRefreshing}
      onRefresh={() => retryLoad(loadState)}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
