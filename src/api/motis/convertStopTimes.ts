import { calculateDelayMinutes } from '../../domain/time/time';
import type { BoardDirection, Departure } from '../../domain/types';
import { ProviderError } from '../../services/ProviderError';
import { groupItems } from '../../domain/collections';
import { parseTripId } from '../http/parseTripId';
import { getPlatforms } from './calls';
import { convertLine } from './convertLine';
import type { MotisStopTime } from './schemas';
import { formatStopName, splitStopName } from './stopNames';
import { isSameStopArea } from './stops';

/** A departure with the response row from which it was converted. */
export interface BoardEntry {
  departure: Departure;
  stopTime: MotisStopTime;
}

function getDestination(stopTime: MotisStopTime, isArrival: boolean): string {
  const { place, headsign, tripFrom, tripTo } = stopTime;
  if (!isArrival && headsign) {
    return headsign;
  }
  const terminus = isArrival ? tripFrom : tripTo;
  return formatStopName(terminus?.name ?? '', splitStopName(place.name).town);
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
  return {
    stopId: place.parentId || place.stopId,
    tripId: stopTime.tripId,
    destination: getDestination(stopTime, isArrival),
    plannedTime,
    expectedTime,
    delayMin: calculateDelayMinutes(plannedTime, expectedTime),
    cancelled: Boolean(stopTime.cancelled || stopTime.tripCancelled),
    realtime: expectedTime !== null,
    // The source of a timetabled trip is a file name and its line numbers.
    isAdded:
      stopTime.displayName === '?' || /^RT(:|$)/.test(stopTime.source ?? ''),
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
