import { computeDestinationPoint, getRhumbLineBearing } from 'geolib';
import { getLineKey } from '../../../src/domain/boards/lineFilter';
import { removeDuplicates } from '../../../src/domain/collections';
import {
  isPartOfStation,
  STATION_RADIUS_METERS,
} from '../../../src/domain/places/stationArea';
import type {
  AreaDepartures,
  AreaRequest,
  BoardRequest,
} from '../../../src/services/TravelProvider';
import { MINUTE_MS } from '../../../src/domain/time/time';
import type {
  Board,
  BoardingPoint,
  Departure,
  LaterCall,
  Line,
  Stop,
  StopReference,
} from '../../../src/domain/types';
import { NOTICES_BY_STOP_ID } from './data/realtime';
import { findNearbyStops, resolveStop } from './network';
import {
  getDestination,
  getLine,
  getRouteStops,
  ROUTES,
  type RouteStop,
} from './routes';
import {
  findFirstRun,
  formatTripId,
  getEffectiveMinute,
  getEpochMinute,
  getNextRun,
  type Run,
} from './runs';
import { createTripStop } from './trips';

const ROADSIDE_ANGLE_DEGREES = 20;
const BOARDING_POINT_OFFSETS_METERS = {
  bus: 110,
  tram: 55,
  metro: 20,
  train: 20,
  ferry: 0,
};

type PageRequest = Omit<BoardRequest, 'stop'>;

interface StopEvent {
  run: Run;
  stopIndex: number;
  minute: number;
}

function listStopEvents(
  { route, stopIndex }: RouteStop,
  { direction, rowCount }: PageRequest,
  [startMinute, endMinute]: number[],
  now: number,
): StopEvent[] {
  const isArrival = direction === 'arrivals';
  const terminalIndex = isArrival ? 0 : route.stopTimes.length - 1;
  if (stopIndex === terminalIndex) {
    return [];
  }
  const { arrivalOffset, departureOffset } = route.stopTimes[stopIndex];
  const offset = isArrival ? arrivalOffset : departureOffset;
  const events: StopEvent[] = [];
  let run = findFirstRun(route, offset, startMinute, now);
  while (
    events.length < rowCount ||
    getEffectiveMinute(run, offset) < endMinute
  ) {
    events.push({ run, stopIndex, minute: getEffectiveMinute(run, offset) });
    run = getNextRun(run, now);
  }
  return events;
}

/** A vehicle stops past the centre of the stop, on the right of its direction of travel. */
function createBoardingPoint({ route, stopIndex }: RouteStop): BoardingPoint {
  const { stopTimes } = route;
  const { stop, platform } = stopTimes[stopIndex];
  const previousStop = stopTimes[stopIndex - 1]?.stop ?? stop;
  const nextStop = stopTimes[stopIndex + 1]?.stop ?? stop;
  const { latitude, longitude } = computeDestinationPoint(
    stop,
    BOARDING_POINT_OFFSETS_METERS[route.definition.mode],
    getRhumbLineBearing(previousStop, nextStop) + ROADSIDE_ANGLE_DEGREES,
  );
  return {
    id: `${stop.id}-${platform ?? nextStop.id}`,
    name: stop.name,
    town: stop.town,
    lat: latitude,
    lon: longitude,
  };
}

/** A station includes the stops of its buses, trams and metros. */
function listBoardRouteStops(stop: Stop): RouteStop[] {
  return stop.kind === 'station'
    ? findNearbyStops(stop, STATION_RADIUS_METERS)
        .filter(otherStop => isPartOfStation(otherStop, stop))
        .flatMap(getRouteStops)
    : getRouteStops(stop);
}

function listLaterCalls({ route, stopIndex }: RouteStop): LaterCall[] {
  return route.stopTimes.slice(stopIndex + 1).map(({ stop }) => ({
    name: stop.name,
    importance: getRouteStops(stop).length / ROUTES.length,
  }));
}

