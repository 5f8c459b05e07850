import { z } from 'zod/v3';
import {
  coordinatesSchema,
  isoTimeSchema,
  locationSchema,
  modeSchema,
} from './commonSchemas';
import { tripStopsSchema } from './tripStopsSchema';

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
  geometry: z.object({ points: z.string(), precision: z.number() }).nullable(),
});

const walkLegSchema = baseLegSchema.extend({
  mode: z.literal('walk'),
  walkMeters: z.number().nullable(),
});

const transitLegSchema = baseLegSchema.extend({
  mode: modeSchema,
  line: z.string(),
  lineColor: optionalTextSchema,
  trainCategory: optionalTextSchema,
  tripId: z.string(),
  direction: z.string(),
  operator: optionalTextSchema,
  platform: optionalTextSchema,
  plannedPlatform: optionalTextSchema,
  arrivalPlatform: optionalTextSchema,
  plannedArrivalPlatform: optionalTextSchema,
  stops: tripStopsSchema,
  cancelled: z.boolean(),
  isFromSkipped: z.boolean(),
  isToSkipped: z.boolean(),
  isStaySeated: z.boolean(),
  notices: z.array(z.object({ title: z.string(), text: z.string() })),
});

export const journeySchema = z.object({
  id: z.string(),
  from: locationSchema,
  to: locationSchema,
  departure: isoTimeSchema,
  arrival: isoTimeSchema,
  transfers: z.number(),
  legs: z
    .array(z.discriminatedUnion('mode', [walkLegSchema, transitLegSchema]))
    .min(1),
  itineraryIds: z.array(z.string()),
  savedAt: optionalTimeSchema,
  lastRefreshedAt: optionalTimeSchema,
});
