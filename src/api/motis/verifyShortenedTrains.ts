// A board row does not tell a shortened train from one that changes its trip id on the
// way. Its `nextStops` do, but they triple a response, so most requests omit them.
import { z } from 'zod/v3';
import { rowsSchema } from '../http/validation';
import type { MotisClient } from './createMotisClient';
import { getDestination } from './getDestination';
import { getMotisModes } from './modes';
import { stopTimeSchema } from './schemas';

/** The fields that are read before a row is validated. */
type RawRow = {
  tripId?: unknown;
  tripTo?: { departureTimestampReason?: unknown } | null;
  nextStops?: unknown;
} | null;

const boardSchema = z.object({ stopTimes: rowsSchema });

function listRawRows(body: unknown): RawRow[] {
  return (boardSchema.safeParse(body).data?.stopTimes ?? []) as RawRow[];
}

async function addNextStops(
  client: MotisClient,
  rawRow: RawRow,
): Promise<void> {
  if (!rawRow?.tripTo?.departureTimestampReason || rawRow.nextStops) {
    return;
  }
  const row = stopTimeSchema.safeParse(rawRow).data;
  if (
    !row ||
    row.cancelled ||
    getDestination(row, row.place, '').plannedDestination === null
  ) {
    return;
  }
  const body = await client.getJson('stopTimes', {
    stopId: row.place.stopId,
    time: row.place.departure,
    n: 1,
    mode: getMotisModes('train'),
    fetchStops: true,
  });
  rawRow.nextStops = listRawRows(body).find(
    candidate => candidate?.tripId === row.tripId,
  )?.nextStops;
}

/** Returns a client whose departure rows have `nextStops` when a train seems shortened. */
export function verifyShortenedTrains(client: MotisClient): MotisClient {
  return {
    ...client,
    async getJson(endpoint, parameters) {
      const body = await client.getJson(endpoint, parameters);
      if (endpoint === 'stopTimes' && !parameters.arriveBy) {
        // The board is valid without the result, so a failed request leaves its row unchanged.
        await Promise.allSettled(
          listRawRows(body).map(row => addNextStops(client, row)),
        );
      }
      return body;
    },
  };
}
