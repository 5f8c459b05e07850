import type { Timestamped } from '../../data/responseCache';
import {
  buildDisruptionEntries,
  type DisruptionEntry,
  type TravellerInterests,
} from '../../domain/disruptions/disruptionList';
import type { DisruptionCategory } from '../../domain/disruptions/disruptions';
import type { DisruptionList } from '../../domain/types';
import {
  describeDisruption,
  formatDisruptionText,
} from '../../i18n/describeDisruption';
import { formatDatedPeriod } from '../../i18n/formatPeriod';
import { i18n } from '../../i18n/i18n';
import { buildHeadline } from '../snapshot/buildDisruptionSummary';
import { createUpdateTime } from '../snapshot/payloadTime';
import type { DisruptionsReply, ErrorReply, WatchDisruption } from '../types';
import { buildErrorReply } from './buildReplies';
import { MAX_REPLY_BYTES, limitItemsBySize } from './payloadSize';

const MAX_TEXT_LENGTH = 1000;
const KINDS_BY_CATEGORY: Record<DisruptionCategory, WatchDisruption['kind']> = {
  disruption: 'disruption',
  announcement: 'announcement',
  resolved: 'announcement',
  currentWorks: 'works',
  plannedWorks: 'works',
};

function truncateText(text: string): string {
  // Swift rejects JSON with half a surrogate pair, so this counts code points.
  const characters = [...text];
  return characters.length > MAX_TEXT_LENGTH
    ? `${characters.slice(0, MAX_TEXT_LENGTH).join('').trimEnd()}…`
    : text;
}

function buildWatchDisruption(
  entry: DisruptionEntry,
  now: number,
): WatchDisruption {
  return {
    id: entry.disruption.id,
    kind: KINDS_BY_CATEGORY[entry.category],
    kindText: describeDisruption(entry, now).typeText,
    ...buildHeadline(entry, now),
    periodText: formatDatedPeriod(entry, now),
    text: truncateText(formatDisruptionText(entry)),
  };
}

/** Lists what is in effect or concerns the traveller, in the phone's order. */
export function buildDisruptionsReply(
  {
    value: { disruptions, isComplete },
    receivedAt,
  }: Timestamped<DisruptionList>,
  interests: TravellerInterests,
): DisruptionsReply | ErrorReply {
  const allItems = buildDisruptionEntries(disruptions, interests, receivedAt)
    .filter(({ group }) => group !== 'planned')
    .map(entry => buildWatchDisruption(entry, receivedAt));
  // The row that could not be read may be a disruption.
  if (allItems.length === 0 && !isComplete) {
    return buildErrorReply('unavailable');
  }
  const items = limitItemsBySize(allItems, MAX_REPLY_BYTES);
  const remainingCount = allItems.length - items.length;
  return {
    type: 'disruptions',
    updatedAt: createUpdateTime(receivedAt),
    items,
    overflowText:
      remainingCount > 0
        ? i18n.t('companion.disruptions.overflow', { remainingCount })
        : null,
    emptyText: i18n.t('disruptions.none'),
    outOfDateText: i18n.t('companion.outOfDate'),
  };
}
