import { z } from 'zod/v3';
import { MODES } from '../../domain/types';

export const isoTimeSchema = z.custom<string>(
  value => typeof value === 'string' && !Number.isNaN(Date.parse(value)),
);

export const modeSchema = z.enum(MODES);

export const coordinatesSchema = z.object({ lat: z.number(), lon: z.number() });

export const locationSchema = coordinatesSchema.extend({
  label: z.string(),
  type: z.enum(['stop', 'address', 'gps', 'contact']),
  stopId: z.string().nullable(),
});

export const stopDetailsSchema = coordinatesSchema.extend({
  town: z.string(),
  kind: z.enum(['stop', 'station']),
  modes: z.array(modeSchema),
});

export const stopSchema = stopDetailsSchema.extend({
  id: z.string(),
  name: z.string(),
});

export const tripStopSchema = z.object({
  name: z.string(),
  stopId: z.string().nullable(),
  coordinates: coordinatesSchema.nullable(),
  time: isoTimeSchema,
  expectedTime: isoTimeSchema.nullable(),
  departureTime: isoTimeSchema,
  expectedDepartureTime: isoTimeSchema.nullable(),
  platform: z.string().nullable(),
  plannedPlatform: z.string().nullable(),
  cancelled: z.boolean(),
  canBoard: z.boolean(),
  canAlight: z.boolean(),
});

export const lineSchema = z.object({
  mode: modeSchema,
  line: z.string(),
  lineColor: z.string().nullable(),
  trainCategory: z.string().nullable(),
  isReplacementBus: z.boolean(),
  isReservationRequired: z.boolean(),
});

export const noticeSchema = z.object({ title: z.string(), text: z.string() });

export const geometrySchema = z.object({
  points: z.string(),
  precision: z.number(),
});
