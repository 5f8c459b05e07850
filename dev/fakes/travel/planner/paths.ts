import type {
  Coordinates,
  Stop,
  StreetMode,
  TravelOptions,
} from '../../../../src/domain/types';
import { STOPS } from '../network';
import { getRouteStops, type Route } from '../routes';
import { estimateStreetMinutes } from '../walking';

export const MAX_TRANSFER_WALK_MINUTES = 4;
const SEARCH_COUNT = 6;

// Costs are in minutes of riding.
const MINUTE_COSTS = { walk: 1.8, bike: 1.4 };
const BOARDING_COST = 8;
const ROUTE_REUSE_COST = 7;

export interface Ride {
  route: Route;
  fromIndex: number;
  toIndex: number;
}

/** Consecutive rides without times. Walks fill the gaps; an empty path is a walk. */
export type Path = Ride[];

export interface PathEnd {
  position: Coordinates;
  mode: StreetMode;
  maxMinutes: number;
}

interface Walk {
  stop: Stop;
  cost: number;
}

interface Candidate {
  path: Path;
  cost: number;
}

function listWalks({ position, mode, maxMinutes }: PathEnd): Walk[] {
  const getMinutes = (stop: Stop): number =>
    estimateStreetMinutes(position, stop, mode, 'normal');
  return STOPS.filter(stop => getMinutes(stop) <= maxMinutes).map(stop => ({
    stop,
    cost: getMinutes(stop) * MINUTE_COSTS[mode],
  }));
}

const TRANSFER_WALKS_BY_STOP_ID = Object.fromEntries(
  STOPS.map(stop => [
    stop.id,
    listWalks({
      position: stop,
      mode: 'walk',
      maxMinutes: MAX_TRANSFER_WALK_MINUTES,
    }),
  ]),
);

/** Returns the cheapest path that alights at each stop (queue-based Bellman-Ford). */
function findCheapestPaths(
  accessWalks: Walk[],
  getBoardingCost: (route: Route) => number,
  isDirectOnly: boolean,
): Map<Stop, Candidate> {
  const candidates = new Map<Stop, Candidate>();
  const queue = new Map<Stop, Candidate>();

  function relaxRides(previous: Candidate, walk: Walk): void {
    for (const { route, stopIndex: fromIndex } of getRouteStops(walk.stop)) {
      const { stopTimes } = route;
      const boardedCost = previous.cost + walk.cost + getBoardingCost(route);
      for (let toIndex = fromIndex + 1; toIndex < stopTimes.length; toIndex++) {
        const { stop, arrivalOffset } = stopTimes[toIndex];
        const cost =
          boardedCost + arrivalOffset - stopTimes[fromIndex].departureOffset;
        const cheapest = candidates.get(stop);
        if (!cheapest || cost < cheapest.cost) {
          const candidate = {
            cost,
            path: [...previous.path, { route, fromIndex, toIndex }],
          };
          candidates.set(stop, candidate);
          queue.set(stop, candidate);
        }
      }
    }
  }

  accessWalks.forEach(walk => relaxRides({ path: [], cost: 0 }, walk));
  if (isDirectOnly) {
    return candidates;
  }
  // Map.forEach also visits the entries that are added during the iteration.
  queue.forEach((candidate, stop) => {
    queue.delete(stop);
    TRANSFER_WALKS_BY_STOP_ID[stop.id].forEach(walk =>
      relaxRides(candidate, walk),
    );
  });
  return candidates;
}

function getDirectWalkCost(from: PathEnd, to: PathEnd): number {
  const minutes = estimateStreetMinutes(
    from.position,
    to.position,
    'walk',
    'normal',
  );
  return minutes <= from.maxMinutes + to.maxMinutes
    ? minutes * MINUTE_COSTS.walk
    : Infinity;
}

/**
 * Returns the cheapest path, then alternatives, possibly with duplicates. Each
 * search adds a cost to the routes that earlier searches used.
 */
export function findPaths(
  from: PathEnd,
  to: PathEnd,
  { excludedModes, isDirectOnly }: TravelOptions,
): Path[] {
  const accessWalks = listWalks(from);
  const egressWalks = listWalks(to);
  const boardingCosts = new Map<Route, number>();
  const getBoardingCost = (route: Route): number =>
    excludedModes.includes(route.definition.mode)
      ? Infinity
      : (boardingCosts.get(route) ?? BOARDING_COST);

  const paths: Path[] = [];
  while (paths.length < SEARCH_COUNT) {
    const candidates = findCheapestPaths(
      accessWalks,
      getBoardingCost,
      isDirectOnly,
    );
    let best: Candidate = { path: [], cost: getDirectWalkCost(from, to) };
    for (const walk of egressWalks) {
      const candidate = candidates.get(walk.stop);
      if (candidate && candidate.cost + walk.cost < best.cost) {
        best = { path: candidate.path, cost: candidate.cost + walk.cost };
      }
    }
    if (best.cost === Infinity) {
      break;
    }
    paths.push(best.path);
    for (const { route } of best.path) {
      boardingCosts.set(route, getBoardingCost(route) + ROUTE_REUSE_COST);
    }
  }
  return paths;
}

/** Concatenates two paths; a route that continues across the join stays one ride. */
export function joinPaths(first: Path, second: Path): Path {
  const lastRide = first[first.length - 1];
  const nextRide = second[0];
  const isSameRide =
    lastRide &&
    lastRide.route === nextRide?.route &&
    lastRide.fromIndex < nextRide.toIndex;
  return isSameRide
    ? [
        ...first.slice(0, -1),
        { ...lastRide, toIndex: nextRide.toIndex },
        ...second.slice(1),
      ]
    : [...first, ...second];
}
