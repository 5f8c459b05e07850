import { countRemainingStops } from '../domain/journeys/guidance';
import type { JourneyStatus } from '../domain/journeys/journeyStatus';
import type { JourneyStep } from '../domain/journeys/journeySteps';
import { getLegArrivalTime } from '../domain/journeys/leg';
import type { TransitLeg } from '../domain/types';
import { joinCaptionParts, lowercaseFirstLetter } from './formatText';
import { formatDuration } from './formatTime';
import {
  formatLineDestination,
  formatLineName,
  formatPlatform,
  type PlatformFields,
} from './formatTransit';
import { i18n } from './i18n';
import { formatTimeUntil, getArrivalPlatformFields } from './formatJourney';
import { createStatusTag } from './formatJourneyStatus';

export interface GuidanceText {
  title: string;
  caption: string;
}

function appendPlatform(text: string, fields: PlatformFields): string {
  const platform = formatPlatform(fields);
  return joinCaptionParts([text, platform && lowercaseFirstLetter(platform)]);
}

function describeAlighting(leg: TransitLeg, now: number): GuidanceText {
  const stopCount = countRemainingStops(leg, now);
  const name = appendPlatform(leg.toName, getArrivalPlatformFields(leg));
  if (stopCount > 1) {
    return {
      title: i18n.t('guidance.alightAfterStops', { stopCount }),
      caption: name,
    };
  }
  const countdown = formatTimeUntil(getLegArrivalTime(leg), now);
  return {
    title: i18n.t('guidance.alight', { countdown }),
    caption: i18n.t('guidance.nextStop', { name }),
  };
}

export function describeStep(
  { kind, leg, time }: JourneyStep,
  now: number,
): GuidanceText {
  const countdown = formatTimeUntil(time, now);
  switch (kind) {
    case 'depart':
    case 'arrive':
      return {
        title: i18n.t(`guidance.${kind}`, { countdown }),
        caption: i18n.t('guidance.walkTo', { name: leg.toName }),
      };
    case 'board':
      return {
        title: appendPlatform(i18n.t('guidance.board', { countdown }), leg),
        caption: [
          formatLineDestination(leg, leg.direction),
          i18n.t('guidance.from', { name: leg.fromName }),
        ].join('\n'),
      };
    case 'staySeated':
      return {
        title: i18n.t('transit.staySeated'),
        caption: i18n.t('guidance.continuesAs', {
          name: leg.fromName,
          line: formatLineDestination(leg, leg.direction),
        }),
      };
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
