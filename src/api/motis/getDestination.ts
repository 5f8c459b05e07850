import {
  isNamedByHeadsign,
  type Destination,
} from '../../domain/trips/destination';
import type { MotisStopTime } from './schemas';
import { formatStopName } from './stopNames';

type Run = Pick<
  MotisStopTime,
  'mode' | 'headsign' | 'realTime' | 'tripFrom' | 'tripTo' | 'nextStops'
>;

/** MOTIS keeps the headsign of a shortened trip, whose `tripTo` is the last served stop. */
export function getDestination(run: Run, localTown: string): Destination {
  const { headsign, tripFrom, tripTo } = run;
  const terminus = formatStopName(tripTo?.name ?? '', localTown);
  if (!headsign || !tripTo || isNamedByHeadsign(tripTo.name, headsign)) {
    return { destination: headsign || terminus, plannedDestination: null };
  }
  if (run.mode === 'train' && run.realTime) {
    return { destination: terminus, plannedDestination: headsign };
  }
  const isPassed = tripFrom && isNamedByHeadsign(tripFrom.name, headsign);
  return {
    destination: isPassed ? terminus : headsign,
    plannedDestination: null,
  };
}
