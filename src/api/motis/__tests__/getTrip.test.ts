import { createIsoTime } from '../../../../dev/testing/factories';
import { setUpProvider } from '../../http/__tests__/setUpProvider';
import {
  createCall,
  createItinerary,
  createMotisLeg,
  createPlace,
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
