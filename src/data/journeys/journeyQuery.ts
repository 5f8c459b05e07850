import { collectFulfilledValues } from '../../domain/collectFulfilledValues';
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
import { getResponseTime } from '../getResponseTime';
import {
  fetchResponse,
  LIVE_REFRESH_INTERVAL_MS,
  type ProviderQuery,
} from '../providerQuery';

/** Returns a promise for each transit leg; a null `update` means that the response lacks the leg. */
function requestLegUpdates(
  travelProvider: TravelProvider,
  journey: Journey,
): Promise<{ leg: TransitLeg; update: LegUpdate | null }>[] {
  let itineraryLegs: Promise<TransitLeg[]> | undefined;
  return journey.legs.filter(isTransitLeg).map(async leg => {
    if (leg.itineraryId === null) {
      const trip = await travelProvider.getTrip(leg.tripId);
      return { leg, update: createTripLegUpdate(leg, trip) };
    }
    itineraryLegs ??= travelProvider.refreshJourney(journey);
    return { leg, update: findRefreshedLeg(leg, await itineraryLegs) };
  });
}

/** Rejects only when the request of every leg fails. */
async function refreshLegs(
  { services: { travelProvider, clock }, legUpdateStore }: DataLayer,
  journey: Journey,
): Promise<void> {
  const requestTime = clock.getCurrentTime();
  const recordResponse = legUpdateStore.getState().startRequest();
  const results = await collectFulfilledValues(
    requestLegUpdates(travelProvider, journey),
  );
  const refreshedAt = formatIsoTime(getResponseTime(clock, requestTime));
  const updates = new Map<string, LegUpdate>();
  for (const { leg, update } of results) {
    if (update) {
      updates.set(getTransitLegKey(leg), { ...update, refreshedAt });
    }
  }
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
