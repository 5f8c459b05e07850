import type { SharedStore } from '../../src/services';
import { createFakeStorage, type FakeStorage } from './createFakeStorage';

export type FakeSharedStore = SharedStore &
  Pick<FakeStorage, 'getRecords' | 'setWritesFailing'>;

export function createFakeSharedStore(): FakeSharedStore {
  const storage = createFakeStorage();
  return {
    readItem: storage.getItem,
    writeItem: storage.setItem,
    hasWidgets: async () => true,
    getRecords: storage.getRecords,
    setWritesFailing: storage.setWritesFailing,
  };
}
