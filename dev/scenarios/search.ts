import { MAX_SEARCH_TEXT_LENGTH } from '../../src/domain/limits';
import type { ResponseMode } from '../fakes/travel/createFakeTravelProvider';
import { COMMUTER } from './commuter';
import { createSearchSteps } from './planner';
import type { Scenario, ScenarioStep } from './Scenario';

export const OPEN_MAP_STEPS: ScenarioStep[] = [
  { press: /^Naar,/ },
  { press: 'Kies op de kaart' },
];

function createResponseModeStep(mode: ResponseMode): ScenarioStep {
  return { run: ({ travelProvider }) => travelProvider.setResponseMode(mode) };
}

export const searchScenarios: Scenario[] = [
  {
    ...COMMUTER,
    name: 'searchStart',
    description: 'Location search with shortcuts, recents and favourites',
    steps: [{ press: /^Naar,/ }],
    expectedText: 'Recent',
  },
  {
    name: 'searchFirstUse',
    description: 'Location search without stored locations',
    steps: [{ press: /^Van,/ }],
    expectedText: /^Typ een adres/,
  },
  {
    ...COMMUTER,
    name: 'searchResults',
    description: 'Stored locations followed by the provider’s results',
    steps: createSearchSteps('utrecht dom'),
    expectedText: 'Domtoren',
  },
  {
    ...COMMUTER,
    name: 'searchMap',
    description: 'A point on the map, named after its nearest address',
    steps: OPEN_MAP_STEPS,
    expectedText: /^Bij Kerkstraat 1/,
  },
  {
    name: 'searchMapFirstUse',
    description: 'The map without a known position',
    steps: OPEN_MAP_STEPS,
    expectedText: 'Kies een punt',
  },
  {
    name: 'searchStationCode',
    description: 'A station is found by its code',
    steps: createSearchSteps('rtd'),
    expectedText: 'Rotterdam Centraal',
  },
  {
    name: 'searchBranches',
    description: 'Branches of one shop are distinguished by their street',
    steps: createSearchSteps('hema'),
    expectedText: 'HEMA, Plek, Amsterdam, Kinkerstraat',
  },
  {
    name: 'searchCorrected',
    description: 'A corrected text shows its own stations and progress',
    steps: [
      ...createSearchSteps('utrecht do'),
      { waitFor: 'Domtoren' },
      createResponseModeStep('pending'),
      { type: 'amsterdam', into: 'Zoek een adres of halte' },
    ],
    expectedText: 'Bezig met laden',
  },
  {
    name: 'searchLoading',
    description: 'The first response has not arrived',
    steps: [createResponseModeStep('pending'), ...createSearchSteps('utrecht')],
    expectedText: 'Bezig met laden',
  },
  {
    name: 'searchTwoCharacters',
    description: 'Two characters without a match',
    steps: createSearchSteps('qx'),
    expectedText: 'Typ nog even door',
  },
  {
    name: 'searchPostcode',
    description: 'A postcode without street and town',
    steps: createSearchSteps('2741 jv 12'),
    expectedText: 'Zoek op straat en plaats',
  },
  {
    name: 'searchNoResults',
    description: 'Text without a match',
    steps: createSearchSteps('qqqqxxxx'),
    expectedText: 'Niets gevonden',
  },
  {
    name: 'searchTooLong',
    description: 'Text longer than MAX_SEARCH_TEXT_LENGTH',
    steps: createSearchSteps('a'.repeat(MAX_SEARCH_TEXT_LENGTH + 1)),
    expectedText: 'Je zoektekst is te lang',
  },
  {
    name: 'searchTimeout',
    description: 'The search request times out',
    steps: [createResponseModeStep('timeout'), ...createSearchSteps('utrecht')],
    expectedText: 'Het duurt te lang',
  },
  {
    ...COMMUTER,
    name: 'searchOffline',
    description: 'Offline, stored locations are still found',
    isOffline: true,
    steps: createSearchSteps('centraal'),
    expectedText: /^Utrecht Centraal.*favoriet$/,
  },
];
