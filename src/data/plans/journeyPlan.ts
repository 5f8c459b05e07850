import { isBikeMissing, WALKING_MODES } from '../../domain/journeys/bike';
import {
  mergeJourneys,
  type PageDirection,
} from '../../domain/planning/journeyList';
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
import { requestJourneyPage, type JourneyRequest } from './requestJourneyPage';

export interface PlanInput {
  search: JourneySearch;
  options: TravelOptions;
  places: Place[];
}

/** All loaded pages as one, with the request that further pages repeat. */
export interface JourneyPlan extends JourneyPage {
  request: JourneyRequest;
  /** The direction of each page after the first. */
  pageDirections: PageDirection[];
  /** True when cycling found nothing, so that the journeys walk instead. */
  isWalkingFallback: boolean;
}

/** `position` is required when an end is the current location. */
export function createJourneyRequest(
  { search, options, places }: PlanInput,
  position: Coordinates | null,
  now: number,
): JourneyRequest {
  function resolveEnd(end: JourneyEnd): Location {
    if (end.type !== 'currentLocation') {
      return end;
    }
    if (position === null) {
      throw new Error('position is null for an end of type "currentLocation"');
    }
    const label = i18n.t('common.currentLocation');
    return {
      label,
      type: 'gps',
      lat: position.lat,
      lon: position.lon,
      stopId: null,
    };
  }

  return {
    from: resolveEnd(search.from),
    to: resolveEnd(search.to),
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

export async function requestPlan(
  dataLayer: DataLayer,
  request: JourneyRequest,
  signal?: AbortSignal,
): Promise<JourneyPlan> {
  const page = await requestJourneyPage(dataLayer, request, null, signal);
  if (!isBikeMissing(request.streetModes, page.journeys)) {
    return { ...page, request, pageDirections: [], isWalkingFallback: false };
  }
  const walkingPlan = await requestPlan(
    dataLayer,
    { ...request, streetModes: WALKING_MODES, parkedBikeLeg: undefined },
    signal,
  );
  return { ...walkingPlan, isWalkingFallback: true };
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
