import { getTransitLegKey } from './journey';
import { alignStreetLegs, isTransitLeg } from './leg';
import type { Journey, TransitLeg } from '../types';

export function hasRealtimeData(leg: TransitLeg): boolean {
  return (
    leg.depExpected !== null ||
    leg.arrExpected !== null ||
    leg.cancelled ||
    leg.isFromSkipped ||
    leg.isToSkipped
  );
}

/** An update without real-time data means a feed outage, not a solved delay. */
function findLegUpdate(
  leg: TransitLeg,
  updates: TransitLeg[],
): TransitLeg | undefined {
  const legKey = getTransitLegKey(leg);
  return updates.find(
    update =>
      getTransitLegKey(update) === legKey &&
      (hasRealtimeData(update) || !hasRealtimeData(leg)),
  );
}

function mergeLeg(leg: TransitLeg, update: TransitLeg): TransitLeg {
  return {
    ...leg,
    tripId: update.tripId,
    // A feed can drop its predictions for the stops that the vehicle has passed.
    depExpected: update.depExpected ?? leg.depExpected,
    arrExpected: update.arrExpected ?? leg.arrExpected,
    platform: update.platform ?? leg.platform,
    arrivalPlatform: update.arrivalPlatform ?? leg.arrivalPlatform,
    // A platform change is relative to the platform that the traveller saw first.
    plannedPlatform:
      leg.plannedPlatform ?? leg.platform ?? update.plannedPlatform,
    plannedArrivalPlatform:
      leg.plannedArrivalPlatform ??
      leg.arrivalPlatform ??
      update.plannedArrivalPlatform,
    stops: update.stops.length > 0 ? update.stops : leg.stops,
    cancelled: update.cancelled,
    isFromSkipped: update.isFromSkipped,
    isToSkipped: update.isToSkipped,
    notices: update.notices,
  };
}

/**
 * Copies the real-time fields of `updates` into the matching legs. Returns
 * `journey` itself, with its `lastRefreshedAt`, when no update applies.
 */
export function mergeRealtimeUpdates(
  journey: Journey,
  updates: TransitLeg[],
  refreshedAt: string | null,
): Journey {
  const legs = journey.legs.map(leg => {
    const update = isTransitLeg(leg) && findLegUpdate(leg, updates);
    return update ? mergeLeg(leg, update) : leg;
  });
  return legs.every((leg, index) => leg === journey.legs[index])
    ? journey
    : { ...journey, legs: alignStreetLegs(legs), lastRefreshedAt: refreshedAt };
}

/** Returns the time of the journey's data, or 0 when it is unknown. */
export function getRefreshTime({ lastRefreshedAt }: Journey): number {
  return lastRefreshedAt === null ? 0 : Date.parse(lastRefreshedAt);
}

/** Takes the real-time data of another `copy` of `journey`, if that is newer. */
export function mergeNewerCopy(journey: Journey, copy: Journey): Journey {
  return getRefreshTime(copy) > getRefreshTime(journey)
    ? mergeRealtimeUpdates(
        journey,
        copy.legs.filter(isTransitLeg),
        copy.lastRefreshedAt,
      )
    : journey;
}
