import { getJourneyDepartureTime } from './journey';
import { buildJourneySteps } from './journeySteps';
import { isJourneyFeasible } from './journeyStatus';
import { HOUR_MS } from '../time/time';
import { isStopPassed } from '../trips/trip';
import type { Journey, TransitLeg } from '../types';
import { isTransitLeg } from './leg';

const GUIDANCE_LEAD_TIME_MS = HOUR_MS;
const POLLING_LEAD_TIME_MS = 3 * HOUR_MS;
/** A journey can run this much longer than its last known times say. */
const OVERRUN_MARGIN_MS = HOUR_MS;

export type JourneyPhase = 'upcoming' | 'imminent' | 'underWay' | 'ended';

/** Returns the end of the last step, which a delayed earlier leg can postpone. */
export function getJourneyEndTime(journey: Journey): number {
  return Math.max(...buildJourneySteps(journey).map(step => step.endTime));
}

export function getJourneyPhase(journey: Journey, now: number): JourneyPhase {
  const departureTime = getJourneyDepartureTime(journey);
  if (now >= getJourneyEndTime(journey)) {
    return 'ended';
  }
  if (now >= departureTime) {
    return 'underWay';
  }
  return departureTime - now <= GUIDANCE_LEAD_TIME_MS ? 'imminent' : 'upcoming';
}

export function isJourneyActive(journey: Journey, now: number): boolean {
  const phase = getJourneyPhase(journey, now);
  return phase === 'imminent' || phase === 'underWay';
}

/** Returns the first active journey, preferring one that is still feasible. */
export function findActiveJourney(
  journeys: Journey[],
  now: number,
): Journey | null {
  const activeJourneys = journeys.filter(journey =>
    isJourneyActive(journey, now),
  );
  return (
    activeJourneys.find(({ legs }) => isJourneyFeasible(legs)) ??
    activeJourneys.at(0) ??
    null
  );
}

/** An expired journey needs no refresh and no alternatives. */
export function isJourneyExpired(journey: Journey, now: number): boolean {
  return now >= getJourneyEndTime(journey) + OVERRUN_MARGIN_MS;
}

export function isJourneyRefreshable(journey: Journey, now: number): boolean {
  return journey.legs.some(isTransitLeg) && !isJourneyExpired(journey, now);
}

export function isJourneyPolled(journey: Journey, now: number): boolean {
  return (
    isJourneyRefreshable(journey, now) &&
    getJourneyDepartureTime(journey) - now <= POLLING_LEAD_TIME_MS
  );
}

/** Counts the calls that the vehicle still makes, including the alighting stop. */
export function countRemainingStops(leg: TransitLeg, now: number): number {
  const stopsAhead = leg.stops.filter(
    stop => !stop.cancelled && !isStopPassed(stop, now),
  );
  return stopsAhead.length + 1;
}
