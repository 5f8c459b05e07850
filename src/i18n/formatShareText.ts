import {
  calculateJourneyMinutes,
  getJourneyArrivalTime,
} from '../domain/journeys/journey';
import {
  isBlockingStatus,
  isCancellationStatus,
  listJourneyStatuses,
  type JourneyStatus,
} from '../domain/journeys/journeyStatus';
import { isStreetLeg } from '../domain/journeys/leg';
import type { Journey, StreetLeg, TransitLeg } from '../domain/types';
import {
  formatEndName,
  formatJourneyTransfers,
  formatTimeAndDelay,
  getArrivalPlatformFields,
  getPeriodTimes,
} from './formatJourney';
import {
  formatLegEndName,
  formatLineDirection,
  formatStreetLegParts,
} from './formatLeg';
import { joinCaptionParts } from './formatText';
import {
  formatDate,
  formatDuration,
  formatSpokenClockTime,
} from './formatTime';
import { formatConditions, formatPlatform } from './formatTransit';
import { i18n } from './i18n';

/** "10:00 +4" */
function formatTime(plannedTime: string, expectedTime: string | null): string {
  const { timeText, delayText } = formatTimeAndDelay(plannedTime, expectedTime);
  return delayText ? `${timeText} ${delayText}` : timeText;
}

/** The reader knows neither the sender's position nor the sender's places. */
function formatSharedEndName(journey: Journey, end: 'from' | 'to'): string {
  const { legs } = journey;
  const name = formatEndName(journey, end, []);
  return name === i18n.t('common.currentLocation')
    ? formatLegEndName(legs[end === 'from' ? 0 : legs.length - 1], end)
    : name;
}

function formatStreetLeg(leg: StreetLeg): string {
  const [duration, ...details] = formatStreetLegParts(leg);
  const name = formatLegEndName(leg, 'to');
  return joinCaptionParts([
    i18n.t('journeyDetail.shareText.streetLeg', { duration, name }),
    ...details,
  ]);
}

function formatTransitLeg(leg: TransitLeg, statuses: JourneyStatus[]): string {
  const hasStatus = (kind: JourneyStatus['kind']): boolean =>
    statuses.some(status => status.leg === leg && status.kind === kind);
  const lines = [
    [
      formatLineDirection(leg),
      leg.cancelled && i18n.t('transit.cancelled'),
      hasStatus('missedTransfer') && i18n.t('guidance.status.missedTransfer'),
      leg.isStaySeated && i18n.t('transit.staySeated'),
      ...formatConditions(leg).map(({ text }) => text),
    ],
    [
      `${formatTime(leg.depPlanned, leg.depExpected)} ${leg.fromName}`,
      hasStatus('boardingSkipped')
        ? i18n.t('transit.skipped')
        : formatPlatform(leg),
    ],
    [
      `${formatTime(leg.arrPlanned, leg.arrExpected)} ${leg.toName}`,
      hasStatus('alightingSkipped')
        ? i18n.t('transit.skipped')
        : formatPlatform(getArrivalPlatformFields(leg)),
    ],
  ];
  return lines.map(joinCaptionParts).join('\n');
}

/** The text names the date, since the recipient can read it on another day. */
export function formatShareText(journey: Journey): string {
  const { departure, legs } = journey;
  const period = getPeriodTimes(journey);
  const statuses = listJourneyStatuses(legs).filter(isBlockingStatus);
  const summaryLines = [
    i18n.t('journeyDetail.shareText.heading', {
      from: formatSharedEndName(journey, 'from'),
      to: formatSharedEndName(journey, 'to'),
    }),
    joinCaptionParts([
      formatDate(Date.parse(departure)),
      `${formatTime(...period.departure)} – ${formatTime(...period.arrival)}`,
      formatDuration(calculateJourneyMinutes(journey)),
      formatJourneyTransfers(journey),
    ]),
    statuses.some(isCancellationStatus) &&
      i18n.t('guidance.status.journeyCancelled'),
  ];
  return [
    summaryLines.filter(Boolean).join('\n'),
    ...legs.map(leg =>
      isStreetLeg(leg) ? formatStreetLeg(leg) : formatTransitLeg(leg, statuses),
    ),
  ].join('\n\n');
}

/** "Ik kom om 10:51 aan bij Domplein 9, Utrecht." */
export function formatArrivalText(journey: Journey, now: number): string {
  return i18n.t('journeyDetail.shareText.arrival', {
    time: formatSpokenClockTime(getJourneyArrivalTime(journey), now),
    name: formatSharedEndName(journey, 'to'),
  });
}
