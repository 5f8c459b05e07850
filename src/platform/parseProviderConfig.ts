import type { HttpProviderConfig } from '../api/createHttpTravelProvider';
import { SECOND_MS } from '../domain/time/time';

/** An unset variable is undefined or empty. */
export interface ProviderVariables {
  MOTIS_URL?: string;
  VEHICLE_POSITIONS_URL?: string;
  VEHICLE_FEED_INTERVAL_SECONDS?: string;
  DISRUPTIONS_URL?: string;
  DISRUPTIONS_API_KEY?: string;
}

export function parseProviderConfig(
  variables: ProviderVariables,
  userAgent: string | null,
): HttpProviderConfig {
  if (!variables.MOTIS_URL) {
    throw new Error('The HTTP provider requires MOTIS_URL');
  }
  const feedIntervalSeconds = Number(variables.VEHICLE_FEED_INTERVAL_SECONDS);
  return {
    motisUrl: variables.MOTIS_URL,
    vehiclePositionsUrl: variables.VEHICLE_POSITIONS_URL || null,
    vehicleFeedIntervalMs:
      feedIntervalSeconds > 0 ? feedIntervalSeconds * SECOND_MS : undefined,
    disruptionsUrl: variables.DISRUPTIONS_URL || null,
    disruptionsApiKey: variables.DISRUPTIONS_API_KEY || null,
    userAgent,
  };
}
