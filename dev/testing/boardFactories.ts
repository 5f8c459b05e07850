import { getDepartureTime } from '../../src/domain/boards/board';
import type { BoardResponse } from '../../src/domain/boards/boardResponses';
import {
  formatIsoTime,
  MINUTE_MS,
  truncateToMinute,
} from '../../src/domain/time/time';
import type { Board, Departure } from '../../src/domain/types';
import type { BoardRequest } from '../../src/services/TravelProvider';
import {
  createDeparture,
  createIsoTime,
  createStop,
  parseTestTime,
} from './factories';

/** A live row whose `tripId` is its clock time. */
export function createTimedDeparture(
  clockTime: string,
  overrides: Partial<Departure> = {},
): Departure {
  const time = createIsoTime(clockTime);
  return createDeparture({
    tripId: clockTime,
    plannedTime: time,
    expectedTime: time,
    ...overrides,
  });
}

/** Three live rows a minute from 09:58, of bus lines 1 to 15 in two directions. */
export function createHubDepartures(rowCount = 900): Departure[] {
  return Array.from({ length: rowCount }, (_, index) => {
    const time = formatIsoTime(
      parseTestTime('09:58') + Math.floor(index / 3) * MINUTE_MS,
    );
    return createDeparture({
      tripId: `hub-${index}`,
      mode: 'bus',
      line: String(1 + (index % 15)),
      directionId: String(index % 2),
      destination: `Wijk ${index % 30}`,
      plannedTime: time,
      expectedTime: time,
    });
  });
}

/** Answers `request` from `timetable` as MOTIS does: with complete minutes. */
export function createBoardPage(
  timetable: Departure[],
  { mode, startTime, rowCount, periodMs }: BoardRequest,
  now: number,
): Board {
  const firstTime = truncateToMinute(startTime ?? now);
  const rows = timetable
    .filter(row => (mode ?? row.mode) === row.mode)
    .map(row => ({ row, time: getDepartureTime(row) }))
    .filter(({ time }) => time >= firstTime)
    .sort((first, second) => first.time - second.time);
  const lastTime = rows.slice(0, rowCount).at(-1)?.time;
  const endTime = lastTime
    ? Math.max(lastTime + MINUTE_MS, firstTime + periodMs)
    : null;
  const departures = rows
    .filter(({ time }) => endTime !== null && time < endTime)
    .map(({ row }) => row);
  return { stop: createStop(), departures, notices: [], endTime };
}

export function createBoardResponse(
  overrides: Partial<BoardResponse> = {},
): BoardResponse {
  return {
    stop: createStop(),
    departures: [],
    notices: [],
    mode: null,
    startTime: parseTestTime('09:58'),
    endTime: parseTestTime('10:30'),
    isPartial: false,
    requestIndex: 0,
    receivedAt: parseTestTime('09:58'),
    ...overrides,
  };
}
