import type { PlanRequest } from '../../../../src/services/TravelProvider';
import type { Coordinates } from '../../../../src/domain/types';
import {
  findFirstRun,
  getEffectiveMinute,
  getNextRun,
  isCancelled,
  type Run,
} from '../runs';
import { estimateWalkMinutes } from '../walking';
import type { Path, Ride } from './paths';

const MIN_TRANSFER_MINUTES = 2;
/** Holds a page of hourly journeys on either side of the centre. */
const WINDOW_RADIUS_MINUTES = 7 * 60;

/** A path with one run for each ride. Its minutes include delays and walks. */
export interface Itinerary {
  path: Path;
  runs: Run[];
  departureMinute: number;
  arrivalMinute: number;
}

/** Returns the minutes of the walk before each ride, then those of the last walk. */
function listWalkMinutes(
  path: Path,
  from: Coordinates,
  to: Coordinates,
): number[] {
  const starts = [
    from,
    ...path.map(ride => ride.route.stopTimes[ride.toIndex].stop),
  ];
  const ends = [
    ...path.map(ride => ride.route.stopTimes[ride.fromIndex].stop),
    to,
  ];
  return starts.map((start, index) => estimateWalkMinutes(start, ends[index]));
}

function getDepartureOffset({ route, fromIndex }: Ride): number {
  return route.stopTimes[fromIndex].departureOffset;
}

function findOperatingRun(
  ride: Ride,
  earliestMinute: number,
  now: number,
): Run {
  let run = findFirstRun(
    ride.route,
    getDepartureOffset(ride),
    earliestMinute,
    now,
  );
  while (isCancelled(run)) {
    run = getNextRun(run, now);
  }
  return run;
}

function schedulePath(
  path: Path,
  { from, to, options }: PlanRequest,
  centreMinute: number,
  now: number,
): Itinerary[] {
  const walkMinutes = listWalkMinutes(path, from, to);
  const transferMinutes = MIN_TRANSFER_MINUTES + options.extraTransferMinutes;

  function findItinerary(earliestMinute: number): Itinerary {
    const runs: Run[] = [];
    let minute = earliestMinute;
    path.forEach((ride, index) => {
      minute += walkMinutes[index] + (index > 0 ? transferMinutes : 0);
      const run = findOperatingRun(ride, minute, now);
      runs.push(run);
      minute = getEffectiveMinute(
        run,
        ride.route.stopTimes[ride.toIndex].arrivalOffset,
      );
    });
    const boardingMinute = getEffectiveMinute(
      runs[0],
      getDepartureOffset(path[0]),
    );
    return {
      path,
      runs,
      departureMinute: boardingMinute - walkMinutes[0],
      arrivalMinute: minute + walkMinutes[path.length],
    };
  }

  const itineraries: Itinerary[] = [];
  let itinerary = findItinerary(centreMinute - WINDOW_RADIUS_MINUTES);
  while (itinerary.departureMinute <= centreMinute + WINDOW_RADIUS_MINUTES) {
    itineraries.push(itinerary);
    itinerary = findItinerary(itinerary.departureMinute + 1);
  }
  return itineraries;
}

/** `other` must not depart before `itinerary`. */
function isDominatedBy(itinerary: Itinerary, other: Itinerary): boolean {
  return (
    other.departureMinute === itinerary.departureMinute ||
    (other.arrivalMinute <= itinerary.arrivalMinute &&
      other.path.length <= itinerary.path.length)
  );
}

/**
 * Returns the itineraries around `centreMinute` that no other one improves on.
 * Their departure minutes are distinct and ascending, so a minute is a cursor.
 */
export function listItineraries(
  paths: Path[],
  request: PlanRequest,
  centreMinute: number,
  now: number,
): Itinerary[] {
  const latestFirst = paths
    .flatMap(path => schedulePath(path, request, centreMinute, now))
    .sort(
      (first, second) =>
        second.departureMinute - first.departureMinute ||
        first.arrivalMinute - second.arrivalMinute ||
        first.path.length - second.path.length,
    );
  const itineraries: Itinerary[] = [];
  for (const itinerary of latestFirst) {
    if (!itineraries.some(other => isDominatedBy(itinerary, other))) {
      itineraries.unshift(itinerary);
    }
  }
  return itineraries;
}
