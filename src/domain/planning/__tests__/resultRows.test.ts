import {
  createTestJourney,
  createWalkLeg,
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { createDirectJourney } from '../../../../dev/testing/journeyFactories';
import { DEPART_NOW } from '../planForm';
import { buildResultRows, findBestRowIndex } from '../resultRows';

const NOW = parseTestTime('00:05');
const firstTrain = createDirectJourney('05:04', '06:12');

describe('at night', () => {
  test('the journey before the gap is the last, and the one after it has the gap', () => {
    const journeys = [createDirectJourney('00:11', '01:16'), firstTrain];
    expect(buildResultRows(journeys, DEPART_NOW, NOW)).toMatchObject([
      { isLastOfNight: true, nightGapMinutes: 0 },
      { isLastOfNight: false, nightGapMinutes: 293 },
    ]);
  });

  test('a cancelled last train makes the one before it the last journey', () => {
    const journeys = [
      createDirectJourney('00:11', '01:16'),
      createDirectJourney('00:41', '01:46', { cancelled: true }),
      firstTrain,
    ];
    const rows = buildResultRows(journeys, DEPART_NOW, NOW);
    expect(rows.map(row => row.isLastOfNight)).toEqual([true, false, false]);
  });

  test.each([
    [0, '04:30'],
    [1, '02:30'],
  ])(
    'the last journey has index %i when the second waits from 01:30 to %s',
    (expectedIndex, clockTime) => {
      const legs = [
        createDirectJourney('01:00', '01:30'),
        createDirectJourney(clockTime, '05:00'),
      ].flatMap(journey => journey.legs);
      const journeys = [
        createDirectJourney('00:11', '01:16'),
        createTestJourney(legs),
        firstTrain,
      ];

      const rows = buildResultRows(journeys, DEPART_NOW, NOW);

      expect(rows.findIndex(row => row.isLastOfNight)).toBe(expectedIndex);
    },
  );

  test('a faster journey after the gap is not marked as the fastest', () => {
    const journeys = [createDirectJourney('00:11', '01:46'), firstTrain];
    expect(buildResultRows(journeys, DEPART_NOW, NOW)[1].isFastest).toBe(false);
  });

  test('a search after the last journey starts with the gap', () => {
    const [row] = buildResultRows([firstTrain], DEPART_NOW, NOW);
    expect(row.nightGapMinutes).toBe(299);
  });

  test.each([
    ['hourly night trains', '03:30', '04:30'],
    ['a rural bus by day', '10:00', '14:00'],
  ])('%s have no gap', (_name, firstTime, secondTime) => {
    const journeys = [firstTime, secondTime].map(time =>
      createDirectJourney(time, '15:00'),
    );
    const rows = buildResultRows(
      journeys,
      DEPART_NOW,
      parseTestTime(firstTime),
    );
    expect(rows.map(row => row.nightGapMinutes)).toEqual([0, 0]);
  });
});

describe('with an arrival by 09:00', () => {
  const planTime = { time: parseTestTime('09:00'), arriveBy: true };
  const journeys = [
    createDirectJourney('08:00', '08:30'),
    createDirectJourney('08:30', '09:00'),
    createDirectJourney('08:35', '08:58', {
      arrExpected: createIsoTime('09:03'),
    }),
  ];

  test('a delay makes a journey late', () => {
    const rows = buildResultRows(journeys, planTime, NOW);
    expect(rows.map(row => row.lateMinutes)).toEqual([0, 0, 3]);
  });

  test.each([
    ['07:00', 1],
    ['08:32', 2],
  ])('at %s the best row has index %i', (clockTime, expectedIndex) => {
    const rows = buildResultRows(journeys, planTime, parseTestTime(clockTime));
    expect(findBestRowIndex(rows, planTime)).toBe(expectedIndex);
  });
});

describe('a walk for the whole way', () => {
  const walk = createTestJourney([createWalkLeg()]);

  test('moves with the clock in a search for now', () => {
    const [row] = buildResultRows([walk], DEPART_NOW, parseTestTime('10:10'));
    expect(row.journey.arrival).toBe(createIsoTime('10:13'));
  });

  test('is omitted from a search for the last journey', () => {
    const planTime = {
      time: parseTestTime('04:00'),
      arriveBy: true,
      isLastJourney: true,
    };
    expect(buildResultRows([walk, firstTrain], planTime, NOW)).toMatchObject([
      { journey: firstTrain },
    ]);
  });
});
