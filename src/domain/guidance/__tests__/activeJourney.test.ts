import {
  createIsoTime,
  createLocation,
  parseTestTime,
} from '../../../../dev/testing/factories';
import {
  createDirectJourney,
  createTransferJourney,
} from '../../../../dev/testing/journeyFactories';
import { isJourneyFeasible } from '../../journeys/journeyStatus';
import {
  confirmBoarding,
  findActiveJourney,
  findConfirmableTransfer,
  listGuidanceCandidates,
} from '../guidance';
import {
  buildJourneySteps,
  findNextStep,
  getAlightingAlertTime,
} from '../journeySteps';

const TRAIN_INDEX = 3;
const blockedJourney = createTransferJourney({
  arrExpected: createIsoTime('10:12'),
});
const laterJourney = createDirectJourney('10:15', '10:45');

describe('findActiveJourney', () => {
  test.each(['10:00', '10:20', '10:40'])(
    'returns the blocked journey under way at %s, not a later one',
    clockTime => {
      expect(
        findActiveJourney(
          [blockedJourney, laterJourney],
          parseTestTime(clockTime),
        ),
      ).toBe(blockedJourney);
    },
  );

  test('returns a journey that continues a blocked one from another origin', () => {
    const continuation = {
      ...laterJourney,
      from: createLocation({ lat: 52.3789, lon: 4.9004 }),
    };

    expect(
      findActiveJourney([blockedJourney, continuation], parseTestTime('10:13')),
    ).toBe(continuation);
  });

  test('returns null an hour after the last step of a blocked journey', () => {
    expect(
      findActiveJourney([blockedJourney], parseTestTime('11:28')),
    ).toBeNull();
  });
});

test.each([
  [1, '10:10'],
  [0, '10:29'],
])(
  'listGuidanceCandidates returns %i journeys after an arrival at 10:27 with refreshedAt %s',
  (expectedCount, refreshTime) => {
    const journey = createDirectJourney('10:00', '10:27', {
      refreshedAt: createIsoTime(refreshTime),
    });

    expect(
      listGuidanceCandidates([journey], parseTestTime('10:40')),
    ).toHaveLength(expectedCount);
  },
);

test('listGuidanceCandidates returns a journey 80 minutes after an unconfirmed arrival', () => {
  const journey = createDirectJourney('10:00', '10:27', {
    refreshedAt: createIsoTime('10:10'),
  });

  expect(listGuidanceCandidates([journey], parseTestTime('11:47'))).toEqual([
    journey,
  ]);
});

test('listGuidanceCandidates omits a blocked journey that was refreshed after its expiry', () => {
  const journey = createDirectJourney('10:00', '10:27', {
    cancelled: true,
    refreshedAt: createIsoTime('11:28'),
  });

  expect(listGuidanceCandidates([journey], parseTestTime('11:30'))).toEqual([]);
});

test.each([
  [undefined, '09:59'],
  [TRAIN_INDEX, '10:00'],
])(
  'findConfirmableTransfer returns legIndex %s at %s for a planned arrival at 10:00',
  (expectedIndex, clockTime) => {
    expect(
      findConfirmableTransfer(blockedJourney, parseTestTime(clockTime))
        ?.legIndex,
    ).toBe(expectedIndex);
  },
);

describe('confirmBoarding', () => {
  const now = parseTestTime('10:06');
  const journey = confirmBoarding(blockedJourney, TRAIN_INDEX, now);

  test('makes the journey feasible', () => {
    expect(isJourneyFeasible(journey.legs)).toBe(true);
  });

  test('ends the steps of the vehicle whose expected arrival is still ahead', () => {
    expect(findNextStep(journey, now)).toMatchObject({
      kind: 'alight',
      legIndex: TRAIN_INDEX,
    });
  });
});

describe('getAlightingAlertTime', () => {
  function listAlertTimes(journey = createTransferJourney()) {
    return buildJourneySteps(journey).flatMap(
      step => getAlightingAlertTime(journey, step) ?? [],
    );
  }

  test('returns at most 3 minutes before each arrival', () => {
    expect(listAlertTimes()).toEqual(['09:57', '10:24'].map(parseTestTime));
  });

  test('returns the departure from a previous stop that is 2 minutes away', () => {
    const journey = createTransferJourney({
      arrPlanned: createIsoTime('09:57'),
    });

    expect(listAlertTimes(journey)[0]).toBe(parseTestTime('09:55'));
  });

  test('returns null for the vehicle after a missed transfer', () => {
    expect(listAlertTimes(blockedJourney)).toEqual([parseTestTime('10:09')]);
  });
});
