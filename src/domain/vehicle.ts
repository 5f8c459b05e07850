import { SECOND_MS } from './time';
import type { Coordinates, VehiclePosition } from './types';

export const MAX_FRESH_POSITION_AGE_SECONDS = 60;

/** The length of a degree of longitude, in degrees of latitude, at 52° north. */
const LONGITUDE_SCALE = 0.616;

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

function calculatePlanarDistance(
  first: Coordinates,
  second: Coordinates,
): number {
  return Math.hypot(
    first.lat - second.lat,
    (first.lon - second.lon) * LONGITUDE_SCALE,
  );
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
    const distanceBefore = calculatePlanarDistance(route[index], point);
    const distanceViaPoint =
      distanceBefore + calculatePlanarDistance(point, route[index + 1]);
    const detour =
      distanceViaPoint -
      calculatePlanarDistance(route[index], route[index + 1]);
    if (detour < smallestDetour && distanceViaPoint > 0) {
      smallestDetour = detour;
      progress = index + distanceBefore / distanceViaPoint;
    }
  }
  return progress;
}
