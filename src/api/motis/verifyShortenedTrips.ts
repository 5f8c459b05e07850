// A board row does not tell a shortened trip from a vehicle that changes its trip id on
// the way. Its `nextStops` do, but they triple a response, so most requests omit them.
import { z } from 'zod/v3';
import { groupItems } from '../../domain/collections';
import { isRecent, MINUTE_MS, SECOND_MS } from '../../domain/time/time';
import { rowsSchema } from '../http/validation';
import type { MotisClient } from './createMotisClient';
import { isPossiblyShortened } from './getDestination';
import { getMotisModes } from './modes';
import { stopTimeSchema, type MotisStopTime } from './schemas';

const MAX_LOOKUP_AGE_MS = 5 * MINUTE_MS;
/** For one response. Its later trips follow at the next poll. */
const MAX_REQUEST_COUNT = 8;
/** Without its lookup, a bus only lacks a warning until the next poll. A train can get a false one. */
const MAX_WAIT_MS = SECOND_MS;

type NextStops = MotisStopTime['nextStops'];

export type NextStopsCache = Map<
  string,
  { nextStops: NextStops; receivedAt: number }
>;

/** The fields that are read before a row is validated. */
interface RawRow {
  tripId?: unknown;
  tripTo?: { departureTimestampReason?: unknown } | null;
  nextStops?: unknown;
}

interface Candidate {
  rawRow: RawRow;
  row: MotisStopTime;
}

const boardSchema = z.object({ stopTimes: rowsSchema });

function listRawRows(body: unknown): RawRow[] {
  const rows = boardSchema.safeParse(body).data?.stopTimes ?? [];
  return rows.filter(Boolean) as RawRow[];
}

/** Returns the rows of each trip that needs a lookup, in order of travel. */
function listCandidateTrips(body: unknown): Candidate[][] {
  const candidates = listRawRows(body)
    .filter(
      ({ tripTo, nextStops }) => tripTo?.departureTimestampReason && !nextStops,
    )
    .flatMap(rawRow => {
      const row = stopTimeSchema.safeParse(rawRow).data;
      return row && !row.tripCancelled && isPossiblyShortened(row)
        ? { rawRow, row }
        : [];
    });
  return groupItems(candidates, ({ row }) => row.tripId);
}

function getLookupKey([{ row }]: Candidate[]): string {
  return `${row.tripId}|${row.place.stopId}|${row.tripTo?.stopId}`;
}

async function getNextStops(
  client: MotisClient,
  { tripId, place, mode }: MotisStopTime,
): Promise<NextStops> {
  const body = await client.getJson('stopTimes', {
    stopId: place.stopId,
    time: place.departure,
    n: 1,
    mode: getMotisModes(mode),
    fetchStops: true,
  });
  const rawRow = listRawRows(body).find(row => row.tripId === tripId);
  return stopTimeSchema.safeParse(rawRow).data?.nextStops;
}

function waitAtMost(
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  return new Promise(resolve => {
    const timerId = setTimeout(resolve, timeoutMs);
    void promise.finally(() => {
      clearTimeout(timerId);
      resolve();
    });
  });
}

/** Returns a client whose departure rows have `nextStops` when their trip seems shortened. */
export function verifyShortenedTrips(
  client: MotisClient,
  cache: NextStopsCache,
  now: number,
): MotisClient {
  async function updateCache(trips: Candidate[][]): Promise<void> {
    for (const [key, { receivedAt }] of cache) {
      if (!isRecent(receivedAt, MAX_LOOKUP_AGE_MS, now)) {
        cache.delete(key);
      }
    }
    const newTrips = trips
      .filter(trip => !cache.has(getLookupKey(trip)))
      .slice(0, MAX_REQUEST_COUNT);
    const lookups = newTrips.map(async trip => {
      const nextStops = await getNextStops(client, trip[0].row);
      cache.set(getLookupKey(trip), { nextStops, receivedAt: now });
    });
    // The board is valid without a lookup, so a failed one leaves its rows unchanged.
    const results = Promise.allSettled(lookups);
    const hasTrain = newTrips.some(([{ row }]) => row.mode === 'train');
    await (hasTrain ? results : waitAtMost(results, MAX_WAIT_MS));
  }

  function addNextStops(trip: Candidate[]): void {
    const nextStops = cache.get(getLookupKey(trip))?.nextStops;
    const names = nextStops?.map(({ name }) => name) ?? [];
    trip.forEach(({ rawRow, row }, index) => {
      const startIndex = index === 0 ? 0 : names.indexOf(row.place.name) + 1;
      rawRow.nextStops = nextStops?.slice(startIndex);
    });
  }

  return {
    ...client,
    async getJson(endpoint, parameters) {
      const body = await client.getJson(endpoint, parameters);
      if (endpoint === 'stopTimes' && !parameters.arriveBy) {
        const trips = listCandidateTrips(body);
        await updateCache(trips);
        trips.forEach(addNextStops);
      }
      return body;
    },
  };
}
