import type { Unsubscribe } from '../../src/services';

export interface Emitter<Value> {
  addListener(listener: (value: Value) => void): Unsubscribe;
  emitValue(value: Value): void;
  getListenerCount(): number;
  removeAllListeners(): void;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitValue: value => [...listeners].forEach(listener => listener(value)),
    getListenerCount: () => listeners.size,
    removeAllListeners: () => listeners.clear(),
  };
}
