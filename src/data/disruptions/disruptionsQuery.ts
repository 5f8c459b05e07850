import { z } from 'zod/v3';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/time';
import type { Disruption } from '../../domain/types';
import type { DisruptionScope } from '../../services/TravelProvider';
import { isoTimeSchema } from '../../store/persistence/commonSchemas';
import type { DataLayer } from '../DataLayer';
import type { ProviderQuery } from '../providerQuery';

// The planned list is about 25 times the size of the active list and rarely changes.
const REFRESH_INTERVALS_MS: Record<DisruptionScope, number> = {
  active: 2 * MINUTE_MS,
  planned: 6 * HOUR_MS,
};

const disruptionsSchema = z.array(
  z.object({
    id: z.string(),
    type: z.enum(['disruption', 'works']),
    title: z.string(),
    section: z.string(),
    start: isoTimeSchema.nullable(),
    end: isoTimeSchema.nullable(),
    text: z.string(),
    isAnnouncement: z.boolean(),
    stationNames: z.array(z.string()),
    alternativeTransport: z.string().nullable(),
    additionalTravelTime: z.string().nullable(),
    advices: z.array(z.string()),
  }),
);

export function createDisruptionsQuery(
  { services }: DataLayer,
  scope: DisruptionScope,
): ProviderQuery<Disruption[]> {
  return {
    key: ['disruptions', scope],
    loadValue: () => services.travelProvider.getDisruptions(scope),
    refreshIntervalMs: REFRESH_INTERVALS_MS[scope],
    isPolled: true,
    cachePolicy: { schema: disruptionsSchema, maxCount: 2 },
  };
}
