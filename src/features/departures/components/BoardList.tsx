import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createDepartureRowModel,
  DepartureRow,
  NoticeList,
} from '../../../components/transit';
import {
  Divider,
  List,
  StateMessage,
  type StateMessageProps,
} from '../../../components/ui';
import type { BoardDirection } from '../../../domain/types';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { spacing } from '../../../theme';
import type { LiveBoard } from '../../../data/hooks/useBoards';
import type { LoadState } from '../../../data/hooks/useLoadState';
import { BoardFooter } from './BoardFooter';

interface BoardListProps {
  board: LiveBoard;
  loadState: LoadState;
  onLoadNextPage: () => void;
  direction: BoardDirection;
  now: number;
  /** Shown under the notices, which can explain why the board is empty. */
  emptyMessage: StateMessageProps;
  onOpenTrip: (tripId: string, stopId: string, plannedTime: string) => void;
}

export function BoardList({
  board: { rows, notices, laterRowsStatus },
  loadState,
  onLoadNextPage,
  direction,
  now,
  emptyMessage,
  onOpenTrip,
}: BoardListProps): ReactElement {
  const paddingBottom = useBottomInset();

  return (
    <List
      testID="board-list"
      data={rows}
      keyExtractor={row => row.key}
      renderItem={({ item }) => (
        <DepartureRow
          {...createDepartureRowModel(item, {
            now,
            direction,
            isFresh: item.isFresh,
          })}
          onPress={onOpenTrip}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <NoticeList notices={notices} style={styles.notices} />
      }
      ListEmptyComponent={
        <View style={styles.emptyMessage}>
          <StateMessage {...emptyMessage} isInline />
        </View>
      }
      ListFooterComponent={
        <BoardFooter
          status={laterRowsStatus}
          onLoadNextPage={
            laterRowsStatus === 'failed'
              ? loadState.refreshData
              : onLoadNextPage
          }
        />
      }
      onEndReached={onLoadNextPage}
      refreshing={loadState.isRefreshing}
      onRefresh={loadState.refreshData}
      // By default the list would follow a delayed first row, past earlier rows.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  emptyMessage: { paddingTop: 2 * spacing.xl },
  notices: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
