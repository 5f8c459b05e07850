import { COMMUTER } from './commuter';
import type { Scenario, ScenarioStep } from './Scenario';
import { DEFAULT_TRAVEL_OPTIONS } from '../../src/domain/journeys/travelOptions';

/** Opens the destination search and types `text`. */
export function createSearchSteps(text: string): ScenarioStep[] {
  return [{ press: /^Naar,/ }, { type: text, into: 'Zoek een adres of halte' }];
}

/** Adds Gouda as the via stop, starting in the travel options sheet. */
export const ADD_VIA_STEPS: ScenarioStep[] = [
  { press: 'Via een halte of station' },
  { type: 'gouda', into: 'Zoek een halte of station' },
  { press: /^Gouda, Station/ },
];

const LOCATE_STEPS: ScenarioStep[] = [
  { waitFor: 'Plan je reis' },
  { press: 'Huidige locatie' },
];

const formScenarios: Scenario[] = [
  {
    ...COMMUTER,
    name: 'planFilled',
    description: 'Plan with a destination, a picked time and a via stop',
    steps: [
      ...createSearchSteps('domplein 9'),
      { press: /^Domplein 9, Adres/ },
      { press: /^Datum en tijd/ },
      { press: 'Morgen' },
      { waitFor: /^Vertrek morgen/ },
      { press: /^Vertrek morgen/ },
      { waitFor: /^Datum en tijd, morgen/ },
      { press: 'Reisopties' },
      ...ADD_VIA_STEPS,
      { press: 'Toepassen' },
    ],
    expectedText: 'Reisopties, 1 actief',
  },
  {
    ...COMMUTER,
    name: 'planInvalid',
    description: 'Plan submitted without a destination',
    steps: [{ waitFor: 'Van, Huidige locatie' }, { press: 'Plan je reis' }],
    expectedText: 'Kies waar je heen gaat.',
  },
  {
    ...COMMUTER,
    name: 'planOffline',
    description: 'Planning is disabled offline',
    isOffline: true,
    expectedText: /^Je bent offline/,
  },
  {
    name: 'planDateTime',
    description: 'The date and time sheet',
    steps: [{ press: /^Datum en tijd/ }, { press: 'Over 1 uur' }],
    expectedText: 'Wanneer reis je?',
  },
  {
    name: 'planOptions',
    description: 'The travel options sheet with stored choices',
    userData: {
      travelOptions: [
        {
          ...DEFAULT_TRAVEL_OPTIONS,
          excludedModes: ['ferry'],
          extraTransferMinutes: 5,
        },
      ],
    },
    steps: [{ press: 'Reisopties, 2 actief' }],
    expectedText: 'Toepassen',
  },
  {
    ...COMMUTER,
    name: 'planOptionsBike',
    description: 'Near Thuis, the street mode is remembered for that place',
    steps: [
      ...createSearchSteps('domplein 9'),
      { press: /^Domplein 9, Adres/ },
      { press: 'Reisopties' },
      { press: 'Vanaf je locatie, Fiets' },
    ],
    expectedText: 'Onthouden voor Thuis',
  },
  {
    name: 'planOptionsLastMode',
    description: 'The last selected mode cannot be excluded',
    userData: {
      travelOptions: [
        {
          ...DEFAULT_TRAVEL_OPTIONS,
          excludedModes: ['bus', 'tram', 'metro', 'ferry'],
          extraTransferMinutes: 0,
        },
      ],
    },
    steps: [{ press: /^Reisopties/ }, ...ADD_VIA_STEPS, { press: 'Trein' }],
    expectedText: /minstens één/,
  },
];

const currentLocationScenarios: Scenario[] = [
  {
    name: 'planLocationDenied',
    description: 'The location prompt was declined and can be shown again',
    configure: ({ permissionService }) =>
      permissionService.setPromptResult('location', 'requestable'),
    steps: LOCATE_STEPS,
    expectedText: 'Locatie toestaan',
  },
  {
    name: 'planLocationBlocked',
    description: 'Only the system settings can grant location access',
    permissions: { location: 'blocked' },
    steps: LOCATE_STEPS,
    expectedText: 'Open instellingen',
  },
  {
    name: 'planLocationServicesOff',
    description: 'Location services are off on the device',
    permissions: { location: 'unavailable' },
    steps: LOCATE_STEPS,
    expectedText: 'Je telefoon deelt geen locatie',
  },
  {
    name: 'planLocationTimeout',
    description: 'The device finds no position in time',
    configure: ({ locationService }) => locationService.setErrorKind('timeout'),
    steps: LOCATE_STEPS,
    expectedText: 'Locatie niet gevonden',
  },
  {
    name: 'planLocationApproximate',
    description: 'Only the approximate location is granted',
    permissions: { location: 'limited' },
    steps: LOCATE_STEPS,
    expectedText: /^Je locatie is niet precies/,
  },
];

export const plannerScenarios: Scenario[] = [
  ...formScenarios,
  ...currentLocationScenarios,
];
