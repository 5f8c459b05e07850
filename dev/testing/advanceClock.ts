import { act } from '@testing-library/react-native';
import { SECOND_MS } from '../../src/domain/time/time';

/** Covers the longest chain of effect, promise and zero-delay timer at start-up. */
const FLUSH_ROUND_COUNT = 5;

function advanceTimers(durationMs: number): Promise<void> {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

/** Renders the result of all work that needs no time: promises and zero-delay timers. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await advanceTimers(0);
  }
}

/**
 * Advances Jest's fake timers and with them the fake clock. React renders after
 * each second, so a timer that an effect schedules on the way also fires.
 */
export async function advanceClock(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SECOND_MS) {
    await advanceTimers(Math.min(SECOND_MS, durationMs - elapsedMs));
  }
  await flushUpdates();
}
