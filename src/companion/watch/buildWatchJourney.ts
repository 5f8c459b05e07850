import { getGuidanceEndTime } from '../../domain/guidance/guidance';
import { buildJourneySteps } from '../../domain/guidance/journeySteps';
import {
  getJourneyArrivalTime,
  getJourneyDepartureTime,
} from '../../domain/journeys/journey';
import { findBlockingStatus } from '../../domain/journeys/journeyStatus';
import { getRefreshTime } from '../../domain/journeys/legUpdates';
import { DEFAULT_TRAVEL_OPTIONS } from '../../domain/journeys/travelOptions';
import type { Journey, WalkingSpeed } from '../../domain/types';
import { describeBlockingStatus } from '../../i18n/describeGuidance';
import { formatEndName } from '../../i18n/formatJourney';
import { formatClockTime } from '../../i18n/formatTime';
import { i18n } from '../../i18n/i18n';
import type { UserData } from '../../store';
import {
  convertToEpochSeconds,
  createUpdateTime,
  formatDateAndTime,
} from '../snapshot/payloadTime';
import type { WatchJourney } from '../types';
import { buildWatchStep } from './buildWatchStep';

type JourneyDetails = Omit<WatchJourney, 'title' | 'caption' | 'updatedAt'>;

// A poll replaces one saved journey; the cache avoids formatting the other 49.
const detailsCache = new WeakMap<
  Journey,
  { walkingSpeed: WalkingSpeed; details: JourneyDetails }
>();

function buildDetails(
  journey: Journey,
  walkingSpeed: WalkingSpeed,
): JourneyDetails {
  const blockingStatus = findBlockingStatus(journey.legs);
  const departureText = formatDateAndTime(getJourneyDepartureTime(journey));
  const arrivalText = formatClockTime(getJourneyArrivalTime(journey));
  return {
    id: journey.id,
    timeText: `${departureText} – ${arrivalText}`,
    warningText: blockingStatus && describeBlockingStatus(blockingStatus).title,
    endEpochSeconds: convertToEpochSeconds(getGuidanceEndTime(journey)),
    steps: buildJourneySteps(journey).map(step =>
      buildWatchStep(journey, step, walkingSpeed),
    ),
  };
}

export function buildWatchJourney(
  journey: Journey,
  { places, travelOptions }: Pick<UserData, 'places' | 'travelOptions'>,
  now: number,
): WatchJourney {
  const { walkingSpeed } = travelOptions.at(0) ?? DEFAULT_TRAVEL_OPTIONS;
  const entry = detailsCache.get(journey);
  const details =
    entry?.walkingSpeed === walkingSpeed
      ? entry.details
      : buildDetails(journey, walkingSpeed);
  detailsCache.set(journey, { walkingSpeed, details });
  return {
    title: formatEndName(journey, 'to', places),
    caption: i18n.t('guidance.from', {
      name: formatEndName(journey, 'from', places),
    }),
    updatedAt: createUpdateTime(getRefreshTime(journey, now)),
    ...details,
  };
}
