import { calculateJourneyMinutes, getJourneyDepartureTime } from './journey';
import { isJourneyFeasible } from './journeyStatus';
import { getExpiryTime } from './time';
import type { Journey } from './types';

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

export function hasJourneyDeparted(journey: Journey, now: number): boolean {
  return now >= getExpiryTime(getJourneyDepartureTime(journey));
}

/** Returns the journeys that are feasible and have not departed. */
export function getAvailableJourneys(
  journeys: Journey[],
  now: number,
): Journey[] {
  return journeys.filter(
    journey =>
      !hasJourneyDeparted(journey, now) && isJourneyFeasible(journey.legs),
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
