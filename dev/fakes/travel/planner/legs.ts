import { isTransitLeg } from '../../../../src/domain/journeys/leg';
import { extractLine } from '../../../../src/domain/trips/line';
import type {
  Journey,
  Leg,
  LegEnd,
  Location,
  TransitLeg,
  StreetLeg,
  StreetMode,
} from '../../../../src/domain/types';
import { findRunByTripId, formatMinute, type Run } from '../runs';
import { createTrip } from '../trips';
import { estimateStreetMinutes, estimateWalkMeters } from '../walking';
import type { Itinerary } from './itineraries';
import type { PlanRequest } from '../../../../src/services/TravelProvider';

type WalkEnd = Omit<Location, 'type'>;

function createLegEnd({ route }: Run, stopIndex: number): LegEnd {
  const { id, lat, lon } = route.stopTimes[stopIndex].stop;
  return { stopId: id, lat, lon };
}

function createTransitLeg(
  run: Run,
  fromIndex: number,
  toIndex: number,
): TransitLeg {
  const trip = createTrip(run);
  const fromStop = trip.stops[fromIndex];
  const toStop = trip.stops[toIndex];
  return {
    ...extractLine(trip),
    tripId: trip.id,
    direction: trip.destination,
    plannedDestination: null,
    operator: trip.operator,
    fromName: fromStop.name,
    toName: toStop.name,
    from: createLegEnd(run, fromIndex),
    to: createLegEnd(run, toIndex),
    depPlanned: fromStop.departureTime,
    depExpected: fromStop.expectedDepartureTime,
    arrPlanned: toStop.time,
    arrExpected: toStop.expectedTime,
    platform: fromStop.platform,
    plannedPlatform: fromStop.plannedPlatform,
    arrivalPlatform: toStop.platform,
    plannedArrivalPlatform: toStop.plannedPlatform,
    stops: trip.stops.slice(fromIndex + 1, toIndex),
    geometry: null,
    cancelled: trip.cancelled,
    isFromSkipped: false,
    isToSkipped: false,
    isStaySeated: false,
    notices: trip.notices,
    itineraryId: trip.id,
    refreshedAt: null,
  };
}

function createStreetLeg(
  from: WalkEnd,
  to: WalkEnd,
  mode: StreetMode,
  startMinute: number,
  { options }: PlanRequest,
): StreetLeg {
  const minutes = estimateStreetMinutes(from, to, mode, options.walkingSpeed);
  return {
    mode,
    fromName: from.label,
    toName: to.label,
    from: { stopId: from.stopId, lat: from.lat, lon: from.lon },
    to: { stopId: to.stopId, lat: to.lat, lon: to.lon },
    depPlanned: formatMinute(startMinute),
    depExpected: null,
    arrPlanned: formatMinute(startMinute + minutes),
    arrExpected: null,
    walkMeters: estimateWalkMeters(from, to),
    parkingMinutes: 0,
    streetNames: [],
    geometry: null,
  };
}

/** Every street leg starts at `departureMinute`; createJourney aligns it with the vehicles. */
export function createLegs(
  { path, runs, departureMinute }: Itinerary,
  request: PlanRequest,
): Leg[] {
  const { from, to, streetModes } = request;
  const legs: Leg[] = [];
  let walkStart: WalkEnd = from;
  path.forEach(({ fromIndex, toIndex }, index) => {
    const leg = createTransitLeg(runs[index], fromIndex, toIndex);
    const walkEnd = { ...leg.from, label: leg.fromName };
    const mode = index === 0 ? streetModes.from : 'walk';
    legs.push(
      createStreetLeg(walkStart, walkEnd, mode, departureMinute, request),
      leg,
    );
    walkStart = { ...leg.to, label: leg.toName };
  });
  legs.push(
    createStreetLeg(walkStart, to, streetModes.to, departureMinute, request),
  );
  return legs.filter(
    leg => isTransitLeg(leg) || leg.walkMeters !== 0 || path.length === 0,
  );
}

export function refreshLegs(journey: Journey, now: number): TransitLeg[] {
  return journey.legs.filter(isTransitLeg).flatMap(({ tripId, from, to }) => {
    const run = findRunByTripId(tripId, now);
    if (!run) {
      return [];
    }
    const [fromIndex, toIndex] = [from, to].map(({ stopId }) =>
      run.route.stopTimes.findIndex(({ stop }) => stop.id === stopId),
    );
    return fromIndex === -1 || toIndex === -1
      ? []
      : [createTransitLeg(run, fromIndex, toIndex)];
  });
}
