import type { Timestamped } from '../../data/responseCache';
import {
  buildDisruptionEntries,
  type DisruptionEntry,
  type TravellerInterests,
} from '../../domain/disruptions/disruptionList';
import { getCountedDisruptions } from '../../domain/disruptions/disruptions';
import { createTabLink } from '../../domain/links';
import { HOUR_MS } from '../../domain/time/time';
import type { DisruptionList } from '../../domain/types';
import { describeDisruption } from '../../i18n/describeDisruption';
import { i18n } from '../../i18n/i18n';
import type { DisruptionHeadline, DisruptionSummary } from '../types';
import { convertToEpochSeconds, createUpdateTime } from './payloadTime';
import {
  buildSnapshotWithoutResponse,
  type SourceResult,
} from './sourceResult';

const HEADLINE_COUNT = 2;
const MAX_SUMMARY_AGE_MS = 2 * HOUR_MS;

export function buildHeadline(
  entry: DisruptionEntry,
  now: number,
): DisruptionHeadline {
  const { heading, summary } = describeDisruption(entry, now);
  return { title: heading, subtitle: summary };
}

function buildSummaryWithoutData(summaryText: string): DisruptionSummary {
  return {
    link: createTabLink('disruptions'),
    updatedAt: null,
    refreshErrorText: null,
    count: null,
    expiryEpochSeconds: null,
    headlines: [],
    summaryText,
    outOfDateText: i18n.t('companion.outOfDate'),
  };
}

function buildSummaryFromResponse(
  {
    value: { disruptions, isComplete },
    receivedAt,
  }: Timestamped<DisruptionList>,
  interests: TravellerInterests,
): DisruptionSummary {
  const entries = buildDisruptionEntries(
    getCountedDisruptions(disruptions, receivedAt),
    interests,
    receivedAt,
  );
  const count = entries.length;
  // The row that could not be read may be a disruption.
  if (count === 0 && !isComplete) {
    return buildSummaryWithoutData(i18n.t('companion.errors.unavailable'));
  }
  return {
    ...buildSummaryWithoutData(
      count === 0
        ? i18n.t('disruptions.none')
        : i18n.t('companion.disruptions.count', { count }),
    ),
    updatedAt: createUpdateTime(receivedAt),
    count,
    expiryEpochSeconds: convertToEpochSeconds(receivedAt + MAX_SUMMARY_AGE_MS),
    headlines: entries
      .slice(0, HEADLINE_COUNT)
      .map(entry => buildHeadline(entry, receivedAt)),
  };
}

export function buildDisruptionSummary(
  result: SourceResult<DisruptionList>,
  interests: TravellerInterests,
  previousSummary?: DisruptionSummary,
): DisruptionSummary {
  return result?.status === 'fulfilled'
    ? buildSummaryFromResponse(result.value, interests)
    : buildSnapshotWithoutResponse(
        result,
        previousSummary,
        buildSummaryWithoutData,
      );
}
