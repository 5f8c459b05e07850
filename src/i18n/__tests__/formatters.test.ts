import {
  createDeparture,
  createIsoTime,
  parseTestTime,
} from '../../../dev/testing/factories';
import {
  formatClockTime,
  formatCountdown,
  formatDate,
  formatDuration,
} from '../formatTime';
import {
  formatDelay,
  formatDistance,
  formatPlatform,
  formatSpokenBoardRow,
  formatTransferCount,
} from '../formatTransit';

test('formatClockTime uses Dutch summer time and 24 hours', () => {
  expect(formatClockTime(Date.parse('2027-04-05T11:05Z'))).toBe('13:05');
});

test('formatDate abbreviates the weekday and month', () => {
  expect(formatDate(Date.parse('2027-03-04T23:30Z'))).toBe('vr 5 mrt');
});

test.each([
  ['2027-01-08T23:50', 'Nu'],
  ['2027-01-09T00:07', '17 min'],
  ['2027-01-09T00:50', '00:50'],
  ['2027-01-09T06:10', 'morgen 06:10'],
  ['2027-01-11T06:10', 'ma 11 jan 06:10'],
])('formatCountdown of %s at 23:50 returns "%s"', (localTime, expectedText) => {
  expect(
    formatCountdown(Date.parse(`${localTime}+01:00`), parseTestTime('23:50')),
  ).toBe(expectedText);
});

test.each([
  [14, '14 min'],
  [60, '1 u'],
  [95, '1 u 35 min'],
])('formatDuration of %d returns "%s"', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test.each([
  [4, '+4'],
  [0, null],
  [-3, null],
])('formatDelay of %d returns %j', (minutes, expectedText) => {
  expect(formatDelay(minutes)).toBe(expectedText);
});

test.each([
  [218, '220 m'],
  [997, '1 km'],
  [1240, '1,2 km'],
])('formatDistance of %d returns "%s"', (meters, expectedText) => {
  expect(formatDistance(meters)).toBe(expectedText);
});

test.each([
  [0, 'rechtstreeks'],
  [1, '1 overstap'],
  [2, '2 overstappen'],
])('formatTransferCount of %d returns "%s"', (count, expectedText) => {
  expect(formatTransferCount(count)).toBe(expectedText);
});

test.each([
  ['train', '5b', '5b', 'Spoor 5b'],
  ['train', '5b', '4', 'Spoor 5b (was 4)'],
  ['bus', 'B', null, 'Perron B'],
  ['bus', '', 'B', null],
  ['bus', null, null, null],
])(
  'formatPlatform of a %s at %j, planned at %j, returns %j',
  (mode, platform, plannedPlatform, expectedText) => {
    expect(formatPlatform({ mode, platform, plannedPlatform })).toBe(
      expectedText,
    );
  },
);

test('formatSpokenBoardRow returns one sentence', () => {
  const departure = createDeparture({
    expectedTime: createIsoTime('10:04'),
    platform: 'A',
  });
  expect(
    formatSpokenBoardRow(
      { departure, isReplacement: false },
      'departures',
      'over 6 minuten',
    ),
  ).toBe(
    'Tram 2 naar Nieuw Sloten, over 6 minuten, 4 minuten vertraging, perron A',
  );
});
