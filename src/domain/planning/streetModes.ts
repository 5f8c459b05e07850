import { hasBike, WALKING_MODES } from '../journeys/bike';
import {
  calculateDistanceMeters,
  isSamePosition,
  sortByDistance,
} from '../places/geometry';
import type {
  Coordinates,
  JourneyEnd,
  Place,
  PlanForm,
  StreetModes,
} from '../types';

/** A device position within this distance counts as being at a place. */
export const PLACE_RADIUS_METERS = 500;

export type EndPlaces = Record<keyof StreetModes, Place | undefined>;

export function findNearestPlace<Item extends Place>(
  places: Item[],
  position: Coordinates,
  maxDistanceMeters: number,
): Item | undefined {
  const nearbyPlaces = places
    .map(place => ({ ...place.location, place }))
    .filter(
      item => calculateDistanceMeters(item, position) <= maxDistanceMeters,
    );
  return sortByDistance(nearbyPlaces, position).at(0)?.place;
}

/** Returns the places that remember the street mode of each end. */
export function findEndPlaces(
  { from, to }: PlanForm,
  places: Place[],
  position: Coordinates | null,
): EndPlaces {
  function findPlace(end: JourneyEnd | null): Place | undefined {
    if (end?.type === 'currentLocation') {
      return position
        ? findNearestPlace(places, position, PLACE_RADIUS_METERS)
        : undefined;
    }
    // The stop in front of a house is not that house.
    return places.find(
      ({ location }) =>
        end?.stopId === location.stopId && isSamePosition(location, end),
    );
  }
  return { from: findPlace(from), to: findPlace(to) };
}

export function resolveStreetModes(
  { streetModes }: PlanForm,
  endPlaces: EndPlaces,
): StreetModes {
  return {
    from: streetModes?.from ?? endPlaces.from?.streetMode ?? 'walk',
    to: streetModes?.to ?? endPlaces.to?.streetMode ?? 'walk',
  };
}

/** A traveller's own bike is at home, or at a stop near it; never at a stop end. */
export function toggleBike(
  { from }: PlanForm,
  streetModes: StreetModes,
  endPlaces: EndPlaces,
): StreetModes {
  if (hasBike(streetModes)) {
    return WALKING_MODES;
  }
  const isAtDestination =
    endPlaces.to?.slot === 'home' || from?.type === 'stop';
  return { ...WALKING_MODES, [isAtDestination ? 'to' : 'from']: 'bike' };
}
