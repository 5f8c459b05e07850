import fc from 'fast-check';
import {
  createIsoTime,
  createLocation,
  createTestJourney,
  createTransitLeg,
  createWalkLeg,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { calculateJourneyMinutes, isSameJourney } from '../journey';
import { formatIsoTime, MINUTE_MS } from '../../time/time';

const { id: defaultId } = createTestJourney();

test('a journey id ignores delays, platforms, cancellation and trip ids', () => {
  const liveFieldsArbitrary = fc.record({
    depExpected: fc
      .nat(120)
      .map(delay => formatIsoTime(parseTestTime('10:00') + delay * MINUTE_MS)),
    platform: fc.string(),
    cancelled: fc.boolean(),
    tripId: fc.string(),
  });
  fc.assert(
    fc.property(liveFieldsArbitrary, liveFields => {
      expect(createTestJourney([createTransitLeg(liveFields)]).id).toBe(
        defaultId,
      );
    }),
    { seed: 1 },
  );
});

test.each([
  { line: 'SPR' },
  { toName: 'Gouda' },
  { depPlanned: createIsoTime('10:01') },
])('a journey id changes with %j', fields => {
  expect(createTestJourney([createTransitLeg(fields)]).id).not.toBe(defaultId);
});

describe('isSameJourney', () => {
  const createGpsJourney = lat =>
    createTestJourney(undefined, {
      from: createLocation({ type: 'gps', lat }),
    });

  test('returns true for a GPS origin 45 m from an address', () => {
    expect(isSameJourney(createTestJourney(), createGpsJourney(52.3668))).toBe(
      true,
    );
  });

  test('returns false for GPS origins 900 m apart', () => {
    expect(
      isSameJourney(createGpsJourney(52.09), createGpsJourney(52.082)),
    ).toBe(false);
  });

  test('returns false for a walk and a bike ride to the same train', () => {
    const [first, second] = ['walk', 'bike'].map(mode =>
      createTestJourney([createWalkLeg({ mode }), createTransitLeg()]),
    );
    expect(isSameJourney(first, second)).toBe(false);
  });
});

test.each([
  [false, 1],
  [true, 0],
])(
  'a second leg with isStaySeated %s gives %d transfers',
  (isStaySeated, expectedCount) => {
    const journey = createTestJourney([
      createTransitLeg(),
      createTransitLeg({ isStaySeated }),
    ]);
    expect(journey.transfers).toBe(expectedCount);
  },
);

test('the first walk takes the delay of the first vehicle', () => {
  const { legs } = createTestJourney([
    createWalkLeg(),
    createTransitLeg({ depExpected: createIsoTime('10:04') }),
  ]);
  expect(legs[0]).toMatchObject({
    depPlanned: createIsoTime('09:57'),
    depExpected: createIsoTime('10:01'),
  });
});

test('calculateJourneyMinutes includes the arrival delay and the last walk', () => {
  const journey = createTestJourney([
    createTransitLeg({ arrExpected: createIsoTime('10:30') }),
    createWalkLeg(),
  ]);
  expect(calculateJourneyMinutes(journey)).toBe(33);
});
