import {
  MODES,
  type Departure,
  type Mode,
  type Stop,
  type StopReference,
} from '../types';

/** Excludes the id, which can change. Six decimals is the precision of a link. */
export function getStopKey({ name, lat, lon }: StopReference): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)},${name}`;
}

export function isCompleteStop(stop: Stop | StopReference): stop is Stop {
  return 'modes' in stop;
}

/** Returns the modes that a board can be filtered by. At a station, trains come first. */
export function listBoardModes(
  stopModes: Mode[],
  departures: Departure[],
  selectedMode: Mode | null,
): Mode[] {
  return [...new Set<Mode>(['train', ...MODES])].filter(
    mode =>
      mode === selectedMode ||
      stopModes.includes(mode) ||
      departures.some(departure => departure.mode === mode),
  );
}
