import { collectLegUpdates } from '../../domain/journeys/legUpdates';
import { getStopReference } from '../../domain/places/stop';
import type {
  JourneyPage,
  JourneyPageCursor,
  PlanRequest,
} from '../../services/TravelProvider';
import type { DataLayer } from '../DataLayer';

/** Every plan request passes here, so that its real-time data and stop ids reach all journeys. */
export async function requestJourneyPage(
  { services, legUpdateStore, stopIdRepair }: DataLayer,
  request: PlanRequest,
  cursor: JourneyPageCursor | null,
  signal?: AbortSignal,
): Promise<JourneyPage> {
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
