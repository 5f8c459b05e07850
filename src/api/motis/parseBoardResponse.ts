// Also runs in the iOS widget extension, which has only ECMAScript globals.
import { z } from 'zod/v3';
import { getLineDirectionKey } from '../../domain/boards/lineFilter';
import { isPartOfStation } from '../../domain/places/stationArea';
import type { Board, BoardStop, Stop } from '../../domain/types';
import type { BoardRequest } from '../../services/TravelProvider';
import { groupItems, removeDuplicates } from '../../domain/collections';
import { parseTripId } from '../http/parseTripId';
import { parseRows, parseValue, rowsSchema } from '../http/validation';
import { convertStopTimes, type BoardEntry } from './convertStopTimes';
import { getBoardEndTime } from './getBoardEndTime';
import { parseStopModes } from './modes';
import { parseNotices } from './parseNotices';
import { stopSchema, stopTimeSchema, type MotisStopTime } from './schemas';
import { splitStopName } from './stopNames';
import {
  assertStopLocation,
  convertStop,
  createUnknownStopError,
  findMatchingStop,
  groupStopCopies,
  mergeStopCopies,
} from './stops';

const responseSchema = z.object({
  // `stopId` is absent when the server has used the request's `center`.
  place: stopSchema
    .partial({ stopId: true })
    .extend({ alerts: rowsSchema.nullish() }),
  stopTimes: rowsSchema,
  nextPageCursor: z.string().nullish(),
});

/** The radius of a station's request also holds unrelated stops. */
function selectOwnRows(
  stopTimes: MotisStopTime[],
  stop: BoardStop,
): MotisStopTime[] {
  return stopTimes.filter(
    ({ place, mode }) =>
      stop.kind !== 'station' ||
      mode === 'train' ||
      isPartOfStation({ ...place, ...splitStopName(place.name) }, stop),
  );
}

function identifyStop(reference: BoardStop, stopTimes: MotisStopTime[]): Stop {
  const rowStops = stopTimes.map(row => convertStop(row.place, [row.mode]));
  const candidates = groupStopCopies(rowStops).map(mergeStopCopies);
  const isStation = reference.kind === 'station';
  const stop = findMatchingStop(
    reference,
    candidates.filter(({ kind }) => !isStation || kind === 'station'),
  );
  // A page without a train does not give a station's id, so the old one stays.
  if (stop === null && isStation && stopTimes.length > 0) {
    return { town: '', modes: ['train'], ...reference, kind: 'station' };
  }
  if (stop === null) {
    throw createUnknownStopError(reference.id);
  }
  return stop;
}

function getAlertKey(alert: unknown): string {
  return JSON.stringify(alert);
}

/**
 * Returns the entries of the feed with the most rows. A foreign feed can attach
 * the alerts of its whole network to its one cross-border line.
 */
function selectMainFeedEntries(entries: BoardEntry[]): BoardEntry[] {
  const feeds = groupItems(
    entries,
    ({ departure }) => parseTripId(departure.tripId)?.feedTag ?? '',
  );
  return (
    feeds.sort((first, second) => second.length - first.length).at(0) ?? []
  );
}

/**
 * Returns the alerts about the stop or a line, which every row of a line and
 * direction carries. An alert about one trip belongs to that trip's screen.
 */
function getBoardAlerts(entries: BoardEntry[]): unknown[] {
  const lines = groupItems(selectMainFeedEntries(entries), entry =>
    getLineDirectionKey(entry.departure),
  );
  const alerts = lines.flatMap(rows => {
    const rowAlerts = rows.flatMap(row => row.stopTime.place.alerts ?? []);
    return groupItems(rowAlerts, getAlertKey)
      .filter(copies => copies.length >= rows.length)
      .map(([alert]) => alert);
  });
  return removeDuplicates(alerts, getAlertKey);
}

/**
 * Converts the parsed JSON body of /api/v6/stoptimes. Throws a ProviderError,
 * of kind "notFound" when the board is not located at `request.stop`.
 */
export function parseBoardResponse(
  body: unknown,
  request: BoardRequest,
  now: number,
): Board {
  const response = parseValue(responseSchema, body, 'board');
  const { place, nextPageCursor } = response;
  assertStopLocation(request.stop, [place]);

  const stopTimes = parseRows(stopTimeSchema, response.stopTimes, 'stopTimes');
  const entries = convertStopTimes(
    selectOwnRows(stopTimes, request.stop),
    request.direction,
  ).filter(
    ({ departure }) => request.mode === null || departure.mode === request.mode,
  );
  const alerts = [...(place.alerts ?? []), ...getBoardAlerts(entries)];
  const { stopId } = place;
  const stop = stopId
    ? convertStop({ ...place, stopId }, parseStopModes(place.modes ?? []))
    : identifyStop(request.stop, stopTimes);
  // A trip gives the id of a station's tram stop, which can have the station's name.
  const isStation =
    request.stop.kind === 'station' && stop.name === request.stop.name;
  return {
    stop: isStation ? { ...stop, kind: 'station' } : stop,
    departures: entries.map(entry => entry.departure),
    notices: parseNotices(alerts, now, now),
    endTime: nextPageCursor ? getBoardEndTime(stopTimes, request, now) : null,
  };
}
