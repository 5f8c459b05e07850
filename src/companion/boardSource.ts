// Selects the rows for a payload from the data layer's one set of rows per stop.
import { fetchBoard, getCachedBoard } from '../data/boards/boardQueries';
import type { DataLayer } from '../data/DataLayer';
import type { Timestamped } from '../data/responseCache';
import { getDepartureTime } from '../domain/boards/board';
import type {
  BoardSelection,
  ReceivedRow,
  SelectedBoard,
} from '../domain/boards/boardSelection';
import { HOUR_MS, MINUTE_MS } from '../domain/time/time';
import { ProviderError } from '../services/ProviderError';
import type { BoardQuery } from './snapshot/boardQuery';
import type { BoardRows } from './snapshot/buildBoardSnapshot';

/** The rows that must be current: the first `rowCount`, and all of `periodMs`. */
export type BoardExtent = Required<
  Pick<BoardSelection, 'rowCount' | 'periodMs'>
>;

/** iOS can wait an hour between two reloads of a widget. */
const WIDGET_EXTENT: BoardExtent = { rowCount: 4, periodMs: HOUR_MS };

function selectExtent(
  { rows, startTime }: SelectedBoard,
  { rowCount, periodMs }: BoardExtent,
): ReceivedRow[] {
  return rows.filter(
    ({ departure }, index) =>
      index < rowCount || getDepartureTime(departure) < startTime + periodMs,
  );
}

/** A payload has one update time, which is that of the oldest row in `extent`. */
export function getCachedRows(
  dataLayer: DataLayer,
  query: BoardQuery,
  extent: BoardExtent = WIDGET_EXTENT,
): Timestamped<BoardRows> | undefined {
  const board = getCachedBoard(dataLayer, { ...query, ...extent });
  const { rows, firstResponse } = board;
  if (firstResponse === undefined) {
    return undefined;
  }
  const receivedAt = Math.min(
    firstResponse.receivedAt,
    ...selectExtent(board, extent).map(row => row.receivedAt),
  );
  const olderRow = rows.find(row => row.receivedAt < receivedAt);
  const endTime = olderRow
    ? getDepartureTime(olderRow.departure)
    : board.endTime;
  // With the departed rows included, the payload does not change as time passes.
  const departures = board.allDepartures.filter(
    departure => getDepartureTime(departure) < endTime,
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
  await fetchBoard(dataLayer, { ...query, ...extent, maxAgeMs: MINUTE_MS });
  const rows = getCachedRows(dataLayer, query, extent);
  if (rows === undefined) {
    throw new ProviderError(
      'invalidResponse',
      `No response for stopId "${query.stop.id}" covers the current time`,
    );
  }
  return rows;
}
