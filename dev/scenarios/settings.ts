import type { Scenario } from './Scenario';

export const settingsScenarios: Scenario[] = [];
