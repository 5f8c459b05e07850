import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  createBoardPage,
  createBoardResponse,
  createHubDepartures,
  createTimedDeparture,
} from '../../../dev/testing/boardFactories';
import { enableFakeTimers } from '../../../dev/testing/configureTimers';
import {
  createFavourite,
  createIsoTime,
  createStop,
  parseTestTime,
} from '../../../dev/testing/factories';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/time';
import { ProviderError } from '../../services/ProviderError';
import {
  clearBoards,
  fetchBoard,
  getCachedBoard,
} from '../boards/boardQueries';
import { createDataLayer } from '../createDataLayer';

const SELECTION = { stop: createStop(), direction: 'departures', rowCount: 2 };
const HOURLY_BUS = { mode: 'bus', line: '99', destination: 'Dorp' };
const TIMETABLE = [
  ...createHubDepartures(),
  createTimedDeparture('10:53', HOURLY_BUS),
];

function setUpHub(favourites = [], timetable = TIMETABLE) {
  enableFakeTimers(createIsoTime('09:58'));
  const services = createFakeServices({ userData: { favourites } });
  const getDepartures = jest.fn(async request =>
    createBoardPage(timetable, request, services.clock.getCurrentTime()),
  );
  services.travelProvider.getDepartures = getDepartures;
  return {
    ...services,
    getDepartures,
    dataLayer: createDataLayer(services),
    async getRowsAfterRestart(selection = SELECTION) {
      services.appStateMonitor.setActive(false);
      const dataLayer = createDataLayer(services);
      await dataLayer.hydration;
      return getCachedBoard(dataLayer, selection).rows;
    },
  };
}

function createOtherStops(count) {
  return Array.from({ length: count }, (_, index) =>
    createStop({ id: `stop-${index}`, name: `Halte ${index}` }),
  );
}

test('fetchBoard finds an hourly bus that leaves in 55 minutes at a hub', async () => {
  const { dataLayer } = setUpHub();

  const { rows } = await fetchBoard(dataLayer, {
    ...SELECTION,
    lineFilter: [HOURLY_BUS],
  });

  expect(rows).toMatchObject([{ departure: { tripId: '10:53' } }]);
});

test('the search for a line that does not run is not repeated at the next poll', async () => {
  const { clock, dataLayer, getDepartures } = setUpHub();
  const selection = {
    ...SELECTION,
    lineFilter: [{ ...HOURLY_BUS, line: 'N1' }],
  };
  await fetchBoard(dataLayer, selection);
  getDepartures.mockClear();

  clock.advanceTime(MINUTE_MS);
  await fetchBoard(dataLayer, selection);

  expect(getDepartures).toHaveBeenCalledTimes(1);
});

test('a period of 4 hours is requested in pages of at most an hour', async () => {
  const { dataLayer, getDepartures } = setUpHub();

  await fetchBoard(dataLayer, { ...SELECTION, periodMs: 4 * HOUR_MS });

  expect(
    getDepartures.mock.calls.map(([{ periodMs }]) => periodMs / MINUTE_MS),
  ).toEqual([0, 60, 60, 60, 53]);
});

test('a stop with other coordinates 30 m away has the same rows', async () => {
  const { dataLayer } = setUpHub();
  await fetchBoard(dataLayer, SELECTION);

  const stop = createStop({ id: 'other-feed', lat: 52.3644 });

  expect(getCachedBoard(dataLayer, { ...SELECTION, stop }).rows).toHaveLength(
    21,
  );
});

test('a favourite at a hub has an hour of rows after each poll', async () => {
  const { clock, dataLayer } = setUpHub([createFavourite()]);

  for (let minute = 0; minute < 30; minute++) {
    const { startTime, endTime } = await fetchBoard(dataLayer, SELECTION);
    expect(endTime - startTime).toBeGreaterThanOrEqual(HOUR_MS);
    clock.advanceTime(MINUTE_MS);
  }
});

test("20 minutes later, only the end of a favourite's hour follows its first page", async () => {
  const { clock, dataLayer, getDepartures } = setUpHub([createFavourite()]);
  await fetchBoard(dataLayer, SELECTION);
  getDepartures.mockClear();

  clock.advanceTime(20 * MINUTE_MS);
  await fetchBoard(dataLayer, SELECTION);

  expect(getDepartures.mock.calls.map(([request]) => request)).toMatchObject([
    { startTime: null, periodMs: 0 },
    { startTime: parseTestTime('10:58'), periodMs: 20 * MINUTE_MS },
  ]);
});

test("a favourite's first page outlasts a rejected request for its hour", async () => {
  const { dataLayer, getDepartures } = setUpHub([createFavourite()]);
  getDepartures
    .mockImplementationOnce(getDepartures.getMockImplementation())
    .mockRejectedValue(new ProviderError('rejected', 'status 422'));

  expect((await fetchBoard(dataLayer, SELECTION)).rows).toHaveLength(21);
});

