import {
  getJourneyArrivalTime,
  getJourneyDepartureTime,
} from '../../domain/journeys/journey';
import { getStopReference } from '../../domain/places/stop';
import { truncateToMinute } from '../../domain/time/time';
import type { Journey, Location } from '../../domain/types';
import type {
  JourneyPage,
  JourneyPageCursor,
  PlanRequest,
} from '../../services/TravelProvider';
import type { MotisClient } from './createMotisClient';
import {
  getAdjacentJourneyPage,
  getFirstJourneyPage,
  type JourneyBatch,
} from './journeyPaging';
import { parsePlanResponse } from './parsePlanResponse';
import { buildPlanParameters } from './planParameters';
import {
  findCurrentStop,
  getCurrentStop,
  loadWithCurrentIds,
} from './stopResolution';

/** Parking at a station takes longer than the requested time allowed for. */
function hasTimeToPark(journey: Journey, request: PlanRequest): boolean {
  const time = truncateToMinute(Date.parse(request.dateTime));
  if (journey.legs.at(request.arriveBy ? -1 : 0)?.mode !== 'bike') {
    return true;
  }
  return request.arriveBy
    ? getJourneyArrivalTime(journey) <= time
    : getJourneyDepartureTime(journey) >= time;
}

/** An end whose stop no longer exists is planned by its coordinates. */
async function resolveEnd(
  client: MotisClient,
  end: Location,
): Promise<Location> {
  const reference = getStopReference(end);
  const stop = reference && (await findCurrentStop(client, reference));
  return { ...end, stopId: stop?.id ?? null };
}

async function resolveStopIds(
  client: MotisClient,
  request: PlanRequest,
): Promise<PlanRequest> {
  const [from, to, via] = await Promise.all([
    resolveEnd(client, request.from),
    resolveEnd(client, request.to),
    request.via && getCurrentStop(client, request.via),
  ]);
  return { ...request, from, to, via };
}

export function planJourney(
  client: MotisClient,
  request: PlanRequest,
  cursor: JourneyPageCursor | null,
  now: number,
): Promise<JourneyPage> {
  const hasStopIds = request.from.stopId || request.to.stopId || request.via;

  function loadBatch(pageCursor: string | null): Promise<JourneyBatch> {
    async function loadPlan(planRequest: PlanRequest): Promise<JourneyBatch> {
      const body = await client.getJson('plan', {
        ...buildPlanParameters(planRequest),
        pageCursor: pageCursor ?? undefined,
      });
      return parsePlanResponse(body, planRequest, pageCursor, now);
    }
    return hasStopIds
      ? loadWithCurrentIds(request, loadPlan, () =>
          resolveStopIds(client, request),
        )
      : loadPlan(request);
  }

  return cursor
    ? getAdjacentJourneyPage(loadBatch, cursor)
    : getFirstJourneyPage(loadBatch, request.arriveBy, journey =>
        hasTimeToPark(journey, request),
      );
}
