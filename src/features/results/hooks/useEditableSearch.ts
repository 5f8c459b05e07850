import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { showToast } from '../../../components/ui';
import {
  applyFormChanges,
  DEPART_NOW,
  getPickedTimeExpiry,
  swapEnds,
} from '../../../domain/planning/planForm';
import { validatePlan } from '../../../domain/planning/planValidation';
import type { PlanForm } from '../../../domain/types';
import { i18n } from '../../../i18n/i18n';
import { useServices } from '../../../services';
import { usePlanFormStore } from '../../../store';
import type { JourneyEndField, ScreenProps } from '../../../types/navigation';
import { useAddRecentPlan } from '../../planner';

interface EditableSearch {
  changeSearch: (changes: Partial<PlanForm>) => void;
  swapSearchEnds: () => void;
  editEnd: (field: JourneyEndField) => void;
}

/** Changes the search of Results in place. The plan form follows, for the way back. */
export function useEditableSearch({
  navigation,
  route: { params: search },
}: ScreenProps<'Results'>): EditableSearch {
  const { clock } = useServices();
  const planFormStore = usePlanFormStore();
  const { updateForm } = planFormStore.getState();
  const addRecentPlan = useAddRecentPlan();
  const editedFieldRef = useRef<JourneyEndField | null>(null);
  const timeExpiresAt = useMemo(
    () => getPickedTimeExpiry(search.time, clock.getCurrentTime()),
    [clock, search.time],
  );

  /** The list keeps a picked time that has passed, but a new search starts now. */
  function getCurrentSearch(): PlanForm {
    return clock.getCurrentTime() >= timeExpiresAt
      ? { ...search, ...DEPART_NOW }
      : search;
  }

  function changeSearch(changes: Partial<PlanForm>): void {
    const validation = validatePlan(
      applyFormChanges(getCurrentSearch(), changes),
      clock.getCurrentTime(),
    );
    if (validation.search) {
      navigation.replaceParams(validation.search);
      addRecentPlan(validation.search);
    } else {
      showToast({
        message: i18n.t(`planner.error.${validation.errorKind}`),
        severity: 'warning',
      });
    }
    updateForm(validation.search ?? getCurrentSearch());
  }

  // The location search returns its result through the plan form.
  const applyEditedEnd = useEffectEvent((form: PlanForm) => {
    const field = editedFieldRef.current;
    editedFieldRef.current = null;
    if (field !== null) {
      changeSearch({ [field]: form[field] });
    }
  });
  useEffect(
    () => planFormStore.subscribe(({ form }) => applyEditedEnd(form)),
    [planFormStore],
  );
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        editedFieldRef.current = null;
      }),
    [navigation],
  );

  return {
    changeSearch,
    swapSearchEnds: () => changeSearch(swapEnds(getCurrentSearch())),
    editEnd(field) {
      editedFieldRef.current = null;
      updateForm(getCurrentSearch());
      editedFieldRef.current = field;
      navigation.navigate('LocationSearch', { field });
    },
  };
}
