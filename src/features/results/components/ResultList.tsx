import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { retryLoad } from '../../../components/states';
import { List } from '../../../components/ui';
import type { JourneyPlanState } from '../../../data/hooks/useJourneyPlan';
import {
  buildResultRows,
  findBestRowIndex,
  type ResultRow,
} from '../../../domain/planning/resultRows';
import type { Journey, JourneySearch } from '../../../domain/types';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { spacing } from '../../../theme';
import { useJourneyDisruptions } from '../../disruptions';
import { UpdateTime } from '../../journeys';
import { PageButton } from './PageButton';
import { PlanNotices } from './PlanNotices';
import { ResultListItem } from './ResultListItem';

const CENTER_VIEW_POSITION = 0.5;

interface ResultListProps {
  search: JourneySearch;
  plan: JourneyPlanState;
  onJourneyPress: (journey: Journey) => void;
}

export function ResultList({
  search,
  plan,
  onJourneyPress,
}: ResultListProps): ReactElement {
  const now = useCurrentTime();
  const paddingBottom = useBottomInset() + spacing.lg;
  const hasLargeText = useHasLargeText();
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  const [newJourney, setNewJourney] = useState<Journey | null>(null);
  const { loadState, paging } = plan;
  const rows = useMemo(
    () => buildResultRows(plan.journeys, search, now),
    [now, plan.journeys, search],
  );
  const disruptions = useJourneyDisruptions(
    useMemo(() => rows.map(row => row.journey), [rows]),
  );

  function scrollToRow(index: number, animated: boolean): void {
    listRef.current?.scrollToIndex({
      index,
      animated,
      viewPosition: CENTER_VIEW_POSITION,
    });
  }

  // The list keeps its position when a page is added, which can leave that page out of view.
  const newRowIndex = rows.findIndex(row => row.journey.id === newJourney?.id);
  const revealNewRow = useEffectEvent(() => {
    scrollToRow(newRowIndex, true);
    setNewJourney(null);
  });
  useEffect(() => {
    if (newRowIndex !== -1) {
      revealNewRow();
    }
  }, [newRowIndex]);

  function revealBestRow(): void {
    const index = findBestRowIndex(rows, search);
    if (index > 0) {
      scrollToRow(index, false);
    }
  }

  // With large text, fixed notices would leave no room for the list.
  const notices = <PlanNotices plan={plan} />;

  return (
    <>
      {!hasLargeText && notices}
      <List
        ref={listRef}
        testID="journey-list"
        data={rows}
        keyExtractor={row => row.journey.id}
        renderItem={({ item, index }) => (
          <ResultListItem
            {...item}
            disruptions={disruptions[index]}
            now={now}
            isOffline={loadState.status === 'offline'}
            onPress={onJourneyPress}
          />
        )}
        ListHeaderComponent={
          <>
            {hasLargeText && notices}
            <PageButton
              direction="earlier"
              paging={paging.earlier}
              onLoad={setNewJourney}
            />
          </>
        }
        ListFooterComponent={
          <>
            <PageButton
              direction="later"
              paging={paging.later}
              onLoad={setNewJourney}
            />
            <View style={[styles.updateTime, { paddingBottom }]}>
              <UpdateTime dataState={loadState} now={now} />
            </View>
          </>
        }
        refreshing={loadState.isRefreshing}
        onRefresh={() => retryLoad(loadState)}
        onLoad={revealBestRow}
        // At the top, a refresh must not put a new first journey out of view.
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
      />
    </>
  );
}

const styles = StyleSheet.create({ updateTime: { paddingTop: spacing.md } });
