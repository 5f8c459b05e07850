import type { Scenario } from './Scenario';

export const tripsScenarios: Scenario[] = [];
