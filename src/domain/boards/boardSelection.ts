import { removeDuplicates } from '../collections';
import { truncateToMinute } from '../time/time';
import type {
  BoardDirection,
  BoardStop,
  Departure,
  LineDirection,
  Mode,
  Notice,
} from '../types';
import { buildBoardRows, getDepartureTime, type BoardRow } from './board';
import {
  coversTime,
  getCoverageEndTime,
  type BoardResponse,
} from './boardResponses';
import { callsAtStop } from './laterCalls';
import { applyLineFilter, getCommonMode } from './lineFilter';

/** What a board, card, widget or watch screen shows of a stop. */
export interface BoardSelection {
  stop: BoardStop;
  direction: BoardDirection;
  /** The number of matching rows to find and to keep up to date. */
  rowCount: number;
  /** The period for which all rows must be known, whatever `rowCount` is. */
  periodMs?: number;
  /** Rows that only need to be known are requested again at this age. The default is MAX_COVERAGE_AGE_MS. */
  maxAgeMs?: number;
  /** The period for which all rows are kept up to date, whatever `rowCount` is. */
  livePeriodMs?: number;
  /** "train" includes the buses that replace a train. */
  mode?: Mode | null;
  /** Null, or a time that has passed, starts at the current time. */
  startTime?: number | null;
  lineFilter?: LineDirection[];
  /** Keeps the trains that call at the stop of this name. Requires `mode` "train". */
  callName?: string | null;
}

export interface ReceivedRow extends BoardRow {
  receivedAt: number;
}

export interface SelectedBoard {
  /** All matching rows until `endTime`, which can be more than `rowCount`. */
  rows: ReceivedRow[];
  /** The mode of all matching rows, or null. */
  mode: Mode | null;
  startTime: number;
  /** Later rows are unknown. Infinity when the timetable has none. */
  endTime: number;
  /** The latest response that covers `startTime`. Without one, nothing is known. */
  firstResponse: BoardResponse | undefined;
  /** Every known row of the stop, whatever the selection, in no order. */
  allDepartures: Departure[];
  notices: Notice[];
}

export function getSelectionStartTime(
  { startTime }: Pick<BoardSelection, 'startTime'>,
  now: number,
): number {
  return truncateToMinute(Math.max(startTime ?? now, now));
}

function listNoticeTitles(departures: Departure[]): Set<string> {
  return new Set(departures.flatMap(({ noticeTitles }) => noticeTitles));
}

/** Returns the notices of `rows`, and those of `firstResponse` that concern the whole stop. */
function selectNotices(
  responses: BoardResponse[],
  firstResponse: BoardResponse | undefined,
  rows: BoardRow[],
): Notice[] {
  const titles = listNoticeTitles(rows.map(({ departure }) => departure));
  const lineTitles = listNoticeTitles(
    responses.flatMap(({ departures }) => departures),
  );
  const notices = [...responses]
    .reverse()
    .flatMap(response =>
      response.notices.filter(
        ({ title }) =>
          titles.has(title) ||
          (response === firstResponse && !lineTitles.has(title)),
      ),
    );
  return removeDuplicates(notices, ({ title, text }) => `${title}|${text}`);
}

function hasMode(departure: Departure, mode: Mode | null): boolean {
  const isRailService = mode === 'train' && departure.isReplacementBus;
  return mode === null || departure.mode === mode || isRailService;
}

/** After the clock is set back, the latest first page starts after `startTime`. */
function findFirstResponse(
  responses: BoardResponse[],
  mode: Mode | null,
  startTime: number,
): BoardResponse | undefined {
  const latestFirst = [...responses].reverse();
  return (
    latestFirst.find(response => coversTime(response, mode, startTime)) ??
    latestFirst.find(
      response =>
        response.receivedAt > startTime &&
        coversTime(response, mode, response.receivedAt),
    )
  );
}

export function selectBoard(
  responses: BoardResponse[],
  selection: Omit<BoardSelection, 'stop' | 'direction' | 'rowCount'>,
  now: number,
): SelectedBoard {
  const { lineFilter = [], callName } = selection;
  const mode = selection.mode ?? getCommonMode(lineFilter);
  const startTime = getSelectionStartTime(selection, now);
  // A response for all modes does not say where its trains call.
  const usableResponses = responses.filter(
    response => !callName || response.mode === 'train',
  );
  const firstResponse = findFirstResponse(usableResponses, mode, startTime);
  const endTime = getCoverageEndTime(
    usableResponses,
    mode,
    Math.max(startTime, firstResponse?.startTime ?? startTime),
  );

  const receiptTimes = new Map(
    responses.flatMap(({ departures, receivedAt }) =>
      departures.map(departure => [departure, receivedAt] as const),
    ),
  );
  const allDepartures = [...receiptTimes.keys()];
  const departures = applyLineFilter(allDepartures, lineFilter).filter(
    departure =>
      hasMode(departure, mode) &&
      (!callName || callsAtStop(departure, callName)) &&
      getDepartureTime(departure) < endTime,
  );
  const rows = buildBoardRows(departures, startTime).map(row => ({
    ...row,
    receivedAt: receiptTimes.get(row.departure) ?? 0,
  }));

  return {
    rows,
    mode,
    startTime,
    endTime,
    firstResponse,
    allDepartures,
    notices: selectNotices(responses, firstResponse, rows),
  };
}
