import { getJourneyProgress } from '../guidance/journeyProgress';
import { getStreetModes } from '../journeys/bike';
import { getJourneyDepartureTime } from '../journeys/journey';
import {
  findBlockingStatus,
  isCancellationStatus,
} from '../journeys/journeyStatus';
import { getLegArrivalTime, isTransitLeg } from '../journeys/leg';
import { findPreviousVehicleIndex } from '../journeys/transfers';
import { calculateDistanceMeters, isSamePosition } from '../places/geometry';
import type {
  Journey,
  Leg,
  Location,
  StreetLeg,
  StreetMode,
  TransitLeg,
  Trip,
} from '../types';
import { listAlightingOptions } from './alightingOptions';

/** A position this close to a stop of the journey counts as that stop. */
const MAX_STOP_DISTANCE_METERS = 100;

/** Where the traveller can leave a journey for another one. */
export interface RecoveryPoint {
  /** The legs that bring the traveller to `location`. */
  retainedLegs: Leg[];
  location: Location;
  /** "bike" only while the traveller has the bike at hand. */
  streetMode: StreetMode;
  /** The last leg, when a bike is waiting at its stop. */
  parkedBikeLeg: StreetLeg | undefined;
}

export function createRecoveryPoint(
  { legs, from }: Journey,
  retainedLegs: Leg[],
): RecoveryPoint {
  const previousLeg = retainedLegs.at(-1);
  const start = previousLeg?.to ?? legs[0].from;
  const lastLeg = legs[legs.length - 1];
  return {
    retainedLegs,
    location: previousLeg
      ? { ...start, label: previousLeg.toName, type: 'stop' }
      : { ...from, ...start },
    streetMode: previousLeg ? 'walk' : getStreetModes(legs).from,
    parkedBikeLeg:
      lastLeg.mode === 'bike' && legs.length > 1 ? lastLeg : undefined,
  };
}

/** Returns the stop of the next vehicle once the traveller has walked there, else the previous stop. */
function findPointBeforeBoarding(
  journey: Journey,
  legIndex: number,
  now: number,
): RecoveryPoint {
  const { legs } = journey;
  const boardingIndex = legs.findIndex(
    (leg, index) => index >= legIndex && isTransitLeg(leg),
  );
  const walkIndex = findPreviousVehicleIndex(legs, legIndex) + 1;
  const isWalkRetained =
    boardingIndex > 0 &&
    (walkIndex === 0 || now >= getLegArrivalTime(legs[boardingIndex - 1]));
  return createRecoveryPoint(
    journey,
    legs.slice(0, isWalkRetained ? boardingIndex : walkIndex),
  );
}

/** Returns the vehicle that the traveller is on. */
export function findBoardedLeg(
  journey: Journey,
  now: number,
): TransitLeg | null {
  const { legIndex, isOnBoard } = getJourneyProgress(journey, now);
  const leg = journey.legs[legIndex];
  return isOnBoard && isTransitLeg(leg) ? leg : null;
}

/** Returns the first points at which the traveller can change plans. */
export function listCurrentPoints(
  journey: Journey,
  boardedTrip: Trip | undefined,
  now: number,
): RecoveryPoint[] {
  if (now <= getJourneyDepartureTime(journey)) {
    return [createRecoveryPoint(journey, [])];
  }
  const { legIndex } = getJourneyProgress(journey, now);
  const boardedLeg = findBoardedLeg(journey, now);
  const endings = boardedLeg
    ? listAlightingOptions(boardedLeg, boardedTrip, now)
    : [];
  // A trip that serves no stop after the boarding stop has not left it.
  const isOnBoard = boardedLeg && (endings.length > 0 || !boardedTrip);
  const points = isOnBoard
    ? endings.map(leg =>
        createRecoveryPoint(journey, [...journey.legs.slice(0, legIndex), leg]),
      )
    : [findPointBeforeBoarding(journey, legIndex, now)];
  return points.filter(
    ({ location, parkedBikeLeg }) =>
      !isSamePosition(location, parkedBikeLeg?.from ?? journey.to),
  );
}

/** Returns the last points before what blocks `journey`; without a block, the current ones. */
export function listRecoveryPoints(
  journey: Journey,
  boardedTrip: Trip | undefined,
  now: number,
): RecoveryPoint[] {
  const status = findBlockingStatus(journey.legs);
  // A cancellation that is known before the departure can be avoided from the origin.
  const isBlockAhead =
    status !== null &&
    (now > getJourneyDepartureTime(journey) || !isCancellationStatus(status)) &&
    status.legIndex > getJourneyProgress(journey, now).legIndex;
  return isBlockAhead
    ? [findPointBeforeBoarding(journey, status.legIndex, now)]
    : listCurrentPoints(journey, boardedTrip, now);
}

/** Returns the point for a device position, which can be behind the clock. */
export function findPositionPoint(
  journey: Journey,
  location: Location,
  now: number,
): RecoveryPoint {
  const { legs } = journey;
  const { legIndex } = getJourneyProgress(journey, now);
  const nearbyLegIndex = legs
    .slice(0, legIndex + 1)
    .map(
      leg =>
        calculateDistanceMeters(leg.from, location) <= MAX_STOP_DISTANCE_METERS,
    )
    .lastIndexOf(true);
  const currentIndex = nearbyLegIndex === -1 ? legIndex : nearbyLegIndex;
  const point = {
    ...createRecoveryPoint(journey, legs.slice(0, currentIndex)),
    location,
  };
  return legs[currentIndex] === point.parkedBikeLeg
    ? { ...point, streetMode: 'bike', parkedBikeLeg: undefined }
    : point;
}
