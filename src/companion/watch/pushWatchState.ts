import type { DataLayer } from '../../data/DataLayer';
import type { WatchChannel } from '../../services';
import { createTaskQueue } from '../../store/createTaskQueue';
import {
  buildWidgetSnapshot,
  NO_RESULTS,
} from '../snapshot/buildWidgetSnapshot';
import type { WatchState } from '../types';
import { readSnapshot } from '../widgets/widgetStore';
import { buildGlanceConfiguration } from './buildGlanceConfiguration';
import { buildWatchState } from './buildWatchState';
import { serializePayload } from './payloadSize';

// Shared by the app and its background tasks, so that an older state never
// follows a newer one and neither repeats the other's push.
const enqueuePush = createTaskQueue();
const sentContentByChannel = new WeakMap<WatchChannel, string>();

/** Omits the times that change with each push and each poll of a saved journey. */
function serializeContent(state: WatchState): string {
  const journeys = state.journeys.map(journey => ({
    ...journey,
    updatedAt: null,
  }));
  return JSON.stringify({ ...state, updatedAt: null, journeys });
}

/** Sends the state when its content has changed, or when `isForced`. */
export function pushWatchState(
  { services, userDataStore }: DataLayer,
  isForced: boolean,
): Promise<void> {
  const { watchChannel, sharedStore, travelProvider, clock } = services;
  return enqueuePush(async () => {
    const storedSnapshot = await readSnapshot(sharedStore);
    const userData = userDataStore.getState();
    const snapshot =
      storedSnapshot ??
      buildWidgetSnapshot({
        favourites: [],
        interests: userData,
        results: NO_RESULTS,
        previousSnapshot: null,
      });
    const state = buildWatchState(
      userData,
      snapshot,
      buildGlanceConfiguration(travelProvider, userData.favourites),
      clock.getCurrentTime(),
    );
    const content = serializeContent(state);
    if (isForced || content !== sentContentByChannel.get(watchChannel)) {
      await watchChannel.sendState(serializePayload(state));
      sentContentByChannel.set(watchChannel, content);
    }
  });
}
