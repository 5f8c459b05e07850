import { createStopLink, createTabLink } from '../../domain/links';
import type { Board, Disruption, Favourite } from '../../domain/types';
import { i18n } from '../../i18n/i18n';
import {
  PAYLOAD_VERSION,
  type BoardSnapshot,
  type DisruptionSummary,
  type UpdateTime,
  type WidgetSnapshot,
} from '../types';
import { createFavouriteQuery, getBoardKey } from './boardQuery';
import {
  buildBoardSnapshot,
  buildBoardWithoutData,
} from './buildBoardSnapshot';
import { buildDisruptionSummary } from './buildDisruptionSummary';
import {
  formatMissingData,
  getErrorCode,
  type SourceResult,
} from './sourceResult';

export interface WidgetResults {
  /** Keyed by `getBoardKey`. */
  boards: Map<string, SourceResult<Board>>;
  disruptions: SourceResult<Disruption[]>;
}

export const NO_RESULTS: WidgetResults = {
  boards: new Map(),
  disruptions: undefined,
};

export interface WidgetSnapshotInput {
  /** The favourites that the widgets show, in order. */
  favourites: Favourite[];
  results: WidgetResults;
  previousSnapshot: WidgetSnapshot | null;
  now: number;
}

/** Earlier data survives a failure, unless its source is no longer configured. */
function shouldKeepPrevious(
  previous: { updatedAt: UpdateTime | null },
  result: SourceResult<unknown>,
): boolean {
  return (
    result === undefined ||
    (result.status === 'rejected' &&
      previous.updatedAt !== null &&
      getErrorCode(result.reason) !== 'notConfigured')
  );
}

function buildFavouriteBoard(
  favourite: Favourite,
  { results, previousSnapshot, now }: WidgetSnapshotInput,
): BoardSnapshot {
  const query = createFavouriteQuery(favourite);
  const key = getBoardKey(query);
  const result = results.boards.get(key);
  const previous = previousSnapshot?.boards.find(board => board.key === key);
  if (previous && shouldKeepPrevious(previous, result)) {
    // The stop id can have been repaired since `previous` was built.
    return { ...previous, stop: query.stop, link: createStopLink(query.stop) };
  }
  return result?.status === 'fulfilled'
    ? buildBoardSnapshot(query, result.value.departures, now)
    : buildBoardWithoutData(query, formatMissingData(result));
}

function buildWidgetDisruptions(input: WidgetSnapshotInput): DisruptionSummary {
  const result = input.results.disruptions;
  const previous = input.previousSnapshot?.disruptions;
  return previous && shouldKeepPrevious(previous, result)
    ? previous
    : buildDisruptionSummary(result, input.now);
}

/** Runs in the app and, through JavaScriptCore, in the iOS widget extension. */
export function buildWidgetSnapshot(
  input: WidgetSnapshotInput,
): WidgetSnapshot {
  return {
    version: PAYLOAD_VERSION,
    boards: input.favourites.map(favourite =>
      buildFavouriteBoard(favourite, input),
    ),
    emptyText: i18n.t('companion.noFavourites'),
    emptyLink: createTabLink('departures'),
    disruptions: buildWidgetDisruptions(input),
  };
}
