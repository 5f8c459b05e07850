import type { Services, WatchChannel } from '../../services';
import { createTaskQueue } from '../../store/createTaskQueue';
import {
  buildWidgetSnapshot,
  NO_RESULTS,
} from '../snapshot/buildWidgetSnapshot';
import type { WatchState } from '../types';
import { readSnapshot } from '../widgets/widgetStore';
import { buildWatchState, type WatchUserData } from './buildWatchState';
import { serializePayload } from './payloadSize';

// Shared by the app and its background tasks, so that an older state never
// follows a newer one and neither repeats the other's push.
const enqueuePush = createTaskQueue();
const sentContentByChannel = new WeakMap<WatchChannel, string>();

/** Omits the times that change with each push and each poll of a saved journey. */
function serializeContent({
  favourites,
  journeys,
  snapshot,
}: WatchState): string {
  return JSON.stringify([
    favourites,
    journeys.map(journey => ({ ...journey, updatedAt: null })),
    snapshot,
  ]);
}

/** Sends the state when its content has changed, or when `isForced`. */
export function pushWatchState(
  services: Pick<Services, 'watchChannel' | 'sharedStore' | 'clock'>,
  readUserData: () => WatchUserData | Promise<WatchUserData>,
  { isForced } = { isForced: false },
): Promise<void> {
  const { watchChannel, sharedStore, clock } = services;
  return enqueuePush(async () => {
    const now = clock.getCurrentTime();
    const snapshot =
      (await readSnapshot(sharedStore)) ??
      buildWidgetSnapshot({
        favourites: [],
        results: NO_RESULTS,
        previousSnapshot: null,
        now,
      });
    const state = buildWatchState(await readUserData(), snapshot, now);
    const content = serializeContent(state);
    if (isForced || content !== sentContentByChannel.get(watchChannel)) {
      await watchChannel.sendState(serializePayload(state));
      sentContentByChannel.set(watchChannel, content);
    }
  });
}
