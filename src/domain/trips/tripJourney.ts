import { createJourney } from '../journeys/journey';
import type { LegUpdate } from '../journeys/legUpdates';
import type {
  Journey,
  Location,
  SelectedTripStop,
  TransitLeg,
  Trip,
  TripStop,
} from '../types';
import { getTripDestination } from './destination';
import { extractLine } from './line';
import { findNextStopIndex, findSelectedStop } from './trip';
import {
  hasCoordinates,
  sliceTripGeometry,
  type LocatedTripStop,
} from './tripRoute';

/** The part of a trip that the traveller rides. */
export interface TripSection {
  from: LocatedTripStop;
  to: LocatedTripStop;
}

/**
 * Returns the section from the traveller's stop to the stop at `toIndex`, or null when
 * nobody can ride it. Up to the stop of an arrivals board, it starts at the vehicle.
 */
export function findTripSection(
  trip: Trip,
  selection: SelectedTripStop,
  toIndex: number,
  now: number,
): TripSection | null {
  const { stops } = trip;
  const to = stops[toIndex];
  const nextIndex = findNextStopIndex(trip, now);
  if (
    trip.cancelled ||
    toIndex < nextIndex ||
    to.cancelled ||
    !to.canAlight ||
    !hasCoordinates(to)
  ) {
    return null;
  }
  const selectedIndex = stops.indexOf(
    findSelectedStop(trip, selection) ?? stops[0],
  );
  const isOnBoard =
    selection.direction === 'arrivals' && toIndex <= selectedIndex;
  const from = stops
    .slice(isOnBoard ? Math.max(0, nextIndex - 1) : selectedIndex, toIndex)
    .filter(hasCoordinates)
    .find(stop => !stop.cancelled && (stop.canBoard || isOnBoard));
  return from ? { from, to } : null;
}

/** Returns the real-time fields of a leg between two stops of `trip`. */
export function getTripLegFields(
  trip: Trip,
  from: TripStop,
  to: TripStop,
): Omit<LegUpdate, 'tripId' | 'geometry' | 'refreshedAt'> {
  const { stops, cancelled } = trip;
  const { destination, plannedDestination } = getTripDestination(trip, from);
  return {
    direction: destination,
    plannedDestination,
    depExpected: from.expectedDepartureTime,
    arrExpected: to.expectedTime,
    platform: from.platform,
    plannedPlatform: from.plannedPlatform,
    arrivalPlatform: to.platform,
    plannedArrivalPlatform: to.plannedPlatform,
    stops: stops.slice(stops.indexOf(from) + 1, stops.indexOf(to)),
    cancelled,
    isFromSkipped: !cancelled && from.cancelled,
    isToSkipped: !cancelled && to.cancelled,
    notices: trip.notices,
  };
}

export function createTripStopLocation({
  name,
  stopId,
  coordinates,
}: LocatedTripStop): Location {
  return { label: name, type: 'stop', stopId, ...coordinates };
}

/** Returns an unsaved journey of one leg, which refreshes by its trip. */
export function createTripJourney(
  trip: Trip,
  { from, to }: TripSection,
  refreshedAt: string,
): Journey {
  const leg: TransitLeg = {
    ...extractLine(trip),
    ...getTripLegFields(trip, from, to),
    tripId: trip.id,
    operator: trip.operator,
    fromName: from.name,
    toName: to.name,
    from: { stopId: from.stopId, ...from.coordinates },
    to: { stopId: to.stopId, ...to.coordinates },
    depPlanned: from.departureTime,
    arrPlanned: to.time,
    geometry: sliceTripGeometry(trip, from, to),
    isStaySeated: false,
    itineraryId: null,
    refreshedAt,
  };
  return createJourney({
    from: createTripStopLocation(from),
    to: createTripStopLocation(to),
    legs: [leg],
    lastRefreshedAt: refreshedAt,
  });
}
