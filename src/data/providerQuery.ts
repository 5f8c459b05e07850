import {
  QueryObserver,
  type Query,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { DAY_MS, isRecent, SECOND_MS } from '../domain/time/time';
import type { DataLayer } from './DataLayer';
import { getErrorKind } from './dataState';
import { getResponseTime } from './getResponseTime';
import type { CachePolicy, ResponseKey, Timestamped } from './responseCache';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { cachePolicy?: CachePolicy<unknown> };
  }
}

export const LIVE_REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** One provider request with its refresh and cache policy, for screens and background tasks alike. */
export interface ProviderQuery<Value> {
  key: ResponseKey;
  loadValue: (context: {
    /** Set when `isAbortable` is true. */
    signal: AbortSignal | undefined;
    previousValue: Value | undefined;
  }) => Promise<Value>;
  /** A response of this age is requested again when it is next needed. */
  refreshIntervalMs: number;
  /** True repeats the request at that interval while a screen shows it. */
  isPolled?: boolean;
  /** True aborts the request once no screen or other caller waits for it. */
  isAbortable?: boolean;
  /** Keeps the response across restarts. */
  cachePolicy?: CachePolicy<Value>;
}

function getRefetchDelayMs<Value>(
  { refreshIntervalMs, isPolled = false }: ProviderQuery<Value>,
  { data, error }: Query<Timestamped<Value>>['state'],
  now: number,
): number | false {
  const errorKind = error && getErrorKind(error);
  if (errorKind === 'network' || errorKind === 'server') {
    return Math.min(refreshIntervalMs, LIVE_REFRESH_INTERVAL_MS);
  }
  const lastTime = data && !error ? data.receivedAt : now;
  const dueTime = isRecent(lastTime, refreshIntervalMs, now)
    ? lastTime + refreshIntervalMs
    : now;
  return isPolled && Math.max(SECOND_MS, dueTime - now);
}

export function createQueryOptions<Value>(
  { services: { clock }, responseCache }: DataLayer,
  query: ProviderQuery<Value>,
): UseQueryOptions<Timestamped<Value>> {
  const { key, loadValue, refreshIntervalMs, isAbortable, cachePolicy } = query;
  return {
    queryKey: key,
    async queryFn(context) {
      const requestTime = clock.getCurrentTime();
      const value = await loadValue({
        // Reading `context.signal` is what makes TanStack Query abort.
        signal: isAbortable ? context.signal : undefined,
        previousValue:
          context.client.getQueryData<Timestamped<Value>>(key)?.value,
      });
      return { value, receivedAt: getResponseTime(clock, requestTime) };
    },
    initialData: () =>
      cachePolicy && responseCache.readResponse(key, cachePolicy.schema),
    // A finite staleTime would keep a response fresh after the clock is set back.
    staleTime: ({ state: { data } }) =>
      data &&
      isRecent(data.receivedAt, refreshIntervalMs, clock.getCurrentTime())
        ? Infinity
        : -Infinity,
    refetchInterval: ({ state }) =>
      getRefetchDelayMs(query, state, clock.getCurrentTime()),
    gcTime: DAY_MS,
    meta: { cachePolicy },
  };
}

/** Returns the latest response, of any age, without a request. */
export function getCachedResponse<Value>(
  { queryClient, responseCache }: DataLayer,
  { key, cachePolicy }: ProviderQuery<Value>,
): Timestamped<Value> | undefined {
  return (
    queryClient.getQueryData<Timestamped<Value>>(key) ??
    (cachePolicy && responseCache.readResponse(key, cachePolicy.schema))
  );
}

/** Sends no request while the latest response is younger than `refreshIntervalMs`. */
export async function fetchResponse<Value>(
  dataLayer: DataLayer,
  query: ProviderQuery<Value>,
): Promise<Timestamped<Value>> {
  await dataLayer.hydration;
  const { queryClient } = dataLayer;
  const options = createQueryOptions(dataLayer, query);
  // With this observer, a screen that closes does not abort the shared request.
  const unsubscribe = new QueryObserver(queryClient, options).subscribe(
    () => {},
  );
  return queryClient.query(options).finally(unsubscribe);
}

/** Adds a response that another process received, so only its time gives its order. */
export function importResponse<Value>(
  dataLayer: DataLayer,
  query: ProviderQuery<Value>,
  response: Timestamped<Value>,
): void {
  const { key, cachePolicy } = query;
  const cachedTime = getCachedResponse(dataLayer, query)?.receivedAt ?? 0;
  if (response.receivedAt <= cachedTime) {
    return;
  }
  dataLayer.queryClient.setQueryData(key, response);
  if (cachePolicy) {
    dataLayer.responseCache.writeResponse(key, response, cachePolicy);
  }
}

/** Deletes the responses whose key starts with `group`, in memory and in storage. */
export function clearResponses(
  { queryClient, responseCache }: DataLayer,
  group: string,
): void {
  responseCache.removeGroup(group);
  queryClient.removeQueries({ queryKey: [group] });
}
