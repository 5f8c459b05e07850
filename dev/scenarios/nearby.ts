import { createTabLink } from '../../src/domain/links';
import { DISCONNECT_STEP } from './commonSteps';
import { COMMUTER } from './commuter';
import type { Scenario } from './Scenario';

const TAB = {
  ...COMMUTER,
  link: createTabLink('nearby'),
  position: { lat: 52.3657, lon: 4.8815 },
};
const LOADED_ROW = /^Leidseplein, .* lopen\. Tram/;

export const nearbyScenarios: Scenario[] = [
  {
    ...TAB,
    name: 'nearby',
    description: 'Stops within 1 km on the map and in the list',
    expectedText: LOADED_ROW,
  },
  {
    ...TAB,
    name: 'nearbyExpanded',
    description: 'All directions of the nearest stop',
    steps: [{ press: /^Nog \d+ richtingen, Leidseplein/ }],
    expectedText: /^Minder richtingen/,
  },
  {
    ...TAB,
    name: 'nearbyStation',
    description: 'At a station, with a platform on each train',
    position: { lat: 52.0896, lon: 5.1104 },
    expectedText: /^Utrecht Centraal, .* lopen\. Intercity/,
  },
  {
    ...TAB,
    name: 'nearbyWithoutDepartures',
    description:
      'Offline without a cached response: only the favourites nearby',
    isOffline: true,
    expectedText: 'Vertrektijden niet geladen',
  },
  {
    ...TAB,
    name: 'nearbyApproximate',
    description: 'Only the approximate location is allowed',
    permissions: { location: 'limited' },
    expectedText: 'Zet exacte locatie aan',
  },
  {
    ...TAB,
    name: 'nearbyLocating',
    description: 'Before the first position fix',
    configure: ({ locationService }) => {
      locationService.watchPosition = () => () => {};
    },
    expectedText: 'Locatie bepalen…',
  },
  {
    ...TAB,
    name: 'nearbyLoading',
    description: 'A position without a response',
    configure: services => services.travelProvider.setResponseMode('pending'),
    expectedText: 'Bezig met laden',
  },
  {
    ...TAB,
    name: 'nearbyEmpty',
    description: 'No stop within 1 km',
    position: { lat: 52.42, lon: 4.99 },
    expectedText: 'Geen haltes in de buurt',
  },
  {
    link: TAB.link,
    name: 'nearbyFailed',
    description: 'The request failed and no stop is known',
    configure: services => services.travelProvider.setResponseMode('failing'),
    expectedText: 'Storing bij de reisinformatie',
  },
  {
    ...TAB,
    name: 'nearbyOffline',
    description: 'Known stops under the Offline banner',
    steps: [{ waitFor: LOADED_ROW }, DISCONNECT_STEP],
    expectedText: /^Offline · gegevens van/,
  },
  {
    link: TAB.link,
    name: 'nearbyPromptDismissed',
    description: 'Location was denied, and the system allows another prompt',
    configure: ({ permissionService }) =>
      permissionService.setPromptResult('location', 'requestable'),
    expectedText: 'Locatie toestaan',
  },
  {
    ...TAB,
    name: 'nearbyDenied',
    description: 'Only the system settings can allow location',
    permissions: { location: 'blocked' },
    expectedText: 'Open instellingen',
  },
  {
    ...TAB,
    name: 'nearbyServicesDisabled',
    description: 'Location services are off',
    permissions: { location: 'unavailable' },
    expectedText: 'Je telefoon deelt geen locatie',
  },
  {
    ...TAB,
    name: 'nearbyPositionTimeout',
    description: 'The device finds no position',
    configure: services => services.locationService.setErrorKind('timeout'),
    expectedText: 'Locatie niet gevonden',
  },
];
