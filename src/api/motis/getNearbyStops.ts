import { getBoundsOfDistance } from 'geolib';
import {
  calculateDistanceMeters,
  sortByDistance,
} from '../../domain/places/geometry';
import type { Coordinates, Stop } from '../../domain/types';
import { parseRows } from '../http/validation';
import { formatCoordinates, type MotisClient } from './createMotisClient';
import { parseStopModes } from './modes';
import { stopSchema } from './schemas';
import { convertStop, groupStopCopies, mergeStopCopies } from './stops';

export async function getNearbyStops(
  client: MotisClient,
  position: Coordinates,
  radiusMeters: number,
): Promise<Stop[]> {
  const [min, max] = getBoundsOfDistance(position, radiusMeters).map(corner =>
    formatCoordinates({ lat: corner.latitude, lon: corner.longitude }),
  );
  const body = await client.getJson('mapStops', { min, max, grouped: true });
  const stops = parseRows(stopSchema, body, 'map stops')
    .map(place => convertStop(place, parseStopModes(place.modes ?? [])))
    .filter(
      stop =>
        stop.modes.length > 0 &&
        calculateDistanceMeters(position, stop) <= radiusMeters,
    );
  return sortByDistance(groupStopCopies(stops).map(mergeStopCopies), position);
}
