import type {
  BoardRequest,
  PlanRequest,
} from '../../../../src/services/TravelProvider';
import { createIsoTime, parseTestTime } from '../../../testing/factories';
import { createFakeTravelProvider } from '../createFakeTravelProvider';
import { getSampleLocation, getSampleStop } from '../sampleData';
import { WALKING_MODES } from '../../../../src/domain/journeys/bike';
import { DEFAULT_TRAVEL_OPTIONS } from '../../../../src/domain/journeys/travelOptions';

export function createTestProvider(clockTime = '09:58') {
  return createFakeTravelProvider({
    getCurrentTime: () => parseTestTime(clockTime),
  });
}

export function createBoardRequest(
  overrides: Partial<BoardRequest> = {},
): BoardRequest {
  return {
    stop: getSampleStop('leidseplein'),
    direction: 'departures',
    mode: null,
    rowCount: 8,
    startTime: null,
    periodMs: 0,
    ...overrides,
  };
}

export function createPlanRequest(
  overrides: Partial<PlanRequest> = {},
): PlanRequest {
  return {
    from: getSampleLocation('Kerkstraat 1, Amsterdam'),
    to: getSampleLocation('Domplein 9, Utrecht'),
    dateTime: createIsoTime('09:58'),
    arriveBy: false,
    options: DEFAULT_TRAVEL_OPTIONS,
    streetModes: WALKING_MODES,
    via: null,
    ...overrides,
  };
}
