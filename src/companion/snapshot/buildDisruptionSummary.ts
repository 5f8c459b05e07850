import { getCountedDisruptions } from '../../domain/disruptions/disruptions';
import { createTabLink } from '../../domain/links';
import { HOUR_MS } from '../../domain/time/time';
import type { Disruption } from '../../domain/types';
import { i18n } from '../../i18n/i18n';
import type { DisruptionHeadline, DisruptionSummary } from '../types';
import { convertToEpochSeconds, createUpdateTime } from './payloadTime';
import { formatMissingData, type SourceResult } from './sourceResult';

const HEADLINE_COUNT = 2;
const MAX_SUMMARY_AGE_MS = 2 * HOUR_MS;

export function buildHeadline(disruption: Disruption): DisruptionHeadline {
  const { section, title } = disruption;
  return section === ''
    ? { title, subtitle: null }
    : { title: section, subtitle: title };
}

export function buildDisruptionSummary(
  result: SourceResult<Disruption[]>,
  now: number,
): DisruptionSummary {
  const link = createTabLink('disruptions');
  const outOfDateText = i18n.t('companion.outOfDate');
  if (result?.status !== 'fulfilled') {
    return {
      link,
      updatedAt: null,
      count: null,
      expiryEpochSeconds: null,
      headlines: [],
      summaryText: formatMissingData(result),
      outOfDateText,
    };
  }
  const disruptions = getCountedDisruptions(result.value, now);
  const count = disruptions.length;
  return {
    link,
    updatedAt: createUpdateTime(now),
    count,
    expiryEpochSeconds: convertToEpochSeconds(now + MAX_SUMMARY_AGE_MS),
    headlines: disruptions.slice(0, HEADLINE_COUNT).map(buildHeadline),
    summaryText:
      count === 0
        ? i18n.t('disruptions.none')
        : i18n.t('companion.disruptions.count', { count }),
    outOfDateText,
  };
}
