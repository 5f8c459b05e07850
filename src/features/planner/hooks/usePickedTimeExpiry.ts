import { useLayoutEffect } from 'react';
import { useExpiryTimer } from '../../../data/hooks/useExpiryTimer';
import { DEPART_NOW } from '../../../domain/planning/planForm';
import { usePlanFormState, useUpdatePlanForm } from '../../../store';

/** Sets the form back to "Nu" when its picked time passes. */
export function usePickedTimeExpiry(): void {
  const updatePlanForm = useUpdatePlanForm();
  const timeExpiresAt = usePlanFormState(state => state.timeExpiresAt);
  const isExpired = useExpiryTimer([timeExpiresAt]) >= timeExpiresAt;

  useLayoutEffect(() => {
    if (isExpired) {
      updatePlanForm(DEPART_NOW);
    }
  }, [isExpired, updatePlanForm]);
}
