import type { Timestamped } from '../../data/responseCache';
import {
  buildBoardRows,
  getDepartureTime,
  type BoardRow,
} from '../../domain/boards/board';
import { applyLineFilter } from '../../domain/boards/lineFilter';
import { createStopLink } from '../../domain/links';
import { createStopReference } from '../../domain/places/stop';
import { getExpiryTime, MINUTE_MS } from '../../domain/time/time';
import type { Board } from '../../domain/types';
import { formatClockTime } from '../../i18n/formatTime';
import { i18n } from '../../i18n/i18n';
import type { BoardSnapshot } from '../types';
import { getBoardKey, MAX_ROW_COUNT, type BoardQuery } from './boardQuery';
import { buildRowSnapshot } from './buildRowSnapshot';
import { createUpdateTime, formatDayPrefix } from './payloadTime';
import {
  buildSnapshotWithoutResponse,
  type SourceResult,
} from './sourceResult';

/** A board keeps the rows of this period, or MIN_ROW_COUNT rows when that is more. */
const MAX_PERIOD_MS = 90 * MINUTE_MS;
const MIN_ROW_COUNT = 40;

export type BoardRows = Pick<Board, 'departures' | 'endTime'>;

/** A cancelled train stays on the board for as long as its replacement does. */
function getRowExpiryTime(row: BoardRow, nextRow?: BoardRow): number {
  const { departure } = nextRow?.isReplacement ? nextRow : row;
  return getExpiryTime(getDepartureTime(departure));
}

function formatEmptyText(
  { direction, lineFilter }: BoardQuery,
  endTime: number | null,
  now: number,
): string {
  if (lineFilter.length === 0 || endTime === null) {
    return i18n.t(`companion.board.empty.${direction}`);
  }
  // A chosen line can run after the end of the response.
  return i18n.t(`companion.board.emptyForFilter.${direction}`, {
    time: formatDayPrefix(endTime, now) + formatClockTime(endTime),
  });
}

function buildBoardWithoutData(
  query: BoardQuery,
  emptyText: string,
): BoardSnapshot {
  return {
    key: getBoardKey(query),
    stop: createStopReference(query.stop),
    link: createStopLink(query.stop),
    updatedAt: null,
    refreshErrorText: null,
    rows: [],
    filterText:
      query.lineFilter.length > 0 ? i18n.t('companion.board.filter') : null,
    emptyText,
    outOfDateText: i18n.t('companion.outOfDate'),
  };
}

function buildBoardFromResponse(
  query: BoardQuery,
  { value: { departures, endTime }, receivedAt: now }: Timestamped<BoardRows>,
): BoardSnapshot {
  const { direction, lineFilter } = query;
  const rows = buildBoardRows(applyLineFilter(departures, lineFilter), now);
  return {
    ...buildBoardWithoutData(query, formatEmptyText(query, endTime, now)),
    updatedAt: createUpdateTime(now),
    rows: rows.slice(0, MAX_ROW_COUNT).flatMap((row, index) => {
      const expiryTime = getRowExpiryTime(row, rows[index + 1]);
      return index < MIN_ROW_COUNT || expiryTime <= now + MAX_PERIOD_MS
        ? buildRowSnapshot(row, { direction, expiryTime, now })
        : [];
    }),
  };
}

/** Depends on no clock, so equal responses give equal snapshots. */
export function buildBoardSnapshot(
  query: BoardQuery,
  result: SourceResult<BoardRows>,
  previousBoard?: BoardSnapshot,
): BoardSnapshot {
  if (result?.status === 'fulfilled') {
    return buildBoardFromResponse(query, result.value);
  }
  const board = buildSnapshotWithoutResponse(result, previousBoard, emptyText =>
    buildBoardWithoutData(query, emptyText),
  );
  // The stop id can have been repaired since `previousBoard` was built.
  return {
    ...board,
    stop: createStopReference(query.stop),
    link: createStopLink(query.stop),
  };
}
