import type { JourneyStep } from '../../domain/journeySteps';
import { calculateLegMinutes } from '../../domain/leg';
import { hasPlatformChanged } from '../../domain/stop';
import { calculateDelayMinutes } from '../../domain/time';
import type { TransitLeg, WalkLeg } from '../../domain/types';
import { formatClockTime, formatDuration } from '../../i18n/formatTime';
import {
  formatDelay,
  formatLineDestination,
  formatPlatform,
  type PlatformFields,
} from '../../i18n/formatTransit';
import { i18n } from '../../i18n/i18n';
import {
  convertToEpochSeconds,
  getDisplayedTime,
} from '../snapshot/payloadTime';
import type { WatchJourneyStep } from '../types';

interface StepDescription {
  text: string;
  caption?: string;
  platform?: PlatformFields;
  warningText?: string | null;
}

function formatWalk(leg: WalkLeg): string {
  return i18n.t('companion.journey.walk', {
    duration: formatDuration(Math.max(1, calculateLegMinutes(leg))),
  });
}

function formatWarning(
  leg: TransitLeg,
  isSkipped: boolean,
  stopName: string,
): string | null {
  if (leg.cancelled) {
    return i18n.t('transit.cancelled');
  }
  return isSkipped ? i18n.t('transit.skippedStop', { stopName }) : null;
}

function describeStep({ kind, leg }: JourneyStep): StepDescription {
  switch (kind) {
    case 'depart':
      return {
        text: i18n.t('companion.journey.depart', { name: leg.toName }),
        caption: formatWalk(leg),
      };
    case 'board':
      return {
        text: formatLineDestination(leg, leg.direction),
        caption: i18n.t('companion.journey.from', { name: leg.fromName }),
        platform: leg,
        warningText: formatWarning(leg, leg.isFromSkipped, leg.fromName),
      };
    case 'staySeated':
      return {
        text: i18n.t('transit.staySeated'),
        caption: i18n.t('companion.journey.continuesAs', {
          line: formatLineDestination(leg, leg.direction),
        }),
        warningText: leg.cancelled ? i18n.t('transit.cancelled') : null,
      };
    case 'alight':
      return {
        text: i18n.t('companion.journey.alight', { name: leg.toName }),
        platform: {
          mode: leg.mode,
          platform: leg.arrivalPlatform,
          plannedPlatform: leg.plannedArrivalPlatform,
        },
        warningText: formatWarning(leg, leg.isToSkipped, leg.toName),
      };
    case 'arrive':
      return {
        text: i18n.t('companion.journey.arrive', { name: leg.toName }),
        caption: formatWalk(leg),
      };
  }
}

export function buildWatchStep(step: JourneyStep): WatchJourneyStep {
  const { kind, leg } = step;
  const [plannedTime, expectedTime] =
    kind === 'alight' || kind === 'arrive'
      ? [leg.arrPlanned, leg.arrExpected]
      : [leg.depPlanned, leg.depExpected];
  const { text, caption, platform, warningText } = describeStep(step);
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
    warningText: warningText ?? null,
  };
}
