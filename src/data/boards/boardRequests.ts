// Decides which requests a selection needs, given the responses of its stop.
import { getDepartureTime } from '../../domain/boards/board';
import {
  getEndTime,
  type BoardResponse,
} from '../../domain/boards/boardResponses';
import {
  getSelectionStartTime,
  selectBoard,
  type BoardSelection,
  type ReceivedRow,
  type SelectedBoard,
} from '../../domain/boards/boardSelection';
import {
  DAY_MS,
  HOUR_MS,
  isRecent,
  MINUTE_MS,
  SECOND_MS,
} from '../../domain/time/time';
import type { BoardRequest } from '../../services/TravelProvider';
import { calculateSearchRowCount } from './calculateSearchRowCount';

const PAGE_ROW_COUNT = 30;
/** One screen of rows, and those that expire between two polls. */
const SHORT_PAGE_ROW_COUNT = 20;
/** MOTIS rejects a period of more than 1,024 rows, which is 17 a minute in this one. */
const MAX_PAGE_PERIOD_MS = HOUR_MS;
/** A board ends this long after its start. */
export const MAX_BOARD_PERIOD_MS = DAY_MS;

/** Until this age, a response says which vehicles run in its period. */
const MAX_COVERAGE_AGE_MS = 30 * MINUTE_MS;
const MIN_REFRESH_AGE_MS = 15 * SECOND_MS;
const EARLY_MARGIN_MS = 2 * MINUTE_MS;
const DELAY_MARGIN_MS = 3 * MINUTE_MS;

/** Returns null when the selection needs no such request. */
export type BoardRequestFactory = (
  responses: BoardResponse[],
  selection: BoardSelection,
  now: number,
) => Omit<BoardRequest, 'stop' | 'direction'> | null;

function selectRecentResponses(
  responses: BoardResponse[],
  { maxAgeMs = MAX_COVERAGE_AGE_MS }: BoardSelection,
  now: number,
): BoardResponse[] {
  return responses.filter(({ receivedAt }) =>
    isRecent(receivedAt, maxAgeMs, now),
  );
}

export const createFirstPageRequest: BoardRequestFactory = (
  _responses,
  selection,
  now,
) => {
  const startTime = getSelectionStartTime(selection, now);
  return {
    mode: selection.mode ?? null,
    startTime: startTime > now ? startTime : null,
    rowCount:
      selection.rowCount < SHORT_PAGE_ROW_COUNT
        ? SHORT_PAGE_ROW_COUNT
        : PAGE_ROW_COUNT,
    periodMs: selection.livePeriodMs ?? 0,
  };
};

/** Asks for the part of `selection.periodMs` that follows the known rows. */
export const createPeriodRequest: BoardRequestFactory = (
  responses,
  selection,
  now,
) => {
  const { mode, startTime, endTime } = selectBoard(
    selectRecentResponses(responses, selection, now),
    selection,
    now,
  );
  const missingPeriodMs = startTime + (selection.periodMs ?? 0) - endTime;
  if (missingPeriodMs <= 0) {
    return null;
  }
  return {
    mode,
    startTime: endTime,
    rowCount: PAGE_ROW_COUNT,
    periodMs: Math.min(MAX_PAGE_PERIOD_MS, missingPeriodMs),
  };
};

/** Asks for the rows that follow the known ones, while the selection has fewer than its `rowCount`. */
const createRowCountRequest: BoardRequestFactory = (
  responses,
  selection,
  now,
) => {
  const { rowCount, lineFilter = [], callName } = selection;
  const usableResponses = selectRecentResponses(
    responses,
    selection,
    now,
  ).filter(({ isPartial }) => !isPartial);
  const { rows, mode, startTime, endTime } = selectBoard(
    usableResponses,
    selection,
    now,
  );
  const missingRowCount =
    lineFilter.length > 0 || callName
      ? calculateSearchRowCount(
          { ...selection, mode },
          rows.map(({ departure }) => departure),
          selectBoard(usableResponses, { mode, startTime }, now).rows.length,
        )
      : rowCount - rows.length;
  if (missingRowCount <= 0 || endTime - startTime >= MAX_BOARD_PERIOD_MS) {
    return null;
  }
  return {
    mode,
    startTime: endTime,
    rowCount: Math.max(PAGE_ROW_COUNT, missingRowCount),
    periodMs: 0,
  };
};

export const createLaterPageRequest: BoardRequestFactory = (...parameters) =>
  createRowCountRequest(...parameters) ?? createPeriodRequest(...parameters);

/** Reports whether a selection keeps its row at `index`, `offsetMs` after its start, up to date. */
export function isRefreshedRow(
  {
    rowCount,
    livePeriodMs = 0,
  }: Pick<BoardSelection, 'rowCount' | 'livePeriodMs'>,
  index: number,
  offsetMs: number,
): boolean {
  const periodMs = index < rowCount ? MAX_PAGE_PERIOD_MS : livePeriodMs;
  return index === 0 || offsetMs < periodMs;
}

/** Returns the rows after the first page that `selection` keeps up to date. */
export function listLaterRows(
  { rows, startTime, firstResponse }: SelectedBoard,
  selection: BoardSelection,
): ReceivedRow[] {
  return rows.filter(({ departure }, index) => {
    const time = getDepartureTime(departure);
    return (
      firstResponse &&
      time >= getEndTime(firstResponse) &&
      isRefreshedRow(selection, index, time - startTime)
    );
  });
}

/** Asks again for the later rows, in one request. */
export const createRefreshRequest: BoardRequestFactory = (
  responses,
  selection,
  now,
) => {
  const board = selectBoard(responses, selection, now);
  const times = listLaterRows(board, selection)
    .filter(({ receivedAt }) => !isRecent(receivedAt, MIN_REFRESH_AGE_MS, now))
    .map(({ departure }) => getDepartureTime(departure));
  if (times.length === 0) {
    return null;
  }
  const startTime = Math.min(...times) - EARLY_MARGIN_MS;
  const periodMs = Math.max(...times) + DELAY_MARGIN_MS - startTime;
  return { mode: board.mode, startTime, rowCount: 1, periodMs };
};
