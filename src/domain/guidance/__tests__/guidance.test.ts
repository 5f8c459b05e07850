import {
  createIsoTime,
  createTransitLeg,
  createTripStop,
  parseTestTime,
} from '../../../../dev/testing/factories';
import {
  createDirectJourney,
  createTransferJourney,
} from '../../../../dev/testing/journeyFactories';
import {
  countRemainingStops,
  findActiveJourney,
  getJourneyPhase,
  isJourneyPolled,
} from '../guidance';

const journey = createDirectJourney('10:00', '10:27');

test.each([
  ['upcoming', '08:59'],
  ['imminent', '09:00'],
  ['underWay', '10:00'],
  ['underWay', '10:27'],
  ['ended', '10:28'],
])(
  'getJourneyPhase returns %s at %s for a journey from 10:00 to 10:27',
  (expectedPhase, clockTime) => {
    expect(getJourneyPhase(journey, parseTestTime(clockTime))).toBe(
      expectedPhase,
    );
  },
);

test('getJourneyPhase returns underWay while a delayed leg outlasts the last leg', () => {
  const delayedJourney = createTransferJourney({
    arrExpected: createIsoTime('10:45'),
  });

  expect(getJourneyPhase(delayedJourney, parseTestTime('10:40'))).toBe(
    'underWay',
  );
});

test('findActiveJourney prefers a feasible journey to an earlier cancelled one', () => {
  const cancelledJourney = createDirectJourney('09:50', '10:17', {
    cancelled: true,
  });

  expect(
    findActiveJourney([cancelledJourney, journey], parseTestTime('09:45')),
  ).toBe(journey);
});

test.each([
  [false, '06:59'],
  [true, '07:00'],
  [true, '13:27'],
  [false, '13:28'],
])(
  'isJourneyPolled returns %s at %s for a journey from 10:00 to 10:27',
  (expected, clockTime) => {
    expect(isJourneyPolled(journey, parseTestTime(clockTime))).toBe(expected);
  },
);

test('isJourneyPolled returns false without a transit leg', () => {
  expect(
    isJourneyPolled(
      { ...journey, legs: journey.legs.filter(leg => leg.mode === 'walk') },
      parseTestTime('10:00'),
    ),
  ).toBe(false);
});

test('countRemainingStops excludes passed and cancelled stops', () => {
  const leg = createTransitLeg({
    stops: [
      createTripStop({ time: createIsoTime('10:05') }),
      createTripStop({ time: createIsoTime('10:15'), cancelled: true }),
      createTripStop({ time: createIsoTime('10:20') }),
    ],
  });

  expect(countRemainingStops(leg, parseTestTime('10:10'))).toBe(2);
});
