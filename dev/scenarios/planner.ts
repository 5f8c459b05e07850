import type { Scenario } from './Scenario';

export const plannerScenarios: Scenario[] = [];
