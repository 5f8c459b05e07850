import type { TagProps } from '../../components/ui';
import { removeDuplicates } from '../../domain/collections';
import type { JourneyStatus } from '../../domain/journeys/journeyStatus';
import { isTransitLeg } from '../../domain/journeys/leg';
import { getOvernightWaitMinutes } from '../../domain/journeys/night';
import type { Journey } from '../../domain/types';
import {
  createConditionTags,
  createStatusTag,
} from '../../i18n/formatJourneyStatus';
import { formatDuration } from '../../i18n/formatTime';
import { i18n } from '../../i18n/i18n';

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
