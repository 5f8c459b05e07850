import { getDepartureTime, type BoardRow } from '../../domain/boards/board';
import { getMainCallNames } from '../../domain/boards/laterCalls';
import { getExpiryTime } from '../../domain/time/time';
import type { BoardDirection, Departure } from '../../domain/types';
import { joinCaptionParts, joinSpokenParts } from '../../i18n/formatText';
import {
  formatClockTime,
  formatCountdown,
  formatDistantDay,
  formatSpokenCountdown,
  getCountdownMinutes,
} from '../../i18n/formatTime';
import {
  abbreviateStopName,
  formatCancellation,
  formatConditions,
  formatDelay,
  formatSpokenBoardRow,
  type ConditionText,
} from '../../i18n/formatTransit';
import { i18n } from '../../i18n/i18n';

interface CountdownTexts {
  /** "Nu", "6" or "11:20". */
  countdownText: string;
  /** "min" behind a number of minutes. */
  countdownUnit: string | null;
  /** "morgen" under a clock time, as formatDistantDay gives it. */
  countdownDay: string | null;
}

/**
 * Everything that a departure row draws. All fields are primitives, so a
 * memoized row renders again only when its text changes.
 */
export interface DepartureRowModel
  extends
    CountdownTexts,
    Pick<
      Departure,
      | 'tripId'
      | 'stopId'
      | 'plannedTime'
      | 'mode'
      | 'line'
      | 'lineColor'
      | 'platform'
      | 'plannedPlatform'
      | 'cancelled'
    > {
  title: string;
  plannedTimeText: string;
  delayText: string | null;
  /** Null when it equals the planned time. */
  expectedTimeText: string | null;
  /** "6 min", or "morgen" for a later day: what a clock time does not say. */
  relativeTimeText: string | null;
  /** "Rijdt niet" or "Stopt hier niet". */
  cancellationText: string | null;
  /** The texts of formatConditions, by severity. */
  dangerText: string | null;
  warningText: string | null;
  /** "via Amsterdam C., Alkmaar" */
  viaText: string | null;
  hasNotice: boolean;
  /** True for a vehicle that is cancelled or has left. */
  isMuted: boolean;
  isReplacement: boolean;
  isScheduleOnly: boolean;
  isLive: boolean;
  accessibilityLabel: string;
}

interface DepartureRowContext {
  now: number;
  direction: BoardDirection;
  /** True when the response that holds the row has status "fresh". */
  isFresh: boolean;
}

function getCountdownTexts(time: number, now: number): CountdownTexts {
  const minutes = getCountdownMinutes(time, now);
  if (minutes === null) {
    return {
      countdownText: formatClockTime(time),
      countdownUnit: null,
      countdownDay: formatDistantDay(time, now),
    };
  }
  return minutes === 0
    ? {
        countdownText: i18n.t('time.now'),
        countdownUnit: null,
        countdownDay: null,
      }
    : {
        countdownText: String(minutes),
        countdownUnit: i18n.t('time.minuteUnit'),
        countdownDay: null,
      };
}

function formatRelativeTime(departure: Departure, now: number): string | null {
  const time = getDepartureTime(departure);
  return departure.cancelled || getCountdownMinutes(time, now) === null
    ? formatDistantDay(time, now)
    : formatCountdown(time, now);
}

function formatConditionText(
  departure: Departure,
  severity: ConditionText['severity'],
): string | null {
  const texts = formatConditions(departure).map(
    condition => condition.severity === severity && condition.text,
  );
  return joinCaptionParts(texts) || null;
}

function formatCalls(names: string[]): string | null {
  return names.length === 0
    ? null
    : i18n.t('board.row.via', { stopNames: names.join(', ') });
}

export function createDepartureRowModel(
  row: BoardRow,
  { now, direction, isFresh }: DepartureRowContext,
): DepartureRowModel {
  const { departure, isReplacement } = row;
  const { cancelled, destination, realtime } = departure;
  const time = getDepartureTime(departure);
  const delayMinutes = cancelled ? 0 : departure.delayMin;
  const callNames =
    departure.mode === 'train' && !cancelled ? getMainCallNames(departure) : [];
  const hasNotice = departure.noticeTitles.length > 0;
  const isExpired = !cancelled && getExpiryTime(time) <= now;
  const expiredText = isExpired && i18n.t(`board.row.expired.${direction}`);

  return {
    tripId: departure.tripId,
    stopId: departure.stopId,
    plannedTime: departure.plannedTime,
    mode: departure.mode,
    line: departure.line,
    lineColor: departure.lineColor,
    platform: cancelled ? null : departure.platform,
    plannedPlatform: departure.plannedPlatform,
    cancelled,
    title:
      direction === 'arrivals'
        ? i18n.t('transit.origin', { origin: destination })
        : destination,
    plannedTimeText: formatClockTime(Date.parse(departure.plannedTime)),
    delayText: formatDelay(delayMinutes),
    expectedTimeText: delayMinutes === 0 ? null : formatClockTime(time),
    relativeTimeText: formatRelativeTime(departure, now),
    cancellationText: formatCancellation(departure),
    dangerText: formatConditionText(departure, 'danger'),
    warningText: formatConditionText(departure, 'warning'),
    viaText: formatCalls(callNames.map(abbreviateStopName)),
    hasNotice,
    isMuted: cancelled || isExpired,
    isReplacement,
    isScheduleOnly: !realtime && !cancelled,
    isLive: realtime && isFresh && !cancelled && !isExpired,
    accessibilityLabel: joinSpokenParts([
      formatSpokenBoardRow(row, direction, formatSpokenCountdown(time, now)),
      formatCalls(callNames),
      hasNotice && i18n.t('board.row.spokenNotice'),
    ]),
    ...getCountdownTexts(time, now),
    ...(expiredText && {
      countdownText: expiredText,
      relativeTimeText: expiredText,
    }),
  };
}
