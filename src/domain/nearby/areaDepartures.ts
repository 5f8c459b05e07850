import { groupItems } from '../collections';
import { isWithinDistance, sortByDistance } from '../places/geometry';
import {
  isPartOfStation,
  STATION_RADIUS_METERS,
  STOP_RADIUS_METERS,
} from '../places/stationArea';
import type { Coordinates, Departure, Stop } from '../types';

export interface Circle {
  center: Coordinates;
  radiusMeters: number;
}

interface StopDepartures {
  stop: Stop;
  departures: Departure[];
  /** True when part of the stop can lie outside the circle. */
  isPartial: boolean;
}

/**
 * Returns the one of `stops` from which `departure` leaves. A stop stands for its
 * copies in other feeds, whose rows have neither its id nor its spelling.
 */
export function findDepartureStop(
  { stopId, boardingPoint, mode }: Departure,
  stops: Stop[],
): Stop | undefined {
  const candidates = stops.filter(stop =>
    isWithinDistance(stop, boardingPoint, STATION_RADIUS_METERS),
  );
  return (
    candidates.find(({ id }) => id === stopId) ??
    candidates.find(({ name }) => name === boardingPoint.name) ??
    sortByDistance(candidates, boardingPoint).find(({ modes }) =>
      modes.includes(mode),
    )
  );
}

/** Gives each of `stops` in the circle the rows that a request for its own board returns. */
export function splitDeparturesByStop(
  departures: Departure[],
  stops: Stop[],
  { center, radiusMeters }: Circle,
): StopDepartures[] {
  const points = groupItems(
    departures,
    ({ boardingPoint, mode }) => `${boardingPoint.id}|${mode}`,
  ).map(rows => ({
    rows,
    point: rows[0].boardingPoint,
    ownStop: findDepartureStop(rows[0], stops),
  }));
  return stops.flatMap(stop => {
    const isStation = stop.kind === 'station';
    const stopRadius = isStation ? STATION_RADIUS_METERS : STOP_RADIUS_METERS;
    const stopPoints = points.filter(
      ({ point, ownStop }) =>
        ownStop === stop ||
        (isStation
          ? isPartOfStation(point, stop)
          : isWithinDistance(point, stop, STOP_RADIUS_METERS)),
    );
    const isInCircle = (marginMeters: number): boolean =>
      isWithinDistance(stop, center, radiusMeters - marginMeters);
    if (stopPoints.length === 0 && !isInCircle(STOP_RADIUS_METERS)) {
      return [];
    }
    return {
      stop,
      departures: stopPoints.flatMap(({ rows }) => rows),
      isPartial: !isInCircle(stopRadius),
    };
  });
}
