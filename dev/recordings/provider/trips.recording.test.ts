import { transit_realtime } from 'gtfs-realtime-bindings';
import {
  calculateDistanceMeters,
  getRouteCoordinates,
} from '../../../src/domain/places/geometry';
import { readRecording } from '../recordingServer';
import {
  listRecordings,
  readRecordingJson,
  replayRecording,
} from '../replayRecording';

const FEED_FILE = 'vehicle-positions/2025-03-21.pb';

function replayTrip(file) {
  const [{ tripId }] = readRecordingJson(file).legs;
  return replayRecording('trip', file, provider => provider.getTrip(tripId));
}

function replayPositions(tripIds) {
  return replayRecording('vehiclePositions', FEED_FILE, provider =>
    Promise.all(tripIds.map(tripId => provider.getVehiclePositions(tripId))),
  );
}

test.each(listRecordings('trip'))(
  '%s gives every stop and a route from the first',
  async file => {
    const [leg] = readRecordingJson(file).legs;
    const trip = await replayTrip(file);
    const stopCoordinates = trip.stops.map(stop => stop.coordinates);
    const [routeStart] = getRouteCoordinates(trip.geometry, stopCoordinates);

    expect(trip).toMatchObject({
      destination: leg.headsign,
      cancelled: leg.cancelled,
      realtime: leg.realTime,
      line: expect.stringMatching(/^\w{0,4}$/),
    });
    expect(trip.stops).toHaveLength(leg.intermediateStops.length + 2);
    expect(calculateDistanceMeters(routeStart, leg.from)).toBeLessThan(100);
  },
);

test('the train that skips Delft has no other cancelled stop', async () => {
  const { stops } = await replayTrip(
    'motis-local/delft-trip-skipped-stop.json',
  );
  expect(stops.filter(stop => stop.cancelled)).toMatchObject([
    { name: 'Delft' },
  ]);
});

test('the delayed train has expected times from Delft onwards', async () => {
  const { stops } = await replayTrip('motis-local/delft-trip-delayed.json');
  expect(stops.find(stop => stop.expectedTime !== null)).toMatchObject({
    name: 'Delft',
    expectedTime: '2026-10-09T06:11:00.000Z',
  });
});

test('the national feed has trip 284349180 at 52.36605, 4.88659', async () => {
  const [positions] = await replayPositions([
    '20250321_10:26_nl-OpenOV_284349180',
  ]);
  expect(positions).toMatchObject([
    {
      lat: expect.closeTo(52.36605, 5),
      lon: expect.closeTo(4.88659, 5),
      bearing: null,
      timestamp: '2025-03-21T09:54:11.000Z',
    },
  ]);
});

test('every 20th current vehicle has the position that gtfs-realtime-bindings decodes', async () => {
  const { header, entity } = transit_realtime.FeedMessage.decode(
    readRecording(FEED_FILE),
  );
  const vehicles = entity
    .map(({ vehicle }) => vehicle)
    .filter(
      ({ position, timestamp }) =>
        position && Number(header.timestamp) - Number(timestamp) < 600,
    )
    .filter((_vehicle, index) => index % 20 === 0);
  const positions = await replayPositions(
    vehicles.map(
      ({ trip }) =>
        `${trip.startDate}_${trip.startTime.slice(0, 5)}_nl-OpenOV_${trip.tripId}`,
    ),
  );

  expect(vehicles.length).toBeGreaterThan(100);
  expect(positions).toEqual(
    vehicles.map(({ position }) =>
      expect.arrayContaining([
        expect.objectContaining({
          lat: position.latitude,
          lon: position.longitude,
        }),
      ]),
    ),
  );
});
