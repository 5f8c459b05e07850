import {
  createFavourite,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { MINUTE_MS } from '../../../domain/time/time';
import { ProviderError } from '../../../services/ProviderError';
import {
  createSampleFavourites,
  setUpCompanion,
} from '../../__tests__/setUpCompanion';

const NORTH_SEA = { lat: 53, lon: 3.5 };
const userData = { favourites: createSampleFavourites('utrecht-centraal') };

function getEpochSeconds(clockTime) {
  return parseTestTime(clockTime) / 1000;
}

/** The default position is at Leidseplein, at 09:58. */
function requestGlance(phone, overrides = {}) {
  const position = {
    lat: 52.3645,
    lon: 4.8835,
    epochSeconds: getEpochSeconds('09:58'),
  };
  return phone.sendRequest({
    type: 'glance',
    position: overrides && { ...position, ...overrides },
  });
}

function failMethod({ services }, methodName) {
  jest
    .spyOn(services.travelProvider, methodName)
    .mockRejectedValue(new ProviderError('server', 'Simulated error'));
}

test('a glance has the nearest board until 30 minutes after the position was measured', async () => {
  expect(
    await requestGlance(setUpCompanion({ userData }), {
      epochSeconds: getEpochSeconds('09:40'),
    }),
  ).toMatchObject({
    board: { stop: { name: 'Leidseplein' } },
    positionExpiryEpochSeconds: getEpochSeconds('10:10'),
    disruptions: { count: 2 },
  });
});

test.each([
  null,
  { epochSeconds: getEpochSeconds('09:28') },
  { epochSeconds: getEpochSeconds('10:58') },
])('a glance has the first favourite for the position %j', async position => {
  expect(
    await requestGlance(setUpCompanion({ userData }), position),
  ).toMatchObject({
    board: { stop: { name: 'Utrecht Centraal' } },
    positionExpiryEpochSeconds: null,
  });
});

test('a glance has no board when no stop is nearby', async () => {
  expect(await requestGlance(setUpCompanion(), NORTH_SEA)).toMatchObject({
    board: null,
    emptyText: 'Geen haltes binnen 1 km',
  });
});

test('a glance applies the line filter of a nearest stop that is a favourite', async () => {
  const lineFilter = [{ mode: 'tram', line: '2', destination: 'Nieuw Sloten' }];
  const { board } = await requestGlance(
    setUpCompanion({
      userData: { favourites: [createFavourite({ lineFilter })] },
    }),
  );
  expect(new Set(board.rows.map(row => row.destination))).toEqual(
    new Set(['Nieuw Sloten']),
  );
});

test.each(['getNearbyStops', 'getDepartures'])(
  'a glance keeps its disruptions when %s fails',
  async methodName => {
    const phone = setUpCompanion({ userData });
    failMethod(phone, methodName);
    expect((await requestGlance(phone)).disruptions.count).toBe(2);
  },
);

test('a glance keeps its board when getDisruptions fails', async () => {
  const phone = setUpCompanion();
  failMethod(phone, 'getDisruptions');
  expect(await requestGlance(phone)).toMatchObject({
    board: { stop: { name: 'Leidseplein' } },
    disruptions: { count: null },
  });
});

test('a glance has the earlier rows with their own time when getDepartures fails', async () => {
  const phone = setUpCompanion();
  await requestGlance(phone);
  phone.services.clock.advanceTime(5 * MINUTE_MS);
  failMethod(phone, 'getDepartures');
  const { board } = await requestGlance(phone);
  expect(board).toMatchObject({
    updatedAt: { clockText: '09:58' },
    refreshErrorText: 'Vernieuwen mislukt',
  });
  expect(board.rows).not.toHaveLength(0);
});
