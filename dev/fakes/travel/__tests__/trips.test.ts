import { calculateDistanceMeters } from '../../../../src/domain/places/geometry';
import { createIsoTime } from '../../../testing/factories';
import { ROUTES } from '../routes';
import { getSampleStop } from '../sampleData';
import { createBoardRequest, createTestProvider } from './requests';

const provider = createTestProvider();

async function findTripId(stopId: string, line: string) {
  const { departures } = await provider.getDepartures(
    createBoardRequest({ stop: getSampleStop(stopId) }),
  );
  return departures.find(departure => departure.line === line)!.tripId;
}

test.each(['leidseplein', 'utrecht-centraal'])(
  'getTrip agrees with each board row at %s',
  async stopId => {
    const { departures } = await provider.getDepartures(
      createBoardRequest({ stop: getSampleStop(stopId), rowCount: 40 }),
    );

    for (const row of departures) {
      const { line, destination, cancelled, realtime, platform } = row;
      const trip = await provider.getTrip(row.tripId);

      expect(trip).toMatchObject({ line, destination, cancelled, realtime });
      expect(trip.stops.find(stop => stop.stopId === row.stopId)).toMatchObject(
        {
          departureTime: row.plannedTime,
          expectedDepartureTime: row.expectedTime,
          platform,
        },
      );
    }
  },
);

test('getTrip returns the notice of bus 28', async () => {
  const trip = await provider.getTrip(await findTripId('neude', '28'));

  expect(trip.notices).toHaveLength(1);
});

test('getTrip rejects with notFound for an unknown id', async () => {
  await expect(provider.getTrip('unknown')).rejects.toMatchObject({
    kind: 'notFound',
  });
});

test('every tram route has at least 10 stops', () => {
  const shortRoutes = ROUTES.filter(
    ({ definition, stopTimes }) =>
      definition.mode === 'tram' && stopTimes.length < 10,
  );

  expect(shortRoutes).toEqual([]);
});

test.each([
  ['2', '09:56:50'],
  ['12', '09:57:55'],
])(
  'getVehiclePositions at 09:58 dates the position of tram %s at %s',
  async (line, expectedTime) => {
    const tripId = await findTripId('leidseplein', line);

    expect(await provider.getVehiclePositions(tripId)).toMatchObject([
      { tripId, timestamp: createIsoTime(expectedTime) },
    ]);
  },
);

test('getVehiclePositions moves a vehicle to the stop by its expected time', async () => {
  const stop = getSampleStop('leidseplein');
  const tripId = await findTripId(stop.id, '12');

  const [earlierPosition] = await provider.getVehiclePositions(tripId);
  const [laterPosition] =
    await createTestProvider('09:59:05').getVehiclePositions(tripId);

  expect(calculateDistanceMeters(earlierPosition, stop)).toBeGreaterThan(100);
  expect(calculateDistanceMeters(laterPosition, stop)).toBe(0);
});

test('getVehiclePositions returns no position after the trip has ended', async () => {
  const tripId = await findTripId('leidseplein', '12');

  expect(await createTestProvider('11:00').getVehiclePositions(tripId)).toEqual(
    [],
  );
});

test.each([
  ['a metro', 'vijzelgracht', '52'],
  ['a ferry', 'ndsm-werf', 'F4'],
  ['a cancelled tram', 'leidseplein', '19'],
  ['a schedule-only bus', 'leidseplein', '357'],
])(
  'getVehiclePositions returns no position for %s',
  async (_, stopId, line) => {
    const tripId = await findTripId(stopId, line);

    expect(await provider.getVehiclePositions(tripId)).toEqual([]);
  },
);
