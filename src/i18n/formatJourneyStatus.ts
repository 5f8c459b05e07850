import type { JourneyStatus } from '../domain/journeys/journeyStatus';
import type { Transfer } from '../domain/journeys/transfers';
import { formatDuration } from './formatTime';
import { formatLineName, formatPlatform } from './formatTransit';
import { i18n } from './i18n';

export interface StatusTag {
  label: string;
  severity: 'success' | 'warning' | 'danger';
}

export function createTransferTag({ risk, spareMinutes }: Transfer): StatusTag {
  const duration = formatDuration(spareMinutes);
  switch (risk) {
    case 'safe':
      return {
        label: i18n.t('guidance.status.spareTime', { duration }),
        severity: 'success',
      };
    case 'tight':
      return {
        label: i18n.t('guidance.status.tightTransfer', { duration }),
        severity: 'warning',
      };
    case 'missed':
      return {
        label: i18n.t('guidance.status.missedTransfer'),
        severity: 'danger',
      };
  }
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
      return createTag(formatPlatform(leg) ?? '');
  }
}
