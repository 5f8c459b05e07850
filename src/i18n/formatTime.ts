import {
  calculateDayOffset,
  calculateMinutesBetween,
  getClockTime,
  NIGHT_END_HOUR,
} from '../domain/time/time';
import { getLocalMoment } from '../domain/time/timeZone';
import { i18n } from './i18n';

const MAX_COUNTDOWN_MINUTES = 59;

// Read once, because returnObjects translates every element on each call.
const WEEKDAYS = i18n.t('time.weekdays', { returnObjects: true });
const MONTHS = i18n.t('time.months', { returnObjects: true });

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "09:04" */
export function formatClockTime(time: number): string {
  const { hour, minute } = getClockTime(time);
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

/** "vr 5 mrt" */
export function formatDate(time: number): string {
  const date = getLocalMoment(time);
  return `${WEEKDAYS[date.day()]} ${date.date()} ${MONTHS[date.month()]}`;
}

/** "gisteren", "vandaag", "morgen" or "vr 5 mrt" */
export function formatRelativeDay(time: number, now: number): string {
  switch (calculateDayOffset(time, now)) {
    case -1:
      return i18n.t('time.yesterday');
    case 0:
      return i18n.t('time.today');
    case 1:
      return i18n.t('time.tomorrow');
    default:
      return formatDate(time);
  }
}

/** Returns the day of `time`, or null when it is today or tomorrow before NIGHT_END_HOUR. */
export function formatDistantDay(time: number, now: number): string | null {
  const dayOffset = calculateDayOffset(time, now);
  const isBeforeNightEnd =
    dayOffset === 1 &&
    getClockTime(time).hour < NIGHT_END_HOUR &&
    getClockTime(now).hour >= NIGHT_END_HOUR;
  return dayOffset === 0 || isBeforeNightEnd
    ? null
    : formatRelativeDay(time, now);
}

/** "09:04" or "morgen 09:04" */
export function formatDayAndTime(time: number, now: number): string {
  const day = formatDistantDay(time, now);
  return day === null
    ? formatClockTime(time)
    : `${day} ${formatClockTime(time)}`;
}

/** "14 min", "1 u" or "1 u 14 min" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours < 1) {
    return i18n.t('time.minutes', { minutes: Math.max(0, totalMinutes) });
  }
  return minutes === 0
    ? i18n.t('time.hours', { hours })
    : i18n.t('time.hoursAndMinutes', { hours, minutes });
}

/** Returns the minutes until `time`, or null when a clock time is shown instead. */
export function getCountdownMinutes(time: number, now: number): number | null {
  const minutes = calculateMinutesBetween(now, time);
  return minutes < 0 || minutes > MAX_COUNTDOWN_MINUTES ? null : minutes;
}

/** "Nu", "6 min", "11:20" or "morgen 06:10" */
export function formatCountdown(time: number, now: number): string {
  const minutes = getCountdownMinutes(time, now);
  if (minutes === null) {
    return formatDayAndTime(time, now);
  }
  return minutes === 0 ? i18n.t('time.now') : formatDuration(minutes);
}

/** "om 11:20" or "morgen om 06:10" */
export function formatSpokenClockTime(time: number, now: number): string {
  const day = formatDistantDay(time, now);
  const clockTime = i18n.t('time.spokenAt', { time: formatClockTime(time) });
  return day === null ? clockTime : `${day} ${clockTime}`;
}

/** "nu", "over 6 minuten" or "om 11:20" */
export function formatSpokenCountdown(time: number, now: number): string {
  const minutes = getCountdownMinutes(time, now);
  if (minutes === null) {
    return formatSpokenClockTime(time, now);
  }
  return minutes === 0
    ? i18n.t('time.spokenNow')
    : i18n.t('time.spokenIn', { count: minutes });
}

/** "nu" for null, otherwise "vandaag om 09:00" */
export function formatPickedTime(time: number | null, now: number): string {
  return time === null
    ? i18n.t('time.spokenNow')
    : `${formatRelativeDay(time, now)} ${i18n.t('time.spokenAt', { time: formatClockTime(time) })}`;
}
