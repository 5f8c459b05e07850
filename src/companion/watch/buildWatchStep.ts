import type { JourneyStatus } from '../../domain/journeys/journeyStatus';
import type { JourneyStep } from '../../domain/journeys/journeySteps';
import { calculateLegMinutes } from '../../domain/journeys/leg';
import { hasPlatformChanged } from '../../domain/places/stop';
import {
  calculateDelayMinutes,
  getDisplayedTime,
} from '../../domain/time/time';
import type { StreetLeg } from '../../domain/types';
import { formatClockTime, formatDuration } from '../../i18n/formatTime';
import {
  formatDelay,
  formatLineDestination,
  formatPlatform,
  type PlatformFields,
} from '../../i18n/formatTransit';
import { i18n } from '../../i18n/i18n';
import { convertToEpochSeconds } from '../snapshot/payloadTime';
import type { WatchJourneyStep } from '../types';
import { formatStepWarning } from './formatWarnings';

interface StepDescription {
  text: string;
  caption?: string;
  platform?: PlatformFields;
}

function formatWalk(leg: StreetLeg): string {
  return i18n.t('companion.journey.walk', {
    duration: formatDuration(Math.max(1, calculateLegMinutes(leg))),
  });
}

function describeStep({ kind, leg }: JourneyStep): StepDescription {
  switch (kind) {
    case 'depart':
      return {
        text: i18n.t(`guidance.goTo.${leg.mode}`, { name: leg.toName }),
        caption: formatWalk(leg),
      };
    case 'board':
      return {
        text: formatLineDestination(leg, leg.direction),
        caption: i18n.t('guidance.from', { name: leg.fromName }),
        platform: leg,
      };
    case 'staySeated':
      return {
        text: i18n.t('transit.staySeated'),
        caption: i18n.t('companion.journey.continuesAs', {
          line: formatLineDestination(leg, leg.direction),
        }),
      };
    case 'alight':
      return {
        text: i18n.t('companion.journey.alight', { name: leg.toName }),
        platform: {
          mode: leg.mode,
          platform: leg.arrivalPlatform,
          plannedPlatform: leg.plannedArrivalPlatform,
        },
      };
    case 'arrive':
      return {
        text: i18n.t('companion.journey.arrive', { name: leg.toName }),
        caption: formatWalk(leg),
      };
  }
}

export function buildWatchStep(
  step: JourneyStep,
  statuses: JourneyStatus[],
): WatchJourneyStep {
  const { kind, leg } = step;
  const [plannedTime, expectedTime] =
    kind === 'alight' || kind === 'arrive'
      ? [leg.arrPlanned, leg.arrExpected]
      : [leg.depPlanned, leg.depExpected];
  const { text, caption, platform } = describeStep(step);
  return {
    startEpochSeconds: convertToEpochSeconds(step.startTime),
    endEpochSeconds: convertToEpochSeconds(step.endTime),
    timeText: formatClockTime(getDisplayedTime(plannedTime, expectedTime)),
    delayText: formatDelay(calculateDelayMinutes(plannedTime, expectedTime)),
    platformText: platform ? formatPlatform(platform) : null,
    hasPlatformChanged:
      platform !== undefined &&
      hasPlatformChanged(platform.platform, platform.plannedPlatform),
    text,
    caption: caption ?? null,
    warningText: formatStepWarning(step, statuses),
  };
}
