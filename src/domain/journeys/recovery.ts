import { isJourneyExpired } from './guidance';
import { createJourney, getJourneyDepartureTime } from './journey';
import { isBlockingStatus, listJourneyStatuses } from './journeyStatus';
import { getLegArrivalTime, getLegDepartureTime, isTransitLeg } from './leg';
import type { Journey, Leg, LegEnd, Location, TransitLeg } from '../types';

/** Where and when the traveller can leave a journey that cannot be completed. */
export interface RecoveryPoint {
  /** The legs that bring the traveller to `location`. */
  retainedLegs: Leg[];
  location: Location;
  /** Null when the traveller is already there. */
  time: number | null;
}

function createLegEndLocation(label: string, end: LegEnd): Location {
  return { ...end, label, type: 'stop' };
}

/** Ends `leg` at its last served intermediate stop; null when it has none. */
function truncateLeg(leg: TransitLeg): TransitLeg | null {
  const stop = leg.stops
    .filter(({ cancelled, coordinates }) => !cancelled && coordinates)
    .at(-1);
  if (!stop?.coordinates) {
    return null;
  }
  return {
    ...leg,
    toName: stop.name,
    to: { ...stop.coordinates, stopId: stop.stopId },
    arrPlanned: stop.time,
    arrExpected: stop.expectedTime,
    arrivalPlatform: stop.platform,
    plannedArrivalPlatform: stop.plannedPlatform,
    stops: leg.stops.slice(0, leg.stops.indexOf(stop)),
    geometry: null,
    isToSkipped: false,
    itineraryId: null,
  };
}

/** Returns `legs` up to and including the last vehicle. */
function removeTrailingWalks(legs: Leg[]): Leg[] {
  return legs.slice(0, legs.map(isTransitLeg).lastIndexOf(true) + 1);
}

/** Returns null when `journey` is feasible or expired. */
export function findRecoveryPoint(
  journey: Journey,
  now: number,
): RecoveryPoint | null {
  const status = listJourneyStatuses(journey.legs).find(isBlockingStatus);
  if (!status || isJourneyExpired(journey, now)) {
    return null;
  }

  const { kind, leg, legIndex } = status;
  const isOnBoard =
    kind === 'alightingSkipped' && now >= getLegDepartureTime(leg);
  const truncatedLeg = isOnBoard ? truncateLeg(leg) : null;
  const previousLegs = journey.legs.slice(0, legIndex);
  const retainedLegs = truncatedLeg
    ? [...previousLegs, truncatedLeg]
    : removeTrailingWalks(previousLegs);

  function createPoint(location: Location, time: number): RecoveryPoint {
    return { retainedLegs, location, time: time > now ? time : null };
  }

  const lastLeg = retainedLegs.at(-1);
  if (lastLeg) {
    return createPoint(
      createLegEndLocation(lastLeg.toName, lastLeg.to),
      getLegArrivalTime(lastLeg),
    );
  }
  // Before the departure, any stop near the origin is still reachable.
  const departureTime = getJourneyDepartureTime(journey);
  return now <= departureTime
    ? createPoint(journey.from, departureTime)
    : createPoint(
        createLegEndLocation(leg.fromName, leg.from),
        getLegDepartureTime(leg),
      );
}

/** Returns `journey` with everything after the recovery point replaced. */
export function applyAlternative(
  journey: Journey,
  { retainedLegs }: RecoveryPoint,
  alternative: Journey,
): Journey {
  if (retainedLegs.length === 0) {
    return alternative;
  }
  return createJourney({
    from: journey.from,
    to: alternative.to,
    legs: [...retainedLegs, ...alternative.legs],
    lastRefreshedAt: alternative.lastRefreshedAt,
  });
}
