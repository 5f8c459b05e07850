import type { TagProps } from '../../components/ui';
import { removeDuplicates } from '../../domain/collections';
import type { JourneyStatus } from '../../domain/journeys/journeyStatus';
import { isTransitLeg } from '../../domain/journeys/leg';
import type { Journey } from '../../domain/types';
import { createStatusTag } from '../../i18n/formatJourneyStatus';
import { formatConditions } from '../../i18n/formatTransit';

/** Returns the warnings of a card whose BoardingLine shows the first platform. */
export function listJourneyTags(
  { legs }: Journey,
  status: JourneyStatus | null,
): TagProps[] {
  const transitLegs = legs.filter(isTransitLeg);
  const isFirstPlatformChange =
    status?.kind === 'platformChange' && status.leg === transitLegs[0];
  const conditionTags = transitLegs
    .flatMap(formatConditions)
    .map(({ text, severity }) => ({ label: text, severity }));
  return [
    ...(status && !isFirstPlatformChange ? [createStatusTag(status)] : []),
    ...removeDuplicates(conditionTags, tag => tag.label),
  ];
}
