import { useState } from 'react';
import type { BoardSelection } from '../../../domain/boards/boardSelection';
import { findFavourite } from '../../../domain/boards/favourites';
import type {
  BoardDirection,
  BoardStop,
  LineDirection,
} from '../../../domain/types';
import { useUserData } from '../../../store';

export const PAGE_ROW_COUNT = 16;

export type ScreenSelection = Required<
  Omit<BoardSelection, 'maxAgeMs' | 'livePeriodMs'>
>;
type BoardFilters = Pick<
  ScreenSelection,
  'direction' | 'mode' | 'startTime' | 'callName'
>;
export type BoardLength = Pick<ScreenSelection, 'rowCount' | 'periodMs'>;

export interface BoardControls {
  selection: ScreenSelection;
  /** Unlike `selection.lineFilter`, it includes the lines of the other mode tabs. */
  lineFilter: LineDirection[];
  updateFilters: (changes: Partial<BoardFilters>) => void;
  setLineFilter: (lineFilter: LineDirection[]) => void;
  setLength: (length: BoardLength) => void;
}

const FIRST_PAGE: BoardLength = { rowCount: PAGE_ROW_COUNT, periodMs: 0 };

/** Holds what the traveller has chosen on a board. A favourite starts with its own lines. */
export function useBoardControls(stop: BoardStop, now: number): BoardControls {
  const favourite = useUserData(state => findFavourite(state.favourites, stop));
  const [filters, setFilters] = useState<BoardFilters>({
    direction: 'departures',
    mode: null,
    startTime: null,
    callName: null,
  });
  const [lineFilters, setLineFilters] = useState<
    Record<BoardDirection, LineDirection[]>
  >({ departures: favourite?.lineFilter ?? [], arrivals: [] });
  const [length, setLength] = useState(FIRST_PAGE);

  const { direction, startTime } = filters;
  const callName = direction === 'departures' ? filters.callName : null;
  const mode = callName === null ? filters.mode : 'train';
  const lineFilter = lineFilters[direction];

  return {
    selection: {
      ...length,
      stop,
      direction,
      mode,
      callName,
      startTime: startTime !== null && startTime > now ? startTime : null,
      lineFilter: lineFilter.filter(
        entry => callName === null && (mode === null || entry.mode === mode),
      ),
    },
    lineFilter,
    updateFilters(changes) {
      setFilters({ ...filters, ...changes });
      setLength(FIRST_PAGE);
    },
    setLineFilter(nextLineFilter) {
      setLineFilters({ ...lineFilters, [direction]: nextLineFilter });
      setLength(FIRST_PAGE);
    },
    setLength,
  };
}
