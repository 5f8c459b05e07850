import { v5 as createNameBasedUuid } from 'uuid';
import {
  alignStreetLegs,
  getLegArrivalTime,
  getLegDepartureTime,
  isTransitLeg,
} from './leg';
import { calculateMinutesBetween } from '../time/time';
import type { Journey, Leg, Location, TransitLeg } from '../types';

const JOURNEY_ID_NAMESPACE = '7d1f6c0e-3b0a-4f56-9c53-5a0e8f2b64d1';

type JourneyFields = Pick<
  Journey,
  'from' | 'to' | 'legs' | 'itineraryIds' | 'lastRefreshedAt'
>;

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

function getEndKey({ type, lat, lon }: Location): string {
  // Consecutive GPS fixes differ by metres and denote the same journey end.
  return type === 'gps' ? type : `${lat.toFixed(3)},${lon.toFixed(3)}`;
}

function createJourneyId(from: Location, to: Location, legs: Leg[]): string {
  const transitLegs = legs.filter(isTransitLeg);
  const legKeys =
    transitLegs.length > 0
      ? transitLegs.map(getTransitLegKey)
      : legs.map(leg => Date.parse(leg.depPlanned));
  const name = [getEndKey(from), getEndKey(to), ...legKeys].join('\n');
  return createNameBasedUuid(name, JOURNEY_ID_NAMESPACE);
}

function countTransfers(legs: Leg[]): number {
  const boardingCount = legs.filter(
    leg => isTransitLeg(leg) && !leg.isStaySeated,
  ).length;
  return Math.max(0, boardingCount - 1);
}

/** Creates an unsaved journey with its derived fields. `legs` must not be empty. */
export function createJourney(fields: JourneyFields): Journey {
  const { from, to, itineraryIds, lastRefreshedAt } = fields;
  const legs = alignStreetLegs(fields.legs);
  return {
    id: createJourneyId(from, to, legs),
    from,
    to,
    departure: legs[0].depPlanned,
    arrival: legs[legs.length - 1].arrPlanned,
    transfers: countTransfers(legs),
    legs,
    itineraryIds,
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
