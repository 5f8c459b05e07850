import fc from 'fast-check';
import { createStop } from '../../../../dev/testing/factories';
import { calculateDistanceMeters } from '../../places/geometry';
import { NEARBY_RADIUS_METERS } from '../../limits';
import {
  estimateWalkMinutes,
  NEARBY_REQUEST_RADIUS_METERS,
  roundPosition,
  selectNearbyStops,
} from '../nearbyStops';

const position = { lat: 52, lon: 5 };
const METERS_PER_LATITUDE_DEGREE = 111_300;

function createOffsetStop(id: string, name: string, meters: number) {
  const lat = position.lat + meters / METERS_PER_LATITUDE_DEGREE;
  return createStop({ ...position, id, name, lat });
}

test('the request radius around roundPosition covers 1 km around any Dutch position', () => {
  const positions = fc.record({
    lat: fc.double({ min: 50.7, max: 53.6, noNaN: true }),
    lon: fc.double({ min: 3.3, max: 7.3, noNaN: true }),
  });

  fc.assert(
    fc.property(positions, exactPosition => {
      const offsetMeters = calculateDistanceMeters(
        exactPosition,
        roundPosition(exactPosition),
      );
      expect(offsetMeters + NEARBY_RADIUS_METERS).toBeLessThanOrEqual(
        NEARBY_REQUEST_RADIUS_METERS,
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('selectNearbyStops returns the stops within 1 km, nearest first', () => {
  const stops = [
    createOffsetStop('a', 'A', 990),
    createOffsetStop('b', 'B', 1010),
    createOffsetStop('c', 'C', 50),
  ];

  expect(selectNearbyStops(stops, position).map(({ stop }) => stop.id)).toEqual(
    ['c', 'a'],
  );
});

test('selectNearbyStops merges two stops with one name that are 30 m apart', () => {
  const stops = [
    createOffsetStop('a', 'Markt', 100),
    createOffsetStop('b', 'Markt', 130),
  ];

  expect(selectNearbyStops(stops, position)).toHaveLength(1);
});

test.each([
  [20, 'normal', 0],
  [220, 'normal', 3],
  [690, 'normal', 10],
  [690, 'slow', 13],
])(
  'estimateWalkMinutes converts %i m at %s speed to %i min',
  (meters, speed, expectedMinutes) => {
    expect(estimateWalkMinutes(meters, speed)).toBe(expectedMinutes);
  },
);
