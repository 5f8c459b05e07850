import {
  STATION_RADIUS_METERS,
  STOP_RADIUS_METERS,
} from '../../domain/places/stationArea';
import {
  formatIsoTime,
  SECOND_MS,
  truncateToMinute,
} from '../../domain/time/time';
import type { Board, BoardStop } from '../../domain/types';
import type {
  BoardRequest,
  PreparedRequest,
} from '../../services/TravelProvider';
import type { QueryParameters } from '../http/buildUrl';
import { formatCoordinates, type MotisClient } from './createMotisClient';
import { getMotisModes } from './modes';
import { parseBoardResponse } from './parseBoardResponse';
import { getCurrentStop, loadWithCurrentIds } from './stopResolution';

function getRadiusMeters({ kind }: BoardStop): number {
  return kind === 'station' ? STATION_RADIUS_METERS : STOP_RADIUS_METERS;
}

function buildBoardParameters(request: BoardRequest): QueryParameters {
  const { stop, direction, mode, rowCount, periodMs } = request;
  return {
    stopId: stop.id,
    // The server uses `center` when `stopId` is unknown. The rows then identify
    // the stop, which rows of one mode cannot: a station would become its bus stop.
    center: mode === null ? formatCoordinates(stop) : undefined,
    radius: getRadiusMeters(stop),
    n: rowCount,
    window: periodMs > 0 ? Math.ceil(periodMs / SECOND_MS) : undefined,
    arriveBy: direction === 'arrivals',
    // For arrivals, the default is EARLIER.
    direction: 'LATER',
    mode: mode === null ? undefined : getMotisModes(mode),
    // The later calls triple the size of a row, and only trains show them.
    fetchStops: (mode === 'train' && direction === 'departures') || undefined,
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
  async function loadBoard(stop: BoardStop): Promise<Board> {
    const stopRequest = { ...request, stop };
    const body = await client.getJson('stopTimes', {
      ...buildBoardParameters(stopRequest),
      time: formatIsoTime(truncateToMinute(request.startTime ?? now)),
    });
    const board = parseBoardResponse(body, stopRequest, now);
    // A link does not say that its stop is a station, which needs the larger radius.
    return stop.kind === undefined && board.stop.kind === 'station'
      ? loadBoard(board.stop)
      : board;
  }

  return loadWithCurrentIds(request.stop, loadBoard, () =>
    getCurrentStop(client, request.stop),
  );
}
