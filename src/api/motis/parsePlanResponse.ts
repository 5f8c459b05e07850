import { z } from 'zod/v3';
import { hasBike } from '../../domain/journeys/bike';
import { getStopReference } from '../../domain/places/stop';
import {
  scheduleStreetJourney,
  selectCompetitiveJourneys,
} from '../../domain/planning/streetJourneys';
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
    ...('tripId' in leg ? (leg.intermediateStops ?? []) : []),
  ]);
}

/** The time of a request with a bike is shifted, which a direct itinerary must not be. */
function convertDirectItinerary(
  itinerary: MotisItinerary,
  request: PlanRequest,
  now: number,
): Journey {
  const journey = convertItinerary(itinerary, request, now);
  return hasBike(request.streetModes)
    ? scheduleStreetJourney(
        journey,
        Date.parse(request.dateTime),
        request.arriveBy,
      )
    : journey;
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
  // A direct itinerary ignores both the via stop and the page cursor.
  const directRows = request.via || pageCursor ? [] : plan.direct;
  const streetJourneys = selectCompetitiveJourneys(
    parseRows(itinerarySchema, directRows, 'direct itineraries').map(row =>
      convertDirectItinerary(row, request, now),
    ),
    transitJourneys,
    request.arriveBy,
  );
  const cursors = {
    earlier: getNextCursor(plan.previousPageCursor, pageCursor, rows.length),
    later: getNextCursor(plan.nextPageCursor, pageCursor, rows.length),
  };
  return {
    journeys: [...streetJourneys, ...transitJourneys],
    cursors: request.isEarliestOnly ? {} : cursors,
  };
}
