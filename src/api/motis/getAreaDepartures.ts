import { z } from 'zod/v3';
import { groupItems } from '../../domain/collections';
import { isWithinDistance } from '../../domain/places/geometry';
import { formatIsoTime } from '../../domain/time/time';
import type {
  AreaDepartures,
  AreaRequest,
} from '../../services/TravelProvider';
import { parseRows, parseValue, rowsSchema } from '../http/validation';
import { convertStopTimes } from './convertStopTimes';
import { formatCoordinates, type MotisClient } from './createMotisClient';
import { getBoardEndTime } from './getBoardEndTime';
import { stopTimeSchema } from './schemas';

/** Rows of one vehicle that lie farther apart are its calls at two stops, not copies. */
const MAX_COPY_DISTANCE_METERS = 150;

const responseSchema = z.object({ stopTimes: rowsSchema });

export async function getAreaDepartures(
  client: MotisClient,
  { center, radiusMeters, startTime, rowCount }: AreaRequest,
): Promise<AreaDepartures> {
  const body = await client.getJson('stopTimes', {
    center: formatCoordinates(center),
    radius: radiusMeters,
    time: formatIsoTime(startTime),
    n: rowCount,
    // Alerts repeat in every row, and only a stop's own board shows them.
    withAlerts: false,
  });
  const response = parseValue(responseSchema, body, 'board');
  const stopTimes = parseRows(stopTimeSchema, response.stopTimes, 'stopTimes');
  const direction = 'departures';
  return {
    departures: groupItems(
      stopTimes,
      ({ mode }) => mode,
      (row, firstRow) =>
        isWithinDistance(row.place, firstRow.place, MAX_COPY_DISTANCE_METERS),
    )
      .flatMap(stopRows => convertStopTimes(stopRows, direction))
      .map(({ departure }) => departure),
    endTime: getBoardEndTime(
      stopTimes,
      { direction, startTime, periodMs: 0 },
      startTime,
    ),
  };
}
