import {
  createDeparture,
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { buildBoardRows } from '../../../domain/boards/board';
import { createDirectionRowModel } from '../directionRowModel';

const NOW = parseTestTime('10:00');

/** A run is a clock time, or the fields of a departure with a `time`. */
function createModel(runs, { walkMinutes = 0, isFresh = true } = {}) {
  const departures = runs.map((run, index) => {
    const { time, ...fields } = typeof run === 'string' ? { time: run } : run;
    return createDeparture({
      tripId: String(index),
      plannedTime: time && createIsoTime(time),
      ...fields,
    });
  });
  const rows = buildBoardRows(departures, NOW).map(row => ({
    ...row,
    isFresh,
  }));
  return createDirectionRowModel({ rows }, walkMinutes, NOW);
}

function formatTimes({ earlierText, reachableText, unitText, laterText }) {
  const trailingText = [unitText, laterText].filter(Boolean).join(', ');
  return `${earlierText} [${reachableText}] ${trailingText}`.trim();
}

function getTagLabels(runs) {
  return createModel(runs).tags.map(({ label }) => label);
}

test.each([
  [['10:02', '10:09', '10:17', '10:25'], 0, '[2] 9, 17 min'],
  [['10:02', '10:09', '10:17', '10:25'], 3, '2, [9] 17 min'],
  [['10:02', '10:09', '10:17', '10:25'], 18, '9, 17, [25] min'],
  [['10:00', '10:30', '11:00'], 0, '[Nu] 30 min, 11:00'],
  [['10:55', '11:55'], 0, '[55] min, 11:55'],
  [['10:02'], 3, '[] 2 min'],
  [[{ plannedTime: '2027-01-09T05:10:00Z' }], 0, 'morgen [06:10]'],
  [['10:05', { plannedTime: '2027-01-09T10:10:00Z' }], 0, '[5] min'],
])(
  'the runs %j at a walk of %i min read "%s"',
  (runs, walkMinutes, expectedText) => {
    expect(formatTimes(createModel(runs, { walkMinutes }))).toBe(expectedText);
  },
);

test('the unit stays with the emphasised number when only clock times follow', () => {
  expect(createModel(['10:55', '11:55'])).toMatchObject({
    unitText: 'min',
    laterText: '11:55',
  });
});

test('a delayed vehicle counts down to its expected time and shows its delay', () => {
  expect(
    createModel([{ time: '10:02', expectedTime: createIsoTime('10:06') }]),
  ).toMatchObject({ reachableText: '6', delayText: '+4', isLive: true });
});

test('old real-time data has no live mark', () => {
  const runs = [{ time: '10:02', expectedTime: createIsoTime('10:02') }];
  expect(createModel(runs, { isFresh: false }).isLive).toBe(false);
});

test('a cancellation shows beside the next three running vehicles', () => {
  const model = createModel([
    { time: '10:02', cancelled: true },
    '10:09',
    '10:17',
    '10:25',
  ]);
  expect(formatTimes(model)).toBe('[9] 17, 25 min');
  expect(model.tags).toEqual([
    { label: '10:02 rijdt niet', severity: 'danger' },
  ]);
});

test('a direction without a running vehicle is cancelled', () => {
  expect(
    createModel([{ time: '10:02', cancelled: true, isSkipped: true }]),
  ).toMatchObject({
    isCancelled: true,
    spokenText: 'Tram 2 naar Nieuw Sloten, 10:02 stopt hier niet',
  });
});

test.each([
  [{ mode: 'train', platform: '5' }, ['Spoor 5']],
  [{ platform: 'A' }, []],
  [{ platform: 'F', plannedPlatform: 'E' }, ['Perron F (was E)']],
  [{ isReservationRequired: true }, ['Reserveren verplicht']],
  [{ plannedDestination: 'Groningen' }, ['Niet naar Groningen']],
])('two runs with %j have the tags %j', (fields, expectedLabels) => {
  expect(
    getTagLabels([
      { time: '10:02', ...fields },
      { time: '10:12', ...fields },
    ]),
  ).toEqual(expectedLabels);
});

test('a later run that ends earlier shows its own destination', () => {
  expect(
    getTagLabels(['10:02', { time: '10:09', destination: 'Hoofddorpplein' }]),
  ).toEqual(['10:09 naar Hoofddorpplein']);
});

test('later runs with one difference share a tag', () => {
  const runs = ['10:09', '10:17'].map(time => ({ time, cancelled: true }));
  expect(getTagLabels(['10:02', ...runs])).toEqual([
    '10:09, 10:17: rijdt niet',
  ]);
});

test('the delay of a later run follows its planned time', () => {
  expect(
    getTagLabels([
      '10:02',
      { time: '10:12', expectedTime: createIsoTime('10:16') },
    ]),
  ).toEqual(['10:12 +4']);
});

test('"Centraal" is abbreviated on screen and spoken in full', () => {
  const model = createModel([
    { time: '10:02', destination: 'Den Haag Centraal' },
  ]);
  expect(model.destination).toBe('Den Haag\u00a0C.');
  expect(model.spokenText).toContain('naar Den Haag Centraal');
});
