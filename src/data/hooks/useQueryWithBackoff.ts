import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { isRecent } from '../../domain/time/time';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorKind, type LoadErrorKind } from '../dataState';
import { fetchResponse } from '../providerQuery';
import { useDataLayer } from './DataLayerContext';
import { useExpiryTimer } from './useExpiryTimer';
import {
  useProviderQueries,
  type QueryResult,
  type ScreenQuery,
} from './useProviderQuery';

interface Backoff {
  queryHash: string;
  startTime: number;
}

interface BackoffQueryResult<Value> extends QueryResult<Value> {
  /** Resolves with the error of the request, or null after a success. */
  refreshData: () => Promise<LoadErrorKind | null>;
}

/** After an error, the query waits for `backoffMs`, a reconnection or `refreshData`. */
export function useQueryWithBackoff<Value>(
  query: ScreenQuery<Value>,
  backoffMs: number,
): BackoffQueryResult<Value> {
  const dataLayer = useDataLayer();
  const { clock } = dataLayer.services;
  const isOnline = useIsOnline();
  const [backoff, setBackoff] = useState<Backoff | null>(null);
  const now = useExpiryTimer(backoff ? [backoff.startTime + backoffMs] : []);
  const queryHash = hashKey(query.key);
  const isWaiting =
    backoff?.queryHash === queryHash &&
    isRecent(backoff.startTime, backoffMs, now);
  if (backoff && !isOnline) {
    setBackoff(null);
  }

  const backoffQuery: ScreenQuery<Value> = {
    ...query,
    isEnabled: !isWaiting && query.isEnabled,
    loadValue: context =>
      query.loadValue(context).catch(error => {
        setBackoff({ queryHash, startTime: clock.getCurrentTime() });
        throw error;
      }),
  };
  const [result] = useProviderQueries([backoffQuery]);

  function refreshData(): Promise<LoadErrorKind | null> {
    setBackoff(null);
    return fetchResponse(dataLayer, backoffQuery).then(
      () => null,
      getErrorKind,
    );
  }

  return { ...result, refreshData };
}
