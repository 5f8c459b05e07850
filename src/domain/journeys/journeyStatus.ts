import { getLegDepartureTime, isTransitLeg } from './leg';
import { hasPlatformChanged } from '../places/stop';
import { getExpiryTime } from '../time/time';
import { getTransfer, type Transfer } from './transfers';
import type { Leg, TransitLeg, WalkingSpeed } from '../types';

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

/** Returns the index of the last vehicle that the traveller has confirmed, or -1. */
export function findCaughtLegIndex(legs: Leg[]): number {
  return legs
    .map(leg => isTransitLeg(leg) && leg.caughtAt !== undefined)
    .lastIndexOf(true);
}

/** Returns every status, in the order in which the traveller meets them. */
export function listJourneyStatuses(
  legs: Leg[],
  walkingSpeed?: WalkingSpeed,
): JourneyStatus[] {
  const caughtLegIndex = findCaughtLegIndex(legs);
  return legs.flatMap((leg, legIndex) => {
    if (!isTransitLeg(leg) || legIndex < caughtLegIndex) {
      return [];
    }
    const transfer = getTransfer(legs, legIndex, walkingSpeed);
    const needsBoarding = !leg.isStaySeated && legIndex > caughtLegIndex;
    const isBoardingSkipped = needsBoarding && leg.isFromSkipped;
    const isAlightingSkipped =
      leg.isToSkipped && !isLegContinued(legs, legIndex);
    const isPlatformChanged =
      needsBoarding && hasPlatformChanged(leg.platform, leg.plannedPlatform);
    const deviations: (Deviation | false)[] = [
      transfer?.risk === 'missed' && { kind: 'missedTransfer', transfer },
      (transfer?.risk === 'tight' || transfer?.risk === 'fastWalk') && {
        kind: 'tightTransfer',
        transfer,
      },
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
  walkingSpeed?: WalkingSpeed,
): JourneyStatus | null {
  const statuses = listJourneyStatuses(legs, walkingSpeed)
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

/** Returns the first status whose kind is in BLOCKING_KINDS. */
export function findBlockingStatus(legs: Leg[]): JourneyStatus | null {
  return listJourneyStatuses(legs).find(isBlockingStatus) ?? null;
}

export function isJourneyFeasible(legs: Leg[]): boolean {
  return findBlockingStatus(legs) === null;
}
