import { calculateRegion } from '../mapGeometry';

const POINT = { lat: 52, lon: 4.35 };

test('calculateRegion spans 0.005 degrees around a single point', () => {
  expect(calculateRegion([POINT]).latitudeDelta).toBe(0.005);
});

test('calculateRegion spans 0.001 degrees around two points that are 20 m apart', () => {
  const oppositePoint = { ...POINT, lat: 52.00018 };
  expect(calculateRegion([POINT, oppositePoint]).latitudeDelta).toBe(0.001);
});
