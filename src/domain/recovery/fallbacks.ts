import { removeDuplicates } from '../collections';
import { getTransitLegKey } from '../journeys/journey';
import {
  findCaughtLegIndex,
  isJourneyFeasible,
} from '../journeys/journeyStatus';
import {
  getLegArrivalTime,
  getLegDepartureTime,
  isTransitLeg,
} from '../journeys/leg';
import { isNightGap } from '../journeys/night';
import { formatIsoTime, MINUTE_MS } from '../time/time';
import type { Fallback, Journey, Leg, TransitLeg } from '../types';

/** A traveller learns of a missed vehicle only after its departure. */
const GRACE_PERIOD_MS = 5 * MINUTE_MS;
/** This long before a boarding, a fallback that predates real-time data is planned again. */
const REPLAN_LEAD_TIME_MS = 20 * MINUTE_MS;
const MAX_PLAN_LEAD_TIME_MS = 60 * MINUTE_MS;

export interface Boarding {
  leg: TransitLeg;
  legIndex: number;
}

/** Returns the boardings that can still be missed. A blocked journey has alternatives instead. */
export function listPendingBoardings(
  { legs }: Journey,
  now: number,
): Boarding[] {
  if (!isJourneyFeasible(legs)) {
    return [];
  }
  const caughtLegIndex = findCaughtLegIndex(legs);
  return legs.flatMap((leg, legIndex) =>
    isTransitLeg(leg) &&
    !leg.isStaySeated &&
    legIndex > caughtLegIndex &&
    now < getLegDepartureTime(leg) + GRACE_PERIOD_MS
      ? { leg, legIndex }
      : [],
  );
}

/** Reports whether a traveller who has just missed `missedLeg` can take `legs`. */
export function isConnectionUsable(
  legs: Leg[],
  missedLeg: TransitLeg,
): boolean {
  return (
    legs.length > 0 &&
    legs.find(isTransitLeg)?.tripId !== missedLeg.tripId &&
    getLegDepartureTime(legs[0]) > getLegDepartureTime(missedLeg) &&
    isJourneyFeasible(legs)
  );
}

function hasOvernightWait(legs: Leg[], missedLeg: Leg): boolean {
  return legs.some((leg, index) =>
    isNightGap(
      index === 0
        ? getLegDepartureTime(missedLeg)
        : getLegArrivalTime(legs[index - 1]),
      getLegDepartureTime(leg),
    ),
  );
}

/** `results` are planned from the stop of `missedLeg`, just after its departure. */
export function createFallback(
  missedLeg: TransitLeg,
  results: Journey[],
  now: number,
): Fallback {
  const getArrivalTime = (legs: Leg[]): number =>
    getLegArrivalTime(legs[legs.length - 1]);
  const connections = results
    .map(result => result.legs)
    .filter(legs => !hasOvernightWait(legs, missedLeg));
  const [legs = []] = connections
    .filter(connection => isConnectionUsable(connection, missedLeg))
    .sort(
      (first, second) =>
        getArrivalTime(first) - getArrivalTime(second) ||
        first.length - second.length,
    );
  return {
    legKey: getTransitLegKey(missedLeg),
    legs,
    isLastConnection: connections.length === 0,
    plannedAt: formatIsoTime(now),
  };
}

function findStoredFallback(
  { fallbacks }: Journey,
  leg: TransitLeg,
): Fallback | undefined {
  const legKey = getTransitLegKey(leg);
  return fallbacks.find(fallback => fallback.legKey === legKey);
}

/**
 * Returns the fallback for the boarding of `legs[legIndex]`. Null when it is unknown,
 * or when real-time data has blocked it or delayed the vehicle beyond it.
 */
export function getFallback(
  journey: Journey,
  legIndex: number,
): Fallback | null {
  const leg = journey.legs[legIndex];
  if (!isTransitLeg(leg)) {
    return null;
  }
  const fallback = findStoredFallback(journey, leg);
  return fallback &&
    (fallback.isLastConnection || isConnectionUsable(fallback.legs, leg))
    ? fallback
    : null;
}

/** Returns the fallback of each pending boarding, by leg index, while it can be taken. */
export function getAvailableFallbacks(
  journey: Journey,
  now: number,
): Map<number, Fallback> {
  return new Map(
    listPendingBoardings(journey, now).flatMap(({ legIndex }) => {
      const fallback = getFallback(journey, legIndex);
      const hasDeparted =
        fallback?.legs.some(isTransitLeg) &&
        now > getLegDepartureTime(fallback.legs[0]);
      return fallback && !hasDeparted ? [[legIndex, fallback]] : [];
    }),
  );
}

export function shouldPlanFallback(
  journey: Journey,
  { leg }: Boarding,
  now: number,
): boolean {
  const fallback = findStoredFallback(journey, leg);
  if (!fallback) {
    return true;
  }
  const departureTime = getLegDepartureTime(leg);
  const isOutdated =
    departureTime - now <= REPLAN_LEAD_TIME_MS &&
    departureTime - Date.parse(fallback.plannedAt) > MAX_PLAN_LEAD_TIME_MS;
  return (
    isOutdated ||
    (!fallback.isLastConnection && !isConnectionUsable(fallback.legs, leg))
  );
}

/** A fallback that `journey` already has keeps its real-time data. */
export function addFallbacks(journey: Journey, fallbacks: Fallback[]): Journey {
  const newFallbacks = fallbacks.filter(
    ({ legKey, plannedAt }) =>
      !journey.fallbacks.some(
        entry => entry.legKey === legKey && entry.plannedAt === plannedAt,
      ),
  );
  if (newFallbacks.length === 0) {
    return journey;
  }
  return {
    ...journey,
    fallbacks: removeDuplicates(
      [...newFallbacks, ...journey.fallbacks],
      ({ legKey }) => legKey,
    ),
  };
}
