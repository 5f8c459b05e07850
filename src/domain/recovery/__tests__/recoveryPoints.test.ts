import {
  createIsoTime,
  createLocation,
  createTestJourney,
  createTransitLeg,
  createTrip,
  createTripStop,
  createWalkLeg,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { createTransferJourney } from '../../../../dev/testing/journeyFactories';
import type { Journey, Trip } from '../../types';
import {
  findPositionPoint,
  listCurrentPoints,
  listRecoveryPoints,
} from '../recoveryPoints';

const missedTransferJourney = createTransferJourney({
  arrExpected: createIsoTime('10:07'),
});
const skippedStopJourney = createTransferJourney({ isToSkipped: true });
const skippedStop = createTripStop({
  name: 'Centraal Station',
  time: createIsoTime('10:00'),
  cancelled: true,
});
const laterStop = createTripStop({
  name: 'Muziekgebouw',
  time: createIsoTime('10:04'),
});

function listLabels(journey: Journey, clockTime: string, trip?: Trip) {
  return listRecoveryPoints(journey, trip, parseTestTime(clockTime)).map(
    ({ location }) => location.label,
  );
}

describe('listRecoveryPoints', () => {
  test.each([
    ['Centraal Station', '09:50'],
    ['Centraal Station', '10:09'],
    ['Amsterdam Centraal', '10:10'],
  ])(
    'returns %s at %s for a missed transfer whose walk ends at 10:10',
    (expectedLabel, clockTime) => {
      expect(listLabels(missedTransferJourney, clockTime)).toEqual([
        expectedLabel,
      ]);
    },
  );

  test.each([
    ['Kerkstraat 1, Amsterdam', '09:30'],
    ['Centraal Station', '09:50'],
  ])(
    'returns %s at %s for a cancelled connection and a departure at 09:42',
    (expectedLabel, clockTime) => {
      expect(
        listLabels(createTransferJourney({}, { cancelled: true }), clockTime),
      ).toEqual([expectedLabel]);
    },
  );

  test('returns the boarding stop when the first vehicle skips it after the departure', () => {
    expect(
      listLabels(createTransferJourney({ isFromSkipped: true }), '09:44'),
    ).toEqual(['Leidseplein']);
  });

  test('uses the first blocking status, not the most serious one', () => {
    const journey = createTransferJourney(
      { isFromSkipped: true },
      { cancelled: true },
    );

    expect(listLabels(journey, '09:50')).toEqual(['Leidseplein']);
  });

  test.each([
    [['Dam', 'Muziekgebouw'], '09:48'],
    [['Muziekgebouw'], '09:56'],
  ])(
    'returns %j at %s when the stop after Dam, 09:55, is skipped',
    (expectedLabels, clockTime) => {
      const trip = createTrip({ stops: [skippedStop, laterStop] });

      expect(listLabels(skippedStopJourney, clockTime, trip)).toEqual(
        expectedLabels,
      );
    },
  );

  test('omits a later stop that does not allow alighting', () => {
    const trip = createTrip({
      stops: [
        skippedStop,
        { ...laterStop, canAlight: false },
        { ...laterStop, name: 'Rietlandpark' },
      ],
    });

    expect(listLabels(skippedStopJourney, '09:56', trip)).toEqual([
      'Rietlandpark',
    ]);
  });

  test('returns the last served stop of a trip that has ended early', () => {
    expect(
      listLabels(
        skippedStopJourney,
        '09:58',
        createTrip({ stops: [skippedStop] }),
      ),
    ).toEqual(['Dam']);
  });
});

test('listCurrentPoints returns the next stop and the planned one on board', () => {
  const points = listCurrentPoints(
    createTransferJourney(),
    undefined,
    parseTestTime('09:48'),
  );

  expect(points.map(({ location }) => location.label)).toEqual([
    'Spui',
    'Centraal Station',
  ]);
});

describe('with a bike', () => {
  const bikeLeg = createWalkLeg({ mode: 'bike' });
  const cancelledLeg = createTransitLeg({ cancelled: true });

  test.each([
    ['bike', '09:50'],
    ['walk', '10:01'],
  ])(
    'streetMode is %s at %s for a bike that is parked at 10:00',
    (expectedMode, clockTime) => {
      const journey = createTestJourney([bikeLeg, cancelledLeg]);

      const [point] = listRecoveryPoints(
        journey,
        undefined,
        parseTestTime(clockTime),
      );

      expect(point.streetMode).toBe(expectedMode);
    },
  );

  test('parkedBikeLeg is the ride from the last stop', () => {
    const journey = createTestJourney([cancelledLeg, bikeLeg]);

    const [point] = listRecoveryPoints(
      journey,
      undefined,
      parseTestTime('09:50'),
    );

    expect(point.parkedBikeLeg).toBe(journey.legs[1]);
  });
});

test('findPositionPoint retains no leg for a traveller who is still at the origin', () => {
  const point = findPositionPoint(
    createTestJourney([createWalkLeg(), createTransitLeg()]),
    createLocation(),
    parseTestTime('10:10'),
  );

  expect(point.retainedLegs).toEqual([]);
});
