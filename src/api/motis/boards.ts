import { z } from 'zod/v3';
import { formatIsoTime, truncateToMinute } from '../../domain/time/time';
import type { Board, Mode, StopReference } from '../../domain/types';
import type {
  BoardRequest,
  PreparedRequest,
} from '../../services/TravelProvider';
import type { QueryParameters } from '../http/buildUrl';
import { parseRows, parseValue, rowsSchema } from '../http/validation';
import { formatCoordinates, type MotisClient } from './createMotisClient';
import { getMotisModes, parseStopModes } from './modes';
import { parseBoardResponse } from './parseBoardResponse';
import { coordinatesSchema } from './schemas';
import { getCurrentStop, loadWithCurrentIds } from './stopResolution';
import { assertStopLocation } from './stops';

/** Without a radius, a station's board omits the adjacent buses and trams. */
const BOARD_RADIUS_METERS = 50;

const stopResponseSchema = z.object({
  place: coordinatesSchema,
  routes: rowsSchema,
});
const routeSchema = z.object({ mode: z.string() });

function buildBoardParameters(request: BoardRequest): QueryParameters {
  const { stop, direction, mode, rowCount, cursor } = request;
  return {
    stopId: stop.id,
    // The server uses `center` when `stopId` is unknown. The rows then identify
    // the stop, which rows of one mode cannot: a station would become its bus stop.
    center: mode === null ? formatCoordinates(stop) : undefined,
    radius: BOARD_RADIUS_METERS,
    n: rowCount,
    arriveBy: direction === 'arrivals',
    // For arrivals, the default is EARLIER.
    direction: 'LATER',
    mode: mode === null ? undefined : getMotisModes(mode),
    pageCursor: cursor || undefined,
  };
}

/** The request has no `time`, so the server uses the time at which it is sent. */
export function prepareBoardRequest(
  client: MotisClient,
  request: BoardRequest,
): PreparedRequest {
  return client.prepareRequest('stopTimes', buildBoardParameters(request));
}

export function getDepartures(
  client: MotisClient,
  request: BoardRequest,
  now: number,
): Promise<Board> {
  async function loadBoard(stop: StopReference): Promise<Board> {
    const stopRequest = { ...request, stop };
    const body = await client.getJson('stopTimes', {
      ...buildBoardParameters(stopRequest),
      time: formatIsoTime(truncateToMinute(now)),
    });
    return parseBoardResponse(body, stopRequest, now);
  }

  return loadWithCurrentIds(request.stop, loadBoard, () =>
    getCurrentStop(client, request.stop),
  );
}

export function getStopModes(
  client: MotisClient,
  reference: StopReference,
): Promise<Mode[]> {
  async function loadModes(stop: StopReference): Promise<Mode[]> {
    const body = await client.getJson('stop', {
      stopId: stop.id,
      radius: BOARD_RADIUS_METERS,
    });
    const { place, routes } = parseValue(stopResponseSchema, body, 'stop');
    assertStopLocation(stop, [place]);
    return parseStopModes(
      parseRows(routeSchema, routes, 'routes').map(route => route.mode),
    );
  }

  return loadWithCurrentIds(reference, loadModes, () =>
    getCurrentStop(client, reference),
  );
}
