import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { LIVE_REFETCH_INTERVAL_MS, MAX_CACHE_AGE_MS } from '../queryClient';
import {
  createPersistOptions,
  MAX_PERSISTED_QUERY_COUNT,
} from '../queryPersistence';

let queryClient;

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = new QueryClient();
});

function fetchQuery(key, { isPersisted = true, queryFn = () => key } = {}) {
  jest.advanceTimersByTime(1);
  return queryClient.prefetchQuery({
    queryKey: [key],
    queryFn,
    meta: { isPersisted },
    gcTime: Infinity,
  });
}

async function getRestoredKeys(restoredVersion = '1') {
  const storage = createFakeStorage();
  const restoredClient = new QueryClient();
  await persistQueryClientSave({
    queryClient,
    ...createPersistOptions({ storage, appInfo: { version: '1' } }),
  });
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions({ storage, appInfo: { version: restoredVersion } }),
  });
  return restoredClient
    .getQueryCache()
    .getAll()
    .map(query => query.queryKey[0]);
}

test('only queries with isPersisted are restored', async () => {
  await fetchQuery('board');
  await fetchQuery('search', { isPersisted: false });
  expect(await getRestoredKeys()).toEqual(['board']);
});

test('a query whose latest refresh failed is restored', async () => {
  await fetchQuery('board');
  await fetchQuery('board', {
    queryFn: () => Promise.reject(new Error('Timeout')),
  });
  expect(await getRestoredKeys()).toEqual(['board']);
});

test('a query older than MAX_CACHE_AGE_MS is dropped', async () => {
  await fetchQuery('old');
  jest.advanceTimersByTime(MAX_CACHE_AGE_MS);
  await fetchQuery('new');
  expect(await getRestoredKeys()).toEqual(['new']);
});

test('the oldest query is dropped above MAX_PERSISTED_QUERY_COUNT', async () => {
  for (let index = 0; index <= MAX_PERSISTED_QUERY_COUNT; index++) {
    await fetchQuery(index);
  }
  expect(Math.min(...(await getRestoredKeys()))).toBe(1);
});

test('another app version restores nothing', async () => {
  await fetchQuery('board');
  expect(await getRestoredKeys('2')).toEqual([]);
});

test('a query without isPersisted causes no further write', async () => {
  const storage = createFakeStorage();
  const setItem = jest.spyOn(storage, 'setItem');
  const options = createPersistOptions({ storage, appInfo: { version: '1' } });
  await fetchQuery('board');
  await persistQueryClientSave({ queryClient, ...options });
  jest.advanceTimersByTime(LIVE_REFETCH_INTERVAL_MS);

  await fetchQuery('search', { isPersisted: false });
  await persistQueryClientSave({ queryClient, ...options });

  expect(setItem).toHaveBeenCalledTimes(1);
});
