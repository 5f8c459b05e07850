import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

const FAKE_WAIT_TIMEOUT_MS = 2000;
const REAL_WAIT_TIMEOUT_MS = 15_000;

// The query cache's garbage collection timers outlive a test and would keep Node running.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timeout => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: interval => clearInterval(interval),
});

function setActEnvironment(isEnabled: boolean): void {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: isEnabled });
}

export function enableFakeTimers(startTime: string): void {
  jest.useFakeTimers({
    now: Date.parse(startTime),
    // StatusBar keeps an immediate between tests. Passing a fake one to the real
    // clearImmediate stops all of Node's immediates.
    doNotFake: ['setImmediate', 'clearImmediate'],
  });
  setActEnvironment(true);
  configure({ asyncUtilTimeout: FAKE_WAIT_TIMEOUT_MS });
}

export function enableRealTimers(): void {
  jest.useRealTimers();
  // A network response arrives at any time, so no act() scope can contain its update.
  setActEnvironment(false);
  configure({ asyncUtilTimeout: REAL_WAIT_TIMEOUT_MS });
}
