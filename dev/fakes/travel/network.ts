import {
  calculateDistanceMeters,
  sortByDistance,
} from '../../../src/domain/places/geometry';
import { ProviderError } from '../../../src/services/ProviderError';
import { normalizeText } from '../../../src/domain/search/text';
import { MODES } from '../../../src/domain/types';
import type {
  Coordinates,
  Stop,
  StopReference,
} from '../../../src/domain/types';
import { AMSTERDAM_LINES } from './data/amsterdamLines';
import { LOCAL_LINES } from './data/localLines';
import { STATIONS_BY_TOWN, STOPS_BY_TOWN } from './data/stops';
import { TRAIN_LINES } from './data/trainLines';
import type { PointRow } from './data/types';

const MAX_STOP_DISPLACEMENT_METERS = 500;

export const LINES = [...AMSTERDAM_LINES, ...LOCAL_LINES, ...TRAIN_LINES].map(
  definition => ({ definition, stopIds: definition.stopIds.split(/\s+/) }),
);

function createStops(
  rowsByTown: Record<string, PointRow[]>,
  kind: Stop['kind'],
): Stop[] {
  return Object.entries(rowsByTown).flatMap(([town, rows]) =>
    rows.map(([name, lat, lon]) => {
      const id = normalizeText(name).replace(/ /g, '-');
      const lines = LINES.filter(({ stopIds }) => stopIds.includes(id));
      const modes = MODES.filter(mode =>
        lines.some(({ definition }) => definition.mode === mode),
      );
      return { id, name, town, lat, lon, kind, modes };
    }),
  );
}

export const STOPS = [
  ...createStops(STATIONS_BY_TOWN, 'station'),
  ...createStops(STOPS_BY_TOWN, 'stop'),
];

const STOPS_BY_ID = new Map(STOPS.map(stop => [stop.id, stop]));

export function getStop(id: string): Stop {
  const stop = STOPS_BY_ID.get(id);
  if (!stop) {
    throw new Error(`No sample stop has id "${id}"`);
  }
  return stop;
}

export function findNearbyStops(
  position: Coordinates,
  radiusMeters: number,
): Stop[] {
  const stops = STOPS.filter(
    stop => calculateDistanceMeters(position, stop) <= radiusMeters,
  );
  return sortByDistance(stops, position);
}

/** Falls back to the coordinates when the id is unknown or denotes a distant stop. */
export function resolveStop(reference: Omit<StopReference, 'name'>): Stop {
  const stops = findNearbyStops(reference, MAX_STOP_DISPLACEMENT_METERS);
  if (stops.length === 0) {
    const { id, lat, lon } = reference;
    throw new ProviderError(
      'notFound',
      `No sample stop matches id "${id}" at ${lat},${lon}`,
    );
  }
  return stops.find(({ id }) => id === reference.id) ?? stops[0];
}
