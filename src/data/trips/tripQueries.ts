import type { UseQueryOptions } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/time';
import type { Trip, VehiclePosition } from '../../domain/types';
import { findLatestPosition } from '../../domain/trips/vehicle';
import { LIVE_REFETCH_INTERVAL_MS } from '../queryClient';
import {
  addTimestamp,
  type QueryServices,
  type Timestamped,
} from '../timestamped';

const VEHICLE_REFETCH_INTERVAL_MS = 15 * SECOND_MS;

export function createTripQueryOptions(
  { travelProvider, clock }: QueryServices,
  tripId: string,
): UseQueryOptions<Timestamped<Trip>> {
  return {
    queryKey: ['trip', tripId],
    queryFn: ({ signal }) =>
      addTimestamp(travelProvider.getTrip(tripId, signal), clock),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
    meta: { isPersisted: true },
  };
}

export function createVehiclePositionQueryOptions(
  { travelProvider }: QueryServices,
  tripId: string,
): UseQueryOptions<VehiclePosition | null> {
  return {
    queryKey: ['vehiclePosition', tripId],
    queryFn: async ({ signal }) =>
      findLatestPosition(
        await travelProvider.getVehiclePositions(tripId, signal),
      ),
    refetchInterval: VEHICLE_REFETCH_INTERVAL_MS,
    staleTime: VEHICLE_REFETCH_INTERVAL_MS,
    gcTime: MINUTE_MS,
  };
}
