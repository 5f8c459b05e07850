import {
  createIsoTime,
  createTestJourney,
  createTransitLeg,
  createTrip,
  createTripStop,
  createWalkLeg,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { createTransferJourney } from '../../../../dev/testing/journeyFactories';
import type { TransitLeg } from '../../types';
import { getJourneyDepartureTime } from '../journey';
import { createTripLegUpdate, findRefreshedLeg } from '../legMatching';
import {
  applyLegUpdate,
  applyLegUpdates,
  collectLegUpdates,
  getRefreshTime,
} from '../legUpdates';

const DELAY = {
  depExpected: createIsoTime('10:07'),
  arrExpected: createIsoTime('10:34'),
};

function applyResponseLegs(journey, legs) {
  return applyLegUpdates(journey, collectLegUpdates([createTestJourney(legs)]));
}

function mergeLeg(stored: Partial<TransitLeg>, update: Partial<TransitLeg>) {
  const journey = createTestJourney([createTransitLeg(stored)]);
  return applyResponseLegs(journey, [createTransitLeg(update)]).legs[0];
}

describe('applyLegUpdates', () => {
  test('copies the expected times of a matching leg', () => {
    expect(mergeLeg({}, DELAY)).toMatchObject(DELAY);
  });

  test('keeps the geometry, which an update lacks', () => {
    const geometry = { points: 'abc', precision: 5 };

    expect(mergeLeg({ geometry }, DELAY).geometry).toBe(geometry);
  });

  test('takes the tripId of a new timetable feed', () => {
    expect(mergeLeg({}, { tripId: 'trip-2' })).toMatchObject({
      tripId: 'trip-2',
    });
  });

  test('keeps the stored platform as plannedPlatform when the update replans it', () => {
    const leg = mergeLeg(
      { platform: '5' },
      { platform: '7a', plannedPlatform: '7a' },
    );

    expect(leg).toMatchObject({ platform: '7a', plannedPlatform: '5' });
  });

  test.each([DELAY, { cancelled: true }, { isToSkipped: true }])(
    'keeps %j when the update has no real-time data',
    stored => {
      expect(mergeLeg(stored, {})).toEqual(createTransitLeg(stored));
    },
  );

  test('keeps depExpected when the update predicts only the arrival', () => {
    expect(mergeLeg(DELAY, { ...DELAY, depExpected: null })).toMatchObject(
      DELAY,
    );
  });

  test('lifts a cancellation when the update has expected times', () => {
    expect(mergeLeg({ cancelled: true }, DELAY)).toMatchObject({
      cancelled: false,
    });
  });

  test('returns the same journey when no leg matches', () => {
    const journey = createTestJourney();
    const otherLeg = createTransitLeg({ line: 'SPR', cancelled: true });

    expect(applyResponseLegs(journey, [otherLeg])).toBe(journey);
  });

  test('moves the first walk with the delayed vehicle', () => {
    const journey = createTestJourney([createWalkLeg(), createTransitLeg()]);

    const { legs } = applyResponseLegs(journey, [createTransitLeg(DELAY)]);

    expect(legs[0].depExpected).toBe(createIsoTime('10:04'));
  });
});

test('findRefreshedLeg matches a saved leg whose stop names have changed', () => {
  const responseLeg = createTransitLeg({ fromName: 'Amsterdam C.' });

  expect(findRefreshedLeg(createTransitLeg(), [responseLeg])).toBe(responseLeg);
});

describe('getRefreshTime', () => {
  const journey = createTransferJourney(
    { refreshedAt: createIsoTime('09:40') },
    { refreshedAt: createIsoTime('09:50') },
  );

  test('returns the time of the oldest leg', () => {
    expect(getRefreshTime(journey, parseTestTime('09:51'))).toBe(
      parseTestTime('09:40'),
    );
  });

  test('ignores a leg that has ended', () => {
    expect(getRefreshTime(journey, parseTestTime('10:02'))).toBe(
      parseTestTime('09:50'),
    );
  });
});

test('createTripLegUpdate reads the leg between its two calls', () => {
  const trip = createTrip({
    stops: [
      createTripStop({ time: createIsoTime('09:50') }),
      createTripStop({
        time: createIsoTime('10:00'),
        expectedTime: DELAY.depExpected,
      }),
      createTripStop({
        time: createIsoTime('10:08'),
        name: 'Amsterdam Amstel',
      }),
      createTripStop({ time: createIsoTime('10:27'), cancelled: true }),
    ],
  });

  expect(createTripLegUpdate(createTransitLeg(), trip)).toMatchObject({
    depExpected: DELAY.depExpected,
    stops: [{ name: 'Amsterdam Amstel' }],
    isToSkipped: true,
  });
});

test.each([
  ['09:52', 'saved', '09:42'],
  ['09:42', 'saved', '09:43'],
  ['09:52', 'unsaved', '09:43'],
])(
  'a walk of 09:42 starts at %s when the first vehicle of the %s journey gets +10 at %s',
  (expectedTime, state, responseTime) => {
    const plannedJourney = {
      ...createTransferJourney(),
      savedAt: state === 'saved' ? createIsoTime('09:00') : null,
    };
    const updates = collectLegUpdates([
      createTransferJourney({
        depExpected: createIsoTime('09:55'),
        refreshedAt: createIsoTime(responseTime),
      }),
    ]);

    expect(
      getJourneyDepartureTime(applyLegUpdates(plannedJourney, updates)),
    ).toBe(parseTestTime(expectedTime));
  },
);

test('a leg without geometry takes that of its update', () => {
  const geometry = { points: '_p~iF', precision: 6 };

  expect(
    applyLegUpdate(createTransitLeg(), createTransitLeg({ geometry })).geometry,
  ).toBe(geometry);
});
