import type { Scenario } from './Scenario';

export const departuresScenarios: Scenario[] = [];
