import {
  getJourneyDepartureTime,
  hasVehicle,
} from '../../domain/journeys/journey';
import { isStreetLeg } from '../../domain/journeys/leg';
import { correctFirstWalk } from '../../domain/recovery/firstWalk';
import { getEarliestStartTime } from '../../domain/recovery/recovery';
import type { RecoveryPoint } from '../../domain/recovery/recoveryPoints';
import { MINUTE_MS, truncateToMinute } from '../../domain/time/time';
import type { Journey, Location, TravelOptions } from '../../domain/types';
import type { DataLayer } from '../DataLayer';
import { requestJourneyPage } from '../plans/requestJourneyPage';
import type { ProviderQuery } from '../providerQuery';
import { createRecoveryRequest } from './recoveryRequest';

const FIRST_PAGE_INTERVAL_MS = MINUTE_MS;
const LATER_PAGE_INTERVAL_MS = 3 * MINUTE_MS;
const MAX_EARLIER_JOURNEY_COUNT = 3;

export interface AlternativesInput {
  journey: Journey;
  point: RecoveryPoint;
  options: TravelOptions;
  /** The start of a later page; null for the first page. */
  pageTime: number | null;
}

/** Before the traveller has left, the first page also has journeys that leave earlier. */
async function requestAlternatives(
  dataLayer: DataLayer,
  { journey, point, options, pageTime }: AlternativesInput,
  from: Location,
  signal?: AbortSignal,
): Promise<Journey[]> {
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
  const request = {
    ...createRecoveryRequest(journey, point, options, time),
    from,
  };
  const page = await requestJourneyPage(dataLayer, request, null, signal);
  const results = [...page.journeys];
  if (pageTime === null && time > earliestTime) {
    // Without a later journey there is no cursor, as after the last train.
    const earlierPage = await requestJourneyPage(
      dataLayer,
      page.earlierCursor
        ? request
        : { ...request, dateTime: journey.arrival, arriveBy: true },
      page.earlierCursor,
      signal,
    );
    results.unshift(
      ...earlierPage.journeys
        .filter(hasVehicle)
        .slice(-MAX_EARLIER_JOURNEY_COUNT),
    );
  }
  return results.map(result =>
    correctFirstWalk(result, point.location, options.walkingSpeed),
  );
}

export function createAlternativesQuery(
  dataLayer: DataLayer,
  input: AlternativesInput,
): ProviderQuery<Journey[]> {
  const { journey, options, pageTime } = input;
  const { location } = input.point;
  return {
    key: [
      'alternatives',
      journey.id,
      journey.arrival,
      location,
      options,
      pageTime,
    ],
    async loadValue({ signal }) {
      // A plan from coordinates has the real walk to each neighbouring stop. It
      // reaches none of them from a platform that the server links to no street.
      const results = await requestAlternatives(
        dataLayer,
        input,
        { ...location, stopId: null },
        signal,
      );
      const isComplete =
        location.stopId === null ||
        results.some(({ legs }) => isStreetLeg(legs[0]));
      return isComplete
        ? results
        : [
            ...results,
            ...(await requestAlternatives(dataLayer, input, location, signal)),
          ];
    },
    refreshIntervalMs:
      pageTime === null ? FIRST_PAGE_INTERVAL_MS : LATER_PAGE_INTERVAL_MS,
    isPolled: true,
    isAbortable: true,
  };
}
