import {
  ProviderError,
  type ProviderErrorKind,
} from '../services/ProviderError';

export type LoadErrorKind = ProviderErrorKind | 'offline';

/** The state of one row, card or screen. Only "fresh" data is live or proves an absence. */
export type DataState =
  | { status: 'loading'; errorKind: null }
  | { status: 'error'; errorKind: LoadErrorKind }
  | { status: 'fresh'; errorKind: null; updatedAt: number }
  /** Too old to be live, while no request has failed. */
  | { status: 'stale'; errorKind: null; updatedAt: number }
  /** Cached data, while the device is offline or the latest request has failed. */
  | { status: 'offline'; errorKind: LoadErrorKind; updatedAt: number };

const STATUSES_BY_PRIORITY = [
  'fresh',
  'stale',
  'offline',
  'loading',
  'error',
] as const;

export function hasData<State extends DataState>(
  state: State,
): state is Extract<State, { updatedAt: number }> {
  return 'updatedAt' in state;
}

export function getErrorKind(error: unknown): ProviderErrorKind {
  return error instanceof ProviderError ? error.kind : 'invalidResponse';
}

export function getLoadErrorKind(
  error: Error | null,
  isOnline: boolean,
): LoadErrorKind | null {
  const errorKind = error && getErrorKind(error);
  return isOnline || errorKind === 'notConfigured' ? errorKind : 'offline';
}

export function getDataState(
  data: { updatedAt: number; isFresh: boolean } | undefined,
  errorKind: LoadErrorKind | null,
): DataState {
  if (!data || errorKind === 'notConfigured') {
    return errorKind
      ? { status: 'error', errorKind }
      : { status: 'loading', errorKind };
  }
  const { updatedAt, isFresh } = data;
  return errorKind
    ? { status: 'offline', errorKind, updatedAt }
    : { status: isFresh ? 'fresh' : 'stale', errorKind, updatedAt };
}

/**
 * Returns the state of a list: the best status of its rows, since a row with a
 * worse one is marked by itself, with the oldest time of that status.
 */
export function combineDataStates(states: DataState[]): DataState {
  const getRank = ({ status }: DataState): number =>
    STATUSES_BY_PRIORITY.indexOf(status);
  const getTime = (state: DataState): number =>
    hasData(state) ? state.updatedAt : 0;
  const sortedStates = [...states].sort(
    (first, second) =>
      getRank(first) - getRank(second) || getTime(first) - getTime(second),
  );
  return sortedStates.at(0) ?? { status: 'loading', errorKind: null };
}
