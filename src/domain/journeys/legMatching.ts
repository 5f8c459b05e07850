import { getTripLegFields } from '../trips/tripJourney';
import type { LegEnd, TransitLeg, Trip, TripStop } from '../types';
import type { LegUpdate } from './legUpdates';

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
    geometry: leg.geometry,
    refreshedAt: leg.refreshedAt,
  };
}
