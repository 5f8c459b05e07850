import {
  createTestJourney,
  createTransitLeg,
  createTripStop,
} from '../../../../dev/testing/factories';
import { decodeRecord, encodeRecord } from '../records';

const FIELDS = Object.keys(createTripStop());

function decodeLegStops(stop) {
  const journey = createTestJourney([createTransitLeg({ stops: [stop] })]);
  return decodeRecord('savedJourneys', encodeRecord(journey)).legs[0].stops;
}

test('decodeRecord accepts a stop without an id and coordinates', () => {
  const stop = createTripStop({ stopId: null, coordinates: null });
  expect(decodeLegStops(stop)).toEqual([stop]);
});

test.each(FIELDS)(
  'decodeRecord omits the stops of a leg when a stop lacks %s',
  field => {
    const stop = createTripStop({ [field]: undefined });
    expect(decodeLegStops(stop)).toEqual([]);
  },
);

test.each(FIELDS)(
  'decodeRecord omits the stops of a leg when %s of a stop is a number',
  field => {
    expect(decodeLegStops({ ...createTripStop(), [field]: 1 })).toEqual([]);
  },
);

test.each([
  ['is null', null],
  ['has a time that is no date', createTripStop({ time: 'morgen' })],
  ['has no longitude', createTripStop({ coordinates: { lat: 52 } })],
])('decodeRecord omits the stops of a leg when a stop %s', (_, stop) => {
  expect(decodeLegStops(stop)).toEqual([]);
});

test('decodeRecord returns null when the stops of a leg are no array', () => {
  const journey = createTestJourney([createTransitLeg({ stops: {} })]);
  expect(decodeRecord('savedJourneys', encodeRecord(journey))).toBeNull();
});
