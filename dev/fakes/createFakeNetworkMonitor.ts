import type { NetworkMonitor } from '../../src/services';
import { createEmitter } from './createEmitter';

export interface FakeNetworkMonitor extends NetworkMonitor {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor(
  isInitiallyOnline = true,
): FakeNetworkMonitor {
  const emitter = createEmitter<boolean>();
  let isOnline = isInitiallyOnline;
  return {
    addListener(listener) {
      listener(isOnline);
      return emitter.addListener(listener);
    },
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      emitter.emitValue(value);
    },
  };
}
