import { z } from 'zod/v3';
import { getLineKey } from '../../domain/boards/lineFilter';
import { removeDuplicates } from '../../domain/collections';
import {
  isPartOfStation,
  STATION_RADIUS_METERS,
  STOP_RADIUS_METERS,
} from '../../domain/places/stationArea';
import type { BoardStop, Line, StopReference } from '../../domain/types';
import { parseRows, parseValue, rowsSchema } from '../http/validation';
import { convertLine } from './convertLine';
import type { MotisClient } from './createMotisClient';
import { getMapStops } from './getNearbyStops';
import { parseStopModes } from './modes';
import { coordinatesSchema } from './schemas';
import { getCurrentStop, loadWithCurrentIds } from './stopResolution';
import { assertStopLocation } from './stops';

const responseSchema = z.object({
  place: coordinatesSchema,
  routes: rowsSchema,
});
const routeSchema = z.object({
  mode: z.string(),
  routeShortName: z.string().nullish(),
  routeColor: z.string().nullish(),
  routeType: z.number().nullish(),
});

async function getLines(
  client: MotisClient,
  stop: StopReference,
): Promise<Line[]> {
  const body = await client.getJson('stop', {
    stopId: stop.id,
    radius: STOP_RADIUS_METERS,
  });
  const { place, routes } = parseValue(responseSchema, body, 'stop');
  assertStopLocation(stop, [place]);
  return parseRows(routeSchema, routes, 'routes').flatMap(route =>
    parseStopModes([route.mode]).map(mode =>
      convertLine({ ...route, mode, tripId: '' }),
    ),
  );
}

/** A route does not name its stop, and a station's radius also holds unrelated stops. */
async function getStationLines(
  client: MotisClient,
  station: StopReference,
): Promise<Line[]> {
  const stops = await getMapStops(client, station, STATION_RADIUS_METERS);
  const lineLists = await Promise.all(
    stops
      .filter(stop => isPartOfStation(stop, station))
      .map(stop => getLines(client, stop)),
  );
  return lineLists.flat();
}

export async function getStopLines(
  client: MotisClient,
  stop: BoardStop,
): Promise<Line[]> {
  const lines =
    stop.kind === 'station'
      ? await getStationLines(client, stop)
      : await loadWithCurrentIds(
          stop,
          currentStop => getLines(client, currentStop),
          () => getCurrentStop(client, stop),
        );
  return removeDuplicates(lines, getLineKey);
}
