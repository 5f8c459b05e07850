import { getClockTime, HOUR_MS, MINUTE_MS } from '../time/time';
import type { Disruption, DisruptionPhase, Timespan } from '../types';

/** In the order of the list. */
export const DISRUPTION_CATEGORIES = [
  'disruption',
  'announcement',
  'resolved',
  'currentWorks',
  'plannedWorks',
] as const;
export type DisruptionCategory = (typeof DISRUPTION_CATEGORIES)[number];

/** The source can end a timespan at 01:29 and start the next at 01:30. */
const MAX_CONTIGUOUS_GAP_MS = 5 * MINUTE_MS;

const NIGHT_START_HOUR = 20;
const NIGHT_DURATION_HOURS = 11;

export interface TimeRange {
  startTime: number;
  /** Infinity when the end is unknown. */
  endTime: number;
}

export function parseTimespan({ start, end }: Timespan): TimeRange {
  return {
    startTime: Date.parse(start),
    endTime: end === null ? Infinity : Date.parse(end),
  };
}

/** Returns the uninterrupted periods of `phases` that have not ended, in order of time. */
export function listPeriods(
  phases: DisruptionPhase[],
  now: number,
): TimeRange[] {
  const ranges = phases
    .flatMap(({ timespans }) => timespans.map(parseTimespan))
    .sort((first, second) => first.startTime - second.startTime);
  const periods: TimeRange[] = [];
  for (const range of ranges) {
    const lastPeriod = periods.at(-1);
    if (
      lastPeriod &&
      range.startTime - lastPeriod.endTime <= MAX_CONTIGUOUS_GAP_MS
    ) {
      lastPeriod.endTime = Math.max(lastPeriod.endTime, range.endTime);
    } else {
      periods.push(range);
    }
  }
  return periods.filter(({ endTime }) => endTime > now);
}

export function isNightPeriod({ startTime, endTime }: TimeRange): boolean {
  const startOffsetHours =
    (getClockTime(startTime).hour - NIGHT_START_HOUR + 24) % 24;
  const durationHours = (endTime - startTime) / HOUR_MS;
  return startOffsetHours + durationHours <= NIGHT_DURATION_HOURS;
}

/** Returns the phase in effect, else the next one, else the last one. */
export function findCurrentPhase(
  { phases }: Disruption,
  now: number,
): DisruptionPhase | null {
  const startTimes = phases.map(
    phase => listPeriods([phase], now).at(0)?.startTime ?? Infinity,
  );
  return phases.at(startTimes.lastIndexOf(Math.min(...startTimes))) ?? null;
}

/**
 * Returns the start of the current or next period, and Infinity for ended works.
 * The end of a disruption is an estimate, so it lasts as long as it is listed.
 */
export function getPeriodStartTime(
  { type, start, phases }: Disruption,
  now: number,
): number {
  if (type === 'works') {
    return listPeriods(phases, now).at(0)?.startTime ?? Infinity;
  }
  return start === null ? now : Date.parse(start);
}

export function isInEffect(disruption: Disruption, now: number): boolean {
  return getPeriodStartTime(disruption, now) <= now;
}

export function getDisruptionCategory(
  disruption: Disruption,
  now: number,
): DisruptionCategory {
  const isCurrent = isInEffect(disruption, now);
  if (disruption.type === 'works') {
    return isCurrent ? 'currentWorks' : 'plannedWorks';
  }
  if (disruption.isResolved) {
    return 'resolved';
  }
  // A disruption that has yet to start, such as a strike, is not counted either.
  return isCurrent && !disruption.isAnnouncement
    ? 'disruption'
    : 'announcement';
}

/** Returns the entries that the disruptions widget and the glance count. */
export function getCountedDisruptions(
  disruptions: Disruption[],
  now: number,
): Disruption[] {
  return disruptions.filter(
    disruption => getDisruptionCategory(disruption, now) === 'disruption',
  );
}
