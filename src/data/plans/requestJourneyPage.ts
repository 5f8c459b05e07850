import { appendBikeLeg } from '../../domain/journeys/bike';
import { calculateLegMinutes } from '../../domain/journeys/leg';
import { collectLegUpdates } from '../../domain/journeys/legUpdates';
import { getStopReference } from '../../domain/places/stop';
import { MINUTE_MS, shiftIsoTime } from '../../domain/time/time';
import type { JourneySearch, StreetLeg } from '../../domain/types';
import type {
  JourneyPage,
  JourneyPageCursor,
  PlanRequest,
} from '../../services/TravelProvider';
import type { DataLayer } from '../DataLayer';

export type JourneyRequest = PlanRequest & Pick<JourneySearch, 'parkedBikeLeg'>;

/** A via stop would also allow journeys that pass the bike and cycle from another stop. */
function createBikeStopRequest(
  request: PlanRequest,
  bikeLeg: StreetLeg,
): PlanRequest {
  const rideMs = request.arriveBy
    ? calculateLegMinutes(bikeLeg) * MINUTE_MS
    : 0;
  return {
    ...request,
    to: { ...bikeLeg.from, label: bikeLeg.fromName, type: 'stop' },
    dateTime: shiftIsoTime(request.dateTime, -rideMs),
    streetModes: { ...request.streetModes, to: 'walk' },
  };
}

async function requestProviderPage(
  { services, legUpdateStore, planRateLimiter, stopIdRepair }: DataLayer,
  request: PlanRequest,
  cursor: JourneyPageCursor | null,
  signal?: AbortSignal,
): Promise<JourneyPage> {
  planRateLimiter.recordRequest();
  const recordResponse = legUpdateStore.getState().startRequest();
  const page = await services.travelProvider.planJourney(
    request,
    cursor,
    signal,
  );
  // Surplus journeys belong to an earlier response, which was recorded then.
  const receivedJourneys = [
    ...page.journeys,
    ...(page.earlierCursor?.surplusJourneys ?? []),
    ...(page.laterCursor?.surplusJourneys ?? []),
  ].filter(journey => !cursor?.surplusJourneys.includes(journey));
  recordResponse(collectLegUpdates(receivedJourneys));

  for (const end of ['from', 'to'] as const) {
    const stop = getStopReference(request[end]);
    const currentId = page.journeys.at(0)?.[end].stopId;
    if (stop && currentId) {
      stopIdRepair.recordCurrentId(stop, currentId);
    }
  }
  return page;
}

/** Every plan request passes here, so that its real-time data and stop ids reach all journeys. */
export async function requestJourneyPage(
  dataLayer: DataLayer,
  { parkedBikeLeg, ...request }: JourneyRequest,
  cursor: JourneyPageCursor | null,
  signal?: AbortSignal,
): Promise<JourneyPage> {
  if (!parkedBikeLeg) {
    return requestProviderPage(dataLayer, request, cursor, signal);
  }
  const page = await requestProviderPage(
    dataLayer,
    createBikeStopRequest(request, parkedBikeLeg),
    cursor,
    signal,
  );
  return {
    ...page,
    journeys: page.journeys.map(journey =>
      appendBikeLeg(
        journey,
        parkedBikeLeg,
        request.to,
        request.options.walkingSpeed,
      ),
    ),
  };
}
