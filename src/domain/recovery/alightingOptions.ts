import { findSelectedStop, getStopArrivalTime } from '../trips/trip';
import {
  hasCoordinates,
  sliceTripGeometry,
  type LocatedTripStop,
} from '../trips/tripRoute';
import type { EncodedPolyline, TransitLeg, Trip, TripStop } from '../types';

function isAlightingStop(stop: TripStop): stop is LocatedTripStop {
  return !stop.cancelled && stop.canAlight && hasCoordinates(stop);
}

/** Ends `leg` at `stop`, one of the `stops` after its boarding stop. */
function changeLastStop(
  leg: TransitLeg,
  stops: TripStop[],
  stop: LocatedTripStop,
): TransitLeg {
  return {
    ...leg,
    toName: stop.name,
    to: { ...stop.coordinates, stopId: stop.stopId },
    arrPlanned: stop.time,
    arrExpected: stop.expectedTime,
    arrivalPlatform: stop.platform,
    plannedArrivalPlatform: stop.plannedPlatform,
    stops: stops.slice(0, stops.indexOf(stop)),
    isToSkipped: false,
    itineraryId: null,
  };
}

/** Returns the stops of `trip` from the last stop of `leg` onwards. */
function listLaterStops(leg: TransitLeg, trip: Trip): TripStop[] {
  const lastStop = findSelectedStop(trip, {
    stopId: leg.to.stopId,
    plannedTime: leg.arrPlanned,
    direction: 'arrivals',
  });
  return lastStop ? trip.stops.slice(trip.stops.indexOf(lastStop)) : [];
}

function sliceLegGeometry(trip: Trip, leg: TransitLeg): EncodedPolyline | null {
  const from = findSelectedStop(trip, {
    stopId: leg.from.stopId,
    plannedTime: leg.depPlanned,
    direction: 'departures',
  });
  const [to] = listLaterStops(leg, trip);
  return from && to && hasCoordinates(from) && hasCoordinates(to)
    ? sliceTripGeometry(trip, from, to)
    : null;
}

/**
 * Returns the ways in which a traveller on board can end `leg`: at the next stop or
 * as planned, or else on either side of a skipped stop. `trip` has the stops beyond it.
 */
export function listAlightingOptions(
  leg: TransitLeg,
  trip: Trip | undefined,
  now: number,
): TransitLeg[] {
  const laterStops = trip ? listLaterStops(leg, trip) : [];
  const stopsBefore = leg.stops.filter(isAlightingStop);
  const stopsAhead = stopsBefore.filter(stop => getStopArrivalTime(stop) > now);
  const stopsBeyond = laterStops.slice(1).filter(isAlightingStop);

  function createOption(stop: LocatedTripStop): TransitLeg {
    const option = changeLastStop(leg, [...leg.stops, ...laterStops], stop);
    return {
      ...option,
      geometry: trip ? sliceLegGeometry(trip, option) : null,
    };
  }

  if (!leg.isToSkipped) {
    return [...stopsAhead.slice(0, 1).map(createOption), leg];
  }
  if (trip && stopsBeyond.length === 0) {
    // The trip ends early, so everybody gets off at its last served stop.
    return stopsBefore.slice(-1).map(createOption);
  }
  return [...stopsAhead.slice(-1), ...stopsBeyond.slice(0, 1)].map(
    createOption,
  );
}
