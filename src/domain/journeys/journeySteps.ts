import {
  getLegArrivalTime,
  getLegDepartureTime,
  isStreetLeg,
  isTransitLeg,
} from './leg';
import { getExpiryTime } from '../time/time';
import type { Journey, Leg, TransitLeg, StreetLeg } from '../types';

type JourneyEvent = {
  /** The expected time of the event. */
  time: number;
} & (
  | { kind: 'depart' | 'arrive'; leg: StreetLeg }
  | { kind: 'board' | 'staySeated' | 'alight'; leg: TransitLeg }
);

/** An event, with the interval during which it is the traveller's next step. */
export type JourneyStep = JourneyEvent & { startTime: number; endTime: number };

function getTransitEvents(legs: Leg[]): JourneyEvent[] {
  const transitLegs = legs.filter(isTransitLeg);
  return transitLegs.flatMap((leg, index): JourneyEvent[] => {
    const startEvent: JourneyEvent = {
      kind: leg.isStaySeated ? 'staySeated' : 'board',
      leg,
      time: getLegDepartureTime(leg),
    };
    return transitLegs[index + 1]?.isStaySeated
      ? [startEvent]
      : [startEvent, { kind: 'alight', leg, time: getLegArrivalTime(leg) }];
  });
}

function getJourneyEvents({ legs }: Journey): JourneyEvent[] {
  const events = getTransitEvents(legs);
  const firstLeg = legs[0];
  const lastLeg = legs[legs.length - 1];
  if (isStreetLeg(firstLeg)) {
    const time = getLegDepartureTime(firstLeg);
    events.unshift({ kind: 'depart', leg: firstLeg, time });
  }
  if (isStreetLeg(lastLeg)) {
    const time = getLegArrivalTime(lastLeg);
    events.push({ kind: 'arrive', leg: lastLeg, time });
  }
  return events;
}

/**
 * Returns the steps that the phone and the watch show. Their intervals are
 * consecutive, and the first interval starts at 0.
 */
export function buildJourneySteps(journey: Journey): JourneyStep[] {
  const steps: JourneyStep[] = [];
  for (const event of getJourneyEvents(journey)) {
    const startTime = steps.at(-1)?.endTime ?? 0;
    const endTime = Math.max(startTime, getExpiryTime(event.time));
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
