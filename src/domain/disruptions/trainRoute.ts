import { getLegArrivalTime, getLegDepartureTime } from '../journeys/leg';
import { getRouteCoordinates, isWithinDistance } from '../places/geometry';
import { getStopArrivalTime, getStopDepartureTime } from '../trips/trip';
import type {
  AffectedSection,
  Coordinates,
  SectionStation,
  TransitLeg,
} from '../types';
import { createPathLocator } from './createPathLocator';
import type { TimeRange } from './disruptions';

const MAX_STATION_OFFSET_METERS = 300;
/** Shorter than each of the three stretches of the high-speed line. */
const MIN_HIGH_SPEED_RUN_METERS = 25_000;

export interface NamedStation extends Coordinates {
  name: string;
}

interface Call extends NamedStation {
  arrivalTime: number;
  departureTime: number;
}

/** A position is an index into the points of the leg's shape, or else of its calls. */
interface TrainRoute {
  calls: (Call & { position: number })[];
  /** Returns null for a station that the train neither calls at nor passes. */
  findPosition(station: SectionStation): number | null;
  /** Matching repeats each minute, while its geometry does not change. */
  sharedPositionsBySection: WeakMap<AffectedSection, number[]>;
}

const routesByLeg = new WeakMap<TransitLeg, TrainRoute>();

/** The timetable and the disruption source spell some names differently. */
export function isSameStation(
  { name, coordinates }: SectionStation,
  station: NamedStation,
): boolean {
  return (
    name === station.name ||
    (coordinates !== null &&
      isWithinDistance(coordinates, station, MAX_STATION_OFFSET_METERS))
  );
}

function listCalls(leg: TransitLeg): Call[] {
  const createEndCall = (
    name: string,
    { lat, lon }: Coordinates,
    time: number,
  ): Call => ({ name, lat, lon, arrivalTime: time, departureTime: time });
  return [
    createEndCall(leg.fromName, leg.from, getLegDepartureTime(leg)),
    ...leg.stops.flatMap(stop =>
      stop.coordinates
        ? {
            ...stop.coordinates,
            name: stop.name,
            arrivalTime: getStopArrivalTime(stop),
            departureTime: getStopDepartureTime(stop),
          }
        : [],
    ),
    createEndCall(leg.toName, leg.to, getLegArrivalTime(leg)),
  ];
}

function createTrainRoute(leg: TransitLeg): TrainRoute {
  const legCalls = listCalls(leg);
  const locateOnRoute = createPathLocator(
    getRouteCoordinates(leg.geometry, legCalls),
  );
  const calls = legCalls.map(call => ({
    ...call,
    position: locateOnRoute(call, Infinity) ?? 0,
  }));
  const positionsByName = new Map(
    calls.map(({ name, position }) => [name, position]),
  );
  function findPosition(station: SectionStation): number | null {
    const { name, coordinates } = station;
    const position =
      positionsByName.get(name) ??
      (coordinates && locateOnRoute(coordinates, MAX_STATION_OFFSET_METERS));
    return position === null
      ? null
      : (calls.find(call => isSameStation(station, call))?.position ??
          position);
  }
  return { calls, findPosition, sharedPositionsBySection: new WeakMap() };
}

function getTrainRoute(leg: TransitLeg): TrainRoute {
  const route = routesByLeg.get(leg) ?? createTrainRoute(leg);
  routesByLeg.set(leg, route);
  return route;
}

/** Ordinary track shares the stations at the ends of a high-speed `section`, but has calls in between. */
export function hasHighSpeedRun(
  leg: TransitLeg,
  { stations }: AffectedSection,
): boolean {
  const { calls } = getTrainRoute(leg);
  const isInSection = (call: Call): boolean =>
    stations.some(station => isSameStation(station, call));
  return calls
    .slice(1)
    .some(
      (call, index) =>
        [calls[index], call].every(isInSection) &&
        !isWithinDistance(calls[index], call, MIN_HIGH_SPEED_RUN_METERS),
    );
}

/** Returns the route positions between which the train uses the track of `section`. */
function listSharedPositions(
  route: TrainRoute,
  { stations, isOneWay }: AffectedSection,
): number[] {
  const positions = stations.map(route.findPosition);
  if (positions.every(position => position === null)) {
    return [];
  }
  const passages = positions
    .filter(
      (position, index) => stations[index].coordinates || position !== null,
    )
    .flatMap((position, index) =>
      position === null ? [] : { position, index },
    );
  return passages.slice(1).flatMap((passage, previousIndex) => {
    const previous = passages[previousIndex];
    const pointCount =
      Math.round(passage.position) - Math.round(previous.position);
    // A train that misses the stations in between, by way of other points, uses another line.
    const isOtherLine =
      passage.index - previous.index > 1 && Math.abs(pointCount) > 1;
    const distance = passage.position - previous.position;
    const hasDirection = isOneWay ? distance > 0 : distance !== 0;
    return hasDirection && !isOtherLine
      ? [previous.position, passage.position]
      : [];
  });
}

/**
 * Returns when the train of `leg` runs over part of `section`, from the call
 * before to the call after, or when it calls at the section's only station.
 */
export function findPassageTimes(
  leg: TransitLeg,
  section: AffectedSection,
): TimeRange | null {
  const route = getTrainRoute(leg);
  const { calls } = route;

  if (section.stations.length === 1) {
    const call = calls.find(item => isSameStation(section.stations[0], item));
    return call
      ? { startTime: call.arrivalTime, endTime: call.departureTime }
      : null;
  }
  const positions =
    route.sharedPositionsBySection.get(section) ??
    listSharedPositions(route, section);
  route.sharedPositionsBySection.set(section, positions);
  if (positions.length === 0) {
    return null;
  }
  const callBefore = calls
    .filter(({ position }) => position <= Math.min(...positions))
    .at(-1);
  const callAfter = calls.find(
    ({ position }) => position >= Math.max(...positions),
  );
  return {
    startTime: callBefore?.departureTime ?? getLegDepartureTime(leg),
    endTime: callAfter?.arrivalTime ?? getLegArrivalTime(leg),
  };
}
