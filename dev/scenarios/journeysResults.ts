import { hasBike } from '../../src/domain/journeys/bike';
import { createJourney } from '../../src/domain/journeys/journey';
import { DEFAULT_TRAVEL_OPTIONS } from '../../src/domain/journeys/travelOptions';
import { HOUR_MS } from '../../src/domain/time/time';
import { ProviderError } from '../../src/services/ProviderError';
import type { FakeServices } from '../fakes/createFakeServices';
import { EMPTY_JOURNEY_PAGE } from '../fakes/travel/planner/planJourney';
import { getSampleLocation } from '../fakes/travel/sampleData';
import { DISCONNECT_STEP } from './commonSteps';
import { createSlowReturnSteps, PARKED_BIKE_OPTIONS } from './commute';
import { COMMUTER } from './commuter';
import { createResultsLink, createSavedJourney } from './journeysData';
import type { Scenario, ScenarioStep } from './Scenario';

export const RESULTS_LINK = createResultsLink('Kerkstraat 1', 'Domplein 9');
export const RESULT_LABEL = /^Vertrek \d\d:\d\d/;
export const PLAN_HOME_FROM_HERE: ScenarioStep[] = [
  { press: 'Thuis' },
  { press: 'Plan je reis' },
];

export const ARRIVE_BY_NOON_STEPS: ScenarioStep[] = [
  { press: /^Datum en tijd/ },
  { press: 'Aankomst' },
  { press: '12 uur' },
  { press: 'Aankomst vandaag om 12:00' },
];
export const LAST_JOURNEY_STEPS: ScenarioStep[] = [
  { press: /^Datum en tijd/ },
  { press: 'Laatste reis' },
  { press: 'Laatste reis vannacht' },
];

export function removeBikeRoutes({ travelProvider }: FakeServices): void {
  const { planJourney } = travelProvider;
  travelProvider.planJourney = async (request, cursor) =>
    hasBike(request.streetModes)
      ? EMPTY_JOURNEY_PAGE
      : planJourney(request, cursor);
}

function serveOvernightJourney({ travelProvider }: FakeServices): void {
  const lastJourney = createSavedJourney(
    'Amsterdam Centraal',
    'Utrecht Centraal',
    '23:55',
  );
  const firstJourney = createSavedJourney(
    'Utrecht Centraal',
    'Woerden',
    '05:00',
    1,
  );
  const journey = createJourney({
    ...lastJourney,
    to: firstJourney.to,
    legs: [...lastJourney.legs, ...firstJourney.legs],
  });
  travelProvider.planJourney = async () => ({
    ...EMPTY_JOURNEY_PAGE,
    journeys: [journey],
  });
}

export const resultsScenarios: Scenario[] = [
  {
    name: 'results',
    description: 'Six journeys with delays and a platform change',
    link: RESULTS_LINK,
    expectedText: RESULT_LABEL,
  },
  {
    name: 'resultsBike',
    description: 'By bike to the station',
    link: RESULTS_LINK,
    steps: [{ press: 'Fiets' }],
    expectedText: /minuten fietsen/,
  },
  {
    name: 'resultsBikeWholeWay',
    description: 'Cycling the whole way competes with the tram',
    link: createResultsLink('Kerkstraat 1', 'Zuidplein 1'),
    steps: [{ press: 'Fiets' }],
    expectedText: /^Hele weg fietsen/,
  },
  {
    name: 'resultsBikeNotFound',
    description: 'Cycling finds nothing, so the journeys walk',
    link: RESULTS_LINK,
    configure: removeBikeRoutes,
    steps: [{ press: 'Fiets' }],
    expectedText: /^Geen reis met de fiets/,
  },
  {
    ...PARKED_BIKE_OPTIONS,
    name: 'resultsParkedBike',
    description: 'Every journey ends at the parked bike',
    steps: [{ waitFor: /^Naar huis, Vertrek/ }, { press: 'Alle reizen' }],
    expectedText: 'Eerder',
  },
  {
    name: 'resultsDisruption',
    description: 'Journeys over a disrupted section',
    link: createResultsLink('Domplein 9', 'Coolsingel 40'),
    expectedText: /^Storing .*Gouda/,
  },
  {
    name: 'resultsNight',
    description: 'The last journey of the night, and the first of the morning',
    link: RESULTS_LINK,
    clockStartTime: '2027-01-09T00:14:00+01:00',
    expectedText: 'Laatste reis vannacht',
  },
  {
    name: 'resultsOvernightWait',
    description: 'The only journey waits for the first train of the morning',
    link: createResultsLink('Amsterdam Centraal', 'Woerden'),
    clockStartTime: '2027-01-08T23:50:00+01:00',
    configure: serveOvernightJourney,
    expectedText: /wachten in de nacht/,
  },
  {
    name: 'resultsLastJourney',
    description: 'The "Laatste reis" shortcut',
    link: RESULTS_LINK,
    steps: LAST_JOURNEY_STEPS,
    expectedText: 'Morgen, za 9 jan',
  },
  {
    name: 'resultsArriveBy',
    description: 'The last journey that is in time is in view',
    link: RESULTS_LINK,
    steps: ARRIVE_BY_NOON_STEPS,
    expectedText: 'Laatste op tijd',
  },
  {
    name: 'resultsTooLate',
    description: 'Later journeys miss the requested arrival',
    link: RESULTS_LINK,
    steps: [
      ...ARRIVE_BY_NOON_STEPS,
      { waitFor: 'Laatste op tijd' },
      { press: 'Later' },
    ],
    expectedText: /te laat$/,
  },
  {
    ...COMMUTER,
    name: 'resultsApproximate',
    description: 'Planned from an approximate position',
    permissions: { location: 'limited' },
    steps: [{ press: 'Werk' }, { press: 'Plan je reis' }],
    expectedText: /^Je locatie is niet precies/,
  },
  {
    name: 'resultsStale',
    description: 'An hour later, while the refresh is pending',
    link: RESULTS_LINK,
    steps: [{ waitFor: RESULT_LABEL }, ...createSlowReturnSteps(HOUR_MS)],
    expectedText: /gegevens van 09:58/i,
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
    expectedText: 'Kies een ander tijdstip',
  },
  {
    name: 'resultsEarlier',
    description: 'An earlier page above the first one',
    link: RESULTS_LINK,
    steps: [{ press: 'Eerder' }],
    expectedText: 'Vertrokken',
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
    steps: [{ waitFor: RESULT_LABEL }, DISCONNECT_STEP, { press: 'Eerder' }],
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
