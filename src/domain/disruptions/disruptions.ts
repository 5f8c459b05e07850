import type { Disruption } from '../types';

export type DisruptionPhase = 'current' | 'planned' | 'ended';

/** The `end` of a disruption is an estimate, so only works end by the clock. */
export function getDisruptionPhase(
  { type, start, end }: Disruption,
  now: number,
): DisruptionPhase {
  if (start !== null && Date.parse(start) > now) {
    return 'planned';
  }
  const hasEnded = type === 'works' && end !== null && Date.parse(end) <= now;
  return hasEnded ? 'ended' : 'current';
}

/** Returns the entries that the list heading, Widget C and the glance count. */
export function getCountedDisruptions(
  disruptions: Disruption[],
  now: number,
): Disruption[] {
  return disruptions.filter(
    disruption =>
      disruption.type === 'disruption' &&
      !disruption.isAnnouncement &&
      getDisruptionPhase(disruption, now) === 'current',
  );
}
