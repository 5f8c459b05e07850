import { z } from 'zod/v3';
import { MODES } from '../../domain/types';

export function isIsoTime(value: unknown): boolean {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

export const isoTimeSchema = z.custom<string>(isIsoTime);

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
