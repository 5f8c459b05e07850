import { getDepartureTime, type BoardRow } from '../../domain/boards/board';
import type { BoardDirection, Departure } from '../../domain/types';
import {
  formatClockTime,
  formatDistantDay,
  formatSpokenCountdown,
  getCountdownMinutes,
} from '../../i18n/formatTime';
import { formatDelay, formatSpokenBoardRow } from '../../i18n/formatTransit';
import { i18n } from '../../i18n/i18n';

interface CountdownTexts {
  /** "Nu", "6" or "11:20". */
  countdownText: string;
  /** "min" behind a number of minutes. */
  countdownUnit: string | null;
  /** "morgen" for a clock time after the coming night. */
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
  isReplacement: boolean;
  isScheduleOnly: boolean;
  isLive: boolean;
  accessibilityLabel: string;
}

export interface DepartureRowContext {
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

export function createDepartureRowModel(
  row: BoardRow,
  { now, direction, isFresh }: DepartureRowContext,
): DepartureRowModel {
  const { departure, isReplacement } = row;
  const { cancelled, destination, realtime } = departure;
  const time = getDepartureTime(departure);
  const delayMinutes = cancelled ? 0 : departure.delayMin;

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
    isReplacement,
    isScheduleOnly: !realtime && !cancelled,
    isLive: realtime && isFresh,
    accessibilityLabel: formatSpokenBoardRow(
      row,
      direction,
      formatSpokenCountdown(time, now),
    ),
    ...getCountdownTexts(time, now),
  };
}
