import {
  createIsoTime,
  createTrip,
  createTripStop,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { getRouteCoordinates } from '../../places/geometry';
import { getTripDestination } from '../destination';
import { createTripJourney, findTripSection } from '../tripJourney';
import { encodeRoute } from '../tripRoute';

/** Stops A to E on a line to the north, at 10:00, 10:10 and so on. */
function createLetterTrip(overridesByName = {}) {
  const stops = [...'ABCDE'].map((name, index) =>
    createTripStop({
      name,
      stopId: name,
      time: createIsoTime(`10:${index}0`),
      coordinates: { lat: 52 + index / 8, lon: 5 },
      ...overridesByName[name],
    }),
  );
  return createTrip({ stops });
}

function findSection(
  trip,
  { from = 'B', to = 'D', direction = 'departures', now = '09:58' } = {},
) {
  const selection = {
    stopId: from,
    plannedTime: createIsoTime('10:10'),
    direction,
  };
  return findTripSection(
    trip,
    selection,
    'ABCDE'.indexOf(to),
    parseTestTime(now),
  );
}

test.each([
  ['the selected stop', {}, {}, 'B'],
  ['the selected stop after boarding', {}, { now: '10:25' }, 'B'],
  [
    'the stop after a skipped selected stop',
    { B: { cancelled: true } },
    {},
    'C',
  ],
  [
    'the last passed stop for an arrival',
    {},
    { from: 'D', direction: 'arrivals', now: '10:25' },
    'C',
  ],
])('findTripSection starts at %s', (_name, stops, options, expectedName) => {
  expect(findSection(createLetterTrip(stops), options).from.name).toBe(
    expectedName,
  );
});

test.each([
  ['an earlier stop', {}, { to: 'A' }],
  ['the selected stop', {}, { to: 'B' }],
  ['a passed stop', {}, { now: '10:35' }],
  ['a skipped stop', { D: { cancelled: true } }, {}],
  ['a stop without alighting', { D: { canAlight: false } }, {}],
])('findTripSection returns null for %s', (_name, stops, options) => {
  expect(findSection(createLetterTrip(stops), options)).toBeNull();
});

test('createTripJourney keeps only the shape between both stops', () => {
  const shape = [52, 52.1, 52.2, 52.3, 52.4, 52.5].map(lat => ({
    lat,
    lon: 5,
  }));
  const trip = { ...createLetterTrip(), geometry: encodeRoute(shape) };
  const { legs } = createTripJourney(
    trip,
    findSection(trip),
    createIsoTime('09:58'),
  );
  expect(
    getRouteCoordinates(legs[0].geometry, []).map(point => point.lat),
  ).toEqual([52.125, 52.2, 52.3, 52.375]);
});

test.each([
  [1, 'C'],
  [3, 'E'],
])(
  'a trip with headsign C goes from stop %d to %s',
  (stopIndex, destination) => {
    const trip = { ...createLetterTrip(), destination: 'C' };
    expect(getTripDestination(trip, trip.stops[stopIndex])).toEqual({
      destination,
      plannedDestination: null,
    });
  },
);
