import { isSamePosition } from '../../domain/journeys/planValidation';
import { formatIsoTime, MINUTE_MS } from '../../domain/time/time';
import type {
  JourneyEnd,
  JourneySearch,
  Location,
  TravelOptions,
} from '../../domain/types';
import type { PositionErrorKind } from '../../services/device';
import type { JourneyPage, PlanRequest } from '../../services/TravelProvider';
import type { DataLayer } from '../DataLayer';
import type { ProviderQuery } from '../providerQuery';
import { requestJourneyPage } from './requestJourneyPage';
import { WALKING_MODES } from '../../domain/journeys/bike';

/** A list planned for "Nu" is planned again when it becomes visible after this long. */
const CURRENT_PLAN_STALE_TIME_MS = 15 * MINUTE_MS;

export interface JourneyPlanInput {
  /** Distinguishes searches with equal fields, which must not share a result. */
  searchId: string;
  search: JourneySearch;
  options: TravelOptions;
  currentLocationLabel: string;
}

/** All loaded pages as one, with the request that further pages repeat. */
export interface JourneyPlan extends JourneyPage {
  request: PlanRequest;
}

/** The search cannot become a request. */
export class JourneySearchError extends Error {
  readonly reason: PositionErrorKind | 'sameEnds';

  constructor(reason: JourneySearchError['reason']) {
    super(`Cannot resolve the journey search: ${reason}`);
    this.name = 'JourneySearchError';
    this.reason = reason;
  }
}

async function resolveSearch(
  { services: { locationService, clock } }: DataLayer,
  { search, options, currentLocationLabel }: JourneyPlanInput,
): Promise<PlanRequest> {
  async function resolveEnd(end: JourneyEnd): Promise<Location> {
    if (end.type !== 'currentLocation') {
      return end;
    }
    const { position, errorKind } = await locationService.getCurrentPosition();
    if (position === null) {
      throw new JourneySearchError(errorKind);
    }
    const { lat, lon } = position;
    return { label: currentLocationLabel, type: 'gps', lat, lon, stopId: null };
  }

  const from = await resolveEnd(search.from);
  const to = await resolveEnd(search.to);
  if (isSamePosition(from, to)) {
    throw new JourneySearchError('sameEnds');
  }
  const { time, arriveBy, via } = search;
  const dateTime = formatIsoTime(time ?? clock.getCurrentTime());
  return {
    from,
    to,
    dateTime,
    arriveBy,
    options,
    via,
    streetModes: { ...WALKING_MODES, ...search.streetModes },
  };
}

/** A fetch resolves "Nu" and the current location, and loads the first page. */
export function createPlanQuery(
  dataLayer: DataLayer,
  input: JourneyPlanInput,
): ProviderQuery<JourneyPlan> {
  return {
    key: ['journeyPlan', input],
    async loadValue({ signal }) {
      const request = await resolveSearch(dataLayer, input);
      const page = await requestJourneyPage(dataLayer, request, null, signal);
      return { ...page, request };
    },
    refreshIntervalMs:
      input.search.time === null ? CURRENT_PLAN_STALE_TIME_MS : Infinity,
    isAbortable: true,
  };
}
