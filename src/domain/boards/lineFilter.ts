import { normalizeText } from '../search/text';
import type { Departure, LineDirection, Mode } from '../types';

export function getLineKey({
  mode,
  line,
}: Pick<LineDirection, 'mode' | 'line'>): string {
  return `${mode}|${line}`;
}

/** A shortened trip counts for the destination that the timetable gives it. */
export function getTimetableDestination(departure: Departure): string {
  return departure.plannedDestination ?? departure.destination;
}

/**
 * Equal for the runs of one line in one direction, also those that end earlier.
 * The `line` of a train is its category, so trains differ by destination.
 */
export function getLineDirectionKey(item: LineDirection | Departure): string {
  const isDeparture = 'tripId' in item;
  const destination = isDeparture
    ? getTimetableDestination(item)
    : item.destination;
  const directionId = isDeparture ? getDirectionId(item) : item.directionId;
  return `${getLineKey(item)}|${directionId ?? destination ?? ''}`;
}

export function getDirectionId(departure: Departure): string | null {
  const isRailService =
    departure.mode === 'train' || departure.isReplacementBus;
  return isRailService ? null : departure.directionId;
}

/**
 * Returns the direction keys that one entry of a filter selects. Its destination
 * decides while a row has it, because a new timetable can swap the direction ids.
 */
export function resolveDirectionKeys(
  entry: LineDirection,
  departures: Departure[],
): string[] {
  const { mode, line, destination } = entry;
  const keys = departures
    .filter(
      departure =>
        departure.mode === mode &&
        departure.line === line &&
        (destination === null ||
          normalizeText(getTimetableDestination(departure)) ===
            normalizeText(destination)),
    )
    .map(getLineDirectionKey);
  const storedKey = getLineDirectionKey(entry);
  return keys.length === 0 || keys.includes(storedKey) ? [storedKey] : keys;
}

/** An empty `lineFilter` keeps every departure. */
export function applyLineFilter(
  departures: Departure[],
  lineFilter: LineDirection[],
): Departure[] {
  if (lineFilter.length === 0) {
    return departures;
  }
  const keys = new Set(
    lineFilter.flatMap(entry => resolveDirectionKeys(entry, departures)),
  );
  return departures.filter(departure =>
    keys.has(getLineDirectionKey(departure)),
  );
}

/** Reports whether each entry of `lineFilter` has a departure that runs. */
export function hasEveryLine(
  departures: Departure[],
  lineFilter: LineDirection[],
): boolean {
  return lineFilter.every(entry =>
    applyLineFilter(departures, [entry]).some(({ cancelled }) => !cancelled),
  );
}

/** Returns the mode that all lines of `lineFilter` have, or null. */
export function getCommonMode(lineFilter: LineDirection[]): Mode | null {
  const modes = [...new Set(lineFilter.map(({ mode }) => mode))];
  return modes.length === 1 ? modes[0] : null;
}
