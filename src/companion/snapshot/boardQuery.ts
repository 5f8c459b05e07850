import type { BoardRequest } from '../../services/TravelProvider';
import { getLineDirectionKey } from '../../domain/boards/lineFilter';
import { restoreStop } from '../../domain/places/stop';
import type {
  BoardDirection,
  Favourite,
  LineDirection,
  Stop,
  StopReference,
} from '../../domain/types';

export const MAX_ROW_COUNT = 40;
// The provider cannot filter by line, so a filtered board requests more rows.
const FILTERED_REQUEST_ROW_COUNT = 120;

/** What one board of a widget or the watch shows. */
export interface BoardQuery {
  stop: StopReference;
  direction: BoardDirection;
  lineFilter: LineDirection[];
}

/** Omits the fields of `stop` that no payload declares. */
export function createStopReference(stop: Stop): StopReference {
  const { id, name, lat, lon } = stop;
  return { id, name, lat, lon };
}

export function createFavouriteQuery(favourite: Favourite): BoardQuery {
  return {
    stop: createStopReference(restoreStop(favourite)),
    direction: 'departures',
    lineFilter: favourite.lineFilter,
  };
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

export function createBoardRequest(query: BoardQuery): BoardRequest {
  const { stop, direction, lineFilter } = query;
  return {
    stop,
    direction,
    // Only a prepared request for every mode outlives a change of the stop id.
    mode: null,
    rowCount:
      lineFilter.length > 0 ? FILTERED_REQUEST_ROW_COUNT : MAX_ROW_COUNT,
    startTime: null,
    periodMs: 0,
  };
}
