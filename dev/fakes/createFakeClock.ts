import type { Clock } from '../../src/services';

/** Friday 09:58 in the Netherlands. */
export const DEFAULT_CLOCK_START_TIME = '2027-01-08T09:58:00+01:00';

export interface FakeClock extends Clock {
  /** Moves the clock forward without running any timer. */
  advanceTime(durationMs: number): void;
}

/** Starts at `startTime` (ISO 8601) and runs with `Date.now()`, which Jest can fake. */
export function createFakeClock(
  startTime: string = DEFAULT_CLOCK_START_TIME,
): FakeClock {
  let offsetMs = Date.parse(startTime) - Date.now();
  return {
    getCurrentTime: () => Date.now() + offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
