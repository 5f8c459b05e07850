import { getStreetModes } from '../domain/journeys/bike';
import {
  calculateLegMinutes,
  getLegArrivalTime,
  getLegDepartureTime,
  isTransitLeg,
} from '../domain/journeys/leg';
import { selectSummaryLegs } from '../domain/journeys/legSummary';
import { isSamePosition } from '../domain/places/geometry';
import { capitalizeFirstLetter } from '../domain/search/text';
import {
  calculateDelayMinutes,
  formatIsoTime,
  getDisplayedTime,
} from '../domain/time/time';
import type { Journey, JourneyEnd, Place, TransitLeg } from '../domain/types';
import { formatPlaceName } from './formatPlaceName';
import { joinSpokenParts, lowercaseFirstLetter } from './formatText';
import {
  formatClockTime,
  formatDuration,
  formatRelativeDay,
  formatSpokenCountdown,
  getCountdownMinutes,
} from './formatTime';
import {
  formatDelay,
  formatLineName,
  formatPlatform,
  formatSpokenDelay,
  formatTransferCount,
  type PlatformFields,
} from './formatTransit';
import { i18n } from './i18n';

export function formatEndLabel(end: JourneyEnd): string {
  return end.type === 'currentLocation'
    ? i18n.t('common.currentLocation')
    : end.label;
}

/** "Domplein 9" for "Domplein 9, Utrecht" */
export function removeTownSuffix(label: string): string {
  return label.split(', ')[0];
}

export function formatShortEndLabel(end: JourneyEnd): string {
  return removeTownSuffix(formatEndLabel(end));
}

/**
 * Returns "Thuis" for an end at one of `places`. "Huidige locatie" means nothing
 * at a later time, so such an end takes the name of the journey's nearest stop.
 */
export function formatEndName(
  journey: Journey,
  field: 'from' | 'to',
  places: Place[],
): string {
  const end = journey[field];
  const place = places.find(({ location }) => isSamePosition(location, end));
  if (place) {
    return formatPlaceName(place);
  }
  const transitLegs = journey.legs.filter(isTransitLeg);
  const stopName =
    field === 'from' ? transitLegs.at(0)?.fromName : transitLegs.at(-1)?.toName;
  return end.type === 'gps' && stopName ? stopName : end.label;
}

export function getArrivalPlatformFields(leg: TransitLeg): PlatformFields {
  return {
    mode: leg.mode,
    platform: leg.arrivalPlatform,
    plannedPlatform: leg.plannedArrivalPlatform,
  };
}

/** "nu", "over 6 min" or "om 11:20" */
export function formatTimeUntil(time: number, now: number): string {
  const minutes = getCountdownMinutes(time, now);
  return minutes
    ? i18n.t('journeys.countdown', { duration: formatDuration(minutes) })
    : formatSpokenCountdown(time, now);
}

/** "Vandaag" or "Vr 5 mrt" */
export function formatJourneyDay({ departure }: Journey, now: number): string {
  return capitalizeFirstLetter(formatRelativeDay(Date.parse(departure), now));
}

/** "2 overstappen", "rechtstreeks", "lopen" or "fietsen" */
export function formatJourneyTransfers({ legs, transfers }: Journey): string {
  return legs.some(isTransitLeg)
    ? formatTransferCount(transfers)
    : i18n.t(`journeys.streetOnly.${getStreetModes(legs).to}`);
}

/** "10:00" and "+4". An early vehicle has its expected time, without `delayText`. */
export function formatTimeAndDelay(
  plannedTime: string,
  expectedTime: string | null,
): { timeText: string; delayText: string | null } {
  return {
    timeText: formatClockTime(getDisplayedTime(plannedTime, expectedTime)),
    delayText: formatDelay(calculateDelayMinutes(plannedTime, expectedTime)),
  };
}

/** "10:00, 4 minuten vertraging" */
export function formatSpokenTime(
  plannedTime: string,
  expectedTime: string | null,
): string {
  return joinSpokenParts([
    formatClockTime(Date.parse(plannedTime)),
    formatSpokenDelay(calculateDelayMinutes(plannedTime, expectedTime)),
  ]);
}

type TimePair = [plannedTime: string, expectedTime: string | null];

/** A delay belongs to a vehicle: a street leg at an end gives one plain, expected time. */
export function getPeriodTimes({
  legs,
}: Journey): Record<'departure' | 'arrival', TimePair> {
  const firstLeg = legs[0];
  const lastLeg = legs[legs.length - 1];
  return {
    departure: isTransitLeg(firstLeg)
      ? [firstLeg.depPlanned, firstLeg.depExpected]
      : [formatIsoTime(getLegDepartureTime(firstLeg)), null],
    arrival: isTransitLeg(lastLeg)
      ? [lastLeg.arrPlanned, lastLeg.arrExpected]
      : [formatIsoTime(getLegArrivalTime(lastLeg)), null],
  };
}

/** "Vertrek 10:02, aankomst 11:04, 2 minuten vertraging" */
export function formatSpokenPeriod(journey: Journey): string {
  const { departure, arrival } = getPeriodTimes(journey);
  return i18n.t('journeys.spokenPeriod', {
    departure: formatSpokenTime(...departure),
    arrival: formatSpokenTime(...arrival),
  });
}

/** "9 minuten fietsen, dan Intercity"; null without a vehicle. */
export function formatSpokenLegs({ legs }: Journey): string | null {
  if (!legs.some(isTransitLeg)) {
    return null;
  }
  return selectSummaryLegs(legs)
    .map(leg =>
      isTransitLeg(leg)
        ? formatLineName(leg)
        : `${i18n.t('time.spokenMinutes', { count: calculateLegMinutes(leg) })} ${i18n.t(`journeys.streetOnly.${leg.mode}`)}`,
    )
    .join(i18n.t('journeys.spokenLineSeparator'));
}

/** "instappen 10:26, 4 minuten vertraging, vanaf Amsterdam Amstel, spoor 4" */
export function formatSpokenBoarding({ legs }: Journey): string | null {
  const leg = legs.find(isTransitLeg);
  if (!leg) {
    return null;
  }
  return joinSpokenParts([
    i18n.t('journeys.spokenBoarding', {
      time: formatSpokenTime(leg.depPlanned, leg.depExpected),
    }),
    i18n.t('journeys.from', { name: leg.fromName }),
    lowercaseFirstLetter(formatPlatform(leg) ?? ''),
  ]);
}
