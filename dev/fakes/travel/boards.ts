import type { BoardRequest } from '../../../src/services/TravelProvider';
import type {
  Board,
  BoardDirection,
  Departure,
} from '../../../src/domain/types';
import { NOTICES_BY_STOP_ID } from './data/realtime';
import { resolveStop } from './network';
import {
  getDestination,
  getLine,
  getRouteStops,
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

interface StopEvent {
  run: Run;
  stopIndex: number;
  minute: number;
}

function listStopEvents(
  { route, stopIndex }: RouteStop,
  { direction, rowCount }: BoardRequest,
  startMinute: number,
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
  while (events.length < rowCount) {
    events.push({ run, stopIndex, minute: getEffectiveMinute(run, offset) });
    run = getNextRun(run, now);
  }
  return events;
}

function createDeparture(
  { run, stopIndex }: StopEvent,
  direction: BoardDirection,
): Departure {
  const { route, deviation } = run;
  const tripStop = createTripStop(run, stopIndex);
  const isArrival = direction === 'arrivals';
  return {
    ...getLine(route),
    stopId: route.stopTimes[stopIndex].stop.id,
    tripId: formatTripId(run),
    destination: isArrival
      ? route.stopTimes[0].stop.name
      : getDestination(route),
    plannedTime: isArrival ? tripStop.time : tripStop.departureTime,
    expectedTime: isArrival
      ? tripStop.expectedTime
      : tripStop.expectedDepartureTime,
    delayMin: deviation?.delayMinutes ?? 0,
    platform: tripStop.platform,
    plannedPlatform: tripStop.plannedPlatform,
    cancelled: tripStop.cancelled,
    realtime: deviation !== null,
    isAdded: false,
  };
}

/** A page ends with a complete minute, and its cursor is the following minute. */
export function getBoard(request: BoardRequest, now: number): Board {
  const { mode, direction, rowCount, cursor } = request;
  const stop = resolveStop(request.stop);
  const startMinute = cursor === null ? getEpochMinute(now) : Number(cursor);
  const events = getRouteStops(stop)
    .filter(({ route }) => mode === null || route.definition.mode === mode)
    .flatMap(routeStop => listStopEvents(routeStop, request, startMinute, now))
    .sort((first, second) => first.minute - second.minute);
  const notices = NOTICES_BY_STOP_ID[stop.id] ?? [];
  if (events.length === 0) {
    return { stop, departures: [], notices, nextCursor: null };
  }
  const lastMinute = events[rowCount - 1].minute;
  const departures = events
    .filter(({ minute }) => minute <= lastMinute)
    .map(event => createDeparture(event, direction));
  return { stop, departures, notices, nextCursor: String(lastMinute + 1) };
}
