import { calculateDelayMinutes } from '../../domain/time/time';
import type { Destination } from '../../domain/trips/destination';
import type { BoardDirection, Departure, LaterCall } from '../../domain/types';
import { ProviderError } from '../../services/ProviderError';
import { groupItems } from '../../domain/collections';
import { parseTripId } from '../http/parseTripId';
import { getPlatforms } from './calls';
import { convertLine } from './convertLine';
import { getDestination } from './getDestination';
import { parseNotices } from './parseNotices';
import type { MotisStopTime } from './schemas';
import { formatStopName, splitStopName } from './stopNames';
import { isSameStopArea } from './stops';

/** A departure with the response row from which it was converted. */
export interface BoardEntry {
  departure: Departure;
  stopTime: MotisStopTime;
}

function getRowDestination(
  stopTime: MotisStopTime,
  isArrival: boolean,
  town: string,
): Destination {
  const { headsign, tripFrom, cancelled } = stopTime;
  if (isArrival) {
    return {
      destination: formatStopName(tripFrom?.name ?? '', town),
      plannedDestination: null,
    };
  }
  return cancelled && headsign
    ? { destination: headsign, plannedDestination: null }
    : getDestination(stopTime, town);
}

function getLaterCalls(
  { nextStops }: MotisStopTime,
  town: string,
): LaterCall[] | null {
  return (
    nextStops
      ?.filter(stop => !stop.cancelled && stop.dropoffType !== 'NOT_ALLOWED')
      .map(({ name, importance = 0 }) => ({
        name: formatStopName(name, town),
        importance: Number(importance.toPrecision(3)),
      })) ?? null
  );
}

/** Returns null for a row without a planned time. */
function convertStopTime(
  stopTime: MotisStopTime,
  isArrival: boolean,
): Departure | null {
  const { place } = stopTime;
  const [plannedTime, reportedTime] = isArrival
    ? [place.scheduledArrival, place.arrival]
    : [place.scheduledDeparture, place.departure];
  if (plannedTime === undefined) {
    return null;
  }
  const expectedTime = stopTime.realTime && reportedTime ? reportedTime : null;
  const { name, town } = splitStopName(place.name);
  const time = Date.parse(plannedTime);
  return {
    stopId: place.parentId || place.stopId,
    tripId: stopTime.tripId,
    boardingPoint: {
      id: place.stopId,
      name,
      town,
      lat: place.lat,
      lon: place.lon,
    },
    directionId: stopTime.directionId ?? null,
    ...getRowDestination(stopTime, isArrival, town),
    laterCalls: getLaterCalls(stopTime, town),
    plannedTime,
    expectedTime,
    delayMin: calculateDelayMinutes(plannedTime, expectedTime),
    cancelled: Boolean(stopTime.cancelled || stopTime.tripCancelled),
    isSkipped: Boolean(stopTime.cancelled && !stopTime.tripCancelled),
    realtime: expectedTime !== null,
    // The source of a timetabled trip is a file name and its line numbers.
    isAdded:
      stopTime.displayName === '?' || /^RT(:|$)/.test(stopTime.source ?? ''),
    noticeTitles: parseNotices(place.alerts ?? [], time, time).map(
      notice => notice.title,
    ),
    ...convertLine(stopTime),
    ...getPlatforms(place),
  };
}

/** The feeds of two countries name a cross-border trip and its stops differently. */
function isCopyFromOtherFeed(
  { stopTime: first }: BoardEntry,
  { stopTime: second }: BoardEntry,
): boolean {
  if (!first.tripTo || !second.tripTo) {
    return false;
  }
  return (
    parseTripId(first.tripId)?.feedTag !==
      parseTripId(second.tripId)?.feedTag &&
    isSameStopArea(first.tripTo, second.tripTo)
  );
}

function selectMostDetailedCopy(copies: BoardEntry[]): BoardEntry {
  return (
    copies.find(({ departure }) => departure.realtime || departure.cancelled) ??
    copies.find(({ departure }) => departure.lineColor !== null) ??
    copies[0]
  );
}

/** A cancellation also disallows boarding, but the traveller must see that row. */
function isListed({ departure, stopTime }: BoardEntry): boolean {
  return departure.cancelled || stopTime.pickupDropoffType !== 'NOT_ALLOWED';
}

/** Returns one entry for each vehicle that belongs on the board. */
export function convertStopTimes(
  stopTimes: MotisStopTime[],
  direction: BoardDirection,
): BoardEntry[] {
  const entries = stopTimes.flatMap(stopTime => {
    const departure = convertStopTime(stopTime, direction === 'arrivals');
    return departure ? [{ departure, stopTime }] : [];
  });
  if (entries.length === 0 && stopTimes.length > 0) {
    throw new ProviderError(
      'invalidResponse',
      `Invalid stopTimes: no row has a planned time for ${direction}`,
    );
  }
  return groupItems(
    entries.filter(isListed),
    ({ departure: { mode, line, plannedTime } }) =>
      `${mode}|${line}|${plannedTime}`,
    isCopyFromOtherFeed,
  ).map(selectMostDetailedCopy);
}
