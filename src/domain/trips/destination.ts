import { expandPlaceNameAliases } from '../search/placeNameAliases';
import { matchesQuery, normalizeText } from '../search/text';
import type { Departure, Trip, TripStop } from '../types';

export type Destination = Pick<Departure, 'destination' | 'plannedDestination'>;

function normalizeName(name: string): string {
  return normalizeText(expandPlaceNameAliases(name));
}

/** True for "Utrecht CS via Uithof" and "Utrecht, CS Centrumzijde". */
export function isNamedByHeadsign(stopName: string, headsign: string): boolean {
  const [destination] = headsign.split(/ via /i);
  return (
    stopName === destination ||
    matchesQuery(normalizeName(stopName), normalizeName(destination))
  );
}

/** Returns where `trip` goes after `fromStop`. */
export function getTripDestination(
  { destination: headsign, stops, cancelled }: Trip,
  fromStop: TripStop,
): Destination {
  const fromIndex = stops.indexOf(fromStop);
  const servedStops = stops
    .slice(fromIndex + 1)
    .filter(stop => !stop.cancelled);
  const terminus = servedStops.at(-1);
  if (cancelled || terminus === undefined) {
    return { destination: headsign, plannedDestination: null };
  }
  const isNamed = (stop: TripStop): boolean =>
    isNamedByHeadsign(stop.name, headsign);
  const lastStop = stops[stops.length - 1];
  if (terminus !== lastStop) {
    return {
      destination: terminus.name,
      plannedDestination: servedStops.some(isNamed) ? lastStop.name : headsign,
    };
  }
  const isHeadsignPassed =
    stops.slice(0, fromIndex + 1).some(isNamed) && !servedStops.some(isNamed);
  return {
    destination: isHeadsignPassed ? terminus.name : headsign,
    plannedDestination: null,
  };
}
