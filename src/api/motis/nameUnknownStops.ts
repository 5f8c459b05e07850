// The Dutch feed names some parent stops "Onbekend", and MOTIS gives that name
// to their platforms in the responses of every endpoint.
import type { Coordinates } from '../../domain/types';
import { formatCoordinates, type MotisClient } from './createMotisClient';
import { getNearbyStops } from './getNearbyStops';
import { coordinatesSchema, type MotisPlace } from './schemas';
import { isPlaceholderName, UNNAMED_STOP_NAME } from './stopNames';

const SEARCH_RADIUS_METERS = 250;

/** The name, or null, for each position that was looked up. */
export type StopNameCache = Map<string, Promise<string | null>>;

function collectUnnamedPlaces(
  value: unknown,
  places: MotisPlace[] = [],
): MotisPlace[] {
  if (typeof value === 'object' && value !== null) {
    const isUnnamedPlace =
      'name' in value &&
      isPlaceholderName(String(value.name)) &&
      coordinatesSchema.safeParse(value).success;
    if (isUnnamedPlace) {
      places.push(value as MotisPlace);
    }
    Object.values(value).forEach(child => collectUnnamedPlaces(child, places));
  }
  return places;
}

/** Returns the MOTIS name of the station at `position`, else that of the nearest stop. */
async function findNeighbourName(
  client: MotisClient,
  position: Coordinates,
): Promise<string | null> {
  const stops = (
    await getNearbyStops(client, position, SEARCH_RADIUS_METERS)
  ).filter(stop => stop.name !== UNNAMED_STOP_NAME);
  const neighbour = stops.find(stop => stop.kind === 'station') ?? stops.at(0);
  return neighbour
    ? [neighbour.town, neighbour.name].filter(Boolean).join(', ')
    : null;
}

/** Returns a client whose responses name each unnamed stop after its neighbour. */
export function nameUnknownStops(
  client: MotisClient,
  cache: StopNameCache,
): MotisClient {
  async function renamePlace(place: MotisPlace): Promise<void> {
    const key = place.parentId ?? place.stopId ?? formatCoordinates(place);
    const lookup = cache.get(key) ?? findNeighbourName(client, place);
    cache.set(key, lookup);
    try {
      place.name = (await lookup) ?? place.name;
    } catch {
      // The response is valid without the name, and the next one repeats the lookup.
      cache.delete(key);
    }
  }

  return {
    ...client,
    async getJson(endpoint, parameters) {
      const body = await client.getJson(endpoint, parameters);
      await Promise.all(collectUnnamedPlaces(body).map(renamePlace));
      return body;
    },
  };
}
