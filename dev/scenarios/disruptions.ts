import type { Scenario } from './Scenario';

export const disruptionsScenarios: Scenario[] = [];
