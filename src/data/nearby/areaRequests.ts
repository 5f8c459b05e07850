// Every row within 1 km of a hub, each 30 s, would cost over 10 MB an hour. So the
// polls alternate between two circles, and each asks for a fixed number of rows.
import { getDepartureTime } from '../../domain/boards/board';
import { NEARBY_RADIUS_METERS } from '../../domain/limits';
import { roundPosition } from '../../domain/nearby/nearbyStops';
import {
  HOUR_MS,
  isRecent,
  MINUTE_MS,
  SECOND_MS,
  truncateToMinute,
} from '../../domain/time/time';
import type { Coordinates } from '../../domain/types';
import type {
  AreaDepartures,
  AreaRequest,
} from '../../services/TravelProvider';

/** Cells of about 110 m, so that a request does not give the exact position. */
const CENTER_PRECISION = 5;
/** Covers the rounding of the centre and the size of a stop. */
const OUTER_RADIUS_METERS = NEARBY_RADIUS_METERS + 150;
const MIN_ROW_COUNT = 30;
const TARGET_PERIOD_MS = 1.5 * HOUR_MS;

const PAGES = {
  /** The nearest stops, whose rows then reach further ahead than those of `outer`. */
  inner: { radiusMeters: 400, maxRowCount: 100, intervalMs: 50 * SECOND_MS },
  outer: {
    radiusMeters: OUTER_RADIUS_METERS,
    maxRowCount: 200,
    intervalMs: 50 * SECOND_MS,
  },
  /** The rows that follow those of `outer`: later times and infrequent lines. */
  later: {
    radiusMeters: OUTER_RADIUS_METERS,
    maxRowCount: 450,
    intervalMs: 10 * MINUTE_MS,
  },
};

export type PageName = keyof typeof PAGES;

interface PageSummary {
  receivedAt: number;
  /** Null when the response reaches beyond TARGET_PERIOD_MS. */
  nextStartTime: number | null;
  /** The number of rows within TARGET_PERIOD_MS. */
  rowCount: number;
}

/** The latest response of each page. */
export type PageSummaries = Partial<Record<PageName, PageSummary>>;

export function summarizePage(
  { departures, endTime }: AreaDepartures,
  now: number,
): PageSummary {
  const targetTime = now + TARGET_PERIOD_MS;
  return {
    receivedAt: now,
    nextStartTime: endTime !== null && endTime < targetTime ? endTime : null,
    rowCount: departures.filter(row => getDepartureTime(row) < targetTime)
      .length,
  };
}

function isPageDue(
  name: PageName,
  summaries: PageSummaries,
  now: number,
): boolean {
  const receivedAt = summaries[name]?.receivedAt ?? -Infinity;
  return !isRecent(receivedAt, PAGES[name].intervalMs, now);
}

/** Returns the pages that start at `now` and that this poll requests. */
export function listLivePages(
  summaries: PageSummaries,
  now: number,
): PageName[] {
  const { outer } = summaries;
  // In a low-frequency area, the outer page costs no more than the inner one and holds all its rows.
  if (
    outer?.nextStartTime === null &&
    outer.rowCount <= PAGES.inner.maxRowCount
  ) {
    return ['outer'];
  }
  const duePages = (['inner', 'outer'] as const).filter(name =>
    isPageDue(name, summaries, now),
  );
  return duePages.length > 0 ? duePages : ['inner'];
}

export function isLaterPageDue(summaries: PageSummaries, now: number): boolean {
  return (
    Boolean(summaries.outer?.nextStartTime) &&
    isPageDue('later', summaries, now)
  );
}

export function createAreaRequest(
  name: PageName,
  summaries: PageSummaries,
  position: Coordinates,
  now: number,
): AreaRequest {
  const { radiusMeters, maxRowCount } = PAGES[name];
  const summary = summaries[name];
  const startTime = name === 'later' ? summaries.outer?.nextStartTime : null;
  return {
    center: roundPosition(position, CENTER_PRECISION),
    radiusMeters,
    startTime: truncateToMinute(Math.max(startTime ?? now, now)),
    rowCount:
      summary?.nextStartTime === null
        ? Math.min(summary.rowCount + MIN_ROW_COUNT, maxRowCount)
        : maxRowCount,
  };
}
