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

export function getOperator({ agencyName }: MotisTransitLeg): string | null {
  // Some feeds give an id such as "ARRIVA_ZL" as the name.
  return agencyName?.replace(/_/g, ' ') || null;
}

/** Whether the vehicle of the preceding leg continues as `leg`. */
function isContinuation(leg: object | null | undefined): boolean {
  return Boolean(
    leg && 'interlineWithPreviousLeg' in leg && leg.interlineWithPreviousLeg,
  );
}

/** The result does not depend on the request, so a plan and a refresh give equal names. */
export function convertTransitLeg(
  leg: MotisTransitLeg,
  nextLeg?: object | null,
): TransitLeg {
  const { from, to, realTime, cancelled = false } = leg;
  const localTown = getSharedTown(from.name, to.name);
  // The `tripTo` of a vehicle that continues is not its terminus.
  const run = isContinuation(nextLeg) ? { ...leg, tripTo: null } : leg;
  const { destination, plannedDestination } = getDestination(
    run,
    from,
    localTown,
  );
  const arrivalPlatforms = getPlatforms(to);
  return {
    ...convertLine(leg),
    tripId: leg.tripId,
    direction: destination || formatStopName(to.name, localTown),
    plannedDestination,
    operator: getOperator(leg),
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
