import { createDeparture } from '../../../../dev/testing/factories';
import {
  getCommonMode,
  listLineOptions,
  toggleLineDirection,
} from '../lineFilter';
import type { LineDirection } from '../../types';

const tram2: LineDirection = { mode: 'tram', line: '2', destination: 'Dam' };
const tram12: LineDirection = { ...tram2, line: '12' };
const bus397: LineDirection = { ...tram2, mode: 'bus', line: '397' };

test('listLineOptions sorts by mode, then by line number', () => {
  const departures = [tram12, tram2, bus397].map(createDeparture);

  expect(listLineOptions(departures, [])).toMatchObject([
    bus397,
    tram2,
    tram12,
  ]);
});

test('listLineOptions lists each line of departures and lineFilter once', () => {
  const departures = [tram2, tram2].map(createDeparture);

  expect(listLineOptions(departures, [tram2, tram12])).toMatchObject([
    tram2,
    tram12,
  ]);
});

test('toggleLineDirection adds only the identifying fields of a departure', () => {
  expect(toggleLineDirection([], createDeparture(tram2))).toEqual([tram2]);
});

test('toggleLineDirection removes one direction and keeps the other', () => {
  const oppositeDirection = { ...tram2, destination: 'Nieuw Sloten' };

  expect(toggleLineDirection([tram2, oppositeDirection], tram2)).toEqual([
    oppositeDirection,
  ]);
});

test.each([
  ['tram', [tram2, tram12]],
  [null, [tram2, bus397]],
  [null, []],
])('getCommonMode returns %s for %j', (expectedMode, lineFilter) => {
  expect(getCommonMode(lineFilter)).toBe(expectedMode);
});
