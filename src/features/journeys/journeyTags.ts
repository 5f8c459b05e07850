import type { TagProps } from '../../components/ui';
import { removeDuplicates } from '../../domain/collections';
import type { JourneyStatus } from '../../domain/journeys/journeyStatus';
import { isTransitLeg } from '../../domain/journeys/leg';
import { getOvernightWaitMinutes } from '../../domain/journeys/night';
import { calculateDelayMinutes } from '../../domain/time/time';
import type { Journey, Leg } from '../../domain/types';
import {
  createConditionTags,
  createStatusTag,
} from '../../i18n/formatJourneyStatus';
import { formatDuration } from '../../i18n/formatTime';
import { formatDelay, formatLineName } from '../../i18n/formatTransit';
import { i18n } from '../../i18n/i18n';

/** A smaller delay shows only in the journey's times and in its detail. */
const MIN_TAGGED_DELAY_MINUTES = 3;

/** Returns "Intercity +12" for each vehicle whose arrival delay exceeds `visibleDelayMinutes`. */
export function listDelayTags(
  legs: Leg[],
  visibleDelayMinutes = 0,
): TagProps[] {
  return legs.filter(isTransitLeg).flatMap(leg => {
    const delayMinutes = calculateDelayMinutes(leg.arrPlanned, leg.arrExpected);
    const label = `${formatLineName(leg)} ${formatDelay(delayMinutes)}`;
    return !leg.cancelled &&
      delayMinutes >= visibleDelayMinutes + MIN_TAGGED_DELAY_MINUTES
      ? { label, severity: 'danger' }
      : [];
  });
}

/** Omits the delay of the first boarding, which BoardingLine shows. */
export function listLaterDelayTags(legs: Leg[]): TagProps[] {
  const leg = legs.find(isTransitLeg);
  const boardingDelayMinutes = leg
    ? calculateDelayMinutes(leg.depPlanned, leg.depExpected)
    : 0;
  return listDelayTags(legs, Math.max(0, boardingDelayMinutes));
}

function createOvernightTag(waitMinutes: number): TagProps {
  const duration = formatDuration(waitMinutes);
  return {
    label: i18n.t('journeys.overnightWait', { duration }),
    severity: 'warning',
  };
}

/** Returns the warnings of a card whose BoardingLine shows the first platform. */
export function listJourneyTags(
  { legs }: Journey,
  status: JourneyStatus | null,
): TagProps[] {
  const transitLegs = legs.filter(isTransitLeg);
  const isFirstPlatformChange =
    status?.kind === 'platformChange' && status.leg === transitLegs[0];
  const conditionTags = transitLegs.flatMap(createConditionTags);
  const waitMinutes = getOvernightWaitMinutes(legs);
  return [
    ...(waitMinutes > 0 ? [createOvernightTag(waitMinutes)] : []),
    ...(status && !isFirstPlatformChange ? [createStatusTag(status)] : []),
    ...removeDuplicates(conditionTags, tag => tag.label),
  ];
}
