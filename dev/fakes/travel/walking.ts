import type { Coordinates } from '../../../src/domain/types';

const METERS_PER_LATITUDE_DEGREE = 111_200;
const METERS_PER_LONGITUDE_DEGREE = 68_300;
const STREET_DETOUR_FACTOR = 1.2;
const WALK_METERS_PER_MINUTE = 72;

/** A planar estimate at 52° N: the planner needs it for every pair of stops. */
export function estimateWalkMeters(from: Coordinates, to: Coordinates): number {
  const northMeters = (to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE;
  const eastMeters = (to.lon - from.lon) * METERS_PER_LONGITUDE_DEGREE;
  return Math.round(Math.hypot(northMeters, eastMeters) * STREET_DETOUR_FACTOR);
}

export function estimateWalkMinutes(
  from: Coordinates,
  to: Coordinates,
): number {
  return Math.ceil(estimateWalkMeters(from, to) / WALK_METERS_PER_MINUTE);
}
