import {
  createDeparture,
  createFavourite,
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { parseLink } from '../../../domain/links';
import { formatIsoTime, MINUTE_MS } from '../../../domain/time/time';
import { createFavouriteQuery } from '../boardQuery';
import { buildBoardSnapshot } from '../buildBoardSnapshot';

const query = createFavouriteQuery(createFavourite());
const lineFilter = [{ mode: 'tram', line: '2', destination: 'Nieuw Sloten' }];

function buildBoard(
  rows,
  { now = '09:56', endTime = null, ...overrides } = {},
) {
  const departures = rows.map((fields, index) =>
    createDeparture({ tripId: `trip-${index}`, ...fields }),
  );
  const value = {
    value: { departures, endTime },
    receivedAt: parseTestTime(now),
  };
  return buildBoardSnapshot(
    { ...query, ...overrides },
    { status: 'fulfilled', value },
  );
}

function listDepartures(count, intervalMs) {
  return Array.from({ length: count }, (_, index) => ({
    plannedTime: formatIsoTime(parseTestTime('10:01') + index * intervalMs),
  }));
}

function buildRow(fields, options) {
  return buildBoard([fields], options).rows[0];
}

function createTimes(planned, expected = planned) {
  return {
    plannedTime: createIsoTime(planned),
    expectedTime: createIsoTime(expected),
  };
}

function getEpochSeconds(clockTime) {
  return parseTestTime(clockTime) / 1000;
}

describe('buildBoardSnapshot times', () => {
  test('returns the planned time with +4 when expectedTime is 240 s later', () => {
    expect(buildRow(createTimes('10:00', '10:04'))).toMatchObject({
      timeText: '10:00',
      delayText: '+4',
      spokenLabel: 'Tram 2 naar Nieuw Sloten, om 10:00, 4 minuten vertraging',
    });
  });

  test.each([
    ['09:57', '09:57'],
    ['09:59:40', '10:00'],
  ])(
    'returns no delay for 10:00 expected at %s and shows %s',
    (expected, timeText) => {
      expect(buildRow(createTimes('10:00', expected))).toMatchObject({
        timeText,
        delayText: null,
      });
    },
  );

  test('keeps 09:20 +7 at 09:23 and expires it at 09:28', () => {
    const row = buildRow(createTimes('09:20', '09:27'), { now: '09:23' });
    expect(row.expiryEpochSeconds).toBe(getEpochSeconds('09:28'));
  });

  test('omits a departed row', () => {
    expect(buildBoard([createTimes('09:55')]).rows).toEqual([]);
  });

  test('uses the 24-hour clock', () => {
    const { rows } = buildBoard([createTimes('13:05'), createTimes('13:35')]);
    expect(rows.map(row => row.timeText)).toEqual(['13:05', '13:35']);
  });

  test('lists 00:07 after 23:55 without a day', () => {
    const { rows } = buildBoard(
      [{ plannedTime: '2027-01-09T00:07:00+01:00' }, createTimes('23:55')],
      { now: '23:50' },
    );
    expect(rows.map(row => row.timeText)).toEqual(['23:55', '00:07']);
  });

  test.each([
    ['2027-01-09T06:10:00+01:00', 'za 06:10', 'za om 06:10'],
    ['2027-01-15T06:10:00+01:00', 'vr 15 jan 06:10', 'vr 15 jan om 06:10'],
  ])('formats %s with an absolute day', (plannedTime, timeText, spokenTime) => {
    expect(buildRow({ plannedTime })).toMatchObject({
      timeText,
      spokenLabel: expect.stringContaining(spokenTime),
    });
  });

  test('gives no day to a row that is delayed past midnight', () => {
    const row = buildRow(
      {
        plannedTime: '2027-01-07T23:58:00+01:00',
        expectedTime: createIsoTime('00:08'),
      },
      { now: '00:02' },
    );
    expect(row).toMatchObject({ timeText: '23:58', delayText: '+10' });
  });

  test('keeps the first 185 rows after sorting by expected time', () => {
    const { rows } = buildBoard([
      createTimes('10:00', '11:20'),
      ...listDepartures(200, MINUTE_MS / 3),
    ]);
    expect(rows).toHaveLength(185);
    expect([rows[0].timeText, rows[184].timeText]).toEqual(['10:01', '11:02']);
  });

  test('keeps 40 rows of a low-frequency stop', () => {
    expect(buildBoard(listDepartures(185, 10 * MINUTE_MS)).rows).toHaveLength(
      40,
    );
  });
});

describe('buildBoardSnapshot row details', () => {
  test('returns "Rijdt niet" and no delay for a cancelled departure', () => {
    expect(
      buildRow({ ...createTimes('10:00', '10:04'), cancelled: true }),
    ).toMatchObject({
      status: 'cancelled',
      statusText: 'Rijdt niet',
      delayText: null,
    });
  });

  test('returns "Dienstregeling" when realtime is false', () => {
    expect(buildRow({ realtime: false })).toMatchObject({
      status: 'scheduled',
      statusText: 'Dienstregeling',
    });
  });

  test('returns "Stopt hier niet" for a skipped stop', () => {
    expect(buildRow({ cancelled: true, isSkipped: true }).statusText).toBe(
      'Stopt hier niet',
    );
  });

  test.each([
    ['Niet naar Groningen', 'Ingekort', { plannedDestination: 'Groningen' }],
    ['Reserveren verplicht', 'Reserveren', { isReservationRequired: true }],
    [
      'Snelbus vervangt trein',
      'Vervangend',
      { isReplacementBus: true, trainCategory: 'Snelbus' },
    ],
  ])('returns the note "%s"', (text, compactText, fields) => {
    expect(buildRow(fields).note).toEqual({ text, compactText });
  });

  test('outlines the badge of a stopping train', () => {
    expect(buildRow({ mode: 'train', line: 'SPR' }).badge.isOutlined).toBe(
      true,
    );
  });

  test('expires a cancelled train with its replacement', () => {
    const { rows } = buildBoard([
      { mode: 'train', cancelled: true },
      { mode: 'train', isAdded: true, ...createTimes('10:00', '10:06') },
    ]);
    const expiryEpochSeconds = getEpochSeconds('10:07');
    expect(rows).toMatchObject([
      { statusText: 'Rijdt niet', expiryEpochSeconds },
      { note: { text: 'Vervangende trein' }, expiryEpochSeconds },
    ]);
  });

  test('marks a changed platform', () => {
    expect(
      buildRow({ mode: 'train', platform: '7a', plannedPlatform: '5' }),
    ).toMatchObject({
      platform: {
        text: 'Spoor 7a (was 5)',
        compactText: '7a',
        hasChanged: true,
      },
    });
  });

  test.each([null, ''])('returns no platform for platform %p', platform => {
    expect(buildRow({ platform }).platform).toBeNull();
  });

  test('returns black badge text for a white line colour', () => {
    expect(buildRow({ lineColor: '#FFFFFF' }).badge.textColor).toBe('#000000');
  });

  test('names the origin on an arrivals board', () => {
    expect(buildRow({}, { direction: 'arrivals' }).destination).toBe(
      'uit Nieuw Sloten',
    );
  });

  test('returns a link that opens the stop', () => {
    const stop = {
      id: 'nl_1/2#3',
      name: "'s-Hertogenbosch & Vught?",
      lat: 51.69,
      lon: 5.29,
    };
    const { link } = buildBoard([], { stop });
    expect(parseLink(link)).toEqual({ kind: 'stop', stop });
  });
});

describe('buildBoardSnapshot line filter', () => {
  const departures = [
    { line: '2' },
    { line: '2', destination: 'Centraal Station' },
    { line: '12' },
  ];

  test('keeps the departures with a chosen line and direction', () => {
    expect(buildBoard(departures, { lineFilter })).toMatchObject({
      filterText: 'Alleen jouw lijnen',
      rows: [{ badge: { text: '2' }, destination: 'Nieuw Sloten' }],
    });
  });

  test('names the end of the response when no departure matches', () => {
    const board = buildBoard([{ line: '12', ...createTimes('10:39') }], {
      endTime: parseTestTime('10:40'),
      lineFilter,
    });
    expect(board).toMatchObject({
      rows: [],
      emptyText: 'Geen vertrekken van jouw lijnen tot 10:40',
    });
  });

  test.each([
    ['Geen vertrekken', {}],
    ['Geen aankomsten', { direction: 'arrivals' }],
  ])('returns emptyText "%s"', (emptyText, overrides) => {
    expect(buildBoard([], overrides).emptyText).toBe(emptyText);
  });
});
