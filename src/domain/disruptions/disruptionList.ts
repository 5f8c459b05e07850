import { removeDuplicates } from '../collections';
import {
  normalizeStationName,
  removeStationWords,
} from '../search/placeNameAliases';
import { matchesQuery } from '../search/text';
import { DAY_MS } from '../time/time';
import type { Disruption, DisruptionPhase, Favourite, Journey } from '../types';
import {
  findJourneyMatches,
  findStationMatches,
  listRestrictions,
  type DisruptionMatch,
} from './disruptionMatches';
import {
  DISRUPTION_CATEGORIES,
  findCurrentPhase,
  getDisruptionCategory,
  getPeriodStartTime,
  isInEffect,
  type DisruptionCategory,
} from './disruptions';

/** A large station has works in most weeks, so a favourite matches only this far ahead. */
const FAVOURITE_HORIZON_MS = 7 * DAY_MS;

export const DISRUPTION_GROUPS = ['personal', 'current', 'planned'] as const;
export type DisruptionGroup = (typeof DISRUPTION_GROUPS)[number];

export type DisruptionRelevance =
  | { reason: 'journey'; departure: string }
  | { reason: 'favourite'; stationName: string };

export interface TravellerInterests {
  favourites: Pick<Favourite, 'stopName' | 'modes' | 'lat' | 'lon'>[];
  savedJourneys: Pick<Journey, 'departure' | 'legs'>[];
}

/** An entry with the phase that a card describes. A calamity has no phase. */
export interface DisruptionSelection {
  disruption: Disruption;
  phase: DisruptionPhase | null;
}

export interface DisruptionEntry extends DisruptionSelection {
  group: DisruptionGroup;
  category: DisruptionCategory;
  relevance: DisruptionRelevance | null;
}

interface PersonalMatch extends DisruptionMatch {
  relevance: DisruptionRelevance;
}

/**
 * The active list is complete for `activeListTime`, so planned works that it lacks
 * while they should be in effect are withdrawn. Its copy of an entry is the newer one.
 */
export function mergeDisruptionLists(
  active: Disruption[],
  planned: Disruption[],
  activeListTime: number,
): Disruption[] {
  return removeDuplicates(
    [...active, ...planned.filter(works => !isInEffect(works, activeListTime))],
    ({ id }) => id,
  );
}

/** Maps the id of an entry to the earliest journey, or else the first favourite, that it affects. */
function findPersonalMatches(
  disruptions: Disruption[],
  { favourites, savedJourneys }: TravellerInterests,
  now: number,
): Map<string, PersonalMatch> {
  const restrictions = listRestrictions(disruptions, now);
  const favouriteRange = {
    startTime: now,
    endTime: now + FAVOURITE_HORIZON_MS,
  };
  const journeyMatches = [...savedJourneys]
    .sort(
      (first, second) =>
        Date.parse(first.departure) - Date.parse(second.departure),
    )
    .flatMap(journey =>
      findJourneyMatches(restrictions, journey, now).map(
        (match): PersonalMatch => ({
          ...match,
          relevance: { reason: 'journey', departure: journey.departure },
        }),
      ),
    );
  const favouriteMatches = favourites
    .filter(({ modes }) => modes.includes('train'))
    .flatMap(({ stopName: name, lat, lon }) =>
      findStationMatches(restrictions, { name, lat, lon }, favouriteRange).map(
        (match): PersonalMatch => ({
          ...match,
          relevance: { reason: 'favourite', stationName: name },
        }),
      ),
    );
  // Of two values for one key, a Map keeps the last.
  return new Map(
    [...journeyMatches, ...favouriteMatches]
      .reverse()
      .map(match => [match.disruption.id, match]),
  );
}

/**
 * Returns the entries that have not ended, in the order of phone, widget and watch:
 * by group, then by category, then by how near the start of their period is.
 */
export function buildDisruptionEntries(
  disruptions: Disruption[],
  interests: TravellerInterests,
  now: number,
): DisruptionEntry[] {
  const matchesById = findPersonalMatches(disruptions, interests, now);
  return disruptions
    .map(disruption => {
      const match = matchesById.get(disruption.id);
      const startTime = getPeriodStartTime(disruption, now);
      const timeGroup = startTime <= now ? 'current' : 'planned';
      const entry: DisruptionEntry = {
        disruption,
        phase: match?.phase ?? findCurrentPhase(disruption, now),
        group: match ? 'personal' : timeGroup,
        category: getDisruptionCategory(disruption, now),
        relevance: match?.relevance ?? null,
      };
      return {
        entry,
        groupIndex: DISRUPTION_GROUPS.indexOf(entry.group),
        categoryIndex: DISRUPTION_CATEGORIES.indexOf(entry.category),
        startDistanceMs: Math.abs(startTime - now),
      };
    })
    .filter(({ startDistanceMs }) => startDistanceMs !== Infinity)
    .sort(
      (first, second) =>
        first.groupIndex - second.groupIndex ||
        first.categoryIndex - second.categoryIndex ||
        first.startDistanceMs - second.startDistanceMs,
    )
    .map(({ entry }) => entry);
}

export interface DisruptionSearchResult {
  /** The matching entries, and those that name no station and so concern every one. */
  entries: DisruptionEntry[];
  hasMatch: boolean;
}

export function searchDisruptionEntries(
  entries: DisruptionEntry[],
  searchText: string,
): DisruptionSearchResult {
  const query = removeStationWords(normalizeStationName(searchText));
  const matches = new Set(
    entries.filter(
      ({ disruption: { section, title, stationNames } }) =>
        query === '' ||
        matchesQuery(
          normalizeStationName([section, title, ...stationNames].join(' ')),
          query,
        ),
    ),
  );
  return {
    entries: entries.filter(
      entry => matches.has(entry) || entry.disruption.section === '',
    ),
    hasMatch: matches.size > 0,
  };
}
