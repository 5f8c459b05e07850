import { z } from 'zod/v3';
import { getStopKey } from '../../domain/boards/stopBoard';
import { restoreStop } from '../../domain/places/stop';
import { HOUR_MS } from '../../domain/time/time';
import type { Board, Mode, StopReference } from '../../domain/types';
import type { BoardRequest } from '../../services/TravelProvider';
import { modeSchema } from '../../store/persistence/commonSchemas';
import type { DataLayer } from '../DataLayer';
import { LIVE_REFRESH_INTERVAL_MS, type ProviderQuery } from '../providerQuery';
import { boardSchema } from './boardSchema';

export const BOARD_GROUPS = ['board', 'stopModes'];

const FIRST_PAGE_ROW_COUNT = 30;
const MAX_CACHED_BOARD_COUNT = 30;
/** The provider cannot filter by line, and at a hub a first page spans minutes. */
export const LINE_SEARCH_ROW_COUNT = 120;

export type BoardSelection = Pick<BoardRequest, 'stop' | 'direction' | 'mode'>;

export async function requestBoard(
  { services, stopIdRepair }: DataLayer,
  request: BoardRequest,
): Promise<Board> {
  const board = await services.travelProvider.getDepartures({
    ...request,
    stop: stopIdRepair.applyCurrentId(request.stop),
  });
  stopIdRepair.recordCurrentId(request.stop, board.stop.id);
  return board;
}

export function createBoardQuery(
  dataLayer: DataLayer,
  selection: BoardSelection,
  rowCount: number = FIRST_PAGE_ROW_COUNT,
): ProviderQuery<Board> {
  const { stop, direction, mode } = selection;
  return {
    key: ['board', getStopKey(stop), direction, mode, rowCount],
    loadValue: () =>
      requestBoard(dataLayer, { ...selection, rowCount, cursor: null }),
    refreshIntervalMs: LIVE_REFRESH_INTERVAL_MS,
    isPolled: true,
    cachePolicy: {
      schema: boardSchema,
      maxCount: MAX_CACHED_BOARD_COUNT,
      isPinned: ([, stopKey]) =>
        dataLayer.userDataStore
          .getState()
          .favourites.some(
            favourite => getStopKey(restoreStop(favourite)) === stopKey,
          ),
    },
  };
}

export function createStopModesQuery(
  { services, stopIdRepair }: DataLayer,
  stop: StopReference,
): ProviderQuery<Mode[]> {
  return {
    key: ['stopModes', getStopKey(stop)],
    loadValue: () =>
      services.travelProvider.getStopModes(stopIdRepair.applyCurrentId(stop)),
    refreshIntervalMs: 12 * HOUR_MS,
    cachePolicy: {
      schema: z.array(modeSchema),
      maxCount: MAX_CACHED_BOARD_COUNT,
    },
  };
}
