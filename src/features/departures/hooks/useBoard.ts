import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  createBoardQueryOptions,
  createStopModesQueryOptions,
  type BoardPage,
  type BoardSelection,
} from '../../../data/boards/boardQueries';
import { buildBoardRows, type BoardRow } from '../../../domain/boards/board';
import {
  applyModeFilter,
  isCompleteStop,
  listBoardModes,
} from '../../../domain/boards/stopBoard';
import type { Mode } from '../../../domain/types';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import {
  isDataFresh,
  useLoadState,
  type LoadState,
} from '../../../hooks/useLoadState';
import { useServices } from '../../../services';
import { useLaterPages, type LaterPages } from './useLaterPages';

export interface BoardState {
  firstPage: BoardPage | undefined;
  laterPages: LaterPages;
  rows: BoardRow[];
  modes: Mode[];
  loadState: LoadState;
}

export function useBoard(selection: BoardSelection, now: number): BoardState {
  const { stop, mode } = selection;
  const services = useServices();
  const subscribed = useIsScreenVisible();

  const query = useQuery({
    ...createBoardQueryOptions(services, selection),
    subscribed,
  });
  const { data: unfilteredPage } = useQuery({
    ...createBoardQueryOptions(services, { ...selection, mode: null }),
    enabled: false,
    subscribed,
  });
  const { data: stopModes = isCompleteStop(stop) ? stop.modes : [] } = useQuery(
    {
      ...createStopModesQueryOptions(services, stop),
      // A request that has failed with the board is repeated when the board recovers.
      enabled: !query.isError,
      subscribed,
    },
  );

  // Until the provider has filtered by mode, a newer unfiltered page supplies the rows.
  const usesUnfilteredPage =
    (unfilteredPage?.receivedAt ?? 0) > (query.data?.receivedAt ?? 0) &&
    query.isStale;
  const firstPage = usesUnfilteredPage ? unfilteredPage : query.data;
  const laterPages = useLaterPages(
    selection,
    usesUnfilteredPage ? undefined : firstPage,
  );

  const rows = useMemo(() => {
    // Of two copies of a row the last is kept, and the first page is the newest.
    const departures = [...(laterPages.pages ?? []), firstPage].flatMap(
      page => page?.value.departures ?? [],
    );
    return buildBoardRows(applyModeFilter(departures, mode), now);
  }, [firstPage, laterPages.pages, mode, now]);

  const loadState = useLoadState(query, firstPage?.receivedAt);
  // Only a fresh response for this selection shows that the board is empty.
  const hasContent =
    rows.length > 0 || (!usesUnfilteredPage && isDataFresh(loadState, now));
  const unfilteredDepartures = unfilteredPage?.value.departures ?? [];

  return {
    firstPage,
    laterPages,
    rows,
    modes: listBoardModes(stopModes, unfilteredDepartures, mode),
    loadState: hasContent ? loadState : { ...loadState, updatedAt: null },
  };
}
