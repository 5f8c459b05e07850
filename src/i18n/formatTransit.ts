import type { BoardRow } from '../domain/boards/board';
import { hasPlatformChanged } from '../domain/places/stop';
import type {
  BoardDirection,
  Departure,
  Line,
  Mode,
  TripStop,
} from '../domain/types';
import {
  joinSpokenParts,
  lowercaseFirstLetter,
  preventLineBreaks,
} from './formatText';
import { i18n } from './i18n';

type LineName = Pick<Line, 'mode' | 'line' | 'trainCategory'>;

export interface PlatformFields {
  mode: Mode;
  platform: string | null;
  plannedPlatform: string | null;
}

/** "Tram 2", "Intercity", or "Trein" for a train of unknown category. */
export function formatLineName({
  mode,
  line,
  trainCategory,
}: LineName): string {
  // A name such as "FlixBus 180" includes its mode.
  const modeName = /bus\b/i.test(line) ? '' : i18n.t(`transit.mode.${mode}`);
  return trainCategory ?? `${modeName} ${line}`.trim();
}

/** "Den Haag C." for "Den Haag Centraal"; other names are unchanged. */
export function abbreviateStopName(name: string): string {
  return name.replace(/ Centraal$/, '\u00a0C.');
}

/** "Tram 2 naar Nieuw Sloten" */
export function formatLineDestination(
  line: LineName,
  destination: string,
): string {
  return i18n.t('transit.lineTo', { line: formatLineName(line), destination });
}

/** "Tram 2 naar Nieuw Sloten"; for an arrival, "Tram 2 uit Centraal Station". */
export function formatLineHeading(
  line: Line,
  terminus: string,
  direction: BoardDirection,
): string {
  return direction === 'arrivals'
    ? i18n.t('transit.lineFrom', {
        line: formatLineName(line),
        origin: terminus,
      })
    : formatLineDestination(line, terminus);
}

/** "Rijdt niet" or "Stopt hier niet"; null for a vehicle that calls. */
export function formatCancellation({
  cancelled,
  isSkipped,
}: Pick<Departure, 'cancelled' | 'isSkipped'>): string | null {
  return cancelled
    ? i18n.t(isSkipped ? 'transit.skipped' : 'transit.cancelled')
    : null;
}

export interface ConditionText {
  text: string;
  severity: 'danger' | 'warning';
}

/**
 * Returns what a traveller must know before boarding a row's or leg's vehicle, most
 * urgent first: "Niet naar Groningen", "Reserveren verplicht", "Snelbus vervangt trein".
 */
export function formatConditions(
  vehicle: Line & Pick<Departure, 'plannedDestination' | 'cancelled'>,
): ConditionText[] {
  const conditions: ConditionText[] = [];
  if (vehicle.cancelled) {
    return conditions;
  }
  if (vehicle.plannedDestination !== null) {
    conditions.push({
      text: i18n.t('transit.unreachedDestination', {
        destination: vehicle.plannedDestination,
      }),
      severity: 'danger',
    });
  }
  if (vehicle.isReservationRequired) {
    conditions.push({
      text: i18n.t('transit.reservationRequired'),
      severity: 'warning',
    });
  }
  if (vehicle.isReplacementBus) {
    conditions.push({
      text: i18n.t('transit.replacementBus', { line: formatLineName(vehicle) }),
      severity: 'warning',
    });
  }
  return conditions;
}

/** "Alleen instappen" for an intermediate stop; null for an ordinary or cancelled one. */
export function formatStopRestriction({
  cancelled,
  canBoard,
  canAlight,
}: TripStop): string | null {
  if (cancelled || (canBoard && canAlight)) {
    return null;
  }
  if (canBoard) {
    return i18n.t('transit.boardingOnly');
  }
  return i18n.t(
    canAlight ? 'transit.alightingOnly' : 'transit.noBoardingOrAlighting',
  );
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

/** "spoor 5b", for use inside a sentence; empty without a platform. */
export function formatInlinePlatform(fields: PlatformFields): string {
  return preventLineBreaks(lowercaseFirstLetter(formatPlatform(fields) ?? ''));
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
  const details = departure.cancelled
    ? [formatCancellation(departure)]
    : [
        ...formatConditions(departure).map(condition => condition.text),
        formatSpokenDelay(departure.delayMin),
        formatPlatform(departure),
        isReplacement && i18n.t('transit.replacementTrain'),
        !departure.realtime && i18n.t('transit.scheduleOnly'),
      ];
  return joinSpokenParts([
    formatLineHeading(departure, departure.destination, direction),
    spokenTime,
    ...details.map(detail => detail && lowercaseFirstLetter(detail)),
  ]);
}
