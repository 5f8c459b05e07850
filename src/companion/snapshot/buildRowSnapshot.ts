import type { BoardRow } from '../../domain/boards/board';
import { hasPlatformChanged } from '../../domain/places/stop';
import { getDisplayedTime } from '../../domain/time/time';
import type { BoardDirection } from '../../domain/types';
import { formatClockTime } from '../../i18n/formatTime';
import {
  formatDelay,
  formatPlatform,
  formatSpokenBoardRow,
} from '../../i18n/formatTransit';
import { i18n } from '../../i18n/i18n';
import { getContrastingTextColor, getLineColor } from '../../theme/lineColors';
import type { RowSnapshot } from '../types';
import { convertToEpochSeconds, formatDayPrefix } from './payloadTime';

interface RowContext {
  direction: BoardDirection;
  expiryTime: number;
  now: number;
}

function formatStatus({ departure, isReplacement }: BoardRow): string | null {
  if (departure.cancelled) {
    return i18n.t('transit.cancelled');
  }
  if (isReplacement) {
    return i18n.t('transit.replacementTrain');
  }
  return departure.realtime ? null : i18n.t('transit.scheduleOnly');
}

export function buildRowSnapshot(
  row: BoardRow,
  { direction, expiryTime, now }: RowContext,
): RowSnapshot {
  const { departure } = row;
  const { destination, platform, plannedPlatform, cancelled } = departure;
  const badgeColor = getLineColor(departure);
  const time = getDisplayedTime(departure.plannedTime, departure.expectedTime);
  const dayPrefix = formatDayPrefix(time, now);
  const clockText = formatClockTime(time);
  const spokenTime = dayPrefix + i18n.t('time.spokenAt', { time: clockText });
  return {
    expiryEpochSeconds: convertToEpochSeconds(expiryTime),
    mode: departure.mode,
    line: departure.line,
    badgeColor,
    badgeTextColor: getContrastingTextColor(badgeColor),
    destination:
      direction === 'arrivals'
        ? i18n.t('transit.origin', { origin: destination })
        : destination,
    timeText: dayPrefix + clockText,
    delayText: cancelled ? null : formatDelay(departure.delayMin),
    platformText: formatPlatform(departure),
    hasPlatformChanged: hasPlatformChanged(platform, plannedPlatform),
    statusText: formatStatus(row),
    isCancelled: cancelled,
    spokenLabel: formatSpokenBoardRow(row, direction, spokenTime),
  };
}
