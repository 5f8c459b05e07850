import { createFallback, type Boarding } from '../../domain/journeys/fallbacks';
import { getTransitLegKey } from '../../domain/journeys/journey';
import { getLegDepartureTime } from '../../domain/journeys/leg';
import { createRecoveryPoint } from '../../domain/journeys/recoveryPoints';
import { getExpiryTime, MINUTE_MS } from '../../domain/time/time';
import type { Fallback, Journey, TravelOptions } from '../../domain/types';
import type { DataLayer } from '../DataLayer';
import { requestJourneyPage } from '../plans/requestJourneyPage';
import type { ProviderQuery } from '../providerQuery';
import { createRecoveryRequest } from './recoveryRequest';

/** A public server allows 20 plan requests a minute; the rest is for the traveller's searches. */
export const MAX_FALLBACK_REQUESTS_PER_MINUTE = 8;
const MIN_REQUEST_INTERVAL_MS = 3 * MINUTE_MS;

/** Journeys with the same vehicle and destination share one query. */
export function createFallbackQuery(
  dataLayer: DataLayer,
  journey: Journey,
  { leg, legIndex }: Boarding,
  options: TravelOptions,
): ProviderQuery<Fallback> {
  const point = createRecoveryPoint(journey, journey.legs.slice(0, legIndex));
  const request = createRecoveryRequest(
    journey,
    point,
    options,
    getExpiryTime(getLegDepartureTime(leg)),
  );
  return {
    key: [
      'fallback',
      getTransitLegKey(leg),
      request.to,
      request.parkedBikeLeg?.from,
      request.options,
    ],
    async loadValue({ signal }) {
      await dataLayer.fallbackRateLimiter.waitForSlot(signal);
      const page = await requestJourneyPage(
        dataLayer,
        { ...request, isEarliestOnly: true },
        null,
        signal,
      );
      return createFallback(
        leg,
        page.journeys,
        dataLayer.services.clock.getCurrentTime(),
      );
    },
    refreshIntervalMs: MIN_REQUEST_INTERVAL_MS,
    isPolled: true,
  };
}
