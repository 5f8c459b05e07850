import { getSampleStop } from '../../../dev/fakes/travel/sampleData';
import { MINUTE_MS } from '../../domain/time/time';
import {
  createSampleFavourites,
  flushPromises,
  setUpCompanionSync,
} from './setUpCompanion';

const favourites = createSampleFavourites('leidseplein', 'utrecht-centraal');
const leidseplein = getSampleStop('leidseplein');
const rokin = getSampleStop('rokin');

describe('startCompanionSync at start', () => {
  test('gives the disruptions widget the count 2 when the provider returns 2 disruptions', async () => {
    const phone = await setUpCompanionSync();
    expect(phone.getSnapshot().disruptions).toMatchObject({
      count: 2,
      link: 'zometeen://disruptions',
      headlines: [
        { title: 'Utrecht Centraal – Gouda' },
        { title: 'Zwolle – Meppel' },
      ],
    });
  });

  test('asks for a favourite when there is none', async () => {
    const phone = await setUpCompanionSync();
    expect(phone.getSnapshot()).toMatchObject({
      boards: [],
      emptyText: 'Kies een favoriete halte in Zometeen',
      emptyLink: 'zometeen://departures',
    });
  });

  test.each([
    [
      [true, true],
      ['Leidseplein', 'Utrecht Centraal'],
    ],
    [[false, true], ['Utrecht Centraal']],
    [[false, false], ['Leidseplein']],
  ])('selects for inWidget %j the boards %j', async (flags, expectedNames) => {
    const phone = await setUpCompanionSync({
      userData: {
        favourites: favourites.map((favourite, index) => ({
          ...favourite,
          inWidget: flags[index],
        })),
      },
    });
    expect(phone.getBoardNames()).toEqual(expectedNames);
  });

  test('writes and sends nothing when hydration fails', async () => {
    const { services } = await setUpCompanionSync({
      configure: ({ storage }) =>
        jest
          .spyOn(storage, 'getAllKeys')
          .mockRejectedValue(new Error('Simulated error')),
    });
    services.appStateMonitor.setActive(false);
    await flushPromises();
    expect(services.sharedStore.getRecords()).toEqual({});
    expect(services.watchChannel.getSentStates()).toEqual([]);
  });
});

describe('startCompanionSync after a change', () => {
  let phone;

  beforeEach(async () => {
    phone = await setUpCompanionSync({ userData: { favourites } });
    phone.getDepartures.mockClear();
    phone.getDisruptions.mockClear();
  });

  test('shows an added favourite before its response arrives', async () => {
    phone.services.travelProvider.setResponseMode('pending');
    await phone.actions.addFavourite(rokin);
    await flushPromises();
    expect(phone.getSnapshot().boards[2]).toMatchObject({
      stop: { name: 'Rokin' },
      updatedAt: null,
      emptyText: 'Nog niet bijgewerkt',
    });
  });

  test('requests only the added favourite within 5 minutes of a refresh', async () => {
    await phone.actions.addFavourite(rokin);
    await flushPromises();
    expect(phone.countRequestedBoards()).toBe(1);
    expect(phone.getDisruptions).not.toHaveBeenCalled();
    expect(phone.getSnapshot().boards[2].rows).not.toHaveLength(0);
  });

  test('reorders the boards without a request', async () => {
    await phone.actions.moveFavourite(0, 1);
    await flushPromises();
    expect(phone.getBoardNames()).toEqual(['Utrecht Centraal', 'Leidseplein']);
    expect(phone.getDepartures).not.toHaveBeenCalled();
  });

  test('applies a new line filter', async () => {
    await phone.actions.setLineFilter(leidseplein, [
      { mode: 'tram', line: '2', destination: 'Nieuw Sloten' },
    ]);
    await flushPromises();
    const { rows } = phone.getSnapshot().boards[0];
    expect(
      new Set(rows.map(row => `${row.badge.text} ${row.destination}`)),
    ).toEqual(new Set(['2 Nieuw Sloten']));
  });

  test('keeps the rows and updates the link when a stop id is repaired', async () => {
    const { rows } = phone.getSnapshot().boards[0];
    await phone.actions.repairStopId(leidseplein, 'new-id');
    await flushPromises();
    expect(phone.getSnapshot().boards[0]).toMatchObject({
      rows,
      link: expect.stringContaining('stop/new-id?'),
    });
  });

  test('refreshes when the app enters the background after 5 minutes', async () => {
    phone.services.clock.advanceTime(5 * MINUTE_MS);
    phone.services.appStateMonitor.setActive(false);
    await flushPromises();
    expect(phone.getSnapshot().boards[0].updatedAt.clockText).toBe('10:03');
  });

  test('sends no request when the app returns to the foreground', async () => {
    phone.services.appStateMonitor.setActive(false);
    await flushPromises();
    phone.services.clock.advanceTime(10 * MINUTE_MS);
    phone.services.appStateMonitor.setActive(true);
    await flushPromises();
    expect(phone.getDepartures).not.toHaveBeenCalled();
  });

  test('does not write an unchanged snapshot', async () => {
    const writeItem = jest.spyOn(phone.services.sharedStore, 'writeItem');
    phone.services.appStateMonitor.setActive(false);
    await flushPromises();
    expect(writeItem).not.toHaveBeenCalledWith(
      'widgetSnapshot',
      expect.anything(),
    );
  });

  test('repeats a failed write when the app enters the background', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    phone.services.sharedStore.setWritesFailing(true);
    await phone.actions.removeFavourite(leidseplein);
    await flushPromises();
    phone.services.sharedStore.setWritesFailing(false);
    phone.services.appStateMonitor.setActive(false);
    await flushPromises();
    expect(warn).toHaveBeenCalledTimes(1);
    expect(phone.getBoardNames()).toEqual(['Utrecht Centraal']);
  });

  test('ignores changes after it is stopped', async () => {
    phone.stopSync();
    await phone.actions.removeFavourite(leidseplein);
    await flushPromises();
    expect(phone.getBoardNames()).toHaveLength(2);
  });
});

test('the sync sends no request when no widget is installed', async () => {
  const { getDepartures, getDisruptions } = await setUpCompanionSync({
    userData: { favourites: createSampleFavourites('leidseplein') },
    configure: ({ sharedStore }) => {
      sharedStore.hasWidgets = async () => false;
    },
  });
  expect(getDepartures).not.toHaveBeenCalled();
  expect(getDisruptions).not.toHaveBeenCalled();
});
