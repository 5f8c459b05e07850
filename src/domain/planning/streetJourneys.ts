import {
  calculateJourneyMinutes,
  createJourney,
  getJourneyArrivalTime,
  getJourneyDepartureTime,
  hasVehicle,
} from '../journeys/journey';
import { isStreetLeg, moveStreetLeg } from '../journeys/leg';
import { MINUTE_MS, truncateToMinute } from '../time/time';
import type { Journey } from '../types';

export const MAX_STREET_JOURNEY_MINUTES = 60;
/** Walking or cycling the whole way is listed unless another journey saves more. */
const MAX_STREET_JOURNEY_TIME_LOSS_MS = 10 * MINUTE_MS;

/** Returns those of `streetJourneys` within MAX_STREET_JOURNEY_TIME_LOSS_MS of the best journey. */
export function selectCompetitiveJourneys(
  streetJourneys: Journey[],
  transitJourneys: Journey[],
  arriveBy: boolean,
): Journey[] {
  const getCostMs = (journey: Journey): number =>
    arriveBy
      ? -getJourneyDepartureTime(journey)
      : getJourneyArrivalTime(journey);
  const minCostMs = Math.min(
    ...[...streetJourneys, ...transitJourneys].map(getCostMs),
  );
  return streetJourneys.filter(
    journey =>
      getCostMs(journey) - minCostMs <= MAX_STREET_JOURNEY_TIME_LOSS_MS,
  );
}

/** A walk or a ride for the whole way can start at any time. Other journeys do not move. */
function moveStreetJourney(journey: Journey, startTime: number): Journey {
  const [firstLeg, ...laterLegs] = journey.legs;
  return isStreetLeg(firstLeg) && !hasVehicle(journey)
    ? createJourney({
        ...journey,
        legs: [moveStreetLeg(firstLeg, startTime), ...laterLegs],
      })
    : journey;
}

export function postponeStreetJourney(journey: Journey, now: number): Journey {
  return getJourneyDepartureTime(journey) < now
    ? moveStreetJourney(journey, now)
    : journey;
}

/** Makes a walk or a ride for the whole way start at `time`, or end at it. */
export function scheduleStreetJourney(
  journey: Journey,
  time: number,
  arriveBy: boolean,
): Journey {
  const offsetMs = arriveBy ? calculateJourneyMinutes(journey) * MINUTE_MS : 0;
  return moveStreetJourney(journey, truncateToMinute(time) - offsetMs);
}
