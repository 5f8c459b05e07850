import {
  findCurrentPhase,
  isInEffect,
} from '../../domain/disruptions/disruptions';
import type { Disruption } from '../../domain/types';
import { formatDisruptionText } from '../../i18n/describeDisruption';
import { i18n } from '../../i18n/i18n';
import { buildHeadline } from '../snapshot/buildDisruptionSummary';
import { createUpdateTime, formatDateAndTime } from '../snapshot/payloadTime';
import type { DisruptionsReply, WatchDisruption } from '../types';
import { MAX_REPLY_BYTES, takeWithinSize } from './payloadSize';

const MAX_TEXT_LENGTH = 1000;
const KINDS_BY_PRIORITY: WatchDisruption['kind'][] = [
  'disruption',
  'announcement',
  'works',
];

function truncateText(text: string): string {
  // Swift rejects JSON with half a surrogate pair, so this counts code points.
  const characters = [...text];
  return characters.length > MAX_TEXT_LENGTH
    ? `${characters.slice(0, MAX_TEXT_LENGTH).join('').trimEnd()}…`
    : text;
}

/** The end of a disruption is an estimate, so only works show their end. */
function formatPeriod({ type, start, end }: Disruption): string | null {
  if (type === 'works' && end !== null) {
    const time = formatDateAndTime(Date.parse(end));
    return i18n.t('companion.disruptions.until', { time });
  }
  if (start !== null) {
    const time = formatDateAndTime(Date.parse(start));
    return i18n.t('companion.disruptions.since', { time });
  }
  return null;
}

function buildWatchDisruption(
  disruption: Disruption,
  now: number,
): WatchDisruption {
  const kind = disruption.isAnnouncement ? 'announcement' : disruption.type;
  const phase = findCurrentPhase(disruption, now);
  return {
    id: disruption.id,
    kind,
    kindText: i18n.t(`companion.disruptions.kind.${kind}`),
    ...buildHeadline(disruption),
    periodText: formatPeriod(disruption),
    text: truncateText(formatDisruptionText({ disruption, phase })),
  };
}

export function buildDisruptionsReply(
  disruptions: Disruption[],
  now: number,
): DisruptionsReply {
  const currentItems = disruptions
    .filter(disruption => isInEffect(disruption, now))
    .map(disruption => buildWatchDisruption(disruption, now));
  const items = takeWithinSize(
    KINDS_BY_PRIORITY.flatMap(kind =>
      currentItems.filter(item => item.kind === kind),
    ),
    MAX_REPLY_BYTES,
  );
  const remainingCount = currentItems.length - items.length;
  return {
    type: 'disruptions',
    updatedAt: createUpdateTime(now),
    items,
    overflowText:
      remainingCount > 0
        ? i18n.t('companion.disruptions.overflow', { remainingCount })
        : null,
    emptyText: i18n.t('disruptions.none'),
  };
}
