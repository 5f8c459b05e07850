import { layOutLabels } from '../layOutLabels';

const FRAME = { width: 250, height: 120, fontScale: 1 };
const NORTH = { lat: 52.4, lon: 5 };
const SOUTH = { lat: 52, lon: 5 };
const EAST = { lat: 52, lon: 7 };

function listSides(...positions) {
  const points = positions.map(coordinates => ({
    name: 'Den Haag Centraal',
    coordinates,
  }));
  return layOutLabels(points, [NORTH, SOUTH], SOUTH, FRAME).map(
    layout => layout?.side,
  );
}

test('layOutLabels puts labels on the outside of the route', () => {
  expect(listSides(NORTH, SOUTH)).toEqual(['above', 'below']);
});

test('layOutLabels labels only the first of two points that overlap', () => {
  expect(listSides(NORTH, { lat: 52.39, lon: 5 })).toEqual([
    'above',
    undefined,
  ]);
});

test('layOutLabels avoids the label of a neighbour', () => {
  expect(listSides(NORTH, { lat: 52.4, lon: 5.3 })).toEqual(['above', 'below']);
});

test('layOutLabels avoids the pin', () => {
  expect(listSides({ lat: 52.08, lon: 5 })).toEqual(['above']);
});

test('layOutLabels moves a long name at an edge inwards', () => {
  const points = [SOUTH, EAST].map(coordinates => ({
    name: 'Station Pijnacker Centrum',
    coordinates,
  }));

  const [westLabel, eastLabel] = layOutLabels(
    points,
    [SOUTH, EAST],
    EAST,
    FRAME,
  );

  expect(westLabel.offsetX).toBeGreaterThan(0);
  expect(eastLabel.offsetX).toBeLessThan(0);
});
