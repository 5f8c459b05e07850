import { SECOND_MS } from '../domain/time/time';
import type { Clock } from '../services/device';

/** The timeouts of three consecutive requests. */
const MAX_LOAD_DURATION_MS = 30 * SECOND_MS;

/** A suspended app reads a response when it resumes, which can be hours after `requestTime`. */
export function getResponseTime(clock: Clock, requestTime: number): number {
  return Math.min(clock.getCurrentTime(), requestTime + MAX_LOAD_DURATION_MS);
}
