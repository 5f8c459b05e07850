import { JOURNEY_PAGE_SIZE } from '../../domain/limits';
import { getStopReference } from '../../domain/places/stop';
import { formatIsoTime } from '../../domain/time/time';
import { MODES, type Location } from '../../domain/types';
import type {
  JourneyPage,
  JourneyPageCursor,
  PlanRequest,
} from '../../services/TravelProvider';
import type { QueryParameters } from '../http/buildUrl';
import { formatCoordinates, type MotisClient } from './createMotisClient';
import { getJourneyPage, type JourneyBatch } from './journeyPaging';
import { getMotisModes } from './modes';
import { parsePlanResponse } from './parsePlanResponse';
import {
  findCurrentStop,
  getCurrentStop,
  loadWithCurrentIds,
} from './stopResolution';

/** The server's default of 15 minutes reaches no stop from many rural addresses. */
const MAX_ACCESS_WALK_SECONDS = 30 * 60;

/** A refresh must repeat these parameters to reconstruct the same legs. */
export const ITINERARY_PARAMETERS: QueryParameters = {
  joinInterlinedLegs: false,
  maxPreTransitTime: MAX_ACCESS_WALK_SECONDS,
  maxPostTransitTime: MAX_ACCESS_WALK_SECONDS,
};

function buildPlanParameters(request: PlanRequest): QueryParameters {
  const { from, to, dateTime, arriveBy, options, via } = request;
  const modes = MODES.filter(mode => !options.excludedModes.includes(mode));
  return {
    fromPlace: from.stopId || formatCoordinates(from),
    toPlace: to.stopId || formatCoordinates(to),
    via: via?.id,
    time: formatIsoTime(Date.parse(dateTime)),
    arriveBy,
    numItineraries: JOURNEY_PAGE_SIZE,
    transitModes:
      modes.length < MODES.length ? modes.flatMap(getMotisModes) : undefined,
    additionalTransferTime: options.extraTransferMinutes || undefined,
    ...ITINERARY_PARAMETERS,
  };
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

  return getJourneyPage(loadBatch, cursor, request.arriveBy);
}