function createDeparture(
  { run, stopIndex }: StopEvent,
  { direction, mode }: PageRequest,
): Departure {
  const { route, deviation } = run;
  const tripStop = createTripStop(run, stopIndex);
  const isArrival = direction === 'arrivals';
  const { stop } = route.stopTimes[stopIndex];
  const isOutbound = route.id.endsWith('outbound');
  return {
    ...getLine(route),
    stopId: stop.id,
    boardingPoint: createBoardingPoint({ route, stopIndex }),
    directionId: isOutbound ? '0' : '1',
    tripId: formatTripId(run),
    destination: isArrival
      ? route.stopTimes[0].stop.name
      : getDestination(route),
    plannedDestination: null,
    laterCalls:
      mode === 'train' && !isArrival
        ? listLaterCalls({ route, stopIndex })
        : null,
    plannedTime: isArrival ? tripStop.time : tripStop.departureTime,
    expectedTime: isArrival
      ? tripStop.expectedTime
      : tripStop.expectedDepartureTime,
    delayMin: deviation?.delayMinutes ?? 0,
    platform: tripStop.platform,
    plannedPlatform: tripStop.plannedPlatform,
    cancelled: tripStop.cancelled,
    realtime: deviation !== null,
    isSkipped: false,
    isAdded: false,
    noticeTitles: route.definition.notice
      ? [route.definition.notice.title]
      : [],
  };
}

/** A page ends with a complete minute. */
function getPage(
  routeStops: RouteStop[],
  request: PageRequest,
  now: number,
): Pick<Board, 'departures' | 'endTime'> {
  const { rowCount, periodMs } = request;
  const startTime = request.startTime ?? now;
  const [startMinute, minEndMinute] = [startTime, startTime + periodMs].map(
    getEpochMinute,
  );
  const listEvents = (runCount: number, untilMinute: number): StopEvent[] =>
    routeStops
      .flatMap(routeStop =>
        listStopEvents(
          routeStop,
          { ...request, rowCount: runCount },
          [startMinute, untilMinute],
          now,
        ),
      )
      .sort((first, second) => first.minute - second.minute);

  // An equal share of runs from each route bounds the period in which the page ends.
  const routeCount = listEvents(1, startMinute).length;
  if (routeCount === 0) {
    return { departures: [], endTime: null };
  }
  const getEndMinute = (events: StopEvent[]): number =>
    Math.max(events[rowCount - 1].minute + 1, minEndMinute);
  const events = listEvents(
    0,
    getEndMinute(listEvents(Math.ceil(rowCount / routeCount), startMinute)),
  );
  const endMinute = getEndMinute(events);
  const departures = events
    .filter(({ minute }) => minute < endMinute)
    .map(event => createDeparture(event, request));
  return { departures, endTime: endMinute * MINUTE_MS };
}

export function getBoard(request: BoardRequest, now: number): Board {
  const { mode } = request;
  const stop = resolveStop(request.stop);
  const routeStops = listBoardRouteStops(stop).filter(
    ({ route }) => mode === null || route.definition.mode === mode,
  );
  const notices = [
    ...(NOTICES_BY_STOP_ID[stop.id] ?? []),
    ...new Set(
      routeStops.flatMap(({ route }) => route.definition.notice ?? []),
    ),
  ];
  return { stop, notices, ...getPage(routeStops, request, now) };
}

export function getAreaDepartures(
  { center, radiusMeters, ...request }: AreaRequest,
  now: number,
): AreaDepartures {
  return getPage(
    findNearbyStops(center, radiusMeters).flatMap(getRouteStops),
    { ...request, direction: 'departures', mode: null, periodMs: 0 },
    now,
  );
}

export function getStopLines(stop: StopReference): Line[] {
  const routeStops = listBoardRouteStops(resolveStop(stop));
  return removeDuplicates(
    routeStops.map(({ route }) => getLine(route)),
    getLineKey,
  );
}
