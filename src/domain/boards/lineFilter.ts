import { getLineDirectionKey } from './board';
import { MODES, type Departure, type LineDirection, type Mode } from '../types';

export type LineOption = LineDirection &
  Pick<Departure, 'lineColor' | 'trainCategory'>;

/** Comparing lengths first sorts line "2" before line "12". */
function compareLineOptions(first: LineOption, second: LineOption): number {
  return (
    MODES.indexOf(first.mode) - MODES.indexOf(second.mode) ||
    first.line.length - second.line.length ||
    first.line.localeCompare(second.line) ||
    first.destination.localeCompare(second.destination)
  );
}

/** Lists each line and direction of `departures` and of `lineFilter` once. */
export function listLineOptions(
  departures: Departure[],
  lineFilter: LineDirection[],
): LineOption[] {
  const options: LineOption[] = [
    ...lineFilter.map(lineDirection => ({
      ...lineDirection,
      lineColor: null,
      trainCategory: null,
    })),
    ...departures,
  ];
  const optionsByKey = new Map(
    options.map(option => [getLineDirectionKey(option), option]),
  );
  return [...optionsByKey.values()].sort(compareLineOptions);
}

export function includesLineDirection(
  lineFilter: LineDirection[],
  lineDirection: LineDirection,
): boolean {
  return lineFilter
    .map(getLineDirectionKey)
    .includes(getLineDirectionKey(lineDirection));
}

export function toggleLineDirection(
  lineFilter: LineDirection[],
  { mode, line, destination }: LineDirection,
): LineDirection[] {
  const lineDirection = { mode, line, destination };
  const key = getLineDirectionKey(lineDirection);
  return includesLineDirection(lineFilter, lineDirection)
    ? lineFilter.filter(item => getLineDirectionKey(item) !== key)
    : [...lineFilter, lineDirection];
}

/** Returns the mode that all lines of `lineFilter` have, or null. */
export function getCommonMode(lineFilter: LineDirection[]): Mode | null {
  const modes = [...new Set(lineFilter.map(({ mode }) => mode))];
  return modes.length === 1 ? modes[0] : null;
}
