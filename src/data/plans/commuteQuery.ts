import { z } from 'zod/v3';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/time';
import type { Journey } from '../../domain/types';
import { journeySchema } from '../../store/persistence/journeySchema';
import type { DataLayer } from '../DataLayer';
import { getLiveJourney } from '../journeys/journeyQuery';
import type { ProviderQuery } from '../providerQuery';
import type { CachePolicy } from '../responseCache';
import {
  createJourneyRequest,
  requestPlan,
  type PlanInput,
} from './journeyPlan';
import type { PlanPosition } from './positionQuery';

export const COMMUTE_GROUP = 'commute';
export const COMMUTE_INTERVAL_MS = 5 * MINUTE_MS;

const COMMUTE_CACHE_POLICY: CachePolicy<Journey[]> = {
  schema: z.array(journeySchema),
  maxCount: 1,
  writeIntervalMs: 0,
};

export function createCommuteQuery(
  dataLayer: DataLayer,
  input: PlanInput,
  position: PlanPosition | null,
): ProviderQuery<Journey[]> {
  const { clock } = dataLayer.services;
  const { time } = input.search;
  const isDistant = time !== null && time - clock.getCurrentTime() > HOUR_MS;
  return {
    key: [
      COMMUTE_GROUP,
      { ...createJourneyRequest(input, position, 0), dateTime: time },
    ],
    loadValue: async () =>
      (await requestPlan(dataLayer, input, position)).journeys,
    refreshIntervalMs: isDistant ? HOUR_MS : COMMUTE_INTERVAL_MS,
    isPolled: true,
    cachePolicy: COMMUTE_CACHE_POLICY,
  };
}

/** Omits `refreshedAt` and `lastRefreshedAt`, so that a refresh without changes causes no write. */
function serializeContent(journeys: Journey[]): string {
  return JSON.stringify(journeys, (key, value) =>
    key === 'refreshedAt' || key === 'lastRefreshedAt' ? undefined : value,
  );
}

/** Writes real-time data from any response to the cached commute, for an offline restart. */
export function storeCommuteUpdates(dataLayer: DataLayer): void {
  const { responseCache } = dataLayer;
  const key = responseCache.listKeys(COMMUTE_GROUP).at(0);
  const response =
    key && responseCache.readResponse(key, COMMUTE_CACHE_POLICY.schema);
  if (!key || !response) {
    return;
  }
  const value = response.value.map(journey =>
    getLiveJourney(dataLayer, journey),
  );
  if (serializeContent(value) !== serializeContent(response.value)) {
    responseCache.writeResponse(
      key,
      { ...response, value },
      COMMUTE_CACHE_POLICY,
    );
  }
}
