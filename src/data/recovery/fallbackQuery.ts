import { getTransitLegKey } from '../../domain/journeys/journey';
import { getLegDepartureTime, isTransitLeg } from '../../domain/journeys/leg';
import { applyLegUpdate } from '../../domain/journeys/legUpdates';
import {
  createFallback,
  isConnectionUsable,
  type Boarding,
} from '../../domain/recovery/fallbacks';
import { correctFirstWalk } from '../../domain/recovery/firstWalk';
import { createRecoveryPoint } from '../../domain/recovery/recoveryPoints';
import { getExpiryTime, MINUTE_MS } from '../../domain/time/time';
import type {
  Fallback,
  Journey,
  TransitLeg,
  TravelOptions,
} from '../../domain/types';
import type { DataLayer } from '../DataLayer';
import { requestJourneyPage } from '../plans/requestJourneyPage';
import type { ProviderQuery } from '../providerQuery';
import { createRecoveryRequest } from './recoveryRequest';

const MAX_RETRY_COUNT = 2;
const MIN_REQUEST_INTERVAL_MS = 3 * MINUTE_MS;

/** Journeys with the same vehicle and destination share one query. */
export function createFallbackQuery(
  dataLayer: DataLayer,
  journey: Journey,
  { leg, legIndex }: Boarding,
  options: TravelOptions,
): ProviderQuery<Fallback> {
  const { legUpdateStore, planRateLimiter, services } = dataLayer;
  const legKey = getTransitLegKey(leg);
  const point = createRecoveryPoint(journey, journey.legs.slice(0, legIndex));

  function getLiveLeg(): TransitLeg {
    return applyLegUpdate(
      leg,
      legUpdateStore.getState().updates.get(legKey) ?? leg,
    );
  }

  async function requestLaterJourneys(
    missedLeg: TransitLeg,
    signal?: AbortSignal,
  ): Promise<Journey[]> {
    const time = Math.max(
      getLegDepartureTime(missedLeg),
      getLegDepartureTime(getLiveLeg()),
    );
    const request = {
      ...createRecoveryRequest(journey, point, options, getExpiryTime(time)),
      isEarliestOnly: true,
    };
    const page = await requestJourneyPage(dataLayer, request, null, signal);
    return page.journeys.map(result =>
      correctFirstWalk(result, point.location, options.walkingSpeed),
    );
  }

  /** A vehicle that the traveller cannot take hides the connections after it. */
  async function findConnections(
    missedLeg: TransitLeg,
    retryCount: number,
    signal?: AbortSignal,
  ): Promise<Journey[]> {
    const results = await planRateLimiter.scheduleRequest(
      () => requestLaterJourneys(missedLeg, signal),
      signal,
    );
    const isUsable = ({ legs }: Journey): boolean =>
      isConnectionUsable(legs, getLiveLeg());
    if (results.every(isUsable) || retryCount === MAX_RETRY_COUNT) {
      return results;
    }
    const unusableLeg = results
      .flatMap(result => (isUsable(result) ? [] : result.legs))
      .find(isTransitLeg);
    return [
      ...results.filter(isUsable),
      ...(await findConnections(
        unusableLeg ?? missedLeg,
        retryCount + 1,
        signal,
      )),
    ];
  }

  return {
    key: ['fallback', legKey, journey.to, point.parkedBikeLeg?.from, options],
    async loadValue({ signal }) {
      const results = await findConnections(leg, 0, signal);
      return createFallback(
        getLiveLeg(),
        results,
        services.clock.getCurrentTime(),
      );
    },
    refreshIntervalMs: MIN_REQUEST_INTERVAL_MS,
    isPolled: true,
  };
}
