import { getExpiryTime, MINUTE_MS, truncateToMinute } from '../time/time';
import type { Board, Departure, Mode } from '../types';
import { getDepartureKey, getDepartureTime } from './board';

/** A row that is missing this close to a response's start or end has only just crossed it. */
const BOUNDARY_MARGIN_MS = 2 * MINUTE_MS;

/** Every row of `mode` from `startTime` until `endTime`, minus the rows of later requests. */
export interface BoardResponse extends Board {
  /** Null stands for all modes. */
  mode: Mode | null;
  startTime: number;
  /**
   * True when it proves no absence: the request covered only part of the stop,
   * or a delay can have moved another row into its period since.
   */
  isPartial: boolean;
  requestIndex: number;
  receivedAt: number;
}

export function getEndTime({ endTime }: Pick<Board, 'endTime'>): number {
  return endTime ?? Infinity;
}

export function coversTime(
  response: BoardResponse,
  mode: Mode | null,
  time: number,
): boolean {
  return (
    (response.mode === null || response.mode === mode) &&
    response.startTime <= time &&
    time < getEndTime(response)
  );
}

/** Returns the end of the unbroken period from `startTime` that `responses` cover. */
export function getCoverageEndTime(
  responses: BoardResponse[],
  mode: Mode | null,
  startTime: number,
): number {
  return [...responses]
    .sort((first, second) => first.startTime - second.startTime)
    .reduce(
      (time, response) =>
        coversTime(response, mode, time) ? getEndTime(response) : time,
      startTime,
    );
}

/** Returns the rows of `response` that `laterResponse` lacks, although it covers their time. */
function listMissingRows(
  response: BoardResponse,
  laterResponse: BoardResponse,
): Departure[] {
  const laterKeys = new Set(laterResponse.departures.map(getDepartureKey));
  return response.departures.filter(departure => {
    const time = getDepartureTime(departure);
    return (
      !laterResponse.isPartial &&
      !laterKeys.has(getDepartureKey(departure)) &&
      coversTime(laterResponse, departure.mode, time) &&
      time + BOUNDARY_MARGIN_MS < getEndTime(laterResponse)
    );
  });
}

function removeReplacedRows(
  response: BoardResponse,
  laterResponse: BoardResponse,
): BoardResponse {
  const replacedKeys = new Set(
    [
      ...laterResponse.departures,
      ...listMissingRows(response, laterResponse),
    ].map(getDepartureKey),
  );
  const departures = response.departures.filter(
    row => !replacedKeys.has(getDepartureKey(row)),
  );
  return { ...response, departures };
}

/** A missing row that has not left early is delayed beyond the end of `laterResponse`. */
function applyLaterResponse(
  responses: BoardResponse[],
  laterResponse: BoardResponse,
): BoardResponse[] {
  const hasDelayedRow = responses
    .flatMap(response => listMissingRows(response, laterResponse))
    .some(
      row =>
        getDepartureTime(row) >= laterResponse.startTime + BOUNDARY_MARGIN_MS,
    );
  return responses.map(response => ({
    ...removeReplacedRows(response, laterResponse),
    isPartial:
      response.isPartial ||
      (hasDelayedRow && getEndTime(response) > getEndTime(laterResponse)),
  }));
}

/** Only a request for trains returns their calls, which last while the destination does. */
function restoreLaterCalls(
  response: BoardResponse,
  otherResponses: BoardResponse[],
): BoardResponse {
  const getKey = (departure: Departure): string =>
    `${getDepartureKey(departure)}|${departure.destination}`;
  const callsByKey = new Map(
    otherResponses
      .flatMap(({ departures }) => departures)
      .map(departure => [getKey(departure), departure.laterCalls]),
  );
  return {
    ...response,
    departures: response.departures.map(departure => ({
      ...departure,
      laterCalls:
        departure.laterCalls ?? callsByKey.get(getKey(departure)) ?? null,
    })),
  };
}

function removeObsoleteResponses(
  responses: BoardResponse[],
  now: number,
): BoardResponse[] {
  return responses.filter((response, index) => {
    const { departures, mode, isPartial, startTime } = response;
    if (departures.some(row => getExpiryTime(getDepartureTime(row)) > now)) {
      return true;
    }
    const laterResponses = responses
      .slice(index + 1)
      .filter(other => other.mode === mode && (isPartial || !other.isPartial));
    const time = Math.max(startTime, truncateToMinute(now));
    return (
      getCoverageEndTime(laterResponses, mode, time) < getEndTime(response)
    );
  });
}

/**
 * Adds a response to those of a stop, which are in order of request. Each row
 * stays only in the response to the latest request that covers it.
 */
export function addBoardResponse(
  responses: BoardResponse[],
  newResponse: BoardResponse,
): BoardResponse[] {
  const earlierResponses = responses.filter(
    ({ requestIndex }) => requestIndex <= newResponse.requestIndex,
  );
  const laterResponses = responses.slice(earlierResponses.length);
  return removeObsoleteResponses(
    [
      ...applyLaterResponse(earlierResponses, newResponse),
      laterResponses.reduce(
        removeReplacedRows,
        restoreLaterCalls(newResponse, earlierResponses),
      ),
      ...laterResponses.map(other => restoreLaterCalls(other, [newResponse])),
    ],
    newResponse.receivedAt,
  );
}
