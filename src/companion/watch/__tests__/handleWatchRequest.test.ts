import boardRequest from '../../../../dev/companion/fixtures/request-board.json';
import disruptionsRequest from '../../../../dev/companion/fixtures/request-disruptions.json';
import glanceRequest from '../../../../dev/companion/fixtures/request-glance.json';
import nearbyRequest from '../../../../dev/companion/fixtures/request-nearby.json';
import stateRequest from '../../../../dev/companion/fixtures/request-state.json';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { createFavourite } from '../../../../dev/testing/factories';
import { ProviderError } from '../../../services/ProviderError';
import { buildWidgetConfiguration } from '../../widgets/buildWidgetConfiguration';
import { storeConfiguration } from '../../widgets/widgetStore';
import { handleWatchRequest } from '../handleWatchRequest';

const NORTH_SEA = { lat: 53, lon: 3.5 };
const lineFilter = [{ mode: 'tram', line: '2', destination: 'Nieuw Sloten' }];
const userData = { favourites: [createFavourite({ lineFilter })] };

async function sendRequest(request, services = createFakeServices()) {
  return JSON.parse(
    await handleWatchRequest(services, JSON.stringify(request)),
  );
}

function createFailingServices(methodName, kind) {
  const services = createFakeServices();
  jest
    .spyOn(services.travelProvider, methodName)
    .mockRejectedValue(new ProviderError(kind, 'Simulated failure'));
  return services;
}

describe('handleWatchRequest', () => {
  test('returns 40 departures and their update time for a board request', async () => {
    const reply = await sendRequest(boardRequest);
    expect(reply).toMatchObject({
      version: 1,
      type: 'board',
      board: { stop: boardRequest.stop, updatedAt: { clockText: '09:58' } },
    });
    expect(reply.board.rows).toHaveLength(40);
  });

  test('requests arrivals when direction is "arrivals"', async () => {
    const services = createFakeServices();
    const getDepartures = jest.spyOn(services.travelProvider, 'getDepartures');
    const reply = await sendRequest(
      { ...boardRequest, direction: 'arrivals' },
      services,
    );
    expect(getDepartures.mock.calls[0][0].direction).toBe('arrivals');
    expect(reply.board.rows[0].destination).toMatch(/^uit /);
  });

  test.each([boardRequest, glanceRequest])(
    "applies a favourite's line filter to a $type request",
    async request => {
      const reply = await sendRequest(
        request,
        createFakeServices({ userData }),
      );
      expect(new Set(reply.board.rows.map(row => row.destination))).toEqual(
        new Set(['Nieuw Sloten']),
      );
    },
  );

  test("returns the 5 stops nearest to the watch's position", async () => {
    const { stops } = await sendRequest(nearbyRequest);
    expect(stops).toHaveLength(5);
    expect(stops[0]).toMatchObject({
      stop: { name: 'Leidseplein' },
      caption: expect.stringMatching(/^\d+ m$/),
    });
  });

  test('explains an empty nearby reply', async () => {
    expect(
      await sendRequest({ ...nearbyRequest, position: NORTH_SEA }),
    ).toMatchObject({
      stops: [],
      emptyText: 'Geen haltes binnen 1 km',
    });
  });

  test('returns the active disruptions and works', async () => {
    const { items } = await sendRequest(disruptionsRequest);
    expect(items.map(item => item.kindText)).toEqual([
      'Storing',
      'Storing',
      'Werkzaamheden',
    ]);
  });

  test('returns the nearest board and the disruption count for a glance', async () => {
    expect(await sendRequest(glanceRequest)).toMatchObject({
      board: { stop: { name: 'Leidseplein' } },
      disruptions: { count: 2 },
    });
  });

  test('returns a glance without a board when no stop is nearby', async () => {
    expect(
      await sendRequest({ ...glanceRequest, position: NORTH_SEA }),
    ).toMatchObject({
      board: null,
      disruptions: { count: 2 },
    });
  });

  test('pushes the stored data for every state request', async () => {
    const services = createFakeServices({ userData });
    await sendRequest(stateRequest, services);
    expect(await sendRequest(stateRequest, services)).toEqual({
      version: 1,
      type: 'state',
    });
    const states = services.watchChannel
      .getSentStates()
      .map(json => JSON.parse(json));
    expect(states.map(state => state.favourites.length)).toEqual([1, 1]);
  });

  test('reads storage once for a state request when no refresh is due', async () => {
    const services = createFakeServices({ userData });
    const getMany = jest.spyOn(services.storage, 'getMany');
    await sendRequest(stateRequest, services);
    expect(getMany).toHaveBeenCalledTimes(1);
  });

  test('refreshes a due snapshot for a state request', async () => {
    const services = createFakeServices({ userData });
    await storeConfiguration(
      services,
      buildWidgetConfiguration(services.travelProvider, userData.favourites),
    );
    await sendRequest(stateRequest, services);
    const state = JSON.parse(services.watchChannel.getSentStates().at(-1));
    expect(state.snapshot.disruptions.count).toBe(2);
  });
});

