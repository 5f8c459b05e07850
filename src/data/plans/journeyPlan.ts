import { isBikeMissing, WALKING_MODES } from '../../domain/journeys/bike';
import {
  mergeJourneys,
  type PageDirection,
} from '../../domain/planning/journeyList';
import {
  findParkedBikeLeg,
  isNearPlace,
} from '../../domain/planning/parkedBike';
import {
  findEndPlaces,
  resolveStreetModes,
} from '../../domain/planning/streetModes';
import { formatIsoTime } from '../../domain/time/time';
import type {
  Coordinates,
  JourneyEnd,
  JourneySearch,
  Location,
  Place,
  TravelOptions,
} from '../../domain/types';
import { i18n } from '../../i18n/i18n';
import type { JourneyPage } from '../../services/TravelProvider';
import type { DataLayer } from '../DataLayer';
import type { PlanPosition } from './positionQuery';
import { requestJourneyPage, type JourneyRequest } from './requestJourneyPage';

export interface PlanInput {
  search: JourneySearch;
  options: TravelOptions;
  places: Place[];
}

/** All loaded pages as one, with the request that further pages repeat. */
export interface JourneyPlan extends JourneyPage {
  request: JourneyRequest;
  /** The device position that `request` was made with. */
  position: PlanPosition | null;
  /** The direction of each page after the first. */
  pageDirections: PageDirection[];
  /** True when cycling found nothing, so that the journeys walk instead. */
  isWalkingFallback: boolean;
}

/** `position` is required when `end` is the current location. */
export function resolveEnd(
  end: JourneyEnd,
  position: Coordinates | null,
): Location {
  if (end.type !== 'currentLocation') {
    return end;
  }
  if (position === null) {
    throw new Error('position is null for an end of type "currentLocation"');
  }
  const { lat, lon } = position;
  const label = i18n.t('common.currentLocation');
  return { label, type: 'gps', lat, lon, stopId: null };
}

export function createJourneyRequest(
  { search, options, places }: PlanInput,
  position: Coordinates | null,
  now: number,
): JourneyRequest {
  return {
    from: resolveEnd(search.from, position),
    to: resolveEnd(search.to, position),
    dateTime: formatIsoTime(search.time ?? now),
    arriveBy: search.arriveBy,
    via: search.via,
    options,
    streetModes: resolveStreetModes(
      search,
      findEndPlaces(search, places, position),
    ),
    parkedBikeLeg: search.parkedBikeLeg,
  };
}

/** A last ride starts where a saved journey of that day left the bike. */
function addParkedBike(
  { userDataStore }: DataLayer,
  request: JourneyRequest,
): JourneyRequest {
  if (request.streetModes.to !== 'bike' || request.parkedBikeLeg) {
    return request;
  }
  const { savedJourneys } = userDataStore.getState();
  const time = Date.parse(request.dateTime);
  const parkedBikeLeg = findParkedBikeLeg(savedJourneys, request.to, time);
  const isBikeAtOrigin =
    parkedBikeLeg && isNearPlace(request.from, parkedBikeLeg.from);
  return isBikeAtOrigin
    ? { ...request, streetModes: { from: 'bike', to: 'walk' } }
    : { ...request, parkedBikeLeg };
}

export async function requestPlan(
  dataLayer: DataLayer,
  input: PlanInput,
  position: PlanPosition | null,
  signal?: AbortSignal,
): Promise<JourneyPlan> {
  const now = dataLayer.services.clock.getCurrentTime();
  let request = addParkedBike(
    dataLayer,
    createJourneyRequest(input, position, now),
  );
  let page = await requestJourneyPage(dataLayer, request, null, signal);
  const isWalkingFallback = isBikeMissing(request.streetModes, page.journeys);
  if (isWalkingFallback) {
    request = {
      ...request,
      streetModes: WALKING_MODES,
      parkedBikeLeg: undefined,
    };
    page = await requestJourneyPage(dataLayer, request, null, signal);
  }
  return { ...page, request, position, pageDirections: [], isWalkingFallback };
}

/** Adds the next page in `direction`, where there is one. */
export async function extendPlan(
  dataLayer: DataLayer,
  plan: JourneyPlan,
  direction: PageDirection,
  signal?: AbortSignal,
): Promise<JourneyPlan> {
  const cursorField = `${direction}Cursor` as const;
  const cursor = plan[cursorField];
  if (cursor === null) {
    return plan;
  }
  const page = await requestJourneyPage(
    dataLayer,
    plan.request,
    cursor,
    signal,
  );
  return {
    ...plan,
    journeys: mergeJourneys(plan.journeys, page.journeys),
    pageDirections: [...plan.pageDirections, direction],
    [cursorField]: page[cursorField],
  };
}
