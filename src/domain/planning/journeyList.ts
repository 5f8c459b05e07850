import { groupItems } from '../collections';
import {
  calculateJourneyMinutes,
  getJourneyDepartureTime,
  getTransitKey,
  isSameJourney,
  sortJourneys,
} from '../journeys/journey';
import { isJourneyFeasible } from '../journeys/journeyStatus';
import { getLegDepartureTime, isTransitLeg } from '../journeys/leg';
import { getExpiryTime } from '../time/time';
import type { Journey } from '../types';
import { removeDominatedJourneys } from './removeDominatedJourneys';

export type PageDirection = 'earlier' | 'later';

/** Returns one sorted list. Of two duplicates, the one in `journeys` stays. */
export function mergeJourneys(journeys: Journey[], page: Journey[]): Journey[] {
  const groups = groupItems(
    [...journeys, ...page],
    getTransitKey,
    isSameJourney,
  );
  return sortJourneys(
    removeDominatedJourneys(groups.map(([journey]) => journey)),
  );
}

export function hasFirstVehicleDeparted(
  { legs }: Journey,
  now: number,
): boolean {
  const leg = legs.find(isTransitLeg);
  return leg !== undefined && now >= getExpiryTime(getLegDepartureTime(leg));
}

/** Returns the journeys that are feasible and whose departure time has not passed. */
export function getAvailableJourneys(
  journeys: Journey[],
  now: number,
): Journey[] {
  return journeys.filter(
    journey =>
      now < getExpiryTime(getJourneyDepartureTime(journey)) &&
      isJourneyFeasible(journey.legs),
  );
}

/** Returns the first of the shortest available journeys; null when none is slower. */
export function findFastestJourney(
  journeys: Journey[],
  now: number,
): Journey | null {
  const candidates = getAvailableJourneys(journeys, now);
  const durations = candidates.map(calculateJourneyMinutes);
  const minDuration = Math.min(...durations);
  return durations.some(duration => duration > minDuration)
    ? candidates[durations.indexOf(minDuration)]
    : null;
}
