import { isRecent, MINUTE_MS } from '../../domain/time/time';
import type { Clock } from '../../services/device';

/** A public server allows 20 plan requests a minute; the rest is for new searches. */
const MAX_REQUESTS_PER_MINUTE = 9;
const CHECK_INTERVAL_MS = 500;

/** Counts every plan request, and postpones those that the traveller did not ask for. */
export interface PlanRateLimiter {
  recordRequest(): void;
  hasCapacity(): boolean;
  /**
   * Calls `sendRequest` once there is capacity, after at least CHECK_INTERVAL_MS, so
   * a screen that closes at once sends none. Rejects when `signal` is aborted.
   */
  scheduleRequest<Result>(
    sendRequest: () => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result>;
}

export function createPlanRateLimiter(clock: Clock): PlanRateLimiter {
  let requestTimes: number[] = [];

  function listRecentTimes(): number[] {
    return requestTimes.filter(time =>
      isRecent(time, MINUTE_MS, clock.getCurrentTime()),
    );
  }

  function hasCapacity(): boolean {
    return listRecentTimes().length < MAX_REQUESTS_PER_MINUTE;
  }

  return {
    hasCapacity,
    recordRequest() {
      requestTimes = [...listRecentTimes(), clock.getCurrentTime()];
    },
    async scheduleRequest(sendRequest, signal) {
      do {
        await new Promise<void>(resolve =>
          setTimeout(resolve, CHECK_INTERVAL_MS),
        );
        if (signal?.aborted) {
          throw new Error('scheduleRequest: signal was aborted');
        }
      } while (!hasCapacity());
      return sendRequest();
    },
  };
}
