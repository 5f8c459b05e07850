import { createJourney } from '../journeys/journey';
import { createEstimatedWalk, isStreetLeg } from '../journeys/leg';
import { estimateWalkMinutes } from '../nearby/nearbyStops';
import { calculateDistanceMeters } from '../places/geometry';
import { MINUTE_MS, shiftIsoTime } from '../time/time';
import type {
  Coordinates,
  Journey,
  Leg,
  Location,
  StreetLeg,
  WalkingSpeed,
} from '../types';

export const MIN_TRANSFER_MINUTES = 2;
const MAX_SAME_PLATFORM_METERS = 5;

export function isSamePlatform(
  first: Coordinates,
  second: Coordinates,
): boolean {
  return calculateDistanceMeters(first, second) <= MAX_SAME_PLATFORM_METERS;
}

function createTransferWalk({ from, fromName, depPlanned }: Leg): StreetLeg {
  return createEstimatedWalk(
    { from, fromName, to: from, toName: fromName, depPlanned },
    MIN_TRANSFER_MINUTES,
  );
}

/** Starts `leg` at `origin`, with an estimate of the extra time. */
function extendToOrigin(
  leg: StreetLeg,
  { label, stopId, lat, lon }: Location,
  walkingSpeed: WalkingSpeed,
): StreetLeg {
  const from = { stopId, lat, lon };
  const minutes = estimateWalkMinutes(
    calculateDistanceMeters(from, leg.from),
    walkingSpeed,
  );
  return {
    ...leg,
    from,
    fromName: label,
    arrPlanned: shiftIsoTime(leg.arrPlanned, minutes * MINUTE_MS),
  };
}

/**
 * Makes `result` start at the platform `origin`. A plan from its coordinates has a walk
 * even to that same platform, and a plan from its id starts at any neighbouring one.
 */
export function correctFirstWalk(
  result: Journey,
  origin: Location,
  walkingSpeed: WalkingSpeed,
): Journey {
  const [firstLeg] = result.legs;
  const walk = isStreetLeg(firstLeg) ? firstLeg : createTransferWalk(firstLeg);
  const laterLegs = result.legs.filter(leg => leg !== walk);
  const isWalkNeeded =
    laterLegs.length === 0 || !isSamePlatform(origin, walk.to);
  return createJourney({
    ...result,
    legs: isWalkNeeded
      ? [extendToOrigin(walk, origin, walkingSpeed), ...laterLegs]
      : laterLegs,
  });
}
