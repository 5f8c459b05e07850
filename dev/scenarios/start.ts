import { getSampleLocation } from '../fakes/travel/sampleData';
import { createOwnPlace } from '../testing/planFactories';
import { CYCLIST_PLACES } from './commute';
import { COMMUTER } from './commuter';
import { createCommuterDay } from './commuterDay';
import type { Scenario } from './Scenario';

/** The preview runs these at the current time, on the provider of .env if it has one. */
export const startScenarios: Scenario[] = [
  {
    ...COMMUTER,
    userData: {
      ...COMMUTER.userData,
      places: [
        ...CYCLIST_PLACES,
        createOwnPlace('Sportclub', getSampleLocation('NDSM-plein 28')),
      ],
    },
    createDayState: createCommuterDay,
    name: 'commuter',
    description:
      'A regular traveller: at home, at work or out, by the time of day',
    expectedText: 'zometeen',
  },
  {
    name: 'freshInstall',
    description: 'Empty storage; no permission has been requested',
    expectedText: 'zometeen',
  },
];
