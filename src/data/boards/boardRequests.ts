// Decides which requests a selection needs, given the responses of its stop.
import { getDepartureTime } from '../../domain/boards/board';
import {
  getCoverageEndTime,
  getEndTime,
  type BoardResponse,
} from '../../domain/boards/boardResponses';
import {
  getSelectionStartTime,
  selectBoard,
  type BoardSelection,
} from '../../domain/boards/boardSelection';
import { hasEveryLine } from '../../domain/boards/lineFilter';
import { DAY_MS, isRecent, MINUTE_MS } from '../../domain/time/time';
import type { Departure } from '../../domain/types';
import type { BoardRequest } from '../../services/TravelProvider';

const PAGE_ROW_COUNT = 30;
/** One screen of rows, and those that expire between two polls. */
const SHORT_PAGE_ROW_COUNT = 20;
/** MOTIS rejects a period that holds more than 1,024 rows. */
const MAX_PAGE_PERIOD_MS = 90 * MINUTE_MS;

/** Until this age, a response says which vehicles run in its period. */
const MAX_COVERAGE_AGE_MS = 15 * MINUTE_MS;

/** A vehicle that is further ahead has no real-time data that is worth a request. */
const LIVE_PERIOD_MS = 90 * MINUTE_MS;
const EARLY_MARGIN_MS = 2 * MINUTE_MS;
const DELAY_MARGIN_MS = 10 * MINUTE_MS;

/** A board ends this long after its start. */
export const MAX_BOARD_PERIOD_MS = DAY_MS;

// The provider cannot filter by line or call, so a search reads the other rows too.
const SEARCH_PAGE_ROW_COUNT = 150;
const MAX_SEARCH_ROWS_PER_RESULT = 8;
/** The limit while a chosen line has no row at all: 2.5 hours at 3 rows a minute. */
const MAX_SEARCH_ROW_COUNT = 450;

/** Returns null when the selection needs no such request. */
export type BoardRequestFactory = (
  responses: BoardResponse[],
  selection: BoardSelection,
  now: number,
) => BoardRequest | null;

function selectRecentResponses(
  responses: BoardResponse[],
  { maxAgeMs = MAX_COVERAGE_AGE_MS }: BoardSelection,
  now: number,
): BoardResponse[] {
  return responses.filter(
    ({ isPartial, receivedAt }) =>
      !isPartial && isRecent(receivedAt, maxAgeMs, now),
  );
}

/** Asks for all of `selection.periodMs` once in `maxAgeMs`, and otherwise for one page. */
export function createFirstPageRequest(
  responses: BoardResponse[],
  selection: BoardSelection,
  now: number,
): BoardRequest {
  const { stop, direction, mode = null, periodMs = 0 } = selection;
  const { maxAgeMs = MAX_COVERAGE_AGE_MS } = selection;
  const startTime = getSelectionStartTime(selection, now);
  const isPeriodCovered =
    getCoverageEndTime(
      selectRecentResponses(responses, selection, now),
      mode,
      startTime,
    ) >=
    startTime + periodMs;
  return {
    stop,
    direction,
    mode,
    startTime: startTime > now ? startTime : null,
    rowCount:
      selection.rowCount < SHORT_PAGE_ROW_COUNT
        ? SHORT_PAGE_ROW_COUNT
        : PAGE_ROW_COUNT,
    periodMs: isPeriodCovered
      ? 0
      : Math.min(MAX_PAGE_PERIOD_MS, periodMs + maxAgeMs),
  };
}

/** Asks again, in one request, for the selected rows that follow the first page. */
export const createRefreshRequest: BoardRequestFactory = (
  responses,
  selection,
  now,
) => {
  const { stop, direction, rowCount } = selection;
  const { rows, mode, firstResponse } = selectBoard(responses, selection, now);
  const times = rows
    .slice(0, rowCount)
    .map(({ departure }) => getDepartureTime(departure))
    .filter((time, index) => index === 0 || time < now + LIVE_PERIOD_MS)
    .filter(time => firstResponse && time >= getEndTime(firstResponse));
  if (times.length === 0) {
    return null;
  }
  const startTime = Math.min(...times) - EARLY_MARGIN_MS;
  const periodMs = Math.max(...times) + DELAY_MARGIN_MS - startTime;
  return { stop, direction, mode, startTime, rowCount: 1, periodMs };
};

/** Returns the size of a search's next page, after `results` in `readRowCount` rows; 0 ends it. */
function calculateSearchRowCount(
  { rowCount, lineFilter = [] }: BoardSelection,
  results: Departure[],
  readRowCount: number,
): number {
  const isLineMissing =
    results.length === 0 || !hasEveryLine(results, lineFilter);
  if (isLineMissing && readRowCount < MAX_SEARCH_ROW_COUNT) {
    return SEARCH_PAGE_ROW_COUNT;
  }
  if (readRowCount >= rowCount * MAX_SEARCH_ROWS_PER_RESULT) {
    return 0;
  }
  const missingResultCount = Math.max(0, rowCount - results.length);
  const rowsPerResult = readRowCount / Math.max(1, results.length);
  return Math.min(
    SEARCH_PAGE_ROW_COUNT,
    Math.ceil(missingResultCount * rowsPerResult),
  );
}

/** Asks for the rows that follow the known period, while the selection lacks rows. */
export const createNextPageRequest: BoardRequestFactory = (
  responses,
  selection,
  now,
) => {
  const { stop, direction, rowCount, periodMs = 0 } = selection;
  const { lineFilter = [], callName } = selection;
  const recentResponses = selectRecentResponses(responses, selection, now);
  const board = selectBoard(recentResponses, selection, now);
  const { rows, mode, startTime, endTime } = board;
  if (endTime - startTime >= MAX_BOARD_PERIOD_MS) {
    return null;
  }

  const missingRowCount =
    lineFilter.length > 0 || callName
      ? calculateSearchRowCount(
          selection,
          rows.map(({ departure }) => departure),
          selectBoard(recentResponses, { mode, startTime }, now).rows.length,
        )
      : rowCount - rows.length;
  const missingPeriodMs = Math.max(0, startTime + periodMs - endTime);
  if (missingRowCount <= 0 && missingPeriodMs === 0) {
    return null;
  }
  return {
    stop,
    direction,
    mode,
    startTime: endTime,
    rowCount: Math.max(PAGE_ROW_COUNT, missingRowCount),
    periodMs: Math.min(MAX_PAGE_PERIOD_MS, missingPeriodMs),
  };
};
