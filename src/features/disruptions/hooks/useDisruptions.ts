import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createDisruptionsQueryOptions } from '../../../data/disruptions/disruptionsQuery';
import type { DisruptionScope } from '../../../services/TravelProvider';
import { mergeDisruptionLists } from '../../../domain/disruptions/disruptionList';
import type { Disruption } from '../../../domain/types';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useLoadState, type LoadState } from '../../../hooks/useLoadState';
import { useServices } from '../../../services';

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
  const query = useQuery({
    ...createDisruptionsQueryOptions(useServices(), scope),
    subscribed: useIsScreenVisible() && isEnabled,
  });
  const loadState = useLoadState(query, query.data?.receivedAt);
  return { disruptions: query.data?.value, loadState };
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
