import {
  createIsoTime,
  createLocation,
  createTestJourney,
  createTransitLeg,
  createWalkLeg,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { getLegArrivalTime, getLegDepartureTime } from '../../journeys/leg';
import type { Leg } from '../../types';
import { correctFirstWalk } from '../firstWalk';
import { createAlternative, replaceRemainingLegs } from '../recovery';
import { createRecoveryPoint } from '../recoveryPoints';

const TRACK_19 = { stopId: 'track-19', lat: 52.0888, lon: 5.1085 };
const TRACK_5 = { stopId: 'track-5', lat: 52.0897, lon: 5.111 };
const BUS_STOP = { stopId: 'bus-stop', lat: 52.088, lon: 5.108 };

function createWalk(departure: string, arrival: string, to = TRACK_5) {
  return createWalkLeg({
    from: TRACK_19,
    to,
    depPlanned: createIsoTime(departure),
    arrPlanned: createIsoTime(arrival),
  });
}

function createTrain(departure: string, from = TRACK_5) {
  return createTransitLeg({
    tripId: `trip-${departure}`,
    from,
    depPlanned: createIsoTime(departure),
    arrPlanned: createIsoTime('11:40'),
  });
}

const arrivingLeg = createTransitLeg({
  to: TRACK_19,
  arrPlanned: createIsoTime('10:50'),
  arrExpected: createIsoTime('10:56'),
});
const journey = createTestJourney([
  arrivingLeg,
  createWalk('10:50', '10:54'),
  createTrain('10:58'),
]);
const point = createRecoveryPoint(journey, [arrivingLeg]);

function findAlternative(
  legs: Leg[],
  clockTime = '10:45',
  extraTransferMinutes = 0,
) {
  return createAlternative(
    journey,
    point,
    createTestJourney(legs),
    extraTransferMinutes,
    parseTestTime(clockTime),
  );
}

function getPeriod(leg: Leg) {
  return [getLegDepartureTime(leg), getLegArrivalTime(leg)];
}

describe('createAlternative after an arrival at 10:56 with a 4-minute walk', () => {
  test.each([
    ['without a walk', [createTrain('10:58')]],
    [
      'with a 2-minute street route',
      [createWalk('10:56', '10:58'), createTrain('10:58')],
    ],
  ])('returns null for the 10:58 %s', (_, legs) => {
    expect(findAlternative(legs)).toBeNull();
  });

  test('keeps the 4-minute walk to a later train', () => {
    const alternative = findAlternative([
      createWalk('11:06', '11:08'),
      createTrain('11:08'),
    ]);

    expect(getPeriod(alternative!.legs[0])).toEqual(
      ['11:04', '11:08'].map(parseTestTime),
    );
  });

  test('returns null when extraTransferMinutes does not fit', () => {
    expect(
      findAlternative(
        [createWalk('11:00', '11:04'), createTrain('11:04')],
        '10:45',
        5,
      ),
    ).toBeNull();
  });

  test('returns null once its walk should have started', () => {
    expect(
      findAlternative(
        [createWalk('11:04', '11:08'), createTrain('11:08')],
        '11:05',
      ),
    ).toBeNull();
  });

  test('returns null for the vehicle that the traveller leaves', () => {
    expect(
      findAlternative([
        { ...createTrain('11:00', TRACK_19), tripId: arrivingLeg.tripId },
      ]),
    ).toBeNull();
  });

  test('starts a walk for the whole way at the current time', () => {
    const alternative = findAlternative(
      [createWalk('11:00', '11:17', BUS_STOP)],
      '11:04',
    );

    expect(getPeriod(alternative!.legs[0])).toEqual(
      ['11:04', '11:21'].map(parseTestTime),
    );
  });
});

describe('correctFirstWalk', () => {
  function correctLegs(legs: Leg[]) {
    return correctFirstWalk(createTestJourney(legs), point.location, 'normal')
      .legs;
  }

  test('removes the walk to the same platform', () => {
    const train = createTrain('11:08', TRACK_19);

    expect(
      correctLegs([createWalk('11:07', '11:08', TRACK_19), train]),
    ).toEqual([train]);
  });

  test('adds the walk to a platform 200 m away', () => {
    expect(correctLegs([createTrain('11:08')])[0]).toMatchObject({
      from: TRACK_19,
      to: TRACK_5,
      depPlanned: createIsoTime('11:03'),
    });
  });
});

describe('replaceRemainingLegs', () => {
  test('starts a walk that is chosen at 12:04 at 12:04, not at the arrival', () => {
    const { legs } = replaceRemainingLegs(
      journey,
      [arrivingLeg],
      [createWalk('12:04', '12:21')],
      parseTestTime('12:04'),
    );

    expect(getPeriod(legs[1])).toEqual(['12:04', '12:21'].map(parseTestTime));
  });

  test('keeps the ends of the journey when no leg is retained', () => {
    const replacement = replaceRemainingLegs(
      journey,
      [],
      [createTrain('11:08')],
      parseTestTime('09:50'),
    );

    expect(replacement).toMatchObject({
      from: createLocation(),
      to: journey.to,
    });
  });

  test.each([
    ['09:57', '10:01'],
    ['11:05', '09:50'],
  ])(
    'starts the first bike ride at %s when a later train is chosen at %s',
    (expectedTime, clockTime) => {
      const bikeJourney = createTestJourney([
        createWalkLeg({ mode: 'bike' }),
        createTransitLeg(),
      ]);

      const { departure } = replaceRemainingLegs(
        bikeJourney,
        bikeJourney.legs.slice(0, 1),
        [createTrain('11:08')],
        parseTestTime(clockTime),
      );

      expect(departure).toBe(createIsoTime(expectedTime));
    },
  );
});
