import { formatIsoTime, getExpiryTime } from '../time/time';
import type { Journey, Leg, TransitLeg } from '../types';
import { getTransitLegKey } from './journey';
import {
  alignStreetLegs,
  getLegArrivalTime,
  getLegDepartureTime,
  isStreetLeg,
  isTransitLeg,
} from './leg';

/** The fields of a leg that change after planning. */
export type LegUpdate = Pick<
  TransitLeg,
  | 'tripId'
  | 'direction'
  | 'plannedDestination'
  | 'depExpected'
  | 'arrExpected'
  | 'platform'
  | 'plannedPlatform'
  | 'arrivalPlatform'
  | 'plannedArrivalPlatform'
  | 'stops'
  | 'geometry'
  | 'cancelled'
  | 'isFromSkipped'
  | 'isToSkipped'
  | 'notices'
  | 'refreshedAt'
>;

/** Indexed by `getTransitLegKey`. */
export type LegUpdates = ReadonlyMap<string, LegUpdate>;

function hasRealtimeData(leg: LegUpdate): boolean {
  return (
    leg.depExpected !== null ||
    leg.arrExpected !== null ||
    leg.plannedDestination !== null ||
    leg.cancelled ||
    leg.isFromSkipped ||
    leg.isToSkipped
  );
}

export function applyLegUpdate<Leg extends LegUpdate>(
  leg: Leg,
  update: LegUpdate,
): Leg {
  // An update without real-time data means a feed outage, not a solved delay.
  if (hasRealtimeData(leg) && !hasRealtimeData(update)) {
    return leg;
  }
  return {
    ...leg,
    tripId: update.tripId,
    direction: update.direction,
    plannedDestination: update.plannedDestination,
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
    // A fallback is planned without its shape.
    geometry: leg.geometry ?? update.geometry,
    cancelled: update.cancelled,
    isFromSkipped: update.isFromSkipped,
    isToSkipped: update.isToSkipped,
    notices: update.notices,
    refreshedAt: update.refreshedAt,
  };
}

function listRefreshTimes(journey: Journey, legs: TransitLeg[]): number[] {
  return legs
    .flatMap(leg => leg.refreshedAt ?? journey.lastRefreshedAt ?? [])
    .map(Date.parse);
}

/** Returns `legs` itself when `updates` has none of them. */
function updateLegs(legs: Leg[], updates: LegUpdates): Leg[] {
  const nextLegs = legs.map(leg => {
    const update = isTransitLeg(leg) && updates.get(getTransitLegKey(leg));
    return update ? applyLegUpdate(leg, update) : leg;
  });
  return nextLegs.every((leg, index) => leg === legs[index])
    ? legs
    : alignStreetLegs(nextLegs);
}

/** The traveller leaves at the last known time, so a delay that arises later must not move it. */
function freezePassedDeparture(legs: Leg[], updates: LegUpdates): Leg[] {
  const [firstLeg, ...laterLegs] = legs;
  const vehicleLeg = legs.find(isTransitLeg);
  const responseTime =
    vehicleLeg && updates.get(getTransitLegKey(vehicleLeg))?.refreshedAt;
  const hasLeft =
    responseTime &&
    Date.parse(responseTime) >= getExpiryTime(getLegDepartureTime(firstLeg));
  return hasLeft && isStreetLeg(firstLeg)
    ? [{ ...firstLeg, hasFixedStart: true }, ...laterLegs]
    : legs;
}

/** Returns the live journey, or `journey` itself when `updates` has none of its legs. */
export function applyLegUpdates(
  journey: Journey,
  updates: LegUpdates,
): Journey {
  const legs = updateLegs(
    journey.savedAt
      ? freezePassedDeparture(journey.legs, updates)
      : journey.legs,
    updates,
  );
  if (legs === journey.legs) {
    return journey;
  }
  const times = listRefreshTimes(journey, legs.filter(isTransitLeg));
  return {
    ...journey,
    legs,
    fallbacks: journey.fallbacks.map(fallback => ({
      ...fallback,
      legs: updateLegs(fallback.legs, updates),
    })),
    lastRefreshedAt:
      times.length > 0 ? formatIsoTime(Math.min(...times)) : null,
  };
}

/** Returns the time of the oldest data among the legs that are still ahead. */
export function getRefreshTime(journey: Journey, now: number): number {
  const legs = journey.legs.filter(isTransitLeg);
  const relevantLegs = legs.filter(
    leg => getLegArrivalTime(leg) >= now || leg === legs.at(-1),
  );
  const times = listRefreshTimes(journey, relevantLegs);
  return times.length > 0
    ? Math.min(...times)
    : Date.parse(
        journey.lastRefreshedAt ?? journey.savedAt ?? journey.departure,
      );
}

/** Returns the real-time data in the journeys of a plan response. */
export function collectLegUpdates(journeys: Journey[]): LegUpdates {
  return new Map(
    journeys
      .flatMap(journey => journey.legs.filter(isTransitLeg))
      .map(leg => [getTransitLegKey(leg), leg]),
  );
}
