import {
  filterJourneyDisruptions,
  findFavouriteRelevance,
  type DisruptionRelevance,
  type TravellerInterests,
} from './disruptionRelevance';
import { getDisruptionPhase } from './disruptions';
import { expandPlaceNameAliases } from '../search/placeNameAliases';
import { matchesQuery, normalizeText } from '../search/text';
import type { Disruption } from '../types';

export const DISRUPTION_CATEGORIES = [
  'disruption',
  'announcement',
  'currentWorks',
  'plannedWorks',
] as const;
export type DisruptionCategory = (typeof DISRUPTION_CATEGORIES)[number];

export interface DisruptionEntry {
  disruption: Disruption;
  category: DisruptionCategory;
  relevance: DisruptionRelevance | null;
}

export function getDisruptionCategory(
  disruption: Disruption,
  now: number,
): DisruptionCategory {
  const isPlanned = getDisruptionPhase(disruption, now) === 'planned';
  if (disruption.type === 'works') {
    return isPlanned ? 'plannedWorks' : 'currentWorks';
  }
  // A disruption that has yet to start, such as a strike, is not counted either.
  return disruption.isAnnouncement || isPlanned ? 'announcement' : 'disruption';
}

/** Drops ended works. The active list is newer, so its copy of an entry is kept. */
export function mergeDisruptionLists(
  active: Disruption[],
  planned: Disruption[],
  now: number,
): Disruption[] {
  const activeIds = new Set(active.map(({ id }) => id));
  return [...active, ...planned.filter(({ id }) => !activeIds.has(id))].filter(
    disruption => getDisruptionPhase(disruption, now) !== 'ended',
  );
}

/** Sorts the entries that concern the traveller first, then by how near their start is. */
export function buildDisruptionEntries(
  disruptions: Disruption[],
  { favourites, savedJourneys }: TravellerInterests,
  now: number,
): DisruptionEntry[] {
  const journeyDisruptions = new Set(
    filterJourneyDisruptions(disruptions, savedJourneys, now),
  );
  const getStartDistance = ({ start }: Disruption): number =>
    start === null ? 0 : Math.abs(Date.parse(start) - now);

  return disruptions
    .map((disruption): DisruptionEntry => ({
      disruption,
      category: getDisruptionCategory(disruption, now),
      relevance: journeyDisruptions.has(disruption)
        ? { reason: 'journey' }
        : findFavouriteRelevance(disruption, favourites),
    }))
    .sort(
      (first, second) =>
        Number(second.relevance !== null) - Number(first.relevance !== null) ||
        getStartDistance(first.disruption) -
          getStartDistance(second.disruption),
    );
}

export function filterEntriesByStation(
  entries: DisruptionEntry[],
  searchText: string,
): DisruptionEntry[] {
  const query = normalizeText(expandPlaceNameAliases(searchText));
  if (query === '') {
    return entries;
  }
  return entries.filter(({ disruption: { section, title, stationNames } }) =>
    matchesQuery(
      normalizeText([section, title, ...stationNames].join(' ')),
      query,
    ),
  );
}
