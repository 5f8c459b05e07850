import { estimateWalkMinutes } from '../nearby/nearbyStops';
import {
  calculateDistanceMeters,
  isSamePosition,
  reversePolyline,
} from '../places/geometry';
import { MINUTE_MS, shiftIsoTime } from '../time/time';
import type {
  Journey,
  Leg,
  Location,
  StreetChoices,
  StreetLeg,
  StreetModes,
  WalkingSpeed,
} from '../types';
import { createJourney } from './journey';
import { createEstimatedWalk } from './leg';

export const WALKING_MODES: StreetModes = { from: 'walk', to: 'walk' };
export const STATION_PARKING_MINUTES = 5;
export const DEFAULT_PARKING_MINUTES = 1;

/** A bus, tram or metro stop at a station shares that station's bike park. */
const STATION_NAME_PATTERN = /\b(station|centraal)\b/i;

export function getParkingMinutes(
  vehicleMode: Leg['mode'] | undefined,
  stopName = '',
): number {
  return vehicleMode === 'train' || STATION_NAME_PATTERN.test(stopName)
    ? STATION_PARKING_MINUTES
    : DEFAULT_PARKING_MINUTES;
}

/** Lengthens each bike leg by its parking time; createJourney then aligns it with its vehicle. */
export function addParkingTime(legs: Leg[]): Leg[] {
  return legs.map((leg, index) => {
    if (leg.mode !== 'bike') {
      return leg;
    }
    const previousLeg: Leg | undefined = legs[index - 1];
    const nextLeg: Leg | undefined = legs[index + 1];
    const parkingMinutes = nextLeg
      ? getParkingMinutes(nextLeg.mode, nextLeg.fromName)
      : getParkingMinutes(previousLeg?.mode, previousLeg?.toName);
    const arrPlanned = shiftIsoTime(leg.arrPlanned, parkingMinutes * MINUTE_MS);
    return { ...leg, parkingMinutes, arrPlanned };
  });
}

export function getStreetModes(legs: Leg[]): StreetModes {
  return {
    from: legs.at(0)?.mode === 'bike' ? 'bike' : 'walk',
    to: legs.at(-1)?.mode === 'bike' ? 'bike' : 'walk',
  };
}

export function hasBike({ from, to }: StreetModes): boolean {
  return from === 'bike' || to === 'bike';
}

/** True when the traveller asked for a bike, and none of `journeys` cycles. */
export function isBikeMissing(
  streetModes: StreetModes,
  journeys: Journey[],
): boolean {
  return (
    hasBike(streetModes) &&
    !journeys.some(({ legs }) => hasBike(getStreetModes(legs)))
  );
}

function reverseLeg(leg: StreetLeg): StreetLeg {
  return {
    ...leg,
    from: leg.to,
    to: leg.from,
    fromName: leg.toName,
    toName: leg.fromName,
    depExpected: null,
    arrExpected: null,
    geometry: leg.geometry && reversePolyline(leg.geometry),
    streetNames: [...leg.streetNames].reverse(),
  };
}

/** On the way back, each bike is where `journey` left it. */
export function getReturnStreetChoices({ legs }: Journey): StreetChoices {
  const [firstLeg] = legs;
  const isParkedAtStop = firstLeg.mode === 'bike' && legs.length > 1;
  return {
    streetModes: {
      from: getStreetModes(legs).to,
      to: isParkedAtStop ? 'bike' : 'walk',
    },
    parkedBikeLeg: isParkedAtStop ? reverseLeg(firstLeg) : undefined,
  };
}

/** A plan to a stop can end at a neighbouring one, without the walk between them. */
function createWalkToBike(
  lastLeg: Leg,
  bikeLeg: StreetLeg,
  walkingSpeed: WalkingSpeed,
): StreetLeg | null {
  const { to: from, toName: fromName, arrPlanned: depPlanned } = lastLeg;
  const { from: to, fromName: toName } = bikeLeg;
  if (fromName === toName || isSamePosition(from, to)) {
    return null;
  }
  return createEstimatedWalk(
    { from, fromName, to, toName, depPlanned },
    estimateWalkMinutes(calculateDistanceMeters(from, to), walkingSpeed),
  );
}

/** Continues a journey that was planned to the stop of a parked bike. */
export function appendBikeLeg(
  journey: Journey,
  bikeLeg: StreetLeg,
  to: Location,
  walkingSpeed: WalkingSpeed,
): Journey {
  const lastLeg = journey.legs[journey.legs.length - 1];
  const legs = [
    ...journey.legs,
    createWalkToBike(lastLeg, bikeLeg, walkingSpeed),
    { ...bikeLeg, toName: to.label },
  ].filter(leg => leg !== null);
  return createJourney({ ...journey, to, legs });
}
