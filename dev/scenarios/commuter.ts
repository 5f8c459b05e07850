import { createStoredStop } from '../../src/domain/places/stop';
import { formatIsoTime, HOUR_MS } from '../../src/domain/time/time';
import type {
  Favourite,
  RecentLocation,
  RecentStop,
} from '../../src/domain/types';
import { DEFAULT_CLOCK_START_TIME } from '../fakes/createFakeClock';
import type { FakeServicesOptions } from '../fakes/createFakeServices';
import { getSampleLocation, getSampleStop } from '../fakes/travel/sampleData';
import { searchLocations } from '../fakes/travel/search';
import { createTestPlace } from '../testing/planFactories';

/** Returns an earlier time for each higher `index`. */
function createUsageTime(index: number): string {
  return formatIsoTime(
    Date.parse(DEFAULT_CLOCK_START_TIME) - (24 + index) * HOUR_MS,
  );
}

const favourites: Favourite[] = [
  'leidseplein',
  'utrecht-centraal',
  'ndsm-werf',
].map((stopId, index) => ({
  ...createStoredStop(getSampleStop(stopId)),
  order: index,
  inWidget: true,
  lineFilter: [],
}));

const recentStops: RecentStop[] = ['amsterdam-zuid', 'beurs', 'neude'].map(
  (stopId, index) => ({
    ...createStoredStop(getSampleStop(stopId)),
    usedAt: createUsageTime(index),
  }),
);

const recentLocations: RecentLocation[] = [
  'Domplein 9',
  'Rotterdam Centraal',
  'Schiphol Airport',
].map((text, index) => ({
  ...searchLocations({ text, scope: 'all' })[0],
  usedAt: createUsageTime(index),
}));

const homeLocation = getSampleLocation('Kerkstraat 1');
const workLocation = getSampleLocation('Zuidplein 1');

/** The device of a regular traveller. Other scenarios and tests spread it. */
export const COMMUTER = {
  permissions: { location: 'granted' },
  userData: {
    favourites,
    recentStops,
    recentLocations,
    places: [
      createTestPlace('home', homeLocation),
      createTestPlace('work', workLocation),
    ],
    recentPlans: [
      {
        from: homeLocation,
        to: getSampleLocation('Rotterdam Centraal'),
        usedAt: createUsageTime(0),
      },
      {
        from: getSampleLocation('Amsterdam Zuid'),
        to: getSampleLocation('Schiphol Airport'),
        usedAt: createUsageTime(1),
      },
    ],
  },
} satisfies FakeServicesOptions;
