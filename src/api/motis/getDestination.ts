// MOTIS keeps the headsign of a shortened trip, and `tripTo` becomes the last served
// stop. `tripTo` is also the stop at which a through-running vehicle changes its trip id.
import {
  isNamedByHeadsign,
  resolveDestination,
  type Destination,
  type NamedCall,
} from '../../domain/trips/destination';
import type { MotisPlace, MotisStopTime, MotisTerminus } from './schemas';
import { cleanStopName, formatStopName, isPlaceholderName } from './stopNames';

type Run = Pick<
  MotisStopTime,
  'mode' | 'headsign' | 'realTime' | 'tripFrom' | 'tripTo' | 'nextStops'
>;

/** Matches "Europapark" and "Zuid", but no word that denotes a town's main station. */
const DISTRICT_PATTERN =
  /^(?!Centr|CS|Station|Airport|Int|Gare|Nord|\w*([Bb]ahnhof|[Bb]f))[A-Z]/;

export function getHeadsign({ headsign }: Pick<Run, 'headsign'>): string {
  return headsign && !isPlaceholderName(headsign)
    ? cleanStopName(headsign)
    : '';
}

/** Only real-time data shortens a trip, and only a run's last stop has no departure. */
function canBeShortened(
  { mode, realTime }: Run,
  tripTo: MotisTerminus,
): boolean {
  const { arrivalTimestampReason, departureTimestampReason, pickupType } =
    tripTo;
  if (departureTimestampReason !== undefined) {
    return realTime === true || departureTimestampReason !== 'NO_RT_DATA';
  }
  if (arrivalTimestampReason !== undefined || !realTime) {
    return false;
  }
  return pickupType === undefined ? mode === 'train' : pickupType === 'NORMAL';
}

/** False for a train to "Groningen" at "Groningen Europapark", which is another station. */
export function isHeadsignStop(run: Run, stopName: string): boolean {
  const headsign = getHeadsign(run);
  const isDistrictStation =
    run.mode === 'train' &&
    stopName.startsWith(`${headsign} `) &&
    DISTRICT_PATTERN.test(stopName.slice(headsign.length + 1));
  return !isDistrictStation && isNamedByHeadsign(stopName, headsign);
}

/** Also true for a live vehicle that changes its trip id before it reaches its headsign. */
export function isPossiblyShortened(run: Run): boolean {
  const { tripTo } = run;
  return Boolean(
    tripTo && canBeShortened(run, tripTo) && !isHeadsignStop(run, tripTo.name),
  );
}

/** Returns the planned calls of this trip. `nextStops` also holds the vehicle's later trips. */
function selectTripCalls(
  nextStops: NamedCall[],
  tripTo: MotisTerminus,
  headsign: string,
): NamedCall[] {
  const names = nextStops.map(stop => stop.name);
  const terminusIndex = names.indexOf(tripTo.name);
  if (terminusIndex === -1) {
    // The list ends before a loop closes.
    return [...nextStops, tripTo];
  }
  const headsignIndex = names.findIndex(
    (name, index) =>
      index >= terminusIndex && isNamedByHeadsign(name, headsign),
  );
  let callCount = Math.max(terminusIndex, headsignIndex) + 1;
  while (nextStops[callCount]?.cancelled) {
    callCount += 1;
  }
  return nextStops.slice(0, callCount);
}

/** The result holds MOTIS names. */
function findDestination(
  run: Run,
  place: MotisPlace,
  headsign: string,
): Destination {
  const { mode, tripFrom, tripTo, nextStops } = run;
  if (!headsign || !tripTo) {
    return {
      destination: headsign || (tripTo?.name ?? ''),
      plannedDestination: null,
    };
  }
  const passedCalls = tripFrom ? [tripFrom, place] : [place];
  if (nextStops?.length) {
    return resolveDestination(
      headsign,
      passedCalls,
      selectTripCalls(nextStops, tripTo, headsign),
    );
  }
  if (isPossiblyShortened(run)) {
    // A train's headsign names its last station. That of a bus can name a district.
    return {
      destination: tripTo.name,
      plannedDestination: mode === 'train' ? headsign : null,
    };
  }
  return resolveDestination(headsign, passedCalls, [tripTo]);
}

/** Returns where the vehicle of a board row or leg goes after `place`. */
export function getDestination(
  run: Run,
  place: MotisPlace,
  localTown: string,
): Destination {
  const headsign = getHeadsign(run);
  const formatName = (name: string): string =>
    name === headsign ? headsign : formatStopName(name, localTown);
  const { destination, plannedDestination } = findDestination(
    run,
    place,
    headsign,
  );
  return {
    destination: formatName(destination),
    plannedDestination: plannedDestination && formatName(plannedDestination),
  };
}

/** Whether a shortened trip ends at or before the row's stop, where MOTIS still lists it. */
export function hasTripEnded(row: MotisStopTime): boolean {
  const { place, tripFrom, tripTo, nextStops } = row;
  if (nextStops?.length) {
    return nextStops.every(stop => stop.cancelled);
  }
  // A trip without any served stop after its first keeps its planned `tripTo`.
  if (!tripTo || tripTo.cancelled) {
    return tripTo?.cancelled ?? false;
  }
  if (row.cancelled) {
    return getDestination(row, place, '').plannedDestination !== null;
  }
  const isLoopStart = tripFrom?.stopId === place.stopId;
  return (
    tripTo.stopId === place.stopId &&
    !isLoopStart &&
    canBeShortened(row, tripTo)
  );
}
