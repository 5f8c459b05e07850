import { getReturnStreetChoices } from '../journeys/bike';
import {
  getJourneyArrivalTime,
  getJourneyDepartureTime,
  sortJourneys,
} from '../journeys/journey';
import { isJourneyFeasible } from '../journeys/journeyStatus';
import { getNightEndTime } from '../journeys/night';
import { isWithinDistance } from '../places/geometry';
import { createLocalTime, NIGHT_END_HOUR } from '../time/time';
import type { Coordinates, Journey, StreetLeg } from '../types';
import { PLACE_RADIUS_METERS } from './streetModes';

export function isNearPlace(
  position: Coordinates,
  place: Coordinates,
): boolean {
  return isWithinDistance(position, place, PLACE_RADIUS_METERS);
}

function hasReachedPlace(
  journey: Journey,
  place: Coordinates,
  time: number,
): boolean {
  return (
    isNearPlace(journey.to, place) &&
    getJourneyArrivalTime(journey) <= time &&
    isJourneyFeasible(journey.legs)
  );
}

/** Returns the saved journey from `place` earlier that day, unless a later one went back. */
export function findOutboundJourney(
  savedJourneys: Journey[],
  place: Coordinates,
  time: number,
): Journey | undefined {
  const dayStartTime = createLocalTime(getNightEndTime(time), -1, {
    hour: NIGHT_END_HOUR,
    minute: 0,
  });
  const journeys = savedJourneys.filter(
    journey =>
      getJourneyDepartureTime(journey) >= dayStartTime &&
      (isNearPlace(journey.from, place)
        ? getJourneyDepartureTime(journey) <= time
        : hasReachedPlace(journey, place, time)),
  );
  const lastJourney = sortJourneys(journeys).at(-1);
  return lastJourney && isNearPlace(lastJourney.from, place)
    ? lastJourney
    : undefined;
}

/** Returns the ride back to `place` from the stop where the bike waits at `time`. */
export function findParkedBikeLeg(
  savedJourneys: Journey[],
  place: Coordinates,
  time: number,
): StreetLeg | undefined {
  const journey = findOutboundJourney(savedJourneys, place, time);
  return journey && getReturnStreetChoices(journey).parkedBikeLeg;
}
