import { getDepartureTime } from '../../../../src/domain/boards/board';
import { createIsoTime, parseTestTime } from '../../../testing/factories';
import { getSampleStop, SAMPLE_STOPS } from '../sampleData';
import { createBoardRequest, createTestProvider } from './requests';

const provider = createTestProvider();

function getBoard(overrides = {}) {
  return provider.getDepartures(createBoardRequest(overrides));
}

test('getDepartures returns each row state in the first 8 rows at Leidseplein at 09:58', async () => {
  const { departures } = await getBoard();

  expect(departures).toMatchObject([
    { line: '7', expectedTime: createIsoTime('09:58') },
    { line: '12', expectedTime: createIsoTime('09:59') },
    { line: '397', mode: 'bus', platform: 'F', plannedPlatform: 'E' },
    { line: '357', realtime: false, expectedTime: null },
    { line: '19', cancelled: true },
    {
      line: '2',
      destination: 'Nieuw Sloten',
      plannedTime: createIsoTime('10:00'),
      expectedTime: createIsoTime('10:04'),
      delayMin: 4,
    },
    { line: '2', destination: 'Centraal Station' },
    { line: '5', delayMin: -1 },
  ]);
});

test('getDepartures keeps a delayed row after its planned time', async () => {
  const { departures } =
    await createTestProvider('10:04:30').getDepartures(createBoardRequest());

  expect(departures[0].plannedTime).toBe(createIsoTime('10:00'));
});

test.each(['departures', 'arrivals'])(
  'getDepartures returns upcoming %s for every stop',
  async direction => {
    for (const stop of SAMPLE_STOPS) {
      const { departures } = await getBoard({ stop, direction });

      expect(departures.length).toBeGreaterThanOrEqual(8);
      expect(getDepartureTime(departures[0])).toBeGreaterThanOrEqual(
        parseTestTime('09:58'),
      );
    }
  },
);

test('getDepartures returns only the requested mode', async () => {
  const { departures } = await getBoard({ mode: 'bus' });

  expect(new Set(departures.map(({ line }) => line))).toEqual(
    new Set(['357', '397']),
  );
});

test('getDepartures returns no rows and no endTime for a mode that the stop lacks', async () => {
  expect(await getBoard({ mode: 'ferry' })).toMatchObject({
    departures: [],
    endTime: null,
  });
});

test('getDepartures continues at endTime without a gap or a duplicate', async () => {
  const firstPage = await getBoard();
  const secondPage = await getBoard({ startTime: firstPage.endTime });
  const pagedRows = [...firstPage.departures, ...secondPage.departures];

  const { departures } = await getBoard({ rowCount: pagedRows.length });

  expect(pagedRows).toEqual(departures);
});

test('getDepartures names the origin on an arrivals board', async () => {
  const { departures } = await getBoard({
    stop: getSampleStop('nieuw-sloten'),
    direction: 'arrivals',
  });

  expect(departures[0].destination).toBe('Centraal Station');
});

test.each(['obsolete-id', 'utrecht-centraal'])(
  'getDepartures resolves id %s at the coordinates of Leidseplein',
  async id => {
    const board = await getBoard({
      stop: { ...getSampleStop('leidseplein'), id },
    });

    expect(board.stop.id).toBe('leidseplein');
  },
);

test('getDepartures rejects with notFound when no stop is near the coordinates', async () => {
  const stop = { id: 'groningen', name: 'Groningen', lat: 53.21, lon: 6.56 };

  await expect(getBoard({ stop })).rejects.toMatchObject({ kind: 'notFound' });
});

test.each([
  ['vijzelgracht', ['Lift buiten gebruik', 'Halte Beukenweg is verplaatst']],
  ['leidseplein', ['Halte Beukenweg is verplaatst']],
])(
  'getDepartures for %s returns the notices of the stop and its lines',
  async (id, expectedTitles) => {
    const { notices } = await getBoard({ stop: getSampleStop(id) });

    expect(notices.map(({ title }) => title)).toEqual(expectedTitles);
  },
);
