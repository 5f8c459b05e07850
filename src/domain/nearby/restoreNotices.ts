import { getDepartureKey } from '../boards/board';
import type { BoardResponse } from '../boards/boardResponses';
import { selectBoard } from '../boards/boardSelection';
import type { Board, Departure } from '../types';

/** The rows of an area have no notices, so they take those of their stop's earlier `responses`. */
export function restoreNotices(
  departures: Departure[],
  responses: BoardResponse[],
  now: number,
): Pick<Board, 'departures' | 'notices'> {
  if (responses.every(({ notices }) => notices.length === 0)) {
    return { departures, notices: [] };
  }
  const { allDepartures, notices } = selectBoard(responses, {}, now);
  const titlesByKey = new Map(
    allDepartures.map(row => [getDepartureKey(row), row.noticeTitles]),
  );
  return {
    departures: departures.map(row => ({
      ...row,
      noticeTitles: titlesByKey.get(getDepartureKey(row)) ?? [],
    })),
    notices,
  };
}
