import { configure } from '@testing-library/react-native';

const FAKE_WAIT_TIMEOUT_MS = 2000;
const REAL_WAIT_TIMEOUT_MS = 15_000;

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
