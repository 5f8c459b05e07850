import { useMemo } from 'react';
import { mergeDisruptionLists } from '../../domain/disruptions/disruptionList';
import type { Disruption } from '../../domain/types';
import { hasData } from '../dataState';
import { createDisruptionsQuery } from '../disruptions/disruptionsQuery';
import { useDataLayer } from './DataLayerContext';
import { useLoadState, type LoadState } from './useLoadState';
import { useProviderQueries } from './useProviderQuery';

interface DisruptionsState {
  /** The active entries and the planned works. */
  disruptions: Disruption[];
  /** False when a row of the active list was invalid. */
  isComplete: boolean;
  /** The state of the active list. Its refresh also loads the planned works. */
  loadState: LoadState;
  plannedLoadState: LoadState;
}

export function useDisruptions(isEnabled: boolean = true): DisruptionsState {
  const dataLayer = useDataLayer();
  const activeQuery = createDisruptionsQuery(dataLayer, 'active');
  const plannedQuery = createDisruptionsQuery(dataLayer, 'planned');
  const [active, planned] = useProviderQueries([
    { ...activeQuery, isEnabled },
    { ...plannedQuery, isEnabled },
  ]);
  const activeListTime = hasData(active.dataState)
    ? active.dataState.updatedAt
    : -Infinity;
  const disruptions = useMemo(
    () =>
      mergeDisruptionLists(
        active.value?.disruptions ?? [],
        planned.value?.disruptions ?? [],
        activeListTime,
      ),
    [active.value, planned.value, activeListTime],
  );
  return {
    disruptions,
    isComplete: active.value?.isComplete ?? false,
    loadState: useLoadState(active.dataState, [
      activeQuery.key,
      plannedQuery.key,
    ]),
    plannedLoadState: useLoadState(planned.dataState, [plannedQuery.key]),
  };
}
