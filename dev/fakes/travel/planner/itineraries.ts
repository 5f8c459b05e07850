import type { PlanRequest } from '../../../../src/services/TravelProvider';
import { getParkingMinutes } from '../../../../src/domain/journeys/bike';
import { getClockTime, MINUTE_MS } from '../../../../src/domain/time/time';
import type { Stop } from '../../../../src/domain/types';
import {
  findFirstRun,
  getEffectiveMinute,
  getNextRun,
  isCancelled,
  type Run,
} from '../runs';
import { estimateStreetMinutes } from '../walking';
import type { Path, Ride } from './paths';

const MIN_TRANSFER_MINUTES = 2;
/** Holds a page of hourly journeys on either side of the centre. */
const WINDOW_RADIUS_MINUTES = 7 * 60;
const NIGHT_GAP = { startMinute: 30, endMinute: 5 * 60 };

/** A path with one run for each ride. Its minutes include delays and walks. */
export interface Itinerary {
  path: Path;
  runs: Run[];
  departureMinute: number;
  arrivalMinute: number;
}

/** Returns the minutes of the street leg before each ride, then those of the last one. */
function listStreetMinutes(path: Path, request: PlanRequest): number[] {
  const { walkingSpeed } = request.options;
  const getStop = (ride: Ride, end: 'from' | 'to'): Stop =>
    ride.route.stopTimes[ride[`${end}Index`]].stop;

  function getEndMinutes(ride: Ride, end: 'from' | 'to'): number {
    const stop = getStop(ride, end);
    const mode = request.streetModes[end];
    const minutes = estimateStreetMinutes(
      request[end],
      stop,
      mode,
      walkingSpeed,
    );
    return mode === 'bike' && minutes > 0
      ? minutes + getParkingMinutes(ride.route.definition.mode, stop.name)
      : minutes;
  }

  return [
    getEndMinutes(path[0], 'from'),
    ...path
      .slice(1)
      .map((ride, index) =>
        estimateStreetMinutes(
          getStop(path[index], 'to'),
          getStop(ride, 'from'),
          'walk',
          walkingSpeed,
        ),
      ),
    getEndMinutes(path[path.length - 1], 'to'),
  ];
}

/** The sample lines run all night, for the boards; journeys leave a gap as real ones do. */
function isInNightGap({ departureMinute }: Itinerary): boolean {
  const { hour, minute } = getClockTime(departureMinute * MINUTE_MS);
  const minuteOfDay = hour * 60 + minute;
  return (
    minuteOfDay >= NIGHT_GAP.startMinute && minuteOfDay < NIGHT_GAP.endMinute
  );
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
  request: PlanRequest,
  centerMinute: number,
  now: number,
): Itinerary[] {
  const streetMinutes = listStreetMinutes(path, request);
  const transferMinutes =
    MIN_TRANSFER_MINUTES + request.options.extraTransferMinutes;

  function findItinerary(earliestMinute: number): Itinerary {
    const runs: Run[] = [];
    let minute = earliestMinute;
    path.forEach((ride, index) => {
      minute += streetMinutes[index] + (index > 0 ? transferMinutes : 0);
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
      departureMinute: boardingMinute - streetMinutes[0],
      arrivalMinute: minute + streetMinutes[path.length],
    };
  }

  const itineraries: Itinerary[] = [];
  let itinerary = findItinerary(centerMinute - WINDOW_RADIUS_MINUTES);
  while (itinerary.departureMinute <= centerMinute + WINDOW_RADIUS_MINUTES) {
    itineraries.push(itinerary);
    itinerary = findItinerary(itinerary.departureMinute + 1);
  }
  return itineraries;
}

/** `other` must not depart before `itinerary`. */
function isItineraryDominated(itinerary: Itinerary, other: Itinerary): boolean {
  return (
    other.departureMinute === itinerary.departureMinute ||
    (other.arrivalMinute <= itinerary.arrivalMinute &&
      other.path.length <= itinerary.path.length)
  );
}

/**
 * Returns the itineraries around `centerMinute` that no other one improves on.
 * Their departure minutes are distinct and ascending, so a minute is a cursor.
 */
export function listItineraries(
  paths: Path[],
  request: PlanRequest,
  centerMinute: number,
  now: number,
): Itinerary[] {
  const latestFirst = paths
    .flatMap(path => schedulePath(path, request, centerMinute, now))
    .filter(itinerary => !isInNightGap(itinerary))
    .sort(
      (first, second) =>
        second.departureMinute - first.departureMinute ||
        first.arrivalMinute - second.arrivalMinute ||
        first.path.length - second.path.length,
    );
  const itineraries: Itinerary[] = [];
  for (const itinerary of latestFirst) {
    if (!itineraries.some(other => isItineraryDominated(itinerary, other))) {
      itineraries.unshift(itinerary);
    }
  }
  return itineraries;
}
