import { hashKey, type Query } from '@tanstack/react-query';
import { useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  getLoadErrorKind,
  type DataState,
  type LoadErrorKind,
} from '../dataState';
import type { ResponseKey } from '../responseCache';
import { useDataLayer } from './DataLayerContext';

export { hasData, type DataState, type LoadErrorKind } from '../dataState';

export type LoadState = DataState & {
  /** True during a refresh that the traveller started, not during polling. */
  isRefreshing: boolean;
  /** Resolves with the error of the refresh, or null after a success. */
  refreshData: () => Promise<LoadErrorKind | null>;
};

/** Adds a refresh of `keys`, and of every other failed or stale query on screen. */
export function useLoadState(state: DataState, keys: ResponseKey[]): LoadState {
  const { queryClient } = useDataLayer();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<LoadErrorKind | null> {
    if (!isOnline) {
      return 'offline';
    }
    const isOwnQuery = (query: Query): boolean =>
      keys.some(key => hashKey(key) === query.queryHash);
    setIsRefreshing(true);
    await queryClient.refetchQueries(
      {
        type: 'active',
        predicate: query => isOwnQuery(query) || query.isStale(),
      },
      { cancelRefetch: false },
    );
    setIsRefreshing(false);
    const errors = queryClient
      .getQueryCache()
      .findAll({ predicate: isOwnQuery })
      .flatMap(query => query.state.error ?? []);
    return getLoadErrorKind(errors.at(0) ?? null, isOnline);
  }

  return { ...state, isRefreshing, refreshData };
}
