import { isRecent } from '../../domain/time/time';
import type { Clock } from '../../services/device';
import { ProviderError } from '../../services/ProviderError';
import type { TravelProvider } from '../../services/TravelProvider';
import type { HttpClient } from '../http/createHttpClient';
import {
  findVehiclePositions,
  parseVehicleFeed,
  type VehicleFeed,
} from './vehicleFeed';

/** Limits the download rate when the feed's timestamp lags behind its content. */
const MIN_INTERVAL_FRACTION = 0.75;

/**
 * Returns the time at which a newer file can exist. Following the feed's own
 * timestamp moves the downloads to just after each regeneration.
 */
function calculateExpiryTime(
  feed: VehicleFeed,
  requestTime: number,
  intervalMs: number,
): number {
  const regenerationTime = Math.min(feed.createdAt, requestTime) + intervalMs;
  const isOverdue = regenerationTime <= requestTime;
  return isOverdue
    ? requestTime + intervalMs
    : Math.max(
        regenerationTime,
        requestTime + intervalMs * MIN_INTERVAL_FRACTION,
      );
}

export function createVehiclePositionSource(
  httpClient: HttpClient,
  clock: Clock,
  { url, intervalMs }: { url: string | null; intervalMs: number },
): Pick<TravelProvider, 'getVehiclePositions'> {
  let cache: {
    feed: VehicleFeed;
    requestTime: number;
    maxAgeMs: number;
  } | null = null;
  let pendingDownload: Promise<VehicleFeed> | null = null;

  // All callers share one download, so no caller's signal aborts it.
  async function downloadFeed(): Promise<VehicleFeed> {
    const endpointName = 'VEHICLE_POSITIONS_URL';
    if (!url) {
      throw new ProviderError('notConfigured', `${endpointName} is not set`);
    }
    const requestTime = clock.getCurrentTime();
    const bytes = await httpClient.getBytes({ endpointName, url });
    const feed = parseVehicleFeed(bytes);
    const expiryTime = calculateExpiryTime(feed, requestTime, intervalMs);
    cache = { feed, requestTime, maxAgeMs: expiryTime - requestTime };
    return feed;
  }

  async function getFeed(): Promise<VehicleFeed> {
    if (
      cache &&
      isRecent(cache.requestTime, cache.maxAgeMs, clock.getCurrentTime())
    ) {
      return cache.feed;
    }
    pendingDownload ??= downloadFeed().finally(() => {
      pendingDownload = null;
    });
    return pendingDownload;
  }

  return {
    async getVehiclePositions(tripId) {
      return findVehiclePositions(await getFeed(), tripId);
    },
  };
}
