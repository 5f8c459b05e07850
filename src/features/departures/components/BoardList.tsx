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
import type { BoardState } from '../../../data/hooks/useBoard';
import { BoardFooter } from './BoardFooter';

interface BoardListProps {
  board: BoardState;
  direction: BoardDirection;
  now: number;
  /** Shown under the notices, which can explain why the board is empty. */
  emptyMessage: StateMessageProps;
  onOpenTrip: (tripId: string, stopId: string, plannedTime: string) => void;
}

export function BoardList({
  board: { rows, firstPage, laterPages, loadState },
  direction,
  now,
  emptyMessage,
  onOpenTrip,
}: BoardListProps): ReactElement {
  const paddingBottom = useBottomInset();
  const isFresh = loadState.status === 'fresh';
  // The cursor of an old page points to the past, and a failure must not repeat itself.
  const canLoadOnScroll = isFresh && laterPages.status === 'idle';

  return (
    <List
      testID="board-list"
      data={rows}
      keyExtractor={row => row.key}
      renderItem={({ item }) => (
        <DepartureRow
          {...createDepartureRowModel(item, { now, direction, isFresh })}
          onPress={onOpenTrip}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <NoticeList notices={firstPage?.notices ?? []} style={styles.notices} />
      }
      ListEmptyComponent={
        <View style={styles.emptyMessage}>
          <StateMessage {...emptyMessage} isInline />
        </View>
      }
      ListFooterComponent={
        <BoardFooter
          status={laterPages.status}
          onLoadNextPage={laterPages.loadNextPage}
        />
      }
      onEndReached={canLoadOnScroll ? laterPages.loadNextPage : null}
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
