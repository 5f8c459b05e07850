import type { Scenario } from './Scenario';

export const nearbyScenarios: Scenario[] = [];
