import {
  calculateMinutesBetween,
  formatIsoTime,
  getEffectiveTime,
} from '../time/time';
import type { Leg, TransitLeg, StreetLeg } from '../types';

export function isTransitLeg(leg: Leg): leg is TransitLeg {
  return leg.mode !== 'walk';
}

export function getLegDepartureTime(leg: Leg): number {
  return getEffectiveTime(leg.depPlanned, leg.depExpected);
}

export function getLegArrivalTime(leg: Leg): number {
  return getEffectiveTime(leg.arrPlanned, leg.arrExpected);
}

export function calculateLegMinutes(leg: Leg): number {
  return calculateMinutesBetween(
    getLegDepartureTime(leg),
    getLegArrivalTime(leg),
  );
}

function getPlannedDurationMs(leg: Leg): number {
  return Date.parse(leg.arrPlanned) - Date.parse(leg.depPlanned);
}

function shiftTime(isoTime: string, offsetMs: number): string {
  return formatIsoTime(Date.parse(isoTime) + offsetMs);
}

function alignWalkStart(walk: StreetLeg, previousLeg: Leg): StreetLeg {
  const { arrPlanned, arrExpected } = previousLeg;
  const durationMs = getPlannedDurationMs(walk);
  return {
    ...walk,
    depPlanned: arrPlanned,
    depExpected: arrExpected,
    arrPlanned: shiftTime(arrPlanned, durationMs),
    arrExpected: arrExpected && shiftTime(arrExpected, durationMs),
  };
}

function alignWalkEnd(walk: StreetLeg, nextLeg: Leg): StreetLeg {
  const { depPlanned, depExpected } = nextLeg;
  const durationMs = getPlannedDurationMs(walk);
  return {
    ...walk,
    depPlanned: shiftTime(depPlanned, -durationMs),
    depExpected: depExpected && shiftTime(depExpected, -durationMs),
    arrPlanned: depPlanned,
    arrExpected: depExpected,
  };
}

/**
 * Derives the planned and expected times of each walk from the vehicles: walks
 * before the first vehicle end at its departure, and later walks start when
 * the previous leg ends. Walk durations do not change.
 */
export function alignStreetLegs(legs: Leg[]): Leg[] {
  const firstTransitIndex = legs.findIndex(isTransitLeg);
  if (firstTransitIndex === -1) {
    return legs;
  }
  const alignedLegs = [legs[firstTransitIndex]];
  for (const leg of legs.slice(0, firstTransitIndex).reverse()) {
    alignedLegs.unshift(
      isTransitLeg(leg) ? leg : alignWalkEnd(leg, alignedLegs[0]),
    );
  }
  for (const leg of legs.slice(firstTransitIndex + 1)) {
    const previousLeg = alignedLegs[alignedLegs.length - 1];
    alignedLegs.push(
      isTransitLeg(leg) ? leg : alignWalkStart(leg, previousLeg),
    );
  }
  return alignedLegs;
}
