import type { DataLayer } from '../data/DataLayer';
import { fetchLiveJourney } from '../data/journeys/journeyQuery';
import { isJourneyPolled } from '../domain/guidance/guidance';
import type { UpdateTrigger } from './UpdateTrigger';
import { pushWatchState } from './watch/pushWatchState';
import { refreshWidgets } from './widgets/refreshWidgets';
import { storeSnapshot } from './widgets/widgetStore';

/** A failed step is logged, so that the other steps run. The next update repeats it. */
function logError(error: unknown): void {
  console.warn('Updating the widgets or the watch failed', error);
}

export function updateWatch(
  dataLayer: DataLayer,
  isForced: boolean = false,
): Promise<void> {
  return pushWatchState(dataLayer, isForced).catch(logError);
}

/** Resolves with true when the provider has answered for a journey. */
async function refreshSavedJourneys(dataLayer: DataLayer): Promise<boolean> {
  const now = dataLayer.services.clock.getCurrentTime();
  const results = await Promise.allSettled(
    dataLayer.userDataStore
      .getState()
      .savedJourneys.filter(journey => isJourneyPolled(journey, now))
      .map(journey => fetchLiveJourney(dataLayer, journey)),
  );
  return results.some(({ status }) => status === 'fulfilled');
}

/** Brings the widgets and the watch up to date. Never rejects, as a headless task requires. */
export async function updateCompanions(
  dataLayer: DataLayer,
  trigger: UpdateTrigger,
): Promise<void> {
  await dataLayer.hydration;
  // The empty lists of an unreadable store would clear the widgets and the watch.
  if (dataLayer.userDataStore.getState().hydrationStatus !== 'hydrated') {
    return;
  }
  const addedBoards = await storeSnapshot(dataLayer).catch(logError);
  const isAppOpen = trigger === 'app' || trigger === 'resume';
  const [hasRefreshedJourney] = await Promise.all([
    // The open app refreshes the journeys that it shows.
    !isAppOpen && refreshSavedJourneys(dataLayer),
    // A traveller who is waiting gets the stored data before any response.
    (isAppOpen || trigger === 'watch') &&
      updateWatch(dataLayer, trigger === 'watch'),
    trigger !== 'resume' &&
      addedBoards &&
      refreshWidgets(dataLayer, trigger, addedBoards).catch(logError),
  ]);
  // A refreshed journey forces a push, since its update time has changed.
  await updateWatch(dataLayer, hasRefreshedJourney);
}
