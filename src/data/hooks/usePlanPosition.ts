import { usePermission } from '../../hooks/usePermission';
import { isPermissionGranted } from '../../services/isPermissionGranted';
import { createPositionQuery, type PlanPosition } from '../plans/positionQuery';
import { useDataLayer } from './DataLayerContext';
import { useProviderQueries } from './useProviderQuery';

interface PlanPositionState {
  /** The last known position; null without one or without permission. */
  position: PlanPosition | null;
  /** True until `position` is current. */
  isLocating: boolean;
}

export function usePlanPosition(isEnabled: boolean): PlanPositionState {
  const { status } = usePermission('location');
  const isGranted = isPermissionGranted(status);
  const [{ value, dataState }] = useProviderQueries([
    {
      ...createPositionQuery(useDataLayer()),
      isEnabled: isEnabled && isGranted,
    },
  ]);
  if (status !== null && !isGranted) {
    return { position: null, isLocating: false };
  }
  return {
    position: value?.position ?? null,
    isLocating: dataState.status === 'loading' || dataState.status === 'stale',
  };
}
