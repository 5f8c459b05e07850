import {
  isBlockingStatus,
  isCancellationStatus,
  type JourneyStatus,
} from '../../domain/journeys/journeyStatus';
import type { JourneyStep } from '../../domain/journeys/journeySteps';
import { formatDuration } from '../../i18n/formatTime';
import { i18n } from '../../i18n/i18n';

/** The statuses of its leg that each kind of step shows, most serious first. */
const STATUS_KINDS_BY_STEP_KIND: Record<
  JourneyStep['kind'],
  JourneyStatus['kind'][]
> = {
  depart: [],
  board: ['cancelled', 'boardingSkipped', 'missedTransfer', 'tightTransfer'],
  staySeated: ['cancelled'],
  alight: ['cancelled', 'alightingSkipped'],
  arrive: [],
};

function formatStatus(status: JourneyStatus): string | null {
  switch (status.kind) {
    case 'cancelled':
      return i18n.t('transit.cancelled');
    case 'boardingSkipped':
      return i18n.t('transit.skippedStop', { stopName: status.leg.fromName });
    case 'alightingSkipped':
      return i18n.t('transit.skippedStop', { stopName: status.leg.toName });
    case 'missedTransfer':
      return i18n.t('guidance.status.missedTransfer');
    case 'tightTransfer':
      return i18n.t('guidance.status.tightTransfer', {
        duration: formatDuration(status.transfer.spareMinutes),
      });
    case 'platformChange':
      return null;
  }
}

export function formatStepWarning(
  step: JourneyStep,
  statuses: JourneyStatus[],
): string | null {
  const legStatuses = statuses.filter(({ leg }) => leg === step.leg);
  const status = STATUS_KINDS_BY_STEP_KIND[step.kind]
    .flatMap(statusKind =>
      legStatuses.filter(({ kind }) => kind === statusKind),
    )
    .at(0);
  return status ? formatStatus(status) : null;
}

export function formatJourneyWarning(statuses: JourneyStatus[]): string | null {
  if (statuses.some(isCancellationStatus)) {
    return i18n.t('guidance.status.journeyCancelled');
  }
  return statuses.some(isBlockingStatus)
    ? i18n.t('guidance.status.missedTransfer')
    : null;
}
