import fc from 'fast-check';
import {
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { ProviderError } from '../../../services/ProviderError';
import { findVehiclePositions, parseVehicleFeed } from '../vehicleFeed';
import { createVehicle, encodeFeed, TRIP_ID } from './feedFactories';

const FEED_TIME = parseTestTime('10:00');
const FEED_SECONDS = FEED_TIME / 1000;

function findPositions(vehicles, tripId = TRIP_ID) {
  return findVehiclePositions(
    parseVehicleFeed(encodeFeed(vehicles, FEED_TIME)),
    tripId,
  );
}

test('findVehiclePositions returns a null bearing when the feed has none', () => {
  expect(
    findPositions([createVehicle({ timestamp: FEED_SECONDS - 10 })]),
  ).toEqual([
    {
      tripId: TRIP_ID,
      lat: 52.25,
      lon: 4.75,
      bearing: null,
      timestamp: createIsoTime('09:59:50'),
    },
  ]);
});

test('findVehiclePositions uses the feed time for a vehicle without a timestamp', () => {
  expect(findPositions([createVehicle()])[0].timestamp).toBe(
    createIsoTime('10:00'),
  );
});

test('findVehiclePositions matches an id with underscores and an hour above 23', () => {
  const vehicle = createVehicle({
    trip: { tripId: 'N84_7_b', startDate: '20270107' },
  });
  expect(
    findPositions([vehicle], '20270107_24:50_nl-OpenOV_N84_7_b'),
  ).toHaveLength(1);
});

test('findVehiclePositions returns the newest position first', () => {
  const vehicles = [60, 0].map(age =>
    createVehicle({ timestamp: FEED_SECONDS - age }),
  );
  expect(findPositions(vehicles).map(position => position.timestamp)).toEqual(
    ['10:00', '09:59'].map(createIsoTime),
  );
});

test.each([
  [
    'another start date',
    { trip: { tripId: '284349180', startDate: '20270107' } },
  ],
  [
    'a longer trip id',
    { trip: { tripId: '2843491801', startDate: '20270108' } },
  ],
  ['no trip', { trip: null }],
  ['no position', { position: null }],
  ['position 0,0', { position: { latitude: 0, longitude: 0 } }],
  ['a position of two weeks ago', { timestamp: FEED_SECONDS - 14 * 86_400 }],
])('findVehiclePositions omits a vehicle with %s', (_name, overrides) => {
  expect(findPositions([createVehicle(overrides)])).toEqual([]);
});

test('findVehiclePositions returns no position for a malformed trip id', () => {
  expect(findPositions([createVehicle()], '284349180')).toEqual([]);
});

test('parseVehicleFeed throws for every truncation inside a message', () => {
  const bytes = encodeFeed([createVehicle()], FEED_TIME);
  const headerLength = encodeFeed([], FEED_TIME).length;
  const lengths = [...bytes.keys()].filter(length => length !== headerLength);
  for (const length of lengths) {
    expect(() => parseVehicleFeed(bytes.subarray(0, length))).toThrow(
      ProviderError,
    );
  }
});

test('findVehiclePositions returns the encoded positions of any feed', () => {
  const gtfsTripIds = fc.constantFrom(
    '1',
    '11',
    '21',
    'a_b',
    'ë',
    'x'.repeat(200),
  );
  const degrees = fc.float({ min: 1, max: 89, noNaN: true });
  const vehicle = fc.record({
    trip: fc.option(fc.record({ tripId: gtfsTripIds, routeId: fc.string() })),
    position: fc.option(
      fc.record({
        latitude: degrees,
        longitude: degrees,
        bearing: fc.option(degrees),
        odometer: fc.double(),
      }),
    ),
    vehicle: fc.record({ label: gtfsTripIds }),
    currentStopSequence: fc.nat(),
  });

  fc.assert(
    fc.property(
      fc.array(fc.option(vehicle)),
      gtfsTripIds,
      (vehicles, gtfsTripId) => {
        const expectedPositions = vehicles
          .filter(item => item?.trip?.tripId === gtfsTripId && item.position)
          .map(({ position }) => ({
            lat: position.latitude,
            lon: position.longitude,
            bearing: position.bearing,
          }));
        expect(
          findPositions(vehicles, `20270108_09:40_nl_${gtfsTripId}`),
        ).toMatchObject(expectedPositions);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('a feed with a corrupt byte gives positions or a ProviderError', () => {
  const validBytes = encodeFeed(
    [createVehicle({ timestamp: FEED_SECONDS }), createVehicle()],
    FEED_TIME,
  );
  fc.assert(
    fc.property(fc.nat(validBytes.length - 1), fc.nat(255), (index, value) => {
      const bytes = Uint8Array.from(validBytes).fill(value, index, index + 1);
      try {
        return findVehiclePositions(parseVehicleFeed(bytes), TRIP_ID).every(
          position => Number.isFinite(position.lat + position.lon),
        );
      } catch (error) {
        return error instanceof ProviderError;
      }
    }),
    { seed: 2, numRuns: 2000 },
  );
});

test.each([
  ['09:40:30', 1],
  ['09:15:00', 0],
])(
  'the 09:40 run of a frequency-based trip with a vehicle that started at %s has %d positions',
  (startTime, expectedCount) => {
    const trip = { ...createVehicle().trip, startTime };
    expect(findPositions([createVehicle({ trip })])).toHaveLength(
      expectedCount,
    );
  },
);
