import {
  DATA_SOURCES_URL,
  DISRUPTIONS_API_KEY,
  DISRUPTIONS_URL,
  GOOGLE_MAPS_API_KEY,
  MOTIS_URL,
  PROVIDER_CONTACT,
  VEHICLE_FEED_INTERVAL_SECONDS,
  VEHICLE_POSITIONS_URL,
} from '@env';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { createHttpTravelProvider } from '../api/createHttpTravelProvider';
import type { TravelProvider } from '../services/TravelProvider';
import type { AppInfo, Clock } from '../services';
import { parseProviderConfig } from './parseProviderConfig';

export const appInfo: AppInfo = {
  version,
  dataSourcesUrl: DATA_SOURCES_URL || null,
};
export const isProviderConfigured = Boolean(MOTIS_URL);
export const hasMapsApiKey = Boolean(GOOGLE_MAPS_API_KEY?.trim());

/** Creates the HTTP provider for the addresses in .env. */
export function createConfiguredProvider(clock: Clock): TravelProvider {
  const product = `${appName}/${version}`;
  const config = parseProviderConfig(
    {
      MOTIS_URL,
      VEHICLE_POSITIONS_URL,
      VEHICLE_FEED_INTERVAL_SECONDS,
      DISRUPTIONS_URL,
      DISRUPTIONS_API_KEY,
    },
    PROVIDER_CONTACT ? `${product} (${PROVIDER_CONTACT})` : product,
  );
  return createHttpTravelProvider(config, clock);
}
