import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { PlanForm } from '../domain/types';
import type { PlanFormState, PlanFormStore } from './planFormStore';
import type {
  UserDataActions,
  UserDataState,
  UserDataStore,
} from './userDataStore';

export interface Stores {
  userDataStore: UserDataStore;
  planFormStore: PlanFormStore;
}

export const StoresContext = createContext<Stores | null>(null);

function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (stores === null) {
    throw new Error('useStores requires a StoresContext ancestor');
  }
  return stores;
}

export function useUserData<Selection>(
  selector: (state: UserDataState) => Selection,
): Selection {
  return useStore(useStores().userDataStore, selector);
}

export function useUserDataActions(): UserDataActions {
  return useUserData(state => state.actions);
}

export function usePlanFormStore(): PlanFormStore {
  return useStores().planFormStore;
}

export function usePlanFormState<Selection>(
  selector: (state: PlanFormState) => Selection,
): Selection {
  return useStore(usePlanFormStore(), selector);
}

export function usePlanForm(): PlanForm {
  return usePlanFormState(state => state.form);
}

export function useUpdatePlanForm(): PlanFormState['updateForm'] {
  return usePlanFormState(state => state.updateForm);
}
