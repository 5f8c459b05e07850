import { MAX_SEARCH_TEXT_LENGTH, MIN_SEARCH_TEXT_LENGTH } from '../limits';
import { containsPostcode } from './postcode';

type EmptySearchReason = 'tooShort' | 'tooLong' | 'postcode' | 'noResults';

/** Reports whether `text` is long enough to start a search. */
export function isSearchActive(text: string): boolean {
  return text.trim().length >= MIN_SEARCH_TEXT_LENGTH;
}

export function isSearchTextTooLong(text: string): boolean {
  return text.trim().length > MAX_SEARCH_TEXT_LENGTH;
}

/** Returns one form for texts that differ only in case and spaces. */
export function getSearchTextKey(text: string): string {
  return text.trim().replace(/\s+/g, ' ').toLowerCase();
}

/** A geocoder rarely indexes postcodes, and needs more than the minimum text length. */
export function getEmptySearchReason(text: string): EmptySearchReason {
  if (isSearchTextTooLong(text)) {
    return 'tooLong';
  }
  if (text.trim().length <= MIN_SEARCH_TEXT_LENGTH) {
    return 'tooShort';
  }
  return containsPostcode(text) ? 'postcode' : 'noResults';
}
