import { groupItems } from '../collections';
import type { BoardingPoint, Departure, Mode } from '../types';
import {
  getMainDestination,
  listLineOptions,
  type LineOption,
} from './lineOptions';

export interface BoardingPointLines {
  key: string;
  point: BoardingPoint;
  mode: Mode;
  platform: string | null;
  mainDestination: string;
  lines: LineOption[];
}

function getPointKey({ boardingPoint, platform }: Departure): string {
  return `${boardingPoint.id}|${platform ?? ''}`;
}

/** Sorts tracks before other platforms, "2" before "12", and points without a platform last. */
function getSortKey({ mode, platform }: BoardingPointLines): string {
  const paddedPlatform = platform?.replace(/\d+/, digits =>
    digits.padStart(3, '0'),
  );
  return platform ? `${mode === 'train' ? 0 : 1}${paddedPlatform}` : '2';
}

/** Returns each point from which one of `departures` leaves, with its lines and directions. */
export function listBoardingPoints(
  departures: Departure[],
): BoardingPointLines[] {
  const runningDepartures = departures.filter(({ cancelled }) => !cancelled);
  return groupItems(runningDepartures, getPointKey)
    .map(runs => ({
      key: getPointKey(runs[0]),
      point: runs[0].boardingPoint,
      mode: runs[0].mode,
      platform: runs[0].platform,
      mainDestination: getMainDestination(runs),
      lines: listLineOptions(runs),
    }))
    .sort(
      (first, second) =>
        getSortKey(first).localeCompare(getSortKey(second)) ||
        first.key.localeCompare(second.key),
    );
}
