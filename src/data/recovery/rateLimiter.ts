import { isRecent, MINUTE_MS } from '../../domain/time/time';
import type { Clock } from '../../services/device';

const CHECK_INTERVAL_MS = 500;

export interface RateLimiter {
  /**
   * Resolves when a request may be sent, after at least CHECK_INTERVAL_MS, so a
   * screen that closes at once sends none. Rejects when `signal` is aborted.
   */
  waitForSlot(signal?: AbortSignal): Promise<void>;
}

export function createRateLimiter(
  clock: Clock,
  maxCountPerMinute: number,
): RateLimiter {
  let requestTimes: number[] = [];
  return {
    async waitForSlot(signal) {
      do {
        await new Promise<void>(resolve =>
          setTimeout(resolve, CHECK_INTERVAL_MS),
        );
        if (signal?.aborted) {
          throw new Error('waitForSlot: signal was aborted');
        }
        requestTimes = requestTimes.filter(time =>
          isRecent(time, MINUTE_MS, clock.getCurrentTime()),
        );
      } while (requestTimes.length >= maxCountPerMinute);
      requestTimes.push(clock.getCurrentTime());
    },
  };
}
