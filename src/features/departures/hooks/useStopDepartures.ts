import { useBoard } from '../../../data/hooks/useBoards';
import type { LoadState } from '../../../data/hooks/useLoadState';
import type { BoardSelection } from '../../../domain/boards/boardSelection';
import { HOUR_MS } from '../../../domain/time/time';
import type { Departure } from '../../../domain/types';

interface StopDepartures {
  departures: Departure[];
  isLoading: boolean;
  loadState: LoadState;
}

/** Returns at least an hour of a stop's rows, so that an hourly line is among them. */
export function useStopDepartures({
  stop,
  direction,
  mode,
  startTime,
}: BoardSelection): StopDepartures {
  const { board, loadState } = useBoard({
    stop,
    direction,
    mode,
    startTime,
    rowCount: 1,
    periodMs: HOUR_MS,
  });
  return {
    departures: board.allDepartures.filter(row => !mode || row.mode === mode),
    isLoading: board.laterRowsStatus === 'loading',
    loadState,
  };
}
