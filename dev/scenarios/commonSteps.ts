import type { ScenarioStep } from './Scenario';

export const DISCONNECT_STEP: ScenarioStep = {
  run: ({ networkMonitor }) => networkMonitor.setOnline(false),
};

export function createLinkStep(link: string): ScenarioStep {
  return { run: ({ deepLinkService }) => deepLinkService.openLink(link) };
}
