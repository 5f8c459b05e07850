import { decode, encode } from '@googlemaps/polyline-codec';
import { getDistance } from 'geolib';
import type { Coordinates, EncodedPolyline } from '../types';

export function calculateDistanceMeters(
  from: Coordinates,
  to: Coordinates,
): number {
  return getDistance(from, to);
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
