import { z } from 'zod/v3';
import { STREET_MODES } from '../../domain/types';
import {
  coordinatesSchema,
  geometrySchema,
  isoTimeSchema,
  lineSchema,
  locationSchema,
  noticeSchema,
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
  geometry: geometrySchema.nullable(),
});

const streetLegSchema = baseLegSchema.extend({
  mode: z.enum(STREET_MODES),
  walkMeters: z.number().nullable(),
  parkingMinutes: z.number(),
  streetNames: z.array(z.string()),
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
  stops: tripStopsSchema,
  cancelled: z.boolean(),
  isFromSkipped: z.boolean(),
  isToSkipped: z.boolean(),
  isStaySeated: z.boolean(),
  notices: z.array(noticeSchema),
  itineraryId: optionalTextSchema,
  refreshedAt: optionalTimeSchema,
});

export const journeySchema = z.object({
  id: z.string(),
  from: locationSchema,
  to: locationSchema,
  departure: isoTimeSchema,
  arrival: isoTimeSchema,
  transfers: z.number(),
  legs: z
    .array(z.discriminatedUnion('mode', [streetLegSchema, transitLegSchema]))
    .min(1),
  savedAt: optionalTimeSchema,
  lastRefreshedAt: optionalTimeSchema,
});
