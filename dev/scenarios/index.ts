import { boardScenarios } from './boards';
import { commuteScenarios } from './commute';
import { departuresScenarios } from './departures';
import { disruptionsScenarios } from './disruptions';
import { extremeScenarios } from './extremes';
import { detailScenarios } from './journeysDetail';
import { resultsScenarios } from './journeysResults';
import { savedScenarios } from './journeysSaved';
import { underWayScenarios } from './journeysUnderWay';
import { nearbyScenarios } from './nearby';
import { placesScenarios } from './places';
import { plannerScenarios } from './planner';
import type { Scenario } from './Scenario';
import { searchScenarios } from './search';
import { settingsScenarios } from './settings';
import { startScenarios } from './start';
import { tripsScenarios } from './trips';

export const SCENARIO_GROUPS: Record<string, Scenario[]> = {
  Start: startScenarios,
  Planner: plannerScenarios,
  Commute: commuteScenarios,
  Results: resultsScenarios,
  Journeys: detailScenarios,
  Guidance: underWayScenarios,
  Saved: savedScenarios,
  Search: searchScenarios,
  Places: placesScenarios,
  Departures: departuresScenarios,
  Boards: boardScenarios,
  Trips: tripsScenarios,
  Nearby: nearbyScenarios,
  Disruptions: disruptionsScenarios,
  Settings: settingsScenarios,
  Extremes: extremeScenarios,
};

export const SCENARIOS: Scenario[] = Object.values(SCENARIO_GROUPS).flat();
