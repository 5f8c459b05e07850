import {
  findBlockingStatus,
  findCaughtLegIndex,
  isLegContinued,
} from '../journeys/journeyStatus';
import {
  getLegArrivalTime,
  getLegDepartureTime,
  isStreetLeg,
  isTransitLeg,
} from '../journeys/leg';
import { getExpiryTime, MINUTE_MS } from '../time/time';
import { getStopDepartureTime } from '../trips/trip';
import type { Journey, Leg, StreetLeg, TransitLeg } from '../types';

const MIN_ALERT_LEAD_TIME_MS = MINUTE_MS;
const MAX_ALERT_LEAD_TIME_MS = 3 * MINUTE_MS;

type JourneyEvent = {
  legIndex: number;
  /** The expected time of the event. */
  time: number;
} & (
  | { kind: 'depart' | 'arrive'; leg: StreetLeg; nextMode?: Leg['mode'] }
  | { kind: 'board' | 'staySeated' | 'alight'; leg: TransitLeg }
);

/** An event, with the interval during which it is the traveller's next step. */
export type JourneyStep = JourneyEvent & { startTime: number; endTime: number };

function listJourneyEvents(legs: Leg[]): JourneyEvent[] {
  const events = legs.flatMap((leg, legIndex): (JourneyEvent | false)[] => {
    const start = { legIndex, time: getLegDepartureTime(leg) };
    const end = { legIndex, time: getLegArrivalTime(leg) };
    return isStreetLeg(leg)
      ? [
          legIndex === 0 && {
            ...start,
            kind: 'depart',
            leg,
            nextMode: legs.at(1)?.mode,
          },
          legIndex === legs.length - 1 && { ...end, kind: 'arrive', leg },
        ]
      : [
          { ...start, kind: leg.isStaySeated ? 'staySeated' : 'board', leg },
          !isLegContinued(legs, legIndex) && { ...end, kind: 'alight', leg },
        ];
  });
  return events.filter(event => event !== false);
}

/** A confirmed boarding ends every step up to it, whatever their expected times. */
function getEventEndTime(
  { kind, legIndex, time }: JourneyEvent,
  legs: Leg[],
  caughtLegIndex: number,
): number {
  const caughtLeg = legs[caughtLegIndex];
  const isBeforeBoarding =
    legIndex < caughtLegIndex ||
    (legIndex === caughtLegIndex && kind === 'board');
  return isBeforeBoarding && isTransitLeg(caughtLeg) && caughtLeg.caughtAt
    ? Math.min(getExpiryTime(time), Date.parse(caughtLeg.caughtAt))
    : getExpiryTime(time);
}

/**
 * Returns the steps that the phone and the watch show. Their intervals are
 * consecutive, and the first interval starts at 0.
 */
export function buildJourneySteps({ legs }: Journey): JourneyStep[] {
  const caughtLegIndex = findCaughtLegIndex(legs);
  const steps: JourneyStep[] = [];
  for (const event of listJourneyEvents(legs)) {
    const startTime = steps.at(-1)?.endTime ?? 0;
    const endTime = Math.max(
      startTime,
      getEventEndTime(event, legs, caughtLegIndex),
    );
    steps.push({ ...event, startTime, endTime });
  }
  return steps;
}

/** Returns null once the journey has ended. */
export function findNextStep(
  journey: Journey,
  now: number,
): JourneyStep | null {
  return buildJourneySteps(journey).find(step => now < step.endTime) ?? null;
}

/** A step at or after a blocked leg does not take place. */
export function isStepReachable({ legs }: Journey, step: JourneyStep): boolean {
  return step.legIndex < (findBlockingStatus(legs)?.legIndex ?? legs.length);
}

/**
 * Returns when to warn before getting off: as the vehicle leaves the previous stop,
 * within the lead times. Null for other steps, and for a stop that cannot be reached.
 */
export function getAlightingAlertTime(
  journey: Journey,
  step: JourneyStep,
): number | null {
  if (step.kind !== 'alight' || !isStepReachable(journey, step)) {
    return null;
  }
  const stop = step.leg.stops.filter(({ cancelled }) => !cancelled).at(-1);
  const previousStopTime = stop ? getStopDepartureTime(stop) : step.startTime;
  return Math.max(
    step.startTime,
    step.time - MAX_ALERT_LEAD_TIME_MS,
    Math.min(previousStopTime, step.time - MIN_ALERT_LEAD_TIME_MS),
  );
}
