import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Board } from '../../domain/types';
import { requestBoard, type BoardSelection } from '../boards/boardQueries';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useDataLayer } from './DataLayerContext';

const LATER_PAGE_ROW_COUNT = 60;
const MAX_LATER_PAGE_COUNT = 5;

export type PagingStatus = 'idle' | 'loading' | 'failed' | 'offline' | 'ended';

export interface LaterPages {
  pages: Board[] | undefined;
  status: PagingStatus;
  loadNextPage: () => void;
}

/** Loads the pages after `firstPage` on demand, and refreshes them after it. */
export function useLaterPages(
  selection: BoardSelection,
  firstPage: Board | undefined,
  firstPageTime: number,
): LaterPages {
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const firstPageCursor = firstPage?.nextCursor ?? null;
  const dataLayer = useDataLayer();
  const { data, hasNextPage, isFetching, isError, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: [
        'laterBoardPages',
        selection.stop.name,
        selection.direction,
        selection.mode,
      ],
      queryFn: async ({ pageParam }) => ({
        ...(await requestBoard(dataLayer, {
          ...selection,
          rowCount: LATER_PAGE_ROW_COUNT,
          cursor: pageParam ?? firstPageCursor,
        })),
        receivedAt: dataLayer.services.clock.getCurrentTime(),
      }),
      initialPageParam: null as string | null,
      getNextPageParam: (lastPage, allPages) =>
        allPages.length < MAX_LATER_PAGE_COUNT ? lastPage.nextCursor : null,
      gcTime: 0,
      enabled: false,
    });
  const pages = firstPageCursor === null ? undefined : data?.pages;
  const isOutdated = pages !== undefined && pages[0].receivedAt < firstPageTime;

  useEffect(() => {
    if (isOutdated && isVisible) {
      void refetch();
    }
  }, [firstPageTime, isOutdated, isVisible, refetch]);

  function getStatus(): PagingStatus {
    if (firstPageCursor === null || (pages !== undefined && !hasNextPage)) {
      return 'ended';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (isFetching) {
      return 'loading';
    }
    return isError ? 'failed' : 'idle';
  }

  return {
    pages,
    status: getStatus(),
    loadNextPage: () => fetchNextPage({ cancelRefetch: false }),
  };
}
