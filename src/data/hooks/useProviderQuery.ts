import { useQueries } from '@tanstack/react-query';
import { isRecent, MINUTE_MS } from '../../domain/time/time';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { getDataState, getLoadErrorKind, type DataState } from '../dataState';
import { createQueryOptions, type ProviderQuery } from '../providerQuery';
import { useDataLayer } from './DataLayerContext';
import { useExpiryTimer } from './useExpiryTimer';
import { useLoadState, type LoadState } from './useLoadState';

/** A response stays fresh this long after its refresh is due. */
const REFRESH_MARGIN_MS = MINUTE_MS;

export interface QueryResult<Value> {
  value: Value | undefined;
  dataState: DataState;
  error: Error | null;
}

export interface ScreenQuery<Value> extends ProviderQuery<Value> {
  /** False postpones the request; a cached response still shows. */
  isEnabled?: boolean;
}

/** Requests and renders only while the screen is visible and the device is online. */
export function useProviderQueries<Value>(
  queries: ScreenQuery<Value>[],
): QueryResult<Value>[] {
  const dataLayer = useDataLayer();
  const isOnline = useIsOnline();
  const results = useQueries({
    queries: queries.map(({ isEnabled = true, ...query }) => ({
      ...createQueryOptions(dataLayer, query),
      enabled: isEnabled && isOnline,
    })),
    subscribed: useIsScreenVisible(),
  });
  const getMaxAgeMs = (index: number): number =>
    queries[index].refreshIntervalMs + REFRESH_MARGIN_MS;
  const now = useExpiryTimer(
    results.flatMap(({ data }, index) =>
      data ? data.receivedAt + getMaxAgeMs(index) : [],
    ),
  );

  return results.map(({ data, error }, index) => ({
    value: data?.value,
    dataState: getDataState(
      data && {
        updatedAt: data.receivedAt,
        isFresh: isRecent(data.receivedAt, getMaxAgeMs(index), now),
      },
      getLoadErrorKind(error, isOnline),
    ),
    error,
  }));
}

export function useProviderQuery<Value>(
  query: ScreenQuery<Value>,
): Omit<QueryResult<Value>, 'dataState'> & { loadState: LoadState } {
  const [{ value, dataState, error }] = useProviderQueries([query]);
  return { value, error, loadState: useLoadState(dataState, [query.key]) };
}
