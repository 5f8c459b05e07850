import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { isRecent } from '../../domain/time/time';
import { useIsOnline } from '../../hooks/useIsOnline';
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

/** After an error, the query waits for `backoffMs`, a reconnection or `retryRequest`. */
export function useQueryWithBackoff<Value>(
  query: ScreenQuery<Value>,
  backoffMs: number,
): QueryResult<Value> & { retryRequest: () => void } {
  const { clock } = useDataLayer().services;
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

  const [result] = useProviderQueries([
    {
      ...query,
      isEnabled: !isWaiting && query.isEnabled,
      loadValue: context =>
        query.loadValue(context).catch(error => {
          setBackoff({ queryHash, startTime: clock.getCurrentTime() });
          throw error;
        }),
    },
  ]);
  return { ...result, retryRequest: () => setBackoff(null) };
}
