import { restoreStop } from '../places/stop';
import type { Place, SearchResult, Stop, StoredStop } from '../types';
import { normalizePlaceName } from './placeNameAliases';
import {
  createLocationResult,
  createStopResult,
  isSameResult,
} from './searchResults';
import { matchesQuery } from './text';

/** Keeps the provider's first results above the keyboard. */
const MAX_STORED_SUGGESTION_COUNT = 4;

export interface SearchSuggestion {
  result: SearchResult;
  source: 'place' | 'favourite' | 'recent' | 'stationList' | 'provider';
  /** Set when `source` is "place". */
  place?: Place;
}

/** The rows on screen, and the text for which they are shown. */
export interface SuggestionRows {
  text: string;
  suggestions: SearchSuggestion[];
}

export interface StoredLocations {
  places: Place[];
  favourites: StoredStop[];
  recentLocations: SearchResult[];
  recentStops: StoredStop[];
}

export function createSuggestions(
  results: SearchResult[],
  source: SearchSuggestion['source'],
): SearchSuggestion[] {
  return results.map(result => ({ result, source }));
}

function findSuggestion(
  suggestions: SearchSuggestion[],
  result: SearchResult,
): SearchSuggestion | undefined {
  return suggestions.find(other => isSameResult(other.result, result));
}

/** Concatenates `lists`, omitting each result that an earlier list has. */
function joinSuggestions(...lists: SearchSuggestion[][]): SearchSuggestion[] {
  return lists.reduce((suggestions, list) => [
    ...suggestions,
    ...list.filter(({ result }) => !findSuggestion(suggestions, result)),
  ]);
}

/** Returns places, then favourites, then the other recents. */
export function listStoredSuggestions(
  { places, favourites, recentLocations, recentStops }: StoredLocations,
  getPlaceName: (place: Place) => string,
): SearchSuggestion[] {
  return joinSuggestions(
    places.map(place => ({
      result: createLocationResult(getPlaceName(place), place.location),
      source: 'place',
      place,
    })),
    createSuggestions(
      favourites.map(restoreStop).map(createStopResult),
      'favourite',
    ),
    createSuggestions(recentLocations, 'recent'),
    createSuggestions(
      recentStops.map(restoreStop).map(createStopResult),
      'recent',
    ),
  );
}

/** A town alone is no match: it would put every stored location above its station. */
function matchesResult(
  { name, location, stop }: SearchResult,
  query: string,
): boolean {
  const [labelWithoutTown] = location.label.split(',');
  const nameText = normalizePlaceName(`${name} ${labelWithoutTown}`);
  const stationKeyword = stop?.kind === 'station' ? 'station' : '';
  const fullText = normalizePlaceName(
    `${stationKeyword} ${name} ${location.label}`,
  );
  return (
    query !== '' &&
    matchesQuery(fullText, query) &&
    query.split(' ').some(word => matchesQuery(nameText, word))
  );
}

/** Lists what needs no request: the stored suggestions that match `text`, then `stations`. */
export function listLocalSuggestions(
  text: string,
  storedSuggestions: SearchSuggestion[],
  stations: Stop[],
): SearchSuggestion[] {
  const query = normalizePlaceName(text);
  return joinSuggestions(
    storedSuggestions
      .filter(({ result }) => matchesResult(result, query))
      .slice(0, MAX_STORED_SUGGESTION_COUNT),
    stations.map(createStopResult).map(
      result =>
        findSuggestion(storedSuggestions, result) ?? {
          result,
          source: 'stationList',
        },
    ),
  );
}

/** Returns the provider's rows that also match the longer `text`. */
function selectRetainedSuggestions(
  previousRows: SuggestionRows,
  text: string,
): SearchSuggestion[] {
  const query = normalizePlaceName(text);
  // A number must match whole, or "48A" would keep its row above "48".
  const numbers = query.match(/\b\d\w*/g) ?? [];
  return previousRows.suggestions.filter(
    ({ result, source }) =>
      source === 'provider' &&
      text.startsWith(previousRows.text) &&
      matchesResult(result, query) &&
      numbers.every(number =>
        normalizePlaceName(result.name).split(' ').includes(number),
      ),
  );
}

/**
 * Returns the rows for `text`. Only a change of text moves or removes a row:
 * what arrives later is appended, so a row never changes under a finger.
 * `providerResults` is undefined until the provider has answered `text`.
 */
export function updateSuggestionRows(
  previousRows: SuggestionRows,
  text: string,
  localSuggestions: SearchSuggestion[],
  providerResults: SearchResult[] | undefined,
): SuggestionRows {
  return {
    text,
    suggestions: joinSuggestions(
      text === previousRows.text ? previousRows.suggestions : [],
      localSuggestions,
      providerResults
        ? createSuggestions(providerResults, 'provider')
        : selectRetainedSuggestions(previousRows, text),
    ),
  };
}
