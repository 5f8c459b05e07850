import {
  getJourneyArrivalTime,
  getJourneyDepartureTime,
} from '../../domain/journeys/journey';
import { listJourneyStatuses } from '../../domain/journeys/journeyStatus';
import { buildJourneySteps } from '../../domain/journeys/journeySteps';
import type { Journey } from '../../domain/types';
import { formatClockTime } from '../../i18n/formatTime';
import { i18n } from '../../i18n/i18n';
import { createUpdateTime, formatDateAndTime } from '../snapshot/payloadTime';
import type { WatchJourney } from '../types';
import { buildWatchStep } from './buildWatchStep';
import { formatJourneyWarning } from './formatWarnings';

export function buildWatchJourney(journey: Journey): WatchJourney {
  const statuses = listJourneyStatuses(journey.legs);
  const steps = buildJourneySteps(journey).map(step =>
    buildWatchStep(step, statuses),
  );
  const departureText = formatDateAndTime(getJourneyDepartureTime(journey));
  const arrivalText = formatClockTime(getJourneyArrivalTime(journey));
  const updateTime = journey.lastRefreshedAt ?? journey.savedAt;
  return {
    id: journey.id,
    title: journey.to.label,
    caption: i18n.t('guidance.from', { name: journey.from.label }),
    timeText: `${departureText} – ${arrivalText}`,
    warningText: formatJourneyWarning(statuses),
    endEpochSeconds: steps[steps.length - 1].endEpochSeconds,
    updatedAt:
      updateTime === null ? null : createUpdateTime(Date.parse(updateTime)),
    steps,
  };
}
