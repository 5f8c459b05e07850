import {
  normalizeStationName,
  removeStationWords,
} from '../search/placeNameAliases';
import { matchesQuery } from '../search/text';
import type { Departure } from '../types';

const MAIN_CALL_COUNT = 2;

/** Without `laterCalls`, the destination is the only known call. */
function getCallNames({ laterCalls, destination }: Departure): string[] {
  return laterCalls?.map(({ name }) => name) ?? [destination];
}

export function callsAtStop(departure: Departure, stopName: string): boolean {
  return getCallNames(departure).includes(stopName);
}

/** Returns the most important calls before the destination, in order of travel. */
export function getMainCallNames({ laterCalls }: Departure): string[] {
  const calls = laterCalls?.slice(0, -1) ?? [];
  const mainCalls = [...calls]
    .sort((first, second) => second.importance - first.importance)
    .slice(0, MAIN_CALL_COUNT);
  return calls.filter(call => mainCalls.includes(call)).map(({ name }) => name);
}

/** Returns the stops at which a train of `departures` calls and that match `query`, from A to Z. */
export function searchCallNames(
  departures: Departure[],
  query: string,
): string[] {
  const names = departures
    .filter(({ mode, laterCalls }) => mode === 'train' && laterCalls !== null)
    .flatMap(getCallNames);
  const calls = [...new Set(names)].map(name => ({
    name,
    key: normalizeStationName(name),
  }));
  const typedKey = normalizeStationName(query);
  const queryKey = calls.some(({ key }) => matchesQuery(key, typedKey))
    ? typedKey
    : removeStationWords(typedKey);
  return calls
    .filter(({ key }) => matchesQuery(key, queryKey))
    .sort((first, second) => first.key.localeCompare(second.key))
    .map(({ name }) => name);
}
