import type { JourneyStatus } from '../domain/journeys/journeyStatus';
import type { Transfer } from '../domain/journeys/transfers';
import type { Departure, TransitLeg } from '../domain/types';
import { formatDuration } from './formatTime';
import {
  formatConditions,
  formatDistance,
  formatInlinePlatform,
  formatLineName,
} from './formatTransit';
import { i18n } from './i18n';

export interface StatusTag {
  label: string;
  severity: 'warning' | 'danger';
}

/** Returns the warning for a transfer whose `risk` is not "safe". */
export function createTransferTag(transfer: Transfer): StatusTag {
  if (transfer.risk === 'missed') {
    return {
      label: i18n.t('guidance.status.missedTransfer'),
      severity: 'danger',
    };
  }
  const label =
    transfer.risk === 'fastWalk'
      ? i18n.t('guidance.status.fastWalk', {
          distance: formatDistance(transfer.walkMeters),
          duration: formatDuration(transfer.totalMinutes),
        })
      : i18n.t('guidance.status.tightTransfer', {
          duration: formatDuration(transfer.spareMinutes),
        });
  return { label, severity: 'warning' };
}

export function createStatusTag(status: JourneyStatus): StatusTag {
  const { leg } = status;
  const createTag = (label: string): StatusTag => ({
    label,
    severity: 'danger',
  });
  switch (status.kind) {
    case 'cancelled':
      return createTag(
        i18n.t('guidance.status.cancelled', { line: formatLineName(leg) }),
      );
    case 'boardingSkipped':
      return createTag(
        i18n.t('transit.skippedStop', { stopName: leg.fromName }),
      );
    case 'alightingSkipped':
      return createTag(i18n.t('transit.skippedStop', { stopName: leg.toName }));
    case 'missedTransfer':
    case 'tightTransfer':
      return createTransferTag(status.transfer);
    case 'platformChange':
      return createTag(
        i18n.t('guidance.status.platformChange', {
          line: formatLineName(leg),
          stopName: leg.fromName,
          platform: formatInlinePlatform(leg),
        }),
      );
  }
}

export function createConditionTags(
  vehicle: TransitLeg | Departure,
): StatusTag[] {
  return formatConditions(vehicle).map(({ text, severity }) => ({
    label: text,
    severity,
  }));
}
