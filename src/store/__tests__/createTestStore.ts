import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { createUserDataStore } from '../userDataStore';

/** Returns a store that has started, but not finished, its hydration. */
export function createTestStore(records = {}) {
  const storage = createFakeStorage(records);
  const store = createUserDataStore({ storage, clock: createFakeClock() });
  return {
    storage,
    getState: store.getState,
    actions: store.getState().actions,
  };
}
