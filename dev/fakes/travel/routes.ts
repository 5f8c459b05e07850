import { calculateDistanceMeters } from '../../../src/domain/places/geometry';
import type { Line, Mode, Stop } from '../../../src/domain/types';
import type { LineDefinition } from './data/types';
import { getStop, LINES, STOPS } from './network';

/** A scheduled stop. Offsets are minutes after the departure from the timing point. */
export interface StopTime {
  stop: Stop;
  arrivalOffset: number;
  departureOffset: number;
  platform: string | null;
}

/** One direction of one line. */
export interface Route {
  id: string;
  definition: LineDefinition;
  timingMinute: number;
  stopTimes: StopTime[];
}

export interface RouteStop {
  route: Route;
  stopIndex: number;
}

const METERS_PER_MINUTE: Record<Mode, number> = {
  bus: 520,
  tram: 320,
  metro: 750,
  train: 1700,
  ferry: 200,
};
const ACCELERATION_MINUTES: Record<Mode, number> = {
  bus: 0.8,
  tram: 0.7,
  metro: 0.7,
  train: 2.5,
  ferry: 1,
};
const TRAIN_CATEGORIES: Record<string, string> = {
  IC: 'Intercity',
  SPR: 'Sprinter',
};

function calculateRunMinutes(mode: Mode, from: Stop, to: Stop): number {
  const cruiseMinutes =
    calculateDistanceMeters(from, to) / METERS_PER_MINUTE[mode];
  return Math.round(cruiseMinutes + ACCELERATION_MINUTES[mode]);
}

function getPlannedPlatform(
  { mode, platforms }: LineDefinition,
  stop: Stop,
  directionIndex: number,
): string | null {
  const hasNumberedTracks = mode === 'train' || mode === 'metro';
  const defaultPlatform = hasNumberedTracks ? `${directionIndex + 1}` : null;
  return platforms?.[stop.id]?.[directionIndex] ?? defaultPlatform;
}

function createStopTimes(
  definition: LineDefinition,
  stops: Stop[],
  directionIndex: number,
): StopTime[] {
  const { mode, timingPoint } = definition;
  const departureMinutes = [0];
  for (let index = 1; index < stops.length; index++) {
    const runMinutes = calculateRunMinutes(
      mode,
      stops[index - 1],
      stops[index],
    );
    departureMinutes.push(departureMinutes[index - 1] + runMinutes);
  }
  const timingIndex = stops.indexOf(getStop(timingPoint.stopId));
  return stops.map((stop, index) => {
    const departureOffset =
      departureMinutes[index] - departureMinutes[timingIndex];
    const isIntermediate = index > 0 && index < stops.length - 1;
    const dwellMinutes = mode === 'train' && isIntermediate ? 1 : 0;
    return {
      stop,
      arrivalOffset: departureOffset - dwellMinutes,
      departureOffset,
      platform: getPlannedPlatform(definition, stop, directionIndex),
    };
  });
}

export const ROUTES: Route[] = LINES.flatMap(({ definition, stopIds }) => {
  const stopsByDirection = {
    outbound: stopIds.map(getStop),
    inbound: stopIds.map(getStop).reverse(),
  };
  return Object.entries(stopsByDirection).map(
    ([direction, stops], directionIndex) => ({
      id: `${definition.id}-${direction}`,
      definition,
      timingMinute: definition.timingPoint.minutes[directionIndex],
      stopTimes: createStopTimes(definition, stops, directionIndex),
    }),
  );
});

const ROUTE_STOPS_BY_STOP = new Map<Stop, RouteStop[]>(
  STOPS.map(stop => [stop, []]),
);
for (const route of ROUTES) {
  route.stopTimes.forEach(({ stop }, stopIndex) =>
    getRouteStops(stop).push({ route, stopIndex }),
  );
}

export function getRouteStops(stop: Stop): RouteStop[] {
  return ROUTE_STOPS_BY_STOP.get(stop) ?? [];
}

export function getLine({ definition: { mode, line } }: Route): Line {
  return {
    mode,
    line,
    lineColor: null,
    trainCategory: TRAIN_CATEGORIES[line] ?? null,
    isReplacementBus: false,
    isReservationRequired: false,
  };
}

export function getDestination({ stopTimes }: Route): string {
  return stopTimes[stopTimes.length - 1].stop.name;
}
