import {
  getSelectionStartTime,
  type BoardSelection,
} from '../../domain/boards/boardSelection';
import { getStopKey } from '../../domain/boards/stopBoard';
import type { BoardStop } from '../../domain/types';
import type { DataLayer } from '../DataLayer';
import type { ProviderQuery } from '../providerQuery';
import type { ResponseKey } from '../responseCache';
import type { BoardRequestFactory } from './boardRequests';

export const BOARD_QUERY_GROUP = 'boardRequest';

/** The rows go to the board store, so the query itself has no value. */
export type BoardRequestQuery = ProviderQuery<void>;

export function getBoardQueryKey(
  name: string,
  selection: BoardSelection,
): ResponseKey {
  const { stop, direction, mode = null, startTime = null } = selection;
  return [
    BOARD_QUERY_GROUP,
    name,
    getStopKey(stop),
    direction,
    mode,
    startTime,
  ];
}

/** Sends the request that `createRequest` makes. Resolves with false when it makes none. */
export async function requestRows(
  { services: { travelProvider, clock }, boardStore, stopIdRepair }: DataLayer,
  selection: BoardSelection,
  createRequest: BoardRequestFactory,
  signal?: AbortSignal,
): Promise<boolean> {
  const now = clock.getCurrentTime();
  const responses = boardStore.getResponses(selection);
  const request = createRequest(responses, selection, now);
  if (request === null) {
    return false;
  }
  const stop: BoardStop = {
    kind: responses.at(-1)?.stop.kind,
    ...stopIdRepair.applyCurrentId(selection.stop),
  };
  const addResponse = boardStore.startRequest(selection);
  const board = await travelProvider.getDepartures(
    { ...request, stop, direction: selection.direction },
    signal,
  );
  stopIdRepair.recordCurrentId(selection.stop, board.stop.id);
  addResponse({
    ...board,
    mode: request.mode,
    startTime: getSelectionStartTime(request, now),
    isPartial: false,
  });
  return true;
}
