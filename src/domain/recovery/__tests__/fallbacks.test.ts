import {
  createIsoTime,
  createTestJourney,
  createTransitLeg,
  parseTestTime,
} from '../../../../dev/testing/factories';
import type { TransitLeg } from '../../types';
import {
  createFallback,
  getAvailableFallbacks,
  getFallback,
  shouldPlanFallback,
} from '../fallbacks';

function createLeg(
  departure: string,
  arrival: string,
  overrides: Partial<TransitLeg> = {},
) {
  return createTransitLeg({
    tripId: `trip-${departure}`,
    depPlanned: createIsoTime(departure),
    arrPlanned: createIsoTime(arrival),
    ...overrides,
  });
}

function planFallback(
  missedLeg: TransitLeg,
  results: TransitLeg[][],
  clockTime = '09:50',
) {
  return createFallback(
    missedLeg,
    results.map(legs => createTestJourney(legs)),
    parseTestTime(clockTime),
  );
}

const leg = createLeg('10:00', '10:27');
const nextLeg = createLeg('10:10', '10:37');

function createJourneyWithFallback(
  overrides: Partial<TransitLeg> = {},
  plannedAt = '09:50',
) {
  return createTestJourney([{ ...leg, ...overrides }], {
    fallbacks: [planFallback(leg, [[nextLeg]], plannedAt)],
  });
}

describe('createFallback', () => {
  test('selects the earliest arrival', () => {
    expect(
      planFallback(leg, [[createLeg('10:05', '10:50')], [nextLeg]]).legs,
    ).toEqual([nextLeg]);
  });

  test('claims nothing when the only result is the missed vehicle at a later stop', () => {
    expect(
      planFallback(leg, [[{ ...nextLeg, tripId: leg.tripId }]]),
    ).toMatchObject({ legs: [], isLastConnection: false });
  });

  test.each([
    [true, 'no result', []],
    [true, 'a first train at 05:30', [[createLeg('05:30', '06:00')]]],
    [
      true,
      'a transfer that waits for the morning',
      [[createLeg('00:50', '01:10'), createLeg('05:30', '06:00')]],
    ],
    [false, 'a night train at 01:30', [[createLeg('01:30', '02:00')]]],
  ])(
    'sets isLastConnection to %s for the 00:30 with %s',
    (expected, _, results) => {
      expect(
        planFallback(createLeg('00:30', '00:57'), results).isLastConnection,
      ).toBe(expected);
    },
  );

  test('keeps a connection after a gap of 4 hours by day', () => {
    expect(
      planFallback(leg, [[createLeg('14:00', '14:27')]]).legs,
    ).toHaveLength(1);
  });
});

test('getFallback returns null once the vehicle is delayed beyond its fallback', () => {
  expect(
    getFallback(
      createJourneyWithFallback({ depExpected: createIsoTime('10:12') }),
      0,
    ),
  ).toBeNull();
});

test.each([
  [1, '10:04'],
  [0, '10:05'],
])(
  'getAvailableFallbacks returns %i fallbacks at %s for a departure at 10:00',
  (expectedCount, clockTime) => {
    expect(
      getAvailableFallbacks(
        createJourneyWithFallback(),
        parseTestTime(clockTime),
      ).size,
    ).toBe(expectedCount);
  },
);

test.each([
  [false, '07:00', '09:30'],
  [true, '07:00', '09:45'],
  [false, '09:30', '09:45'],
])(
  'shouldPlanFallback returns %s with plannedAt %s at %s for a departure at 10:00',
  (expected, plannedAt, clockTime) => {
    const journey = createJourneyWithFallback({}, plannedAt);

    expect(
      shouldPlanFallback(
        journey,
        { leg, legIndex: 0 },
        parseTestTime(clockTime),
      ),
    ).toBe(expected);
  },
);

test('shouldPlanFallback returns true after a response without a usable connection', () => {
  const fallback = planFallback(leg, [[{ ...nextLeg, cancelled: true }]]);
  const journey = createTestJourney([leg], { fallbacks: [fallback] });

  expect(
    shouldPlanFallback(journey, { leg, legIndex: 0 }, parseTestTime('09:55')),
  ).toBe(true);
});
