import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  applyFormChanges,
  CURRENT_LOCATION,
  DEPART_NOW,
  getPickedTimeExpiry,
} from '../domain/planning/planForm';
import type { PlanForm, StopReference } from '../domain/types';
import type { Clock } from '../services/device';

export interface PlanFormState {
  form: PlanForm;
  /** When the picked time becomes "Nu". */
  timeExpiresAt: number;
  /** The via stop in the open options sheet, which the location search fills. */
  draftVia: StopReference | null;
  /** Also resets an expired time. Returns the new form. */
  updateForm: (changes: Partial<PlanForm>) => PlanForm;
  setDraftVia: (via: StopReference | null) => void;
}

export type PlanFormStore = StoreApi<PlanFormState>;

/** The Plan screen's fields, which other screens fill. They are not persisted. */
export function createPlanFormStore(clock: Clock): PlanFormStore {
  return createStore<PlanFormState>((setState, getState) => ({
    form: {
      from: CURRENT_LOCATION,
      to: null,
      via: null,
      streetModes: {},
      ...DEPART_NOW,
    },
    timeExpiresAt: Infinity,
    draftVia: null,
    updateForm(changes) {
      const now = clock.getCurrentTime();
      const previousState = getState();
      const currentChanges =
        now >= previousState.timeExpiresAt
          ? { ...DEPART_NOW, ...changes }
          : changes;
      const form = applyFormChanges(previousState.form, currentChanges);
      const timeExpiresAt =
        'time' in currentChanges
          ? getPickedTimeExpiry(form.time, now)
          : previousState.timeExpiresAt;
      setState({ form, timeExpiresAt });
      return form;
    },
    setDraftVia: draftVia => setState({ draftVia }),
  }));
}
