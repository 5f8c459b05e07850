import type { BoardRow } from '../../domain/boards/board';
import { getDisplayedTime } from '../../domain/time/time';
import type { BoardDirection, Departure } from '../../domain/types';
import { formatClockTime } from '../../i18n/formatTime';
import {
  formatCancellation,
  formatConditions,
  formatDelay,
  formatSpokenBoardRow,
} from '../../i18n/formatTransit';
import { i18n } from '../../i18n/i18n';
import type { RowNote, RowSnapshot } from '../types';
import { buildBadge, buildPlatform } from './buildVehicleParts';
import { convertToEpochSeconds, formatDayPrefix } from './payloadTime';

interface RowContext {
  direction: BoardDirection;
  expiryTime: number;
  now: number;
}

function buildStatus(
  departure: Departure,
): Pick<RowSnapshot, 'status' | 'statusText'> {
  if (departure.cancelled) {
    return { status: 'cancelled', statusText: formatCancellation(departure) };
  }
  return departure.realtime
    ? { status: 'live', statusText: null }
    : { status: 'scheduled', statusText: i18n.t('transit.scheduleOnly') };
}

function formatCompactNote(departure: Departure): string {
  if (departure.plannedDestination !== null) {
    return i18n.t('companion.notes.shortened');
  }
  return departure.isReservationRequired
    ? i18n.t('companion.notes.reservation')
    : i18n.t('companion.notes.replacement');
}

function buildNote({ departure, isReplacement }: BoardRow): RowNote | null {
  const texts = formatConditions(departure).map(({ text }) => text);
  if (isReplacement) {
    texts.push(i18n.t('transit.replacementTrain'));
  }
  return texts.length > 0
    ? { text: texts.join(' · '), compactText: formatCompactNote(departure) }
    : null;
}

export function buildRowSnapshot(
  row: BoardRow,
  { direction, expiryTime, now }: RowContext,
): RowSnapshot {
  const { departure } = row;
  const { destination, cancelled } = departure;
  const time = getDisplayedTime(departure.plannedTime, departure.expectedTime);
  const dayPrefix = formatDayPrefix(time, now);
  const clockText = formatClockTime(time);
  const spokenTime = dayPrefix + i18n.t('time.spokenAt', { time: clockText });
  return {
    expiryEpochSeconds: convertToEpochSeconds(expiryTime),
    badge: buildBadge(departure),
    destination:
      direction === 'arrivals'
        ? i18n.t('transit.origin', { origin: destination })
        : destination,
    timeText: dayPrefix + clockText,
    delayText: cancelled ? null : formatDelay(departure.delayMin),
    platform: cancelled ? null : buildPlatform(departure),
    ...buildStatus(departure),
    note: buildNote(row),
    spokenLabel: formatSpokenBoardRow(row, direction, spokenTime),
  };
}
