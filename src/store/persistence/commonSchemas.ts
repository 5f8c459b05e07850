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
