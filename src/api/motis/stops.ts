import {
  calculateDistanceMeters,
  sortByDistance,
} from '../../domain/places/geometry';
import { createLocationLabel } from '../../domain/places/stop';
import {
  MODES,
  type Coordinates,
  type Mode,
  type Stop,
  type StopReference,
} from '../../domain/types';
import { ProviderError } from '../../services/ProviderError';
import { groupItems } from '../../domain/collections';
import { compareFeedIds } from './compareFeedIds';
import type { MotisStop } from './schemas';
import { getStopNameKey, splitStopName } from './stopNames';

/** An id that is located farther from its stored coordinates denotes another stop. */
export const MAX_STOP_OFFSET_METERS = 500;
const MAX_RENAMED_STOP_OFFSET_METERS = 100;
const MAX_COPY_DISTANCE_METERS = 250;

export function convertStop(place: MotisStop, modes: Mode[]): Stop {
  return {
    ...splitStopName(place.name),
    id: place.parentId || place.stopId,
    lat: place.lat,
    lon: place.lon,
    kind: modes.includes('train') ? 'station' : 'stop',
    modes,
  };
}

function getFullNameKey({ name, town }: Stop): string {
  return getStopNameKey(`${town} ${name}`);
}

/** Groups the stops that lie together and have one name, with or without its town. */
export function groupStopCopies(stops: Stop[]): Stop[][] {
  // "MAASTRICHT Markt" has no separate town, so it takes the name of "Maastricht, Markt".
  const namesByFullNameKey = new Map(
    stops
      .filter(stop => stop.town !== '')
      .map(stop => [getFullNameKey(stop), stop.name]),
  );
  return groupItems(
    stops,
    stop =>
      getStopNameKey(namesByFullNameKey.get(getFullNameKey(stop)) ?? stop.name),
    (stop, firstStop) =>
      calculateDistanceMeters(stop, firstStop) <= MAX_COPY_DISTANCE_METERS,
  );
}

/** The order of `copies` does not affect the id, so search and Nearby agree on it. */
export function mergeStopCopies(copies: Stop[]): Stop {
  const sortedCopies = [...copies].sort((first, second) =>
    compareFeedIds(first.id, second.id),
  );
  const mainCopy =
    sortedCopies.find(copy => copy.kind === 'station') ?? sortedCopies[0];
  return {
    ...mainCopy,
    town: mainCopy.town || (copies.find(copy => copy.town)?.town ?? ''),
    modes: MODES.filter(mode => copies.some(copy => copy.modes.includes(mode))),
  };
}

/** Returns the candidate that `reference` denotes. Its name can be a location label. */
export function findMatchingStop(
  reference: StopReference,
  candidates: Stop[],
): Stop | null {
  const stops = sortByDistance(candidates, reference);
  const nameKey = getStopNameKey(reference.name);
  const hasSameName = ({ name, town }: Stop): boolean =>
    [name, createLocationLabel(name, town)]
      .map(getStopNameKey)
      .includes(nameKey);
  const hasSamePosition = (stop: Stop): boolean =>
    calculateDistanceMeters(stop, reference) <= MAX_RENAMED_STOP_OFFSET_METERS;
  return (
    stops.find(stop => stop.id === reference.id) ??
    stops.find(hasSameName) ??
    stops.find(hasSamePosition) ??
    null
  );
}

export function isSameStopArea(
  first: Coordinates,
  second: Coordinates,
): boolean {
  return calculateDistanceMeters(first, second) <= MAX_STOP_OFFSET_METERS;
}

export function createUnknownStopError(stopId: string): ProviderError {
  return new ProviderError(
    'notFound',
    `stopId "${stopId}" denotes no stop at its stored coordinates`,
  );
}

/** Throws "notFound" unless the response has one of its `places` at `reference`. */
export function assertStopLocation(
  reference: StopReference,
  places: Coordinates[],
): void {
  if (!places.some(place => isSameStopArea(reference, place))) {
    throw createUnknownStopError(reference.id);
  }
}
