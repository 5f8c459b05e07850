import { buildBoardRows } from '../../../src/domain/boards/board';
import {
  listRecordings,
  readRecordingJson,
  replayBoard,
  replayRecording,
} from '../replayRecording';

const DELFT_FILE = 'motis-local/delft-stoptimes-departures.json';
const MAASTRICHT_FILE = 'motis-public/stoptimes_maastricht_bus_station.json';
const MARKET_SQUARE_FILE = 'motis-local/delft-stoptimes-center.json';

test.each(
  listRecordings('stopTimes').filter(
    file => ![MAASTRICHT_FILE, MARKET_SQUARE_FILE].includes(file),
  ),
)('%s gives one named departure for each row', async file => {
  const { departures } = await replayBoard(file);
  expect(departures).toMatchObject(
    readRecordingJson(file).stopTimes.map(row => ({
      tripId: row.tripId,
      cancelled: row.cancelled,
      realtime: row.realTime && !row.cancelled,
      line: expect.stringMatching(/^\w{0,4}$/),
      destination: expect.stringMatching(/\w/),
    })),
  );
});

test.each([
  [
    'the delayed Sprinter',
    {
      line: 'SPR',
      destination: 'Den Haag Centraal',
      plannedTime: '2026-10-09T06:04:00.000Z',
      delayMin: 7,
    },
  ],
  [
    'the platform change',
    {
      line: 'IC',
      destination: 'Vlissingen',
      platform: '4',
      plannedPlatform: '3',
    },
  ],
  [
    'the cancelled Sprinter',
    {
      destination: 'Dordrecht',
      plannedTime: '2026-10-09T06:10:00.000Z',
      cancelled: true,
    },
  ],
  [
    'the early bus',
    { line: '455', expectedTime: '2026-10-09T06:03:00.000Z', delayMin: -2 },
  ],
  ['the train added with a route', { line: 'SPR', isAdded: true }],
  [
    'the train added without a route',
    { mode: 'train', line: '', isAdded: true },
  ],
])('the Delft board holds %s', async (_name, expectedFields) => {
  const { departures } = await replayBoard(DELFT_FILE);
  expect(departures).toContainEqual(expect.objectContaining(expectedFields));
});

test('the Delft board omits the alerts for the evening and for one train', async () => {
  const { notices } = await replayBoard(DELFT_FILE);
  expect(notices.map(notice => notice.title)).toEqual([
    'Bus 69 vertrekt van een tijdelijke halte',
    'Lift buiten gebruik',
    'Tram 1 rijdt om',
  ]);
});

test('the notices at Leidseplein hold no English', async () => {
  const { notices } = await replayBoard(
    'motis-public/stoptimes_amsterdam_leidseplein.json',
    Date.parse('2026-11-26T09:05:00Z'),
  );
  expect(notices).toContainEqual({
    title: 'Bus N84 stopt hier niet. Details: gvb.nl',
    text: '',
  });
  expect(JSON.stringify(notices)).not.toMatch(/--|served|diverted/);
});

test('the added Intercity to Venlo replaces the cancelled one at Utrecht', async () => {
  const { departures } = await replayBoard(
    'motis-public/stoptimes_utrecht_centraal.json',
  );
  const rows = buildBoardRows(departures, Date.parse('2026-11-26T09:05:00Z'));
  const index = rows.findIndex(row => row.departure.cancelled);
  expect(rows[index + 1]).toMatchObject({
    isReplacement: true,
    departure: { line: 'IC', destination: 'Venlo' },
  });
});

test('the Maastricht board omits only the German copies of bus 350', async () => {
  const { departures } = await replayBoard(MAASTRICHT_FILE);
  const tripIds = departures.map(departure => departure.tripId);
  const omittedRows = readRecordingJson(MAASTRICHT_FILE).stopTimes.filter(
    row => !tripIds.includes(row.tripId),
  );
  expect(
    new Set(
      omittedRows.map(row => `${row.tripId.split('_')[2]} ${row.displayName}`),
    ),
  ).toEqual(new Set(['de-DELFI 350']));
});

test('the center fallback gives the current id of Delft station', async () => {
  const { stop } = await replayBoard(
    'motis-local/delft-stoptimes-unknown-stop-center-fallback.json',
  );
  expect(stop).toMatchObject({
    id: 'nl-OpenOV_stoparea:18316',
    name: 'Delft',
    kind: 'station',
  });
});

test('a center without a stop gives "notFound"', async () => {
  await expect(replayBoard(MARKET_SQUARE_FILE)).rejects.toMatchObject({
    kind: 'notFound',
  });
});

test.each(listRecordings('stop'))(
  '%s gives the train categories',
  async file => {
    const { place } = readRecordingJson(file);
    const lines = await replayRecording('stop', file, provider =>
      provider.getStopLines({ ...place, id: place.stopId }),
    );
    expect(lines.map(({ line }) => line)).toEqual(['IC', 'SPR']);
  },
);

test.each([
  ['den-haag-centraal', ['bus', 'metro', 'train', 'tram'], 20],
  ['rotterdam-centraal', ['bus', 'metro', 'train'], 20],
  ['rijswijk', ['bus', 'train'], 9],
])(
  'the board of %s has the modes %j in %i of the 20 rows within 300 m',
  async (name, expectedModes, expectedCount) => {
    const { departures } = await replayBoard(
      `motis-options/stoptimes-${name}-radius-300.json`,
    );
    expect(new Set(departures.map(({ mode }) => mode))).toEqual(
      new Set(expectedModes),
    );
    expect(departures).toHaveLength(expectedCount);
  },
);
