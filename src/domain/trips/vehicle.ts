import { estimateDistanceMeters } from '../places/geometry';
import { STOP_RADIUS_METERS } from '../places/stationArea';
import { HOUR_MS, SECOND_MS } from '../time/time';
import type { Coordinates, Trip, VehiclePosition } from '../types';
import { getStopArrivalTime } from './trip';

export const MAX_FRESH_POSITION_AGE_SECONDS = 60;

/** A vehicle reports its trip shortly before the start, and can have an unreported delay. */
const POSITION_MARGIN_MS = HOUR_MS;

export function canHavePosition(
  { stops, cancelled }: Trip,
  now: number,
): boolean {
  const times = stops.map(getStopArrivalTime);
  return (
    !cancelled &&
    now >= Math.min(...times) - POSITION_MARGIN_MS &&
    now <= Math.max(...times) + POSITION_MARGIN_MS
  );
}

/** Coupled vehicles each report a position for the same trip. */
export function findLatestPosition(
  positions: VehiclePosition[],
): VehiclePosition | null {
  const sortedPositions = [...positions].sort(
    (first, second) =>
      Date.parse(second.timestamp) - Date.parse(first.timestamp),
  );
  return sortedPositions.at(0) ?? null;
}

export function calculatePositionAgeSeconds(
  timestamp: string,
  now: number,
): number {
  return Math.max(0, Math.ceil((now - Date.parse(timestamp)) / SECOND_MS));
}

/**
 * Returns the position of `point` along `route`: 2.5 is halfway between the
 * points at index 2 and 3. It selects the segment that needs the smallest detour.
 */
export function calculateRouteProgress(
  route: Coordinates[],
  point: Coordinates,
): number {
  let smallestDetour = Infinity;
  let progress = 0;
  for (let index = 0; index < route.length - 1; index++) {
    const distanceBefore = estimateDistanceMeters(route[index], point);
    const distanceViaPoint =
      distanceBefore + estimateDistanceMeters(point, route[index + 1]);
    const detour =
      distanceViaPoint - estimateDistanceMeters(route[index], route[index + 1]);
    if (detour < smallestDetour && distanceViaPoint > 0) {
      smallestDetour = detour;
      progress = index + distanceBefore / distanceViaPoint;
    }
  }
  return progress;
}

/** Returns the index at which `route` leaves `stop`, or its length when it never does. */
function findExitIndex(
  route: Coordinates[],
  stop: Coordinates,
  startIndex: number,
): number {
  let hasReachedStop = false;
  for (let index = startIndex; index < route.length; index++) {
    const isAtStop =
      estimateDistanceMeters(route[index], stop) <= STOP_RADIUS_METERS;
    if (hasReachedStop && !isAtStop) {
      return index;
    }
    hasReachedStop = isAtStop;
  }
  return route.length;
}

/** Returns the progress of each stop, searching `route` onwards from the previous stop. */
export function calculateStopProgress(
  route: Coordinates[],
  stops: Coordinates[],
): number[] {
  let progress = 0;
  return stops.map(stop => {
    const startIndex = Math.floor(progress);
    const section = route.slice(
      startIndex,
      findExitIndex(route, stop, startIndex) + 1,
    );
    progress = startIndex + calculateRouteProgress(section, stop);
    return progress;
  });
}
