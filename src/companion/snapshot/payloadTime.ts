// The text from this file is never relative to the current day, because a
// payload is drawn hours after it is built.
import {
  calculateDayOffset,
  createLocalTime,
  MINUTE_MS,
  SECOND_MS,
} from '../../domain/time/time';
import {
  formatClockTime,
  formatDate,
  formatDistantDay,
} from '../../i18n/formatTime';
import type { UpdateTime } from '../types';

// Longer than the 15 minutes between two background refreshes.
export const STALE_AGE_MS = 20 * MINUTE_MS;
const DAYS_PER_WEEK = 7;

export function convertToEpochSeconds(time: number): number {
  return Math.floor(time / SECOND_MS);
}

/** Splits "vr 5 mrt" into "vr" and "5 mrt". */
function formatDateParts(time: number): { weekday: string; date: string } {
  const [weekday, ...dateWords] = formatDate(time).split(' ');
  return { weekday, date: dateWords.join(' ') };
}

export function createUpdateTime(time: number): UpdateTime {
  const clockText = formatClockTime(time);
  const dayEndTime = createLocalTime(time, 1, { hour: 0, minute: 0 });
  return {
    epochSeconds: convertToEpochSeconds(time),
    staleEpochSeconds: convertToEpochSeconds(time + STALE_AGE_MS),
    dayEndEpochSeconds: convertToEpochSeconds(dayEndTime),
    clockText,
    datedText: `${formatDateParts(time).date} ${clockText}`,
  };
}

/** "vr 5 mrt 09:46" */
export function formatDateAndTime(time: number): string {
  return `${formatDate(time)} ${formatClockTime(time)}`;
}

/** Empty until NIGHT_END_HOUR of the next day, then "za ", and from DAYS_PER_WEEK days "za 13 mrt ". */
export function formatDayPrefix(time: number, now: number): string {
  if (time < now || formatDistantDay(time, now) === null) {
    return '';
  }
  return calculateDayOffset(time, now) < DAYS_PER_WEEK
    ? `${formatDateParts(time).weekday} `
    : `${formatDate(time)} `;
}
