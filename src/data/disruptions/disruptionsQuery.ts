import { HOUR_MS, MINUTE_MS } from '../../domain/time/time';
import type { DisruptionList } from '../../domain/types';
import type { DisruptionScope } from '../../services/TravelProvider';
import type { DataLayer } from '../DataLayer';
import type { ProviderQuery } from '../providerQuery';
import { disruptionListSchema } from './disruptionListSchema';

// The planned list is about 25 times the size of the active list and rarely changes.
const REFRESH_INTERVALS_MS: Record<DisruptionScope, number> = {
  active: 2 * MINUTE_MS,
  planned: 12 * HOUR_MS,
};

export function createDisruptionsQuery(
  { services }: DataLayer,
  scope: DisruptionScope,
): ProviderQuery<DisruptionList> {
  return {
    key: ['disruptions', scope],
    loadValue: () => services.travelProvider.getDisruptions(scope),
    refreshIntervalMs: REFRESH_INTERVALS_MS[scope],
    isPolled: true,
    cachePolicy: { schema: disruptionListSchema, maxCount: 2 },
  };
}
