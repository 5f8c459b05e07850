import { MAX_PLACE_NAME_LENGTH } from '../limits';
import { normalizeText } from '../search/text';
import type { OwnPlace, Place, StandardPlace } from '../types';

/** Includes zero-width spaces and direction marks, but not the joiner of an emoji sequence. */
const WHITESPACE_PATTERN = /[\s\u200b\u200e\u200f\u2060]+/g;

export type PlaceNameErrorKind = 'empty' | 'tooLong' | 'duplicate';

export function isOwnPlace(place: Place): place is OwnPlace {
  return 'name' in place;
}

export function selectStandardPlaces(places: Place[]): StandardPlace[] {
  return places.filter((place): place is StandardPlace => !isOwnPlace(place));
}

export function cleanPlaceName(text: string): string {
  return text.replace(WHITESPACE_PATTERN, ' ').trim();
}

/** normalizeText reduces a name of only emoji to nothing. */
function getNameKey(name: string): string {
  return normalizeText(name) || name;
}

export function validatePlaceName(
  name: string,
  usedNames: string[],
): PlaceNameErrorKind | null {
  if (name === '') {
    return 'empty';
  }
  if (Array.from(name).length > MAX_PLACE_NAME_LENGTH) {
    return 'tooLong';
  }
  return usedNames.map(getNameKey).includes(getNameKey(name))
    ? 'duplicate'
    : null;
}
