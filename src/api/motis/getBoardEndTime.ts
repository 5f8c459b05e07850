import { getExpiryTime, truncateToMinute } from '../../domain/time/time';
import type { BoardRequest } from '../../services/TravelProvider';
import type { MotisStopTime } from './schemas';

/**
 * Returns the time until which a response holds every row, or null when the
 * timetable has no later rows. MOTIS ends a page with a complete minute.
 */
export function getBoardEndTime(
  stopTimes: MotisStopTime[],
  request: Pick<BoardRequest, 'direction' | 'startTime' | 'periodMs'>,
  now: number,
): number | null {
  const startTime = truncateToMinute(request.startTime ?? now);
  const rowEndTimes = stopTimes.flatMap(({ place }) => {
    const time =
      request.direction === 'arrivals'
        ? (place.arrival ?? place.scheduledArrival)
        : (place.departure ?? place.scheduledDeparture);
    return time ? getExpiryTime(Date.parse(time)) : [];
  });
  const endTime = Math.max(...rowEndTimes);
  return endTime > startTime
    ? Math.max(endTime, startTime + request.periodMs)
    : null;
}
