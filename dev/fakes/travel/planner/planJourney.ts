import { isTransitLeg } from '../../../../src/domain/journeys/leg';
import type {
  JourneyPage,
  JourneyPageCursor,
  PlanRequest,
} from '../../../../src/services/TravelProvider';
import { createJourney } from '../../../../src/domain/journeys/journey';
import { JOURNEY_PAGE_SIZE } from '../../../../src/domain/limits';
import { formatIsoTime } from '../../../../src/domain/time/time';
import type {
  Coordinates,
  Journey,
  Location,
} from '../../../../src/domain/types';
import { resolveStop, STOPS } from '../network';
import { getEpochMinute } from '../runs';
import { estimateWalkMinutes } from '../walking';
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

function createPathEnd(position: Coordinates): PathEnd {
  const nearestStopMinutes = Math.min(
    ...STOPS.map(stop => estimateWalkMinutes(position, stop)),
  );
  return {
    position,
    maxWalkMinutes: Math.min(
      nearestStopMinutes + MAX_EXTRA_WALK_MINUTES,
      MAX_WALK_MINUTES,
    ),
  };
}

function findRequestedPaths({ from, to, via, options }: PlanRequest): Path[] {
  const { excludedModes } = options;
  const origin = createPathEnd(from);
  const destination = createPathEnd(to);
  if (via === null) {
    return findPaths(origin, destination, excludedModes);
  }
  const viaEnd = {
    position: resolveStop(via),
    maxWalkMinutes: MAX_TRANSFER_WALK_MINUTES,
  };
  const firstPaths = findPaths(origin, viaEnd, excludedModes).slice(
    0,
    VIA_ALTERNATIVE_COUNT,
  );
  const secondPaths = findPaths(viaEnd, destination, excludedModes).slice(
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

function createWalkItinerary(request: PlanRequest): Itinerary {
  const walkMinutes = estimateWalkMinutes(request.from, request.to);
  const departureMinute =
    getRequestedMinute(request) - (request.arriveBy ? walkMinutes : 0);
  return {
    path: [],
    runs: [],
    departureMinute,
    arrivalMinute: departureMinute + walkMinutes,
  };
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
      .slice(-JOURNEY_PAGE_SIZE);
  }
  if (cursor === null && request.arriveBy) {
    return itineraries
      .filter(({ arrivalMinute }) => arrivalMinute <= minute)
      .slice(-JOURNEY_PAGE_SIZE);
  }
  return itineraries
    .filter(({ departureMinute }) => departureMinute >= minute)
    .slice(0, JOURNEY_PAGE_SIZE);
}

function buildJourney(
  itinerary: Itinerary,
  { from, to }: PlanRequest,
  now: number,
): Journey {
  const refreshedAt = formatIsoTime(now);
  return createJourney({
    from,
    to,
    legs: createLegs(itinerary, from, to).map(leg =>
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
  const paths = findRequestedPaths(request);
  if (paths.length === 0) {
    return EMPTY_JOURNEY_PAGE;
  }
  const transitPaths = paths.filter(path => path.length > 0);
  if (transitPaths.length === 0) {
    const walk = buildJourney(createWalkItinerary(request), request, now);
    return { ...EMPTY_JOURNEY_PAGE, journeys: [walk] };
  }
  const itineraries = selectItineraries(transitPaths, request, cursor, now);
  if (itineraries.length === 0) {
    return EMPTY_JOURNEY_PAGE;
  }
  const minutes = itineraries.map(({ departureMinute }) => departureMinute);
  return {
    journeys: itineraries.map(itinerary =>
      buildJourney(itinerary, request, now),
    ),
    earlierCursor: createCursor('earlier', Math.min(...minutes)),
    laterCursor: createCursor('later', Math.max(...minutes) + 1),
  };
}
