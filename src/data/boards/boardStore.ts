import { createStore } from 'zustand/vanilla';
import {
  addBoardResponse,
  type BoardResponse,
} from '../../domain/boards/boardResponses';
import type { StopReference } from '../../domain/types';
import type { Clock } from '../../services/device';
import { getResponseTime } from '../getResponseTime';
import {
  isSameBoard,
  type BoardCache,
  type BoardId,
  type StopResponses,
} from './boardCache';

const MAX_LOADED_BOARD_COUNT = 300;

export type NewBoardResponse = Omit<
  BoardResponse,
  'requestIndex' | 'receivedAt'
>;

/** The one set of rows of each stop, from which every screen, widget and watch selects. */
export interface BoardStore {
  /** The result keeps its identity until the stop has another response. */
  getResponses(boardId: BoardId): BoardResponse[];
  /**
   * Call it before a request, and pass the response to the returned function.
   * A response does not replace that of a later request, whatever the clock says.
   */
  startRequest(boardId: BoardId): (response: NewBoardResponse) => void;
  /**
   * Like startRequest, for the departures around a position. The rows of
   * `areaStops` are stored together, also those that `responses` does not cover.
   */
  startAreaRequest(): (
    responses: NewBoardResponse[],
    areaStops: StopReference[],
  ) => void;
  /** Adds a response that another process received, so only its time gives its order. */
  importResponse(
    boardId: BoardId,
    response: NewBoardResponse,
    receivedAt: number,
  ): void;
  subscribe(listener: () => void): () => void;
  /** Deletes all rows, in memory and in storage. */
  clearBoards(): void;
}

export function createBoardStore(cache: BoardCache, clock: Clock): BoardStore {
  const changes = createStore(() => ({}));
  /** The board with the latest response comes first. */
  let loadedBoards: StopResponses[] = [];
  let requestCount = 0;

  function loadBoard(boardId: BoardId): StopResponses {
    const storedBoard = cache.readBoard(boardId);
    // Stored responses precede every request of this runtime.
    const responses = storedBoard.responses.map((response, index) => ({
      ...response,
      requestIndex: index - storedBoard.responses.length,
    }));
    const board = { ...storedBoard, responses };
    loadedBoards.push(board);
    return board;
  }

  function getBoard(boardId: BoardId): StopResponses {
    return (
      loadedBoards.find(board => isSameBoard(board, boardId)) ??
      loadBoard(boardId)
    );
  }

  function addResponse(
    boardId: BoardId,
    response: NewBoardResponse,
    requestIndex: number,
    receivedAt: number,
  ): StopResponses {
    const previousBoard = getBoard(boardId);
    const responses = addBoardResponse(previousBoard.responses, {
      ...response,
      requestIndex,
      receivedAt,
    });
    const board = { ...previousBoard, responses };
    loadedBoards = [
      board,
      ...loadedBoards.filter(other => other !== previousBoard),
    ].slice(0, MAX_LOADED_BOARD_COUNT);
    return board;
  }

  function publishBoard(board: StopResponses): void {
    cache.writeBoard(board);
    changes.setState({});
  }

  return {
    getResponses: boardId => getBoard(boardId).responses,
    subscribe: changes.subscribe,

    startRequest(boardId) {
      const requestIndex = requestCount++;
      const requestTime = clock.getCurrentTime();
      return response => {
        const receivedAt = getResponseTime(clock, requestTime);
        publishBoard(addResponse(boardId, response, requestIndex, receivedAt));
      };
    },

    startAreaRequest() {
      const requestIndex = requestCount++;
      const requestTime = clock.getCurrentTime();
      const direction = 'departures';
      return (responses, areaStops) => {
        const receivedAt = getResponseTime(clock, requestTime);
        for (const response of responses) {
          addResponse(
            { stop: response.stop, direction },
            response,
            requestIndex,
            receivedAt,
          );
        }
        cache.writeAreaBoards(
          areaStops.map(stop => getBoard({ stop, direction })),
        );
        changes.setState({});
      };
    },

    importResponse(boardId, response, receivedAt) {
      const { responses } = getBoard(boardId);
      const laterResponse = responses.find(
        other => other.receivedAt > receivedAt,
      );
      const requestIndex = laterResponse
        ? laterResponse.requestIndex - 1
        : (responses.at(-1)?.requestIndex ?? -1);
      publishBoard(addResponse(boardId, response, requestIndex, receivedAt));
    },

    clearBoards() {
      cache.removeBoards();
      loadedBoards = [];
      changes.setState({});
    },
  };
}
