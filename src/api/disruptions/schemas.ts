// The fields of a Disruptions v3 list that the app uses.
import { z } from 'zod/v3';
import type { SectionStation } from '../../domain/types';
import { timeSchema } from '../http/validation';

const optionalTimeSchema = z.preprocess(
  value => value || null,
  timeSchema.nullable(),
);
const optionalTextSchema = z.string().nullish();
const labelSchema = z.object({ label: optionalTextSchema }).nullish();

const stationSchema = z
  .object({
    name: z.string(),
    coordinate: z
      .object({ lat: z.number(), lng: z.number() })
      .nullish()
      .catch(null),
  })
  .transform(({ name, coordinate }): SectionStation => ({
    name,
    coordinates: coordinate
      ? { lat: coordinate.lat, lon: coordinate.lng }
      : null,
  }));

const sectionSchema = z.object({ stations: z.array(stationSchema) });

/** `section` is the whole line, and `consequence.section` its affected part. */
const publicationSchema = z.object({
  section: sectionSchema,
  sectionType: optionalTextSchema,
  consequence: z.object({ section: sectionSchema.nullish() }).nullish(),
});

const periodFields = { start: optionalTimeSchema, end: optionalTimeSchema };

const timespanSchema = z.object({
  ...periodFields,
  situation: labelSchema,
  alternativeTransport: labelSchema,
  additionalTravelTime: labelSchema,
  advices: z.array(z.string()).nullish(),
});

const transportTimespanSchema = z.object({
  ...periodFields,
  alternativeTransport: z
    .object({
      label: optionalTextSchema,
      location: z
        .array(
          z.object({
            station: z.object({ name: z.string() }),
            description: optionalTextSchema,
          }),
        )
        .nullish(),
    })
    .nullish(),
});

const commonFields = {
  id: z.string().min(1),
  title: z.string().min(1),
  isActive: z.boolean().default(true),
};

const sectionEntrySchema = z.object({
  ...commonFields,
  ...periodFields,
  type: z.enum(['DISRUPTION', 'MAINTENANCE']),
  phase: z.object({ id: z.coerce.string() }).nullish(),
  timespans: z.array(timespanSchema).default([]),
  alternativeTransportTimespans: z.array(transportTimespanSchema).default([]),
  summaryAdditionalTravelTime: labelSchema,
  expectedDuration: z
    .object({ description: optionalTextSchema, endTime: optionalTimeSchema })
    .nullish(),
  publicationSections: z.array(publicationSchema).default([]),
});

const calamitySchema = z.object({
  ...commonFields,
  type: z.literal('CALAMITY'),
  priority: optionalTextSchema,
  description: optionalTextSchema,
  bodyItems: z
    .array(
      z.object({ content: z.object({ text: optionalTextSchema }).nullish() }),
    )
    .default([]),
});

export const entrySchema = z.discriminatedUnion('type', [
  sectionEntrySchema,
  calamitySchema,
]);

export type Publication = z.infer<typeof publicationSchema>;
export type EntryTimespan = z.infer<typeof timespanSchema>;
export type SectionEntry = z.infer<typeof sectionEntrySchema>;
export type CalamityEntry = z.infer<typeof calamitySchema>;
