import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { TextInput } from 'react-native';
import { App } from '../../src/App';
import { SECOND_MS } from '../../src/domain/time/time';
import { formatClockTime } from '../../src/i18n/formatTime';
import { runScenarioSteps } from '../scenarios/runScenarioSteps';
import { createBrowserDriver } from './createBrowserDriver';
import type { Preview } from './createPreview';
import { ErrorMessage } from './ErrorMessage';

// BottomSheetTextInput calls this function on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

function subscribeToSeconds(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, SECOND_MS);
  return () => clearInterval(intervalId);
}

/** The app under a status bar. `data-status` tells Playwright when the steps have run. */
export function PhonePage({
  services,
  dataLayer,
  fakeServices,
  steps,
}: Preview): ReactElement {
  const [isRunning, setIsRunning] = useState(true);
  const [error, setError] = useState<unknown>(null);
  const clockText = useSyncExternalStore(subscribeToSeconds, () =>
    formatClockTime(services.clock.getCurrentTime()),
  );
  const hasSampleData = services.travelProvider === fakeServices.travelProvider;

  useEffect(() => {
    runScenarioSteps(steps, createBrowserDriver(fakeServices))
      .catch(setError)
      .finally(() => setIsRunning(false));
  }, [steps, fakeServices]);

  return (
    <>
      <div className="app" data-status={isRunning ? 'running' : 'finished'}>
        <App services={services} dataLayer={dataLayer} />
      </div>
      <div className="status-bar">
        <time>{clockText}</time>
        {hasSampleData && <small>Voorbeeldgegevens</small>}
      </div>
      {error !== null && <ErrorMessage error={error} />}
    </>
  );
}
