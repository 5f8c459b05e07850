import { MINUTE_MS } from '../domain/time/time';
import type { Clock } from '../services/device';
import type { TravelProvider } from '../services/TravelProvider';
import { createHttpClient } from './http/createHttpClient';
import { createDisruptionSource } from './disruptions/createDisruptionSource';
import { createMotisSource } from './motis/createMotisSource';
import { createVehiclePositionSource } from './vehiclePositions/createVehiclePositionSource';

const DEFAULT_VEHICLE_FEED_INTERVAL_MS = MINUTE_MS;

export interface HttpProviderConfig {
  /** The MOTIS server's address, without "/api/…". */
  motisUrl: string;
  /** The complete URL of a GTFS-Realtime feed. */
  vehiclePositionsUrl: string | null;
  /** The interval at which the server regenerates that feed. Default: 60 s. */
  vehicleFeedIntervalMs?: number;
  /** The complete URL of a Disruptions v3 list. */
  disruptionsUrl: string | null;
  /** Sent to `disruptionsUrl` only. */
  disruptionsApiKey: string | null;
  /** Null omits the header, which browsers refuse to set. */
  userAgent: string | null;
  /** The delay before each retry after a reset or a 5xx status. Default: 0.3 and 1 s. */
  retryDelaysMs?: number[];
}

export function createHttpTravelProvider(
  config: HttpProviderConfig,
  clock: Clock,
): TravelProvider {
  const httpClient = createHttpClient(
    config.userAgent,
    clock,
    config.retryDelaysMs,
  );
  return {
    ...createMotisSource(httpClient, clock, config.motisUrl),
    ...createVehiclePositionSource(httpClient, clock, {
      url: config.vehiclePositionsUrl,
      intervalMs:
        config.vehicleFeedIntervalMs ?? DEFAULT_VEHICLE_FEED_INTERVAL_MS,
    }),
    ...createDisruptionSource(httpClient, clock, {
      url: config.disruptionsUrl,
      apiKey: config.disruptionsApiKey,
    }),
  };
}
