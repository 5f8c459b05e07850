import type { BoardRow } from '../boards/board';
import {
  compareLinesByProminence,
  getFirstTime,
  isWithinHorizon,
  listDirections,
  type Direction,
} from '../boards/directions';
import { getLineKey } from '../boards/lineFilter';
import { removeDuplicates } from '../collections';
import { isTransitLeg } from '../journeys/leg';
import { isWithinDistance } from '../places/geometry';
import type {
  Coordinates,
  Favourite,
  Journey,
  Line,
  LineDirection,
  Stop,
} from '../types';
import { findDepartureStop } from './areaDepartures';

/** Farther from its favourite, an equal line number belongs to another network. */
const MAX_OWN_LINE_DISTANCE_METERS = 15_000;

export interface StopDirections<Row extends BoardRow> {
  /** The directions that no nearer stop shows. */
  directions: Direction<Row>[];
  /** Every line that leaves from the stop. */
  lines: Line[];
}

/** Returns the lines that the traveller has chosen on a favourite or saved in a journey. */
export function listOwnLines(
  favourites: Favourite[],
  savedJourneys: Journey[],
  position: Coordinates,
): LineDirection[] {
  const isInRegion = (coordinates: Coordinates): boolean =>
    isWithinDistance(coordinates, position, MAX_OWN_LINE_DISTANCE_METERS);
  return [
    ...favourites.filter(isInRegion).flatMap(({ lineFilter }) => lineFilter),
    ...savedJourneys
      .flatMap(({ legs }) => legs.filter(isTransitLeg))
      .filter(({ from }) => isInRegion(from))
      .map(({ mode, line, direction }) => ({
        mode,
        line,
        destination: direction,
      })),
  ];
}

/** `boards` is in order of distance. Each direction goes to the first stop that it serves. */
export function assignDirections<Row extends BoardRow>(
  boards: { stop: Stop; rows: Row[] }[],
  ownLines: LineDirection[],
): StopDirections<Row>[] {
  const stops = boards.map(({ stop }) => stop);
  const assignedDirections = new Map<string, Direction>();

  return boards.map(({ stop, rows }) => {
    // A station's board includes its bus stop, which has an entry of its own here.
    const ownRows = rows.filter(
      ({ departure }) =>
        departure.stopId === stop.id ||
        (findDepartureStop(departure, stops) ?? stop) === stop,
    );
    const allDirections = listDirections(ownRows, ownLines);
    // A line can skip the nearer stop for hours, while it serves this one.
    const directions = allDirections.filter(direction => {
      const nearerDirection = assignedDirections.get(direction.key);
      return (
        !nearerDirection ||
        !isWithinHorizon(nearerDirection, getFirstTime(direction))
      );
    });
    directions.forEach(item => assignedDirections.set(item.key, item));
    const lines = allDirections.map(({ rows: [row] }) => row.departure);
    return {
      directions,
      lines: removeDuplicates(lines, getLineKey).sort(compareLinesByProminence),
    };
  });
}
