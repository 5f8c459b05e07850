import { useCallback, useMemo, useState } from 'react';
import {
  ProviderError,
  type ProviderErrorKind,
} from '../services/ProviderError';
import { MINUTE_MS } from '../domain/time/time';
import { useIsOnline } from './useIsOnline';

const MAX_LIVE_DATA_AGE_MS = 1.5 * MINUTE_MS;

export type LoadErrorKind = ProviderErrorKind | 'offline';

/** What ProviderContent needs to choose between loading, failure and content. */
export interface LoadState {
  /** The time of the data on screen; null while there is none. */
  updatedAt: number | null;
  errorKind: LoadErrorKind | null;
  /** True during a refresh that the traveller started, not during polling. */
  isRefreshing: boolean;
  refreshData: () => void;
}

interface RefetchableQuery {
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function getLoadErrorKind(
  error: Error | null,
  isOnline: boolean,
): LoadErrorKind | null {
  if (error instanceof ProviderError && error.kind === 'notConfigured') {
    return error.kind;
  }
  if (!isOnline) {
    return 'offline';
  }
  if (error === null) {
    return null;
  }
  return error instanceof ProviderError ? error.kind : 'invalidResponse';
}

/** Reports whether the data is recent enough to carry the live mark. */
export function isDataFresh(
  { updatedAt, errorKind }: LoadState,
  now: number,
): boolean {
  return (
    errorKind === null &&
    updatedAt !== null &&
    now - updatedAt < MAX_LIVE_DATA_AGE_MS
  );
}

export function useLoadState(
  { error, refetch }: RefetchableQuery,
  updatedAt: number | undefined,
): LoadState {
  const isOnline = useIsOnline();
  const [isRefetching, setIsRefetching] = useState(false);

  const refreshData = useCallback(async () => {
    setIsRefetching(true);
    await refetch();
    setIsRefetching(false);
  }, [refetch]);

  return useMemo(
    () => ({
      updatedAt: updatedAt ?? null,
      errorKind: getLoadErrorKind(error, isOnline),
      // Offline, a refetch stays paused until the connection returns.
      isRefreshing: isRefetching && isOnline,
      refreshData,
    }),
    [error, isOnline, isRefetching, refreshData, updatedAt],
  );
}
