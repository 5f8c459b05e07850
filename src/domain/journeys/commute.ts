import { calculateDistanceMeters } from '../places/geometry';
import { getClockTime } from '../time/time';
import type { Coordinates, Place, PlaceSlot } from '../types';

const OUTWARD_START_HOUR = 4;
const OUTWARD_END_HOUR = 12;
const MAX_ORIGIN_DISTANCE_METERS = 1000;

export interface Commute {
  origin: Place;
  destination: Place;
}

export function findNearestPlace(
  places: Place[],
  position: Coordinates,
  maxDistanceMeters: number,
): Place | undefined {
  const getDistance = (place: Place): number =>
    calculateDistanceMeters(place.location, position);
  return places
    .filter(place => getDistance(place) <= maxDistanceMeters)
    .sort((first, second) => getDistance(first) - getDistance(second))
    .at(0);
}

/** Returns home to work, else home to school, else null. */
export function getOutwardCommute(places: Place[]): Commute | null {
  const findPlace = (slot: PlaceSlot): Place | undefined =>
    places.find(place => place.slot === slot);
  const origin = findPlace('home');
  const destination = findPlace('work') ?? findPlace('school');
  return origin && destination ? { origin, destination } : null;
}

/** A `position` at one of the places decides the direction; otherwise the clock does. */
export function selectCommute(
  places: Place[],
  position: Coordinates | null,
  now: number,
): Commute | null {
  const outward = getOutwardCommute(places);
  if (outward === null) {
    return null;
  }
  const { hour } = getClockTime(now);
  const isMorning = hour >= OUTWARD_START_HOUR && hour < OUTWARD_END_HOUR;
  const currentPlace =
    position && findNearestPlace(places, position, MAX_ORIGIN_DISTANCE_METERS);
  const origin =
    currentPlace ?? (isMorning ? outward.origin : outward.destination);
  return origin.slot === 'home'
    ? outward
    : { origin, destination: outward.origin };
}
