import type { Board, Mode, StopReference } from '../../domain/types';
import {
  createBoardQuery,
  LINE_SEARCH_ROW_COUNT,
} from '../boards/boardQueries';
import { combineDataStates } from '../dataState';
import { useDataLayer } from './DataLayerContext';
import { useLoadState, type LoadState } from './useLoadState';
import { useProviderQueries, useProviderQuery } from './useProviderQuery';

interface DeparturesState {
  value: Board | undefined;
  loadState: LoadState;
}

const ALL_DEPARTURES = { direction: 'departures', mode: null } as const;

export function useDepartures(
  stop: StopReference,
  isEnabled: boolean,
): DeparturesState {
  return useProviderQuery({
    ...createBoardQuery(useDataLayer(), { ...ALL_DEPARTURES, stop }),
    isEnabled,
  });
}

export function useLineSearch(
  stop: StopReference,
  mode: Mode | null,
  isEnabled: boolean,
): DeparturesState {
  return useProviderQuery({
    ...createBoardQuery(
      useDataLayer(),
      { ...ALL_DEPARTURES, stop, mode },
      LINE_SEARCH_ROW_COUNT,
    ),
    isEnabled,
  });
}

export function useDeparturesLoadState(stops: StopReference[]): LoadState {
  const dataLayer = useDataLayer();
  const queries = stops.map(stop =>
    createBoardQuery(dataLayer, { ...ALL_DEPARTURES, stop }),
  );
  const dataStates = useProviderQueries(queries).map(
    result => result.dataState,
  );
  return useLoadState(
    combineDataStates(dataStates),
    queries.map(({ key }) => key),
  );
}