describe('handleWatchRequest failures', () => {
  test.each([
    ['network', 'offline', 'Telefoon heeft geen internet'],
    ['notFound', 'notFound', 'Halte niet gevonden'],
    ['notConfigured', 'notConfigured', 'Niet beschikbaar'],
    ['timeout', 'unavailable', 'Tijdelijk niet beschikbaar'],
    ['rateLimited', 'unavailable', 'Tijdelijk niet beschikbaar'],
    ['rejected', 'unavailable', 'Tijdelijk niet beschikbaar'],
    ['server', 'unavailable', 'Tijdelijk niet beschikbaar'],
    ['invalidResponse', 'unavailable', 'Tijdelijk niet beschikbaar'],
  ])(
    'maps a %s failure of a board to code %s',
    async (kind, code, errorText) => {
      const services = createFailingServices('getDepartures', kind);
      expect(await sendRequest(boardRequest, services)).toEqual({
        version: 1,
        type: 'error',
        code,
        errorText,
      });
    },
  );

  test.each([
    { request: nearbyRequest, methodName: 'getNearbyStops' },
    { request: disruptionsRequest, methodName: 'getDisruptions' },
    { request: glanceRequest, methodName: 'getNearbyStops' },
    { request: glanceRequest, methodName: 'getDepartures' },
  ])(
    'returns an error for $request.type when $methodName fails',
    async ({ request, methodName }) => {
      const reply = await sendRequest(
        request,
        createFailingServices(methodName, 'server'),
      );
      expect(reply.code).toBe('unavailable');
    },
  );

  test('returns a glance without a count when getDisruptions fails', async () => {
    const services = createFailingServices('getDisruptions', 'server');
    expect(await sendRequest(glanceRequest, services)).toMatchObject({
      board: { stop: { name: 'Leidseplein' } },
      disruptions: { count: null },
    });
  });

  test('pushes no state when storage is unreadable', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.storage, 'getAllKeys')
      .mockRejectedValue(new Error('Simulated failure'));
    expect((await sendRequest(stateRequest, services)).code).toBe(
      'unavailable',
    );
    expect(services.watchChannel.getSentStates()).toEqual([]);
  });

  test('returns unsupportedVersion for version 2', async () => {
    expect((await sendRequest({ version: 2, type: 'plan' })).code).toBe(
      'unsupportedVersion',
    );
  });

  test.each([
    ['malformed JSON', '{"version":'],
    ['null', 'null'],
    ['no version', '{"type":"state"}'],
    ['an unknown type', '{"version":1,"type":"error"}'],
    ['no position', '{"version":1,"type":"nearby"}'],
    [
      'latitude 91',
      JSON.stringify({ ...nearbyRequest, position: { lat: 91, lon: 4 } }),
    ],
    [
      'an unknown direction',
      JSON.stringify({ ...boardRequest, direction: 'both' }),
    ],
    [
      'an oversized stop id',
      JSON.stringify({
        ...boardRequest,
        stop: { ...boardRequest.stop, id: 'x'.repeat(501) },
      }),
    ],
  ])('returns invalidRequest for %s', async (_, json) => {
    const reply = await handleWatchRequest(createFakeServices(), json);
    expect(JSON.parse(reply).code).toBe('invalidRequest');
  });
});
