import {
  createItinerary,
  DELFT,
  TRIP_ID,
} from '../../motis/__tests__/motisFactories';
import { setUpProvider, START_TIME } from './setUpProvider';

const context = setUpProvider();

/** Calls getTrip every second; returns the seconds at which a request was sent. */
async function getRequestSeconds(durationSeconds) {
  const requestSeconds = [];
  for (let second = 0; second <= durationSeconds; second++) {
    context.now = START_TIME + second * 1000;
    await expect(context.provider.getTrip(TRIP_ID)).rejects.toMatchObject({
      kind: 'rateLimited',
    });
    if (context.server.requests.length > requestSeconds.length) {
      requestSeconds.push(second);
    }
  }
  return requestSeconds;
}

test('a request carries the configured User-Agent', async () => {
  context.serveBody('trip', createItinerary());
  const userAgent = 'Zometeen/1.0.0 (team@example.test)';
  await context.server
    .createProvider(context.clock, { userAgent })
    .getTrip(TRIP_ID);
  expect(context.server.requests[0].headers['user-agent']).toBe(userAgent);
});

test('an error message omits the query of the configured URL', async () => {
  context.serveBody('trip', '', 500);
  const provider = context.server.createProvider(context.clock, {
    motisUrl: `${context.server.url}/?token=secret`,
  });
  await expect(provider.getTrip(TRIP_ID)).rejects.toThrow(
    /^GET \/api\/v6\/trip returned status 500$/,
  );
});

test('a call with an aborted signal sends no request', async () => {
  await expect(
    context.provider.getTrip(TRIP_ID, AbortSignal.abort()),
  ).rejects.toMatchObject({ name: 'CanceledError' });
  expect(context.server.requests).toEqual([]);
});

test('the backoff after status 429 lasts for the seconds in Retry-After', async () => {
  context.serveBody('trip', '', 429, { 'Retry-After': '30' });
  expect(await getRequestSeconds(60)).toEqual([0, 30, 60]);
});

test('the backoff after status 429 lasts until the date in Retry-After', async () => {
  const retryDate = new Date(START_TIME + 20_000).toUTCString();
  context.serveBody('trip', '', 429, { 'Retry-After': retryDate });
  expect(await getRequestSeconds(20)).toEqual([0, 20]);
});

test('the backoff doubles when status 429 has no Retry-After', async () => {
  context.serveBody('trip', '', 429);
  expect(await getRequestSeconds(30)).toEqual([0, 2, 6, 14, 30]);
});

test('the backoff lasts at most 5 minutes', async () => {
  context.serveBody('trip', '', 429, { 'Retry-After': '86400' });
  expect(await getRequestSeconds(300)).toEqual([0, 300]);
});

test('the backoff of one endpoint does not block another', async () => {
  context.serveBody('trip', '', 429);
  context.serveBody('mapStops', []);
  await getRequestSeconds(0);
  expect(await context.provider.getNearbyStops(DELFT, 1000)).toEqual([]);
});

test('a backoff ends when the clock is set back', async () => {
  context.serveSequence('trip', [['', 429], [createItinerary()]]);
  await getRequestSeconds(0);
  context.now = START_TIME - 3_600_000;
  expect(await context.provider.getTrip(TRIP_ID)).toMatchObject({
    id: TRIP_ID,
  });
});

test('a call resolves when its third request succeeds', async () => {
  context.serveSequence('trip', [['', 503], ['', 503], [createItinerary()]]);
  expect(await context.provider.getTrip(TRIP_ID)).toMatchObject({
    id: TRIP_ID,
  });
});

test.each([
  [503, 3],
  [400, 1],
  [429, 1],
])(
  'a permanent status %d causes %d requests',
  async (status, expectedCount) => {
    context.serveBody('trip', '', status);
    await expect(context.provider.getTrip(TRIP_ID)).rejects.toThrow(
      `${status}`,
    );
    expect(context.server.requests).toHaveLength(expectedCount);
  },
);
