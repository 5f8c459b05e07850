// Objects that several MOTIS endpoints return. Validation costs time for each
// field, so a schema lists only the fields that the app uses.
import { z } from 'zod/v3';
import { MODES } from '../../domain/types';
import { rowsSchema, timeSchema } from '../http/validation';
import { parseMode } from './modes';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

const placeSchema = coordinatesSchema.extend({
  name: z.string(),
  stopId: z.string().nullish(),
  parentId: z.string().nullish(),
});

export const stopSchema = placeSchema.extend({
  stopId: z.string().min(1),
  modes: z.array(z.string()).nullish(),
});

/** A place at which a trip calls. */
const callSchema = placeSchema.extend({
  scheduledArrival: timeSchema.optional(),
  scheduledDeparture: timeSchema.optional(),
  arrival: timeSchema.optional(),
  departure: timeSchema.optional(),
  arrivalTimestampReason: z.string().optional(),
  departureTimestampReason: z.string().optional(),
  track: z.string().nullish(),
  scheduledTrack: z.string().nullish(),
  cancelled: z.boolean().optional(),
  pickupType: z.string().optional(),
  dropoffType: z.string().optional(),
  alerts: rowsSchema.nullish(),
});

const lineSchema = z.object({
  mode: z.string().transform(parseMode).pipe(z.enum(MODES)),
  tripId: z.string().min(1),
  displayName: z.string().nullish(),
  routeShortName: z.string().nullish(),
  routeColor: z.string().nullish(),
  headsign: z.string().nullish(),
  routeType: z.number().nullish(),
  reservation: z.string().nullish(),
  realTime: z.boolean().optional(),
  cancelled: z.boolean().optional(),
});

const terminusSchema = coordinatesSchema.extend({
  name: z.string(),
  stopId: z.string().nullish(),
  cancelled: z.boolean().optional(),
  pickupType: z.string().optional(),
  arrivalTimestampReason: z.string().optional(),
  departureTimestampReason: z.string().optional(),
});

const nextStopSchema = z.object({
  name: z.string(),
  importance: z.number().optional(),
  cancelled: z.boolean().optional(),
  dropoffType: z.string().optional(),
});

export const stopTimeSchema = lineSchema.extend({
  place: callSchema.extend({ stopId: z.string().min(1) }),
  tripFrom: terminusSchema.nullish(),
  tripTo: terminusSchema.nullish(),
  directionId: z.string().nullish(),
  // Experimental, so a changed format must not invalidate the row.
  nextStops: z.array(nextStopSchema).nullish().catch(null),
  tripCancelled: z.boolean().optional(),
  pickupDropoffType: z.string().optional(),
  source: z.string().optional(),
});

const legFields = {
  startTime: timeSchema,
  endTime: timeSchema,
  legGeometry: z
    .object({ points: z.string(), precision: z.number() })
    .nullish(),
};

const streetLegSchema = z.object({
  ...legFields,
  mode: z.enum(['WALK', 'BIKE']),
  from: placeSchema,
  to: placeSchema,
  distance: z.number().nullish(),
  steps: z
    .array(z.object({ streetName: z.string(), distance: z.number() }))
    .default([])
    .catch([]),
});

export const transitLegSchema = lineSchema.extend({
  ...legFields,
  scheduledStartTime: timeSchema,
  scheduledEndTime: timeSchema,
  from: callSchema,
  to: callSchema,
  intermediateStops: z.array(callSchema).nullish(),
  tripFrom: terminusSchema.nullish(),
  tripTo: terminusSchema.nullish(),
  agencyName: z.string().nullish(),
  interlineWithPreviousLeg: z.boolean().optional(),
  alerts: rowsSchema.nullish(),
});

export const itinerarySchema = z.object({
  id: z.string().nullish(),
  legs: z.array(z.union([streetLegSchema, transitLegSchema])).min(1),
});

/** An itinerary whose legs are validated one by one. */
export const legListSchema = z.object({ legs: rowsSchema.min(1) });

export type MotisPlace = z.infer<typeof placeSchema>;
export type MotisStop = z.infer<typeof stopSchema>;
export type MotisCall = z.infer<typeof callSchema>;
export type MotisLine = z.infer<typeof lineSchema>;
export type MotisTerminus = z.infer<typeof terminusSchema>;
export type MotisStopTime = z.infer<typeof stopTimeSchema>;
export type MotisStreetLeg = z.infer<typeof streetLegSchema>;
export type MotisTransitLeg = z.infer<typeof transitLegSchema>;
export type MotisItinerary = z.infer<typeof itinerarySchema>;
