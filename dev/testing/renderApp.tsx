import {
  act,
  renderAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { createDataLayer } from '../../src/data/createDataLayer';
import type { Services } from '../../src/services';
import { DEFAULT_CLOCK_START_TIME } from '../fakes/createFakeClock';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../fakes/createFakeServices';
import { runScenarioSteps } from '../scenarios/runScenarioSteps';
import type { ScenarioStep } from '../scenarios/Scenario';
import { advanceClock, flushUpdates } from './advanceClock';
import { enableFakeTimers, enableRealTimers } from './configureTimers';
import {
  createTestDriver,
  type TestDriver,
  type TestUser,
} from './createTestDriver';

const PHONE_METRICS: Metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export interface RenderAppOptions extends FakeServicesOptions {
  /** Returns the services that the app receives in place of their fakes. */
  overrideServices?: (services: FakeServices) => Partial<Services>;
  /** Real I/O needs real timers. The clock still starts at `clockStartTime`. */
  hasRealTimers?: boolean;
}

export interface RenderedApp {
  services: FakeServices;
  user: TestUser;
  /** Advances the clock and runs the timers that are due. Requires fake timers. */
  advanceClock(durationMs: number): Promise<void>;
  /** Changes the fakes while the app runs, and renders the result. */
  updateServices: TestDriver['updateServices'];
  runSteps(steps: ScenarioStep[]): Promise<void>;
  /** Starts the app again on the same storage, optionally from `link`. */
  restartApp(link?: string): Promise<void>;
}

/** Renders the real App on fake services, and resolves once it has started. */
export async function renderApp(
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  if (options.hasRealTimers) {
    enableRealTimers();
  } else {
    enableFakeTimers(options.clockStartTime ?? DEFAULT_CLOCK_START_TIME);
  }
  const services = createFakeServices(options);
  const user = userEvent.setup();

  async function renderPendingUpdates(): Promise<void> {
    if (!options.hasRealTimers) {
      await flushUpdates();
    }
  }

  async function startApp(): Promise<void> {
    const appServices = {
      ...services,
      ...options.overrideServices?.(services),
    };
    await renderAsync(
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        <App services={appServices} dataLayer={createDataLayer(appServices)} />
      </SafeAreaProvider>,
    );
    await renderPendingUpdates();
  }

  const updateServices: RenderedApp['updateServices'] = async update => {
    await act(async () => update(services));
    await renderPendingUpdates();
  };

  await startApp();
  return {
    services,
    user,
    advanceClock,
    updateServices,
    runSteps: steps =>
      runScenarioSteps(steps, createTestDriver(user, updateServices)),
    async restartApp(link) {
      await screen.unmountAsync();
      services.appStateMonitor.removeAllListeners();
      services.deepLinkService.setInitialUrl(link ?? null);
      await startApp();
    },
  };
}
