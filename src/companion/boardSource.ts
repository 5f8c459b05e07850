// Selects the rows for a payload from the data layer's one set of rows per stop.
import {
  fetchBoard,
  getCachedBoard,
  OFFLINE_PERIOD,
} from '../data/boards/boardQueries';
import { isRefreshedRow } from '../data/boards/boardRequests';
import type { DataLayer } from '../data/DataLayer';
import type { Timestamped } from '../data/responseCache';
import { getDepartureTime } from '../domain/boards/board';
import type {
  BoardSelection,
  ReceivedRow,
} from '../domain/boards/boardSelection';
import { MAX_LIVE_AGE_MS, MINUTE_MS } from '../domain/time/time';
import { ProviderError } from '../services/ProviderError';
import type { BoardQuery } from './snapshot/boardQuery';
import type { BoardRows } from './snapshot/buildBoardSnapshot';
import { STALE_AGE_MS } from './snapshot/payloadTime';

export type BoardExtent = Pick<
  BoardSelection,
  'rowCount' | 'periodMs' | 'maxAgeMs' | 'livePeriodMs'
>;

/**
 * iOS can wait an hour between two reloads of a widget. Its rows after
 * STALE_AGE_MS show only once it is marked as old, so they need no refresh.
 */
const WIDGET_EXTENT: BoardExtent = {
  rowCount: 4,
  ...OFFLINE_PERIOD,
  livePeriodMs: STALE_AGE_MS,
};

/** A response does not replace a row that a delay moves just beyond its end. */
const LIVE_PERIOD_MARGIN_MS = 3 * MINUTE_MS;

/** Returns the time of the oldest row that `extent` keeps up to date. */
function getUpdateTime(
  rows: ReceivedRow[],
  extent: BoardExtent,
  firstPageTime: number,
): number {
  return rows.reduce((updateTime, { departure, receivedAt }, index) => {
    const offsetMs = getDepartureTime(departure) - updateTime;
    return isRefreshedRow(extent, index, offsetMs + LIVE_PERIOD_MARGIN_MS)
      ? Math.min(updateTime, receivedAt)
      : updateTime;
  }, firstPageTime);
}

/** A payload has one update time. An older row keeps its delay, and without one becomes schedule-only. */
export function getCachedRows(
  dataLayer: DataLayer,
  query: BoardQuery,
  extent: BoardExtent = WIDGET_EXTENT,
): Timestamped<BoardRows> | undefined {
  const { rows, firstResponse, allDepartures, endTime } = getCachedBoard(
    dataLayer,
    { ...query, ...extent },
  );
  if (firstResponse === undefined) {
    return undefined;
  }
  const receivedAt = getUpdateTime(rows, extent, firstResponse.receivedAt);
  const olderDepartures = new Set(
    rows
      .filter(row => row.receivedAt + MAX_LIVE_AGE_MS <= receivedAt)
      .map(({ departure }) => departure),
  );
  // With the departed rows included, the payload does not change as time passes.
  const departures = allDepartures
    .filter(departure => getDepartureTime(departure) < endTime)
    .map(departure =>
      olderDepartures.has(departure) && departure.delayMin === 0
        ? { ...departure, realtime: false, expectedTime: null }
        : departure,
    );
  return {
    value: { departures, endTime: endTime === Infinity ? null : endTime },
    receivedAt,
  };
}

/** Requests only the part of `extent` for which the data layer has no fresh rows. */
export async function fetchRows(
  dataLayer: DataLayer,
  query: BoardQuery,
  extent: BoardExtent = WIDGET_EXTENT,
): Promise<Timestamped<BoardRows>> {
  await fetchBoard(dataLayer, { ...query, ...extent });
  const rows = getCachedRows(dataLayer, query, extent);
  if (rows === undefined) {
    throw new ProviderError(
      'invalidResponse',
      `No response for stopId "${query.stop.id}" covers the current time`,
    );
  }
  return rows;
}
