import { COMMUTER } from './commuter';
import { FULL_FAVOURITES } from './departures';
import type { Scenario, ScenarioStep } from './Scenario';

const SETTINGS_STEPS: ScenarioStep[] = [{ press: 'Instellingen' }];
const ATTRIBUTION_STEPS = [...SETTINGS_STEPS, { press: 'Bronvermelding' }];

export const settingsScenarios: Scenario[] = [
  {
    ...COMMUTER,
    name: 'settings',
    description: 'Places, widget favourites and data',
    steps: SETTINGS_STEPS,
    expectedText: 'Haltes in widgets',
  },
  {
    name: 'settingsFreshInstall',
    description: 'No places, favourites or recents',
    steps: SETTINGS_STEPS,
    expectedText: 'Nog geen favorieten',
  },
  {
    name: 'settingsDefaultWidgetStop',
    description: 'No favourite is chosen, so the widgets show the first',
    userData: {
      favourites: FULL_FAVOURITES.slice(0, 2).map(favourite => ({
        ...favourite,
        inWidget: false,
      })),
    },
    steps: SETTINGS_STEPS,
    expectedText: /^Zolang je geen halte kiest/,
  },
  {
    name: 'settingsWidgetLimit',
    description: 'A fourth widget favourite is rejected',
    userData: { favourites: FULL_FAVOURITES },
    steps: [...SETTINGS_STEPS, { press: /^Amsterdam Sloterdijk in widgets/ }],
    expectedText: /^Er passen 3 haltes/,
  },
  {
    name: 'attribution',
    description: 'Data credits and licences',
    configure: ({ appInfo }) => {
      appInfo.dataSourcesUrl = 'https://provider.example/sources';
    },
    steps: ATTRIBUTION_STEPS,
    expectedText: 'Alle bronnen van de aanbieder',
  },
  {
    name: 'attributionLicense',
    description: 'The text of the font licence',
    steps: [...ATTRIBUTION_STEPS, { press: /^SIL Open Font License/ }],
    expectedText: 'PREAMBLE',
  },
];
