import type { TravellerInterests } from '../../domain/disruptions/disruptionList';
import { createTabLink } from '../../domain/links';
import type { DisruptionList, Favourite } from '../../domain/types';
import { i18n } from '../../i18n/i18n';
import { PAYLOAD_VERSION, type WidgetSnapshot } from '../types';
import { createFavouriteQuery, getBoardKey } from './boardQuery';
import { buildBoardSnapshot, type BoardRows } from './buildBoardSnapshot';
import { buildDisruptionSummary } from './buildDisruptionSummary';
import type { SourceResult } from './sourceResult';

export interface WidgetResults {
  /** Keyed by `getBoardKey`. */
  boards: Map<string, SourceResult<BoardRows>>;
  disruptions: SourceResult<DisruptionList>;
}

export const NO_RESULTS: WidgetResults = {
  boards: new Map(),
  disruptions: undefined,
};

export interface WidgetSnapshotInput {
  /** The favourites that the widgets show, in order. */
  favourites: Favourite[];
  interests: TravellerInterests;
  results: WidgetResults;
  previousSnapshot: WidgetSnapshot | null;
}

/** Runs in the app and, through JavaScriptCore, in the iOS widget extension. */
export function buildWidgetSnapshot({
  favourites,
  interests,
  results,
  previousSnapshot,
}: WidgetSnapshotInput): WidgetSnapshot {
  return {
    version: PAYLOAD_VERSION,
    boards: favourites.map(createFavouriteQuery).map(query => {
      const key = getBoardKey(query);
      const previousBoard = previousSnapshot?.boards.find(
        board => board.key === key,
      );
      return buildBoardSnapshot(query, results.boards.get(key), previousBoard);
    }),
    emptyText: i18n.t('companion.noFavourites'),
    emptyLink: createTabLink('departures'),
    disruptions: buildDisruptionSummary(
      results.disruptions,
      interests,
      previousSnapshot?.disruptions,
    ),
  };
}
