import { z } from 'zod/v3';
import {
  coordinatesSchema,
  isoTimeSchema,
  lineSchema,
  modeSchema,
  noticeSchema,
  stopSchema,
} from '../../store/persistence/commonSchemas';

const departureSchema = lineSchema.extend({
  stopId: z.string(),
  boardingPoint: coordinatesSchema.extend({
    id: z.string(),
    name: z.string(),
    town: z.string(),
  }),
  tripId: z.string(),
  directionId: z.string().nullable(),
  destination: z.string(),
  plannedDestination: z.string().nullable(),
  laterCalls: z
    .array(z.object({ name: z.string(), importance: z.number() }))
    .nullable(),
  plannedTime: isoTimeSchema,
  expectedTime: isoTimeSchema.nullable(),
  delayMin: z.number(),
  platform: z.string().nullable(),
  plannedPlatform: z.string().nullable(),
  cancelled: z.boolean(),
  isSkipped: z.boolean(),
  realtime: z.boolean(),
  isAdded: z.boolean(),
  noticeTitles: z.array(z.string()),
});

const responseSchema = z.object({
  stop: stopSchema,
  departures: z.array(departureSchema),
  notices: z.array(noticeSchema),
  mode: modeSchema.nullable(),
  startTime: z.number(),
  endTime: z.number().nullable(),
  isPartial: z.boolean(),
  requestIndex: z.number(),
  receivedAt: z.number(),
});

export const recordKeySchema = z.object({
  stop: stopSchema.pick({ id: true, name: true, lat: true, lon: true }),
  direction: z.enum(['departures', 'arrivals']),
});

export const stopResponsesSchema = recordKeySchema.extend({
  responses: z.array(responseSchema),
});
