import { assignLabelSides } from '../assignLabelSides';

const FRAME = { width: 250, height: 120 };
const NORTH = { lat: 52.4, lon: 5 };
const SOUTH = { lat: 52, lon: 5 };
const NORTH_EAST = { lat: 52.4, lon: 6.3 };

test('assignLabelSides puts labels on the outside of the route', () => {
  expect(
    assignLabelSides([NORTH, SOUTH], [NORTH, SOUTH], SOUTH, FRAME),
  ).toEqual(['above', 'below']);
});

test('assignLabelSides omits the third label at one position', () => {
  expect(
    assignLabelSides([NORTH, NORTH, NORTH], [NORTH, SOUTH], SOUTH, FRAME),
  ).toEqual(['above', 'below', undefined]);
});

test('assignLabelSides avoids the button in a top corner', () => {
  expect(
    assignLabelSides([NORTH_EAST], [NORTH_EAST, SOUTH], SOUTH, FRAME),
  ).toEqual(['below']);
});

test('assignLabelSides avoids the pin', () => {
  expect(
    assignLabelSides([{ lat: 52.08, lon: 5 }], [NORTH, SOUTH], SOUTH, FRAME),
  ).toEqual(['above']);
});
