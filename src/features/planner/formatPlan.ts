import { calculateDayOffset } from '../../domain/time/time';
import { capitalizeFirstLetter } from '../../domain/search/text';
import { formatClockTime, formatRelativeDay } from '../../i18n/formatTime';
import { i18n } from '../../i18n/i18n';

/** "Morgen" or "vr 5 mrt" */
export function formatDayLabel(time: number, now: number): string {
  const day = formatRelativeDay(time, now);
  return Math.abs(calculateDayOffset(time, now)) <= 1
    ? capitalizeFirstLetter(day)
    : day;
}

/** "nu" or "morgen om 09:00" */
export function formatPlanTime(time: number | null, now: number): string {
  return time === null
    ? i18n.t('time.spokenNow')
    : i18n.t('planner.time.dayAndTime', {
        day: formatRelativeDay(time, now),
        time: formatClockTime(time),
      });
}
