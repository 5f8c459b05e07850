import { getTransitKey, getTransitLegKey } from '../../domain/journeys/journey';
import { isTransitLeg } from '../../domain/journeys/leg';
import {
  createTripLegUpdate,
  findRefreshedLeg,
} from '../../domain/journeys/legMatching';
import {
  applyLegUpdates,
  type LegUpdate,
} from '../../domain/journeys/legUpdates';
import { formatIsoTime } from '../../domain/time/time';
import type { Journey, TransitLeg } from '../../domain/types';
import type { TravelProvider } from '../../services/TravelProvider';
import type { DataLayer } from '../DataLayer';
import {
  fetchResponse,
  LIVE_REFRESH_INTERVAL_MS,
  type ProviderQuery,
} from '../providerQuery';

/** Returns a promise for each of `legs`; null means that the response lacks the leg. */
function requestLegUpdates(
  travelProvider: TravelProvider,
  journey: Journey,
  legs: TransitLeg[],
): Promise<LegUpdate | null>[] {
  let itineraryLegs: Promise<TransitLeg[]> | undefined;
  return legs.map(async leg => {
    if (leg.itineraryId === null) {
      return createTripLegUpdate(leg, await travelProvider.getTrip(leg.tripId));
    }
    itineraryLegs ??= travelProvider.refreshJourney(journey);
    return findRefreshedLeg(leg, await itineraryLegs);
  });
}

/** Rejects only when the request of every leg fails. */
async function refreshLegs(
  { services: { travelProvider, clock }, legUpdateStore }: DataLayer,
  journey: Journey,
): Promise<void> {
  const legs = journey.legs.filter(isTransitLeg);
  const recordResponse = legUpdateStore.getState().startRequest();
  const results = await Promise.allSettled(
    requestLegUpdates(travelProvider, journey, legs),
  );
  const rejections = results.filter(result => result.status === 'rejected');
  if (rejections.length > 0 && rejections.length === results.length) {
    throw rejections[0].reason;
  }

  const refreshedAt = formatIsoTime(clock.getCurrentTime());
  const updates = new Map<string, LegUpdate>();
  results.forEach((result, index) => {
    if (result.status === 'fulfilled' && result.value) {
      const update = { ...result.value, refreshedAt };
      updates.set(getTransitLegKey(legs[index]), update);
    }
  });
  recordResponse(updates);
}

/** The query has no value: its response goes to the leg update store. */
export function createJourneyQuery(
  dataLayer: DataLayer,
  journey: Journey,
): ProviderQuery<void> {
  return {
    key: ['journey', getTransitKey(journey)],
    loadValue: () => refreshLegs(dataLayer, journey),
    refreshIntervalMs: LIVE_REFRESH_INTERVAL_MS,
  };
}

/** Returns `journey` with all real-time data received so far. */
export function getLiveJourney(
  { legUpdateStore }: DataLayer,
  journey: Journey,
): Journey {
  return applyLegUpdates(journey, legUpdateStore.getState().updates);
}

/** Refreshes `journey` without a screen, and resolves once a saved copy is written. */
export async function fetchLiveJourney(
  dataLayer: DataLayer,
  journey: Journey,
): Promise<Journey> {
  await fetchResponse(dataLayer, createJourneyQuery(dataLayer, journey));
  await dataLayer.userDataStore.getState().actions.waitForUpdates();
  return getLiveJourney(dataLayer, journey);
}
