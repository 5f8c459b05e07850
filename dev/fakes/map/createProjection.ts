import {
  METERS_PER_LATITUDE_DEGREE,
  METERS_PER_LONGITUDE_DEGREE,
} from '../../../src/domain/places/geometry';
import type { Coordinates } from '../../../src/domain/types';
import type { MapViewProps } from '../../../src/services';
import { MAP_EDGE_PADDING } from '../../../src/theme/mapStyles';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Projection {
  pixelsPerMeter: number;
  /** The coordinates in the middle of the area inside the padding. */
  center: Coordinates;
  projectCoordinates(coordinates: Coordinates): Point;
}

const MIN_FITTED_LENGTH = 48;
const SINGLE_POINT_PIXELS_PER_METER = 0.6;
const MAX_PIXELS_PER_METER = 1.6;
const DEFAULT_CENTER: Coordinates = { lat: 52.3731, lon: 4.8926 };

function convertToMeters({ lat, lon }: Coordinates): Point {
  return {
    x: lon * METERS_PER_LONGITUDE_DEGREE,
    y: -lat * METERS_PER_LATITUDE_DEGREE,
  };
}

function measureRange(values: number[]): { center: number; length: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return { center: (minimum + maximum) / 2, length: maximum - minimum };
}

/** Fits `fittedCoordinates` into the part of `size` inside `padding`, then pans by `offset`. */
export function createProjection(
  fittedCoordinates: Coordinates[],
  size: Size,
  padding: MapViewProps['padding'],
  offset: Point = { x: 0, y: 0 },
): Projection {
  const points = (
    fittedCoordinates.length > 0 ? fittedCoordinates : [DEFAULT_CENTER]
  ).map(convertToMeters);
  const xRange = measureRange(points.map(point => point.x));
  const yRange = measureRange(points.map(point => point.y));
  const top = padding.top + MAP_EDGE_PADDING.top;
  const bottom = size.height - padding.bottom - MAP_EDGE_PADDING.bottom;
  const width = size.width - MAP_EDGE_PADDING.left - MAP_EDGE_PADDING.right;
  const pixelsPerMeter = Math.min(
    Math.max(width, MIN_FITTED_LENGTH) / xRange.length,
    Math.max(bottom - top, MIN_FITTED_LENGTH) / yRange.length,
    points.length === 1 ? SINGLE_POINT_PIXELS_PER_METER : MAX_PIXELS_PER_METER,
  );
  const origin = {
    x: size.width / 2 + offset.x,
    y: (top + bottom) / 2 + offset.y,
  };

  return {
    pixelsPerMeter,
    center: {
      lat:
        (offset.y / pixelsPerMeter - yRange.center) /
        METERS_PER_LATITUDE_DEGREE,
      lon:
        (xRange.center - offset.x / pixelsPerMeter) /
        METERS_PER_LONGITUDE_DEGREE,
    },
    projectCoordinates(coordinates) {
      const { x, y } = convertToMeters(coordinates);
      return {
        x: origin.x + (x - xRange.center) * pixelsPerMeter,
        y: origin.y + (y - yRange.center) * pixelsPerMeter,
      };
    },
  };
}
