import {
  getEffectiveTime,
  getExpiryTime,
  truncateToMinute,
} from '../time/time';
import type { Departure } from '../types';

export interface BoardRow {
  key: string;
  departure: Departure;
  /** True for an added train that replaces the cancelled train before it. */
  isReplacement: boolean;
}

/** A cancelled row sorts and expires by its planned time. */
export function getDepartureTime(departure: Departure): number {
  const { plannedTime, expectedTime, cancelled } = departure;
  return getEffectiveTime(plannedTime, cancelled ? null : expectedTime);
}

/** A loop trip calls twice at one stop, so the key includes the planned time. */
export function getDepartureKey(departure: Departure): string {
  return `${departure.tripId}|${departure.plannedTime}`;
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
