import { useMemo } from 'react';
import { MAX_LIVE_AGE_MS } from '../../domain/time/time';
import {
  createBoardQuery,
  createStopModesQuery,
  type BoardSelection,
} from '../boards/boardQueries';
import { buildBoardRows, type BoardRow } from '../../domain/boards/board';
import {
  applyModeFilter,
  isCompleteStop,
  listBoardModes,
} from '../../domain/boards/stopBoard';
import type { Board, Mode } from '../../domain/types';
import { getDataState, hasData } from '../dataState';
import { getCachedResponse } from '../providerQuery';
import { useDataLayer } from './DataLayerContext';
import { useLaterPages, type LaterPages } from './useLaterPages';
import { useLoadState, type LoadState } from './useLoadState';
import { useProviderQuery } from './useProviderQuery';

export interface BoardState {
  firstPage: Board | undefined;
  laterPages: LaterPages;
  rows: BoardRow[];
  modes: Mode[];
  loadState: LoadState;
}

export function useBoard(selection: BoardSelection, now: number): BoardState {
  const { stop, mode } = selection;
  const dataLayer = useDataLayer();
  const query = createBoardQuery(dataLayer, selection);
  const { value, loadState } = useProviderQuery(query);
  const unfilteredResponse = getCachedResponse(
    dataLayer,
    createBoardQuery(dataLayer, { ...selection, mode: null }),
  );
  const { value: stopModes = isCompleteStop(stop) ? stop.modes : [] } =
    useProviderQuery(createStopModesQuery(dataLayer, stop));

  // Until the provider has filtered by mode, a newer unfiltered page supplies the rows.
  const updatedAt = hasData(loadState) ? loadState.updatedAt : 0;
  const usesUnfilteredPage =
    unfilteredResponse !== undefined &&
    unfilteredResponse.receivedAt > updatedAt &&
    loadState.status !== 'fresh';
  const firstPage = usesUnfilteredPage ? unfilteredResponse.value : value;
  const laterPages = useLaterPages(
    selection,
    usesUnfilteredPage ? undefined : value,
    updatedAt,
  );

  const rows = useMemo(() => {
    // Of two copies of a row the last is kept, and the first page is the newest.
    const departures = [...(laterPages.pages ?? []), firstPage].flatMap(
      page => page?.departures ?? [],
    );
    return buildBoardRows(applyModeFilter(departures, mode), now);
  }, [firstPage, laterPages.pages, mode, now]);

  const rowsState = usesUnfilteredPage
    ? getDataState(
        {
          updatedAt: unfilteredResponse.receivedAt,
          isFresh: now - unfilteredResponse.receivedAt < MAX_LIVE_AGE_MS,
        },
        loadState.errorKind,
      )
    : loadState;
  // Only a fresh response for this selection shows that the board is empty.
  const hasContent = rows.length > 0 || loadState.status === 'fresh';

  return {
    firstPage,
    laterPages,
    rows,
    modes: listBoardModes(
      stopModes,
      unfilteredResponse?.value.departures ?? [],
      mode,
    ),
    loadState: useLoadState(
      hasContent ? rowsState : getDataState(undefined, loadState.errorKind),
      [query.key],
    ),
  };
}
