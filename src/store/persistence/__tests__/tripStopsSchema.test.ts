import {
  createTestJourney,
  createTransitLeg,
  createTripStop,
} from '../../../../dev/testing/factories';
import { decodeRecord, encodeRecord } from '../records';

const FIELDS = Object.keys(createTripStop());

function decodeJourneyWithStop(stop) {
  const journey = createTestJourney([createTransitLeg({ stops: [stop] })]);
  return decodeRecord('savedJourneys', encodeRecord(journey));
}

test('decodeRecord accepts a stop without an id and coordinates', () => {
  const stop = createTripStop({ stopId: null, coordinates: null });
  expect(decodeJourneyWithStop(stop).legs[0].stops).toEqual([stop]);
});

test.each(FIELDS)('decodeRecord returns null when a stop lacks %s', field => {
  const stop = createTripStop({ [field]: undefined });
  expect(decodeJourneyWithStop(stop)).toBeNull();
});

test.each(FIELDS)(
  'decodeRecord returns null when %s of a stop is a number',
  field => {
    expect(
      decodeJourneyWithStop({ ...createTripStop(), [field]: 1 }),
    ).toBeNull();
  },
);

test.each([
  ['is null', null],
  ['has a time that is no date', createTripStop({ time: 'morgen' })],
  ['has no longitude', createTripStop({ coordinates: { lat: 52 } })],
])('decodeRecord returns null when a stop %s', (_, stop) => {
  expect(decodeJourneyWithStop(stop)).toBeNull();
});

test('decodeRecord returns null when the stops of a leg are no array', () => {
  const journey = createTestJourney([createTransitLeg({ stops: {} })]);
  expect(decodeRecord('savedJourneys', encodeRecord(journey))).toBeNull();
});
