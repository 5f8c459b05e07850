import { createHttpTravelProvider } from '../../src/api/createHttpTravelProvider';
import { createDataLayer } from '../../src/data/createDataLayer';
import type { DataLayer } from '../../src/data/DataLayer';
import { formatIsoTime } from '../../src/domain/time/time';
import { parseProviderConfig } from '../../src/platform/parseProviderConfig';
import type { Services } from '../../src/services';
import { DEFAULT_CLOCK_START_TIME } from '../fakes/createFakeClock';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../fakes/createFakeServices';
import type { ScenarioStep } from '../scenarios/Scenario';
import { startScenarios } from '../scenarios/start';
import { createPersistentStorage, readSavedRecords } from './browserStorage';
import { getProviderVariables } from './getProviderVariables';
import type { PreviewParameters } from './parsePreviewParameters';

export interface Preview {
  /** The services that the app receives. */
  services: Services;
  dataLayer: DataLayer;
  fakeServices: FakeServices;
  steps: ScenarioStep[];
}

function applyParameters(
  { scenario, clockStartTime, position, link }: PreviewParameters,
  hasSampleData: boolean,
): FakeServicesOptions {
  const defaultStartTime = startScenarios.includes(scenario)
    ? formatIsoTime(Date.now())
    : DEFAULT_CLOCK_START_TIME;
  const startTime =
    clockStartTime ?? scenario.clockStartTime ?? defaultStartTime;
  // A real provider could not refresh a sample journey.
  const dayState =
    hasSampleData && scenario.createDayState?.(Date.parse(startTime));
  return {
    ...scenario,
    clockStartTime: startTime,
    link: link ?? scenario.link,
    ...(dayState && {
      position: dayState.position,
      userData: { ...scenario.userData, savedJourneys: dayState.savedJourneys },
    }),
    ...(position && {
      position,
      permissions: { ...scenario.permissions, location: 'granted' },
    }),
  };
}

function addBrowserListeners({
  networkMonitor,
  appStateMonitor,
}: FakeServices): void {
  if (!navigator.onLine) {
    networkMonitor.setOnline(false);
  }
  addEventListener('online', () => networkMonitor.setOnline(true));
  addEventListener('offline', () => networkMonitor.setOnline(false));
  document.addEventListener('visibilitychange', () =>
    appStateMonitor.setActive(!document.hidden),
  );
}

export function createPreview(parameters: PreviewParameters): Preview {
  const { scenario, link } = parameters;
  // Steps start from the scenario's own screen and depend on its initial data.
  const steps = link === undefined ? (scenario.steps ?? []) : [];
  const savedRecords = steps.length === 0 ? readSavedRecords(scenario) : null;
  const variables = getProviderVariables(parameters);
  const fakeServices = createFakeServices({
    ...applyParameters(parameters, variables === null),
    ...(savedRecords && { userData: {}, storageRecords: savedRecords }),
  });
  addBrowserListeners(fakeServices);

  const { DATA_SOURCES_URL } = import.meta.env;
  const services: Services = {
    ...fakeServices,
    ...(DATA_SOURCES_URL && {
      appInfo: { ...fakeServices.appInfo, dataSourcesUrl: DATA_SOURCES_URL },
    }),
    ...(variables && {
      travelProvider: createHttpTravelProvider(
        parseProviderConfig(variables, null),
        fakeServices.clock,
      ),
    }),
    shareService: { shareText: async text => alert(text) },
    storage: createPersistentStorage(fakeServices.storage, scenario),
  };
  return {
    services,
    dataLayer: createDataLayer(services),
    fakeServices,
    steps,
  };
}
