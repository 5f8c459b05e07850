import type { FlashListProps } from '@shopify/flash-list';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { ProviderError } from '../../../services/ProviderError';
import {
  createDeparturesQueryOptions,
  type BoardPage,
} from '../../../data/boards/boardQueries';
import type { StopReference } from '../../../domain/types';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useLoadState, type LoadState } from '../../../hooks/useLoadState';
import { useServices } from '../../../services';

/** FlashList reports viewable items after 250 ms; these load without that delay. */
const INITIAL_VIEWABLE_INDEXES = [0, 1, 2];

export interface StopList {
  viewableIndexes: number[];
  /** The combined state of the viewable stops' departures. */
  loadState: LoadState;
  listProps: Pick<
    FlashListProps<unknown>,
    'onViewableItemsChanged' | 'maintainVisibleContentPosition'
  >;
}

interface CombinedQuery {
  error: Error | null;
  oldestReceivedAt: number | undefined;
  refetch: () => Promise<unknown>;
}

/** A stop that no longer exists is reported by its own list item. */
function isKnownStop({ error }: UseQueryResult<BoardPage>): boolean {
  return !(error instanceof ProviderError && error.kind === 'notFound');
}

function combineQueries(queries: UseQueryResult<BoardPage>[]): CombinedQuery {
  const knownQueries = queries.filter(isKnownStop);
  const times = knownQueries.flatMap(({ data }) => data?.receivedAt ?? []);
  return {
    error: knownQueries.find(({ error }) => error !== null)?.error ?? null,
    oldestReceivedAt: times.length > 0 ? Math.min(...times) : undefined,
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}

/**
 * Tracks which items of a FlashList of `stops` are on screen.
 * `maxViewableCount` applies to a list that extends below the screen.
 */
export function useStopList(
  stops: StopReference[],
  maxViewableCount?: number,
): StopList {
  const services = useServices();
  const [indexes, setIndexes] = useState(INITIAL_VIEWABLE_INDEXES);
  const viewableIndexes = indexes.slice(0, maxViewableCount);

  const query = useQueries({
    // The list items send the requests; these observers only read the results.
    queries: stops
      .filter((_, index) => viewableIndexes.includes(index))
      .map(stop => ({
        ...createDeparturesQueryOptions(services, stop),
        enabled: false,
      })),
    combine: combineQueries,
    subscribed: useIsScreenVisible(),
  });
  const loadState = useLoadState(query, query.oldestReceivedAt);

  const listProps = useMemo<StopList['listProps']>(
    () => ({
      onViewableItemsChanged: ({ viewableItems }) =>
        setIndexes(viewableItems.flatMap(({ index }) => index ?? [])),
      // By default the list scrolls along with its first item when the order changes.
      maintainVisibleContentPosition: { disabled: true },
    }),
    [],
  );

  return { viewableIndexes, loadState, listProps };
}
