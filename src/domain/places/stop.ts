import { calculateDistanceMeters } from './geometry';
import { containsWords } from '../search/text';
import type { Location, Mode, Stop, StopReference, StoredStop } from '../types';

export const MODES_BY_PROMINENCE: Mode[] = [
  'train',
  'metro',
  'ferry',
  'tram',
  'bus',
];

const MAX_SAME_STOP_DISTANCE_METERS = 250;

/** An id alone is not enough: a new timetable feed can change or reassign it. */
export function isSameStop(
  first: StopReference,
  second: StopReference,
): boolean {
  return (
    (first.id === second.id || first.name === second.name) &&
    calculateDistanceMeters(first, second) <= MAX_SAME_STOP_DISTANCE_METERS
  );
}

/** Returns the mode whose icon represents a stop. */
export function getPrimaryMode(modes: Mode[]): Mode {
  return MODES_BY_PROMINENCE.find(mode => modes.includes(mode)) ?? 'bus';
}

/** Returns `town`, or an empty string when `name` already contains it. */
export function getDistinctTown(name: string, town: string): string {
  return containsWords(name, town) ? '' : town;
}

/** Returns "Leidseplein, Amsterdam", but "Utrecht Centraal". */
export function createLocationLabel(name: string, town: string): string {
  return getDistinctTown(name, town) === '' ? name : `${name}, ${town}`;
}

export function createStopLocation(stop: Stop): Location {
  return {
    label: createLocationLabel(stop.name, stop.town),
    type: 'stop',
    lat: stop.lat,
    lon: stop.lon,
    stopId: stop.id,
  };
}

export function createStoredStop(stop: Stop): StoredStop {
  const { id, name, town, kind, modes, lat, lon } = stop;
  return { stopId: id, stopName: name, town, kind, modes, lat, lon };
}

export function restoreStop(storedStop: StoredStop): Stop {
  const { stopId, stopName, town, kind, modes, lat, lon } = storedStop;
  return { id: stopId, name: stopName, town, kind, modes, lat, lon };
}

export function hasPlatformChanged(
  platform: string | null,
  plannedPlatform: string | null,
): plannedPlatform is string {
  return Boolean(platform && plannedPlatform && platform !== plannedPlatform);
}

/** Returns null for a journey end that is planned by its coordinates. */
export function getStopReference(end: Location): StopReference | null {
  const { stopId, label, lat, lon } = end;
  return stopId ? { id: stopId, name: label, lat, lon } : null;
}

/** Returns only the StopReference fields of a stop. */
export function createStopReference({
  id,
  name,
  lat,
  lon,
}: StopReference): StopReference {
  return { id, name, lat, lon };
}
