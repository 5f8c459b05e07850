import type { Place } from '../../src/domain/types';
import { HOUR_MS } from '../../src/domain/time/time';
import { getSampleLocation } from '../fakes/travel/sampleData';
import { createTestPlace } from '../testing/planFactories';
import { createSavedJourney } from './journeysData';
import type { Scenario, ScenarioStep } from './Scenario';

const WORK_LOCATION = getSampleLocation('Oudegracht 158');

/** Cycles to a station in Amsterdam and works in Utrecht. */
export const CYCLIST_PLACES: Place[] = [
  createTestPlace('home', getSampleLocation('Kerkstraat 1'), 'bike'),
  createTestPlace('work', WORK_LOCATION),
];

/** At work at 17:20, after this morning's saved journey by bike and train. */
export const PARKED_BIKE_OPTIONS = {
  clockStartTime: '2027-01-08T17:20:00+01:00',
  position: WORK_LOCATION,
  userData: {
    places: CYCLIST_PLACES,
    savedJourneys: [
      createSavedJourney('Kerkstraat 1', 'Oudegracht 158', '07:50', 0, {
        from: 'bike',
        to: 'walk',
      }),
    ],
  },
};

/** Returns to the app after `durationMs`, while the provider does not answer. */
export function createSlowReturnSteps(durationMs: number): ScenarioStep[] {
  return [
    { run: ({ appStateMonitor }) => appStateMonitor.setActive(false) },
    {
      run({ appStateMonitor, clock, travelProvider }) {
        travelProvider.setResponseMode('pending');
        clock.advanceTime(durationMs);
        appStateMonitor.setActive(true);
      },
    },
  ];
}

const AT_HOME = {
  userData: { places: CYCLIST_PLACES },
  position: CYCLIST_PLACES[0].location,
};

export const commuteScenarios: Scenario[] = [
  {
    ...PARKED_BIKE_OPTIONS,
    name: 'commuteHome',
    description: 'The journey home ends at the parked bike',
    expectedText: /^Je fiets staat bij/,
  },
  {
    ...AT_HOME,
    name: 'commuteNextWorkday',
    description:
      'At home on Friday evening: Monday’s journey, without a countdown',
    clockStartTime: '2027-01-08T21:30:00+01:00',
    expectedText: /^Vertrek ma 11 jan/,
  },
  {
    ...AT_HOME,
    name: 'commuteAtWork',
    description: 'At work in the morning: this afternoon’s journey home',
    position: WORK_LOCATION,
    expectedText: /^Vertrek om 17:/,
  },
  {
    ...AT_HOME,
    name: 'commuteFromPosition',
    description: 'Away from both places, with an approximate position',
    clockStartTime: '2027-01-08T21:30:00+01:00',
    position: { ...getSampleLocation('Coolsingel 40'), accuracyMeters: 1500 },
    expectedText: 'Je locatie is niet precies',
  },
  {
    ...AT_HOME,
    name: 'commuteStale',
    description: 'An earlier plan while its refresh is pending',
    steps: [
      { waitFor: /^Naar werk, Vertrek/ },
      ...createSlowReturnSteps(HOUR_MS / 3),
    ],
    expectedText: /gegevens van 09:58/i,
  },
  {
    ...AT_HOME,
    name: 'commuteLoading',
    description: 'The commute request is pending',
    configure: ({ travelProvider }) =>
      travelProvider.setResponseMode('pending'),
    expectedText: 'Bezig met laden',
  },
  {
    ...AT_HOME,
    name: 'commuteError',
    description: 'The commute request fails',
    configure: ({ travelProvider }) =>
      travelProvider.setResponseMode('failing'),
    expectedText: 'Reistijden laden is niet gelukt.',
  },
];
