// What a station's board shows that the request for its rows does not return.
import { getDepartureTime } from '../../domain/boards/board';
import { coversTime } from '../../domain/boards/boardResponses';
import {
  selectBoard,
  type BoardSelection,
} from '../../domain/boards/boardSelection';
import { HOUR_MS, isRecent, MINUTE_MS } from '../../domain/time/time';
import type { DataLayer } from '../DataLayer';
import { createPeriodRequest, type BoardRequestFactory } from './boardRequests';
import {
  getBoardQueryKey,
  requestRows,
  type BoardRequestQuery,
} from './requestRows';

/** A train can drop a call while its row stays the same. */
const MAX_CALLS_AGE_MS = 10 * MINUTE_MS;
/** For the trains that join the selected rows next. A long board adds half of its train count. */
const EXTRA_TRAIN_COUNT = 8;
const MAX_REPLACEMENT_PERIOD_MS = 3 * HOUR_MS;

/** Asks for all trains of `selection.periodMs`, or else for the selected trains without recent calls. */
const createTrainCallsRequest: BoardRequestFactory = (
  responses,
  selection,
  now,
) => {
  const { rowCount, periodMs = 0 } = selection;
  const { rows, startTime } = selectBoard(responses, selection, now);
  if (periodMs > 0) {
    return { mode: 'train', startTime, rowCount: EXTRA_TRAIN_COUNT, periodMs };
  }

  const trainResponses = responses.filter(
    ({ mode, receivedAt }) =>
      mode === 'train' && isRecent(receivedAt, MAX_CALLS_AGE_MS, now),
  );
  const trainTimes = rows
    .slice(0, rowCount)
    .filter(({ departure }) => departure.mode === 'train')
    .map(({ departure }) => getDepartureTime(departure));
  const times = trainTimes.filter(
    time =>
      !trainResponses.some(response => coversTime(response, 'train', time)),
  );
  if (times.length === 0) {
    return null;
  }
  return {
    mode: 'train',
    startTime: Math.min(...times),
    rowCount:
      times.length +
      Math.max(EXTRA_TRAIN_COUNT, Math.ceil(trainTimes.length / 2)),
    periodMs,
  };
};

/** Asks for the buses of the period that the selected trains cover. */
const createReplacementBusRequest: BoardRequestFactory = (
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

/** Only a response for trains has their later calls. */
export function createTrainCallsQuery(
  dataLayer: DataLayer,
  selection: BoardSelection,
): BoardRequestQuery {
  const { rowCount, periodMs } = selection;
  return {
    key: [...getBoardQueryKey('trainCalls', selection), rowCount, periodMs],
    async loadValue() {
      await requestRows(dataLayer, selection, createTrainCallsRequest);
    },
    refreshIntervalMs: MINUTE_MS,
  };
}

/** A response for trains lacks the buses that replace them. */
export function createReplacementBusQuery(
  dataLayer: DataLayer,
  selection: BoardSelection,
): BoardRequestQuery {
  return {
    key: getBoardQueryKey('replacementBuses', selection),
    async loadValue() {
      await requestRows(dataLayer, selection, createReplacementBusRequest);
    },
    refreshIntervalMs: MINUTE_MS,
    isPolled: true,
  };
}
