import { useMemo } from 'react';
import { filterJourneyDisruptions } from '../../../domain/disruptions/disruptionRelevance';
import { getLegArrivalTime } from '../../../domain/journeys/leg';
import type { Disruption, Journey } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDisruptions } from '../../../data/hooks/useDisruptions';

/** Returns the disruptions and works at the stations of a journey's remaining trains. */
export function useJourneyDisruptions(journey: Journey): Disruption[] {
  const now = useCurrentTime();
  const hasTrainAhead = journey.legs.some(
    leg => leg.mode === 'train' && getLegArrivalTime(leg) >= now,
  );
  const { disruptions } = useDisruptions(now, hasTrainAhead);
  return useMemo(
    () => filterJourneyDisruptions(disruptions, [journey], now),
    [disruptions, journey, now],
  );
}
