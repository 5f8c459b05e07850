import { getDepartureTime } from '../../domain/boards/board';
import { selectBoard } from '../../domain/boards/boardSelection';
import { isMissingCalls } from '../../domain/boards/laterCalls';
import { HOUR_MS } from '../../domain/time/time';
import { createPeriodRequest, type BoardRequestFactory } from './boardRequests';

/** For the trains that join the selected rows next. */
const EXTRA_TRAIN_COUNT = 8;
const MAX_REPLACEMENT_PERIOD_MS = 3 * HOUR_MS;

/**
 * Only a response for trains has their calls. This asks for the selected trains
 * that lack them, or for all trains of `selection.periodMs`.
 */
export const createTrainCallsRequest: BoardRequestFactory = (
  responses,
  selection,
  now,
) => {
  const { direction, rowCount, periodMs = 0 } = selection;
  const { rows, startTime, allDepartures } = selectBoard(
    responses,
    selection,
    now,
  );
  const request = { mode: 'train', periodMs } as const;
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

/** A response for trains lacks their replacement buses. This asks for the buses of its period. */
export const createReplacementBusRequest: BoardRequestFactory = (
  responses,
  selection,
  now,
) => {
  const { stop, direction } = selection;
  const { startTime, endTime } = selectBoard(responses, selection, now);
  const periodMs = Math.min(endTime - startTime, MAX_REPLACEMENT_PERIOD_MS);
  return createPeriodRequest(
    responses,
    { stop, direction, startTime, periodMs, mode: 'bus', rowCount: 0 },
    now,
  );
};
