import {
  calculateMinutesBetween,
  formatIsoTime,
  getEffectiveTime,
  MINUTE_MS,
  shiftIsoTime,
} from '../time/time';
import type { Leg, TransitLeg, StreetLeg } from '../types';

export function isStreetLeg(leg: Leg): leg is StreetLeg {
  return leg.mode === 'walk' || leg.mode === 'bike';
}

export function isTransitLeg(leg: Leg): leg is TransitLeg {
  return !isStreetLeg(leg);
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

/** Returns a walk for which the provider gave no route. */
export function createEstimatedWalk(
  fields: Pick<StreetLeg, 'from' | 'fromName' | 'to' | 'toName' | 'depPlanned'>,
  minutes: number,
): StreetLeg {
  return {
    ...fields,
    mode: 'walk',
    depExpected: null,
    arrPlanned: shiftIsoTime(fields.depPlanned, minutes * MINUTE_MS),
    arrExpected: null,
    geometry: null,
    walkMeters: null,
    parkingMinutes: 0,
    streetNames: [],
  };
}

/** Returns `leg` with the same duration, planned from `startTime`. */
export function moveStreetLeg(leg: StreetLeg, startTime: number): StreetLeg {
  return {
    ...leg,
    depPlanned: formatIsoTime(startTime),
    depExpected: null,
    arrPlanned: formatIsoTime(startTime + getPlannedDurationMs(leg)),
    arrExpected: null,
  };
}

function alignLegStart(leg: StreetLeg, previousLeg: Leg): StreetLeg {
  if (
    leg.hasFixedStart &&
    getLegDepartureTime(leg) >= getLegArrivalTime(previousLeg)
  ) {
    return leg;
  }
  const { arrPlanned, arrExpected } = previousLeg;
  const durationMs = getPlannedDurationMs(leg);
  return {
    ...leg,
    depPlanned: arrPlanned,
    depExpected: arrExpected,
    arrPlanned: shiftIsoTime(arrPlanned, durationMs),
    arrExpected: arrExpected && shiftIsoTime(arrExpected, durationMs),
  };
}

function alignLegEnd(leg: StreetLeg, nextLeg: Leg): StreetLeg {
  if (leg.hasFixedStart) {
    return leg;
  }
  const { depPlanned, depExpected } = nextLeg;
  const durationMs = getPlannedDurationMs(leg);
  return {
    ...leg,
    depPlanned: shiftIsoTime(depPlanned, -durationMs),
    depExpected: depExpected && shiftIsoTime(depExpected, -durationMs),
    arrPlanned: depPlanned,
    arrExpected: depExpected,
  };
}

/**
 * Derives the planned and expected times of each street leg from the vehicles:
 * those before the first vehicle end at its departure, and later ones start when
 * the previous leg ends. Their durations do not change, and a fixed start only
 * moves when the previous leg ends after it.
 */
export function alignStreetLegs(legs: Leg[]): Leg[] {
  // Without a vehicle, the first leg keeps its times.
  const firstTransitIndex = Math.max(0, legs.findIndex(isTransitLeg));
  const alignedLegs = [legs[firstTransitIndex]];
  for (const leg of legs.slice(0, firstTransitIndex).reverse()) {
    alignedLegs.unshift(
      isTransitLeg(leg) ? leg : alignLegEnd(leg, alignedLegs[0]),
    );
  }
  for (const leg of legs.slice(firstTransitIndex + 1)) {
    const previousLeg = alignedLegs[alignedLegs.length - 1];
    alignedLegs.push(isTransitLeg(leg) ? leg : alignLegStart(leg, previousLeg));
  }
  return alignedLegs;
}
