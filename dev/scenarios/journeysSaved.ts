import { COMMUTER } from './commuter';
import {
  createSavedJourney,
  createSavedOptions,
  SAMPLE_JOURNEYS,
} from './journeysData';
import type { Scenario } from './Scenario';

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
const disrupted = createSavedJourney(
  'Utrecht Centraal',
  'Den Haag Centraal',
  '11:00',
);

export const savedScenarios: Scenario[] = [
  {
    ...createSavedOptions([underWay, disrupted, tomorrow, yesterday, old]),
    name: 'saved',
    description: 'An active, two upcoming and two past journeys',
    expectedText: 'Storing op je route',
  },
  {
    ...createSavedOptions([missedTransfer, cancelled, tightTransfer]),
    name: 'savedWithWarnings',
    description: 'A missed transfer, a cancellation and a tight transfer',
    expectedText: 'Sprinter rijdt niet',
  },
  {
    ...createSavedOptions([imminent, tomorrow]),
    name: 'savedOffline',
    description: 'Guidance from the clock alone',
    isOffline: true,
    expectedText: 'Vertrek over 5 min',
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
    description: 'The next step and the commute on Plan',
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
