import { getNextLocalTime, HOUR_MS, NIGHT_END_HOUR } from '../time/time';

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
