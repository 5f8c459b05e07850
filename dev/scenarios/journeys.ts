import type { Scenario } from './Scenario';

export const journeysScenarios: Scenario[] = [];
