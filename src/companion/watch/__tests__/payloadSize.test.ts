import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import {
  createDeparture,
  createDisruption,
  createFavourite,
  createIsoTime,
  createStop,
  createTestJourney,
  createTransitLeg,
  createWalkLeg,
  parseTestTime,
} from '../../../../dev/testing/factories';
import {
  DAY_MS,
  formatIsoTime,
  HOUR_MS,
  MINUTE_MS,
} from '../../../domain/time/time';
import { startPhone } from '../../__tests__/startPhone';
import { handleWatchRequest } from '../handleWatchRequest';
import { serializePayload } from '../payloadSize';

const APPLICATION_CONTEXT_LIMIT_BYTES = 262_144;
const MESSAGE_LIMIT_BYTES = 65_536;
const LONG_NAME = 'Mariënberg, Burgemeester van Walsumweg';
const changedPlatform = { platform: '14b', plannedPlatform: '11a' };

function createList(length, createItem) {
  return Array.from({ length }, (_, index) => createItem(index));
}

function createLongJourney(dayOffset, vehicleCount) {
  const legs = createList(vehicleCount, index => {
    const time = parseTestTime('10:30') + dayOffset * DAY_MS + index * HOUR_MS;
    const leg = createTransitLeg({
      ...changedPlatform,
      arrivalPlatform: '14b',
      plannedArrivalPlatform: '11a',
      direction: LONG_NAME,
      fromName: LONG_NAME,
      toName: LONG_NAME,
      depPlanned: formatIsoTime(time),
      depExpected: formatIsoTime(time + 12 * MINUTE_MS),
      arrPlanned: formatIsoTime(time + 40 * MINUTE_MS),
      arrExpected: formatIsoTime(time + 52 * MINUTE_MS),
    });
    return [leg, createWalkLeg({ toName: LONG_NAME })];
  });
  return createTestJourney(
    [createWalkLeg({ toName: LONG_NAME }), ...legs.flat()],
    {
      savedAt: createIsoTime('09:00'),
    },
  );
}

function serveLongBoards({ travelProvider }) {
  const departures = createList(60, index =>
    createDeparture({
      ...changedPlatform,
      tripId: `trip-${index}`,
      mode: 'train',
      trainCategory: 'Intercity',
      destination: LONG_NAME,
      expectedTime: createIsoTime('10:12'),
    }),
  );
  travelProvider.getDepartures = async () => ({
    stop: createStop(),
    departures,
    notices: [],
    endTime: null,
  });
}

async function pushState(savedJourneys) {
  const favourites = createList(20, order =>
    createFavourite({
      order,
      stopId: `nl-OpenOV_stoparea:${100000 + order}`,
      stopName: `${LONG_NAME} ${order}`,
      inWidget: order < 3,
    }),
  );
  const { services } = await startPhone({
    userData: { favourites, savedJourneys },
    configure: serveLongBoards,
  });
  return services.watchChannel.getSentStates().at(-1);
}

test('serializePayload returns ASCII that parses to the same value', () => {
  const payload = { text: 'Mariënberg – Zwolle 🚆' };
  const json = serializePayload(payload);
  expect(json).toMatch(/^[ -~]+$/);
  expect(JSON.parse(json)).toEqual(payload);
});

test('a state with 20 favourites and 50 journeys of 5 vehicles fits in the application context', async () => {
  const json = await pushState(
    createList(50, index => createLongJourney(index, 5)),
  );
  const { favourites, journeys, snapshot } = JSON.parse(json);
  expect(snapshot.boards.map(board => board.rows.length)).toEqual([40, 40, 40]);
  expect([favourites.length, journeys.length]).toEqual([20, 50]);
  expect(Buffer.byteLength(json)).toBeLessThan(APPLICATION_CONTEXT_LIMIT_BYTES);
});

test('an oversized state keeps the next journeys and omits past and distant ones', async () => {
  const savedJourneys = createList(50, index =>
    createLongJourney(index - 5, 20),
  );
  const json = await pushState(savedJourneys);
  const ids = JSON.parse(json).journeys.map(({ id }) => id);
  expect(ids.slice(0, 10)).toEqual(
    savedJourneys.slice(5, 15).map(({ id }) => id),
  );
  expect(Buffer.byteLength(json)).toBeLessThan(APPLICATION_CONTEXT_LIMIT_BYTES);
});

test('a glance reply with 40 long rows fits in a message', async () => {
  const services = createFakeServices({ configure: serveLongBoards });
  const request = { version: 1, type: 'glance', position: createStop() };
  const json = await handleWatchRequest(services, JSON.stringify(request));
  expect(JSON.parse(json).board.rows).toHaveLength(40);
  expect(Buffer.byteLength(json)).toBeLessThan(MESSAGE_LIMIT_BYTES);
});

test('a reply for 150 long disruptions fits in a message and counts the rest', async () => {
  const services = createFakeServices();
  services.travelProvider.getDisruptions = async () => ({
    isComplete: true,
    disruptions: createList(150, index =>
      createDisruption({ id: String(index), text: LONG_NAME.repeat(100) }),
    ),
  });
  const json = await handleWatchRequest(
    services,
    '{"version":1,"type":"disruptions"}',
  );
  const { items, overflowText } = JSON.parse(json);
  expect(items.length).toBeGreaterThanOrEqual(40);
  expect(overflowText).toBe(`Nog ${150 - items.length} op je telefoon`);
  expect(Buffer.byteLength(json)).toBeLessThan(MESSAGE_LIMIT_BYTES);
});
