import { encode } from '@googlemaps/polyline-codec';
import {
  createTrainLeg,
  createWireEntry,
  createWireWorks,
  getStationCoordinates,
  parseWireEntry,
} from '../../../../dev/testing/disruptionFactories';
import {
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { HOUR_MS } from '../../time/time';
import {
  findJourneyMatches,
  findStationMatches,
  listRestrictions,
} from '../disruptionMatches';

const NOW = parseTestTime('09:58');
const AMSTERDAM = 'Amsterdam Centraal';
const UTRECHT = 'Utrecht Centraal';

function createShape(stationNames) {
  const path = stationNames
    .map(getStationCoordinates)
    .map(({ lat, lon }) => [lat, lon]);
  return { points: encode(path, 6), precision: 6 };
}

function isAffected(leg, wireEntry = createWireEntry(), now = NOW) {
  const restrictions = listRestrictions([parseWireEntry(wireEntry)], now);
  return findJourneyMatches(restrictions, { legs: [leg] }, now).length > 0;
}

describe('a disruption between Utrecht Centraal and Gouda', () => {
  test.each([
    [[UTRECHT, 'Woerden'], true],
    [['Gouda', UTRECHT], true],
    [[AMSTERDAM, 'Woerden', 'Gouda'], true],
    [[AMSTERDAM, UTRECHT], false],
    [[AMSTERDAM, 'Woerden'], false],
    [[UTRECHT, 'Leiden Centraal', 'Gouda'], false],
  ])('affects a train along %j: %s', (stationNames, expectedResult) => {
    expect(isAffected(createTrainLeg(stationNames))).toBe(expectedResult);
  });

  test.each([
    ['a bus', { mode: 'bus' }],
    ['a train that has arrived', { arrPlanned: createIsoTime('09:30') }],
    [
      'a train next week',
      {
        depPlanned: '2027-01-15T09:00:00Z',
        arrPlanned: '2027-01-15T09:20:00Z',
      },
    ],
  ])('does not affect %s', (_, legFields) => {
    expect(isAffected(createTrainLeg([UTRECHT, 'Gouda'], legFields))).toBe(
      false,
    );
  });

  test('does not affect a train that has left the section behind', () => {
    const leg = createTrainLeg(['Gouda', UTRECHT, 'Zwolle']);
    expect(isAffected(leg, createWireEntry(), parseTestTime('10:20'))).toBe(
      false,
    );
  });

  test('affects no train once it is resolved', () => {
    expect(
      isAffected(
        createTrainLeg([UTRECHT, 'Gouda']),
        createWireEntry({ phase: { id: '4' } }),
      ),
    ).toBe(false);
  });

  test.each([
    ['Dit duurt tot ongeveer 9:59 uur.', '09:59', false],
    ['Dit duurt ten minste tot 9:59 uur.', '09:59', true],
    ['Dit duurt tot ongeveer 9:30 uur.', '09:30', true],
  ])(
    'with "%s" and end %s affects a train at 10:00: %s',
    (description, end, expectedResult) => {
      const entry = createWireEntry({
        periods: [[createIsoTime('09:12'), createIsoTime(end)]],
        expectedDuration: { description },
      });
      expect(isAffected(createTrainLeg([UTRECHT, 'Gouda']), entry)).toBe(
        expectedResult,
      );
    },
  );
});

test.each([
  [[AMSTERDAM, 'Breukelen', 'Maarssen', UTRECHT], true],
  [[AMSTERDAM, 'Breukelen', 'Woerden', UTRECHT], false],
])(
  'Breukelen – Maarssen affects a non-stop train with the shape %j: %s',
  (shape, expectedResult) => {
    const leg = createTrainLeg([AMSTERDAM, UTRECHT], {
      geometry: createShape(shape),
    });
    expect(
      isAffected(
        leg,
        createWireEntry({ stationNames: ['Breukelen', 'Maarssen'] }),
      ),
    ).toBe(expectedResult);
  },
);

test('a call matches by its coordinates when the names differ', () => {
  expect(
    isAffected(
      createTrainLeg([UTRECHT, 'Woerden'], { fromName: 'Utrecht C.' }),
    ),
  ).toBe(true);
});

test.each([
  ['Van, via en naar Utrecht Centraal rijden er geen treinen.', true],
  ['Van, via en naar Woerden kunnen de treinen niet stoppen.', false],
  ['Van Utrecht Centraal naar Gouda rijden er geen treinen.', true],
  ['Van Gouda naar Utrecht Centraal rijden er geen treinen.', false],
  ["Tussen Gouda en Utrecht Centraal rijden er minder Intercity's.", true],
  ['Tussen Gouda en Utrecht Centraal rijden er geen Sprinters.', false],
  [
    'Tussen Gouda en Utrecht Centraal is de internationale dienstregeling aangepast.',
    false,
  ],
])(
  '"%s" affects the Intercity from Utrecht to Gouda: %s',
  (situation, expectedResult) => {
    expect(
      isAffected(
        createTrainLeg([UTRECHT, 'Gouda']),
        createWireEntry({ situation }),
      ),
    ).toBe(expectedResult);
  },
);

test.each([
  [['Schiphol Airport', 'Rotterdam Centraal'], true],
  [['Schiphol Airport', 'Leiden Centraal', 'Rotterdam Centraal'], false],
])(
  'the high-speed line affects an Intercity along %j: %s',
  (stationNames, expectedResult) => {
    const entry = createWireEntry({
      stationNames: ['Schiphol Airport', 'Rotterdam Centraal'],
      situation:
        'Tussen Schiphol Airport en Rotterdam Centraal rijden er op de hogesnelheidslijn geen treinen.',
    });
    expect(isAffected(createTrainLeg(stationNames), entry)).toBe(
      expectedResult,
    );
  },
);

test('works do not affect a train between two timespans', () => {
  const works = createWireWorks({
    periods: [
      [createIsoTime('01:00'), createIsoTime('09:59')],
      [createIsoTime('22:00'), createIsoTime('23:59')],
    ],
  });
  expect(isAffected(createTrainLeg(['Zwolle', 'Meppel']), works)).toBe(false);
});

test.each([
  [['Zwolle', 'Meppel'], true],
  [['Assen', 'Groningen'], false],
])(
  'the first of two phases affects a train along %j: %s',
  (stationNames, expectedResult) => {
    const works = createWireWorks({
      stationNames: ['Zwolle', 'Meppel', 'Assen', 'Groningen'],
      periods: [
        [
          createIsoTime('04:00'),
          createIsoTime('12:00'),
          'Tussen Zwolle en Meppel rijden er bussen.',
        ],
        [
          createIsoTime('12:00'),
          createIsoTime('23:00'),
          'Tussen Assen en Groningen rijden er bussen.',
        ],
      ],
    });
    expect(isAffected(createTrainLeg(stationNames), works)).toBe(
      expectedResult,
    );
  },
);

test.each([
  ['Woerden', 1],
  [UTRECHT, 1],
  [AMSTERDAM, 0],
])('findStationMatches returns for %s %i entries', (name, expectedCount) => {
  const entry = createWireEntry({
    situation: 'Tussen Woerden en Gouda rijden er geen treinen.',
  });
  expect(
    findStationMatches(
      listRestrictions([parseWireEntry(entry)], NOW),
      { name, ...getStationCoordinates(name) },
      { startTime: NOW, endTime: NOW + HOUR_MS },
    ),
  ).toHaveLength(expectedCount);
});
