import type { Services, Unsubscribe } from '../services';
import type { UserDataState, UserDataStore } from '../store';
import { pushWatchState } from './watch/pushWatchState';
import { buildWidgetConfiguration } from './widgets/buildWidgetConfiguration';
import { refreshInstalledWidgets } from './widgets/refreshWidgets';
import { storeConfiguration } from './widgets/widgetStore';

type SyncServices = Pick<
  Services,
  | 'travelProvider'
  | 'sharedStore'
  | 'watchChannel'
  | 'clock'
  | 'appStateMonitor'
>;

/**
 * Updates the widgets and the watch after hydration, when favourites or saved
 * journeys change, and when the app enters or leaves the foreground. A failed
 * update is logged; the next of these events repeats it.
 */
export function startCompanionSync(
  services: SyncServices,
  userDataStore: UserDataStore,
): Unsubscribe {
  async function updateWatch(): Promise<void> {
    try {
      await pushWatchState(services, userDataStore.getState);
    } catch (error) {
      console.warn('Sending the state to the watch failed', error);
    }
  }

  async function updateWidgetsAndWatch(): Promise<void> {
    const { hydrationStatus, favourites } = userDataStore.getState();
    // The empty lists of an unhydrated store would clear the widgets and the watch.
    if (hydrationStatus !== 'hydrated') {
      return;
    }
    try {
      const configuration = buildWidgetConfiguration(
        services.travelProvider,
        favourites,
      );
      const addedBoards = await storeConfiguration(services, configuration);
      // The watch receives the favourites without waiting for the network.
      await Promise.all([
        updateWatch(),
        refreshInstalledWidgets(services, addedBoards),
      ]);
    } catch (error) {
      console.warn('Updating the widget snapshot failed', error);
    }
    await updateWatch();
  }

  function handleStateChange(
    state: UserDataState,
    previous: UserDataState,
  ): void {
    if (state.favourites !== previous.favourites) {
      void updateWidgetsAndWatch();
    } else if (state.savedJourneys !== previous.savedJourneys) {
      void updateWatch();
    }
  }

  const subscriptions = [
    userDataStore.subscribe(handleStateChange),
    services.appStateMonitor.addListener(updateWidgetsAndWatch),
  ];
  void updateWidgetsAndWatch();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
