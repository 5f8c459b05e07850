import { z } from 'zod/v3';
import { END_KINDS, TRAIN_TYPES } from '../../domain/types';
import {
  coordinatesSchema,
  isoTimeSchema,
} from '../../store/persistence/commonSchemas';

const sectionSchema = z.object({
  stations: z.array(
    z.object({ name: z.string(), coordinates: coordinatesSchema.nullable() }),
  ),
  isOneWay: z.boolean(),
  trainType: z.enum(TRAIN_TYPES),
});

const phaseSchema = z.object({
  timespans: z
    .array(z.object({ start: isoTimeSchema, end: isoTimeSchema.nullable() }))
    .min(1),
  title: z.string(),
  location: z.string().nullable(),
  text: z.string(),
  sections: z.array(sectionSchema),
  alternativeTransport: z.string().nullable(),
  additionalTravelTime: z.string().nullable(),
  advices: z.array(z.string()),
});

const disruptionSchema = z.object({
  id: z.string(),
  type: z.enum(['disruption', 'works']),
  title: z.string(),
  section: z.string(),
  start: isoTimeSchema.nullable(),
  end: isoTimeSchema.nullable(),
  endKind: z.enum(END_KINDS),
  text: z.string(),
  isAnnouncement: z.boolean(),
  isResolved: z.boolean(),
  stationNames: z.array(z.string()),
  phases: z.array(phaseSchema),
  busStops: z.array(
    z.object({ stationName: z.string(), description: z.string() }),
  ),
});

export const disruptionListSchema = z.object({
  disruptions: z.array(disruptionSchema),
  isComplete: z.boolean(),
});
