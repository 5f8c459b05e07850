import {
  getJourneyArrivalTime,
  getJourneyDepartureTime,
  hasVehicle,
} from '../journeys/journey';
import { isJourneyFeasible } from '../journeys/journeyStatus';
import { calculateLegMinutes } from '../journeys/leg';
import type { Journey } from '../types';

const MIN_WALK_SAVING_MINUTES = 10;

interface JourneyCost {
  departureTime: number;
  arrivalTime: number;
  walkMinutes: number;
}

function getJourneyCost(journey: Journey): JourneyCost {
  return {
    departureTime: getJourneyDepartureTime(journey),
    arrivalTime: getJourneyArrivalTime(journey),
    walkMinutes: journey.legs
      .filter(leg => leg.mode === 'walk')
      .reduce((total, leg) => total + calculateLegMinutes(leg), 0),
  };
}

/**
 * Omits a journey by public transport when a feasible one leaves no earlier,
 * arrives no later and walks at least MIN_WALK_SAVING_MINUTES less.
 */
export function removeDominatedJourneys(journeys: Journey[]): Journey[] {
  const latestFirst = journeys
    .filter(hasVehicle)
    .map(journey => ({ journey, ...getJourneyCost(journey) }))
    .sort(
      (first, second) =>
        second.departureTime - first.departureTime ||
        first.walkMinutes - second.walkMinutes,
    );
  // Indexed by walk minutes: the earliest arrival of the journeys visited so far.
  const arrivalTimes: number[] = [];
  const dominatedJourneys = new Set<Journey>();
  for (const { journey, arrivalTime, walkMinutes } of latestFirst) {
    const isDominated = arrivalTimes.some(
      (time, minutes) =>
        time <= arrivalTime && walkMinutes - minutes >= MIN_WALK_SAVING_MINUTES,
    );
    if (isDominated) {
      dominatedJourneys.add(journey);
    } else if (isJourneyFeasible(journey.legs)) {
      arrivalTimes[walkMinutes] = Math.min(
        arrivalTimes[walkMinutes] ?? Infinity,
        arrivalTime,
      );
    }
  }
  return journeys.filter(journey => !dominatedJourneys.has(journey));
}
