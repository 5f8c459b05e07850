// The fields of a Disruptions v3 list that the app uses.
import { z } from 'zod/v3';
import { timeSchema } from '../http/validation';

const labelSchema = z.object({ label: z.string().nullish() }).nullish();
const descriptionSchema = z
  .object({ description: z.string().nullish() })
  .nullish();

const sectionSchema = z.object({
  stations: z.array(z.object({ name: z.string() })),
});

const timespanSchema = z.object({
  start: timeSchema.nullish(),
  end: timeSchema.nullish(),
  situation: labelSchema,
  alternativeTransport: labelSchema,
  additionalTravelTime: labelSchema,
  advices: z.array(z.string()).nullish(),
});

const commonFields = {
  id: z.string().min(1),
  title: z.string().min(1),
  isActive: z.boolean().default(true),
};

const sectionEntrySchema = z.object({
  ...commonFields,
  type: z.enum(['DISRUPTION', 'MAINTENANCE']),
  start: timeSchema.nullish(),
  end: timeSchema.nullish(),
  timespans: z.array(timespanSchema).default([]),
  alternativeTransportTimespans: z.array(timespanSchema).default([]),
  summaryAdditionalTravelTime: labelSchema,
  expectedDuration: descriptionSchema,
  publicationSections: z
    .array(z.object({ section: sectionSchema, consequence: descriptionSchema }))
    .default([]),
});

const calamitySchema = z.object({
  ...commonFields,
  type: z.literal('CALAMITY'),
  priority: z.string().nullish(),
  description: z.string().nullish(),
  bodyItems: z
    .array(
      z.object({ content: z.object({ text: z.string().nullish() }).nullish() }),
    )
    .default([]),
});

export const entrySchema = z.discriminatedUnion('type', [
  sectionEntrySchema,
  calamitySchema,
]);

export type Timespan = z.infer<typeof timespanSchema>;
export type SectionEntry = z.infer<typeof sectionEntrySchema>;
export type CalamityEntry = z.infer<typeof calamitySchema>;
