import { getJourneyArrivalTime } from './journey';
import { HOUR_MS, MINUTE_MS } from '../time/time';
import type { Journey, JourneySearch, Location } from '../types';

const MIN_STAY_MS = HOUR_MS;
const TIME_STEP_MS = 15 * MINUTE_MS;

/**
 * Reverses `journey`. It departs now once the traveller has arrived, and
 * otherwise on the first quarter hour that leaves a stay of MIN_STAY_MS.
 * A device position becomes a fixed location named `positionLabel`.
 */
export function createReturnSearch(
  journey: Journey,
  now: number,
  positionLabel: string,
): JourneySearch {
  const convertEnd = (end: Location): Location =>
    end.type === 'gps'
      ? { ...end, type: 'address', label: positionLabel }
      : end;
  const arrivalTime = getJourneyArrivalTime(journey);
  const departureTime =
    Math.ceil((arrivalTime + MIN_STAY_MS) / TIME_STEP_MS) * TIME_STEP_MS;
  return {
    from: convertEnd(journey.to),
    to: convertEnd(journey.from),
    time: now >= arrivalTime ? null : departureTime,
    arriveBy: false,
    via: null,
  };
}
