import { removeDuplicates } from '../collections';
import {
  getJourneyArrivalTime,
  getJourneyDepartureTime,
  getTransitKey,
  hasVehicle,
  sortJourneys,
} from '../journeys/journey';
import { getExpiryTime } from '../time/time';
import type { Journey } from '../types';

/** Returns the `maxCount` earliest arrivals without duplicates, in order of departure. */
export function selectAlternatives(
  alternatives: Journey[],
  maxCount: number,
): Journey[] {
  const earliestFirst = removeDuplicates(alternatives, getTransitKey).sort(
    (first, second) =>
      getJourneyArrivalTime(first) - getJourneyArrivalTime(second),
  );
  return sortJourneys(earliestFirst.slice(0, maxCount));
}

/** Returns the minute after the list that ends first; null when no list has a vehicle. */
export function getNextPageTime(alternativeLists: Journey[][]): number | null {
  const lastDepartureTimes = alternativeLists.flatMap(alternatives =>
    alternatives.filter(hasVehicle).slice(-1).map(getJourneyDepartureTime),
  );
  return lastDepartureTimes.length > 0
    ? getExpiryTime(Math.min(...lastDepartureTimes))
    : null;
}
