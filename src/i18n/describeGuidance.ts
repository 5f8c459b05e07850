import { countRemainingStops } from '../domain/guidance/guidance';
import type { JourneyStep } from '../domain/guidance/journeySteps';
import type { JourneyStatus } from '../domain/journeys/journeyStatus';
import { getLegArrivalTime } from '../domain/journeys/leg';
import type { Leg, StreetLeg, TransitLeg } from '../domain/types';
import { formatTimeUntil, getArrivalPlatformFields } from './formatJourney';
import { createStatusTag } from './formatJourneyStatus';
import { formatLegEndName, formatStreetLegParts } from './formatLeg';
import { joinCaptionParts } from './formatText';
import {
  formatClockTime,
  formatDuration,
  getCountdownMinutes,
} from './formatTime';
import {
  formatInlinePlatform,
  formatLineDestination,
  formatLineName,
  type PlatformFields,
} from './formatTransit';
import { i18n } from './i18n';

/** The wording of a step that holds at any time. */
export interface StepText {
  text: string;
  caption: string | null;
  platform: PlatformFields | null;
}

export interface GuidanceText {
  title: string;
  /** The platform to board at, which belongs beside `title`. */
  platform?: PlatformFields;
  caption: string;
}

/** "Loop naar station Delft", since many stations have the name of their town. */
function formatStreetInstruction(
  leg: StreetLeg,
  nextMode: Leg['mode'] | undefined,
): string {
  const name = formatLegEndName(leg, 'to');
  const needsPrefix = nextMode === 'train' && !/station|centraal/i.test(name);
  return i18n.t(`guidance.goTo.${leg.mode}`, {
    name: needsPrefix ? i18n.t('guidance.station', { name }) : name,
  });
}

export function describeStep(step: JourneyStep): StepText {
  const { kind, leg } = step;
  const name = formatLegEndName(leg, 'to');
  switch (kind) {
    case 'depart':
    case 'arrive':
      return {
        text:
          kind === 'depart'
            ? formatStreetInstruction(leg, step.nextMode)
            : i18n.t('guidance.arriveAt', { name }),
        caption: joinCaptionParts(formatStreetLegParts(leg)),
        platform: null,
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
        caption: i18n.t('guidance.continuesAs', {
          name: leg.fromName,
          line: formatLineDestination(leg, leg.direction),
        }),
        platform: null,
      };
    case 'alight':
      return {
        text: i18n.t('guidance.alightAt', { name }),
        caption: null,
        platform: getArrivalPlatformFields(leg),
      };
  }
}

/** "Instappen over 4 min · spoor 5" */
export function formatGuidanceTitle({ title, platform }: GuidanceText): string {
  return joinCaptionParts([title, platform && formatInlinePlatform(platform)]);
}

/** "Instappen over 4 min" or "Nu instappen" */
function formatStepTitle(
  kind: Exclude<JourneyStep['kind'], 'staySeated'>,
  time: number,
  now: number,
): string {
  return (kind === 'board' || kind === 'alight') &&
    getCountdownMinutes(time, now) === 0
    ? i18n.t(`guidance.${kind}Now`)
    : i18n.t(`guidance.${kind}`, { countdown: formatTimeUntil(time, now) });
}

function describeAlighting(leg: TransitLeg, now: number): GuidanceText {
  const stopCount = countRemainingStops(leg, now);
  const time = getLegArrivalTime(leg);
  const name = joinCaptionParts([
    leg.toName,
    formatClockTime(time),
    formatInlinePlatform(getArrivalPlatformFields(leg)),
  ]);
  return stopCount > 1
    ? {
        title: i18n.t('guidance.alightAfterStops', { stopCount }),
        caption: name,
      }
    : {
        title: formatStepTitle('alight', time, now),
        caption: i18n.t('guidance.nextStop', { name }),
      };
}

/** Returns what to do at `now`, for the step that is next. */
export function describeInstruction(
  step: JourneyStep,
  now: number,
): GuidanceText {
  const { kind, leg, time } = step;
  const { text, caption } = describeStep(step);
  switch (kind) {
    case 'depart':
    case 'arrive':
      return {
        title: formatStepTitle(kind, time, now),
        caption: formatStreetInstruction(leg, step.nextMode),
      };
    case 'board':
      return {
        title: formatStepTitle(kind, time, now),
        platform: leg,
        caption: [text, caption].join('\n'),
      };
    case 'staySeated':
      return { title: text, caption: caption ?? '' };
    case 'alight':
      return describeAlighting(leg, now);
  }
}

export function describeBlockingStatus(status: JourneyStatus): GuidanceText {
  if (status.kind !== 'missedTransfer') {
    return {
      title: i18n.t('guidance.status.journeyCancelled'),
      caption: createStatusTag(status).label,
    };
  }
  return {
    title: i18n.t('guidance.status.missedTransfer'),
    caption: i18n.t('guidance.status.missedTransferCause', {
      duration: formatDuration(-status.transfer.spareMinutes),
      line: formatLineName(status.leg),
      stopName: status.leg.fromName,
    }),
  };
}
