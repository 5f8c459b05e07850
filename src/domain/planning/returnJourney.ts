import { getReturnStreetChoices } from '../journeys/bike';
import { getJourneyArrivalTime } from '../journeys/journey';
import type { Journey, JourneySearch, Location } from '../types';
import { createJourneySearch, getTimeAnHourLater } from './planForm';

/**
 * Reverses `journey`. It departs now once the traveller has arrived, and
 * otherwise about an hour after the arrival. A device position becomes a fixed
 * location named `positionLabel`.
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
  return {
    ...createJourneySearch(convertEnd(journey.to), convertEnd(journey.from)),
    ...getReturnStreetChoices(journey),
    time: now >= arrivalTime ? null : getTimeAnHourLater(arrivalTime),
  };
}
