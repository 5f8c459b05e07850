import { commuteScenarios } from './commute';
import { detailScenarios } from './journeysDetail';
import { resultsScenarios } from './journeysResults';
import { savedScenarios } from './journeysSaved';
import type { Scenario } from './Scenario';

export const journeysScenarios: Scenario[] = [
  ...commuteScenarios,
  ...resultsScenarios,
  ...detailScenarios,
  ...savedScenarios,
];
