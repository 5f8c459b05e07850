import { formatIsoTime } from '../time/time';
import { getTripLegFields } from '../trips/tripJourney';
import type {
  Journey,
  Leg,
  LegEnd,
  TransitLeg,
  Trip,
  TripStop,
} from '../types';
import { getTransitLegKey } from './journey';
import { alignStreetLegs, getLegArrivalTime, isTransitLeg } from './leg';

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
  | 'cancelled'
  | 'isFromSkipped'
  | 'isToSkipped'
  | 'notices'
  | 'refreshedAt'
>;

/** Indexed by `getTransitLegKey`. */
export type LegUpdates = ReadonlyMap<string, LegUpdate>;

export function hasRealtimeData(leg: LegUpdate): boolean {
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

/** Returns the live journey, or `journey` itself when `updates` has none of its legs. */
export function applyLegUpdates(
  journey: Journey,
  updates: LegUpdates,
): Journey {
  const legs = updateLegs(journey.legs, updates);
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

function isSameTime(first: string, second: string): boolean {
  return Date.parse(first) === Date.parse(second);
}

/** Matches by planned times, since the names in a saved leg can be from an earlier release. */
export function findRefreshedLeg(
  leg: TransitLeg,
  responseLegs: TransitLeg[],
): TransitLeg | null {
  const matches = responseLegs.filter(
    ({ depPlanned, arrPlanned }) =>
      isSameTime(depPlanned, leg.depPlanned) &&
      isSameTime(arrPlanned, leg.arrPlanned),
  );
  return (
    matches.find(({ tripId }) => tripId === leg.tripId) ??
    matches.find(({ mode }) => mode === leg.mode) ??
    null
  );
}

/** Stops can share a minute, and a platform change alters the stop id. */
function findCall(calls: TripStop[], end: LegEnd): TripStop | undefined {
  return calls.find(({ stopId }) => stopId === end.stopId) ?? calls.at(0);
}

/** Returns the state of `leg` in `trip`; null when the trip lacks one of its ends. */
export function createTripLegUpdate(
  leg: TransitLeg,
  trip: Trip,
): LegUpdate | null {
  const { stops } = trip;
  const from = findCall(
    stops.filter(stop => isSameTime(stop.departureTime, leg.depPlanned)),
    leg.from,
  );
  const to = findCall(
    stops.filter(stop => isSameTime(stop.time, leg.arrPlanned)),
    leg.to,
  );
  if (!from || !to) {
    return null;
  }
  return {
    ...getTripLegFields(trip, from, to),
    tripId: leg.tripId,
    refreshedAt: leg.refreshedAt,
  };
}
