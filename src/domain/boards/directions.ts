import { groupItems } from '../collections';
import { MODES_BY_PROMINENCE } from '../places/stop';
import { calculateMinutesBetween, HOUR_MS } from '../time/time';
import type { Departure, Line, LineDirection } from '../types';
import { getDepartureTime, type BoardRow } from './board';
import { applyLineFilter, getLineDirectionKey } from './lineFilter';
import { compareLines } from './lineOptions';

const RUN_COUNT = 3;

/** A direction that starts this long after the stop's next departure, as a night bus does, is omitted. */
const DIRECTION_HORIZON_MS = HOUR_MS;

/** The rows of one line in one direction at one stop. */
export interface Direction<Row extends BoardRow = BoardRow> {
  key: string;
  /** In order of time; never empty. */
  rows: Row[];
  /** True for one of the traveller's own lines. */
  isOwn: boolean;
}

export interface NextRuns<Row extends BoardRow> {
  /** At most RUN_COUNT vehicles that run, in order of time. */
  rows: Row[];
  /** The index of the first row that can be reached on foot, or -1. */
  reachableIndex: number;
  /** The cancelled rows that would have been among `rows`. */
  cancelledRows: Row[];
}

export function compareLinesByProminence(first: Line, second: Line): number {
  return (
    MODES_BY_PROMINENCE.indexOf(first.mode) -
      MODES_BY_PROMINENCE.indexOf(second.mode) || compareLines(first, second)
  );
}

export function getFirstTime({ rows }: Direction): number {
  return getDepartureTime(rows[0].departure);
}

export function isWithinHorizon(direction: Direction, time: number): boolean {
  return getFirstTime(direction) <= time + DIRECTION_HORIZON_MS;
}

/**
 * Groups the sorted `rows` of a stop. The order depends on no time, so a direction
 * keeps its position between polls: `ownLines` first, then by mode and line.
 */
export function listDirections<Row extends BoardRow>(
  rows: Row[],
  ownLines: LineDirection[],
): Direction<Row>[] {
  const getDeparture = ({ departure }: Row): Departure => departure;
  const ownKeys = new Set(
    ownLines.length > 0
      ? applyLineFilter(rows.map(getDeparture), ownLines).map(
          getLineDirectionKey,
        )
      : [],
  );
  const nextRow = rows.find(row => !row.departure.cancelled) ?? rows[0];
  return groupItems(rows, row => getLineDirectionKey(row.departure))
    .map(directionRows => {
      const key = getLineDirectionKey(directionRows[0].departure);
      return { key, rows: directionRows, isOwn: ownKeys.has(key) };
    })
    .filter(
      direction =>
        direction.isOwn ||
        isWithinHorizon(direction, getDepartureTime(nextRow.departure)),
    )
    .sort(
      (first, second) =>
        Number(second.isOwn) - Number(first.isOwn) ||
        compareLinesByProminence(
          first.rows[0].departure,
          second.rows[0].departure,
        ) ||
        first.key.localeCompare(second.key),
    );
}

/** Selects the next RUN_COUNT vehicles, or later ones until one of them can be reached. */
export function selectNextRuns<Row extends BoardRow>(
  { rows }: Direction<Row>,
  walkMinutes: number,
  now: number,
): NextRuns<Row> {
  const runningRows = rows.filter(({ departure }) => !departure.cancelled);
  const index = runningRows.findIndex(
    ({ departure }) =>
      calculateMinutesBetween(now, getDepartureTime(departure)) >= walkMinutes,
  );
  const startIndex = Math.max(0, index + 1 - RUN_COUNT);
  const firstIndex = startIndex > 0 ? rows.indexOf(runningRows[startIndex]) : 0;
  return {
    rows: runningRows.slice(startIndex, startIndex + RUN_COUNT),
    reachableIndex: index === -1 ? -1 : index - startIndex,
    cancelledRows: rows
      .slice(firstIndex, firstIndex + RUN_COUNT)
      .filter(({ departure }) => departure.cancelled),
  };
}

/** Returns how many of a stop's `rows` hold the next running vehicle of each of `directions`. */
export function countRowsUntilNextRuns(
  rows: BoardRow[],
  directions: Direction[],
): number {
  const indexes = directions
    .flatMap(
      ({ rows: runs }) => runs.find(row => !row.departure.cancelled) ?? [],
    )
    .map(row => rows.indexOf(row));
  return Math.max(0, ...indexes) + 1;
}
