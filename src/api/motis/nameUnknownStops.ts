// The Dutch feed names some parent stops "Onbekend", and MOTIS gives that name
// to their platforms in the responses of every endpoint.
import { getBoundsOfDistance } from 'geolib';
import { sortByDistance } from '../../domain/places/geometry';
import type { Coordinates } from '../../domain/types';
import { parseRows } from '../http/validation';
import { formatCoordinates, type MotisClient } from './createMotisClient';
import { parseStopModes } from './modes';
import { coordinatesSchema, stopSchema, type MotisPlace } from './schemas';
import { isPlaceholderName } from './stopNames';
import { isSameStopArea } from './stops';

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

/** Returns the name of the station at `position`, else that of the nearest stop. */
async function findNeighbourName(
  client: MotisClient,
  position: Coordinates,
): Promise<string | null> {
  const [min, max] = getBoundsOfDistance(position, SEARCH_RADIUS_METERS).map(
    corner =>
      formatCoordinates({ lat: corner.latitude, lon: corner.longitude }),
  );
  const body = await client.getJson('mapStops', { min, max, grouped: true });
  const stops = sortByDistance(
    parseRows(stopSchema, body, 'map stops'),
    position,
  ).filter(
    stop => !isPlaceholderName(stop.name) && isSameStopArea(stop, position),
  );
  const station = stops.find(stop =>
    parseStopModes(stop.modes ?? []).includes('train'),
  );
  return (station ?? stops.at(0))?.name ?? null;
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
