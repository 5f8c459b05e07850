import { parseMode, parseStopModes } from '../modes';

test.each([
  ['SUBWAY', 'metro'],
  ['METRO', 'train'],
  ['SUBURBAN', 'train'],
  ['LONG_DISTANCE', 'train'],
  ['REGIONAL_FAST_RAIL', 'train'],
  ['OTHER', 'train'],
  ['COACH', 'bus'],
  ['TRAM', 'tram'],
  ['FERRY', 'ferry'],
  ['AIRPLANE', null],
])('parseMode converts %s to %s', (motisMode, expectedMode) => {
  expect(parseMode(motisMode)).toBe(expectedMode);
});

test('parseStopModes omits duplicates, unknown modes and OTHER', () => {
  expect(
    parseStopModes(['TRAM', 'COACH', 'BUS', 'OTHER', 'HYPERLOOP']),
  ).toEqual(['bus', 'tram']);
});
