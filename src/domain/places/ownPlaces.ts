import { MAX_PLACE_NAME_LENGTH } from '../limits';
import { normalizeText } from '../search/text';
import type { OwnPlace, Place, StandardPlace } from '../types';

export type PlaceNameErrorKind = 'empty' | 'tooLong' | 'duplicate';

export function isOwnPlace(place: Place): place is OwnPlace {
  return 'name' in place;
}

export function selectStandardPlaces(places: Place[]): StandardPlace[] {
  return places.filter((place): place is StandardPlace => !isOwnPlace(place));
}

export function cleanPlaceName(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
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
