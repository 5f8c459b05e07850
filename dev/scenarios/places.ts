import type { Scenario } from './Scenario';

export const placesScenarios: Scenario[] = [];
