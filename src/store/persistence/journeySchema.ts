import { z } from 'zod/v3';
import {
  STREET_MODES,
  type TransitLeg,
  type TripStop,
} from '../../domain/types';
import {
  coordinatesSchema,
  geometrySchema,
  isoTimeSchema,
  lineSchema,
  locationSchema,
  noticeSchema,
  tripStopSchema,
} from './commonSchemas';

const optionalTextSchema = z.string().nullable();
const optionalTimeSchema = isoTimeSchema.nullable();

const legEndSchema = coordinatesSchema.extend({ stopId: optionalTextSchema });

const baseLegSchema = z.object({
  fromName: z.string(),
  toName: z.string(),
  from: legEndSchema,
  to: legEndSchema,
  depPlanned: isoTimeSchema,
  depExpected: optionalTimeSchema,
  arrPlanned: isoTimeSchema,
  arrExpected: optionalTimeSchema,
  geometry: geometrySchema.nullable(),
});

const streetLegSchema = baseLegSchema.extend({
  mode: z.enum(STREET_MODES),
  walkMeters: z.number().nullable(),
  parkingMinutes: z.number(),
  streetNames: z.array(z.string()),
  hasFixedStart: z.boolean().optional(),
});

const transitLegSchema = baseLegSchema.extend({
  ...lineSchema.shape,
  tripId: z.string(),
  direction: z.string(),
  plannedDestination: optionalTextSchema,
  operator: optionalTextSchema,
  platform: optionalTextSchema,
  plannedPlatform: optionalTextSchema,
  arrivalPlatform: optionalTextSchema,
  plannedArrivalPlatform: optionalTextSchema,
  stops: z.array(z.unknown()),
  cancelled: z.boolean(),
  isFromSkipped: z.boolean(),
  isToSkipped: z.boolean(),
  isStaySeated: z.boolean(),
  notices: z.array(noticeSchema),
  itineraryId: optionalTextSchema,
  refreshedAt: optionalTimeSchema,
  caughtAt: isoTimeSchema.optional(),
});

const legStopsSchema = z.array(tripStopSchema).catch([]);

/**
 * Validates `stops` when it is first read: saved journeys hold thousands of stops,
 * and the first screen needs few. With an invalid stop, `stops` is empty until a refresh.
 */
function deferStopValidation(
  leg: z.infer<typeof transitLegSchema>,
): TransitLeg {
  let stops: TripStop[] | undefined;
  return {
    ...leg,
    get stops() {
      stops ??= legStopsSchema.parse(leg.stops);
      return stops;
    },
  };
}

const legsSchema = z.array(
  z
    .discriminatedUnion('mode', [streetLegSchema, transitLegSchema])
    .transform(leg => ('stops' in leg ? deferStopValidation(leg) : leg)),
);

const fallbackSchema = z.object({
  legKey: z.string(),
  legs: legsSchema,
  isLastConnection: z.boolean(),
  plannedAt: isoTimeSchema,
});

export const journeySchema = z.object({
  id: z.string(),
  from: locationSchema,
  to: locationSchema,
  departure: isoTimeSchema,
  arrival: isoTimeSchema,
  transfers: z.number(),
  legs: legsSchema.min(1),
  fallbacks: z.array(fallbackSchema),
  savedAt: optionalTimeSchema,
  lastRefreshedAt: optionalTimeSchema,
});
