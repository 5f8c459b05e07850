import {
  isJourneyPolled,
  isJourneyRefreshable,
} from '../../domain/guidance/guidance';
import { hasVehicle, isSameJourney } from '../../domain/journeys/journey';
import { isSamePosition } from '../../domain/places/geometry';
import {
  getAvailableJourneys,
  hasFirstVehicleDeparted,
  mergeJourneys,
  type PageDirection,
} from '../../domain/planning/journeyList';
import { MINUTE_MS } from '../../domain/time/time';
import type { Journey } from '../../domain/types';
import type { DataLayer } from '../DataLayer';
import { fetchLiveJourney, getLiveJourney } from '../journeys/journeyQuery';
import type { ProviderQuery } from '../providerQuery';
import type { ResponseKey, Timestamped } from '../responseCache';
import {
  extendPlan,
  requestPlan,
  type JourneyPlan,
  type PlanInput,
} from './journeyPlan';
import { fetchSearchPosition } from './searchPosition';

const LIVE_PLAN_INTERVAL_MS = MINUTE_MS;
const DISTANT_PLAN_INTERVAL_MS = 15 * MINUTE_MS;
/** A longer list refreshes less often, to stay within the provider's rate limit. */
const PAGES_PER_INTERVAL = 3;

/** An arrive-by plan adds the next page to show the night's gap, or a journey that has not left. */
async function startPlan(
  dataLayer: DataLayer,
  input: PlanInput,
  signal?: AbortSignal,
): Promise<JourneyPlan> {
  const { time, arriveBy, isLastJourney } = input.search;
  const position = await fetchSearchPosition(dataLayer, input.search);
  const plan = await requestPlan(dataLayer, input, position, signal);
  const now = dataLayer.services.clock.getCurrentTime();
  const isTooLate =
    arriveBy &&
    (time ?? now) >= now &&
    getAvailableJourneys(plan.journeys, now).length === 0;
  return isLastJourney || isTooLate
    ? extendPlan(dataLayer, plan, 'later', signal)
    : plan;
}

/**
 * The planner no longer offers a journey that is cancelled, or whose first walk
 * has begun. It stays listed, with its own refresh, until its vehicle leaves.
 */
async function retainJourneys(
  dataLayer: DataLayer,
  plan: JourneyPlan,
  previousJourneys: Journey[],
): Promise<JourneyPlan> {
  const now = dataLayer.services.clock.getCurrentTime();
  const retainedJourneys = previousJourneys.filter(
    journey =>
      hasVehicle(journey) &&
      isSamePosition(journey.from, plan.request.from) &&
      isSamePosition(journey.to, plan.request.to) &&
      !hasFirstVehicleDeparted(getLiveJourney(dataLayer, journey), now) &&
      !plan.journeys.some(newJourney => isSameJourney(newJourney, journey)),
  );
  await Promise.allSettled(
    retainedJourneys.map(journey => fetchLiveJourney(dataLayer, journey)),
  );
  // With its planned times, a cancelled journey would hide those that walk more.
  const liveJourneys = retainedJourneys.map(journey =>
    getLiveJourney(dataLayer, journey),
  );
  return { ...plan, journeys: mergeJourneys(plan.journeys, liveJourneys) };
}

/** Updates the listed journeys without a plan request. */
async function refreshJourneys(
  dataLayer: DataLayer,
  plan: JourneyPlan,
): Promise<JourneyPlan> {
  const now = dataLayer.services.clock.getCurrentTime();
  await Promise.all(
    plan.journeys
      .filter(journey => isJourneyRefreshable(journey, now))
      .map(journey => fetchLiveJourney(dataLayer, journey)),
  );
  return plan;
}

/** Loads as many pages as `previousPlan` has. Without a usable position it keeps the ends. */
async function refreshPlan(
  dataLayer: DataLayer,
  input: PlanInput,
  previousPlan: JourneyPlan,
  signal?: AbortSignal,
): Promise<JourneyPlan> {
  if (!dataLayer.planRateLimiter.hasCapacity()) {
    return refreshJourneys(dataLayer, previousPlan);
  }
  const position = await fetchSearchPosition(dataLayer, input.search).catch(
    () => previousPlan.position,
  );
  let plan = await requestPlan(dataLayer, input, position, signal);
  for (const direction of previousPlan.pageDirections) {
    plan = await extendPlan(dataLayer, plan, direction, signal);
  }
  return retainJourneys(dataLayer, plan, previousPlan.journeys);
}

function getPlanResponse(
  { queryClient }: DataLayer,
  key: ResponseKey,
): Timestamped<JourneyPlan> | undefined {
  return queryClient.getQueryData(key);
}

function getRefreshIntervalMs(
  plan: JourneyPlan | undefined,
  now: number,
): number {
  if (!plan?.journeys.some(journey => isJourneyPolled(journey, now))) {
    return DISTANT_PLAN_INTERVAL_MS;
  }
  const pageCount = plan.pageDirections.length + 1;
  return LIVE_PLAN_INTERVAL_MS * Math.ceil(pageCount / PAGES_PER_INTERVAL);
}

/** `searchId` distinguishes searches with equal fields, which must not share a result. */
export function createPlanQuery(
  dataLayer: DataLayer,
  searchId: string,
  input: PlanInput,
): ProviderQuery<JourneyPlan> {
  const key: ResponseKey = ['journeyPlan', searchId, input];
  return {
    key,
    loadValue: ({ signal, previousValue }) =>
      previousValue
        ? refreshPlan(dataLayer, input, previousValue, signal)
        : startPlan(dataLayer, input, signal),
    refreshIntervalMs: getRefreshIntervalMs(
      getPlanResponse(dataLayer, key)?.value,
      dataLayer.services.clock.getCurrentTime(),
    ),
    isPolled: true,
    isAbortable: true,
  };
}

/** Adds a page to the plan at `key`, and returns the journeys that are new. */
export async function loadPlanPage(
  dataLayer: DataLayer,
  key: ResponseKey,
  direction: PageDirection,
): Promise<Journey[]> {
  const response = getPlanResponse(dataLayer, key);
  if (!response) {
    return [];
  }
  const value = await extendPlan(dataLayer, response.value, direction);
  // A refresh that is under way does not know the new page.
  await dataLayer.queryClient.cancelQueries({ queryKey: key });
  dataLayer.queryClient.setQueryData(key, { ...response, value });
  return value.journeys.filter(
    journey => !response.value.journeys.includes(journey),
  );
}
