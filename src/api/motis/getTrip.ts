import type { Trip } from '../../domain/types';
import { parseRows, parseValue } from '../http/validation';
import { convertCalls } from './calls';
import { convertLine } from './convertLine';
import { getGeometry } from './convertTransitLeg';
import type { MotisClient } from './createMotisClient';
import { parseNotices } from './parseNotices';
import { legListSchema, transitLegSchema } from './schemas';
import { formatStopName, getSharedTown } from './stopNames';

export async function getTrip(
  client: MotisClient,
  tripId: string,
): Promise<Trip> {
  const body = await client.getJson('trip', {
    tripId,
    joinInterlinedLegs: false,
  });
  const response = parseValue(legListSchema, body, 'trip');
  // A vehicle that continues as another line has one leg for each trip.
  const legs = parseRows(transitLegSchema, response.legs, 'legs');
  const leg = legs.find(candidate => candidate.tripId === tripId) ?? legs[0];

  const localTown = getSharedTown(leg.from.name, leg.to.name);
  const calls = [leg.from, ...(leg.intermediateStops ?? []), leg.to];
  const stops = convertCalls(calls, localTown, leg.realTime);
  return {
    ...convertLine(leg),
    id: tripId,
    destination: leg.headsign || formatStopName(leg.to.name, localTown),
    operator: leg.agencyName || null,
    stops,
    geometry: getGeometry(leg),
    cancelled: leg.cancelled ?? false,
    realtime: stops.some(stop => stop.expectedTime !== null),
    notices: parseNotices(
      leg.alerts ?? [],
      Date.parse(leg.scheduledStartTime),
      Date.parse(leg.endTime),
    ),
  };
}
