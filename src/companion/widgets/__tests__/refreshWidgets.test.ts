import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { getSampleStop } from '../../../../dev/fakes/travel/sampleData';
import { ProviderError } from '../../../services/ProviderError';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time/time';
import {
  createSampleFavourites,
  flushPromises,
  startPhone,
} from '../../__tests__/startPhone';
import { refreshWidgets } from '../refreshWidgets';

const userData = {
  favourites: createSampleFavourites('leidseplein', 'utrecht-centraal'),
};

/** Returns a phone whose last refresh, at 09:58, was `elapsedMs` ago. */
async function startRefreshedPhone(elapsedMs = 5 * MINUTE_MS) {
  const phone = await startPhone({ userData });
  phone.getDepartures.mockClear();
  phone.services.clock.advanceTime(elapsedMs);
  return phone;
}

describe('refreshWidgets limit', () => {
  test.each([
    [0, 299],
    [2, 300],
  ])(
    'requests %i boards %i s after the last refresh',
    async (requestCount, seconds) => {
      const phone = await startRefreshedPhone(seconds * SECOND_MS);
      await refreshWidgets(phone.services);
      expect(phone.getDepartures).toHaveBeenCalledTimes(requestCount);
    },
  );

  test('requests each board once for concurrent calls', async () => {
    const phone = await startRefreshedPhone();
    await Promise.all([
      refreshWidgets(phone.services),
      refreshWidgets(phone.services),
    ]);
    expect(phone.getDepartures).toHaveBeenCalledTimes(2);
  });

  test('counts a refresh by the iOS extension', async () => {
    const { services, getDepartures } = await startRefreshedPhone();
    const nowSeconds = services.clock.getCurrentTime() / SECOND_MS;
    await services.sharedStore.writeItem(
      'widgetRefreshEpochSeconds',
      String(nowSeconds - 60),
    );
    await refreshWidgets(services);
    expect(getDepartures).not.toHaveBeenCalled();
  });

  test('counts a failed refresh', async () => {
    const phone = await startRefreshedPhone();
    phone.services.travelProvider.setResponseMode('failing');
    await refreshWidgets(phone.services);
    await refreshWidgets(phone.services);
    expect(phone.getDepartures).toHaveBeenCalledTimes(2);
  });

  test('refreshes after the clock is set back', async () => {
    const phone = await startRefreshedPhone(-HOUR_MS);
    await refreshWidgets(phone.services);
    expect(phone.getDepartures).toHaveBeenCalledTimes(2);
  });
});

describe('refreshWidgets results', () => {
  test('keeps the board of a failing stop and updates the other', async () => {
    const phone = await startRefreshedPhone();
    const [previousBoard] = phone.getSnapshot().boards;
    phone.getDepartures.mockRejectedValueOnce(
      new ProviderError('timeout', 'Simulated failure'),
    );
    await refreshWidgets(phone.services);
    const { boards } = phone.getSnapshot();
    expect(boards[0]).toEqual(previousBoard);
    expect(boards.map(board => board.updatedAt.clockText)).toEqual([
      '09:58',
      '10:03',
    ]);
  });

  test('keeps the whole snapshot when the phone is offline', async () => {
    const phone = await startRefreshedPhone();
    const previousSnapshot = phone.getSnapshot();
    phone.services.travelProvider.setResponseMode('offline');
    await refreshWidgets(phone.services);
    expect(phone.getSnapshot()).toEqual(previousSnapshot);
  });

  test('removes the count when the disruptions source is no longer configured', async () => {
    const phone = await startRefreshedPhone();
    phone.getDisruptions.mockRejectedValue(
      new ProviderError('notConfigured', 'Simulated failure'),
    );
    await refreshWidgets(phone.services);
    expect(phone.getSnapshot().disruptions).toMatchObject({
      count: null,
      summaryText: 'Niet beschikbaar',
    });
  });

  test('distinguishes an empty response from out-of-date data', async () => {
    const phone = await startRefreshedPhone();
    phone.services.travelProvider.setResponseMode('empty');
    await refreshWidgets(phone.services);
    expect(phone.getSnapshot().boards[0]).toMatchObject({
      rows: [],
      updatedAt: { clockText: '10:03' },
      emptyText: 'Geen vertrekken',
      outOfDateText: 'Niet meer actueel',
    });
  });

  test('marks a board as unavailable when its first request fails', async () => {
    const phone = await startPhone({
      userData,
      configure: ({ travelProvider }) =>
        travelProvider.setResponseMode('failing'),
    });
    expect(phone.getSnapshot().boards[0]).toMatchObject({
      updatedAt: null,
      emptyText: 'Tijdelijk niet beschikbaar',
    });
  });

  test('does not restore a favourite that is removed during the request', async () => {
    const phone = await startRefreshedPhone();
    phone.services.travelProvider.setResponseMode('slow');
    const refresh = refreshWidgets(phone.services);
    await flushPromises();
    await phone.actions.removeFavourite(getSampleStop('leidseplein'));
    await jest.runAllTimersAsync();
    await refresh;
    expect(phone.getSnapshot().boards).toMatchObject([
      { stop: { name: 'Utrecht Centraal' }, updatedAt: { clockText: '10:03' } },
    ]);
  });

  test.each(['{"version":', '{"version":2}'])(
    'replaces the unreadable snapshot %s',
    async json => {
      const phone = await startRefreshedPhone();
      await phone.services.sharedStore.writeItem('widgetSnapshot', json);
      await refreshWidgets(phone.services);
      expect(phone.getBoardNames()).toEqual([
        'Leidseplein',
        'Utrecht Centraal',
      ]);
    },
  );

  test("does not change the traveller's stored data", async () => {
    const { services } = await startRefreshedPhone();
    const records = services.storage.getRecords();
    await refreshWidgets(services);
    expect(services.storage.getRecords()).toEqual(records);
  });

  test('writes nothing before the app has stored a configuration', async () => {
    const services = createFakeServices({ userData });
    await refreshWidgets(services);
    expect(services.sharedStore.getRecords()).toEqual({});
  });
});
