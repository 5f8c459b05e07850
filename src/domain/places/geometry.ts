import { decode, encode } from '@googlemaps/polyline-codec';
import { getDistance } from 'geolib';
import type { Coordinates, EncodedPolyline } from '../types';

// A flat projection for Dutch latitudes. Geodesic distances cost too much in nested loops.
export const METERS_PER_LATITUDE_DEGREE = 111_200;
export const METERS_PER_LONGITUDE_DEGREE = 68_400;

const MAX_SAME_POSITION_METERS = 50;

export function calculateDistanceMeters(
  from: Coordinates,
  to: Coordinates,
): number {
  return getDistance(from, to);
}

/** Reports whether two points are too close together to be a journey's two ends. */
export function isSamePosition(
  first: Coordinates,
  second: Coordinates,
): boolean {
  return calculateDistanceMeters(first, second) <= MAX_SAME_POSITION_METERS;
}

export function estimateDistanceMeters(
  from: Coordinates,
  to: Coordinates,
): number {
  const deltaX = (to.lon - from.lon) * METERS_PER_LONGITUDE_DEGREE;
  const deltaY = (to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE;
  return Math.sqrt(deltaX ** 2 + deltaY ** 2);
}

export function isWithinDistance(
  first: Coordinates,
  second: Coordinates,
  maxMeters: number,
): boolean {
  return estimateDistanceMeters(first, second) <= maxMeters;
}

export function sortByDistance<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates,
): Item[] {
  return items
    .map(item => ({ item, distance: calculateDistanceMeters(origin, item) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ item }) => item);
}

/** Decodes `geometry`; without it, joins the stops that have coordinates. */
export function getRouteCoordinates(
  geometry: EncodedPolyline | null,
  stopCoordinates: (Coordinates | null)[],
): Coordinates[] {
  if (geometry === null) {
    return stopCoordinates.filter(coordinates => coordinates !== null);
  }
  return decode(geometry.points, geometry.precision).map(([lat, lon]) => ({
    lat,
    lon,
  }));
}

export function reversePolyline({
  points,
  precision,
}: EncodedPolyline): EncodedPolyline {
  return {
    points: encode(decode(points, precision).reverse(), precision),
    precision,
  };
}
