import { z } from 'zod/v3';
import { collectFulfilledValues } from '../../domain/collectFulfilledValues';
import { getStreetModes } from '../../domain/journeys/bike';
import { isTransitLeg } from '../../domain/journeys/leg';
import type { Journey, TransitLeg } from '../../domain/types';
import { parseRows, parseValue } from '../http/validation';
import { convertTransitLeg } from './convertTransitLeg';
import type { MotisClient } from './createMotisClient';
import { buildItineraryParameters } from './planParameters';
import { legListSchema, transitLegSchema } from './schemas';

const ignoredLegSchema = z.union([
  z.object({ mode: z.enum(['WALK', 'BIKE']) }),
  // The placeholder for a leg that MOTIS cannot match: unknown, not cancelled.
  z.object({ cancelled: z.literal(true), tripId: z.literal('').nullish() }),
]);

const legSchema = z.union([
  ignoredLegSchema.transform(() => null),
  transitLegSchema,
]);

async function refreshItinerary(
  client: MotisClient,
  itineraryId: string,
  journey: Journey,
): Promise<TransitLeg[]> {
  const hasGeometry = journey.legs
    .filter(isTransitLeg)
    .some(leg => leg.itineraryId === itineraryId && leg.geometry !== null);
  const body = await client.getJson('refreshItinerary', {
    itineraryId,
    detailedLegs: !hasGeometry,
    ...buildItineraryParameters(getStreetModes(journey.legs)),
  });
  const { legs } = parseValue(legListSchema, body, 'itinerary');
  return parseRows(legSchema, legs, 'legs')
    .filter(leg => leg !== null)
    .map((leg, index, transitLegs) =>
      convertTransitLeg(leg, transitLegs[index + 1]),
    );
}

/** Rejects only when the request fails for every itinerary id. */
export async function refreshJourney(
  client: MotisClient,
  journey: Journey,
): Promise<TransitLeg[]> {
  const itineraryIds = new Set(
    journey.legs.filter(isTransitLeg).flatMap(leg => leg.itineraryId ?? []),
  );
  const legLists = await collectFulfilledValues(
    [...itineraryIds].map(itineraryId =>
      refreshItinerary(client, itineraryId, journey),
    ),
  );
  return legLists.flat();
}
