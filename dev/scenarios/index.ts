import { boardScenarios } from './boards';
import { departuresScenarios } from './departures';
import { disruptionsScenarios } from './disruptions';
import { extremeScenarios } from './extremes';
import { journeysScenarios } from './journeys';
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
  Search: searchScenarios,
  Places: placesScenarios,
  Journeys: journeysScenarios,
  Departures: departuresScenarios,
  Boards: boardScenarios,
  Trips: tripsScenarios,
  Nearby: nearbyScenarios,
  Disruptions: disruptionsScenarios,
  Settings: settingsScenarios,
  Extremes: extremeScenarios,
};

export const SCENARIOS: Scenario[] = Object.values(SCENARIO_GROUPS).flat();
