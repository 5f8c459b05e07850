import { calculateDistanceMeters } from '../places/geometry';
import type { Coordinates, Station, Stop } from '../types';
import { normalizeStationName } from './placeNameAliases';
import { createQueryMatcher } from './text';

const MAX_STATION_COUNT = 5;
/** At this distance from the traveller, a station counts as half as important. */
const HALF_IMPORTANCE_DISTANCE_METERS = 50_000;

/** Words that travellers add to the name of any station. */
const STATION_WORDS = ['station', 'treinstation', 'ns'];
/** Words that denote a town's main station, also when its name lacks them. */
const MAIN_STATION_WORDS = ['centraal', 'centrum'];

interface StationEntry extends Station {
  nameText: string;
  compactName: string;
}

function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}

/** Also removes the start of a word, which is what a traveller has typed so far. */
function removeWords(query: string, words: string[]): string {
  return query
    .split(' ')
    .filter(queryWord => !words.some(word => word.startsWith(queryWord)))
    .join(' ');
}

export function createStationIndex(stations: Station[]): StationEntry[] {
  return stations.map(({ stop, code, importance }) => {
    const nameText = normalizeStationName(stop.name);
    return {
      stop,
      code,
      importance,
      nameText,
      compactName: removeSpaces(nameText),
    };
  });
}

/** Returns 0 for the code or whole name, 1 for the start of the name, 2 for other words. */
function getMatchRank(
  { code, compactName }: StationEntry,
  compactQuery: string,
): number {
  if (compactQuery === code || compactQuery === compactName) {
    return 0;
  }
  return compactName.startsWith(compactQuery) ? 1 : 2;
}

function calculateWeight(
  { stop, importance }: Station,
  position: Coordinates | null,
): number {
  const distanceMeters = position ? calculateDistanceMeters(position, stop) : 0;
  return importance / (1 + distanceMeters / HALF_IMPORTANCE_DISTANCE_METERS);
}

function findMatches(
  index: StationEntry[],
  query: string,
  position: Coordinates | null,
): Stop[] {
  if (query === '') {
    return [];
  }
  const compactQuery = removeSpaces(query);
  const isMatch = createQueryMatcher(query);
  return index
    .flatMap(entry => {
      const rank = getMatchRank(entry, compactQuery);
      return rank < 2 || isMatch(entry.nameText)
        ? { stop: entry.stop, rank, weight: calculateWeight(entry, position) }
        : [];
    })
    .sort(
      (first, second) =>
        first.rank - second.rank || second.weight - first.weight,
    )
    .slice(0, MAX_STATION_COUNT)
    .map(({ stop }) => stop);
}

/** Finds stations by name or code; large ones and those near `position` come first. */
export function searchStations(
  index: StationEntry[],
  text: string,
  position: Coordinates | null,
): Stop[] {
  const typedQuery = normalizeStationName(text);
  const nameQuery = removeWords(typedQuery, STATION_WORDS);
  for (const query of new Set([typedQuery, nameQuery])) {
    const stops = findMatches(index, query, position);
    if (stops.length > 0) {
      return stops;
    }
  }
  const townQuery = removeWords(nameQuery, MAIN_STATION_WORDS);
  return townQuery === nameQuery
    ? []
    : findMatches(index, townQuery, position).slice(0, 1);
}
