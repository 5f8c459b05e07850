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
} from '../../../dev/testing/factories';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/time';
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

function setUpHub(favourites = []) {
  enableFakeTimers(createIsoTime('09:58'));
  const services = createFakeServices({ userData: { favourites } });
  const getDepartures = jest.fn(async request =>
    createBoardPage(TIMETABLE, request, services.clock.getCurrentTime()),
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

test('a period of 4 hours is requested in pages of at most 90 minutes', async () => {
  const { dataLayer, getDepartures } = setUpHub();

  await fetchBoard(dataLayer, { ...SELECTION, periodMs: 4 * HOUR_MS });

  expect(
    getDepartures.mock.calls.map(([{ periodMs }]) => periodMs / MINUTE_MS),
  ).toEqual([90, 90, 60]);
});

test('a stop with other coordinates 30 m away has the same rows', async () => {
  const { dataLayer } = setUpHub();
  await fetchBoard(dataLayer, SELECTION);

  const stop = createStop({ id: 'other-feed', lat: 52.3644 });

  expect(getCachedBoard(dataLayer, { ...SELECTION, stop }).rows).toHaveLength(
    21,
  );
});

test('a favourite at a hub has an hour of rows after each poll, with 1 large request in 15 minutes', async () => {
  const { clock, dataLayer, getDepartures } = setUpHub([createFavourite()]);

  for (let minute = 0; minute < 30; minute++) {
    const { startTime, endTime } = await fetchBoard(dataLayer, SELECTION);
    expect(endTime - startTime).toBeGreaterThanOrEqual(HOUR_MS);
    clock.advanceTime(MINUTE_MS);
  }

  expect(
    getDepartures.mock.calls.filter(([{ periodMs }]) => periodMs > 0),
  ).toHaveLength(2);
});

test.each([
  ['keeps a favourite', [createFavourite()], 226],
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

test('the 60 stops of an area request survive a restart and evict no board', async () => {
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
