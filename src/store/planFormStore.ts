import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JourneyEnd, JourneySearch } from '../domain/types';

export interface PlanForm extends Omit<JourneySearch, 'from' | 'to'> {
  from: JourneyEnd | null;
  to: JourneyEnd | null;
}

export type PlanFormStore = StoreApi<PlanForm>;

/** The Plan screen's fields, which other screens fill. They are not persisted. */
export function createPlanFormStore(): PlanFormStore {
  return createStore<PlanForm>(() => ({
    from: null,
    to: null,
    time: null,
    arriveBy: false,
    via: null,
  }));
}
