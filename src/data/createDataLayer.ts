import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import type { Services } from '../services/Services';
import { createUserDataStore } from '../store/userDataStore';
import { createBoardCache } from './boards/boardCache';
import { createBoardStore } from './boards/boardStore';
import type { DataLayer } from './DataLayer';
import { createLegUpdateStore } from './journeys/legUpdateStore';
import { storeCommuteUpdates } from './plans/commuteQuery';
import { createPlanRateLimiter } from './plans/planRateLimiter';
import { createResponseCache } from './responseCache';
import { createStopIdRepair } from './stopIdRepair';

/** An entry point calls this once, before any screen or background task starts. */
export function createDataLayer(services: Services): DataLayer {
  const { appStateMonitor, clock, networkMonitor } = services;
  const userDataStore = createUserDataStore(services);
  const { actions } = userDataStore.getState();
  const responseCache = createResponseCache(services);
  const legUpdateStore = createLegUpdateStore();
  const queryClient = new QueryClient({
    // The HTTP client retries. A paused request would block a background task.
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });

  focusManager.setFocused(appStateMonitor.isActive());
  appStateMonitor.addListener(isActive => focusManager.setFocused(isActive));
  networkMonitor.addListener(isOnline => onlineManager.setOnline(isOnline));

  queryClient.getQueryCache().subscribe(event => {
    const { queryKey, state, meta } = event.query;
    const isNewResponse =
      event.type === 'updated' && event.action.type === 'success';
    if (isNewResponse && meta?.cachePolicy) {
      responseCache.writeResponse(queryKey, state.data, meta.cachePolicy);
    }
  });

  const dataLayer: DataLayer = {
    services,
    userDataStore,
    queryClient,
    responseCache,
    boardStore: createBoardStore(
      createBoardCache(responseCache, userDataStore, clock),
      clock,
    ),
    legUpdateStore,
    stopIdRepair: createStopIdRepair(actions),
    planRateLimiter: createPlanRateLimiter(clock),
    hydration: responseCache.loadRecords().then(actions.waitForUpdates),
  };
  legUpdateStore.subscribe(({ updates }) => {
    void actions.storeLegUpdates(updates);
    storeCommuteUpdates(dataLayer);
  });
  return dataLayer;
}
