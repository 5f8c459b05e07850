import fc from 'fast-check';
import {
  createDeparture,
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { buildBoardRows, getDepartureTime } from '../board';
import { formatIsoTime, MINUTE_MS } from '../../time/time';

function createTimedDeparture(tripId, plannedTime, expectedTime = plannedTime) {
  return createDeparture({
    tripId,
    plannedTime: createIsoTime(plannedTime),
    expectedTime: createIsoTime(expectedTime),
  });
}

function getTripIds(departures, now = '09:00') {
  return buildBoardRows(departures, parseTestTime(now)).map(
    row => row.departure.tripId,
  );
}

test('buildBoardRows sorts by expected time', () => {
  const departures = [
    createTimedDeparture('A', '10:00', '10:10'),
    createTimedDeparture('B', '10:05'),
  ];
  expect(getTripIds(departures)).toEqual(['B', 'A']);
});

test('buildBoardRows sorts a row after midnight last', () => {
  const departures = [
    createDeparture({ tripId: 'B', plannedTime: '2027-01-09T00:07+01:00' }),
    createTimedDeparture('A', '23:55'),
  ];
  expect(getTripIds(departures, '23:50')).toEqual(['A', 'B']);
});

test.each([
  ['09:23', ['A']],
  ['09:27:59', ['A']],
  ['09:28', []],
])('buildBoardRows of 09:20 +7 at %s returns %j', (now, expectedTripIds) => {
  expect(
    getTripIds([createTimedDeparture('A', '09:20', '09:27')], now),
  ).toEqual(expectedTripIds);
});

test('buildBoardRows lists a row that two pages contain once', () => {
  const departures = [
    createTimedDeparture('A', '10:00'),
    createTimedDeparture('A', '10:00', '10:02'),
  ];
  expect(getTripIds(departures)).toEqual(['A']);
});

test('buildBoardRows lists both calls of a loop trip', () => {
  const departures = [
    createTimedDeparture('A', '10:00'),
    createTimedDeparture('A', '10:20'),
  ];
  expect(getTripIds(departures)).toEqual(['A', 'A']);
});

describe('with a cancelled train and an added train in the same minute', () => {
  const departures = [
    createDeparture({
      tripId: 'added',
      mode: 'train',
      destination: 'Venlo',
      isAdded: true,
    }),
    createDeparture({
      tripId: 'other',
      mode: 'train',
      destination: 'Tiel',
      isAdded: true,
    }),
    createDeparture({
      tripId: 'cancelled',
      mode: 'train',
      destination: 'Venlo',
      cancelled: true,
    }),
  ];

  test('buildBoardRows sorts the replacement after the cancelled train', () => {
    expect(getTripIds(departures)).toEqual(['cancelled', 'added', 'other']);
  });

  test('buildBoardRows marks only the train with the same destination', () => {
    const rows = buildBoardRows(departures, parseTestTime('09:00'));
    expect(rows.map(row => row.isReplacement)).toEqual([false, true, false]);
  });
});

test('buildBoardRows returns exactly the upcoming times, in ascending order', () => {
  const now = parseTestTime('10:00');
  const minutesArbitrary = fc.tuple(
    fc.integer({ min: -30, max: 1500 }),
    fc.integer({ min: -5, max: 120 }),
  );
  fc.assert(
    fc.property(fc.array(minutesArbitrary), rows => {
      const departures = rows.map(([offset, delay], index) =>
        createDeparture({
          tripId: String(index),
          plannedTime: formatIsoTime(now + offset * MINUTE_MS),
          expectedTime: formatIsoTime(now + (offset + delay) * MINUTE_MS),
        }),
      );
      const expectedTimes = rows
        .map(([offset, delay]) => now + (offset + delay) * MINUTE_MS)
        .filter(time => time >= now)
        .sort((first, second) => first - second);
      expect(
        buildBoardRows(departures, now).map(row =>
          getDepartureTime(row.departure),
        ),
      ).toEqual(expectedTimes);
    }),
    { seed: 1 },
  );
});

test('buildBoardRows expires a cancelled row by its planned time', () => {
  const departure = {
    ...createTimedDeparture('A', '10:00', '10:20'),
    cancelled: true,
  };
  expect(getTripIds([departure], '10:01')).toEqual([]);
});
