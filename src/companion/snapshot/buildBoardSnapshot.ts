import {
  buildBoardRows,
  getDepartureTime,
  type BoardRow,
} from '../../domain/boards/board';
import { applyLineFilter } from '../../domain/boards/lineFilter';
import { createStopLink } from '../../domain/links';
import { getExpiryTime } from '../../domain/time/time';
import type { Departure } from '../../domain/types';
import { formatClockTime } from '../../i18n/formatTime';
import { i18n } from '../../i18n/i18n';
import type { BoardSnapshot } from '../types';
import { getBoardKey, MAX_ROW_COUNT, type BoardQuery } from './boardQuery';
import { buildRowSnapshot } from './buildRowSnapshot';
import { createUpdateTime, formatDayPrefix } from './payloadTime';

function filterDepartures(
  departures: Departure[],
  { direction, lineFilter }: BoardQuery,
): Departure[] {
  if (direction === 'departures' || lineFilter.length === 0) {
    return applyLineFilter(departures, lineFilter);
  }
  // The `destination` of an arrival is its origin, so only the line can match.
  return departures.filter(arrival =>
    lineFilter.some(
      ({ mode, line }) => mode === arrival.mode && line === arrival.line,
    ),
  );
}

/** A cancelled train stays on the board for as long as its replacement does. */
function getRowExpiryTime(row: BoardRow, nextRow?: BoardRow): number {
  const { departure } = nextRow?.isReplacement ? nextRow : row;
  return getExpiryTime(getDepartureTime(departure));
}

function formatEmptyText(
  { direction, lineFilter }: BoardQuery,
  departures: Departure[],
  now: number,
): string {
  if (lineFilter.length === 0 || departures.length === 0) {
    return i18n.t(`companion.board.empty.${direction}`);
  }
  // At a hub the response spans less than an hour, and a chosen line can run later.
  const lastTime = Math.max(
    ...departures.map(({ plannedTime }) => Date.parse(plannedTime)),
  );
  return i18n.t(`companion.board.emptyForFilter.${direction}`, {
    time: formatDayPrefix(lastTime, now) + formatClockTime(lastTime),
  });
}

export function buildBoardWithoutData(
  query: BoardQuery,
  emptyText: string,
): BoardSnapshot {
  return {
    key: getBoardKey(query),
    stop: query.stop,
    link: createStopLink(query.stop),
    updatedAt: null,
    rows: [],
    filterText:
      query.lineFilter.length > 0 ? i18n.t('companion.board.filter') : null,
    emptyText,
    outOfDateText: i18n.t('companion.outOfDate'),
  };
}

export function buildBoardSnapshot(
  query: BoardQuery,
  departures: Departure[],
  now: number,
): BoardSnapshot {
  const { direction } = query;
  const rows = buildBoardRows(filterDepartures(departures, query), now);
  return {
    ...buildBoardWithoutData(query, formatEmptyText(query, departures, now)),
    updatedAt: createUpdateTime(now),
    rows: rows.slice(0, MAX_ROW_COUNT).map((row, index) => {
      const expiryTime = getRowExpiryTime(row, rows[index + 1]);
      return buildRowSnapshot(row, { direction, expiryTime, now });
    }),
  };
}
