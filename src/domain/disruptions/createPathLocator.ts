import {
  METERS_PER_LATITUDE_DEGREE,
  METERS_PER_LONGITUDE_DEGREE,
} from '../places/geometry';
import type { Coordinates } from '../types';

/**
 * Returns the nearest position on the path, as a point index with a fraction
 * between two points, or null when the path is farther away than `maxMeters`.
 */
type PathLocator = (target: Coordinates, maxMeters: number) => number | null;

function getBounds(values: number[]): [min: number, max: number] {
  return [
    values.reduce((min, value) => Math.min(min, value), Infinity),
    values.reduce((max, value) => Math.max(max, value), -Infinity),
  ];
}

export function createPathLocator(path: Coordinates[]): PathLocator {
  const xs = path.map(({ lon }) => lon * METERS_PER_LONGITUDE_DEGREE);
  const ys = path.map(({ lat }) => lat * METERS_PER_LATITUDE_DEGREE);
  const [minX, maxX] = getBounds(xs);
  const [minY, maxY] = getBounds(ys);

  return ({ lat, lon }, maxMeters) => {
    const x = lon * METERS_PER_LONGITUDE_DEGREE;
    const y = lat * METERS_PER_LATITUDE_DEGREE;
    if (Math.max(minX - x, x - maxX, minY - y, y - maxY) > maxMeters) {
      return null;
    }
    let position: number | null = null;
    let minSquaredDistance = maxMeters ** 2;
    for (let index = 0; index < path.length - 1; index++) {
      const segmentX = xs[index + 1] - xs[index];
      const segmentY = ys[index + 1] - ys[index];
      const offsetX = x - xs[index];
      const offsetY = y - ys[index];
      const projection =
        (offsetX * segmentX + offsetY * segmentY) /
        (segmentX ** 2 + segmentY ** 2 || 1);
      const fraction = Math.min(Math.max(projection, 0), 1);
      const squaredDistance =
        (offsetX - fraction * segmentX) ** 2 +
        (offsetY - fraction * segmentY) ** 2;
      if (squaredDistance < minSquaredDistance) {
        minSquaredDistance = squaredDistance;
        position = index + fraction;
      }
    }
    return position;
  };
}
