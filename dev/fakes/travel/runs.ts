// A `minute` is a number of minutes since the epoch; `now` is in epoch milliseconds.
import { formatIsoTime, MINUTE_MS } from '../../../src/domain/time/time';
import { DEFAULT_DELAY_MINUTES, DEVIATIONS_BY_ROUTE_ID } from './data/realtime';
import type { Deviation } from './data/types';
import { ROUTES, type Route } from './routes';

const REALTIME_HORIZON_MINUTES = 180;

/** The compact form of a trip, from which boards, legs and positions derive. */
export interface Run {
  route: Route;
  /** The number of headways since the epoch. */
  index: number;
  /** The planned departure from the timing point. */
  minute: number;
  /** Null without real-time data. */
  deviation: Deviation | null;
}

export function formatMinute(minute: number): string {
  return formatIsoTime(minute * MINUTE_MS);
}

export function getEpochMinute(time: number): number {
  return Math.floor(time / MINUTE_MS);
}

function getDeviation(route: Route, minute: number): Deviation {
  const minuteOfHour = minute % 60;
  const delayIndex =
    (minuteOfHour + route.stopTimes.length) % DEFAULT_DELAY_MINUTES.length;
  return (
    DEVIATIONS_BY_ROUTE_ID[route.id]?.[minuteOfHour] ?? {
      delayMinutes: DEFAULT_DELAY_MINUTES[delayIndex],
    }
  );
}

function createRun(route: Route, index: number, now: number): Run {
  const { headwayMinutes, isScheduleOnly } = route.definition;
  const minute = index * headwayMinutes + route.timingMinute;
  const hasRealtime =
    !isScheduleOnly && minute <= now / MINUTE_MS + REALTIME_HORIZON_MINUTES;
  return {
    route,
    index,
    minute,
    deviation: hasRealtime ? getDeviation(route, minute) : null,
  };
}

export function getNextRun({ route, index }: Run, now: number): Run {
  return createRun(route, index + 1, now);
}

/** Returns the minute, including any delay, at which `run` reaches `offset`. */
export function getEffectiveMinute(run: Run, offset: number): number {
  return run.minute + offset + (run.deviation?.delayMinutes ?? 0);
}

/** Returns the first run that reaches `offset` at or after `earliestMinute`. */
export function findFirstRun(
  route: Route,
  offset: number,
  earliestMinute: number,
  now: number,
): Run {
  const index = Math.floor(
    (earliestMinute - offset - route.timingMinute) /
      route.definition.headwayMinutes,
  );
  let run = createRun(route, index, now);
  while (getEffectiveMinute(run, offset) < earliestMinute) {
    run = getNextRun(run, now);
  }
  return run;
}

export function isCancelled(run: Run): boolean {
  return run.deviation?.isCancelled ?? false;
}

export function formatTripId({ route, index }: Run): string {
  return `${route.id}_${index}`;
}

export function findRunByTripId(tripId: string, now: number): Run | null {
  const [, routeId, index] = /^(.+)_(\d{1,8})$/.exec(tripId) ?? [];
  const route = ROUTES.find(({ id }) => id === routeId);
  return route ? createRun(route, Number(index), now) : null;
}
