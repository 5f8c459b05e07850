import {
  getNextLocalTime,
  HOUR_MS,
  MINUTE_MS,
  NIGHT_END_HOUR,
} from '../time/time';
import type { Leg } from '../types';
import { getLegArrivalTime, getLegDepartureTime } from './leg';

/** Hourly night trains are not a gap. */
const MIN_NIGHT_GAP_MS = 2 * HOUR_MS;
/** The first journey of the morning can start this long before NIGHT_END_HOUR. */
const MAX_EARLY_START_MS = HOUR_MS;

/** Returns the first NIGHT_END_HOUR at or after `time`. */
export function getNightEndTime(time: number): number {
  return getNextLocalTime(time, { hour: NIGHT_END_HOUR, minute: 0 });
}

/** Reports whether the service stops for the night between two consecutive departures. */
export function isNightGap(earlierTime: number, laterTime: number): boolean {
  return (
    laterTime - earlierTime >= MIN_NIGHT_GAP_MS &&
    laterTime >= getNightEndTime(earlierTime) - MAX_EARLY_START_MS
  );
}

/** Returns the total wait of a journey that waits at least MIN_NIGHT_GAP_MS overnight; otherwise 0. */
export function getOvernightWaitMinutes(legs: Leg[]): number {
  const waitMs = legs
    .slice(1)
    .reduce(
      (total, leg, index) =>
        total + getLegDepartureTime(leg) - getLegArrivalTime(legs[index]),
      0,
    );
  const isOvernight = isNightGap(
    getLegDepartureTime(legs[0]),
    getLegArrivalTime(legs[legs.length - 1]),
  );
  return isOvernight && waitMs >= MIN_NIGHT_GAP_MS ? waitMs / MINUTE_MS : 0;
}
