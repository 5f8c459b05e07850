import { WALKING_METERS_PER_SECOND } from '../../../src/domain/journeys/travelOptions';
import type {
  Coordinates,
  StreetMode,
  WalkingSpeed,
} from '../../../src/domain/types';

const METERS_PER_LATITUDE_DEGREE = 111_200;
const METERS_PER_LONGITUDE_DEGREE = 68_300;
const STREET_DETOUR_FACTOR = 1.2;
const BIKE_METERS_PER_MINUTE = 260;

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
  return estimateStreetMinutes(from, to, 'walk', 'normal');
}

export function estimateStreetMinutes(
  from: Coordinates,
  to: Coordinates,
  mode: StreetMode,
  walkingSpeed: WalkingSpeed,
): number {
  const metersPerMinute =
    mode === 'bike'
      ? BIKE_METERS_PER_MINUTE
      : WALKING_METERS_PER_SECOND[walkingSpeed] * 60;
  return Math.ceil(estimateWalkMeters(from, to) / metersPerMinute);
}
