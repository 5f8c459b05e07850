import {
  createFallback,
  startsWithTrip,
  type Boarding,
} from '../../domain/journeys/fallbacks';
import {
  getJourneyDepartureTime,
  getTransitLegKey,
} from '../../domain/journeys/journey';
import { getLegDepartureTime } from '../../domain/journeys/leg';
import { createRecoveryPoint } from '../../domain/journeys/recoveryPoints';
import { getExpiryTime, MINUTE_MS } from '../../domain/time/time';
import type { Fallback, Journey, TravelOptions } from '../../domain/types';
import type { DataLayer } from '../DataLayer';
import { getLiveJourney } from '../journeys/journeyQuery';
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

  async function requestJourneysAfter(
    getTime: () => number,
    signal?: AbortSignal,
  ): Promise<Journey[]> {
    await dataLayer.fallbackRateLimiter.waitForSlot(signal);
    const request = createRecoveryRequest(
      journey,
      point,
      options,
      getExpiryTime(getTime()),
    );
    const page = await requestJourneyPage(
      dataLayer,
      { ...request, isEarliestOnly: true },
      null,
      signal,
    );
    return page.journeys;
  }

  return {
    key: [
      'fallback',
      getTransitLegKey(leg),
      journey.to,
      point.parkedBikeLeg?.from,
      options,
    ],
    async loadValue({ signal }) {
      const results = await requestJourneysAfter(
        () =>
          getLegDepartureTime(
            getLiveJourney(dataLayer, journey).legs[legIndex],
          ),
        signal,
      );
      // With a new delay, or from a later stop, the missed vehicle hides the next one.
      const sameTripResult = results.find(({ legs }) =>
        startsWithTrip(legs, leg.tripId),
      );
      return createFallback(
        leg,
        sameTripResult
          ? await requestJourneysAfter(
              () => getJourneyDepartureTime(sameTripResult),
              signal,
            )
          : results,
        dataLayer.services.clock.getCurrentTime(),
      );
    },
    refreshIntervalMs: MIN_REQUEST_INTERVAL_MS,
    isPolled: true,
  };
}
