import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { selectCommute, type Commute } from '../../domain/journeys/commute';
import { formatIsoTime, MINUTE_MS } from '../../domain/time/time';
import type {
  Coordinates,
  Journey,
  Place,
  TravelOptions,
} from '../../domain/types';
import { isPermissionGranted } from '../../services/isPermissionGranted';
import type { PlanRequest } from '../../services/TravelProvider';
import type { JourneyQueryServices } from '../journeys/journeyQuery';
import { loadJourneyPage } from './planQuery';

const COMMUTE_REQUEST_INTERVAL_MS = 5 * MINUTE_MS;

export interface CommutePlan extends Commute {
  journeys: Journey[];
}

/** Without permission, a position request on iOS can last until its timeout. */
async function getPermittedPosition({
  permissionService,
  locationService,
}: JourneyQueryServices): Promise<Coordinates | null> {
  const status = await permissionService.checkPermission('location');
  return isPermissionGranted(status)
    ? (await locationService.getCurrentPosition()).position
    : null;
}

function createCommuteRequest(
  { origin, destination }: Commute,
  options: TravelOptions,
  now: number,
): PlanRequest {
  return {
    from: origin.location,
    to: destination.location,
    dateTime: formatIsoTime(now),
    arriveBy: false,
    options,
    via: null,
  };
}

/**
 * The fetch neither aborts nor rejects, because Query would repeat such a fetch
 * on each visit to the screen, within COMMUTE_REQUEST_INTERVAL_MS.
 */
export function createCommuteQueryOptions(
  services: JourneyQueryServices,
  places: Place[],
  options: TravelOptions,
): UseQueryOptions<CommutePlan | null> {
  return queryOptions<CommutePlan | null>({
    queryKey: ['commute', places, options],
    queryFn: async ({ client, queryKey }) => {
      const position = await getPermittedPosition(services);
      const now = services.clock.getCurrentTime();
      const commute = selectCommute(places, position, now);
      if (commute === null) {
        return null;
      }
      try {
        const request = createCommuteRequest(commute, options, now);
        const page = await loadJourneyPage(services, client, request, null);
        return { ...commute, journeys: page.journeys };
      } catch {
        const previousPlan = client.getQueryData<CommutePlan>(queryKey);
        return previousPlan?.origin.slot === commute.origin.slot
          ? previousPlan
          : { ...commute, journeys: [] };
      }
    },
    staleTime: COMMUTE_REQUEST_INTERVAL_MS,
    refetchInterval: COMMUTE_REQUEST_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}
