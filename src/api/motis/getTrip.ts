import { getRouteCoordinates } from '../../domain/places/geometry';
import { encodeRoute } from '../../domain/trips/tripRoute';
import type {
  EncodedPolyline,
  Trip,
  TripContinuation,
} from '../../domain/types';
import { parseCoordinates } from '../http/parseCoordinates';
import { parseRows, parseValue } from '../http/validation';
import { convertCalls, getStopId } from './calls';
import { convertLine } from './convertLine';
import { getGeometry, getOperator } from './convertTransitLeg';
import type { MotisClient } from './createMotisClient';
import { getHeadsign, isHeadsignStop } from './getDestination';
import { parseNotices } from './parseNotices';
import {
  legListSchema,
  transitLegSchema,
  type MotisCall,
  type MotisTransitLeg,
} from './schemas';
import { formatStopName, getSharedTown } from './stopNames';
import { isSameStopArea } from './stops';

function listCalls(leg: MotisTransitLeg): MotisCall[] {
  const calls = [leg.from, ...(leg.intermediateStops ?? []), leg.to];
  return leg.cancelled
    ? calls.map(call => ({ ...call, cancelled: true }))
    : calls;
}

/** Omits the legs from the first that returns, since a feed can link a bus's whole day. */
function selectOnwardLegs(legs: MotisTransitLeg[]): MotisTransitLeg[] {
  const returnIndex = legs.findIndex(
    (leg, index) => index > 0 && isSameStopArea(leg.to, legs[index - 1].from),
  );
  return returnIndex === -1 ? legs : legs.slice(0, returnIndex);
}

/** Returns the number of `legs` that the vehicle needs to reach its first headsign. */
function countTripLegs(legs: MotisTransitLeg[]): number {
  const headsign = getHeadsign(legs[0]);
  const lastIndex = legs.findIndex(leg => isHeadsignStop(legs[0], leg.to.name));
  if (lastIndex !== -1) {
    return lastIndex + 1;
  }
  const changeIndex = legs.findIndex(leg => getHeadsign(leg) !== headsign);
  return changeIndex === -1 ? legs.length : changeIndex;
}

/** One leg's last call and the next leg's first are a single call. */
function joinCalls(legs: MotisTransitLeg[]): MotisCall[] {
  return legs.map(listCalls).reduce((calls, [departure, ...laterCalls]) => {
    const arrival = calls[calls.length - 1];
    const call: MotisCall = {
      ...departure,
      scheduledArrival: arrival.scheduledArrival,
      arrival: arrival.arrival,
      arrivalTimestampReason: arrival.arrivalTimestampReason,
      dropoffType: arrival.dropoffType,
      cancelled: arrival.cancelled && departure.cancelled,
    };
    return [...calls.slice(0, -1), call, ...laterCalls];
  });
}

function joinGeometries(legs: MotisTransitLeg[]): EncodedPolyline | null {
  if (legs.length === 1) {
    return getGeometry(legs[0]);
  }
  return encodeRoute(
    legs.flatMap(leg =>
      getRouteCoordinates(
        getGeometry(leg),
        listCalls(leg).map(parseCoordinates),
      ),
    ),
  );
}

function convertContinuation(
  leg: MotisTransitLeg,
  localTown: string,
): TripContinuation {
  return {
    ...convertLine(leg),
    tripId: leg.tripId,
    destination: getHeadsign(leg) || formatStopName(leg.to.name, localTown),
    stopId: getStopId(leg.from),
    plannedTime: leg.scheduledStartTime,
  };
}

export async function getTrip(
  client: MotisClient,
  tripId: string,
  knownGeometry?: EncodedPolyline | null,
): Promise<Trip> {
  const body = await client.getJson('trip', {
    tripId,
    joinInterlinedLegs: false,
    detailedLegs: knownGeometry ? false : undefined,
  });
  const response = parseValue(legListSchema, body, 'trip');
  // A through-running vehicle has one leg for each of its trip ids.
  const vehicleLegs = parseRows(transitLegSchema, response.legs, 'legs');
  const firstIndex = vehicleLegs.findIndex(leg => leg.tripId === tripId);
  const onwardLegs = selectOnwardLegs(
    vehicleLegs.slice(Math.max(0, firstIndex)),
  );
  const legs = onwardLegs.slice(0, countTripLegs(onwardLegs));
  const [firstLeg] = legs;
  const lastLeg = legs[legs.length - 1];
  const nextLeg = onwardLegs.at(legs.length);

  const localTown = getSharedTown(firstLeg.from.name, lastLeg.to.name);
  const stops = convertCalls(joinCalls(legs), localTown, firstLeg.realTime);
  return {
    ...convertLine(firstLeg),
    id: tripId,
    destination:
      getHeadsign(firstLeg) || formatStopName(lastLeg.to.name, localTown),
    operator: getOperator(firstLeg),
    stops,
    continuation:
      nextLeg && !nextLeg.cancelled
        ? convertContinuation(nextLeg, localTown)
        : null,
    geometry: knownGeometry ?? joinGeometries(legs),
    cancelled: legs.every(leg => leg.cancelled),
    realtime: stops.some(stop => stop.expectedTime !== null),
    notices: parseNotices(
      legs.flatMap(leg => leg.alerts ?? []),
      Date.parse(firstLeg.scheduledStartTime),
      Date.parse(lastLeg.endTime),
    ),
  };
}
