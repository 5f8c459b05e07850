import { encode } from '@googlemaps/polyline-codec';
import { getRouteCoordinates } from '../places/geometry';
import type { Coordinates, EncodedPolyline, Trip, TripStop } from '../types';
import { calculateStopProgress } from './vehicle';

const POLYLINE_PRECISION = 6;

export interface LocatedTripStop extends TripStop {
  coordinates: Coordinates;
}

export interface TripRoute {
  coordinates: Coordinates[];
  /** `progress` is a position along `coordinates`; see calculateRouteProgress. */
  stops: { stop: LocatedTripStop; progress: number }[];
}

export function hasCoordinates(stop: TripStop): stop is LocatedTripStop {
  return stop.coordinates !== null;
}

export function encodeRoute(coordinates: Coordinates[]): EncodedPolyline {
  return {
    points: encode(
      coordinates.map(({ lat, lon }) => [lat, lon]),
      POLYLINE_PRECISION,
    ),
    precision: POLYLINE_PRECISION,
  };
}

export function createTripRoute(trip: Trip): TripRoute {
  const stops = trip.stops.filter(hasCoordinates);
  const stopCoordinates = stops.map(stop => stop.coordinates);
  const coordinates = getRouteCoordinates(trip.geometry, stopCoordinates);
  const progressValues = calculateStopProgress(coordinates, stopCoordinates);
  return {
    coordinates,
    stops: stops.map((stop, index) => ({
      stop,
      progress: progressValues[index],
    })),
  };
}

/** Returns the shape of `trip` between two of its stops. */
export function sliceTripGeometry(
  trip: Trip,
  from: LocatedTripStop,
  to: LocatedTripStop,
): EncodedPolyline | null {
  if (trip.geometry === null) {
    return null;
  }
  const route = createTripRoute(trip);
  const [startIndex, endIndex] = route.stops
    .filter(({ stop }) => stop === from || stop === to)
    .map(({ progress }) => Math.floor(progress) + 1);
  return encodeRoute([
    from.coordinates,
    ...route.coordinates.slice(startIndex, endIndex),
    to.coordinates,
  ]);
}
