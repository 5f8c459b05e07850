import { calculateDayOffset } from '../domain/time/time';
import { getLocalMoment } from '../domain/time/timeZone';
import type { Disruption } from '../domain/types';
import { capitalizeFirstLetter } from '../domain/search/text';
import { joinCaptionParts } from './formatText';
import { formatClockTime, formatRelativeDay } from './formatTime';
import { i18n } from './i18n';

const MAX_DAY_OFFSET_WITHOUT_YEAR = 180;

type TimeFormatter = (time: number, now: number) => string;

/** Works can last for years, so a distant day includes its year. */
function formatWorksDay(time: number, now: number): string {
  const day = formatRelativeDay(time, now);
  const isDistant =
    Math.abs(calculateDayOffset(time, now)) > MAX_DAY_OFFSET_WITHOUT_YEAR;
  return isDistant ? `${day} ${getLocalMoment(time).year()}` : day;
}

function formatWorksTime(time: number, now: number): string {
  return `${formatWorksDay(time, now)} ${formatClockTime(time)}`;
}

/** Names the coming night too, or "Sinds 03:29 · tot ongeveer 02:00" would run backwards. */
function formatDisruptionTime(time: number, now: number): string {
  return calculateDayOffset(time, now) === 0
    ? formatClockTime(time)
    : formatWorksTime(time, now);
}

function formatOpenPeriod(
  startTime: number,
  endTime: number | null,
  now: number,
  formatTime: TimeFormatter,
): string {
  const start = formatTime(startTime, now);
  return joinCaptionParts([
    i18n.t(
      startTime > now ? 'disruptions.period.from' : 'disruptions.period.since',
      { start },
    ),
    endTime === null
      ? i18n.t('disruptions.period.unknownEnd')
      : i18n.t('disruptions.period.untilAbout', {
          end: formatTime(endTime, now),
        }),
  ]);
}

function formatTimeRange(
  startTime: number,
  endTime: number,
  now: number,
): string {
  const isOneDay = calculateDayOffset(endTime, startTime) === 0;
  return i18n.t('disruptions.period.timeRange', {
    start: formatWorksTime(startTime, now),
    end: isOneDay ? formatClockTime(endTime) : formatWorksTime(endTime, now),
  });
}

function formatDayRange(
  startTime: number,
  endTime: number,
  now: number,
): string {
  if (calculateDayOffset(endTime, startTime) === 0) {
    return formatTimeRange(startTime, endTime, now);
  }
  return i18n.t('disruptions.period.dayRange', {
    start:
      startTime > now
        ? formatWorksDay(startTime, now)
        : i18n.t('disruptions.period.now'),
    end: formatWorksDay(endTime, now),
  });
}

/**
 * "Sinds 09:12 · tot ongeveer 11:30" for a disruption. Works read "Za 9 jan t/m
 * zo 10 jan" at precision "day". A calamity has no period and gives null.
 */
export function formatPeriod(
  { type, start, end }: Disruption,
  now: number,
  precision: 'day' | 'minute',
): string | null {
  if (start === null) {
    return null;
  }
  const startTime = Date.parse(start);
  const endTime = end === null ? null : Date.parse(end);
  if (type === 'disruption' || endTime === null) {
    const formatTime =
      type === 'works' ? formatWorksTime : formatDisruptionTime;
    return capitalizeFirstLetter(
      formatOpenPeriod(startTime, endTime, now, formatTime),
    );
  }
  const formatRange = precision === 'day' ? formatDayRange : formatTimeRange;
  return capitalizeFirstLetter(formatRange(startTime, endTime, now));
}
