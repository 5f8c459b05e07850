import { MINUTE_MS, shiftIsoTime } from '../../src/domain/time/time';
import type { FakeServices } from '../fakes/createFakeServices';
import { COMMUTER } from './commuter';
import { createDetailOptions, createSavedJourney } from './journeysData';
import type { Scenario } from './Scenario';
import { LEIDSEPLEIN_LINK, overrideTrips } from './trips';

const DELAY_MINUTES = 120;

function addDelay(plannedTime: string): string {
  return shiftIsoTime(plannedTime, DELAY_MINUTES * MINUTE_MS);
}

function delayDepartures({ travelProvider }: FakeServices): void {
  const { getDepartures } = travelProvider;
  travelProvider.getDepartures = async request => {
    const board = await getDepartures(request);
    const departures = board.departures.map(departure => ({
      ...departure,
      expectedTime: addDelay(departure.plannedTime),
      delayMin: DELAY_MINUTES,
      realtime: true,
    }));
    return { ...board, departures };
  };
}

function delayLegs({ travelProvider }: FakeServices): void {
  const { refreshJourney } = travelProvider;
  travelProvider.refreshJourney = async journey =>
    (await refreshJourney(journey)).map(leg => ({
      ...leg,
      depExpected: addDelay(leg.depPlanned),
      arrExpected: addDelay(leg.arrPlanned),
    }));
}

const delayTrips = overrideTrips(trip => ({
  ...trip,
  stops: trip.stops.map(stop => ({
    ...stop,
    expectedTime: addDelay(stop.time),
    expectedDepartureTime: addDelay(stop.departureTime),
  })),
}));

export const extremeScenarios: Scenario[] = [
  {
    name: 'longDelayBoard',
    description: 'A board that is 120 minutes late',
    link: LEIDSEPLEIN_LINK,
    configure: delayDepartures,
    expectedText: '+120',
  },
  {
    ...COMMUTER,
    name: 'longDelayFavourites',
    description: 'Favourites that are 120 minutes late',
    link: 'zometeen://departures',
    configure: delayDepartures,
    expectedText: '+120',
  },
  {
    name: 'longDelayTrip',
    description: 'A trip with long names that is 120 minutes late',
    link: LEIDSEPLEIN_LINK,
    configure: delayTrips,
    steps: [{ press: /^Bus 397 naar Nieuw-Vennep/ }],
    expectedText: '+120',
  },
  {
    ...createDetailOptions(
      createSavedJourney(
        'Nieuw-Vennep Getsewoud P+R',
        'Padualaan 101',
        '10:00',
      ),
    ),
    name: 'longDelayJourney',
    description: 'A long journey that is 120 minutes late',
    configure: delayLegs,
    expectedText: '+120',
  },
  {
    name: 'storageFull',
    description: 'A favourite that cannot be written to storage',
    link: LEIDSEPLEIN_LINK,
    configure: ({ storage }) => storage.setWritesFailing(true),
    steps: [{ press: /favoriet/i }],
    expectedText: /^Opslaan is niet gelukt/,
  },
];
