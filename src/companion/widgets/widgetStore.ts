// The widgets' documents in the shared store.
import type { DataLayer } from '../../data/DataLayer';
import { createDisruptionsQuery } from '../../data/disruptions/disruptionsQuery';
import { getCachedResponse } from '../../data/providerQuery';
import type { Timestamped } from '../../data/responseCache';
import { isRecent, SECOND_MS } from '../../domain/time/time';
import type { Services, SharedStore } from '../../services';
import { createTaskQueue } from '../../store/createTaskQueue';
import { getCachedRows } from '../boardSource';
import {
  CONFIGURATION_KEY,
  MIN_REFRESH_INTERVAL_SECONDS,
  REFRESH_TIME_KEY,
  SNAPSHOT_KEY,
} from '../contract';
import {
  createFavouriteQuery,
  getBoardKey,
  type BoardQuery,
} from '../snapshot/boardQuery';
import {
  buildWidgetSnapshot,
  NO_RESULTS,
  type WidgetResults,
} from '../snapshot/buildWidgetSnapshot';
import { convertToEpochSeconds } from '../snapshot/payloadTime';
import type { SourceResult } from '../snapshot/sourceResult';
import type { WidgetSnapshot } from '../types';
import { buildWidgetConfiguration } from './buildWidgetConfiguration';
import { importExtensionResponses } from './importExtensionResponses';
import { parseConfiguration, parseSnapshot } from './parseDocuments';

const MIN_REFRESH_INTERVAL_MS = MIN_REFRESH_INTERVAL_SECONDS * SECOND_MS;

// The app and its background tasks share one runtime, so one queue orders all
// of their read-modify-write sequences.
const enqueueStoreUpdate = createTaskQueue();

export async function readSnapshot(
  sharedStore: SharedStore,
): Promise<WidgetSnapshot | null> {
  return parseSnapshot(await sharedStore.readItem(SNAPSHOT_KEY));
}

/** Gives a source without a result the response that a screen or the watch has just received. */
function addRecentResponses(
  dataLayer: DataLayer,
  queries: BoardQuery[],
  { boards, disruptions }: WidgetResults,
): WidgetResults {
  const now = dataLayer.services.clock.getCurrentTime();
  function selectRecent<Value>(
    response?: Timestamped<Value>,
  ): SourceResult<Value> {
    return response &&
      isRecent(response.receivedAt, MIN_REFRESH_INTERVAL_MS, now)
      ? { status: 'fulfilled', value: response }
      : undefined;
  }
  const disruptionsQuery = createDisruptionsQuery(dataLayer, 'active');
  return {
    boards: new Map(
      queries.map(query => {
        const key = getBoardKey(query);
        return [
          key,
          boards.get(key) ?? selectRecent(getCachedRows(dataLayer, query)),
        ];
      }),
    ),
    disruptions:
      disruptions ??
      selectRecent(getCachedResponse(dataLayer, disruptionsQuery)),
  };
}

/**
 * Stores the configuration and the snapshot for the current favourites, which can
 * be newer than the requests behind `results`. Returns the boards that are new.
 */
export function storeSnapshot(
  dataLayer: DataLayer,
  results: WidgetResults = NO_RESULTS,
): Promise<BoardQuery[]> {
  const { sharedStore, travelProvider, clock } = dataLayer.services;

  // Each write of the snapshot redraws the widgets, which the system limits.
  async function writeChangedDocument(
    key: string,
    document: unknown,
    previousJson: string | null,
  ): Promise<void> {
    const json = JSON.stringify(document);
    if (json !== previousJson) {
      await sharedStore.writeItem(key, json);
    }
  }

  return enqueueStoreUpdate(async () => {
    const configurationJson = await sharedStore.readItem(CONFIGURATION_KEY);
    const previousConfiguration = parseConfiguration(configurationJson);
    if (previousConfiguration) {
      await importExtensionResponses(dataLayer, previousConfiguration);
    }
    const userData = dataLayer.userDataStore.getState();
    const configuration = buildWidgetConfiguration(
      travelProvider,
      userData,
      clock.getCurrentTime(),
    );
    await writeChangedDocument(
      CONFIGURATION_KEY,
      configuration,
      configurationJson,
    );

    const queries = configuration.favourites.map(createFavouriteQuery);
    const snapshotJson = await sharedStore.readItem(SNAPSHOT_KEY);
    const previousSnapshot = parseSnapshot(snapshotJson);
    const snapshot = buildWidgetSnapshot({
      favourites: configuration.favourites,
      interests: userData,
      results: addRecentResponses(dataLayer, queries, results),
      previousSnapshot,
    });
    await writeChangedDocument(SNAPSHOT_KEY, snapshot, snapshotJson);

    const previousKeys = previousSnapshot?.boards.map(({ key }) => key) ?? [];
    return queries.filter(query => !previousKeys.includes(getBoardKey(query)));
  });
}

/** Records the start of a refresh and returns true, unless an automatic one is not due. */
export function claimRefresh(
  { sharedStore, clock }: Pick<Services, 'sharedStore' | 'clock'>,
  isManual: boolean,
): Promise<boolean> {
  return enqueueStoreUpdate(async () => {
    const refreshTime =
      Number(await sharedStore.readItem(REFRESH_TIME_KEY)) * SECOND_MS;
    const now = clock.getCurrentTime();
    if (!isManual && isRecent(refreshTime, MIN_REFRESH_INTERVAL_MS, now)) {
      return false;
    }
    await sharedStore.writeItem(
      REFRESH_TIME_KEY,
      String(convertToEpochSeconds(now)),
    );
    return true;
  });
}
