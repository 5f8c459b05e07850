import { expandPlaceNameAliases } from './placeNameAliases';
import { createStopLocation, isSameStop, restoreStop } from '../places/stop';
import { matchesQuery, normalizeText } from './text';
import {
  PLACE_SLOTS,
  type Place,
  type PlaceSlot,
  type SearchResult,
  type Stop,
  type StoredStop,
} from '../types';

/** Keeps the provider's first results above the keyboard. */
export const MAX_STORED_SUGGESTION_COUNT = 4;

export interface SearchSuggestion {
  result: SearchResult;
  source: PlaceSlot | 'favourite' | 'recent' | 'provider';
}

export interface StoredLocations {
  places: Place[];
  favourites: StoredStop[];
  recentLocations: SearchResult[];
  recentStops: StoredStop[];
}

export function isPlaceSlot(
  source: SearchSuggestion['source'],
): source is PlaceSlot {
  return PLACE_SLOTS.some(slot => slot === source);
}

export function createStopResult(stop: Stop): SearchResult {
  const { name, town } = stop;
  const location = createStopLocation(stop);
  return { category: 'stop', name, town, location, stop, address: null };
}

function createPlaceResult({ location }: Place, name: string): SearchResult {
  return {
    category: 'address',
    name,
    town: '',
    location,
    stop: null,
    address: null,
  };
}

export function createSuggestions(
  results: SearchResult[],
  source: SearchSuggestion['source'],
): SearchSuggestion[] {
  return results.map(result => ({ result, source }));
}

/** Returns places, then favourites, then the other recents. */
export function listStoredSuggestions(
  { places, favourites, recentLocations, recentStops }: StoredLocations,
  getPlaceName: (slot: PlaceSlot) => string,
): SearchSuggestion[] {
  return removeRepeatedResults([
    ...places.map(place => ({
      result: createPlaceResult(place, getPlaceName(place.slot)),
      source: place.slot,
    })),
    ...createSuggestions(
      favourites.map(restoreStop).map(createStopResult),
      'favourite',
    ),
    ...createSuggestions(recentLocations, 'recent'),
    ...createSuggestions(
      recentStops.map(restoreStop).map(createStopResult),
      'recent',
    ),
  ]);
}

function isSameResult(first: SearchResult, second: SearchResult): boolean {
  return first.stop && second.stop
    ? isSameStop(first.stop, second.stop)
    : first.category === second.category &&
        first.name === second.name &&
        first.town === second.town;
}

function removeRepeatedResults(
  suggestions: SearchSuggestion[],
): SearchSuggestion[] {
  return suggestions.filter(
    ({ result }, index) =>
      suggestions.findIndex(other => isSameResult(other.result, result)) ===
      index,
  );
}

function normalizeSearchText(text: string): string {
  return normalizeText(expandPlaceNameAliases(text));
}

/** A town alone is no match: it would put every stored location above its station. */
function matchesStoredResult(
  { name, location, stop }: SearchResult,
  query: string,
): boolean {
  const [labelWithoutTown] = location.label.split(',');
  const nameText = normalizeSearchText(`${name} ${labelWithoutTown}`);
  const stationKeyword = stop?.kind === 'station' ? 'station' : '';
  const fullText = normalizeSearchText(
    `${stationKeyword} ${name} ${location.label}`,
  );
  return (
    matchesQuery(fullText, query) &&
    query.split(' ').some(word => matchesQuery(nameText, word))
  );
}

/** Lists the stored suggestions that match `text`, then the other provider results. */
export function mergeSuggestions(
  text: string,
  storedSuggestions: SearchSuggestion[],
  providerResults: SearchResult[],
): SearchSuggestion[] {
  const query = normalizeSearchText(text);
  const storedMatches = storedSuggestions
    .filter(({ result }) => query !== '' && matchesStoredResult(result, query))
    .slice(0, MAX_STORED_SUGGESTION_COUNT);
  // The provider has already merged its own results.
  const otherResults = providerResults.filter(
    result => !storedMatches.some(match => isSameResult(match.result, result)),
  );
  return [...storedMatches, ...createSuggestions(otherResults, 'provider')];
}
