import { findFavourite } from '../../domain/boards/favourites';
import { getLineDirectionKey } from '../../domain/boards/lineFilter';
import { restoreStop } from '../../domain/places/stop';
import type {
  BoardDirection,
  BoardStop,
  Favourite,
  LineDirection,
} from '../../domain/types';
import type { BoardRequest } from '../../services/TravelProvider';

/** An hour at 3 rows a minute, and the rows of the current minute. */
export const MAX_ROW_COUNT = 185;

/** What one board of a widget or the watch shows. */
export interface BoardQuery {
  stop: BoardStop;
  direction: BoardDirection;
  lineFilter: LineDirection[];
}

export function createFavouriteQuery(favourite: Favourite): BoardQuery {
  return {
    stop: restoreStop(favourite),
    direction: 'departures',
    lineFilter: favourite.lineFilter,
  };
}

/** Applies the line filter of `stop` when it is a favourite. */
export function createStopQuery(
  stop: BoardStop,
  direction: BoardDirection,
  favourites: Favourite[],
): BoardQuery {
  const favourite = findFavourite(favourites, stop);
  if (favourite === undefined) {
    return { stop, direction, lineFilter: [] };
  }
  // The `destination` of an arrival is its origin, so only the line can match.
  const lineFilter =
    direction === 'arrivals'
      ? favourite.lineFilter.map(({ mode, line }) => ({
          mode,
          line,
          destination: null,
        }))
      : favourite.lineFilter;
  return { stop: restoreStop(favourite), direction, lineFilter };
}

/** Excludes the stop id, which a new timetable feed can change or reassign. */
export function getBoardKey({
  stop,
  direction,
  lineFilter,
}: BoardQuery): string {
  const lineKeys = lineFilter.map(getLineDirectionKey).sort();
  return [direction, stop.name, stop.lat, stop.lon, ...lineKeys].join(';');
}

/** The one request that an Apple extension sends for a board. */
export function createBoardRequest({
  stop,
  direction,
}: Pick<BoardQuery, 'stop' | 'direction'>): BoardRequest {
  return {
    stop,
    direction,
    // Only a prepared request for every mode outlives a change of the stop id.
    mode: null,
    startTime: null,
    // Unlike a period, a row count also bounds the extension's memory at a hub.
    rowCount: MAX_ROW_COUNT,
    periodMs: 0,
  };
}
