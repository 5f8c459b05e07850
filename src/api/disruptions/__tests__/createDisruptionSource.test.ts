import { inspect } from 'node:util';
import { PROVIDER_PATHS } from '../../../../dev/testing/loopbackServer';
import { setUpProvider } from '../../http/__tests__/setUpProvider';

const API_KEY = 'test-api-key';
const context = setUpProvider();

function createProvider(config = {}) {
  return context.server.createProvider(context.clock, {
    disruptionsApiKey: API_KEY,
    ...config,
  });
}

test.each([
  ['active', { isActive: 'true' }],
  ['planned', { type: 'maintenance' }],
])('getDisruptions("%s") sends the query %j', async (scope, expectedQuery) => {
  context.serveBody('disruptions', []);
  await context.provider.getDisruptions(scope);
  expect(context.getQueries('disruptions')).toEqual([expectedQuery]);
});

test('the API key is sent to the disruptions address only', async () => {
  for (const endpoint of ['disruptions', 'trip', 'vehiclePositions']) {
    context.serveBody(endpoint, '', 404);
  }
  const provider = createProvider();
  await Promise.allSettled([
    provider.getDisruptions('active'),
    provider.getTrip('trip'),
    provider.getVehiclePositions('trip'),
  ]);

  const { requests } = context.server;
  expect(requests).toHaveLength(3);
  expect(
    requests.filter(request => JSON.stringify(request).includes(API_KEY)),
  ).toMatchObject([
    {
      path: PROVIDER_PATHS.disruptions,
      headers: { 'ocp-apim-subscription-key': API_KEY },
    },
  ]);
});

test.each([
  ['a rejection', { message: `Invalid key ${API_KEY}` }, 401],
  ['invalid JSON', API_KEY, 200],
  ['an invalid row', [{ type: API_KEY }], 200],
])(
  'the error for %s omits a key that the server repeats',
  async (_name, body, status) => {
    context.serveBody('disruptions', body, status);
    const error = await createProvider()
      .getDisruptions('active')
      .catch(reason => reason);
    expect(error.name).toBe('ProviderError');
    expect(inspect(error, { depth: null })).not.toContain(API_KEY);
  },
);

test('prepareDisruptionsRequest returns the active list with its headers', () => {
  const provider = createProvider({
    disruptionsUrl: 'https://example.test/v3?client=app',
    userAgent: 'Zometeen/1',
  });
  expect(provider.prepareDisruptionsRequest()).toEqual({
    url: 'https://example.test/v3?client=app&isActive=true',
    headers: {
      'User-Agent': 'Zometeen/1',
      'Accept-Language': 'nl',
      'Ocp-Apim-Subscription-Key': API_KEY,
    },
  });
});

test('prepareDisruptionsRequest returns null without a URL', () => {
  expect(
    createProvider({ disruptionsUrl: null }).prepareDisruptionsRequest(),
  ).toBeNull();
});

test('getDisruptions rejects with "notConfigured" without a URL', async () => {
  await expect(
    createProvider({ disruptionsUrl: null }).getDisruptions('active'),
  ).rejects.toMatchObject({ kind: 'notConfigured' });
});
