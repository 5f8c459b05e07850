import { calculateStopProgress } from '../vehicle';

const createPoints = latitudes => latitudes.map(lat => ({ lat, lon: 5 }));

test('calculateStopProgress returns 0.5 for a stop halfway along the first segment', () => {
  const [progress] = calculateStopProgress(
    createPoints([52, 52.02, 52.04]),
    createPoints([52.01]),
  );
  expect(progress).toBeCloseTo(0.5);
});

test('calculateStopProgress locates the last stop of a loop at the end of the route', () => {
  const loop = createPoints([52, 52.02, 52]);
  expect(calculateStopProgress(loop, loop)).toEqual([0, 1, 2]);
});
