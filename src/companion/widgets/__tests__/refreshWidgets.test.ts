import { getSampleStop } from '../../../../dev/fakes/travel/sampleData';
import { ProviderError } from '../../../services/ProviderError';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time/time';
import { loadUserData } from '../../../store';
import {
  createSampleFavourites,
  flushPromises,
  setUpCompanion,
  serveBusyBoards,
  setUpCompanionSync,
} from '../../__tests__/setUpCompanion';
import { updateCompanions } from '../../updateCompanions';

const userData = {
  favourites: createSampleFavourites('leidseplein', 'utrecht-centraal'),
};

function refreshWidgets({ dataLayer }, trigger = 'background') {
  return updateCompanions(dataLayer, trigger);
}

/** Returns a phone whose last refresh, at 09:58, was `elapsedMs` ago. */
async function setUpRefreshedCompanion(elapsedMs = 5 * MINUTE_MS) {
  const phone = await setUpCompanionSync({ userData });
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
      const phone = await setUpRefreshedCompanion(seconds * SECOND_MS);
      await refreshWidgets(phone);
      expect(phone.countRequestedBoards()).toBe(requestCount);
    },
  );

  test('requests each board once for concurrent calls', async () => {
    const phone = await setUpRefreshedCompanion();
    await Promise.all([refreshWidgets(phone), refreshWidgets(phone)]);
    expect(phone.countRequestedBoards()).toBe(2);
  });

  test('counts a refresh by the iOS extension', async () => {
    const phone = await setUpRefreshedCompanion();
    const { services, getDepartures } = phone;
    const nowSeconds = services.clock.getCurrentTime() / SECOND_MS;
    await services.sharedStore.writeItem(
      'widgetRefreshEpochSeconds',
      String(nowSeconds - 60),
    );
    await refreshWidgets(phone);
    expect(getDepartures).not.toHaveBeenCalled();
  });

  test('counts a failed refresh', async () => {
    const phone = await setUpRefreshedCompanion();
    phone.services.travelProvider.setResponseMode('failing');
    await refreshWidgets(phone);
    await refreshWidgets(phone);
    expect(phone.countRequestedBoards()).toBe(2);
  });

  test('lets the refresh button repeat a failed refresh at once', async () => {
    const phone = await setUpRefreshedCompanion();
    phone.services.travelProvider.setResponseMode('failing');
    await refreshWidgets(phone);
    phone.services.travelProvider.setResponseMode('normal');
    await refreshWidgets(phone, 'button');
    expect(phone.getSnapshot().boards[0]).toMatchObject({
      updatedAt: { clockText: '10:03' },
      refreshErrorText: null,
    });
  });

  test('lets the refresh button refresh a minute after a refresh', async () => {
    const phone = await setUpCompanionSync({
      userData,
      configure: serveBusyBoards,
    });
    phone.services.clock.advanceTime(MINUTE_MS);
    await refreshWidgets(phone, 'button');
    expect(phone.getSnapshot().boards[0].updatedAt.clockText).toBe('09:59');
  });

  test('refreshes after the clock is set back', async () => {
    const phone = await setUpRefreshedCompanion(-HOUR_MS);
    await refreshWidgets(phone);
    expect(phone.countRequestedBoards()).toBe(2);
  });
});

