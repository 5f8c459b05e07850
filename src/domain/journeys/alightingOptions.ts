import { findSelectedStop } from '../trips/trip';
import type { TransitLeg, Trip, TripStop } from '../types';
import { getLegArrivalTime } from './leg';

/** Returns `leg` as it would end at each of `stops` that allows getting off. */
function listLegEndings(leg: TransitLeg, stops: TripStop[]): TransitLeg[] {
  return stops.flatMap((stop, index) =>
    stop.cancelled || !stop.canAlight || stop.coordinates === null
      ? []
      : {
          ...leg,
          toName: stop.name,
          to: { ...stop.coordinates, stopId: stop.stopId },
          arrPlanned: stop.time,
          arrExpected: stop.expectedTime,
          arrivalPlatform: stop.platform,
          plannedArrivalPlatform: stop.plannedPlatform,
          stops: stops.slice(0, index),
          geometry: null,
          isToSkipped: false,
          itineraryId: null,
        },
  );
}

/** Extends `leg` to the first served stop after its own last stop. */
function extendLeg(leg: TransitLeg, trip: Trip): TransitLeg | undefined {
  const lastStop = findSelectedStop(trip, {
    stopId: leg.to.stopId,
    plannedTime: leg.arrPlanned,
    direction: 'arrivals',
  });
  const laterStops = lastStop
    ? trip.stops.slice(trip.stops.indexOf(lastStop))
    : [];
  return listLegEndings(leg, [...leg.stops, ...laterStops]).find(
    ({ stops }) => stops.length > leg.stops.length,
  );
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
  const earlierEndings = listLegEndings(leg, leg.stops);
  const endingsAhead = earlierEndings.filter(
    ending => getLegArrivalTime(ending) > now,
  );
  if (!leg.isToSkipped) {
    return [...endingsAhead.slice(0, 1), leg];
  }
  const extendedLeg = trip && extendLeg(leg, trip);
  if (trip && !extendedLeg) {
    // The trip ends early, so everybody gets off at its last served stop.
    return earlierEndings.slice(-1);
  }
  return [endingsAhead.at(-1), extendedLeg].filter(
    ending => ending !== undefined,
  );
}
