import type { EncodedPolyline, LegEnd, TransitLeg } from '../../domain/types';
import {
  convertCalls,
  getExpectedTime,
  getPlatforms,
  getStopId,
} from './calls';
import { convertLine } from './convertLine';
import { getDestination } from './getDestination';
import { parseNotices } from './parseNotices';
import type { MotisPlace, MotisTransitLeg, MotisStreetLeg } from './schemas';
import { formatStopName, getSharedTown } from './stopNames';

export function convertLegEnd(place: MotisPlace): LegEnd {
  return { stopId: getStopId(place), lat: place.lat, lon: place.lon };
}

export function getGeometry({
  legGeometry,
}: MotisTransitLeg | MotisStreetLeg): EncodedPolyline | null {
  return legGeometry?.points ? legGeometry : null;
}

/** The result depends on `leg` alone, so a plan and a refresh give equal names. */
export function convertTransitLeg(leg: MotisTransitLeg): TransitLeg {
  const { from, to, realTime, cancelled = false } = leg;
  const localTown = getSharedTown(from.name, to.name);
  const { destination, plannedDestination } = getDestination(leg, localTown);
  const arrivalPlatforms = getPlatforms(to);
  return {
    ...convertLine(leg),
    tripId: leg.tripId,
    direction: destination || formatStopName(to.name, localTown),
    plannedDestination,
    operator: leg.agencyName || null,
    fromName: formatStopName(from.name, localTown),
    toName: formatStopName(to.name, localTown),
    from: convertLegEnd(from),
    to: convertLegEnd(to),
    depPlanned: leg.scheduledStartTime,
    depExpected: getExpectedTime(
      leg.startTime,
      from.departureTimestampReason,
      realTime,
    ),
    arrPlanned: leg.scheduledEndTime,
    arrExpected: getExpectedTime(
      leg.endTime,
      to.arrivalTimestampReason,
      realTime,
    ),
    ...getPlatforms(from),
    arrivalPlatform: arrivalPlatforms.platform,
    plannedArrivalPlatform: arrivalPlatforms.plannedPlatform,
    stops: convertCalls(leg.intermediateStops ?? [], localTown, realTime),
    geometry: getGeometry(leg),
    cancelled,
    // MOTIS also marks both ends of a cancelled trip as cancelled.
    isFromSkipped: !cancelled && from.cancelled === true,
    isToSkipped: !cancelled && to.cancelled === true,
    itineraryId: null,
    refreshedAt: null,
    isStaySeated: leg.interlineWithPreviousLeg ?? false,
    notices: parseNotices(
      [leg, from, to].flatMap(({ alerts }) => alerts ?? []),
      Date.parse(leg.scheduledStartTime),
      Date.parse(leg.endTime),
    ),
  };
}
