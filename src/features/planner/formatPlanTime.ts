import { getNightEndTime } from '../../domain/journeys/night';
import { DAY_MS } from '../../domain/time/time';
import type { PlanTime } from '../../domain/types';
import { formatPickedTime, formatRelativeDay } from '../../i18n/formatTime';
import { i18n } from '../../i18n/i18n';

/** "vannacht", or the day of the evening before `nightEndTime` */
export function formatNight(nightEndTime: number, now: number): string {
  return nightEndTime === getNightEndTime(now)
    ? i18n.t('planner.time.tonight')
    : formatRelativeDay(nightEndTime - DAY_MS, now);
}

/** "Vertrek nu", "Aankomst morgen om 09:00" or "Laatste reis vannacht" */
export function formatPlanTime(
  { time, arriveBy, isLastJourney }: PlanTime,
  now: number,
  formatTime: (time: number, now: number) => string = formatPickedTime,
): string {
  if (time !== null && isLastJourney) {
    return `${i18n.t('planner.time.lastJourney')} ${formatNight(time, now)}`;
  }
  const kind = i18n.t(arriveBy ? 'transit.arrival' : 'transit.departure');
  return `${kind} ${time === null ? i18n.t('time.spokenNow') : formatTime(time, now)}`;
}
