import { getBoundsOfDistance } from 'geolib';
import {
  calculateDistanceMeters,
  sortByDistance,
} from '../../domain/places/geometry';
import type { Coordinates, Stop } from '../../domain/types';
import type { PreparedRequest } from '../../services/TravelProvider';
import type { QueryParameters } from '../http/buildUrl';
import { parseRows } from '../http/validation';
import { formatCoordinates, type MotisClient } from './createMotisClient';
import { parseStopModes } from './modes';
import { stopSchema } from './schemas';
import { convertStop, groupStopCopies, mergeStopCopies } from './stops';

function buildParameters(
  position: Coordinates,
  radiusMeters: number,
): QueryParameters {
  const [min, max] = getBoundsOfDistance(position, radiusMeters).map(corner =>
    formatCoordinates({ lat: corner.latitude, lon: corner.longitude }),
  );
  return { min, max, grouped: true };
}

export function prepareNearbyStopsRequest(
  client: MotisClient,
  position: Coordinates,
  radiusMeters: number,
): PreparedRequest {
  return client.prepareRequest(
    'mapStops',
    buildParameters(position, radiusMeters),
  );
}

/** Returns the stops as MOTIS lists them, each copy by itself. */
export async function getMapStops(
  client: MotisClient,
  position: Coordinates,
  radiusMeters: number,
): Promise<Stop[]> {
  const body = await client.getJson(
    'mapStops',
    buildParameters(position, radiusMeters),
  );
  return parseRows(stopSchema, body, 'map stops')
    .map(place => convertStop(place, parseStopModes(place.modes ?? [])))
    .filter(
      stop =>
        stop.modes.length > 0 &&
        calculateDistanceMeters(position, stop) <= radiusMeters,
    );
}

export async function getNearbyStops(
  client: MotisClient,
  position: Coordinates,
  radiusMeters: number,
): Promise<Stop[]> {
  const stops = await getMapStops(client, position, radiusMeters);
  return sortByDistance(groupStopCopies(stops).map(mergeStopCopies), position);
}
