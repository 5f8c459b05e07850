import { useEffect, useMemo, useState } from 'react';
import type { BoardSelection } from '../../domain/boards/boardSelection';
import { findFavourite } from '../../domain/boards/favourites';
import { isCompleteStop } from '../../domain/boards/stopBoard';
import { restoreStop } from '../../domain/places/stop';
import { HOUR_MS } from '../../domain/time/time';
import type { Line, Stop } from '../../domain/types';
import { useUserData, useUserDataActions } from '../../store';
import { createStopLinesQuery } from '../boards/boardQueries';
import {
  createReplacementBusQuery,
  createTrainCallsQuery,
} from '../boards/stationQueries';
import { useDataLayer } from './DataLayerContext';
import { useBoard, type LiveBoard } from './useBoards';
import type { LoadState } from './useLoadState';
import { useProviderQuery } from './useProviderQuery';

interface StopBoard {
  /** Has the current id. After a link it is undefined until a favourite or a response supplies it. */
  stop: Stop | undefined;
  /** All lines of the stop, also those that do not run now. */
  lines: Line[] | undefined;
  board: LiveBoard;
  loadState: LoadState;
}

/** Returns all that the board screen shows, and adds the stop to the recent stops. */
export function useStopBoard(selection: BoardSelection): StopBoard {
  const dataLayer = useDataLayer();
  const { addRecentStop } = useUserDataActions();
  const reference = selection.stop;
  const favourite = useUserData(state =>
    findFavourite(state.favourites, reference),
  );
  const [linkedStop, setLinkedStop] = useState(
    favourite && restoreStop(favourite),
  );
  const details = isCompleteStop(reference) ? reference : linkedStop;
  const boardSelection = { ...selection, stop: { ...details, ...reference } };

  const { board, loadState } = useBoard(boardSelection);
  if (details === undefined && board.firstResponse) {
    setLinkedStop(board.firstResponse.stop);
  }
  const { value: lines } = useProviderQuery({
    ...createStopLinesQuery(dataLayer, boardSelection.stop),
    isEnabled: details !== undefined,
  });
  useProviderQuery({
    ...createTrainCallsQuery(dataLayer, { ...boardSelection, periodMs: 0 }),
    isPolled: true,
    isEnabled:
      selection.direction === 'departures' &&
      !selection.mode &&
      board.rows.some(({ departure }) => departure.mode === 'train'),
  });
  useProviderQuery({
    ...createReplacementBusQuery(dataLayer, boardSelection),
    isEnabled:
      selection.mode === 'train' &&
      board.firstResponse?.mode === 'train' &&
      [...(lines ?? []), ...board.allDepartures].some(
        ({ isReplacementBus }) => isReplacementBus,
      ),
  });

  const { id } = dataLayer.stopIdRepair.applyCurrentId(reference);
  const stop = useMemo(() => details && { ...details, id }, [details, id]);
  useEffect(() => {
    if (stop !== undefined) {
      void addRecentStop(stop);
    }
  }, [addRecentStop, stop]);

  return { stop, lines, board, loadState };
}

/** Adds the later calls to the stop's trains of the first hour of `selection`. */
export function useTrainCalls(selection: BoardSelection): LoadState {
  return useProviderQuery(
    createTrainCallsQuery(useDataLayer(), { ...selection, periodMs: HOUR_MS }),
  ).loadState;
}
