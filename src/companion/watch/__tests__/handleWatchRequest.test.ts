import boardRequest from '../../../../dev/companion/fixtures/request-board.json';
import disruptionsRequest from '../../../../dev/companion/fixtures/request-disruptions.json';
import nearbyRequest from '../../../../dev/companion/fixtures/request-nearby.json';
import stateRequest from '../../../../dev/companion/fixtures/request-state.json';
import { createFavourite } from '../../../../dev/testing/factories';
import { ProviderError } from '../../../services/ProviderError';
import { setUpCompanion } from '../../__tests__/setUpCompanion';
import { handleWatchRequest } from '../handleWatchRequest';

const NORTH_SEA = { lat: 53, lon: 3.5 };
const lineFilter = [{ mode: 'tram', line: '2', destination: 'Nieuw Sloten' }];
const userData = { favourites: [createFavourite({ lineFilter })] };

function setUpFailingCompanion(methodName, kind) {
  const phone = setUpCompanion();
  jest
    .spyOn(phone.services.travelProvider, methodName)
    .mockRejectedValue(new ProviderError(kind, 'Simulated error'));
  return phone;
}

describe('handleWatchRequest', () => {
  test('returns a page of departures and their update time for a board request', async () => {
    const reply = await setUpCompanion().sendRequest(boardRequest);
    expect(reply).toMatchObject({
      version: 2,
      type: 'board',
      board: { stop: boardRequest.stop, updatedAt: { clockText: '09:58' } },
    });
    expect(reply.board.rows.length).toBeGreaterThanOrEqual(30);
  });

  test('sends no second request for a board that is fresh', async () => {
    const phone = setUpCompanion();
    await phone.sendRequest(boardRequest);
    await phone.sendRequest(boardRequest);
    expect(phone.getDepartures).toHaveBeenCalledTimes(1);
  });

  test('requests arrivals when direction is "arrivals"', async () => {
    const phone = setUpCompanion();
    const reply = await phone.sendRequest({
      ...boardRequest,
      direction: 'arrivals',
    });
    expect(phone.getDepartures.mock.calls[0][0].direction).toBe('arrivals');
    expect(reply.board.rows[0].destination).toMatch(/^uit /);
  });

  test("applies a favourite's line filter to its departures", async () => {
    const { board } = await setUpCompanion({ userData }).sendRequest(
      boardRequest,
    );
    expect(new Set(board.rows.map(row => row.destination))).toEqual(
      new Set(['Nieuw Sloten']),
    );
  });

  test('keeps the arrivals of a chosen line from every origin', async () => {
    const { board } = await setUpCompanion({ userData }).sendRequest({
      ...boardRequest,
      direction: 'arrivals',
    });
    expect(new Set(board.rows.map(row => row.badge.text))).toEqual(
      new Set(['2']),
    );
    expect(
      new Set(board.rows.map(row => row.destination)).size,
    ).toBeGreaterThan(1);
  });

  test("returns the 5 stops nearest to the watch's position", async () => {
    const { stops } = await setUpCompanion().sendRequest(nearbyRequest);
    expect(stops).toHaveLength(5);
    expect(stops[0]).toMatchObject({
      stop: { name: 'Leidseplein' },
      caption: expect.stringMatching(/^\d+ m$/),
    });
  });

  test('explains an empty nearby reply', async () => {
    expect(
      await setUpCompanion().sendRequest({
        ...nearbyRequest,
        position: NORTH_SEA,
      }),
    ).toMatchObject({
      stops: [],
      emptyText: 'Geen haltes binnen 1 km',
    });
  });

  test('returns the active disruptions and works', async () => {
    const { items } = await setUpCompanion().sendRequest(disruptionsRequest);
    expect(items.map(item => item.kindText)).toEqual([
      'Storing',
      'Storing',
      'Werkzaamheden',
    ]);
  });

  test('pushes the state for a state request, also when it is unchanged', async () => {
    const phone = setUpCompanion({ userData });
    await phone.sendRequest(stateRequest);
    const pushCount = phone.getWatchStates().length;
    expect(await phone.sendRequest(stateRequest)).toEqual({
      version: 2,
      type: 'state',
    });
    expect(phone.getWatchStates()).toHaveLength(pushCount + 1);
  });

  test('refreshes the snapshot for a state request when no widget is installed', async () => {
    const phone = setUpCompanion({ userData });
    phone.services.sharedStore.hasWidgets = async () => false;
    await phone.sendRequest(stateRequest);
    expect(phone.getWatchStates().at(-1).snapshot.disruptions.count).toBe(2);
  });
});

describe('handleWatchRequest errors', () => {
  test.each([
    ['network', 'offline', 'Telefoon heeft geen internet'],
    ['notFound', 'notFound', 'Halte niet gevonden'],
    ['notConfigured', 'notConfigured', 'Niet beschikbaar'],
    ['timeout', 'unavailable', 'Tijdelijk niet beschikbaar'],
    ['rateLimited', 'unavailable', 'Tijdelijk niet beschikbaar'],
    ['rejected', 'unavailable', 'Tijdelijk niet beschikbaar'],
    ['server', 'unavailable', 'Tijdelijk niet beschikbaar'],
    ['invalidResponse', 'unavailable', 'Tijdelijk niet beschikbaar'],
  ])('maps a %s error of a board to code %s', async (kind, code, errorText) => {
    const phone = setUpFailingCompanion('getDepartures', kind);
    expect(await phone.sendRequest(boardRequest)).toEqual({
      version: 2,
      type: 'error',
      code,
      errorText,
    });
  });

  test.each([
    { request: nearbyRequest, methodName: 'getNearbyStops' },
    { request: disruptionsRequest, methodName: 'getDisruptions' },
  ])(
    'returns an error for $request.type when $methodName fails',
    async ({ request, methodName }) => {
      const reply = await setUpFailingCompanion(
        methodName,
        'server',
      ).sendRequest(request);
      expect(reply.code).toBe('unavailable');
    },
  );

  test('pushes no state when storage is unreadable', async () => {
    const phone = setUpCompanion({
      configure: ({ storage }) =>
        jest
          .spyOn(storage, 'getAllKeys')
          .mockRejectedValue(new Error('Simulated error')),
    });
    expect((await phone.sendRequest(stateRequest)).code).toBe('unavailable');
    expect(phone.getWatchStates()).toEqual([]);
  });

  test('returns unsupportedVersion for a request of version 1', async () => {
    const reply = await setUpCompanion().sendRequest({
      ...stateRequest,
      version: 1,
    });
    expect(reply.code).toBe('unsupportedVersion');
  });

  test.each([
    ['malformed JSON', '{"version":'],
    ['null', 'null'],
    ['no version', '{"type":"state"}'],
    ['an unknown type', '{"version":2,"type":"error"}'],
    ['no position', '{"version":2,"type":"nearby"}'],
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
    const reply = await handleWatchRequest(setUpCompanion().dataLayer, json);
    expect(JSON.parse(reply).code).toBe('invalidRequest');
  });
});
