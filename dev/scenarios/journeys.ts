import { commuteScenarios } from './commute';
import { detailScenarios } from './journeysDetail';
import { resultsScenarios } from './journeysResults';
import { savedScenarios } from './journeysSaved';
import { underWayScenarios } from './journeysUnderWay';
import type { Scenario } from './Scenario';

export const journeysScenarios: Scenario[] = [
  ...commuteScenarios,
  ...resultsScenarios,
  ...detailScenarios,
  ...underWayScenarios,
  ...savedScenarios,
];
