import { calculateJourneyMinutes, getJourneyDepartureTime } from './journey';
import { isJourneyFeasible } from './journeyStatus';
import { getLegDepartureTime, isTransitLeg } from './leg';
import { getExpiryTime } from '../time/time';
import type { Journey } from '../types';

export type PageDirection = 'earlier' | 'later';

/** A journey that is already listed keeps its index. */
export function addJourneyPage(
  journeys: Journey[],
  page: Journey[],
  direction: PageDirection,
): Journey[] {
  const listedIds = new Set(journeys.map(({ id }) => id));
  const newJourneys = page.filter(({ id }) => !listedIds.has(id));
  return direction === 'earlier'
    ? [...newJourneys, ...journeys]
    : [...journeys, ...newJourneys];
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
