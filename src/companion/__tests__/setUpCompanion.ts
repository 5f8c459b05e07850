import {
  createFakeServices,
  type FakeServicesOptions,
} from '../../../dev/fakes/createFakeServices';
import { getSampleStop } from '../../../dev/fakes/travel/sampleData';
import {
  createDeparture,
  createFavourite,
  createStop,
} from '../../../dev/testing/factories';
import { createDataLayer } from '../../data/createDataLayer';
import { createStoredStop } from '../../domain/places/stop';
import {
  formatIsoTime,
  MINUTE_MS,
  truncateToMinute,
} from '../../domain/time/time';
import { startCompanionSync } from '../startCompanionSync';
import { PAYLOAD_VERSION } from '../types';
import { handleWatchRequest } from '../watch/handleWatchRequest';

export function createSampleFavourites(...stopIds: string[]) {
  return stopIds.map((stopId, order) =>
    createFavourite({ ...createStoredStop(getSampleStop(stopId)), order }),
  );
}

export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Creates the data layer on fake services at 09:58, as after a launch in the background. */
export function setUpCompanion(options: FakeServicesOptions = {}) {
  jest.useFakeTimers();
  const services = createFakeServices(options);
  const getDepartures = jest.spyOn(services.travelProvider, 'getDepartures');
  const getDisruptions = jest.spyOn(services.travelProvider, 'getDisruptions');
  const dataLayer = createDataLayer(services);

  const getSnapshot = () =>
    JSON.parse(services.sharedStore.getRecords().widgetSnapshot);
  return {
    services,
    dataLayer,
    actions: dataLayer.userDataStore.getState().actions,
    getDepartures,
    /** Counts the first pages, since a board can take further requests for its later rows. */
    countRequestedBoards: () =>
      getDepartures.mock.calls.filter(([{ startTime }]) => startTime === null)
        .length,
    getDisruptions,
    getSnapshot,
    getBoardNames: () => getSnapshot().boards.map(board => board.stop.name),
    getWatchStates: () =>
      services.watchChannel.getSentStates().map(json => JSON.parse(json)),
    sendRequest: async request =>
      JSON.parse(
        await handleWatchRequest(
          dataLayer,
          JSON.stringify({ version: PAYLOAD_VERSION, ...request }),
        ),
      ),
  };
}

/** Like setUpCompanion, with the companion sync of the open app. */
export async function setUpCompanionSync(options: FakeServicesOptions = {}) {
  const phone = setUpCompanion(options);
  const stopSync = startCompanionSync(phone.dataLayer);
  await flushPromises();
  return { ...phone, stopSync };
}

/** Gives every stop 3 departures a minute. */
export function serveBusyBoards({ travelProvider, clock }, fields = {}) {
  travelProvider.getDepartures = async ({
    stop,
    startTime,
    rowCount,
    periodMs,
  }) => {
    const firstTime = truncateToMinute(startTime ?? clock.getCurrentTime());
    const minuteCount = Math.ceil(Math.max(rowCount / 3, periodMs / MINUTE_MS));
    const departures = Array.from({ length: 3 * minuteCount }, (_, index) => {
      const time = formatIsoTime(firstTime + (index * MINUTE_MS) / 3);
      return createDeparture({
        tripId: time,
        plannedTime: time,
        expectedTime: time,
        ...fields,
      });
    });
    const endTime = firstTime + minuteCount * MINUTE_MS;
    return { stop: createStop(stop), departures, notices: [], endTime };
  };
}
