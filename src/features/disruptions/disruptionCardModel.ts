import type {
  DisruptionCategory,
  DisruptionEntry,
} from '../../domain/disruptions/disruptionList';
import type { DisruptionRelevance } from '../../domain/disruptions/disruptionRelevance';
import type { Disruption } from '../../domain/types';
import { i18n } from '../../i18n/i18n';
import { formatPeriod } from '../../i18n/formatPeriod';

export interface DisruptionCardModel {
  disruption: Disruption;
  category: DisruptionCategory;
  periodText: string | null;
  relevanceText: string | null;
}

function formatRelevance(relevance: DisruptionRelevance): string {
  return relevance.reason === 'journey'
    ? i18n.t('disruptions.onJourney')
    : i18n.t('disruptions.atFavourite', { stationName: relevance.stationName });
}

export function createDisruptionCardModel(
  { disruption, category, relevance }: DisruptionEntry,
  now: number,
): DisruptionCardModel {
  return {
    disruption,
    category,
    periodText: formatPeriod(disruption, now, 'day'),
    relevanceText: relevance && formatRelevance(relevance),
  };
}
