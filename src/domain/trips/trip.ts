import {
  calculateDelayMinutes,
  getEffectiveTime,
  getExpiryTime,
} from '../time/time';
import type {
  BoardDirection,
  Departure,
  SelectedTripStop,
  StopReference,
  Trip,
  TripStop,
} from '../types';
import { getTripDestination, type Destination } from './destination';
import { extractLine } from './line';

export interface StopTimes {
  plannedTime: string;
  expectedTime: string | null;
}

export function getStopArrivalTime(stop: TripStop): number {
  return getEffectiveTime(stop.time, stop.expectedTime);
}

export function getStopDepartureTime(stop: TripStop): number {
  return getEffectiveTime(stop.departureTime, stop.expectedDepartureTime);
}

export function getStopTimes(
  stop: TripStop,
  direction: BoardDirection,
): StopTimes {
  return direction === 'departures'
    ? {
        plannedTime: stop.departureTime,
        expectedTime: stop.expectedDepartureTime,
      }
    : { plannedTime: stop.time, expectedTime: stop.expectedTime };
}

/**
 * The planned time decides between the calls of a loop at one stop. It also
 * finds the call when a platform change has altered the stop id.
 */
export function findSelectedStop(
  { stops }: Trip,
  { stopId, plannedTime, direction }: SelectedTripStop,
): TripStop | undefined {
  const hasStopId = (stop: TripStop): boolean => stop.stopId === stopId;
  const callsAtTime = stops.filter(
    stop =>
      Date.parse(getStopTimes(stop, direction).plannedTime) ===
      Date.parse(plannedTime),
  );
  return (
    callsAtTime.find(hasStopId) ?? stops.find(hasStopId) ?? callsAtTime.at(0)
  );
}

export function isStopPassed(stop: TripStop, now: number): boolean {
  // Where a vehicle changes its trip id, only the arrival may have its delay.
  const time = Math.max(getStopArrivalTime(stop), getStopDepartureTime(stop));
  return now >= getExpiryTime(time);
}

/** Returns the index of the first served stop ahead, or the stop count after the last. */
export function findNextStopIndex(
  { stops, cancelled }: Trip,
  now: number,
): number {
  if (cancelled) {
    return 0;
  }
  const index = stops.findIndex(
    stop => !stop.cancelled && !isStopPassed(stop, now),
  );
  return index === -1 ? stops.length : index;
}

/** Returns the index of the last served stop, or -1 for a cancelled trip. */
export function findTerminusIndex({ stops, cancelled }: Trip): number {
  return cancelled ? -1 : stops.map(stop => stop.cancelled).lastIndexOf(false);
}

export interface TripChanges {
  /** The actual first stop of a trip whose first stops are cancelled. */
  lateOrigin: TripStop | null;
  /** The actual terminus of a shortened trip. */
  earlyTerminus: TripStop | null;
  /** The cancelled stops between the first and the last served stop. */
  skippedStops: TripStop[];
}

export function getTripChanges(trip: Trip): TripChanges {
  const { stops } = trip;
  const originIndex = stops.findIndex(stop => !stop.cancelled);
  const terminusIndex = findTerminusIndex(trip);
  const isShortened = terminusIndex !== -1 && terminusIndex < stops.length - 1;
  return {
    lateOrigin: originIndex > 0 ? stops[originIndex] : null,
    earlyTerminus: isShortened ? stops[terminusIndex] : null,
    skippedStops: stops
      .slice(originIndex, terminusIndex + 1)
      .filter(stop => stop.cancelled),
  };
}

/** Returns null for a stop whose board cannot be requested. */
export function getTripStopReference({
  stopId,
  name,
  coordinates,
}: TripStop): StopReference | null {
  return stopId && coordinates ? { id: stopId, name, ...coordinates } : null;
}

function getBoardDestination(
  trip: Trip,
  stop: TripStop,
  direction: BoardDirection,
): Destination {
  if (direction === 'departures') {
    return getTripDestination(trip, stop);
  }
  const origin = getTripChanges(trip).lateOrigin ?? trip.stops[0];
  return { destination: origin.name, plannedDestination: null };
}

/** Returns the board row of `trip` at `stop`. */
export function createTripDeparture(
  trip: Trip,
  stop: TripStop,
  direction: BoardDirection,
): Departure {
  const { plannedTime, expectedTime } = getStopTimes(stop, direction);
  const stopId = stop.stopId ?? '';
  return {
    ...extractLine(trip),
    ...getBoardDestination(trip, stop, direction),
    stopId,
    boardingPoint: {
      id: stopId,
      name: stop.name,
      town: '',
      lat: 0,
      lon: 0,
      ...stop.coordinates,
    },
    tripId: trip.id,
    directionId: null,
    laterCalls: null,
    plannedTime,
    expectedTime,
    delayMin: calculateDelayMinutes(plannedTime, expectedTime),
    platform: stop.platform,
    plannedPlatform: stop.plannedPlatform,
    cancelled: trip.cancelled || stop.cancelled,
    isSkipped:
      stop.cancelled && trip.stops.indexOf(stop) < findTerminusIndex(trip),
    realtime: expectedTime !== null,
    isAdded: false,
    noticeTitles: [],
  };
}
