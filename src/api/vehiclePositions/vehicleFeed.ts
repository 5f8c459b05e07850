import { formatIsoTime, MINUTE_MS, SECOND_MS } from '../../domain/time/time';
import type { VehiclePosition } from '../../domain/types';
import { ProviderError } from '../../services/ProviderError';
import { parseCoordinates } from '../http/parseCoordinates';
import { parseTripId, type TripIdParts } from '../http/parseTripId';
import {
  readFeedEpochSeconds,
  readTripVehicles,
  type FeedVehicle,
} from './feedReader';

/** The feed retains positions for weeks. The age is relative to the feed's timestamp. */
const MAX_POSITION_AGE_MS = 30 * MINUTE_MS;

export interface VehicleFeed {
  bytes: Uint8Array;
  /** Epoch milliseconds; 0 when the header has no timestamp. */
  createdAt: number;
}

function createFeedError(cause: unknown): ProviderError {
  return new ProviderError('invalidResponse', `Invalid vehicle feed: ${cause}`);
}

/** Parses HH:MM or HH:MM:SS, whose hour can exceed 23. */
function parseMinuteOfDay(clockTime: string): number {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return (hours % 24) * 60 + minutes;
}

/** All runs of a frequency-based trip share one GTFS trip id. */
function matchesRun(
  { startDate, startTime }: FeedVehicle,
  trip: TripIdParts,
): boolean {
  return (
    (!startDate || startDate === trip.startDate) &&
    (!startTime ||
      parseMinuteOfDay(startTime) === parseMinuteOfDay(trip.startTime))
  );
}

function convertVehicle(
  vehicle: FeedVehicle,
  tripId: string,
  feedTime: number,
): VehiclePosition | null {
  const coordinates = parseCoordinates(vehicle);
  const time = (vehicle.epochSeconds ?? 0) * SECOND_MS || feedTime;
  if (!coordinates || time === 0 || feedTime - time > MAX_POSITION_AGE_MS) {
    return null;
  }
  return {
    ...coordinates,
    tripId,
    bearing: vehicle.bearing ?? null,
    timestamp: formatIsoTime(time),
  };
}

/** Checks the feed's framing without decoding its entities. Throws a ProviderError. */
export function parseVehicleFeed(bytes: Uint8Array): VehicleFeed {
  try {
    return { bytes, createdAt: readFeedEpochSeconds(bytes) * SECOND_MS };
  } catch (error) {
    throw createFeedError(error);
  }
}

/** Returns the positions for a MOTIS `tripId`, newest first. Throws a ProviderError. */
export function findVehiclePositions(
  feed: VehicleFeed,
  tripId: string,
): VehiclePosition[] {
  const trip = parseTripId(tripId);
  if (trip === null) {
    return [];
  }
  try {
    return readTripVehicles(feed.bytes, trip.gtfsTripId)
      .filter(vehicle => matchesRun(vehicle, trip))
      .flatMap(vehicle => convertVehicle(vehicle, tripId, feed.createdAt) ?? [])
      .sort(
        (first, second) =>
          Date.parse(second.timestamp) - Date.parse(first.timestamp),
      );
  } catch (error) {
    throw createFeedError(error);
  }
}
