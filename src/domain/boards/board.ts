import {
  getEffectiveTime,
  getExpiryTime,
  truncateToMinute,
} from '../time/time';
import type { Departure, LineDirection } from '../types';

export interface BoardRow {
  key: string;
  departure: Departure;
  /** True for an added train that replaces the cancelled train before it. */
  isReplacement: boolean;
}

export function getDepartureTime(departure: Departure): number {
  return getEffectiveTime(departure.plannedTime, departure.expectedTime);
}

/** A loop trip calls twice at one stop, so the key includes the planned time. */
export function getDepartureKey(departure: Departure): string {
  return `${departure.tripId}|${departure.plannedTime}`;
}

export function getLineDirectionKey(lineDirection: LineDirection): string {
  const { mode, line, destination } = lineDirection;
  return `${mode}|${line}|${destination}`;
}

/** An empty `lineFilter` keeps every departure. */
export function applyLineFilter(
  departures: Departure[],
  lineFilter: LineDirection[],
): Departure[] {
  if (lineFilter.length === 0) {
    return departures;
  }
  const keys = new Set(lineFilter.map(getLineDirectionKey));
  return departures.filter(departure =>
    keys.has(getLineDirectionKey(departure)),
  );
}

function getTimetableSlotKey(departure: Departure): string {
  const plannedMinute = truncateToMinute(Date.parse(departure.plannedTime));
  return `${departure.mode}|${plannedMinute}|${departure.destination}`;
}

/** Maps each cancelled train to the added train with its minute and destination. */
function findReplacements(departures: Departure[]): Map<Departure, Departure> {
  const addedTrainsBySlot = new Map(
    departures
      .filter(
        ({ mode, isAdded, cancelled }) =>
          mode === 'train' && isAdded && !cancelled,
      )
      .map(departure => [getTimetableSlotKey(departure), departure]),
  );
  const replacements = new Map<Departure, Departure>();
  for (const departure of departures.filter(({ cancelled }) => cancelled)) {
    const replacement = addedTrainsBySlot.get(getTimetableSlotKey(departure));
    if (replacement) {
      replacements.set(departure, replacement);
    }
  }
  return replacements;
}

/**
 * Returns the rows that have not departed at `now`, without duplicates, sorted
 * by expected time. A cancelled train directly precedes its replacement.
 */
export function buildBoardRows(
  departures: Departure[],
  now: number,
): BoardRow[] {
  const uniqueDepartures = [
    ...new Map(
      departures.map(departure => [getDepartureKey(departure), departure]),
    ).values(),
  ];
  const replacements = findReplacements(uniqueDepartures);
  const replacementTrains = new Set(replacements.values());

  return uniqueDepartures
    .map((departure, index) => {
      const replacement = replacements.get(departure);
      return {
        departure,
        sortTime: getDepartureTime(replacement ?? departure),
        sortIndex: replacement ? uniqueDepartures.indexOf(replacement) : index,
      };
    })
    .filter(({ sortTime }) => getExpiryTime(sortTime) > now)
    .sort(
      (first, second) =>
        first.sortTime - second.sortTime ||
        first.sortIndex - second.sortIndex ||
        Number(second.departure.cancelled) - Number(first.departure.cancelled),
    )
    .map(({ departure }) => ({
      key: getDepartureKey(departure),
      departure,
      isReplacement: replacementTrains.has(departure),
    }));
}
