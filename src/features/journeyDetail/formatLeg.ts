import { calculateLegMinutes } from '../../domain/journeys/leg';
import type { TransitLeg, StreetLeg } from '../../domain/types';
import { formatDuration } from '../../i18n/formatTime';
import { formatLineName } from '../../i18n/formatTransit';
import { i18n } from '../../i18n/i18n';

/** "3 min lopen" */
export function formatWalkDuration(leg: StreetLeg): string {
  const duration = formatDuration(Math.max(1, calculateLegMinutes(leg)));
  return i18n.t('journeyDetail.timeline.walk', { duration });
}

/** "richting Nijmegen" */
export function formatDirection({ direction }: TransitLeg): string {
  return i18n.t('journeyDetail.timeline.direction', { direction });
}

/** "Tram 2 richting Centraal Station" */
export function formatLineDirection(leg: TransitLeg): string {
  return `${formatLineName(leg)} ${formatDirection(leg)}`;
}
