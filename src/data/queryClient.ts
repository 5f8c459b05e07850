import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import { DAY_MS, SECOND_MS } from '../domain/time/time';
import type { Services } from '../services/Services';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** True for a query whose data is shown after a restart or offline. */
      isPersisted?: boolean;
    };
  }
}

export const MAX_CACHE_AGE_MS = DAY_MS;
export const LIVE_REFETCH_INTERVAL_MS = 30 * SECOND_MS;

/** Creates a client that fetches only while the app is active and online. */
export function createQueryClient({
  networkMonitor,
  appStateMonitor,
}: Pick<Services, 'networkMonitor' | 'appStateMonitor'>): QueryClient {
  onlineManager.setEventListener(setOnline =>
    networkMonitor.addListener(setOnline),
  );
  focusManager.setEventListener(setFocused => {
    setFocused(appStateMonitor.isActive());
    return appStateMonitor.addListener(setFocused);
  });

  return new QueryClient({
    defaultOptions: {
      queries: {
        // A failure shows the retry button at once; polling retries by itself.
        retry: false,
        staleTime: 20 * SECOND_MS,
        gcTime: MAX_CACHE_AGE_MS,
      },
    },
  });
}
