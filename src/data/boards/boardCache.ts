import { z } from 'zod/v3';
import type { BoardResponse } from '../../domain/boards/boardResponses';
import { findFavourite } from '../../domain/boards/favourites';
import { createStopReference, isSameStop } from '../../domain/places/stop';
import type { BoardDirection, StopReference } from '../../domain/types';
import type { Clock } from '../../services/device';
import type { UserDataStore } from '../../store/userDataStore';
import type { ResponseCache, ResponseKey } from '../responseCache';
import { recordKeySchema, stopResponsesSchema } from './boardSchema';

/** Not counting those of favourites. */
const MAX_STORED_BOARD_COUNT = 30;

/** Android cannot read a record of more than 2 MB. */
const MAX_STORED_ROW_COUNT = 600;

/** One record for each stop and direction. */
const BOARD_GROUP = 'stopBoard';
/** One record for all stops of the latest request around a position. */
const AREA_GROUP = 'areaBoards';
const areaSchema = z.array(stopResponsesSchema);

export interface BoardId {
  stop: StopReference;
  direction: BoardDirection;
}

export interface StopResponses extends BoardId {
  responses: BoardResponse[];
}

/** Keeps the responses of each stop across restarts. */
export interface BoardCache {
  readBoard(boardId: BoardId): StopResponses;
  writeBoard(board: StopResponses): void;
  writeAreaBoards(boards: StopResponses[]): void;
  removeBoards(): void;
}

export function isSameBoard(first: BoardId, second: BoardId): boolean {
  return (
    first.direction === second.direction && isSameStop(first.stop, second.stop)
  );
}

function createRecordKey({ stop, direction }: BoardId): ResponseKey {
  return [BOARD_GROUP, { direction, stop: createStopReference(stop) }];
}

function parseRecordKey([, boardId]: ResponseKey): BoardId | undefined {
  return recordKeySchema.safeParse(boardId).data;
}

function getLatestTime({ responses }: StopResponses): number {
  return responses.at(-1)?.receivedAt ?? 0;
}

/** Omits the responses that start after the first MAX_STORED_ROW_COUNT rows. */
function limitRowCount(board: StopResponses): StopResponses {
  const countEarlierRows = ({ startTime }: BoardResponse): number =>
    board.responses
      .filter(other => other.startTime < startTime)
      .reduce((count, { departures }) => count + departures.length, 0);
  const responses = board.responses.filter(
    response => countEarlierRows(response) < MAX_STORED_ROW_COUNT,
  );
  return { ...board, responses };
}

export function createBoardCache(
  responseCache: ResponseCache,
  userDataStore: UserDataStore,
  clock: Clock,
): BoardCache {
  let areaBoards: StopResponses[] | undefined;

  function isFavouriteRecord(key: ResponseKey): boolean {
    const boardId = parseRecordKey(key);
    const { favourites } = userDataStore.getState();
    return Boolean(boardId && findFavourite(favourites, boardId.stop));
  }

  return {
    readBoard(boardId) {
      const key = responseCache.listKeys(BOARD_GROUP).find(recordKey => {
        const recordId = parseRecordKey(recordKey);
        return recordId && isSameBoard(recordId, boardId);
      });
      const { stop, direction } = boardId;
      const board = (key &&
        responseCache.readResponse(key, stopResponsesSchema)?.value) ?? {
        stop,
        direction,
        responses: [],
      };
      areaBoards ??= responseCache.readResponse(
        [AREA_GROUP],
        areaSchema,
      )?.value;
      const areaBoard = areaBoards?.find(other => isSameBoard(other, boardId));
      return areaBoard && getLatestTime(areaBoard) > getLatestTime(board)
        ? { ...board, responses: areaBoard.responses }
        : board;
    },

    writeBoard: board =>
      responseCache.writeResponse(
        createRecordKey(board),
        { value: limitRowCount(board), receivedAt: clock.getCurrentTime() },
        {
          schema: stopResponsesSchema,
          maxCount: MAX_STORED_BOARD_COUNT,
          isPinned: isFavouriteRecord,
        },
      ),

    writeAreaBoards(boards) {
      areaBoards = boards;
      responseCache.writeResponse(
        [AREA_GROUP],
        { value: boards, receivedAt: clock.getCurrentTime() },
        { schema: areaSchema, maxCount: 1 },
      );
    },

    removeBoards() {
      areaBoards = [];
      [BOARD_GROUP, AREA_GROUP].forEach(responseCache.removeGroup);
    },
  };
}
