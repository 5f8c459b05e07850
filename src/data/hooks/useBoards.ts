import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { BoardResponse } from '../../domain/boards/boardResponses';
import {
  selectBoard,
  type BoardSelection,
} from '../../domain/boards/boardSelection';
import { MAX_LIVE_AGE_MS } from '../../domain/time/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import type { BoardId } from '../boards/boardCache';
import {
  createFirstPageQuery,
  createLaterRowsQuery,
} from '../boards/boardQueries';
import { createLaterPageRequest, listLaterRows } from '../boards/boardRequests';
import { getLiveBoard, type LiveBoard } from '../boards/liveBoard';
import { combineDataStates, type LoadErrorKind } from '../dataState';
import { useDataLayer } from './DataLayerContext';
import { useExpiryTimer } from './useExpiryTimer';
import { useLoadState, type LoadState } from './useLoadState';
import { useProviderQueries } from './useProviderQuery';

export type { LaterRowsStatus, LiveBoard, LiveRow } from '../boards/liveBoard';

export interface ScreenBoardSelection extends BoardSelection {
  /** False sends no request, as for a list item outside the viewport. */
  isEnabled?: boolean;
}

/** Renders again for a response, when one stops being live, and each minute. */
function useBoardResponses(boardIds: BoardId[]): {
  responseLists: BoardResponse[][];
  now: number;
} {
  const { boardStore } = useDataLayer();
  const isVisible = useIsScreenVisible();
  const getResponseLists = useShallow((ids: BoardId[]) =>
    ids.map(boardStore.getResponses),
  );
  const responseLists = useSyncExternalStore(
    useCallback(
      listener => (isVisible ? boardStore.subscribe(listener) : () => {}),
      [boardStore, isVisible],
    ),
    () => getResponseLists(boardIds),
  );
  useCurrentTime();
  const now = useExpiryTimer(
    responseLists.flat().map(({ receivedAt }) => receivedAt + MAX_LIVE_AGE_MS),
  );
  return { responseLists, now };
}

/**
 * Selects from the rows received so far, for a screen that has a request of its
 * own. `errorKind` is the error of that request.
 */
export function useCachedBoards(
  selections: Omit<BoardSelection, 'rowCount'>[],
  errorKind: LoadErrorKind | null,
): LiveBoard[] {
  const { responseLists, now } = useBoardResponses(selections);
  return selections.map((selection, index) =>
    getLiveBoard(
      selectBoard(responseLists[index], selection, now),
      { errorKind, laterRowsState: null },
      now,
    ),
  );
}

/** Returns a board for each selection, and keeps its rows up to date. */
export function useBoards(selections: ScreenBoardSelection[]): {
  boards: LiveBoard[];
  loadState: LoadState;
} {
  const dataLayer = useDataLayer();
  const { responseLists, now } = useBoardResponses(selections);

  const firstPageQueries = selections.map(selection => ({
    ...createFirstPageQuery(dataLayer, selection),
    isEnabled: selection.isEnabled ?? true,
  }));
  const firstPages = useProviderQueries(firstPageQueries);

  const selectedBoards = selections.map((selection, index) =>
    selectBoard(responseLists[index], selection, now),
  );
  const laterRowsQueries = selections.map((selection, index) => {
    const isNeeded =
      listLaterRows(selectedBoards[index], selection).length > 0 ||
      createLaterPageRequest(responseLists[index], selection, now) !== null;
    return {
      ...createLaterRowsQuery(dataLayer, selection),
      isNeeded,
      isEnabled:
        isNeeded &&
        firstPageQueries[index].isEnabled &&
        firstPages[index].dataState.status === 'fresh',
    };
  });
  const laterRows = useProviderQueries(laterRowsQueries);

  const boards = selectedBoards.map((board, index) =>
    getLiveBoard(
      board,
      {
        errorKind: firstPages[index].dataState.errorKind,
        laterRowsState: laterRowsQueries[index].isNeeded
          ? laterRows[index].dataState
          : null,
      },
      now,
    ),
  );
  const loadState = useLoadState(
    combineDataStates(
      boards
        .filter((_, index) => firstPageQueries[index].isEnabled)
        .map(({ dataState }) => dataState),
    ),
    [...firstPageQueries, ...laterRowsQueries]
      .filter(({ isEnabled }) => isEnabled)
      .map(({ key }) => key),
  );
  return { boards, loadState };
}

export function useBoard(selection: ScreenBoardSelection): {
  board: LiveBoard;
  loadState: LoadState;
} {
  const { boards, loadState } = useBoards([selection]);
  return { board: boards[0], loadState };
}
