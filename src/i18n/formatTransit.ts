import type { BoardRow } from '../domain/boards/board';
import { hasPlatformChanged } from '../domain/places/stop';
import type { BoardDirection, Line, Mode } from '../domain/types';
import { joinSpokenParts, lowercaseFirstLetter } from './formatText';
import { i18n } from './i18n';

export interface PlatformFields {
  mode: Mode;
  platform: string | null;
  plannedPlatform: string | null;
}

/** "Tram 2", "Intercity", or "Trein" for a train of unknown category. */
export function formatLineName({ mode, line, trainCategory }: Line): string {
  return trainCategory ?? `${i18n.t(`transit.mode.${mode}`)} ${line}`.trim();
}

/** "Tram 2 naar Nieuw Sloten" */
export function formatLineDestination(line: Line, destination: string): string {
  return i18n.t('transit.lineTo', { line: formatLineName(line), destination });
}

/** "Spoor 5b", "Perron B" or "Spoor 5b (was 4)"; null without a platform. */
export function formatPlatform(fields: PlatformFields): string | null {
  const { mode, platform, plannedPlatform } = fields;
  if (!platform) {
    return null;
  }
  const text = i18n.t(mode === 'train' ? 'transit.track' : 'transit.platform', {
    platform,
  });
  return hasPlatformChanged(platform, plannedPlatform)
    ? i18n.t('transit.changedPlatform', { platform: text, plannedPlatform })
    : text;
}

/** "+4"; null for a vehicle that is on time or early. */
export function formatDelay(delayMinutes: number): string | null {
  return delayMinutes >= 1 ? `+${delayMinutes}` : null;
}

/** "4 minuten vertraging" or "2 minuten eerder"; null when on time. */
export function formatSpokenDelay(delayMinutes: number): string | null {
  if (delayMinutes === 0) {
    return null;
  }
  return delayMinutes > 0
    ? i18n.t('transit.spokenDelay', { count: delayMinutes })
    : i18n.t('transit.spokenEarly', { count: -delayMinutes });
}

/** "rechtstreeks" or "2 overstappen" */
export function formatTransferCount(count: number): string {
  return count === 0
    ? i18n.t('transit.direct')
    : i18n.t('transit.transfers', { count });
}

/** "220 m" or "1,2 km" */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  if (roundedMeters < 1000) {
    return i18n.t('transit.meters', { distance: roundedMeters });
  }
  const kilometers = Math.round(meters / 100) / 10;
  return i18n.t('transit.kilometers', {
    distance: String(kilometers).replace('.', ','),
  });
}

/** "Tram 2 naar Nieuw Sloten, over 6 minuten, 4 minuten vertraging, perron A" */
export function formatSpokenBoardRow(
  { departure, isReplacement }: BoardRow,
  direction: BoardDirection,
  spokenTime: string,
): string {
  const heading =
    direction === 'arrivals'
      ? i18n.t('transit.lineFrom', {
          line: formatLineName(departure),
          origin: departure.destination,
        })
      : formatLineDestination(departure, departure.destination);
  const details = departure.cancelled
    ? [i18n.t('transit.cancelled')]
    : [
        formatSpokenDelay(departure.delayMin),
        formatPlatform(departure),
        isReplacement && i18n.t('transit.replacementTrain'),
        !departure.realtime && i18n.t('transit.scheduleOnly'),
      ];
  return joinSpokenParts([
    heading,
    spokenTime,
    ...details.map(detail => detail && lowercaseFirstLetter(detail)),
  ]);
}
