import { addParkingTime } from '../../../../src/domain/journeys/bike';
import {
  createJourney,
  getJourneyArrivalTime,
  getJourneyDepartureTime,
  hasVehicle,
  sortJourneys,
} from '../../../../src/domain/journeys/journey';
import { isTransitLeg } from '../../../../src/domain/journeys/leg';
import { JOURNEY_PAGE_SIZE } from '../../../../src/domain/limits';
import { removeDominatedJourneys } from '../../../../src/domain/planning/removeDominatedJourneys';
import {
  MAX_STREET_JOURNEY_MINUTES,
  scheduleStreetJourney,
  selectCompetitiveJourneys,
} from '../../../../src/domain/planning/streetJourneys';
import { formatIsoTime } from '../../../../src/domain/time/time';
import type {
  Coordinates,
  Journey,
  Location,
  StreetMode,
} from '../../../../src/domain/types';
import type {
  JourneyPage,
  JourneyPageCursor,
  PlanRequest,
} from '../../../../src/services/TravelProvider';
import { resolveStop, STOPS } from '../network';
import { getEpochMinute } from '../runs';
import { estimateStreetMinutes, estimateWalkMinutes } from '../walking';
import { listItineraries, type Itinerary } from './itineraries';
import { createLegs } from './legs';
import {
  findPaths,
  joinPaths,
  MAX_TRANSFER_WALK_MINUTES,
  type Path,
  type PathEnd,
} from './paths';

const MAX_WALK_MINUTES = 75;
/** How much longer than the walk to the nearest stop an access walk may be. */
const MAX_EXTRA_WALK_MINUTES = 13;
/** Still fills a page after removeDominatedJourneys. */
const CANDIDATE_COUNT = 2 * JOURNEY_PAGE_SIZE;
const VIA_ALTERNATIVE_COUNT = 3;

export const EMPTY_JOURNEY_PAGE: JourneyPage = {
  journeys: [],
  earlierCursor: null,
  laterCursor: null,
};

function resolveLocation(location: Location): Location {
  if (location.stopId === null) {
    return location;
  }
  const { id, lat, lon } = resolveStop({ ...location, id: location.stopId });
  return { ...location, stopId: id, lat, lon };
}

function createPathEnd(position: Coordinates, mode: StreetMode): PathEnd {
  const nearestStopMinutes = Math.min(
    ...STOPS.map(stop => estimateWalkMinutes(position, stop)),
  );
  return {
    position,
    mode,
    maxMinutes: Math.min(
      nearestStopMinutes + MAX_EXTRA_WALK_MINUTES,
      MAX_WALK_MINUTES,
    ),
  };
}

function findRequestedPaths({
  from,
  to,
  via,
  options,
  streetModes,
}: PlanRequest): Path[] {
  const origin = createPathEnd(from, streetModes.from);
  const destination = createPathEnd(to, streetModes.to);
  if (via === null) {
    return findPaths(origin, destination, options);
  }
  const viaEnd: PathEnd = {
    position: resolveStop(via),
    mode: 'walk',
    maxMinutes: MAX_TRANSFER_WALK_MINUTES,
  };
  const firstPaths = findPaths(origin, viaEnd, options).slice(
    0,
    VIA_ALTERNATIVE_COUNT,
  );
  const secondPaths = findPaths(viaEnd, destination, options).slice(
    0,
    VIA_ALTERNATIVE_COUNT,
  );
  return firstPaths.flatMap(first =>
    secondPaths.map(second => joinPaths(first, second)),
  );
}

function getRequestedMinute({ dateTime }: PlanRequest): number {
  return getEpochMinute(Date.parse(dateTime));
}

