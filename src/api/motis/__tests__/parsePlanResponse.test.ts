import {
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { calculateLegMinutes } from '../../../domain/journeys/leg';
import { parsePlanResponse } from '../parsePlanResponse';
import {
  createCall,
  createItinerary,
  createMotisLeg,
  createMotisWalk,
  createPlanRequest,
  createPlanResponse,
  DELFT_STOP,
} from './motisFactories';
import { DEFAULT_TRAVEL_OPTIONS } from '../../../domain/journeys/travelOptions';

const TRANSFER_LEGS = [
  createMotisWalk('09:45', '10:00'),
  createMotisLeg('10:00', '10:12'),
  createMotisWalk('10:12', '10:24'),
  createMotisLeg('10:25', '10:40'),
  createMotisWalk('10:40', '10:55'),
];

function parseJourneys(body, requestOverrides = {}) {
  return parsePlanResponse(
    body,
    createPlanRequest(requestOverrides),
    null,
    parseTestTime('09:58'),
  ).journeys;
}

function parseJourney(legs, requestOverrides = {}) {
  return parseJourneys(
    createPlanResponse([createItinerary(legs)]),
    requestOverrides,
  )[0];
}

function parseLeg(overrides) {
  return parseJourney([createMotisLeg('10:00', '10:12', overrides)]).legs[0];
}

describe('a journey', () => {
  test('has its times, transfers, itinerary id and refresh time', () => {
    expect(parseJourney(TRANSFER_LEGS)).toMatchObject({
      departure: createIsoTime('09:45'),
      arrival: createIsoTime('10:55'),
      transfers: 1,
      lastRefreshedAt: createIsoTime('09:58'),
    });
  });

  test('has the labels of the request instead of START and END', () => {
    const { legs } = parseJourney(TRANSFER_LEGS);
    expect(legs[0]).toMatchObject({
      fromName: 'Westvest 7, Delft',
      toName: 'Delft',
    });
    expect(legs[4]).toMatchObject({
      fromName: 'Rotterdam Centraal',
      toName: 'Weena 1, Rotterdam',
    });
  });

  test('excludes the extra transfer time from its transfer walk only', () => {
    const options = { ...DEFAULT_TRAVEL_OPTIONS, extraTransferMinutes: 10 };
    const walks = parseJourney(TRANSFER_LEGS, { options }).legs.filter(
      leg => leg.mode === 'walk',
    );
    expect(walks.map(calculateLegMinutes)).toEqual([15, 2, 15]);
  });

  test('counts no transfer for a stay-seated leg', () => {
    const journey = parseJourney([
      createMotisLeg(),
      createMotisLeg('10:13', '10:20', { interlineWithPreviousLeg: true }),
    ]);
    expect(journey).toMatchObject({
      transfers: 0,
      legs: [{ isStaySeated: false }, { isStaySeated: true }],
    });
  });

  test('keeps a walk that is cancelled for lack of a street path', () => {
    const walk = createMotisWalk('10:12', '10:14', {
      cancelled: true,
      distance: undefined,
    });
    const { legs } = parseJourney([createMotisLeg(), walk]);
    expect(legs).toMatchObject([
      { cancelled: false, isToSkipped: false },
      { mode: 'walk', walkMeters: null },
    ]);
  });

  test('is dropped whole when one of its legs is invalid', () => {
    const invalidItinerary = createItinerary(
      [createMotisLeg(), { mode: 'BUS' }],
      'invalid',
    );
    expect(
      parseJourneys(createPlanResponse([invalidItinerary, createItinerary()])),
    ).toMatchObject([{ legs: [{ itineraryId: 'itinerary+1' }] }]);
  });
});

describe('a transit leg', () => {
  const cancelledCall = createCall('10:00', { cancelled: true });

  test('with a cancelled boarding stop is skipped, not cancelled', () => {
    expect(parseLeg({ from: cancelledCall })).toMatchObject({
      cancelled: false,
      isFromSkipped: true,
      isToSkipped: false,
    });
  });

  test('of a cancelled trip is cancelled, not skipped', () => {
    expect(
      parseLeg({ cancelled: true, from: cancelledCall, to: cancelledCall }),
    ).toMatchObject({
      cancelled: true,
      isFromSkipped: false,
      isToSkipped: false,
    });
  });

  test.each([
    [true, createIsoTime('10:07')],
    [false, null],
  ])('with realTime %s has depExpected %s', (realTime, depExpected) => {
    expect(
      parseLeg({ realTime, startTime: createIsoTime('10:07') }),
    ).toMatchObject({ depPlanned: createIsoTime('10:00'), depExpected });
  });

  test('keeps the precision of its polyline', () => {
    const legGeometry = { points: '_p~iF~ps|U', precision: 7 };
    expect(parseLeg({ legGeometry }).geometry).toEqual(legGeometry);
  });

  test('has no geometry when its polyline is empty', () => {
    expect(
      parseLeg({ legGeometry: { points: '', precision: 6 } }).geometry,
    ).toBeNull();
  });

  test.each([
    ['Delft, IKEA', 'Bolwerk', 'IKEA'],
    ['Schipluiden, Dorpsstraat', 'Bolwerk, Delft', 'Dorpsstraat, Schipluiden'],
    ['Rijswijk, Station Rijswijk', 'Bolwerk, Delft', 'Station Rijswijk'],
  ])(
    'from "Delft, Bolwerk" to "%s" is named "%s" to "%s"',
    (name, fromName, toName) => {
      const leg = parseLeg({
        from: createCall('10:00', { name: 'Delft, Bolwerk' }),
        to: createCall('10:12', { name }),
      });
      expect(leg).toMatchObject({ fromName, toName });
    },
  );
});

describe('a direct walk', () => {
  const direct = [createItinerary([createMotisWalk('10:00', '10:25')], '')];

  test('is a journey without an itinerary id', () => {
    expect(parseJourneys(createPlanResponse([], { direct }))).toMatchObject([
      {
        legs: [
          {
            mode: 'walk',
            fromName: 'Westvest 7, Delft',
            toName: 'Weena 1, Rotterdam',
            walkMeters: 150,
          },
        ],
      },
    ]);
  });

  test.each([
    ['10:10', '10:20', false, 2],
    ['10:02', '10:05', false, 1],
    ['10:02', '10:05', true, 2],
    ['10:20', '10:23', true, 1],
  ])(
    'of 10:00–10:25 and a train of %s–%s with arriveBy %s give %i journeys',
    (start, end, arriveBy, expectedCount) => {
      const body = createPlanResponse(
        [createItinerary([createMotisLeg(start, end)])],
        { direct },
      );
      expect(parseJourneys(body, { arriveBy })).toHaveLength(expectedCount);
    },
  );

  test('is omitted when the request has a via stop', () => {
    expect(
      parseJourneys(createPlanResponse([], { direct }), { via: DELFT_STOP }),
    ).toEqual([]);
  });
});
