import { groupItems } from '../collections';
import { calculateDistanceMeters } from '../places/geometry';
import { WALKING_METERS_PER_SECOND } from '../journeys/travelOptions';
import { NEARBY_RADIUS_METERS } from '../limits';
import { isSameStop } from '../places/stop';
import type { Coordinates, Stop, WalkingSpeed } from '../types';

// In the Netherlands a grid cell measures about 550 m by 550 m.
const CELLS_PER_LATITUDE_DEGREE = 200;
const CELLS_PER_LONGITUDE_DEGREE = 125;
const MAX_CELL_CENTER_DISTANCE_METERS = 400;

/** Around the centre of a cell, this covers the nearby stops of all its positions. */
export const NEARBY_REQUEST_RADIUS_METERS =
  NEARBY_RADIUS_METERS + MAX_CELL_CENTER_DISTANCE_METERS;

/** At the normal walking speed, along streets that are longer than the straight line. */
const STRAIGHT_LINE_METERS_PER_MINUTE = 70;

export interface NearbyStop {
  stop: Stop;
  distanceMeters: number;
}

/** Returns the centre of the grid cell that contains a position. A higher `precision` divides the cells. */
export function roundPosition(
  { lat, lon }: Coordinates,
  precision: number = 1,
): Coordinates {
  const roundDegrees = (degrees: number, cellCount: number): number =>
    Math.round(degrees * cellCount * precision) / (cellCount * precision);
  return {
    lat: roundDegrees(lat, CELLS_PER_LATITUDE_DEGREE),
    lon: roundDegrees(lon, CELLS_PER_LONGITUDE_DEGREE),
  };
}

function removeStopCopies(stops: Stop[], field: 'id' | 'name'): Stop[] {
  return groupItems(stops, stop => stop[field], isSameStop).map(
    ([stop]) => stop,
  );
}

/** Returns the stops within NEARBY_RADIUS_METERS, each once, nearest first. */
export function selectNearbyStops(
  stops: Stop[],
  position: Coordinates,
): NearbyStop[] {
  return removeStopCopies(removeStopCopies(stops, 'id'), 'name')
    .map(stop => ({
      stop,
      distanceMeters: calculateDistanceMeters(position, stop),
    }))
    .filter(({ distanceMeters }) => distanceMeters <= NEARBY_RADIUS_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** Returns 0 for a traveller who stands at the stop. */
export function estimateWalkMinutes(
  distanceMeters: number,
  walkingSpeed: WalkingSpeed,
): number {
  const speedFactor =
    WALKING_METERS_PER_SECOND[walkingSpeed] / WALKING_METERS_PER_SECOND.normal;
  return Math.round(
    distanceMeters / (STRAIGHT_LINE_METERS_PER_MINUTE * speedFactor),
  );
}
