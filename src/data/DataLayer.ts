import type { QueryClient } from '@tanstack/react-query';
import type { Services } from '../services/Services';
import type { UserDataStore } from '../store/userDataStore';
import type { BoardStore } from './boards/boardStore';
import type { LegUpdateStore } from './journeys/legUpdateStore';
import type { PlanRateLimiter } from './plans/planRateLimiter';
import type { ResponseCache } from './responseCache';
import type { StopIdRepair } from './stopIdRepair';

/** The one owner of data in a JavaScript runtime, shared by screens and background tasks. */
export interface DataLayer {
  services: Services;
  userDataStore: UserDataStore;
  queryClient: QueryClient;
  responseCache: ResponseCache;
  boardStore: BoardStore;
  legUpdateStore: LegUpdateStore;
  stopIdRepair: StopIdRepair;
  planRateLimiter: PlanRateLimiter;
  /** Resolves once the user data and the response cache are read from storage. */
  hydration: Promise<void>;
}
