import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  createLaterPagesQueryOptions,
  type BoardPage,
  type BoardSelection,
} from '../../../data/boards/boardQueries';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useServices } from '../../../services';

export type PagingStatus = 'idle' | 'loading' | 'failed' | 'offline' | 'ended';

export interface LaterPages {
  pages: BoardPage[] | undefined;
  status: PagingStatus;
  loadNextPage: () => void;
}

/** Loads the pages after `firstPage` on demand, and refreshes them after it. */
export function useLaterPages(
  selection: BoardSelection,
  firstPage: BoardPage | undefined,
): LaterPages {
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const firstPageCursor = firstPage?.value.nextCursor ?? null;
  const firstPageTime = firstPage?.receivedAt ?? 0;
  const { data, hasNextPage, isFetching, isError, fetchNextPage, refetch } =
    useInfiniteQuery({
      ...createLaterPagesQueryOptions(
        useServices(),
        selection,
        firstPageCursor,
      ),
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
