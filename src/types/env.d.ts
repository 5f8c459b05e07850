/** The variables of .env.example, which react-native-dotenv inlines at build time. */
declare module '@env' {
  export const MOTIS_URL: string | undefined;
  export const VEHICLE_POSITIONS_URL: string | undefined;
  export const VEHICLE_FEED_INTERVAL_SECONDS: string | undefined;
  export const DISRUPTIONS_URL: string | undefined;
  export const DISRUPTIONS_API_KEY: string | undefined;
  export const PROVIDER_CONTACT: string | undefined;
  export const DATA_SOURCES_URL: string | undefined;
  export const GOOGLE_MAPS_API_KEY: string | undefined;
}
