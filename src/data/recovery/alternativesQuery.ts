import { getJourneyDepartureTime } from '../../domain/journeys/journey';
import { getEarliestStartTime } from '../../domain/journeys/recovery';
import type { RecoveryPoint } from '../../domain/journeys/recoveryPoints';
import { hasVehicle } from '../../domain/journeys/sensibleJourneys';
import { MINUTE_MS, truncateToMinute } from '../../domain/time/time';
import type { Journey, TravelOptions } from '../../domain/types';
import type { DataLayer } from '../DataLayer';
import { requestJourneyPage } from '../plans/requestJourneyPage';
import type { ProviderQuery } from '../providerQuery';
import { createRecoveryRequest } from './recoveryRequest';

const REFRESH_INTERVAL_MS = MINUTE_MS;
const MAX_EARLIER_JOURNEY_COUNT = 3;

export interface AlternativesInput {
  journey: Journey;
  point: RecoveryPoint;
  options: TravelOptions;
  /** The start of a later page; null for the first page. */
  pageTime: number | null;
}

/** Before the traveller has left, the first page also has journeys that leave earlier. */
export function createAlternativesQuery(
  dataLayer: DataLayer,
  { journey, point, options, pageTime }: AlternativesInput,
): ProviderQuery<Journey[]> {
  return {
    key: [
      'alternatives',
      journey.id,
      journey.arrival,
      point.location,
      options,
      pageTime,
    ],
    async loadValue({ signal }) {
      const now = truncateToMinute(dataLayer.services.clock.getCurrentTime());
      const earliestTime = getEarliestStartTime(
        point,
        options.extraTransferMinutes,
        now,
      );
      const time = Math.max(
        earliestTime,
        pageTime ?? getJourneyDepartureTime(journey),
      );
      const request = createRecoveryRequest(journey, point, options, time);
      const page = await requestJourneyPage(dataLayer, request, null, signal);
      if (pageTime !== null || time === earliestTime) {
        return page.journeys;
      }
      // Without a later journey there is no cursor, as after the last train.
      const earlierPage = await requestJourneyPage(
        dataLayer,
        page.earlierCursor
          ? request
          : { ...request, dateTime: journey.arrival, arriveBy: true },
        page.earlierCursor,
        signal,
      );
      return [
        ...earlierPage.journeys
          .filter(hasVehicle)
          .slice(-MAX_EARLIER_JOURNEY_COUNT),
        ...page.journeys,
      ];
    },
    refreshIntervalMs: REFRESH_INTERVAL_MS,
    isPolled: true,
    isAbortable: true,
  };
}
