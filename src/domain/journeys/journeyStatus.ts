import { getLegDepartureTime, isTransitLeg } from './leg';
import { hasPlatformChanged } from '../places/stop';
import { getExpiryTime } from '../time/time';
import { getTransfer, type Transfer } from './transfers';
import type { Leg, TransitLeg } from '../types';

type Deviation =
  | {
      kind:
        'cancelled' | 'boardingSkipped' | 'alightingSkipped' | 'platformChange';
    }
  | { kind: 'missedTransfer' | 'tightTransfer'; transfer: Transfer };

/** A deviation that concerns one leg or the transfer onto it. */
export type JourneyStatus = Deviation & { leg: TransitLeg; legIndex: number };

type StatusKind = JourneyStatus['kind'];

const CANCELLATION_KINDS: StatusKind[] = [
  'cancelled',
  'boardingSkipped',
  'alightingSkipped',
];
const BLOCKING_KINDS: StatusKind[] = [...CANCELLATION_KINDS, 'missedTransfer'];
const KINDS_BY_SEVERITY: StatusKind[] = [
  ...BLOCKING_KINDS,
  'tightTransfer',
  'platformChange',
];

/** With a blocking status, the journey cannot be completed as planned. */
export function isBlockingStatus(status: JourneyStatus | null): boolean {
  return status !== null && BLOCKING_KINDS.includes(status.kind);
}

/** A cancellation is certain, whereas a missed transfer is a prediction. */
export function isCancellationStatus(status: JourneyStatus | null): boolean {
  return status !== null && CANCELLATION_KINDS.includes(status.kind);
}

/** Reports whether the traveller stays seated at the end of `legs[legIndex]`. */
export function isLegContinued(legs: Leg[], legIndex: number): boolean {
  return legs.slice(legIndex + 1).find(isTransitLeg)?.isStaySeated ?? false;
}

/** Returns every status, in the order in which the traveller meets them. */
export function listJourneyStatuses(legs: Leg[]): JourneyStatus[] {
  return legs.flatMap((leg, legIndex) => {
    if (!isTransitLeg(leg)) {
      return [];
    }
    const transfer = getTransfer(legs, legIndex);
    const isBoardingSkipped = leg.isFromSkipped && !leg.isStaySeated;
    const isAlightingSkipped =
      leg.isToSkipped && !isLegContinued(legs, legIndex);
    const isPlatformChanged = hasPlatformChanged(
      leg.platform,
      leg.plannedPlatform,
    );
    const deviations: (Deviation | false)[] = [
      transfer?.risk === 'missed' && { kind: 'missedTransfer', transfer },
      transfer?.risk === 'tight' && { kind: 'tightTransfer', transfer },
      isPlatformChanged && { kind: 'platformChange' },
      leg.cancelled && { kind: 'cancelled' },
      isBoardingSkipped && { kind: 'boardingSkipped' },
      isAlightingSkipped && { kind: 'alightingSkipped' },
    ];
    return deviations
      .filter(deviation => deviation !== false)
      .map(deviation => ({ ...deviation, leg, legIndex }));
  });
}

/** Returns the most serious status. A non-blocking one ends when its leg departs. */
export function getJourneyStatus(
  legs: Leg[],
  now: number,
): JourneyStatus | null {
  const statuses = listJourneyStatuses(legs)
    .filter(
      status =>
        isBlockingStatus(status) ||
        now < getExpiryTime(getLegDepartureTime(status.leg)),
    )
    .sort(
      (first, second) =>
        KINDS_BY_SEVERITY.indexOf(first.kind) -
        KINDS_BY_SEVERITY.indexOf(second.kind),
    );
  return statuses.at(0) ?? null;
}

export function isJourneyFeasible(legs: Leg[]): boolean {
  return !listJourneyStatuses(legs).some(isBlockingStatus);
}
