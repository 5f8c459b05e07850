import { groupItems, removeDuplicates } from '../collections';
import { MODES, type Departure, type Line, type LineDirection } from '../types';
import {
  getDirectionId,
  getLineDirectionKey,
  getLineKey,
  getTimetableDestination,
  resolveDirectionKeys,
} from './lineFilter';

export interface LineOption {
  key: string;
  /** What a filter stores for this option. */
  lineDirection: LineDirection;
  line: Line;
  isRunning: boolean;
}

/** Comparing lengths first sorts line "2" before line "12". */
export function compareLines(first: Line, second: Line): number {
  return (
    MODES.indexOf(first.mode) - MODES.indexOf(second.mode) ||
    first.line.length - second.line.length ||
    first.line.localeCompare(second.line)
  );
}

/** Returns the destination that most of the runs of one direction have. */
export function getMainDestination(departures: Departure[]): string {
  const [[departure]] = groupItems(departures, getTimetableDestination).sort(
    (first, second) => second.length - first.length,
  );
  return getTimetableDestination(departure);
}

function createOption(
  line: Line,
  direction: Pick<LineDirection, 'destination' | 'directionId'>,
): Omit<LineOption, 'isRunning'> {
  const lineDirection = { mode: line.mode, line: line.line, ...direction };
  return { key: getLineDirectionKey(lineDirection), lineDirection, line };
}

function createPlainLine({ mode, line }: LineDirection): Line {
  return {
    mode,
    line,
    lineColor: null,
    trainCategory: null,
    isReplacementBus: false,
    isReservationRequired: false,
  };
}

/**
 * Lists each direction of `departures`, each entry of `lineFilter` that has no
 * departure, and each of `stopLines` that has none, for all its directions.
 */
export function listLineOptions(
  departures: Departure[],
  stopLines: Line[] = [],
  lineFilter: LineDirection[] = [],
): LineOption[] {
  const runningOptions = groupItems(departures, getLineDirectionKey).map(runs =>
    createOption(runs[0], {
      destination: getMainDestination(runs),
      directionId: getDirectionId(runs[0]),
    }),
  );
  const runningKeys = new Set(runningOptions.map(({ key }) => key));
  const runningLineKeys = new Set(departures.map(getLineKey));
  const linesByKey = new Map(
    [...stopLines, ...departures].map(line => [getLineKey(line), line]),
  );

  const filterOptions = lineFilter
    .filter(
      entry =>
        entry.destination === null ||
        !runningKeys.has(resolveDirectionKeys(entry, departures)[0]),
    )
    .map(entry =>
      createOption(
        linesByKey.get(getLineKey(entry)) ?? createPlainLine(entry),
        entry,
      ),
    );
  const otherOptions = stopLines
    .filter(line => line.line !== '' && !runningLineKeys.has(getLineKey(line)))
    .map(line => createOption(line, { destination: null }));

  const getDestination = ({ lineDirection }: LineOption): string =>
    lineDirection.destination ?? '';
  return removeDuplicates(
    [...runningOptions, ...filterOptions, ...otherOptions],
    ({ key }) => key,
  )
    .map(option => ({
      ...option,
      isRunning:
        option.lineDirection.destination === null
          ? runningLineKeys.has(getLineKey(option.line))
          : runningKeys.has(option.key),
    }))
    .sort(
      (first, second) =>
        compareLines(first.line, second.line) ||
        getDestination(first).localeCompare(getDestination(second)),
    );
}

/** Returns the keys of the options that `lineFilter` selects. */
export function getSelectedOptionKeys(
  lineFilter: LineDirection[],
  departures: Departure[],
): string[] {
  return lineFilter.flatMap(entry =>
    entry.destination === null
      ? getLineDirectionKey(entry)
      : resolveDirectionKeys(entry, departures),
  );
}

export function toggleLineOption(
  lineFilter: LineDirection[],
  option: LineOption,
  departures: Departure[],
): LineDirection[] {
  const otherEntries = lineFilter.filter(
    entry => !getSelectedOptionKeys([entry], departures).includes(option.key),
  );
  return otherEntries.length < lineFilter.length
    ? otherEntries
    : [...lineFilter, option.lineDirection];
}
