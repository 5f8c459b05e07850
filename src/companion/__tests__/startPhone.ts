import {
  createFakeServices,
  type FakeServicesOptions,
} from '../../../dev/fakes/createFakeServices';
import { getSampleStop } from '../../../dev/fakes/travel/sampleData';
import { createFavourite } from '../../../dev/testing/factories';
import { createStoredStop } from '../../domain/places/stop';
import { createUserDataStore } from '../../store';
import { startCompanionSync } from '../startCompanionSync';

export function createSampleFavourites(...stopIds: string[]) {
  return stopIds.map((stopId, order) =>
    createFavourite({ ...createStoredStop(getSampleStop(stopId)), order }),
  );
}

export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts the store and the companion sync on fake services, at 09:58. */
export async function startPhone(options: FakeServicesOptions = {}) {
  jest.useFakeTimers();
  const services = createFakeServices(options);
  const getDepartures = jest.spyOn(services.travelProvider, 'getDepartures');
  const getDisruptions = jest.spyOn(services.travelProvider, 'getDisruptions');
  const userDataStore = createUserDataStore(services);
  const stopSync = startCompanionSync(services, userDataStore);
  await flushPromises();

  const getSnapshot = () =>
    JSON.parse(services.sharedStore.getRecords().widgetSnapshot);
  return {
    services,
    actions: userDataStore.getState().actions,
    getDepartures,
    getDisruptions,
    stopSync,
    getSnapshot,
    getBoardNames: () => getSnapshot().boards.map(board => board.stop.name),
    getWatchStates: () =>
      services.watchChannel.getSentStates().map(json => JSON.parse(json)),
  };
}
