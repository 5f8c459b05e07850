import { ProviderError } from '../../src/services/ProviderError';
import { getSampleLocation } from '../fakes/travel/sampleData';
import { COMMUTER } from './commuter';
import { createResultsLink } from './journeysData';
import type { Scenario, ScenarioStep } from './Scenario';
import { DEFAULT_TRAVEL_OPTIONS } from '../../src/domain/journeys/travelOptions';

export const RESULTS_LINK = createResultsLink('Kerkstraat 1', 'Domplein 9');
export const RESULT_LABEL = /^Vertrek \d\d:\d\d/;
/** With location permission, the form starts from the current location. */
export const PLAN_HOME_FROM_HERE: ScenarioStep[] = [
  { press: 'Thuis' },
  { press: 'Plan je reis' },
];

export const resultsScenarios: Scenario[] = [
  {
    name: 'results',
    description: 'Six journeys with delays and a platform change',
    link: RESULTS_LINK,
    expectedText: RESULT_LABEL,
  },
  {
    name: 'resultsManyLegs',
    description: 'Journeys with up to eight legs',
    link: createResultsLink('Kinkerstraat 150', 'Padualaan 101'),
    expectedText: RESULT_LABEL,
  },
  {
    name: 'resultsOutsideTimetable',
    description: 'A day for which the provider has no timetable',
    link: RESULTS_LINK,
    configure: ({ travelProvider }) => {
      travelProvider.planJourney = ({ dateTime }) =>
        Promise.reject(
          new ProviderError('outsideTimetable', `No timetable for ${dateTime}`),
        );
    },
    expectedText: 'Reis aanpassen',
  },
  {
    name: 'resultsEarlier',
    description: 'An earlier page above the first one',
    link: RESULTS_LINK,
    steps: [{ press: 'Eerder' }],
    expectedText: /vertrokken/,
  },
  {
    name: 'resultsWalkOnly',
    description: 'A destination within walking distance',
    link: createResultsLink('Kerkstraat 1', 'Kerkstraat 40'),
    expectedText: /lopen/,
  },
  {
    name: 'resultsLoading',
    description: 'The plan request is pending',
    link: RESULTS_LINK,
    configure: ({ travelProvider }) =>
      travelProvider.setResponseMode('pending'),
    expectedText: 'Bezig met laden',
  },
  {
    name: 'resultsEmpty',
    description: 'The provider finds no journey',
    link: RESULTS_LINK,
    configure: ({ travelProvider }) => travelProvider.setResponseMode('empty'),
    expectedText: 'Geen reis gevonden',
  },
  {
    name: 'resultsEmptyByOptions',
    description: 'The travel options exclude every journey',
    link: RESULTS_LINK,
    userData: {
      travelOptions: [
        {
          ...DEFAULT_TRAVEL_OPTIONS,
          excludedModes: ['train'],
          extraTransferMinutes: 0,
        },
      ],
    },
    expectedText: 'Zoek zonder reisopties',
  },
  {
    name: 'resultsTimeout',
    description: 'The plan request times out',
    link: RESULTS_LINK,
    configure: ({ travelProvider }) =>
      travelProvider.setResponseMode('timeout'),
    expectedText: 'Opnieuw proberen',
  },
  {
    name: 'resultsPageError',
    description: 'The connection is lost before a further page',
    link: RESULTS_LINK,
    steps: [
      { waitFor: RESULT_LABEL },
      { run: ({ networkMonitor }) => networkMonitor.setOnline(false) },
      { press: 'Eerder' },
    ],
    expectedText: 'Eerdere reizen laden is niet gelukt',
  },
  {
    name: 'resultsOffline',
    description: 'Planning without a connection',
    link: RESULTS_LINK,
    isOffline: true,
    expectedText: 'Plannen kan niet offline',
  },
  {
    ...COMMUTER,
    name: 'resultsSameEnds',
    description: 'The current location turns out to be the destination',
    position: getSampleLocation('Kerkstraat 1'),
    steps: PLAN_HOME_FROM_HERE,
    expectedText: 'Je bent er al',
  },
  {
    ...COMMUTER,
    name: 'resultsNoPosition',
    description: 'The device finds no position in time',
    configure: ({ locationService }) => locationService.setErrorKind('timeout'),
    steps: PLAN_HOME_FROM_HERE,
    expectedText: 'Locatie niet gevonden',
  },
];
