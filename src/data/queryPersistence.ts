import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import type { Services } from '../services/Services';
import { MAX_CACHE_AGE_MS } from './queryClient';

const STORAGE_KEY = 'queryCache';
export const MAX_PERSISTED_QUERY_COUNT = 60;

/** Keeps the newest queries, without the errors of their latest refresh. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries
    .filter(
      ({ state }) => client.timestamp - state.dataUpdatedAt < MAX_CACHE_AGE_MS,
    )
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map(query => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Every cache event asks for a write of the whole cache; only new data gets one. */
function createPersister(storage: Services['storage']): Persister {
  const persister = createAsyncStoragePersister({
    storage,
    key: STORAGE_KEY,
    serialize: serializeClient,
  });
  let writtenRevision: string | null = null;
  return {
    ...persister,
    async persistClient(client) {
      const revision = client.clientState.queries
        .map(({ queryHash, state }) => queryHash + state.dataUpdatedAt)
        .join();
      if (revision !== writtenRevision) {
        writtenRevision = revision;
        await persister.persistClient(client);
      }
    },
  };
}

export function createPersistOptions({
  storage,
  appInfo,
}: Pick<
  Services,
  'storage' | 'appInfo'
>): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createPersister(storage),
    maxAge: MAX_CACHE_AGE_MS,
    // Domain types can change in any release, so each release has its own cache.
    buster: appInfo.version,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}
