import { getDepartureTime } from '../../domain/boards/board';
import { selectBoard } from '../../domain/boards/boardSelection';
import { isMissingCalls } from '../../domain/boards/laterCalls';
import type { BoardRequestFactory } from './boardRequests';

/** For the trains that join the selected rows next. */
const EXTRA_TRAIN_COUNT = 8;

/**
 * Only a response for trains has their calls. This asks for the selected trains
 * that lack them, or for all trains of `selection.periodMs`.
 */
export const createTrainCallsRequest: BoardRequestFactory = (
  responses,
  selection,
  now,
) => {
  const { stop, direction, rowCount, periodMs = 0 } = selection;
  const { rows, startTime, allDepartures } = selectBoard(
    responses,
    selection,
    now,
  );
  const request = { stop, direction, mode: 'train', periodMs } as const;
  if (periodMs > 0) {
    return { ...request, startTime, rowCount: EXTRA_TRAIN_COUNT };
  }

  const trains = rows
    .slice(0, rowCount)
    .map(({ departure }) => departure)
    .filter(isMissingCalls);
  const isUnsupported =
    responses.some(({ mode }) => mode === 'train') &&
    allDepartures.every(({ laterCalls }) => laterCalls === null);
  if (direction === 'arrivals' || trains.length === 0 || isUnsupported) {
    return null;
  }
  return {
    ...request,
    startTime: getDepartureTime(trains[0]),
    rowCount: trains.length + EXTRA_TRAIN_COUNT,
  };
};
