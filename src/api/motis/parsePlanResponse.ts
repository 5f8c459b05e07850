import { z } from 'zod/v3';
import {
  getJourneyArrivalTime,
  getJourneyDepartureTime,
} from '../../domain/journeys/journey';
import { getStopReference } from '../../domain/places/stop';
import { MINUTE_MS } from '../../domain/time/time';
import type { Coordinates, Journey, Location } from '../../domain/types';
import type { PlanRequest } from '../../services/TravelProvider';
import { parseRows, parseValue, rowsSchema } from '../http/validation';
import { convertItinerary } from './convertItinerary';
import { getNextCursor } from './getNextCursor';
import type { JourneyBatch } from './journeyPaging';
import {
  coordinatesSchema,
  itinerarySchema,
  type MotisItinerary,
} from './schemas';
import { assertStopLocation } from './stops';

/** A walk is listed unless a vehicle saves more than this. */
const MAX_WALK_TIME_LOSS_MS = 10 * MINUTE_MS;

const responseSchema = z.object({
  from: coordinatesSchema,
  to: coordinatesSchema,
  itineraries: rowsSchema,
  direct: rowsSchema.default([]),
  previousPageCursor: z.string().nullish(),
  nextPageCursor: z.string().nullish(),
});

function assertEndLocation(end: Location, responsePlace: Coordinates): void {
  const reference = getStopReference(end);
  if (reference) {
    assertStopLocation(reference, [responsePlace]);
  }
}

function getVisitedPlaces({ legs }: MotisItinerary): Coordinates[] {
  return legs.flatMap(leg => [
    leg.from,
    leg.to,
    ...(leg.mode === 'WALK' ? [] : (leg.intermediateStops ?? [])),
  ]);
}

function isWalkCompetitive(
  walk: Journey,
  transitJourneys: Journey[],
  arriveBy: boolean,
): boolean {
  return transitJourneys.every(journey => {
    const timeLossMs = arriveBy
      ? getJourneyDepartureTime(journey) - getJourneyDepartureTime(walk)
      : getJourneyArrivalTime(walk) - getJourneyArrivalTime(journey);
    return timeLossMs <= MAX_WALK_TIME_LOSS_MS;
  });
}

/**
 * Converts the parsed JSON body of /api/v6/plan. Throws a ProviderError, of
 * kind "notFound" when a stop id of `request` is located elsewhere.
 */
export function parsePlanResponse(
  body: unknown,
  request: PlanRequest,
  pageCursor: string | null,
  now: number,
): JourneyBatch {
  const plan = parseValue(responseSchema, body, 'plan');
  assertEndLocation(request.from, plan.from);
  assertEndLocation(request.to, plan.to);
  const rows = parseRows(itinerarySchema, plan.itineraries, 'itineraries');
  // The response does not repeat the via stop, so a route must show its location.
  if (request.via && rows.length > 0) {
    assertStopLocation(request.via, rows.flatMap(getVisitedPlaces));
  }

  const transitJourneys = rows.map(row => convertItinerary(row, request, now));
  // A direct walk ignores both the via stop and the page cursor.
  const directRows = request.via || pageCursor ? [] : plan.direct;
  const walks = parseRows(itinerarySchema, directRows, 'direct itineraries')
    .map(row => convertItinerary(row, request, now))
    .filter(walk => isWalkCompetitive(walk, transitJourneys, request.arriveBy));
  return {
    journeys: [...walks, ...transitJourneys],
    cursors: {
      earlier: getNextCursor(plan.previousPageCursor, pageCursor, rows.length),
      later: getNextCursor(plan.nextPageCursor, pageCursor, rows.length),
    },
  };
}
