import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  applyLegUpdate,
  type LegUpdates,
} from '../../domain/journeys/legUpdates';

interface LegUpdateState {
  updates: LegUpdates;
  /**
   * Call it before a request, and pass the response to the returned function.
   * A response does not replace that of a later request, whatever the clock says.
   */
  startRequest(): (response: LegUpdates) => void;
}

export type LegUpdateStore = StoreApi<LegUpdateState>;

/** The latest real-time data of each transit leg, for every journey that contains it. */
export function createLegUpdateStore(): LegUpdateStore {
  const requestIndexes = new Map<string, number>();
  let requestCount = 0;

  return createStore<LegUpdateState>((setState, getState) => ({
    updates: new Map(),
    startRequest() {
      const requestIndex = requestCount++;
      return response => {
        const updates = new Map(getState().updates);
        response.forEach((update, legKey) => {
          if (requestIndex >= (requestIndexes.get(legKey) ?? 0)) {
            requestIndexes.set(legKey, requestIndex);
            const previousUpdate = updates.get(legKey) ?? update;
            updates.set(legKey, applyLegUpdate(previousUpdate, update));
          }
        });
        setState({ updates });
      };
    },
  }));
}
