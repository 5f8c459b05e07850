import { createTestJourney } from '../../../../dev/testing/factories';
import {
  createBodyHandler,
  PROVIDER_PATHS,
} from '../../../../dev/testing/loopbackServer';
import {
  createAddressMatch,
  createBoardRequest,
  createBoardResponse,
  createItinerary,
  createPlace,
  createPlanRequest,
  createPlanResponse,
  DELFT,
  DELFT_STOP,
} from '../../motis/__tests__/motisFactories';
import {
  createVehicle,
  encodeFeed,
  TRIP_ID,
} from '../../vehiclePositions/__tests__/feedFactories';
import { MAX_RESPONSE_BYTES, REQUEST_TIMEOUT_MS } from '../limits';
import { setUpProvider, START_TIME } from './setUpProvider';

const context = setUpProvider();
afterEach(() => jest.useRealTimers());

const CALLS = [
  {
    method: 'searchLocations',
    parameters: [{ text: 'Markt', scope: 'all' }],
    validBody: [createAddressMatch()],
  },
  {
    method: 'getStations',
    parameters: [],
    validBody: [createPlace({ modes: ['REGIONAL_RAIL'] })],
  },
  {
    method: 'findNearestAddress',
    parameters: [DELFT],
    validBody: [createAddressMatch()],
  },
  {
    method: 'getDepartures',
    parameters: [createBoardRequest()],
    validBody: createBoardResponse(),
  },
  {
    method: 'getStopLines',
    parameters: [DELFT_STOP],
    validBody: { place: DELFT, routes: [{ mode: 'BUS' }] },
  },
  {
    method: 'getNearbyStops',
    parameters: [DELFT, 1000],
    validBody: [createPlace()],
  },
  {
    method: 'planJourney',
    parameters: [createPlanRequest(), null],
    validBody: createPlanResponse(),
  },
  {
    method: 'refreshJourney',
    parameters: [createTestJourney()],
    validBody: createItinerary(),
  },
  { method: 'getTrip', parameters: [TRIP_ID], validBody: createItinerary() },
  {
    method: 'getVehiclePositions',
    parameters: [TRIP_ID],
    validBody: encodeFeed([createVehicle()], START_TIME),
  },
  {
    method: 'getDisruptions',
    parameters: ['active'],
    validBody: [{ id: '1', type: 'CALAMITY', title: 'Storm' }],
  },
];

function resetConnection(_request, response) {
  response.destroy();
}

function truncateResponseBody(_request, response) {
  response.write('[', () => response.destroy());
}

const FAULTS = [
  ['a connection reset', 'network', resetConnection],
  ['a reset during the body', 'network', truncateResponseBody],
  ['status 403', 'rejected', createBodyHandler('', 403)],
  [
    'status 404 from a proxy',
    'rejected',
    createBodyHandler('<h1>Not Found</h1>', 404),
  ],
  ['status 429', 'rateLimited', createBodyHandler('', 429)],
  ['status 500', 'server', createBodyHandler('', 500)],
  ['status 503', 'server', createBodyHandler('<h1>Unavailable</h1>', 503)],
  ['HTML', 'invalidResponse', createBodyHandler('<html>Log in</html>')],
  ['an empty body', 'invalidResponse', createBodyHandler('')],
  ['truncated JSON', 'invalidResponse', createBodyHandler('[{"name":"De')],
  ['null', 'invalidResponse', createBodyHandler(null)],
  ['an object without fields', 'invalidResponse', createBodyHandler({})],
  ['rows without fields', 'invalidResponse', createBodyHandler([{}, null])],
  [
    'an oversized body',
    'invalidResponse',
    createBodyHandler('[]'.padEnd(MAX_RESPONSE_BYTES + 1)),
  ],
];

function setAllHandlers(handler) {
  Object.values(PROVIDER_PATHS).forEach(path =>
    context.server.setHandler(path, handler),
  );
}

/** Leaves every request unanswered, and resolves when the first one arrives. */
function waitForUnansweredRequest() {
  return new Promise(resolve => setAllHandlers(resolve));
}

function excludeCalls(...methods) {
  return CALLS.filter(({ method }) => !methods.includes(method));
}

describe.each(CALLS)('$method', ({ method, parameters, validBody }) => {
  const callProvider = () => context.provider[method](...parameters);

  test.each(FAULTS)(
    'rejects %s with kind "%s"',
    async (_name, kind, handler) => {
      setAllHandlers(handler);
      await expect(callProvider()).rejects.toMatchObject({
        name: 'ProviderError',
        kind,
      });
    },
  );

  test('rejects with kind "timeout" after 10 s and sends no second request', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const requestArrival = waitForUnansweredRequest();
    const result = callProvider();
    await requestArrival;
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ kind: 'timeout' });
    expect(context.server.requests).toHaveLength(1);
  });

  test('resolves on a retry after a connection reset', async () => {
    setAllHandlers(resetConnection);
    await expect(callProvider()).rejects.toMatchObject({ kind: 'network' });

    setAllHandlers(createBodyHandler(validBody));
    expect(Object.keys(await callProvider())).not.toHaveLength(0);
  });
});

test.each(
  excludeCalls(
    'getStopLines',
    'getStations',
    'getNearbyStops',
    'getVehiclePositions',
  ),
)(
  '$method rejects when every row has an unknown mode or type',
  async ({ method, parameters, validBody }) => {
    const body = JSON.stringify(validBody, (key, value) =>
      key === 'mode' || key === 'type' ? 'HYPERLOOP' : value,
    );
    setAllHandlers(createBodyHandler(body));
    await expect(context.provider[method](...parameters)).rejects.toMatchObject(
      { kind: 'invalidResponse' },
    );
  },
);

test.each(excludeCalls('getVehiclePositions'))(
  '$method rejects with a cancellation when its signal aborts',
  async ({ method, parameters }) => {
    const controller = new AbortController();
    const requestArrival = waitForUnansweredRequest();
    const result = context.provider[method](...parameters, controller.signal);
    await requestArrival;
    controller.abort();

    await expect(result).rejects.toMatchObject({ name: 'CanceledError' });
  },
);

test.each([
  ['getTrip', TRIP_ID, 'notFound'],
  ['getDisruptions', 'active', 'rejected'],
])(
  '%s(%s) rejects a JSON body with status 404 with kind "%s"',
  async (method, parameter, kind) => {
    setAllHandlers(createBodyHandler({ error: 'unknown' }, 404));
    await expect(context.provider[method](parameter)).rejects.toMatchObject({
      kind,
    });
  },
);
