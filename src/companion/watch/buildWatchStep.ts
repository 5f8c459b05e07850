import {
  getAlightingAlertTime,
  type JourneyStep,
} from '../../domain/guidance/journeySteps';
import { isStreetLeg, isTransitLeg } from '../../domain/journeys/leg';
import { truncateToMinute } from '../../domain/time/time';
import type { Journey, WalkingSpeed } from '../../domain/types';
import { formatStepFallback } from '../../i18n/describeFallback';
import { describeStep } from '../../i18n/describeGuidance';
import { formatTimeAndDelay } from '../../i18n/formatJourney';
import { joinCaptionParts } from '../../i18n/formatText';
import { formatClockTime } from '../../i18n/formatTime';
import { listStepWarnings } from '../../i18n/listStepWarnings';
import { buildBadge, buildPlatform } from '../snapshot/buildVehicleParts';
import { convertToEpochSeconds } from '../snapshot/payloadTime';
import type { WatchJourneyStep } from '../types';

/** A delay belongs to a vehicle, so a street leg has one expected time. */
function formatStepTime({
  kind,
  leg,
  time,
}: JourneyStep): Pick<WatchJourneyStep, 'timeText' | 'delayText'> {
  if (isStreetLeg(leg)) {
    return { timeText: formatClockTime(time), delayText: null };
  }
  return kind === 'alight'
    ? formatTimeAndDelay(leg.arrPlanned, leg.arrExpected)
    : formatTimeAndDelay(leg.depPlanned, leg.depExpected);
}

function isStepCancelled({ kind, leg }: JourneyStep): boolean {
  return (
    isTransitLeg(leg) &&
    (leg.cancelled || (kind === 'alight' ? leg.isToSkipped : leg.isFromSkipped))
  );
}

export function buildWatchStep(
  journey: Journey,
  step: JourneyStep,
  walkingSpeed: WalkingSpeed,
): WatchJourneyStep {
  const { kind, leg } = step;
  const { text, caption, platform } = describeStep(step);
  const warnings = listStepWarnings(journey, step, walkingSpeed);
  const formatWarnings = (isDanger: boolean): string | null =>
    joinCaptionParts(
      warnings
        .filter(({ severity }) => (severity === 'danger') === isDanger)
        .map(({ label }) => label),
    ) || null;
  const { timeText, delayText } = formatStepTime(step);
  const isCancelled = isStepCancelled(step);
  const alertTime = getAlightingAlertTime(journey, step);
  return {
    startEpochSeconds: convertToEpochSeconds(step.startTime),
    endEpochSeconds: convertToEpochSeconds(step.endTime),
    countdownEpochSeconds: isCancelled
      ? null
      : convertToEpochSeconds(truncateToMinute(step.time)),
    alertEpochSeconds:
      alertTime === null ? null : convertToEpochSeconds(alertTime),
    badge: kind === 'board' || kind === 'staySeated' ? buildBadge(leg) : null,
    streetMode: isStreetLeg(leg) ? leg.mode : null,
    timeText,
    delayText: isCancelled ? null : delayText,
    platform: platform && buildPlatform(platform),
    text,
    caption,
    warningText: formatWarnings(true),
    noteText: formatWarnings(false),
    fallbackText: formatStepFallback(journey, step),
  };
}
