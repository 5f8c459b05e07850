import { normalizeText } from '../search/text';
import {
  calculateDelayMinutes,
  getEffectiveTime,
  getExpiryTime,
} from '../time/time';
import type {
  BoardDirection,
  Departure,
  SelectedTripStop,
  Trip,
  TripStop,
} from '../types';

export interface StopTimes {
  plannedTime: string;
  expectedTime: string | null;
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
 * Finds the call by its planned time, since a station's board also lists stops
 * with other names. The name decides between calls in the same minute.
 */
export function findSelectedStop(
  { stops }: Trip,
  selection: SelectedTripStop,
): TripStop | undefined {
  const selectedName = normalizeText(selection.name);
  const candidates = stops.filter(
    stop =>
      Date.parse(getStopTimes(stop, selection.direction).plannedTime) ===
      Date.parse(selection.plannedTime),
  );
  return (
    candidates.find(stop => stop.name === selection.name) ??
    candidates.find(stop => normalizeText(stop.name).includes(selectedName)) ??
    candidates.at(0) ??
    stops.find(stop => stop.name === selection.name)
  );
}

export function isStopPassed(stop: TripStop, now: number): boolean {
  const time = getEffectiveTime(stop.departureTime, stop.expectedDepartureTime);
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
  /** The actual terminus of a shortened trip. */
  earlyTerminus: TripStop | null;
  /** The cancelled stops before the actual terminus. */
  skippedStops: TripStop[];
}

export function getTripChanges(trip: Trip): TripChanges {
  const { stops } = trip;
  const terminusIndex = findTerminusIndex(trip);
  const isShortened = terminusIndex !== -1 && terminusIndex < stops.length - 1;
  return {
    earlyTerminus: isShortened ? stops[terminusIndex] : null,
    skippedStops: stops
      .slice(0, terminusIndex + 1)
      .filter(stop => stop.cancelled),
  };
}

/** Returns the board row of `trip` at `stop`. */
export function createTripDeparture(
  trip: Trip,
  stop: TripStop,
  direction: BoardDirection,
): Departure {
  const { plannedTime, expectedTime } = getStopTimes(stop, direction);
  return {
    stopId: stop.stopId ?? '',
    tripId: trip.id,
    mode: trip.mode,
    line: trip.line,
    lineColor: trip.lineColor,
    trainCategory: trip.trainCategory,
    destination: trip.destination,
    plannedTime,
    expectedTime,
    delayMin: calculateDelayMinutes(plannedTime, expectedTime),
    platform: stop.platform,
    plannedPlatform: stop.plannedPlatform,
    cancelled: trip.cancelled || stop.cancelled,
    realtime: expectedTime !== null,
    isAdded: false,
  };
}
