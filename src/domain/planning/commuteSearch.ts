import { getReturnStreetChoices } from '../journeys/bike';
import { getJourneyDepartureTime, sortJourneys } from '../journeys/journey';
import { getNightEndTime } from '../journeys/night';
import { isWithinDistance } from '../places/geometry';
import { createLocalTime, NIGHT_END_HOUR } from '../time/time';
import type {
  Coordinates,
  Journey,
  JourneySearch,
  StandardPlace,
} from '../types';
import type { Commute } from './commute';
import { createJourneySearch, CURRENT_LOCATION } from './planForm';
import { PLACE_RADIUS_METERS } from './streetModes';

function isAtPlace(end: Coordinates, place: StandardPlace): boolean {
  return isWithinDistance(end, place.location, PLACE_RADIUS_METERS);
}

/** Returns today's saved journey from `home`, unless a later one went back there. */
function findJourneyFromHome(
  savedJourneys: Journey[],
  home: StandardPlace,
  now: number,
): Journey | undefined {
  const dayStartTime = createLocalTime(getNightEndTime(now), -1, {
    hour: NIGHT_END_HOUR,
    minute: 0,
  });
  const homeJourneys = savedJourneys.filter(journey => {
    const time = getJourneyDepartureTime(journey);
    return (
      time >= dayStartTime &&
      time <= now &&
      (isAtPlace(journey.from, home) || isAtPlace(journey.to, home))
    );
  });
  const lastJourney = sortJourneys(homeJourneys).at(-1);
  return lastJourney && isAtPlace(lastJourney.from, home)
    ? lastJourney
    : undefined;
}

/** On the way home, each bike is where today's saved journey left it. */
export function createCommuteSearch(
  { origin, destination, time }: Commute,
  savedJourneys: Journey[],
  now: number,
): JourneySearch {
  const from = origin?.location ?? CURRENT_LOCATION;
  const search = { ...createJourneySearch(from, destination.location), time };
  const journey =
    destination.slot === 'home' &&
    findJourneyFromHome(savedJourneys, destination, now);
  if (!journey) {
    return search;
  }
  const { streetModes, parkedBikeLeg } = getReturnStreetChoices(journey);
  const isReturn = origin !== null && isAtPlace(journey.to, origin);
  return {
    ...search,
    streetModes: isReturn ? streetModes : { to: streetModes?.to },
    parkedBikeLeg,
  };
}
