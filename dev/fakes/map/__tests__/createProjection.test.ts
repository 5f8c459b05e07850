import { MAP_EDGE_PADDING } from '../../../../src/theme/mapStyles';
import { createProjection } from '../createProjection';

const SIZE = { width: 400, height: 800 };
const PADDING = { top: 50, bottom: 300 };
const NORTH = { lat: 52.4, lon: 4.9 };
const SOUTH = { lat: 52.3, lon: 4.9 };

test('createProjection fits a route between the top and the bottom padding', () => {
  const { projectCoordinates } = createProjection(
    [NORTH, SOUTH],
    SIZE,
    PADDING,
  );

  expect(projectCoordinates(NORTH).y).toBeCloseTo(50 + MAP_EDGE_PADDING.top);
  expect(projectCoordinates(SOUTH).y).toBeCloseTo(
    500 - MAP_EDGE_PADDING.bottom,
  );
});

test('createProjection centres a single coordinate horizontally', () => {
  const { projectCoordinates } = createProjection([NORTH], SIZE, PADDING);

  expect(projectCoordinates(NORTH).x).toBe(200);
});

test('createProjection returns the coordinates in the middle of the visible area after a pan', () => {
  const { center, projectCoordinates } = createProjection(
    [NORTH],
    SIZE,
    PADDING,
    { x: 30, y: -80 },
  );

  expect(projectCoordinates(center)).toEqual({
    x: expect.closeTo(200),
    y: expect.closeTo(275),
  });
});
