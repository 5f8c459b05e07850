import {
  SLOW_RESPONSE_DELAY_MS,
  type ResponseMode,
} from '../createFakeTravelProvider';
import {
  createBoardRequest,
  createPlanRequest,
  createTestProvider,
} from './requests';

function createProviderInMode(mode: ResponseMode) {
  const provider = createTestProvider();
  provider.setResponseMode(mode);
  return provider;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  ['normal', 0, 1],
  ['slow', SLOW_RESPONSE_DELAY_MS - 1, 0],
  ['slow', SLOW_RESPONSE_DELAY_MS, 1],
  ['pending', 60_000, 0],
] as const)(
  'mode %s after %i ms has settled %i requests',
  async (mode, elapsedMs, expectedCount) => {
    const onSettled = jest.fn();
    createProviderInMode(mode).getDisruptions('active').finally(onSettled);

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(onSettled).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each([
  ['failing', 'server'],
  ['timeout', 'timeout'],
  ['offline', 'network'],
] as const)('mode %s rejects with kind %s', async (mode, kind) => {
  await expect(
    createProviderInMode(mode).getDisruptions('active'),
  ).rejects.toMatchObject({ name: 'ProviderError', kind });
});

test('mode empty returns no departures, journeys or disruptions', async () => {
  const provider = createProviderInMode('empty');

  expect(await provider.getDepartures(createBoardRequest())).toMatchObject({
    departures: [],
  });
  expect(await provider.planJourney(createPlanRequest(), null)).toMatchObject({
    journeys: [],
  });
  expect(await provider.getDisruptions('active')).toMatchObject({
    disruptions: [],
  });
});
