import { getTimetableDestination } from '../../domain/boards/lineFilter';
import { groupItems } from '../../domain/collections';
import { hasPlatformChanged } from '../../domain/places/stop';
import { truncateToMinute } from '../../domain/time/time';
import type { BoardDirection, Departure } from '../../domain/types';
import { parseTripId } from '../http/parseTripId';
import { compareFeedIds } from './compareFeedIds';
import type { BoardEntry } from './convertStopTimes';
import { getStopNameKey } from './stopNames';
import { isSameStopArea } from './stops';

function getFeedTag({ tripId }: Departure): string | undefined {
  return parseTripId(tripId)?.feedTag;
}

/**
 * A feed can end a train at the border, or be the only one that shortens it.
 * Equal headsigns do not suffice for buses, which can show one in both directions.
 */
function hasSameEnd(first: BoardEntry, second: BoardEntry): boolean {
  const [firstEnd, secondEnd] = [first.stopTime.tripTo, second.stopTime.tripTo];
  const [firstKey, secondKey] = [first, second].map(({ departure }) =>
    getStopNameKey(getTimetableDestination(departure)),
  );
  if (!firstEnd || !secondEnd) {
    return firstKey === secondKey;
  }
  return (
    isSameStopArea(firstEnd, secondEnd) ||
    (first.departure.mode === 'train' && firstKey === secondKey)
  );
}

/** Ignores the section, because the portions of a train stand at "11a" and "11b". */
function hasOtherTrack(first: Departure, second: Departure): boolean {
  const [firstTrack, secondTrack] = [first, second].map(
    ({ plannedPlatform, platform }) =>
      (plannedPlatform ?? platform)?.replace(/(\d) ?[a-z](-[a-z])?$/i, '$1'),
  );
  return Boolean(firstTrack && secondTrack && firstTrack !== secondTrack);
}

/** Returns equal keys for "SB58" and "sb 58". */
function getLineKey({ line }: Departure): string {
  return line.replace(/ /g, '').toUpperCase();
}

function isSameService(first: Departure, second: Departure): boolean {
  const isOnSameTrack = first.mode === 'train' && !hasOtherTrack(first, second);
  if (getFeedTag(first) === getFeedTag(second)) {
    // Joined portions. When only one is cancelled, the traveller must see both.
    return (
      isOnSameTrack &&
      first.line === second.line &&
      first.cancelled === second.cancelled
    );
  }
  // Feeds disagree on the category of a train, but not on the number of a bus.
  return isOnSameTrack || getLineKey(first) === getLineKey(second);
}

function isSameVehicle(first: BoardEntry, second: BoardEntry): boolean {
  return (
    isSameService(first.departure, second.departure) &&
    isSameStopArea(first.stopTime.place, second.stopTime.place) &&
    hasSameEnd(first, second)
  );
}

/** Returns "Groningen/Leeuwarden" for the joined portions of an arriving train. */
function joinOrigins(copies: Departure[]): string {
  const portions = copies.filter(
    copy => getFeedTag(copy) === getFeedTag(copies[0]),
  );
  return [...new Set(portions.map(portion => portion.destination))].join('/');
}

/** The first copy supplies the names; a cancelled, shortened or delayed one, the trip and times. */
function mergeDepartures(
  copies: Departure[],
  direction: BoardDirection,
): Departure {
  const [firstCopy] = copies;
  const cancelledCopy =
    copies.find(copy => copy.cancelled && !copy.isSkipped) ??
    copies.find(copy => copy.cancelled);
  const changedCopy =
    cancelledCopy ?? copies.find(copy => copy.plannedDestination !== null);
  const { destination, plannedDestination, laterCalls } =
    changedCopy?.plannedDestination ? changedCopy : firstCopy;
  const { platform, plannedPlatform } =
    copies.find(copy =>
      hasPlatformChanged(copy.platform, copy.plannedPlatform),
    ) ??
    copies.find(copy => copy.platform !== null) ??
    firstCopy;
  return {
    ...(changedCopy ??
      copies.find(copy => copy.delayMin !== 0) ??
      copies.find(copy => copy.realtime) ??
      firstCopy),
    line: firstCopy.line,
    trainCategory: firstCopy.trainCategory,
    directionId: firstCopy.directionId,
    lineColor: copies.find(copy => copy.lineColor)?.lineColor ?? null,
    destination: direction === 'arrivals' ? joinOrigins(copies) : destination,
    plannedDestination,
    laterCalls,
    platform,
    plannedPlatform,
    isReservationRequired: copies.some(copy => copy.isReservationRequired),
    noticeTitles: [...new Set(copies.flatMap(copy => copy.noticeTitles))],
  };
}

/**
 * Returns one entry for each vehicle, which can appear in several feeds or as joined
 * portions. The order of `entries` does not affect the merged fields.
 */
export function mergeVehicleCopies(
  entries: BoardEntry[],
  direction: BoardDirection,
): BoardEntry[] {
  const sortedEntries = [...entries].sort((first, second) =>
    compareFeedIds(first.departure.tripId, second.departure.tripId),
  );
  const vehicles = groupItems(
    sortedEntries,
    ({ departure }) =>
      `${departure.mode}|${truncateToMinute(Date.parse(departure.plannedTime))}`,
    isSameVehicle,
  );
  const copiesByFirstEntry = new Map(
    vehicles.map(copies => [copies[0], copies.map(copy => copy.departure)]),
  );
  return entries.flatMap(entry => {
    const copies = copiesByFirstEntry.get(entry);
    return copies
      ? [{ ...entry, departure: mergeDepartures(copies, direction) }]
      : [];
  });
}
