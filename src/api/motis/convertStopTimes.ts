import { isNoticeAboutLine } from '../../domain/boards/lineNotices';
import { calculateDelayMinutes } from '../../domain/time/time';
import type { Destination } from '../../domain/trips/destination';
import type { BoardDirection, Departure, LaterCall } from '../../domain/types';
import { ProviderError } from '../../services/ProviderError';
import { getPlatforms } from './calls';
import { convertLine } from './convertLine';
import { getDestination, hasTripEnded } from './getDestination';
import { mergeVehicleCopies } from './mergeVehicleCopies';
import { createNoticeSelector, type NoticeSelector } from './parseNotices';
import type { MotisStopTime } from './schemas';
import { formatStopName, splitStopName } from './stopNames';

/** A departure with the response row from which it was converted. */
export interface BoardEntry {
  departure: Departure;
  stopTime: MotisStopTime;
}

function getRowDestination(
  stopTime: MotisStopTime,
  { isArrival, cancelled }: { isArrival: boolean; cancelled: boolean },
  town: string,
): Destination {
  if (isArrival) {
    const origin = formatStopName(stopTime.tripFrom?.name ?? '', town);
    return { destination: origin, plannedDestination: null };
  }
  // The traveller recognises a cancelled row by its timetabled destination.
  const run =
    cancelled && stopTime.headsign ? { ...stopTime, tripTo: null } : stopTime;
  return getDestination(run, stopTime.place, town);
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
  selectNotices: NoticeSelector,
): Departure | null {
  const { place } = stopTime;
  const [plannedTime, reportedTime] = isArrival
    ? [place.scheduledArrival, place.arrival]
    : [place.scheduledDeparture, place.departure];
  if (plannedTime === undefined) {
    return null;
  }
  const isTripOver =
    Boolean(stopTime.tripCancelled) || (!isArrival && hasTripEnded(stopTime));
  const cancelled = isTripOver || Boolean(stopTime.cancelled);
  // A cancelled trip can keep its last delay, which must not keep the row listed.
  const expectedTime =
    stopTime.realTime && reportedTime && !cancelled ? reportedTime : null;
  const { name, town } = splitStopName(place.name);
  const time = Date.parse(plannedTime);
  const line = convertLine(stopTime);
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
    ...getRowDestination(stopTime, { isArrival, cancelled }, town),
    laterCalls: line.mode === 'train' ? getLaterCalls(stopTime, town) : null,
    plannedTime,
    expectedTime,
    delayMin: calculateDelayMinutes(plannedTime, expectedTime),
    cancelled,
    isSkipped: cancelled && !isTripOver,
    realtime: expectedTime !== null,
    // The source of a timetabled trip is a file name and its line numbers.
    isAdded:
      stopTime.displayName === '?' || /^RT(:|$)/.test(stopTime.source ?? ''),
    noticeTitles: selectNotices(time, time)
      .map(notice => notice.title)
      .filter(title => isNoticeAboutLine(title, line)),
    ...line,
    ...getPlatforms(place),
  };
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
  // Every row of a line repeats the same alerts.
  const selectorsByAlerts = new Map<string, NoticeSelector>();
  const entries = stopTimes.flatMap(stopTime => {
    const alerts = stopTime.place.alerts ?? [];
    const alertsKey = JSON.stringify(alerts);
    const selectNotices =
      selectorsByAlerts.get(alertsKey) ?? createNoticeSelector(alerts);
    selectorsByAlerts.set(alertsKey, selectNotices);
    const departure = convertStopTime(
      stopTime,
      direction === 'arrivals',
      selectNotices,
    );
    return departure ? [{ departure, stopTime }] : [];
  });
  if (entries.length === 0 && stopTimes.length > 0) {
    throw new ProviderError(
      'invalidResponse',
      `Invalid stopTimes: no row has a planned time for ${direction}`,
    );
  }
  return mergeVehicleCopies(entries.filter(isListed), direction);
}
