import { calculateJourneyMinutes } from '../../domain/journeys/journey';
import {
  isBlockingStatus,
  listJourneyStatuses,
} from '../../domain/journeys/journeyStatus';
import { isTransitLeg } from '../../domain/journeys/leg';
import {
  calculateDelayMinutes,
  getDisplayedTime,
} from '../../domain/time/time';
import type { Journey, Leg } from '../../domain/types';
import { joinCaptionParts } from '../../i18n/formatText';
import {
  formatClockTime,
  formatDate,
  formatDuration,
} from '../../i18n/formatTime';
import { formatDelay, formatPlatform } from '../../i18n/formatTransit';
import { i18n } from '../../i18n/i18n';
import {
  formatEndName,
  formatJourneyTransfers,
  getArrivalPlatformFields,
} from '../../i18n/formatJourney';
import { createStatusTag } from '../../i18n/formatJourneyStatus';
import { formatLineDirection, formatWalkDuration } from './formatLeg';

function formatTime(plannedTime: string, expectedTime: string | null): string {
  const time = formatClockTime(getDisplayedTime(plannedTime, expectedTime));
  const delay = formatDelay(calculateDelayMinutes(plannedTime, expectedTime));
  return delay ? `${time} ${delay}` : time;
}

function formatLegLines(leg: Leg): string[] {
  if (!isTransitLeg(leg)) {
    const walk = formatWalkDuration(leg);
    return [i18n.t('journeyDetail.shareText.walk', { walk, name: leg.toName })];
  }
  return [
    [
      formatLineDirection(leg),
      leg.isStaySeated && i18n.t('transit.staySeated'),
    ],
    [
      `${formatTime(leg.depPlanned, leg.depExpected)} ${leg.fromName}`,
      formatPlatform(leg),
    ],
    [
      `${formatTime(leg.arrPlanned, leg.arrExpected)} ${leg.toName}`,
      formatPlatform(getArrivalPlatformFields(leg)),
    ],
  ].map(joinCaptionParts);
}

/** The text names the date, since the recipient can read it on another day. */
export function formatShareText(journey: Journey): string {
  const { departure, arrival, legs } = journey;
  const departureText = formatTime(departure, legs[0].depExpected);
  const arrivalText = formatTime(arrival, legs[legs.length - 1].arrExpected);
  const summaryLines = [
    i18n.t('journeyDetail.shareText.heading', {
      from: formatEndName(journey, 'from', []),
      to: formatEndName(journey, 'to', []),
    }),
    joinCaptionParts([
      formatDate(Date.parse(departure)),
      `${departureText} – ${arrivalText}`,
      formatDuration(calculateJourneyMinutes(journey)),
      formatJourneyTransfers(journey),
    ]),
    ...listJourneyStatuses(legs)
      .filter(isBlockingStatus)
      .map(status => createStatusTag(status).label),
  ];
  return [summaryLines, ...legs.map(formatLegLines)]
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
