import type { AppStateMonitor } from '../../src/services';
import { createEmitter } from './createEmitter';

export interface FakeAppStateMonitor extends AppStateMonitor {
  setActive(isActive: boolean): void;
  /** Simulates the end of the process. */
  removeAllListeners(): void;
}

export function createFakeAppStateMonitor(): FakeAppStateMonitor {
  const emitter = createEmitter<boolean>();
  let isActive = true;
  return {
    isActive: () => isActive,
    addListener: emitter.addListener,
    removeAllListeners: emitter.removeAllListeners,
    setActive(value) {
      isActive = value;
      emitter.emitValue(value);
    },
  };
}
