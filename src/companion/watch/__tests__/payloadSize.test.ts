import { createDisruption } from '../../../../dev/testing/createDisruption';
import {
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
import {
  setUpCompanion,
  serveBusyBoards,
  setUpCompanionSync,
} from '../../__tests__/setUpCompanion';
import { serializePayload } from '../payloadSize';

const APPLICATION_CONTEXT_LIMIT_BYTES = 262_144;
const MESSAGE_LIMIT_BYTES = 65_536;
const WEAR_MESSAGE_LIMIT_BYTES = 100_000;
const LONG_NAME = 'Mariënberg, Burgemeester van Walsumweg';
const changedPlatform = { platform: '14b', plannedPlatform: '11a' };

function createList(length, createItem) {
  return Array.from({ length }, (_, index) => createItem(index));
}

function createLongJourney(
  dayOffset,
  vehicleCount,
  name = 'Den Haag Centraal',
) {
  const legs = createList(vehicleCount, index => {
    const time = parseTestTime('10:30') + dayOffset * DAY_MS + index * HOUR_MS;
    const leg = createTransitLeg({
      ...changedPlatform,
      arrivalPlatform: '14b',
      plannedArrivalPlatform: '11a',
      direction: name,
      fromName: name,
      toName: name,
      depPlanned: formatIsoTime(time),
      depExpected: formatIsoTime(time + 12 * MINUTE_MS),
      arrPlanned: formatIsoTime(time + 40 * MINUTE_MS),
      arrExpected: formatIsoTime(time + 52 * MINUTE_MS),
    });
    return [leg, createWalkLeg({ toName: name })];
  });
  return createTestJourney([createWalkLeg({ toName: name }), ...legs.flat()], {
    savedAt: createIsoTime('09:00'),
  });
}

function serveLongBoards(services, destination = LONG_NAME) {
  serveBusyBoards(services, {
    ...changedPlatform,
    mode: 'train',
    trainCategory: 'Intercity',
    destination,
  });
}

async function pushState(savedJourneys, configure) {
  const favourites = createList(20, order =>
    createFavourite({
      order,
      stopId: `nl-OpenOV_stoparea:${100000 + order}`,
      stopName: `${LONG_NAME} ${order}`,
      inWidget: order < 3,
    }),
  );
  const { services } = await setUpCompanionSync({
    userData: { favourites, savedJourneys },
    configure,
  });
  return services.watchChannel.getSentStates().at(-1);
}

test('serializePayload returns ASCII that parses to the same value', () => {
  const payload = { text: 'Mariënberg – Zwolle 🚆' };
  const json = serializePayload(payload);
  expect(json).toMatch(/^[ -~]+$/);
  expect(JSON.parse(json)).toEqual(payload);
});

test('a state with 20 favourites and 50 journeys of 3 vehicles fits in the application context', async () => {
  const json = await pushState(
    createList(50, index => createLongJourney(index, 3)),
  );
  const { favourites, journeys } = JSON.parse(json);
  expect([favourites.length, journeys.length]).toEqual([20, 50]);
  expect(Buffer.byteLength(json)).toBeLessThan(APPLICATION_CONTEXT_LIMIT_BYTES);
});

test('a state with 50 journeys keeps an hour of its first board', async () => {
  const json = await pushState(
    createList(50, index => createLongJourney(index, 2)),
    services => serveLongBoards(services, 'Rotterdam Centraal'),
  );
  const { journeys, snapshot } = JSON.parse(json);
  expect(journeys).toHaveLength(50);
  expect(snapshot.boards.map(board => board.rows.length)).toEqual([
    180, 20, 20,
  ]);
  expect(Buffer.byteLength(json)).toBeLessThan(APPLICATION_CONTEXT_LIMIT_BYTES);
});

test('an oversized state keeps the next journeys and omits past and distant ones', async () => {
  const savedJourneys = createList(50, index =>
    createLongJourney(index - 5, 10, LONG_NAME),
  );
  const json = await pushState(savedJourneys, serveLongBoards);
  const ids = JSON.parse(json).journeys.map(({ id }) => id);
  expect(ids.slice(0, 10)).toEqual(
    savedJourneys.slice(5, 15).map(({ id }) => id),
  );
  expect(Buffer.byteLength(json)).toBeLessThan(APPLICATION_CONTEXT_LIMIT_BYTES);
});

test('a glance with an hour of trains fits in a Wear OS message', async () => {
  const phone = setUpCompanion({
    configure: services => serveLongBoards(services, 'Rotterdam Centraal'),
  });
  const position = {
    ...createStop(),
    epochSeconds: parseTestTime('09:58') / 1000,
  };
  const reply = await phone.sendRequest({ type: 'glance', position });
  expect(reply.board.rows).toHaveLength(180);
  expect(serializePayload(reply).length).toBeLessThan(WEAR_MESSAGE_LIMIT_BYTES);
});

test.each([
  [
    { type: 'board', stop: createStop(), direction: 'departures' },
    MESSAGE_LIMIT_BYTES,
  ],
  [{ type: 'glance', position: null }, WEAR_MESSAGE_LIMIT_BYTES],
])(
  'oversized rows are omitted from the reply to %j',
  async (request, maxBytes) => {
    const phone = setUpCompanion({
      userData: { favourites: [createFavourite()] },
      configure: services => serveLongBoards(services, LONG_NAME.repeat(50)),
    });
    const reply = await phone.sendRequest(request);
    expect(reply.board.rows).not.toHaveLength(0);
    expect(serializePayload(reply).length).toBeLessThan(maxBytes);
  },
);

test('a reply for 150 long disruptions fits in a message and counts the rest', async () => {
  const phone = setUpCompanion();
  phone.getDisruptions.mockResolvedValue({
    disruptions: createList(150, index =>
      createDisruption({ id: String(index), text: LONG_NAME.repeat(100) }),
    ),
    isComplete: true,
  });
  const reply = await phone.sendRequest({ type: 'disruptions' });
  expect(reply.items.length).toBeGreaterThanOrEqual(40);
  expect(reply.overflowText).toBe(
    `Nog ${150 - reply.items.length} op je telefoon`,
  );
  expect(serializePayload(reply).length).toBeLessThan(MESSAGE_LIMIT_BYTES);
});
