import type { UseQueryOptions } from '@tanstack/react-query';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/time';
import type { Disruption } from '../../domain/types';
import {
  addTimestamp,
  type QueryServices,
  type Timestamped,
} from '../timestamped';
import type { DisruptionScope } from '../../services/TravelProvider';

// The planned list is about 25 times the size of the active list and rarely changes.
const REFETCH_INTERVALS_MS: Record<DisruptionScope, number> = {
  active: 2 * MINUTE_MS,
  planned: 6 * HOUR_MS,
};

export function createDisruptionsQueryOptions(
  { travelProvider, clock }: QueryServices,
  scope: DisruptionScope,
): UseQueryOptions<Timestamped<Disruption[]>> {
  return {
    queryKey: ['disruptions', scope],
    queryFn: ({ signal }) =>
      addTimestamp(travelProvider.getDisruptions(scope, signal), clock),
    staleTime: REFETCH_INTERVALS_MS[scope],
    refetchInterval: REFETCH_INTERVALS_MS[scope],
    meta: { isPersisted: true },
  };
}
