import {
  MAX_FAVOURITE_COUNT,
  MAX_WIDGET_FAVOURITE_COUNT,
} from '../../src/domain/limits';
import { createStopLink, createTabLink } from '../../src/domain/links';
import { createStoredStop } from '../../src/domain/places/stop';
import { MINUTE_MS } from '../../src/domain/time/time';
import type { Favourite } from '../../src/domain/types';
import { ProviderError } from '../../src/services/ProviderError';
import type { FakeServices } from '../fakes/createFakeServices';
import { getSampleStop, SAMPLE_STOPS } from '../fakes/travel/sampleData';
import { DISCONNECT_STEP } from './commonSteps';
import { COMMUTER } from './commuter';
import type { Scenario, ScenarioStep } from './Scenario';

/** The maximum number of favourites, all of them stations. */
export const FULL_FAVOURITES: Favourite[] = SAMPLE_STOPS.slice(
  0,
  MAX_FAVOURITE_COUNT,
).map((stop, order) => ({
  ...createStoredStop(stop),
  order,
  inWidget: order < MAX_WIDGET_FAVOURITE_COUNT,
  lineFilter: [],
}));

const [leidseplein, ...otherFavourites] = COMMUTER.userData.favourites;
const filteredFavourite: Favourite = {
  ...leidseplein,
  lineFilter: [
    { mode: 'tram', line: '2', destination: 'Nieuw Sloten' },
    { mode: 'bus', line: 'N84', destination: 'Amstelveen Busstation' },
  ],
};
const FILTERED_USER_DATA = {
  ...COMMUTER.userData,
  favourites: [filteredFavourite, ...otherFavourites],
};

const TAB = { ...COMMUTER, link: createTabLink('departures') };
const LOADED_CARD = /^Leidseplein, Amsterdam\. Tram/;
const DISCONNECT_STEPS: ScenarioStep[] = [
  { waitFor: LOADED_CARD },
  DISCONNECT_STEP,
];

export function rejectLeidseplein({ travelProvider }: FakeServices): void {
  const { getDepartures } = travelProvider;
  travelProvider.getDepartures = request =>
    request.stop.id === leidseplein.stopId
      ? Promise.reject(new ProviderError('server', 'Simulated status 503'))
      : getDepartures(request);
}

export function createBoardLink(stopId: string): string {
  return createStopLink(getSampleStop(stopId));
}

export const departuresScenarios: Scenario[] = [
  {
    ...TAB,
    name: 'departures',
    description: 'Favourites with live departures, and recent stops',
    expectedText: LOADED_CARD,
  },
  {
    link: TAB.link,
    name: 'departuresFreshInstall',
    description: 'No favourites and no recent stops',
    expectedText: 'Wanneer gaat de volgende?',
  },
  {
    ...TAB,
    name: 'departuresNoFavourites',
    description: 'Recent stops only',
    userData: { recentStops: COMMUTER.userData.recentStops },
    expectedText: 'Nog geen favorieten',
  },
  {
    ...TAB,
    name: 'departuresSearch',
    description: 'Stop search results',
    steps: [{ type: 'centraal', into: 'Zoek een halte of station' }],
    expectedText: /^Leiden Centraal/,
  },
  {
    ...TAB,
    name: 'departuresLineFilter',
    description: 'A favourite that is limited to chosen lines',
    userData: FILTERED_USER_DATA,
    expectedText: 'Nieuw Sloten',
  },
  {
    ...TAB,
    name: 'departuresLoading',
    description: 'Cards without a response',
    configure: services => services.travelProvider.setResponseMode('pending'),
    expectedText: /Vertrektijden worden geladen/,
  },
  {
    ...TAB,
    name: 'departuresEmpty',
    description: 'Cards of stops without departures',
    configure: services => services.travelProvider.setResponseMode('empty'),
    expectedText: 'Voorlopig geen vertrekken',
  },
  {
    ...TAB,
    name: 'departuresFailed',
    description: 'Cards whose first request failed',
    configure: services => services.travelProvider.setResponseMode('failing'),
    expectedText: 'Vertrektijden niet geladen',
  },
  {
    ...TAB,
    name: 'departuresOneCardOffline',
    description: 'The refresh of one card fails',
    steps: [
      { waitFor: LOADED_CARD },
      { run: ({ appStateMonitor }) => appStateMonitor.setActive(false) },
      { run: rejectLeidseplein },
      { run: ({ clock }) => clock.advanceTime(MINUTE_MS) },
      { run: ({ appStateMonitor }) => appStateMonitor.setActive(true) },
    ],
    expectedText: /^Offline · gegevens van/,
  },
  {
    ...TAB,
    name: 'departuresOffline',
    description: 'Cached cards under the Offline banner',
    steps: DISCONNECT_STEPS,
    expectedText: /^Offline · gegevens van/,
  },
];
