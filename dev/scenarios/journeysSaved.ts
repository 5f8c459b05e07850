import { ProviderError } from '../../src/services/ProviderError';
import type { FakeServicesOptions } from '../fakes/createFakeServices';
import { COMMUTER } from './commuter';
import {
  createSavedJourney,
  createSavedOptions,
  SAMPLE_JOURNEYS,
} from './journeysData';
import type { Scenario } from './Scenario';
import { injectVehicleDeviation, VEHICLE_INDEXES } from './underWayData';

const {
  underWay,
  imminent,
  missedTransfer,
  cancelled,
  tightTransfer,
  tomorrow,
  yesterday,
  old,
} = SAMPLE_JOURNEYS;
const disruptedJourney = createSavedJourney(
  'Utrecht Centraal',
  'Den Haag Centraal',
  '11:00',
);

/** The refresh of only the second journey fails. */
export const SAVED_WITH_FAILED_ROW: FakeServicesOptions = {
  ...createSavedOptions([imminent, tightTransfer]),
  configure({ travelProvider }) {
    const { refreshJourney } = travelProvider;
    travelProvider.refreshJourney = journey =>
      journey.id === tightTransfer.id
        ? Promise.reject(new ProviderError('server', 'Status 503'))
        : refreshJourney(journey);
  },
};

export const savedScenarios: Scenario[] = [
  {
    ...createSavedOptions([
      underWay,
      disruptedJourney,
      tomorrow,
      yesterday,
      old,
    ]),
    name: 'saved',
    description: 'An active, two upcoming and two ended journeys',
    expectedText: /^Storing Utrecht/,
  },
  {
    ...createSavedOptions([missedTransfer, cancelled, tightTransfer]),
    name: 'savedWithWarnings',
    description: 'A missed transfer, a cancellation and a tight transfer',
    expectedText: 'Sprinter rijdt niet',
  },
  {
    ...createSavedOptions([underWay, imminent]),
    name: 'savedWithDelay',
    description: 'A delayed vehicle between two walks',
    configure: injectVehicleDeviation(VEHICLE_INDEXES.bus, {
      delayMinutes: 12,
    }),
    expectedText: 'Bus 2 +12',
  },
  {
    ...createSavedOptions([imminent, tomorrow]),
    name: 'savedOffline',
    description: 'Guidance from the clock alone',
    isOffline: true,
    expectedText: 'Vertrek over 5 min',
  },
  {
    ...SAVED_WITH_FAILED_ROW,
    name: 'savedWithFailedRow',
    description: 'One journey cannot be refreshed, and only it is marked',
    expectedText: /^Offline · gegevens van/,
  },
  {
    ...createSavedOptions([]),
    name: 'savedEmpty',
    description: 'No saved journey',
    expectedText: 'Nog geen reizen bewaard',
  },
  {
    userData: { ...COMMUTER.userData, savedJourneys: [underWay] },
    name: 'guidanceOnPlan',
    description: 'The next step leads Plan',
    expectedText: 'Nu onderweg',
  },
  {
    userData: { ...COMMUTER.userData, savedJourneys: [imminent] },
    name: 'guidanceOnPlanOffline',
    description: 'The next step from the stored copy',
    isOffline: true,
    expectedText: 'Vertrek over 5 min',
  },
];
