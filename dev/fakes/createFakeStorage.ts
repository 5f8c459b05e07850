import type { KeyValueStorage } from '../../src/services';

export interface FakeStorage extends KeyValueStorage {
  /** Returns a copy of every stored record. */
  getRecords(): Record<string, string>;
  /** While `isFailing`, setItem and removeItem reject and change nothing. */
  setWritesFailing(isFailing: boolean): void;
}

export function createFakeStorage(
  initialRecords: Record<string, string> = {},
): FakeStorage {
  const records = new Map(Object.entries(initialRecords));
  let areWritesFailing = false;

  function assertWritable(key: string): void {
    if (areWritesFailing) {
      throw new Error(`Simulated write error for key "${key}"`);
    }
  }

  return {
    getItem: async key => records.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, records.get(key) ?? null])),
    getAllKeys: async () => [...records.keys()],
    async setItem(key, value) {
      assertWritable(key);
      records.set(key, value);
    },
    async removeItem(key) {
      assertWritable(key);
      records.delete(key);
    },
    getRecords: () => Object.fromEntries(records),
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
  };
}
