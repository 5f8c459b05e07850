import { useMemo } from 'react';
import { createDisruptionsQuery } from '../disruptions/disruptionsQuery';
import type { DisruptionScope } from '../../services/TravelProvider';
import { mergeDisruptionLists } from '../../domain/disruptions/disruptionList';
import type { Disruption } from '../../domain/types';
import { useDataLayer } from './DataLayerContext';
import type { LoadState } from './useLoadState';
import { useProviderQuery } from './useProviderQuery';

interface DisruptionList {
  disruptions: Disruption[] | undefined;
  loadState: LoadState;
}

interface DisruptionsState {
  disruptions: Disruption[];
  activeLoadState: LoadState;
  plannedLoadState: LoadState;
}

function useDisruptionList(
  scope: DisruptionScope,
  isEnabled: boolean,
): DisruptionList {
  const { value, loadState } = useProviderQuery({
    ...createDisruptionsQuery(useDataLayer(), scope),
    isEnabled,
  });
  return { disruptions: value, loadState };
}

export function useDisruptions(
  now: number,
  isEnabled: boolean = true,
): DisruptionsState {
  const active = useDisruptionList('active', isEnabled);
  const planned = useDisruptionList('planned', isEnabled);
  const disruptions = useMemo(
    () =>
      mergeDisruptionLists(
        active.disruptions ?? [],
        planned.disruptions ?? [],
        now,
      ),
    [active.disruptions, planned.disruptions, now],
  );
  return {
    disruptions,
    activeLoadState: active.loadState,
    plannedLoadState: planned.loadState,
  };
}
