import type { TimeRange } from '../domain/disruptions/disruptions';
import {
  calculateDayOffset,
  DAY_MS,
  getClockTime,
  HOUR_MS,
} from '../domain/time/time';
import { getLocalMoment } from '../domain/time/timeZone';
import { joinCaptionParts } from './formatText';
import { formatClockTime, formatDate, formatRelativeDay } from './formatTime';
import { i18n } from './i18n';

const MAX_DAY_OFFSET_WITHOUT_YEAR = 180;
// Minutes since midnight. A period from the first to the last trains covers the day.
const FIRST_TRAIN_MINUTES = 5 * 60;
const EVENING_MINUTES = 18 * 60;
const LAST_TRAIN_MINUTES = 23 * 60 + 30;

function getDayMinutes(time: number): number {
  const { hour, minute } = getClockTime(time);
  return hour * 60 + minute;
}

/** Works can last for years, so a distant date includes its year. */
function formatWorksDate(time: number, now: number): string {
  return Math.abs(calculateDayOffset(time, now)) > MAX_DAY_OFFSET_WITHOUT_YEAR
    ? `${formatDate(time)} ${getLocalMoment(time).year()}`
    : formatDate(time);
}

/** "za 9 jan 22:00" */
export function formatDatedTime(time: number, now: number): string {
  return `${formatWorksDate(time, now)} ${formatClockTime(time)}`;
}

/** "vanavond", "vannacht", "morgen" or "za 9 jan" */
function formatDay(time: number, now: number): string {
  const dayOffset = calculateDayOffset(time, now);
  const nightDayOffset = getDayMinutes(now) < FIRST_TRAIN_MINUTES ? 0 : 1;
  const minutes = getDayMinutes(time);
  if (dayOffset === 0 && minutes >= EVENING_MINUTES) {
    return i18n.t('disruptions.period.thisEvening');
  }
  if (dayOffset === nightDayOffset && minutes < FIRST_TRAIN_MINUTES) {
    return i18n.t('disruptions.period.tonight');
  }
  return Math.abs(dayOffset) <= 1
    ? formatRelativeDay(time, now)
    : formatWorksDate(time, now);
}

/** "11:30" today, otherwise "vannacht 02:00" or "za 9 jan 22:00" */
export function formatRelativeTime(time: number, now: number): string {
  return calculateDayOffset(time, now) === 0
    ? formatClockTime(time)
    : `${formatDay(time, now)} ${formatClockTime(time)}`;
}

function formatHours({ startTime, endTime }: TimeRange): string {
  return `${formatClockTime(startTime)} – ${formatClockTime(endTime)}`;
}

/** "za 9 jan", "za 9 en zo 10 jan" or "ma 25 jan t/m do 4 feb" */
function formatDates(firstDay: number, lastDay: number, now: number): string {
  const dayOffset = calculateDayOffset(lastDay, firstDay);
  const end = formatWorksDate(lastDay, now);
  const start = getLocalMoment(firstDay).isSame(lastDay, 'month')
    ? formatDate(firstDay).replace(/ \S+$/, '')
    : formatWorksDate(firstDay, now);
  const form = dayOffset === 1 ? 'twoDays' : 'throughDay';
  return dayOffset === 0
    ? end
    : i18n.t(`disruptions.period.${form}`, { start, end });
}

/** Returns a time on the last day of a period that ends after that day's last trains. */
function findLastWholeDay(endTime: number): number | null {
  const minutes = getDayMinutes(endTime);
  if (minutes <= FIRST_TRAIN_MINUTES) {
    return endTime - 12 * HOUR_MS;
  }
  return minutes >= LAST_TRAIN_MINUTES ? endTime : null;
}

export function formatLastDay(endTime: number, now: number): string {
  return formatWorksDate(findLastWholeDay(endTime) ?? endTime, now);
}

function formatOpenPeriod(time: string, hasStarted: boolean): string {
  return joinCaptionParts([
    i18n.t(`disruptions.period.${hasStarted ? 'since' : 'from'}`, { time }),
    i18n.t('disruptions.period.unknownEnd'),
  ]);
}

function formatSinglePeriod(period: TimeRange, now: number): string {
  const { startTime, endTime } = period;
  const hasStarted = startTime <= now;
  if (endTime === Infinity) {
    return formatOpenPeriod(formatRelativeTime(startTime, now), hasStarted);
  }
  const lastDay = findLastWholeDay(endTime);
  const startsWithDay = getDayMinutes(startTime) <= FIRST_TRAIN_MINUTES;
  const isShort = endTime - Math.max(startTime, now) < DAY_MS;
  if (!hasStarted && startsWithDay && lastDay !== null && lastDay > startTime) {
    return formatDates(startTime, lastDay, now);
  }
  if (!hasStarted && isShort) {
    return `${formatDay(startTime, now)} ${formatHours(period)}`;
  }
  const start = hasStarted
    ? i18n.t('disruptions.period.now')
    : `${formatDay(startTime, now)} ${formatClockTime(startTime)}`;
  return lastDay === null || isShort
    ? i18n.t('disruptions.period.untilTime', {
        start,
        end: formatRelativeTime(endTime, now),
      })
    : i18n.t('disruptions.period.throughDay', {
        start,
        end: formatWorksDate(lastDay, now),
      });
}

/** Reports whether two or more periods have equal hours on consecutive days. */
function isDaily(periods: TimeRange[]): boolean {
  const [first] = periods;
  return (
    periods.length > 1 &&
    periods.every(
      (period, index) =>
        period.endTime - period.startTime < DAY_MS &&
        calculateDayOffset(period.startTime, first.startTime) === index &&
        formatHours(period) === formatHours(first),
    )
  );
}

function formatDailyPeriods(periods: TimeRange[], now: number): string {
  const hours = formatHours(periods[0]);
  const lastDay = periods[periods.length - 1].startTime;
  return [
    formatDates(periods[0].startTime, lastDay, now),
    periods.length > 2
      ? i18n.t('disruptions.period.everyDay', { hours })
      : hours,
  ].join(', ');
}

/** Returns lines such as "za 9 en zo 10 jan" or "vanavond en morgen, 22:00 – 02:00". */
export function listShortPeriods(periods: TimeRange[], now: number): string[] {
  if (!isDaily(periods)) {
    return periods.map(period => formatSinglePeriod(period, now));
  }
  const [first] = periods;
  if (periods.length > 2 || calculateDayOffset(first.startTime, now) !== 0) {
    return [formatDailyPeriods(periods, now)];
  }
  const days = i18n.t('disruptions.period.twoDays', {
    start: formatDay(first.startTime, now),
    end: i18n.t('time.tomorrow'),
  });
  return [`${days}, ${formatHours(first)}`];
}

/** Returns lines such as "za 16 jan 04:00 tot ma 18 jan 02:00", without relative days. */
export function listExactPeriods(periods: TimeRange[], now: number): string[] {
  if (isDaily(periods)) {
    return [formatDailyPeriods(periods, now)];
  }
  return periods.map(({ startTime, endTime }) => {
    const start = formatDatedTime(startTime, now);
    if (endTime === Infinity) {
      return formatOpenPeriod(start, startTime <= now);
    }
    const end =
      calculateDayOffset(endTime, startTime) === 0
        ? formatClockTime(endTime)
        : formatDatedTime(endTime, now);
    return i18n.t('disruptions.period.untilTime', { start, end });
  });
}
