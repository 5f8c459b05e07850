import {
  createJourney,
  getJourneyDepartureTime,
  getTransitLegKey,
} from '../journeys/journey';
import { isJourneyFeasible } from '../journeys/journeyStatus';
import {
  calculateLegMinutes,
  getLegArrivalTime,
  getLegDepartureTime,
  isStreetLeg,
  isTransitLeg,
  moveStreetLeg,
} from '../journeys/leg';
import { MINUTE_MS } from '../time/time';
import type { Journey, Leg } from '../types';
import { isSamePlatform, MIN_TRANSFER_MINUTES } from './firstWalk';
import type { RecoveryPoint } from './recoveryPoints';

/** Returns when the traveller can leave `point`. */
export function getEarliestStartTime(
  { retainedLegs }: RecoveryPoint,
  extraTransferMinutes: number,
  now: number,
): number {
  const previousLeg = retainedLegs.at(-1);
  if (!previousLeg) {
    return now;
  }
  const extraMs = isTransitLeg(previousLeg)
    ? extraTransferMinutes * MINUTE_MS
    : 0;
  return Math.max(now, getLegArrivalTime(previousLeg) + extraMs);
}

/** A street route can be shorter than the timetable's transfer between the same platforms. */
function applyPlannedWalk(
  legs: Leg[],
  plannedLeg: Leg | undefined,
  point: RecoveryPoint,
): Leg[] {
  const vehicleIndex = legs.findIndex(isTransitLeg);
  const walkMinutes = vehicleIndex === 0 ? 0 : calculateLegMinutes(legs[0]);
  const isSameWalk =
    plannedLeg?.mode === 'walk' &&
    isSamePlatform(plannedLeg.from, point.location) &&
    isSamePlatform(plannedLeg.to, legs[vehicleIndex].from);
  return isSameWalk && calculateLegMinutes(plannedLeg) > walkMinutes
    ? [{ ...plannedLeg, hasFixedStart: false }, ...legs.slice(vehicleIndex)]
    : legs;
}

/**
 * Turns `result`, a journey planned from `point`, into a way to go on with `journey`.
 * Returns null when the traveller cannot catch it.
 */
export function createAlternative(
  journey: Journey,
  point: RecoveryPoint,
  result: Journey,
  extraTransferMinutes: number,
  now: number,
): Journey | null {
  const { retainedLegs } = point;
  const { legs } = result;
  const vehicleLeg = legs.find(isTransitLeg);
  if (!vehicleLeg) {
    const [firstLeg, ...laterLegs] = legs.filter(isStreetLeg);
    const startTime =
      retainedLegs.length > 0
        ? getEarliestStartTime(point, 0, now)
        : Math.max(now, getJourneyDepartureTime(result));
    return createJourney({
      ...result,
      legs: [moveStreetLeg(firstLeg, startTime), ...laterLegs],
    });
  }

  const alternative = createJourney({
    ...result,
    legs: applyPlannedWalk(legs, journey.legs[retainedLegs.length], point),
  });
  const previousVehicleLeg = retainedLegs.filter(isTransitLeg).at(-1);
  const canChangeVehicles =
    !previousVehicleLeg ||
    (vehicleLeg.tripId !== previousVehicleLeg.tripId &&
      getLegDepartureTime(vehicleLeg) >=
        getLegArrivalTime(previousVehicleLeg) +
          MIN_TRANSFER_MINUTES * MINUTE_MS);
  const isInTime =
    getJourneyDepartureTime(alternative) >=
    getEarliestStartTime(point, extraTransferMinutes, now);
  return canChangeVehicles && isInTime && isJourneyFeasible(alternative.legs)
    ? alternative
    : null;
}

/** Returns `journey`, between the same ends, with `nextLegs` after `retainedLegs`. */
export function replaceRemainingLegs(
  journey: Journey,
  retainedLegs: Leg[],
  nextLegs: Leg[],
  now: number,
): Journey {
  const previousLeg = retainedLegs.at(-1);
  const [nextLeg, ...laterLegs] = nextLegs;
  const isWaiting = previousLeg && now > getLegArrivalTime(previousLeg);
  const legs = [
    // A later first vehicle must not postpone a walk or a bike ride that has begun.
    ...retainedLegs.map(leg =>
      isStreetLeg(leg) && now > getLegDepartureTime(leg)
        ? { ...leg, hasFixedStart: true }
        : leg,
    ),
    isStreetLeg(nextLeg) && isWaiting
      ? { ...moveStreetLeg(nextLeg, now), hasFixedStart: true }
      : nextLeg,
    ...laterLegs,
  ];
  const legKeys = legs.filter(isTransitLeg).map(getTransitLegKey);
  return {
    ...createJourney({ ...journey, legs }),
    fallbacks: journey.fallbacks.filter(({ legKey }) =>
      legKeys.includes(legKey),
    ),
  };
}
