import { CYCLIST_PLACES } from './commute';
import { COMMUTER } from './commuter';
import type { Scenario } from './Scenario';

/** The preview runs these at the current time, on the provider of .env if it has one. */
export const startScenarios: Scenario[] = [
  {
    ...COMMUTER,
    userData: { ...COMMUTER.userData, places: CYCLIST_PLACES },
    name: 'commuter',
    description: 'Favourites, places and recents; location is granted',
    expectedText: 'zometeen',
  },
  {
    name: 'freshInstall',
    description: 'Empty storage; no permission has been requested',
    expectedText: 'zometeen',
  },
];
