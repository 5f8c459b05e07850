import type { DataLayer } from '../data/DataLayer';
import type { Unsubscribe } from '../services';
import { updateCompanions, updateWatch } from './updateCompanions';

/**
 * Updates the widgets and the watch after hydration, when favourites or saved
 * journeys change, and when the app enters or leaves the foreground.
 */
export function startCompanionSync(dataLayer: DataLayer): Unsubscribe {
  const { userDataStore, services } = dataLayer;
  const startUpdate = (): void => void updateCompanions(dataLayer, 'app');

  const subscriptions = [
    userDataStore.subscribe((state, previousState) => {
      if (state.favourites !== previousState.favourites) {
        startUpdate();
      } else if (state.savedJourneys !== previousState.savedJourneys) {
        void updateWatch(dataLayer);
      }
    }),
    services.appStateMonitor.addListener(
      isActive => void updateCompanions(dataLayer, isActive ? 'resume' : 'app'),
    ),
  ];
  // A pending hydration starts the first update through the subscription.
  if (userDataStore.getState().hydrationStatus === 'hydrated') {
    startUpdate();
  }
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
