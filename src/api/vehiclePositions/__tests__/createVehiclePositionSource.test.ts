import { PROVIDER_PATHS } from '../../../../dev/testing/loopbackServer';
import {
  HOUR_MS,
  MINUTE_MS,
  truncateToMinute,
} from '../../../domain/time/time';
import { setUpProvider, START_TIME } from '../../http/__tests__/setUpProvider';
import { createVehicle, encodeFeed, TRIP_ID } from './feedFactories';

const POLL_INTERVAL_MS = 15_000;
const context = setUpProvider();

function serveFeed(getFeedTime) {
  context.server.setHandler(
    PROVIDER_PATHS.vehiclePositions,
    (_request, response) =>
      response.end(encodeFeed([createVehicle()], getFeedTime())),
  );
}

async function pollPositions(provider, durationMs) {
  const endTime = context.now + durationMs;
  for (; context.now < endTime; context.now += POLL_INTERVAL_MS) {
    await provider.getVehiclePositions(TRIP_ID);
  }
}

test.each([
  ['is regenerated every minute', 60, () => truncateToMinute(context.now)],
  ['is no longer regenerated', 60, () => START_TIME - HOUR_MS],
  ['has a timestamp in the future', 60, () => context.now + HOUR_MS],
  ['always appears 55 s old', 80, () => context.now - 55_000],
])(
  '240 polls of a feed that %s cause %i downloads',
  async (_name, expectedCount, getFeedTime) => {
    serveFeed(getFeedTime);
    await pollPositions(context.provider, HOUR_MS);
    expect(context.server.requests).toHaveLength(expectedCount);
  },
);

test('downloads move to the first poll after each regeneration', async () => {
  const feedAgesMs = [];
  serveFeed(() => {
    feedAgesMs.push(context.now % MINUTE_MS);
    return truncateToMinute(context.now);
  });
  context.now += 50_000;
  await pollPositions(context.provider, 4 * MINUTE_MS);
  expect(feedAgesMs).toEqual([50_000, 35_000, 20_000, 5000, 5000]);
});

test('vehicleFeedIntervalMs sets the download interval', async () => {
  serveFeed(() => context.now);
  const provider = context.server.createProvider(context.clock, {
    vehicleFeedIntervalMs: 15_000,
  });
  await pollPositions(provider, MINUTE_MS);
  expect(context.server.requests).toHaveLength(4);
});

test('concurrent calls share a download that one aborted caller does not cancel', async () => {
  serveFeed(() => context.now);
  const controller = new AbortController();
  const firstCall = context.provider.getVehiclePositions(
    TRIP_ID,
    controller.signal,
  );
  const secondCall = context.provider.getVehiclePositions(TRIP_ID);
  controller.abort();

  const [, positions] = await Promise.all([firstCall, secondCall]);
  expect(positions).toHaveLength(1);
  expect(context.server.requests).toHaveLength(1);
});

test('getVehiclePositions rejects with "notConfigured" without a URL', async () => {
  const provider = context.server.createProvider(context.clock, {
    vehiclePositionsUrl: null,
  });
  await expect(provider.getVehiclePositions(TRIP_ID)).rejects.toMatchObject({
    kind: 'notConfigured',
  });
});