describe('refreshWidgets results', () => {
  test('keeps the board of a failing stop and updates the other', async () => {
    const phone = await setUpRefreshedCompanion();
    const [previousBoard] = phone.getSnapshot().boards;
    phone.getDepartures.mockRejectedValueOnce(
      new ProviderError('timeout', 'Simulated error'),
    );
    await refreshWidgets(phone);
    const { boards } = phone.getSnapshot();
    expect(boards[0].rows).toEqual(previousBoard.rows);
    expect(boards.map(board => board.updatedAt.clockText)).toEqual([
      '09:58',
      '10:03',
    ]);
  });

  test('keeps the data and reports the error when the phone is offline', async () => {
    const phone = await setUpRefreshedCompanion();
    const previousSnapshot = phone.getSnapshot();
    phone.services.travelProvider.setResponseMode('offline');
    await refreshWidgets(phone);
    const refreshErrorText = 'Vernieuwen mislukt';
    expect(phone.getSnapshot()).toMatchObject({
      boards: previousSnapshot.boards.map(board => ({
        ...board,
        refreshErrorText,
      })),
      disruptions: { ...previousSnapshot.disruptions, refreshErrorText },
    });
  });

  test('removes the count when the disruptions source is no longer configured', async () => {
    const phone = await setUpRefreshedCompanion();
    phone.getDisruptions.mockRejectedValue(
      new ProviderError('notConfigured', 'Simulated error'),
    );
    await refreshWidgets(phone);
    expect(phone.getSnapshot().disruptions).toMatchObject({
      count: null,
      summaryText: 'Niet beschikbaar',
    });
  });

  test('says that a stop is gone, also at the next update without a request', async () => {
    const phone = await setUpRefreshedCompanion();
    phone.getDepartures.mockRejectedValue(
      new ProviderError('notFound', 'Simulated error'),
    );
    await refreshWidgets(phone);
    await refreshWidgets(phone);
    expect(phone.getSnapshot().boards[0]).toMatchObject({
      rows: [],
      emptyText: 'Halte niet gevonden',
    });
  });

  test.each([0, 5, 20, 120])(
    'covers an hour at 3 rows a minute, %i minutes after the first refresh',
    async minutes => {
      const phone = await setUpCompanionSync({
        userData,
        configure: serveBusyBoards,
      });
      phone.services.clock.advanceTime(minutes * MINUTE_MS);
      await refreshWidgets(phone);
      const nowSeconds = phone.services.clock.getCurrentTime() / SECOND_MS;
      const { rows, updatedAt } = phone.getSnapshot().boards[0];
      expect(updatedAt.epochSeconds).toBe(nowSeconds);
      expect(
        rows.filter(row => row.expiryEpochSeconds <= nowSeconds + 3600),
      ).toHaveLength(180);
    },
  );

  describe('10 minutes after a refresh at a hub', () => {
    async function repeatRefresh() {
      const phone = await setUpCompanionSync({
        userData: { favourites: createSampleFavourites('leidseplein') },
        configure: serveBusyBoards,
      });
      phone.getDepartures.mockClear();
      phone.services.clock.advanceTime(10 * MINUTE_MS);
      await refreshWidgets(phone);
      return phone;
    }

    test('requests the first 20 minutes and the last 10 of the hour', async () => {
      const { getDepartures } = await repeatRefresh();
      expect(
        getDepartures.mock.calls.map(([{ periodMs }]) => periodMs / MINUTE_MS),
      ).toEqual([20, 10]);
    });

    test('does not present a row of the earlier refresh as live', async () => {
      const { rows } = (await repeatRefresh()).getSnapshot().boards[0];
      expect([rows[59].status, rows[60].status]).toEqual(['live', 'scheduled']);
    });
  });

  test('distinguishes an empty response from out-of-date data', async () => {
    const phone = await setUpRefreshedCompanion();
    phone.services.travelProvider.setResponseMode('empty');
    await refreshWidgets(phone);
    expect(phone.getSnapshot().boards[0]).toMatchObject({
      rows: [],
      updatedAt: { clockText: '10:03' },
      emptyText: 'Geen vertrekken',
      outOfDateText: 'Niet meer actueel',
    });
  });

  test('marks a board as unavailable when its first request fails', async () => {
    const phone = await setUpCompanionSync({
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
    const phone = await setUpRefreshedCompanion();
    phone.services.travelProvider.setResponseMode('slow');
    const refresh = refreshWidgets(phone);
    await flushPromises();
    await phone.actions.removeFavourite(getSampleStop('leidseplein'));
    await jest.runAllTimersAsync();
    await refresh;
    expect(phone.getSnapshot().boards).toMatchObject([
      { stop: { name: 'Utrecht Centraal' }, updatedAt: { clockText: '10:03' } },
    ]);
  });

  test.each([
    '{"version":',
    '{"version":1,"boards":[{"rows":[{"line":"2"}]}]}',
  ])('replaces the unreadable snapshot %s', async json => {
    const phone = await setUpRefreshedCompanion();
    await phone.services.sharedStore.writeItem('widgetSnapshot', json);
    await refreshWidgets(phone);
    expect(phone.getBoardNames()).toEqual(['Leidseplein', 'Utrecht Centraal']);
  });

  test("does not change the traveller's stored data", async () => {
    const phone = await setUpRefreshedCompanion();
    const storedData = await loadUserData(phone.services.storage);
    await refreshWidgets(phone);
    expect(await loadUserData(phone.services.storage)).toEqual(storedData);
  });

  test('replaces the configuration of version 1 without an open app', async () => {
    const phone = setUpCompanion({ userData });
    await phone.services.sharedStore.writeItem(
      'widgetConfiguration',
      '{"version":1,"requests":[],"favourites":[]}',
    );
    await refreshWidgets(phone);
    expect(phone.getBoardNames()).toEqual(['Leidseplein', 'Utrecht Centraal']);
  });
});
