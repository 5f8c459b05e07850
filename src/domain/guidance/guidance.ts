import { getJourneyDepartureTime, hasVehicle } from '../journeys/journey';
import {
  findBlockingStatus,
  isJourneyFeasible,
  type JourneyStatus,
} from '../journeys/journeyStatus';
import { getLegArrivalTime, isTransitLeg } from '../journeys/leg';
import { findPreviousVehicleIndex } from '../journeys/transfers';
import { isSamePosition } from '../places/geometry';
import {
  formatIsoTime,
  HOUR_MS,
  MINUTE_MS,
  truncateToMinute,
} from '../time/time';
import { isStopPassed } from '../trips/trip';
import type { Journey, TransitLeg } from '../types';
import { buildJourneySteps } from './journeySteps';

const GUIDANCE_LEAD_TIME_MS = HOUR_MS;
const POLLING_LEAD_TIME_MS = 3 * HOUR_MS;
/** A blocked journey can run this much longer than its times say. */
const OVERRUN_MARGIN_MS = HOUR_MS;
/** The longest delay that can arise unnoticed, while the app is closed. */
const MAX_UNKNOWN_DELAY_MS = 3 * HOUR_MS;
/** A feed needs this long to report that a vehicle has not arrived after all. */
const FEED_LATENCY_MS = 2 * MINUTE_MS;

export type JourneyPhase = 'upcoming' | 'imminent' | 'underWay' | 'ended';

/** Returns the end of the last step, which a delayed earlier leg can postpone. */
export function getJourneyEndTime(journey: Journey): number {
  return Math.max(...buildJourneySteps(journey).map(step => step.endTime));
}

/** An expired journey needs no alternatives. */
export function isJourneyExpired(journey: Journey, now: number): boolean {
  return now >= getJourneyEndTime(journey) + OVERRUN_MARGIN_MS;
}

/** The arrival time of a blocked journey means nothing, so it lasts until it expires. */
export function getGuidanceEndTime(journey: Journey): number {
  const overrunMs = isJourneyFeasible(journey.legs) ? 0 : OVERRUN_MARGIN_MS;
  return getJourneyEndTime(journey) + overrunMs;
}

export function getJourneyPhase(journey: Journey, now: number): JourneyPhase {
  const leadTimeMs = getJourneyDepartureTime(journey) - now;
  if (leadTimeMs > 0) {
    return leadTimeMs <= GUIDANCE_LEAD_TIME_MS ? 'imminent' : 'upcoming';
  }
  return now < getGuidanceEndTime(journey) ? 'underWay' : 'ended';
}

export function isJourneyActive(journey: Journey, now: number): boolean {
  const phase = getJourneyPhase(journey, now);
  return phase === 'imminent' || phase === 'underWay';
}

/**
 * Reports whether the traveller has saved a way around a blocked journey. Once a
 * vehicle has taken the traveller away, a journey from the same origin is not one.
 */
function isJourneySuperseded(
  journey: Journey,
  journeys: Journey[],
  now: number,
): boolean {
  const status = findBlockingStatus(journey.legs);
  if (status === null) {
    return false;
  }
  const departureTime = getJourneyDepartureTime(journey);
  const hasLeftOrigin =
    now >= departureTime &&
    (status.kind === 'alightingSkipped' ||
      findPreviousVehicleIndex(journey.legs, status.legIndex) !== -1);
  const minDepartureTime = departureTime - GUIDANCE_LEAD_TIME_MS;
  const maxDepartureTime = Math.min(
    getGuidanceEndTime(journey),
    now + GUIDANCE_LEAD_TIME_MS,
  );
  return journeys.some(
    candidate =>
      getJourneyDepartureTime(candidate) >= minDepartureTime &&
      getJourneyDepartureTime(candidate) <= maxDepartureTime &&
      isSamePosition(candidate.to, journey.to) &&
      !(hasLeftOrigin && isSamePosition(candidate.from, journey.from)) &&
      isJourneyFeasible(candidate.legs),
  );
}

/** Returns the first active journey that is not superseded. `journeys` must be in order of departure. */
export function findActiveJourney(
  journeys: Journey[],
  now: number,
): Journey | null {
  const activeJourney = journeys.find(
    journey =>
      isJourneyActive(journey, now) &&
      !isJourneySuperseded(journey, journeys, now),
  );
  return activeJourney ?? null;
}

/** Until a later response confirms it, a passed arrival time can still be a delay. */
function isEndConfirmed(journey: Journey, now: number): boolean {
  const leg = journey.legs.filter(isTransitLeg).at(-1);
  if (!leg?.refreshedAt) {
    return false;
  }
  const responseTime = Math.min(Date.parse(leg.refreshedAt), now);
  return isJourneyFeasible(journey.legs)
    ? responseTime >= getLegArrivalTime(leg) + FEED_LATENCY_MS
    : isJourneyExpired(journey, responseTime);
}

export function isJourneyRefreshable(journey: Journey, now: number): boolean {
  return (
    hasVehicle(journey) &&
    now < getJourneyEndTime(journey) + MAX_UNKNOWN_DELAY_MS &&
    !isEndConfirmed(journey, now)
  );
}

export function isJourneyPolled(journey: Journey, now: number): boolean {
  return (
    isJourneyRefreshable(journey, now) &&
    getJourneyDepartureTime(journey) - now <= POLLING_LEAD_TIME_MS
  );
}

/**
 * Returns the journeys to refresh for guidance: the active one, and earlier
 * ones that become active again when their passed arrival turns out to be delayed.
 */
export function listGuidanceCandidates(
  journeys: Journey[],
  now: number,
): Journey[] {
  const activeJourney = findActiveJourney(journeys, now);
  return journeys
    .slice(0, activeJourney ? journeys.indexOf(activeJourney) + 1 : undefined)
    .filter(
      journey =>
        isJourneyPolled(journey, now) &&
        getJourneyPhase(journey, now) !== 'upcoming',
    );
}

/** Counts the calls that the vehicle still makes, including the alighting stop. */
export function countRemainingStops(leg: TransitLeg, now: number): number {
  const stopsAhead = leg.stops.filter(
    stop => !stop.cancelled && !isStopPassed(stop, now),
  );
  return stopsAhead.length + 1;
}

/** Returns the "probably missed" transfer that the traveller can have made by `now`. */
export function findConfirmableTransfer(
  journey: Journey,
  now: number,
): JourneyStatus | null {
  const { legs } = journey;
  const status = findBlockingStatus(legs);
  if (status?.kind !== 'missedTransfer' || isJourneyExpired(journey, now)) {
    return null;
  }
  const previousLeg = legs[findPreviousVehicleIndex(legs, status.legIndex)];
  return now >= truncateToMinute(Date.parse(previousLeg.arrPlanned))
    ? status
    : null;
}

/** Records that the traveller is on board `legs[legIndex]`, which resumes guidance. */
export function confirmBoarding(
  journey: Journey,
  legIndex: number,
  now: number,
): Journey {
  const caughtAt = formatIsoTime(truncateToMinute(now));
  return {
    ...journey,
    legs: journey.legs.map((leg, index) =>
      index === legIndex ? { ...leg, caughtAt } : leg,
    ),
  };
}
