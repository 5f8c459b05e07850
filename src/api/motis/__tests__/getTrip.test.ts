import { createIsoTime } from '../../../../dev/testing/factories';
import { setUpProvider } from '../../http/__tests__/setUpProvider';
import {
  createCall,
  createItinerary,
  createMotisLeg,
  createPlace,
  ROTTERDAM,
  TRIP_ID,
} from './motisFactories';

const context = setUpProvider();

function getTrip(...legOverrides) {
  const legs = legOverrides.map(overrides =>
    createMotisLeg('10:00', '10:12', overrides),
  );
  context.serveBody('trip', createItinerary(legs));
  return context.provider.getTrip(TRIP_ID);
}

test('getTrip returns the line and every stop, including skipped stops', async () => {
  const intermediateStops = [
    createCall('10:07', { name: 'Schiedam Centrum', cancelled: true }),
  ];
  expect(await getTrip({ intermediateStops })).toMatchObject({
    id: TRIP_ID,
    line: 'IC',
    destination: 'Dordrecht',
    operator: 'NS',
    realtime: false,
    cancelled: false,
    stops: [
      { name: 'Delft', cancelled: false },
      { name: 'Schiedam Centrum', cancelled: true },
      { name: 'Rotterdam Centraal', cancelled: false },
    ],
  });
});

test('the first stop has its departure as time', async () => {
  const from = createPlace({
    scheduledDeparture: createIsoTime('10:00'),
    departure: createIsoTime('10:02'),
  });
  const { stops } = await getTrip({ from, realTime: true });
  expect(stops[0]).toMatchObject({
    time: createIsoTime('10:00'),
    expectedTime: createIsoTime('10:02'),
  });
});

test('a stop without a prediction has no expected time on a live trip', async () => {
  const from = createCall('10:00', { arrivalTimestampReason: 'NO_RT_DATA' });
  const { stops } = await getTrip({ from, realTime: true });
  expect(stops.map(stop => stop.expectedTime)).toEqual([
    null,
    createIsoTime('10:12'),
  ]);
});

test('a stop at 0,0 is listed without coordinates', async () => {
  const { stops } = await getTrip({
    intermediateStops: [
      createCall('10:07', { name: 'Kethel', lat: 0, lon: 0 }),
    ],
  });
  expect(stops[1]).toMatchObject({ name: 'Kethel', coordinates: null });
});

test('getTrip returns the requested trip of a vehicle that changes its line', async () => {
  const trip = await getTrip(
    { mode: 'BUS', displayName: '3', tripId: 'previous' },
    { mode: 'BUS', displayName: '4' },
  );
  expect(trip.line).toBe('4');
});

describe('a vehicle that changes its trip id in Rotterdam', () => {
  function getThroughTrip(overrides = {}) {
    const nextLeg = createMotisLeg('10:15', '10:30', {
      tripId: 'next',
      interlineWithPreviousLeg: true,
      from: createCall('10:15', { name: 'Rotterdam Centraal', ...ROTTERDAM }),
      to: createCall('10:30', { name: 'Dordrecht', lat: 51.807, lon: 4.668 }),
      ...overrides,
    });
    return getTrip({}, nextLeg);
  }

  test('has the stops up to its headsign, with one call in Rotterdam', async () => {
    expect((await getThroughTrip()).stops).toMatchObject([
      { name: 'Delft' },
      {
        name: 'Rotterdam Centraal',
        time: createIsoTime('10:12'),
        departureTime: createIsoTime('10:15'),
      },
      { name: 'Dordrecht' },
    ]);
  });

  test('continues after a change of trip id at another station of its last town', async () => {
    const south = { name: 'Dordrecht Zuid', lat: 51.79, lon: 4.671 };
    const nextLeg = createMotisLeg('10:15', '10:30', {
      tripId: 'next',
      interlineWithPreviousLeg: true,
      from: createCall('10:15', south),
      to: createCall('10:30', { name: 'Dordrecht', lat: 51.807, lon: 4.668 }),
    });
    const trip = await getTrip({ to: createCall('10:12', south) }, nextLeg);
    expect(trip.stops.at(-1).name).toBe('Dordrecht');
  });

  test('ends in Rotterdam when the second trip is cancelled', async () => {
    const { stops } = await getThroughTrip({ cancelled: true });
    expect(stops.map(stop => stop.cancelled)).toEqual([false, false, true]);
  });

  test('names a second trip with another headsign as its continuation', async () => {
    const to = createCall('10:40', { name: 'Breda', lat: 51.595, lon: 4.78 });
    const trip = await getThroughTrip({ headsign: 'Breda', to });
    expect(trip.stops).toHaveLength(2);
    expect(trip.continuation).toMatchObject({
      tripId: 'next',
      destination: 'Breda',
    });
  });

  test('omits the return trip', async () => {
    const trip = await getThroughTrip({ to: createCall('10:30') });
    expect(trip.stops).toHaveLength(2);
    expect(trip.continuation).toBeNull();
  });
});

test('getTrip keeps a known geometry instead of requesting it', async () => {
  const geometry = { points: '_p~iF~ps|U', precision: 5 };
  context.serveBody('trip', createItinerary([createMotisLeg()]));

  const trip = await context.provider.getTrip(TRIP_ID, undefined, geometry);

  expect(trip.geometry).toBe(geometry);
  expect(context.getQueries('trip')).toMatchObject([{ detailedLegs: 'false' }]);
});
