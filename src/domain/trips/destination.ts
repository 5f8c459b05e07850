import { normalizeStationName } from '../search/placeNameAliases';
import type { Departure, Trip, TripStop } from '../types';

export type Destination = Pick<Departure, 'destination' | 'plannedDestination'>;

export interface NamedCall {
  name: string;
  cancelled?: boolean;
}

/** Matches "Den Haag C" and "Oude Waalsd.weg". */
const ABBREVIATION_PATTERN = /\.| [A-Z]$/;

function splitWords(name: string): string[] {
  return normalizeStationName(name).split(' ');
}

/** Only the words of an abbreviated `destination` match as prefixes. */
function includesWords(stopName: string, destination: string): boolean {
  const stopWords = splitWords(stopName);
  const isAbbreviated = ABBREVIATION_PATTERN.test(destination);
  return splitWords(destination).every(word =>
    stopWords.some(stopWord =>
      isAbbreviated ? stopWord.startsWith(word) : stopWord === word,
    ),
  );
}

/** True for "Utrecht, CS Centrumzijde" and "Utrecht CS via Uithof" or "Zeist/Utrecht". */
export function isNamedByHeadsign(stopName: string, headsign: string): boolean {
  const destinations = headsign.split(/ via /i)[0].split('/');
  return destinations.some(
    destination =>
      destination === stopName || includesWords(stopName, destination),
  );
}

/**
 * Returns `headsign`, which often differs harmlessly from the last stop's name, unless
 * the trip is shortened or the headsign names only a call in `passedCalls`.
 */
export function resolveDestination(
  headsign: string,
  passedCalls: NamedCall[],
  laterCalls: NamedCall[],
): Destination {
  const servedCalls = laterCalls.filter(call => !call.cancelled);
  const terminus = servedCalls.at(-1);
  if (terminus === undefined) {
    return { destination: headsign, plannedDestination: null };
  }
  const isNamed = (call: NamedCall): boolean =>
    isNamedByHeadsign(call.name, headsign);
  const plannedTerminus = laterCalls[laterCalls.length - 1];
  if (terminus !== plannedTerminus) {
    const isHeadsignServed = [...passedCalls, ...servedCalls].some(isNamed);
    return {
      destination: terminus.name,
      plannedDestination: isHeadsignServed ? plannedTerminus.name : headsign,
    };
  }
  const isHeadsignPassed =
    !isNamed(terminus) &&
    passedCalls.some(isNamed) &&
    !servedCalls.some(isNamed);
  return {
    destination: isHeadsignPassed ? terminus.name : headsign,
    plannedDestination: null,
  };
}

/** Returns where `trip` goes after `fromStop`. */
export function getTripDestination(
  { destination, stops }: Trip,
  fromStop: TripStop,
): Destination {
  const nextIndex = stops.indexOf(fromStop) + 1;
  return resolveDestination(
    destination,
    stops.slice(0, nextIndex),
    stops.slice(nextIndex),
  );
}