/** Returns the walk or the ride for the whole way, when it is short enough. */
function listStreetJourneys(request: PlanRequest, now: number): Journey[] {
  const { from, to, via, arriveBy, options, streetModes } = request;
  const mode = streetModes.from === 'bike' ? 'bike' : streetModes.to;
  const minutes = estimateStreetMinutes(from, to, mode, options.walkingSpeed);
  if (via !== null || minutes > MAX_STREET_JOURNEY_MINUTES) {
    return [];
  }
  const journey = buildJourney(
    { path: [], runs: [], departureMinute: 0, arrivalMinute: minutes },
    { ...request, streetModes: { from: mode, to: mode } },
    now,
  );
  return [
    scheduleStreetJourney(journey, Date.parse(request.dateTime), arriveBy),
  ];
}

function selectItineraries(
  paths: Path[],
  request: PlanRequest,
  cursor: JourneyPageCursor | null,
  now: number,
): Itinerary[] {
  const minute = cursor
    ? Number(cursor.providerCursor)
    : getRequestedMinute(request);
  const itineraries = listItineraries(paths, request, minute, now);
  if (cursor?.direction === 'earlier') {
    return itineraries
      .filter(({ departureMinute }) => departureMinute < minute)
      .slice(-CANDIDATE_COUNT);
  }
  if (cursor === null && request.arriveBy) {
    return itineraries
      .filter(({ arrivalMinute }) => arrivalMinute <= minute)
      .slice(-CANDIDATE_COUNT);
  }
  return itineraries
    .filter(({ departureMinute }) => departureMinute >= minute)
    .slice(0, CANDIDATE_COUNT);
}

function buildJourney(
  itinerary: Itinerary,
  request: PlanRequest,
  now: number,
): Journey {
  const { from, to } = request;
  const refreshedAt = formatIsoTime(now);
  return createJourney({
    from,
    to,
    legs: addParkingTime(createLegs(itinerary, request)).map(leg =>
      isTransitLeg(leg) ? { ...leg, refreshedAt } : leg,
    ),
    lastRefreshedAt: refreshedAt,
  });
}

function createCursor(
  direction: JourneyPageCursor['direction'],
  minute: number,
): JourneyPageCursor {
  return { direction, providerCursor: String(minute), surplusJourneys: [] };
}

function createPage(journeys: Journey[]): JourneyPage {
  const minutes = journeys
    .filter(hasVehicle)
    .map(journey => getEpochMinute(getJourneyDepartureTime(journey)));
  return minutes.length === 0
    ? { ...EMPTY_JOURNEY_PAGE, journeys }
    : {
        journeys,
        earlierCursor: createCursor('earlier', Math.min(...minutes)),
        laterCursor: createCursor('later', Math.max(...minutes) + 1),
      };
}

function selectEarliestArrival(journeys: Journey[]): Journey[] {
  const arrivalTime = Math.min(...journeys.map(getJourneyArrivalTime));
  return journeys
    .filter(journey => getJourneyArrivalTime(journey) === arrivalTime)
    .slice(-1);
}

export function planJourney(
  unresolvedRequest: PlanRequest,
  cursor: JourneyPageCursor | null,
  now: number,
): JourneyPage {
  const request = {
    ...unresolvedRequest,
    from: resolveLocation(unresolvedRequest.from),
    to: resolveLocation(unresolvedRequest.to),
  };
  const paths = findRequestedPaths(request).filter(path => path.length > 0);
  const transitJourneys = selectItineraries(paths, request, cursor, now).map(
    itinerary => buildJourney(itinerary, request, now),
  );
  const streetJourneys = selectCompetitiveJourneys(
    cursor ? [] : listStreetJourneys(request, now),
    transitJourneys,
    request.arriveBy,
  );
  const journeys = sortJourneys(
    removeDominatedJourneys([...streetJourneys, ...transitJourneys]),
  );
  if (request.isEarliestOnly) {
    return { ...EMPTY_JOURNEY_PAGE, journeys: selectEarliestArrival(journeys) };
  }
  return createPage(
    (cursor ? cursor.direction === 'earlier' : request.arriveBy)
      ? journeys.slice(-JOURNEY_PAGE_SIZE)
      : journeys.slice(0, JOURNEY_PAGE_SIZE),
  );
}
