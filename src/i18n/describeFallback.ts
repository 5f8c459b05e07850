import type { JourneyStep } from '../domain/guidance/journeySteps';
import {
  getLegArrivalTime,
  getLegDepartureTime,
  isTransitLeg,
} from '../domain/journeys/leg';
import { getFallback } from '../domain/recovery/fallbacks';
import type { Fallback, Journey, TransitLeg } from '../domain/types';
import { joinCaptionParts } from './formatText';
import { formatClockTime } from './formatTime';
import { formatLineName } from './formatTransit';
import { i18n } from './i18n';

/**
 * Returns the parts of "Gemist? 10:26 · aankomst 11:05" for the vehicle `missedLeg`.
 * `difference` names the line and the stop of the connection when they are other ones.
 */
export function describeFallbackConnection(
  { legs }: Fallback,
  missedLeg: TransitLeg,
): {
  question: string;
  departure: string;
  difference: string;
  arrival: string;
} {
  const lastLeg = legs[legs.length - 1];
  const leg = legs.find(isTransitLeg);
  const differences = leg && [
    formatLineName(leg) !== formatLineName(missedLeg) && formatLineName(leg),
    leg.fromName !== missedLeg.fromName &&
      i18n.t('guidance.from', { name: leg.fromName }),
  ];
  return {
    question: i18n.t('guidance.fallback.question'),
    departure: leg
      ? formatClockTime(getLegDepartureTime(leg))
      : i18n.t('guidance.fallback.walk'),
    difference: differences?.filter(Boolean).join(' ') ?? '',
    arrival: i18n.t('guidance.arrival', {
      time: formatClockTime(getLegArrivalTime(lastLeg)),
    }),
  };
}

/** "Gemist? 10:26 · aankomst 11:05" or "Laatste verbinding"; null for a step without a fallback. */
export function formatStepFallback(
  journey: Journey,
  step: JourneyStep,
): string | null {
  const fallback = getFallback(journey, step.legIndex);
  if (step.kind !== 'board' || fallback === null) {
    return null;
  }
  if (fallback.isLastConnection) {
    return i18n.t('guidance.fallback.lastConnection');
  }
  const { question, departure, difference, arrival } =
    describeFallbackConnection(fallback, step.leg);
  return joinCaptionParts([`${question} ${departure}`, difference, arrival]);
}
