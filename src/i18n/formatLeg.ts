import { calculateLegMinutes } from '../domain/journeys/leg';
import type { Transfer } from '../domain/journeys/transfers';
import type { Leg, StreetLeg, TransitLeg } from '../domain/types';
import { formatDuration } from './formatTime';
import { formatDistance, formatLineName } from './formatTransit';
import { i18n } from './i18n';

/** "Huidige locatie" means nothing at a later time or to another reader. */
export function formatLegEndName(leg: Leg, end: 'from' | 'to'): string {
  const name = leg[`${end}Name`];
  if (name !== i18n.t('common.currentLocation')) {
    return name;
  }
  return i18n.t(
    end === 'from' ? 'common.unnamedOrigin' : 'common.unnamedDestination',
  );
}

/** ["3 min lopen", "220 m"] or ["9 min fietsen", "5 min stallen", "2,4 km"] */
export function formatStreetLegParts(leg: StreetLeg): string[] {
  const { mode, walkMeters, parkingMinutes, to } = leg;
  const duration = formatDuration(
    Math.max(1, calculateLegMinutes(leg) - parkingMinutes),
  );
  const isCollected = leg.from.stopId !== null && to.stopId === null;
  return [
    i18n.t(`guidance.duration.${mode}`, { duration }),
    parkingMinutes > 0 &&
      i18n.t(isCollected ? 'guidance.collectBike' : 'guidance.parkBike', {
        duration: formatDuration(parkingMinutes),
      }),
    walkMeters !== null && formatDistance(walkMeters),
  ].filter(part => part !== false);
}

/** "8 min overstap, waarvan 4 lopen" */
export function formatTransfer({
  totalMinutes,
  walkMinutes,
}: Transfer): string {
  const duration = formatDuration(totalMinutes);
  return walkMinutes > 0
    ? i18n.t('guidance.transferWithWalk', { duration, walkMinutes })
    : i18n.t('guidance.transfer', { duration });
}

/** "richting Nijmegen" */
export function formatDirection({ direction }: TransitLeg): string {
  return i18n.t('journeyDetail.timeline.direction', { direction });
}

/** "Tram 2 richting Centraal Station" */
export function formatLineDirection(leg: TransitLeg): string {
  return `${formatLineName(leg)} ${formatDirection(leg)}`;
}
