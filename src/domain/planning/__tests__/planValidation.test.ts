import {
  createLocation,
  createStop,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { validatePlan } from '../planValidation';

const now = parseTestTime('10:00');
const from = createLocation();
const to = createLocation({ label: 'Domplein 9', lat: 52.0908, lon: 5.1214 });
const currentLocation = { type: 'currentLocation' } as const;
const form = { from, to, time: null, arriveBy: false, via: null };

function createOffsetLocation(distanceMeters: number) {
  return { ...from, lat: from.lat + distanceMeters / 111_320 };
}

test('validatePlan returns the search for a complete form', () => {
  expect(validatePlan(form, now)).toEqual({ search: form, errorKind: null });
});

test.each([
  ['missingEnds', 'both ends are null', { from: null, to: null }],
  ['missingFrom', 'from is null', { from: null }],
  ['missingTo', 'to is null', { to: null }],
  ['sameEnds', 'the ends are 50 m apart', { to: createOffsetLocation(50) }],
  [null, 'the ends are 51 m apart', { to: createOffsetLocation(51) }],
  [
    'sameEnds',
    'both ends are the current location',
    { from: currentLocation, to: currentLocation },
  ],
  [null, 'one end is the current location', { from: currentLocation }],
  [
    'viaAtEnd',
    'via is at the destination',
    { via: createStop({ lat: to.lat, lon: to.lon }) },
  ],
])(
  'validatePlan returns errorKind %s when %s',
  (expectedErrorKind, _, changes) => {
    expect(validatePlan({ ...form, ...changes }, now).errorKind).toBe(
      expectedErrorKind,
    );
  },
);

test.each([
  ['dateOutOfRange', '2027-01-06T23:59+01:00'],
  [null, '2027-01-07T00:00+01:00'],
  [null, '2027-02-07T23:59+01:00'],
  ['dateOutOfRange', '2027-02-08T00:00+01:00'],
])(
  'validatePlan on 2027-01-08 returns errorKind %s for time %s',
  (expectedErrorKind, isoTime) => {
    expect(
      validatePlan({ ...form, time: Date.parse(isoTime) }, now).errorKind,
    ).toBe(expectedErrorKind);
  },
);

test('validatePlan accepts the last journey of the 30th day', () => {
  const time = Date.parse('2027-02-08T04:00+01:00');

  expect(
    validatePlan({ ...form, time, arriveBy: true, isLastJourney: true }, now)
      .errorKind,
  ).toBeNull();
});
