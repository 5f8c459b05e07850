import { z } from 'zod/v3';
import { createFakeAppStateMonitor } from '../../../dev/fakes/createFakeAppStateMonitor';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { DAY_MS, MINUTE_MS } from '../../domain/time/time';
import { createResponseCache } from '../responseCache';

let services;
let cache;

beforeEach(() => {
  services = {
    storage: createFakeStorage(),
    clock: createFakeClock(),
    appStateMonitor: createFakeAppStateMonitor(),
  };
  cache = createResponseCache(services);
});

function writeValue(id, value, policy = {}) {
  cache.writeResponse(
    ['board', id],
    { value, receivedAt: services.clock.getCurrentTime() },
    { schema: z.string(), maxCount: 2, ...policy },
  );
}

async function readValueAfterRestart(id, schema = z.string()) {
  const nextCache = createResponseCache(services);
  await nextCache.loadRecords();
  return nextCache.readResponse(['board', id], schema)?.value;
}

test('the first response of a key is stored at once', async () => {
  writeValue('a', 'first');
  expect(await readValueAfterRestart('a')).toBe('first');
});

test.each([
  [4, 'first'],
  [5, 'second'],
])(
  'after a second response %d minutes later, storage holds the %s',
  async (minutes, expectedValue) => {
    writeValue('a', 'first');
    services.clock.advanceTime(minutes * MINUTE_MS);
    writeValue('a', 'second');
    expect(await readValueAfterRestart('a')).toBe(expectedValue);
  },
);

test('the latest response is stored when the app enters the background', async () => {
  writeValue('a', 'first');
  writeValue('a', 'second');
  services.appStateMonitor.setActive(false);
  expect(await readValueAfterRestart('a')).toBe('second');
});

test('a response in the background is stored at once', async () => {
  services.appStateMonitor.setActive(false);
  writeValue('a', 'first');
  writeValue('a', 'second');
  expect(await readValueAfterRestart('a')).toBe('second');
});

test('the oldest response is removed above maxCount', async () => {
  ['a', 'b', 'c'].forEach(id => writeValue(id, id));
  expect(await readValueAfterRestart('a')).toBeUndefined();
});

test('a pinned response is kept above maxCount', async () => {
  const isPinned = ([, id]) => id === 'a';
  ['a', 'b', 'c', 'd'].forEach(id => writeValue(id, id, { isPinned }));
  expect(await readValueAfterRestart('a')).toBe('a');
});

test('a response expires after a day', async () => {
  writeValue('a', 'first');
  services.clock.advanceTime(DAY_MS);
  expect(await readValueAfterRestart('a')).toBeUndefined();
});

test('a value that does not match the schema is removed from storage', async () => {
  writeValue('a', 'first');
  await readValueAfterRestart('a', z.number());
  expect(services.storage.getRecords()).toEqual({});
});

test('the single cache record of release 1.0.0 is removed from storage', async () => {
  await services.storage.setItem('queryCache', '{"buster":"1.0.0"}');
  await cache.loadRecords();
  expect(services.storage.getRecords()).toEqual({});
});
