import { getSampleStop } from '../../../dev/fakes/travel/sampleData';
import {
  createIsoTime,
  createTestJourney,
  createTransitLeg,
} from '../../../dev/testing/factories';
import { MINUTE_MS } from '../../domain/time/time';
import {
  createSampleFavourites,
  flushPromises,
  setUpCompanionSync,
} from './setUpCompanion';

const favourites = createSampleFavourites('leidseplein', 'utrecht-centraal');
const journey = createTestJourney([createTransitLeg()], {
  savedAt: createIsoTime('09:00'),
});

describe('startCompanionSync watch state', () => {
  let phone;

  beforeEach(async () => {
    phone = await setUpCompanionSync({
      userData: { favourites, savedJourneys: [journey] },
    });
  });

  test('holds the favourites, the saved journeys and the last snapshot', () => {
    expect(phone.getWatchStates().at(-1)).toMatchObject({
      version: 2,
      favourites: [
        { stop: { name: 'Leidseplein' }, mode: 'tram', caption: 'Amsterdam' },
        { stop: { name: 'Utrecht Centraal' }, mode: 'train', caption: null },
      ],
      journeys: [{ id: journey.id }],
      snapshot: {
        boards: [
          phone.getSnapshot().boards[0],
          { stop: { name: 'Utrecht Centraal' } },
        ],
      },
    });
  });

  test('includes an added favourite while the provider has not responded', async () => {
    phone.services.travelProvider.setResponseMode('pending');
    await phone.actions.addFavourite(getSampleStop('rokin'));
    await flushPromises();
    expect(phone.getWatchStates().at(-1).favourites).toHaveLength(3);
  });

  test('includes a new delay of a saved journey', async () => {
    const legs = [createTransitLeg({ depExpected: createIsoTime('10:04') })];
    await phone.actions.updateSavedJourney(journey.id, saved => ({
      ...saved,
      legs,
    }));
    await flushPromises();
    expect(phone.getWatchStates().at(-1).journeys[0].steps[0].delayText).toBe(
      '+4',
    );
  });

  test('is not sent again when it is unchanged', async () => {
    const pushCount = phone.getWatchStates().length;
    phone.services.clock.advanceTime(MINUTE_MS);
    phone.services.appStateMonitor.setActive(false);
    await flushPromises();
    expect(phone.getWatchStates()).toHaveLength(pushCount);
  });

  test('is not sent again when a poll changes only lastRefreshedAt', async () => {
    const pushCount = phone.getWatchStates().length;
    await phone.actions.updateSavedJourney(journey.id, saved => ({
      ...saved,
      lastRefreshedAt: createIsoTime('09:58'),
    }));
    await flushPromises();
    expect(phone.getWatchStates()).toHaveLength(pushCount);
  });

  test('is sent again after a failed push', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    jest
      .spyOn(phone.services.watchChannel, 'sendState')
      .mockRejectedValueOnce(new Error('Simulated error'));
    await phone.actions.removeSavedJourneys([journey.id]);
    await flushPromises();
    phone.services.appStateMonitor.setActive(false);
    await flushPromises();
    expect(warn).toHaveBeenCalledTimes(1);
    expect(phone.getWatchStates().at(-1).journeys).toEqual([]);
  });
});
