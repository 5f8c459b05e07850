import {
  createIsoTime,
  createTestJourney,
  createTransitLeg,
  createWalkLeg,
} from '../../../../dev/testing/factories';
import { mergeNewerCopy, mergeRealtimeUpdates } from '../realtimeMerge';
import type { TransitLeg } from '../../types';

const REFRESH_TIME = createIsoTime('09:58');
const DELAY = {
  depExpected: createIsoTime('10:07'),
  arrExpected: createIsoTime('10:34'),
};

function mergeLeg(stored: Partial<TransitLeg>, update: Partial<TransitLeg>) {
  const journey = createTestJourney([createTransitLeg(stored)]);
  return mergeRealtimeUpdates(journey, [createTransitLeg(update)], REFRESH_TIME)
    .legs[0];
}

describe('mergeRealtimeUpdates', () => {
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

    expect(mergeRealtimeUpdates(journey, [otherLeg], REFRESH_TIME)).toBe(
      journey,
    );
  });

  test('moves the first walk with the delayed vehicle', () => {
    const journey = createTestJourney([createWalkLeg(), createTransitLeg()]);

    const { legs } = mergeRealtimeUpdates(
      journey,
      [createTransitLeg(DELAY)],
      REFRESH_TIME,
    );

    expect(legs[0].depExpected).toBe(createIsoTime('10:04'));
  });
});

describe('mergeNewerCopy', () => {
  const journey = createTestJourney(undefined, {
    lastRefreshedAt: REFRESH_TIME,
  });
  const createCopy = (clockTime: string) =>
    createTestJourney([createTransitLeg(DELAY)], {
      lastRefreshedAt: createIsoTime(clockTime),
    });

  test('takes the data and lastRefreshedAt of a newer copy', () => {
    expect(mergeNewerCopy(journey, createCopy('09:59'))).toEqual(
      createCopy('09:59'),
    );
  });

  test('ignores an older copy', () => {
    expect(mergeNewerCopy(journey, createCopy('09:57'))).toBe(journey);
  });
});
