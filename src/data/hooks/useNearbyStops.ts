import { useMemo } from 'react';
import {
  selectNearbyStops,
  type NearbyStop,
} from '../../domain/nearby/nearbyStops';
import { restoreStop } from '../../domain/places/stop';
import { isRecent, MAX_LIVE_AGE_MS } from '../../domain/time/time';
import type { Coordinates, Stop } from '../../domain/types';
import { useUserData } from '../../store';
import {
  combineDataStates,
  getDataState,
  hasData,
  type DataState,
  type LoadErrorKind,
} from '../dataState';
import {
  createNearbyDeparturesQuery,
  createNearbyStopsQuery,
  getLatestNearbyStops,
} from '../nearby/nearbyQuery';
import { useDataLayer } from './DataLayerContext';
import { useCachedBoards, type LiveBoard, type LiveRow } from './useBoards';
import { useExpiryTimer } from './useExpiryTimer';
import { useLoadState, type LoadState } from './useLoadState';
import { useProviderQueries } from './useProviderQuery';

const LOADING_STATE: DataState = { status: 'loading', errorKind: null };

export interface NearbyBoard extends NearbyStop {
  rows: LiveRow[];
  /** Later rows are unknown. */
  endTime: number;
  dataState: DataState;
}

interface NearbyState {
  /** Keeps its identity while the position and the stops do. */
  nearbyStops: NearbyStop[];
  /** In the order of `nearbyStops`. */
  boards: NearbyBoard[];
  loadState: LoadState;
}

/**
 * Without `responseStops`, the stops come from the latest response and, after
 * an error, also from the favourites and recent stops.
 */
function useKnownStops(
  position: Coordinates | null,
  responseStops: Stop[] | undefined,
  hasError: boolean,
): NearbyStop[] {
  const dataLayer = useDataLayer();
  const favourites = useUserData(state => state.favourites);
  const recentStops = useUserData(state => state.recentStops);
  return useMemo(() => {
    const storedStops = hasError ? [...favourites, ...recentStops] : [];
    const stops = responseStops ?? [
      ...getLatestNearbyStops(dataLayer),
      ...storedStops.map(restoreStop),
    ];
    return position ? selectNearbyStops(stops, position) : [];
  }, [dataLayer, favourites, hasError, position, recentStops, responseStops]);
}

/** On a poor connection single polls fail, which is no error while the previous one is live. */
function usePersistentErrorKind(pollState: DataState): LoadErrorKind | null {
  const updatedAt = hasData(pollState) ? pollState.updatedAt : -Infinity;
  const now = useExpiryTimer([updatedAt + MAX_LIVE_AGE_MS]);
  return pollState.errorKind !== 'offline' &&
    isRecent(updatedAt, MAX_LIVE_AGE_MS, now)
    ? null
    : pollState.errorKind;
}

function getStopState(
  { firstResponse, dataState }: LiveBoard,
  pollState: DataState,
  now: number,
): DataState {
  // The poll has ended, so the request for this stop's circle has failed.
  if (dataState.status === 'loading' && pollState.status === 'fresh') {
    return getDataState(undefined, 'network');
  }
  // A stop whose rows all follow the live period has the state of that period's response.
  const updatedAt = firstResponse?.receivedAt ?? -Infinity;
  return dataState.status === 'stale' &&
    isRecent(updatedAt, MAX_LIVE_AGE_MS, now)
    ? getDataState({ updatedAt, isFresh: true }, null)
    : dataState;
}

/** Returns the stops within NEARBY_RADIUS_METERS of `position`, nearest first, and keeps their rows up to date. */
export function useNearbyStops(position: Coordinates | null): NearbyState {
  const dataLayer = useDataLayer();
  const stopsQueries = position
    ? [createNearbyStopsQuery(dataLayer, position)]
    : [];
  const departuresQueries = position
    ? [createNearbyDeparturesQuery(dataLayer, position)]
    : [];
  const stopsResult = useProviderQueries(stopsQueries).at(0);
  const stopsState = stopsResult?.dataState ?? LOADING_STATE;
  const pollState =
    useProviderQueries(departuresQueries).at(0)?.dataState ?? LOADING_STATE;

  const nearbyStops = useKnownStops(
    position,
    stopsResult?.value,
    stopsState.errorKind !== null,
  );
  const liveBoards = useCachedBoards(
    nearbyStops.map(({ stop }) => ({ stop, direction: 'departures' })),
    usePersistentErrorKind(pollState),
  );
  const now = dataLayer.services.clock.getCurrentTime();
  const boards = liveBoards.map((board, index) => ({
    ...nearbyStops[index],
    rows: board.rows,
    endTime: board.endTime,
    dataState: getStopState(board, pollState, now),
  }));

  const loadState = useLoadState(
    boards.length > 0
      ? combineDataStates(boards.map(({ dataState }) => dataState))
      : stopsState,
    departuresQueries.map(({ key }) => key),
  );
  return { nearbyStops, boards, loadState };
}
