import { assignLabelSides } from '../assignLabelSides';

const FRAME = { width: 250, height: 120, buttonGap: 0 };
const NORTH = { lat: 52.4, lon: 5 };
const SOUTH = { lat: 52, lon: 5 };
const NORTH_EAST = { lat: 52.4, lon: 6.3 };

function createPoints(...positions) {
  return positions.map(coordinates => ({ name: 'Delft', coordinates }));
}

test('assignLabelSides puts labels on the outside of the route', () => {
  expect(
    assignLabelSides(createPoints(NORTH, SOUTH), [NORTH, SOUTH], SOUTH, FRAME),
  ).toEqual(['above', 'below']);
});

test('assignLabelSides labels only the first of two points that overlap', () => {
  const points = createPoints(NORTH, { lat: 52.39, lon: 5 });

  expect(assignLabelSides(points, [NORTH, SOUTH], SOUTH, FRAME)).toEqual([
    'above',
    undefined,
  ]);
});

test('assignLabelSides moves a long name away from its neighbour', () => {
  const points = [
    { name: 'Delft', coordinates: NORTH },
    { name: 'Den Haag Centraal', coordinates: { lat: 52.4, lon: 5.3 } },
  ];

  expect(assignLabelSides(points, [NORTH, SOUTH], SOUTH, FRAME)).toEqual([
    'above',
    'below',
  ]);
});

test.each([
  [0, 'below'],
  [40, 'above'],
])(
  'with a buttonGap of %i, assignLabelSides puts the label of a top corner %s',
  (buttonGap, expectedSide) => {
    expect(
      assignLabelSides(createPoints(NORTH_EAST), [NORTH_EAST, SOUTH], SOUTH, {
        ...FRAME,
        buttonGap,
      }),
    ).toEqual([expectedSide]);
  },
);

test('assignLabelSides avoids the pin', () => {
  const points = createPoints({ lat: 52.08, lon: 5 });

  expect(assignLabelSides(points, [NORTH, SOUTH], SOUTH, FRAME)).toEqual([
    'above',
  ]);
});
