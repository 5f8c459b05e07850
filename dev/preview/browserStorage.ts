// Keeps the fake storage of each scenario in localStorage, so that it survives a reload.
import type { KeyValueStorage } from '../../src/services';
import type { FakeStorage } from '../fakes/createFakeStorage';
import type { Scenario } from '../scenarios/Scenario';

function getStorageKey(scenario: Scenario): string {
  return `zometeen-preview:${scenario.name}`;
}

export function readSavedRecords(
  scenario: Scenario,
): Record<string, string> | null {
  return JSON.parse(localStorage.getItem(getStorageKey(scenario)) ?? 'null');
}

export function clearSavedRecords(scenario: Scenario): void {
  localStorage.removeItem(getStorageKey(scenario));
}

export function createPersistentStorage(
  storage: FakeStorage,
  scenario: Scenario,
): KeyValueStorage {
  function saveRecords(): void {
    localStorage.setItem(
      getStorageKey(scenario),
      JSON.stringify(storage.getRecords()),
    );
  }

  return {
    ...storage,
    setItem: (key, value) => storage.setItem(key, value).then(saveRecords),
    removeItem: key => storage.removeItem(key).then(saveRecords),
  };
}
