import { z } from 'zod/v3';
import {
  PLACE_SLOTS,
  STREET_MODES,
  WALKING_SPEEDS,
  type OwnPlace,
} from '../../domain/types';
import {
  isoTimeSchema,
  locationSchema,
  modeSchema,
  stopDetailsSchema,
  stopSchema,
} from './commonSchemas';

const storedStopSchema = stopDetailsSchema.extend({
  stopId: z.string(),
  stopName: z.string(),
});

export const favouriteSchema = storedStopSchema.extend({
  order: z.number(),
  inWidget: z.boolean(),
  lineFilter: z.array(
    z.object({
      mode: modeSchema,
      line: z.string(),
      destination: z.string().nullable(),
      directionId: z.string().nullish(),
    }),
  ),
});

export const recentStopSchema = storedStopSchema.extend({
  usedAt: isoTimeSchema,
});

const placeFieldsSchema = z.object({
  location: locationSchema,
  streetMode: z.enum(STREET_MODES),
  updatedAt: isoTimeSchema,
});

export const placeSchema = z.union([
  placeFieldsSchema.extend({ slot: z.enum(PLACE_SLOTS) }),
  placeFieldsSchema.extend({
    slot: z.custom<OwnPlace['slot']>(slot => /^own-\d+$/.test(slot)),
    name: z.string(),
  }),
]);

export const addressCorrectionSchema = z.object({
  addressKey: z.string(),
  location: locationSchema,
  usedAt: isoTimeSchema,
});

export const recentLocationSchema = z.object({
  category: z.enum(['stop', 'address', 'street', 'pointOfInterest']),
  name: z.string(),
  town: z.string(),
  qualifier: z.string().optional(),
  location: locationSchema,
  stop: stopSchema.nullable(),
  address: z
    .object({
      street: z.string(),
      houseNumber: z.string().nullable(),
      postcode: z.string().nullable(),
    })
    .nullable(),
  usedAt: isoTimeSchema,
});

const journeyEndSchema = z.union([
  locationSchema,
  z.object({ type: z.literal('currentLocation') }),
]);

export const recentPlanSchema = z.object({
  from: journeyEndSchema,
  to: journeyEndSchema,
  usedAt: isoTimeSchema,
});

export const travelOptionsSchema = z.object({
  excludedModes: z.array(modeSchema),
  extraTransferMinutes: z.number(),
  walkingSpeed: z.enum(WALKING_SPEEDS),
  isDirectOnly: z.boolean(),
});
