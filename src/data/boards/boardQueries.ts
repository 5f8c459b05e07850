import { z } from 'zod/v3';
import {
  selectBoard,
  type BoardSelection,
  type SelectedBoard,
} from '../../domain/boards/boardSelection';
import { findFavourite } from '../../domain/boards/favourites';
import { getStopKey } from '../../domain/boards/stopBoard';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/time';
import type { BoardStop, Line } from '../../domain/types';
import { lineSchema } from '../../store/persistence/commonSchemas';
import type { DataLayer } from '../DataLayer';
import {
  clearResponses,
  fetchResponse,
  LIVE_REFRESH_INTERVAL_MS,
  type ProviderQuery,
} from '../providerQuery';
import {
  createFirstPageRequest,
  createLaterPageRequest,
  createPeriodRequest,
  createRefreshRequest,
} from './boardRequests';
import {
  BOARD_QUERY_GROUP,
  getBoardQueryKey,
  requestRows,
  type BoardRequestQuery,
} from './requestRows';

const LINES_GROUP = 'stopLines';

const LATER_ROWS_REFRESH_INTERVAL_MS = MINUTE_MS;
const MAX_CONSECUTIVE_PAGE_COUNT = 4;
/** What a favourite or widget can show without a connection. Each row is downloaded once for it. */
export const OFFLINE_PERIOD = { periodMs: HOUR_MS, maxAgeMs: HOUR_MS };

/**
 * A stop's board, card, widget and watch share this query, whatever their filters.
 * For a favourite, it also completes OFFLINE_PERIOD.
 */
export function createFirstPageQuery(
  dataLayer: DataLayer,
  selection: BoardSelection,
): BoardRequestQuery {
  return {
    key: getBoardQueryKey('firstPage', selection),
    async loadValue({ signal }) {
      await requestRows(dataLayer, selection, createFirstPageRequest, signal);

      const { stop, direction, mode, startTime } = selection;
      const { favourites } = dataLayer.userDataStore.getState();
      const isMainBoard = direction === 'departures' && !mode && !startTime;
      if (isMainBoard && findFavourite(favourites, stop)) {
        // The first page is valid without these rows, and the next poll asks again.
        await Promise.allSettled([
          requestRows(
            dataLayer,
            { stop, direction, rowCount: 0, ...OFFLINE_PERIOD },
            createPeriodRequest,
          ),
        ]);
      }
    },
    refreshIntervalMs: LIVE_REFRESH_INTERVAL_MS,
    isPolled: true,
    isAbortable: true,
  };
}

/** Finds and refreshes the selected rows that the first page does not hold. */
export function createLaterRowsQuery(
  dataLayer: DataLayer,
  selection: BoardSelection,
): BoardRequestQuery {
  async function requestMissingRows(signal?: AbortSignal): Promise<void> {
    for (let count = 0; count < MAX_CONSECUTIVE_PAGE_COUNT; count++) {
      if (
        !(await requestRows(
          dataLayer,
          selection,
          createLaterPageRequest,
          signal,
        ))
      ) {
        return;
      }
    }
  }

  const { rowCount, periodMs, livePeriodMs, lineFilter, callName } = selection;
  return {
    key: [
      ...getBoardQueryKey('laterRows', selection),
      { rowCount, periodMs, livePeriodMs, lineFilter, callName },
    ],
    async loadValue({ signal }) {
      await requestMissingRows(signal);
      if (
        await requestRows(dataLayer, selection, createRefreshRequest, signal)
      ) {
        // A delay can have moved a row beyond the refreshed period.
        await requestMissingRows(signal);
      }
    },
    refreshIntervalMs: LATER_ROWS_REFRESH_INTERVAL_MS,
    isPolled: true,
    isAbortable: true,
  };
}

export function createStopLinesQuery(
  { services, stopIdRepair }: DataLayer,
  stop: BoardStop,
): ProviderQuery<Line[]> {
  return {
    key: [LINES_GROUP, getStopKey(stop)],
    loadValue: () =>
      services.travelProvider.getStopLines(stopIdRepair.applyCurrentId(stop)),
    refreshIntervalMs: 12 * HOUR_MS,
    cachePolicy: { schema: z.array(lineSchema), maxCount: 30 },
  };
}

/** Selects from the rows received so far, without a request. Await `hydration` first. */
export function getCachedBoard(
  { boardStore, services }: DataLayer,
  selection: BoardSelection,
): SelectedBoard {
  const responses = boardStore.getResponses(selection);
  return selectBoard(responses, selection, services.clock.getCurrentTime());
}

/**
 * Like useBoard, for code without React. Rejects when the first page fails.
 * When later rows fail, they keep their `receivedAt` or the board ends early.
 */
export async function fetchBoard(
  dataLayer: DataLayer,
  selection: BoardSelection,
): Promise<SelectedBoard> {
  await fetchResponse(dataLayer, createFirstPageQuery(dataLayer, selection));
  await Promise.allSettled([
    fetchResponse(dataLayer, createLaterRowsQuery(dataLayer, selection)),
  ]);
  return getCachedBoard(dataLayer, selection);
}

export function clearBoards(dataLayer: DataLayer): void {
  dataLayer.boardStore.clearBoards();
  clearResponses(dataLayer, BOARD_QUERY_GROUP);
  clearResponses(dataLayer, LINES_GROUP);
}
