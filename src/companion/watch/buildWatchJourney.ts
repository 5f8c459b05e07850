import {
  getJourneyArrivalTime,
  getJourneyDepartureTime,
} from '../../domain/journey';
import { buildJourneySteps } from '../../domain/journeySteps';
import type { Journey } from '../../domain/types';
import { formatClockTime } from '../../i18n/formatTime';
import { i18n } from '../../i18n/i18n';
import { createUpdateTime, formatDateAndTime } from '../snapshot/payloadTime';
import type { WatchJourney } from '../types';
import { buildWatchStep } from './buildWatchStep';

export function buildWatchJourney(journey: Journey): WatchJourney {
  const steps = buildJourneySteps(journey).map(buildWatchStep);
  const departureText = formatDateAndTime(getJourneyDepartureTime(journey));
  const arrivalText = formatClockTime(getJourneyArrivalTime(journey));
  const updateTime = journey.lastRefreshedAt ?? journey.savedAt;
  return {
    id: journey.id,
    title: journey.to.label,
    caption: i18n.t('companion.journey.from', { name: journey.from.label }),
    timeText: `${departureText} – ${arrivalText}`,
    warningText: steps.some(step => step.warningText !== null)
      ? i18n.t('companion.journey.cancelled')
      : null,
    endEpochSeconds: steps[steps.length - 1].endEpochSeconds,
    updatedAt:
      updateTime === null ? null : createUpdateTime(Date.parse(updateTime)),
    steps,
  };
}
