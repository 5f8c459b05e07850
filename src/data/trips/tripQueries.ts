import { z } from 'zod/v3';
import { SECOND_MS } from '../../domain/time/time';
import { findLatestPosition } from '../../domain/trips/vehicle';
import type { Trip, VehiclePosition } from '../../domain/types';
import {
  geometrySchema,
  isoTimeSchema,
  lineSchema,
  noticeSchema,
  tripStopSchema,
} from '../../store/persistence/commonSchemas';
import type { DataLayer } from '../DataLayer';
import { LIVE_REFRESH_INTERVAL_MS, type ProviderQuery } from '../providerQuery';

const VEHICLE_REFRESH_INTERVAL_MS = 15 * SECOND_MS;

const continuationSchema = lineSchema.extend({
  tripId: z.string(),
  destination: z.string(),
  stopId: z.string().nullable(),
  plannedTime: isoTimeSchema,
});

const tripSchema = lineSchema.extend({
  id: z.string(),
  destination: z.string(),
  operator: z.string().nullable(),
  stops: z.array(tripStopSchema),
  continuation: continuationSchema.nullable(),
  geometry: geometrySchema.nullable(),
  cancelled: z.boolean(),
  realtime: z.boolean(),
  notices: z.array(noticeSchema),
});

export function createTripQuery(
  { services }: DataLayer,
  tripId: string,
): ProviderQuery<Trip> {
  return {
    key: ['trip', tripId],
    loadValue: ({ signal, previousValue }) =>
      services.travelProvider.getTrip(tripId, signal, previousValue?.geometry),
    refreshIntervalMs: LIVE_REFRESH_INTERVAL_MS,
    isPolled: true,
    isAbortable: true,
    cachePolicy: { schema: tripSchema, maxCount: 10 },
  };
}

export function createVehiclePositionQuery(
  { services }: DataLayer,
  tripId: string,
): ProviderQuery<VehiclePosition | null> {
  return {
    key: ['vehiclePosition', tripId],
    loadValue: async () =>
      findLatestPosition(
        await services.travelProvider.getVehiclePositions(tripId),
      ),
    refreshIntervalMs: VEHICLE_REFRESH_INTERVAL_MS,
    isPolled: true,
  };
}
