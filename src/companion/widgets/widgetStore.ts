// The widgets' documents in the shared store.
import type { Services, SharedStore } from '../../services';
import { createTaskQueue } from '../../store/createTaskQueue';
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
import type { WidgetConfiguration, WidgetSnapshot } from '../types';
import { parseConfiguration, parseSnapshot } from './parseDocuments';

// Swift and Kotlin use the same keys.
export const SNAPSHOT_KEY = 'widgetSnapshot';
const CONFIGURATION_KEY = 'widgetConfiguration';
const REFRESH_TIME_KEY = 'widgetRefreshEpochSeconds';

const MIN_REFRESH_INTERVAL_SECONDS = 300;

type StoreServices = Pick<Services, 'sharedStore' | 'clock'>;

// The app and its background tasks share one runtime, so one queue orders all
// of their read-modify-write sequences.
const enqueueStoreUpdate = createTaskQueue();

export async function readSnapshot(
  sharedStore: SharedStore,
): Promise<WidgetSnapshot | null> {
  return parseSnapshot(await sharedStore.readItem(SNAPSHOT_KEY));
}

async function readConfiguration(
  sharedStore: SharedStore,
): Promise<WidgetConfiguration | null> {
  return parseConfiguration(await sharedStore.readItem(CONFIGURATION_KEY));
}

async function rebuildSnapshot(
  { sharedStore, clock }: StoreServices,
  results: WidgetResults,
): Promise<void> {
  const configuration = await readConfiguration(sharedStore);
  const previousJson = await sharedStore.readItem(SNAPSHOT_KEY);
  const json = JSON.stringify(
    buildWidgetSnapshot({
      favourites: configuration?.favourites ?? [],
      results,
      previousSnapshot: parseSnapshot(previousJson),
      now: clock.getCurrentTime(),
    }),
  );
  // Each write redraws the widgets, which the system limits.
  if (json !== previousJson) {
    await sharedStore.writeItem(SNAPSHOT_KEY, json);
  }
}

/** Updates the snapshot without a request, and returns the boards new to it. */
export function storeConfiguration(
  services: StoreServices,
  configuration: WidgetConfiguration,
): Promise<BoardQuery[]> {
  const { sharedStore } = services;
  return enqueueStoreUpdate(async () => {
    const previousSnapshot = await readSnapshot(sharedStore);
    const previousKeys = new Set(
      previousSnapshot?.boards.map(({ key }) => key),
    );
    await sharedStore.writeItem(
      CONFIGURATION_KEY,
      JSON.stringify(configuration),
    );
    await rebuildSnapshot(services, NO_RESULTS);
    return configuration.favourites
      .map(createFavouriteQuery)
      .filter(query => !previousKeys.has(getBoardKey(query)));
  });
}

/** Applies `results` to the stored favourites, which can be newer than the requests. */
export function storeResults(
  services: StoreServices,
  results: WidgetResults,
): Promise<void> {
  return enqueueStoreUpdate(() => rebuildSnapshot(services, results));
}

/** Records the start of a due refresh and returns its boards; null when none is due. */
export function claimRefresh({
  sharedStore,
  clock,
}: StoreServices): Promise<BoardQuery[] | null> {
  return enqueueStoreUpdate(async () => {
    const configuration = await readConfiguration(sharedStore);
    const refreshSeconds = Number(await sharedStore.readItem(REFRESH_TIME_KEY));
    const nowSeconds = convertToEpochSeconds(clock.getCurrentTime());
    // The absolute value lets refreshes continue after the clock is set back.
    const elapsedSeconds = Math.abs(nowSeconds - refreshSeconds);
    if (
      configuration === null ||
      elapsedSeconds < MIN_REFRESH_INTERVAL_SECONDS
    ) {
      return null;
    }
    await sharedStore.writeItem(REFRESH_TIME_KEY, String(nowSeconds));
    return configuration.favourites.map(createFavouriteQuery);
  });
}
