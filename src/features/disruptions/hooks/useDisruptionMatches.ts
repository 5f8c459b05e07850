import { useMemo } from 'react';
import { useDisruptions } from '../../../data/hooks/useDisruptions';
import { hasData } from '../../../data/hooks/useLoadState';
import {
  findJourneyMatches,
  findStationMatches,
  listRestrictions,
  listTrainsAhead,
  type DisruptionMatch,
  type Restriction,
} from '../../../domain/disruptions/disruptionMatches';
import type { NamedStation } from '../../../domain/disruptions/trainRoute';
import { HOUR_MS } from '../../../domain/time/time';
import type { Journey } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';

const BOARD_HORIZON_MS = 2 * HOUR_MS;
const NO_MATCHES: DisruptionMatch[] = [];

function useRestrictions(isEnabled: boolean, now: number): Restriction[] {
  const { disruptions, loadState } = useDisruptions(isEnabled);
  const listTime = hasData(loadState) ? loadState.updatedAt : now;
  return useMemo(
    () => (isEnabled ? listRestrictions(disruptions, now, listTime) : []),
    [disruptions, isEnabled, listTime, now],
  );
}

/** Returns the entries that affect each of `journeys`. Without a train ahead it sends no request. */
export function useJourneyDisruptions(
  journeys: Journey[],
): DisruptionMatch[][] {
  const now = useCurrentTime();
  const restrictions = useRestrictions(
    journeys.some(journey => listTrainsAhead(journey, now).length > 0),
    now,
  );
  return useMemo(
    () =>
      journeys.map(journey => {
        const matches = findJourneyMatches(restrictions, journey, now);
        return matches.length > 0 ? matches : NO_MATCHES;
      }),
    [journeys, now, restrictions],
  );
}

/** Returns the entries for a board that starts at `startTime`. A null `station` sends no request. */
export function useStationDisruptions(
  station: NamedStation | null,
  startTime: number,
): DisruptionMatch[] {
  const restrictions = useRestrictions(station !== null, useCurrentTime());
  return useMemo(
    () =>
      station
        ? findStationMatches(restrictions, station, {
            startTime,
            endTime: startTime + BOARD_HORIZON_MS,
          })
        : NO_MATCHES,
    [restrictions, startTime, station],
  );
}
