import {
  createIsoTime,
  createTrip,
  createTripStop,
  parseTestTime,
} from '../../../../dev/testing/factories';
import {
  createTripDeparture,
  findNextStopIndex,
  findSelectedStop,
  getTripChanges,
} from '../trip';

/** One stop per letter, at 10:00, 10:10 and so on. */
function createLetterTrip(stopNames, cancelledNames = '') {
  return createTrip({
    stops: [...stopNames].map((name, index) =>
      createTripStop({
        name,
        stopId: name,
        time: createIsoTime(`10:${index}0`),
        cancelled: cancelledNames.includes(name),
      }),
    ),
  });
}

test('findSelectedStop returns the second call of a loop trip', () => {
  const trip = createLetterTrip('ABCBD');
  const stop = findSelectedStop(trip, {
    stopId: 'B',
    plannedTime: createIsoTime('10:30'),
    direction: 'departures',
  });
  expect(stop).toBe(trip.stops[3]);
});

test('findSelectedStop uses the stop id for two calls in one minute', () => {
  const trip = createTrip({
    stops: [
      createTripStop({ name: 'Station Delft Campus', stopId: 'campus' }),
      createTripStop({ name: 'Station Delft', stopId: 'station' }),
    ],
  });
  const stop = findSelectedStop(trip, {
    stopId: 'station',
    plannedTime: createIsoTime('10:00'),
    direction: 'departures',
  });
  expect(stop).toBe(trip.stops[1]);
});

test.each([
  ['09:50', 0],
  ['10:05', 2],
  ['10:21', 3],
])(
  'findNextStopIndex at %s returns %d when stop 1 is skipped',
  (now, expectedIndex) => {
    expect(
      findNextStopIndex(createLetterTrip('ABC', 'B'), parseTestTime(now)),
    ).toBe(expectedIndex);
  },
);

test('getTripChanges reports cancelled last stops as an early terminus', () => {
  expect(getTripChanges(createLetterTrip('ABCD', 'CD'))).toMatchObject({
    earlyTerminus: { name: 'B' },
    skippedStops: [],
  });
});

test('getTripChanges reports a cancelled intermediate stop as skipped', () => {
  expect(getTripChanges(createLetterTrip('ABCD', 'B'))).toMatchObject({
    earlyTerminus: null,
    skippedStops: [{ name: 'B' }],
  });
});

test('createTripDeparture is not realtime at a stop without a prediction', () => {
  const trip = createTrip({ realtime: true });
  const stop = createTripStop({ expectedTime: null });
  expect(createTripDeparture(trip, stop, 'departures').realtime).toBe(false);
});
