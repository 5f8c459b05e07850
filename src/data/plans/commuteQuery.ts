import { z } from 'zod/v3';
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
import { placeSchema } from '../../store/persistence/itemSchemas';
import { journeySchema } from '../../store/persistence/journeySchema';
import type { DataLayer } from '../DataLayer';
import type { ProviderQuery } from '../providerQuery';
import { requestJourneyPage } from './requestJourneyPage';
import { WALKING_MODES } from '../../domain/journeys/bike';

const COMMUTE_REQUEST_INTERVAL_MS = 5 * MINUTE_MS;

export interface CommutePlan extends Commute {
  journeys: Journey[];
}

/** Without permission, a position request on iOS can last until its timeout. */
async function getPermittedPosition({
  services: { permissionService, locationService },
}: DataLayer): Promise<Coordinates | null> {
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
    streetModes: WALKING_MODES,
  };
}

const commutePlanSchema = z
  .object({
    origin: placeSchema,
    destination: placeSchema,
    journeys: z.array(journeySchema),
  })
  .nullable();

export function createCommuteQuery(
  dataLayer: DataLayer,
  places: Place[],
  options: TravelOptions,
): ProviderQuery<CommutePlan | null> {
  return {
    key: ['commute', places, options],
    async loadValue() {
      const position = await getPermittedPosition(dataLayer);
      const now = dataLayer.services.clock.getCurrentTime();
      const commute = selectCommute(places, position, now);
      if (commute === null) {
        return null;
      }
      const request = createCommuteRequest(commute, options, now);
      const page = await requestJourneyPage(dataLayer, request, null);
      return { ...commute, journeys: page.journeys };
    },
    refreshIntervalMs: COMMUTE_REQUEST_INTERVAL_MS,
    isPolled: true,
    cachePolicy: { schema: commutePlanSchema, maxCount: 1 },
  };
}
