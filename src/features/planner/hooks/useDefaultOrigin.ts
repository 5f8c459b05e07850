import { useEffect, useEffectEvent } from 'react';
import { usePermission } from '../../../hooks/usePermission';
import { isPermissionGranted } from '../../../services/isPermissionGranted';
import { usePlanForm, useUpdatePlanForm } from '../../../store';

/** Starts an empty From as the current location when the permission already exists. */
export function useDefaultOrigin(): void {
  const { status } = usePermission('location');
  const { from, to } = usePlanForm();
  const updatePlanForm = useUpdatePlanForm();
  const isStatusKnown = status !== null;

  const applyDefaultOrigin = useEffectEvent(() => {
    if (
      isPermissionGranted(status) &&
      from === null &&
      to?.type !== 'currentLocation'
    ) {
      updatePlanForm({ from: { type: 'currentLocation' } });
    }
  });

  useEffect(() => {
    if (isStatusKnown) {
      applyDefaultOrigin();
    }
  }, [isStatusKnown]);
}
