import type {
  ReceivedRow,
  SelectedBoard,
} from '../../domain/boards/boardSelection';
import { isRecent, MAX_LIVE_AGE_MS } from '../../domain/time/time';
import { getDataState, type DataState, type LoadErrorKind } from '../dataState';
import { MAX_BOARD_PERIOD_MS } from './boardRequests';

export type LaterRowsStatus =
  'idle' | 'loading' | 'failed' | 'offline' | 'ended';

export interface LiveRow extends ReceivedRow {
  /** Only a fresh row gets a live mark. */
  isFresh: boolean;
}

export interface LiveBoard extends SelectedBoard {
  rows: LiveRow[];
  /** Without rows, it has data only when a fresh response proves their absence until `endTime`. */
  dataState: DataState;
  laterRowsStatus: LaterRowsStatus;
}

interface RequestStates {
  /** The error of the request for the first page. */
  errorKind: LoadErrorKind | null;
  /** Null when the first page holds all selected rows. */
  laterRowsState: DataState | null;
}

function getLaterRowsStatus(
  { startTime, endTime }: SelectedBoard,
  requestStates: RequestStates,
): LaterRowsStatus {
  const { laterRowsState } = requestStates;
  const errorKind = requestStates.errorKind ?? laterRowsState?.errorKind;
  if (errorKind) {
    return errorKind === 'offline' ? 'offline' : 'failed';
  }
  if (laterRowsState && laterRowsState.status !== 'fresh') {
    return 'loading';
  }
  return endTime - startTime >= MAX_BOARD_PERIOD_MS ? 'ended' : 'idle';
}

/** Adds the state of each row, and of the board: that of its best row. */
export function getLiveBoard(
  board: SelectedBoard,
  requestStates: RequestStates,
  now: number,
): LiveBoard {
  const { errorKind, laterRowsState } = requestStates;
  const laterErrorKind = errorKind ?? laterRowsState?.errorKind ?? null;
  const laterRowsStatus = getLaterRowsStatus(board, requestStates);
  const firstPageDepartures = new Set(board.firstResponse?.departures);

  const getState = (time: number, error: LoadErrorKind | null): DataState =>
    getDataState(
      { updatedAt: time, isFresh: isRecent(time, MAX_LIVE_AGE_MS, now) },
      error,
    );
  const getRowState = ({ departure, receivedAt }: ReceivedRow): DataState =>
    getState(
      receivedAt,
      firstPageDepartures.has(departure) ? errorKind : laterErrorKind,
    );

  function getEmptyState(): DataState {
    const state =
      board.firstResponse &&
      getState(board.firstResponse.receivedAt, laterErrorKind);
    return state?.status === 'fresh' && laterRowsStatus !== 'loading'
      ? state
      : getDataState(undefined, laterErrorKind);
  }

  const rows = board.rows.map(row => ({
    ...row,
    isFresh: getRowState(row).status === 'fresh',
  }));
  const bestRow = rows.find(({ isFresh }) => isFresh) ?? rows.at(0);
  return {
    ...board,
    rows,
    dataState: bestRow ? getRowState(bestRow) : getEmptyState(),
    laterRowsStatus,
  };
}