test.each([
  ['the first page', '10:02', '10:22'],
  ['its refreshed period', '10:30', '10:50'],
])(
  'a chosen line is found again after a delay beyond %s',
  async (_, plannedTime, expectedTime) => {
    const line = { ...HOURLY_BUS, line: '98' };
    const bus = createTimedDeparture(plannedTime, line);
    const timetable = [bus, createTimedDeparture('10:55', line), ...TIMETABLE];
    const { clock, dataLayer } = setUpHub([createFavourite()], timetable);
    const selection = { ...SELECTION, rowCount: 1, lineFilter: [line] };
    await fetchBoard(dataLayer, selection);

    timetable[0] = { ...bus, expectedTime: createIsoTime(expectedTime) };
    clock.advanceTime(MINUTE_MS);
    const { rows } = await fetchBoard(dataLayer, selection);

    expect(rows[0].departure).toEqual(timetable[0]);
  },
);

test.each([
  ['keeps a favourite', [createFavourite()], 181],
  ['drops another stop', [], 0],
])(
  'a restart after 30 other boards %s',
  async (_, favourites, expectedCount) => {
    const { dataLayer, getRowsAfterRestart } = setUpHub(favourites);

    for (const stop of [createStop(), ...createOtherStops(30)]) {
      await fetchBoard(dataLayer, { ...SELECTION, stop });
    }

    expect(await getRowsAfterRestart()).toHaveLength(expectedCount);
  },
);

test('the 60 stops of an area request persist across a restart and evict no board', async () => {
  const { dataLayer, getRowsAfterRestart } = setUpHub();
  const stops = createOtherStops(60);
  await fetchBoard(dataLayer, SELECTION);

  dataLayer.boardStore.startAreaRequest()(
    stops.map(stop =>
      createBoardResponse({ stop, departures: [TIMETABLE[0]] }),
    ),
    stops,
  );

  expect(await getRowsAfterRestart()).toHaveLength(21);
  expect(
    await getRowsAfterRestart({ ...SELECTION, stop: stops[0] }),
  ).toHaveLength(1);
});

test('a stored board of an older shape is discarded', async () => {
  const { dataLayer, getRowsAfterRestart, storage } = setUpHub();
  await fetchBoard(dataLayer, SELECTION);

  for (const [key, json] of Object.entries(storage.getRecords())) {
    await storage.setItem(key, json.replaceAll('boardingPoint', 'oldField'));
  }

  expect(await getRowsAfterRestart()).toEqual([]);
});

test('clearBoards deletes the rows in memory and in storage', async () => {
  const { dataLayer, getRowsAfterRestart } = setUpHub();
  await fetchBoard(dataLayer, SELECTION);

  clearBoards(dataLayer);

  expect(getCachedBoard(dataLayer, SELECTION).rows).toEqual([]);
  expect(await getRowsAfterRestart()).toEqual([]);
});

test.each([
  [-MINUTE_MS, false],
  [MINUTE_MS, true],
])(
  'an imported cancellation from %i ms after the last response gives cancelled: %s',
  async (offsetMs, cancelled) => {
    const { clock, dataLayer } = setUpHub();
    await fetchBoard(dataLayer, SELECTION);

    dataLayer.boardStore.importResponse(
      SELECTION,
      createBoardResponse({
        departures: [{ ...TIMETABLE[0], cancelled: true }],
      }),
      clock.getCurrentTime() + offsetMs,
    );

    expect(
      getCachedBoard(dataLayer, SELECTION).rows[0].departure,
    ).toMatchObject({ tripId: 'hub-0', cancelled });
  },
);

test('a search among trains, whose rows hold their calls, takes pages of 50', async () => {
  const trains = createHubDepartures().map(row => ({ ...row, mode: 'train' }));
  const { dataLayer, getDepartures } = setUpHub([], trains);

  await fetchBoard(dataLayer, {
    ...SELECTION,
    lineFilter: [{ mode: 'train', line: 'NJ', destination: 'Wien' }],
  });

  expect(getDepartures.mock.calls.map(([{ rowCount }]) => rowCount)).toEqual([
    20, 50, 50, 50,
  ]);
});

describe('a response that is read after 5 minutes of suspension', () => {
  async function fetchSuspendedBoard() {
    const hub = setUpHub();
    hub.getDepartures.mockImplementationOnce(async request => {
      const page = createBoardPage(
        TIMETABLE,
        request,
        hub.clock.getCurrentTime(),
      );
      hub.clock.advanceTime(5 * MINUTE_MS);
      return page;
    });
    return { ...hub, board: await fetchBoard(hub.dataLayer, SELECTION) };
  }

  test('is dated within a minute of its request', async () => {
    const { board } = await fetchSuspendedBoard();
    expect(board.rows[0].receivedAt).toBeLessThan(parseTestTime('09:59'));
  });

  test('does not postpone the next request', async () => {
    const { dataLayer, getDepartures } = await fetchSuspendedBoard();
    await fetchBoard(dataLayer, SELECTION);
    expect(getDepartures).toHaveBeenCalledTimes(2);
  });
});
