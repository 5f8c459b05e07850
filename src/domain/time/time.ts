// A `time` or `now` of type number is in epoch milliseconds; a string is ISO 8601.
import { getLocalMoment, getUtcOffsetMinutes } from './timeZone';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Real-time data older than this is no longer shown as live. */
export const MAX_LIVE_AGE_MS = 90 * SECOND_MS;

/** An earlier clock time belongs to the evening before. */
export const NIGHT_END_HOUR = 4;

export interface ClockTime {
  hour: number;
  minute: number;
}

/** Shifts `time` so that its UTC fields read as Dutch local time. */
function shiftToLocalTime(time: number): number {
  return time + getUtcOffsetMinutes(time) * MINUTE_MS;
}

export function formatIsoTime(time: number): string {
  return new Date(time).toISOString();
}

export function shiftIsoTime(isoTime: string, offsetMs: number): string {
  return formatIsoTime(Date.parse(isoTime) + offsetMs);
}

export function getClockTime(time: number): ClockTime {
  const localDate = new Date(shiftToLocalTime(time));
  return { hour: localDate.getUTCHours(), minute: localDate.getUTCMinutes() };
}

/** Returns the Dutch calendar days from `now` to `time`: 0 is today, 1 tomorrow. */
export function calculateDayOffset(time: number, now: number): number {
  return (
    Math.floor(shiftToLocalTime(time) / DAY_MS) -
    Math.floor(shiftToLocalTime(now) / DAY_MS)
  );
}

/** Returns the instant of a Dutch clock time, `dayOffset` calendar days from `now`. */
export function createLocalTime(
  now: number,
  dayOffset: number,
  clockTime: ClockTime,
): number {
  return getLocalMoment(now)
    .startOf('day')
    .add(dayOffset, 'days')
    .set(clockTime)
    .valueOf();
}

/** Returns the first instant at or after `now` that has a Dutch clock time. */
export function getNextLocalTime(now: number, clockTime: ClockTime): number {
  const time = createLocalTime(now, 0, clockTime);
  return time >= now ? time : createLocalTime(now, 1, clockTime);
}

export function truncateToMinute(time: number): number {
  return Math.floor(time / MINUTE_MS) * MINUTE_MS;
}

/** Returns the difference between the two clock minutes, ignoring seconds. */
export function calculateMinutesBetween(
  startTime: number,
  endTime: number,
): number {
  return (truncateToMinute(endTime) - truncateToMinute(startTime)) / MINUTE_MS;
}

export function calculateDelayMinutes(
  plannedTime: string,
  expectedTime: string | null,
): number {
  if (expectedTime === null) {
    return 0;
  }
  const delayMs = Date.parse(expectedTime) - Date.parse(plannedTime);
  // Math.round returns -0 for a small negative delay.
  return Math.round(delayMs / MINUTE_MS) || 0;
}

/**
 * Returns the time used for sorting, countdowns and display: the planned time
 * plus the rounded delay, so that "10:00 +4" is always followed by "10:04".
 */
export function getEffectiveTime(
  plannedTime: string,
  expectedTime: string | null,
): number {
  const delayMinutes = calculateDelayMinutes(plannedTime, expectedTime);
  return Date.parse(plannedTime) + delayMinutes * MINUTE_MS;
}

/**
 * Returns the time for a text with room for only one: the planned time, which
 * "+N" follows, or the expected time of an early vehicle.
 */
export function getDisplayedTime(
  plannedTime: string,
  expectedTime: string | null,
): number {
  return Math.min(
    Date.parse(plannedTime),
    getEffectiveTime(plannedTime, expectedTime),
  );
}

/** An event reads "Nu" during its clock minute and expires when that minute ends. */
export function getExpiryTime(time: number): number {
  return truncateToMinute(time) + MINUTE_MS;
}

/** A `time` after `now` was read before the clock was set back, so its age is unknown. */
export function isRecent(time: number, maxAgeMs: number, now: number): boolean {
  return time <= now && now - time < maxAgeMs;
}
