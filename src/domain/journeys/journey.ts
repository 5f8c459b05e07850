import { v5 as createNameBasedUuid } from 'uuid';
import { isSamePosition } from '../places/geometry';
import { calculateMinutesBetween } from '../time/time';
import type { Coordinates, Journey, Leg, TransitLeg } from '../types';
import {
  alignStreetLegs,
  getLegArrivalTime,
  getLegDepartureTime,
  isTransitLeg,
} from './leg';

const JOURNEY_ID_NAMESPACE = '7d1f6c0e-3b0a-4f56-9c53-5a0e8f2b64d1';

type JourneyFields = Pick<Journey, 'from' | 'to' | 'legs' | 'lastRefreshedAt'>;

/** Identifies a leg without provider ids, which change between timetable feeds. */
export function getTransitLegKey(leg: TransitLeg): string {
  return [
    leg.mode,
    leg.line,
    leg.fromName,
    leg.toName,
    Date.parse(leg.depPlanned),
    Date.parse(leg.arrPlanned),
  ].join('|');
}

/** Equal for journeys with the same vehicles between the same stops. */
export function getTransitKey({ legs }: Journey): string {
  return legs.filter(isTransitLeg).map(getTransitLegKey).join();
}

function getBikeKey({ legs }: Journey): string {
  return [legs.at(0), legs.at(-1)].map(leg => leg?.mode === 'bike').join();
}

/** Reports whether a traveller would see the two journeys as duplicates. */
export function isSameJourney(first: Journey, second: Journey): boolean {
  return (
    isSamePosition(first.from, second.from) &&
    isSamePosition(first.to, second.to) &&
    getBikeKey(first) === getBikeKey(second) &&
    getTransitKey(first) === getTransitKey(second) &&
    (hasVehicle(first) || first.departure === second.departure)
  );
}

function createUuid(name: unknown[]): string {
  return createNameBasedUuid(JSON.stringify(name), JOURNEY_ID_NAMESPACE);
}

function createJourneyId(
  from: Coordinates,
  to: Coordinates,
  legs: Leg[],
): string {
  const legKeys = legs.map(leg =>
    isTransitLeg(leg)
      ? getTransitLegKey(leg)
      : [leg.mode, leg.depPlanned, leg.arrPlanned],
  );
  return createUuid([from.lat, from.lon, to.lat, to.lon, legKeys]);
}

/** The copy has an id of its own, which it keeps when its legs are replaced. */
export function createSavedCopy(journey: Journey, savedAt: string): Journey {
  return { ...journey, id: createUuid([journey.id, savedAt]), savedAt };
}

function countTransfers(legs: Leg[]): number {
  const boardingCount = legs.filter(
    leg => isTransitLeg(leg) && !leg.isStaySeated,
  ).length;
  return Math.max(0, boardingCount - 1);
}

/** Creates an unsaved journey with its derived fields. `legs` must not be empty. */
export function createJourney(fields: JourneyFields): Journey {
  const { from, to, lastRefreshedAt } = fields;
  const legs = alignStreetLegs(fields.legs);
  return {
    id: createJourneyId(from, to, legs),
    from,
    to,
    departure: legs[0].depPlanned,
    arrival: legs[legs.length - 1].arrPlanned,
    transfers: countTransfers(legs),
    legs,
    fallbacks: [],
    savedAt: null,
    lastRefreshedAt,
  };
}

export function getJourneyDepartureTime({ legs }: Journey): number {
  return getLegDepartureTime(legs[0]);
}

export function getJourneyArrivalTime({ legs }: Journey): number {
  return getLegArrivalTime(legs[legs.length - 1]);
}

export function calculateJourneyMinutes(journey: Journey): number {
  return calculateMinutesBetween(
    getJourneyDepartureTime(journey),
    getJourneyArrivalTime(journey),
  );
}

export function hasVehicle({ legs }: Journey): boolean {
  return legs.some(isTransitLeg);
}

/** Sorts by expected departure, then by expected arrival. */
export function sortJourneys(journeys: Journey[]): Journey[] {
  return [...journeys].sort(
    (first, second) =>
      getJourneyDepartureTime(first) - getJourneyDepartureTime(second) ||
      getJourneyArrivalTime(first) - getJourneyArrivalTime(second),
  );
}
