import { groupItems, removeDuplicates } from '../../domain/collections';
import {
  formatAddress,
  parseAddress,
  type ParsedAddress,
} from '../../domain/search/addressParsing';
import { createQueryMatcher, normalizeText } from '../../domain/search/text';
import type { AddressCorrection, Location } from '../../domain/types';
import { i18n } from '../../i18n/i18n';
import type { Contact } from '../../services';

/** One address of one contact. */
export interface ContactEntry {
  key: string;
  name: string;
  address: ParsedAddress;
  addressLabel: string;
  /** Identifies the address without the contact, for a stored correction. */
  addressKey: string;
  correctedLocation?: Location;
  sortKey: string;
  searchText: string;
}

/** Keeps a name of only emoji, which normalizeText reduces to nothing. */
function normalizeName(name: string): string {
  return normalizeText(name) || name.trim().toLowerCase();
}

function createEntries(contact: Contact): ContactEntry[] {
  const name = contact.name.trim() || i18n.t('contacts.unnamed');
  const sortKey = normalizeName(name);

  return contact.postalAddresses.map(({ street, postcode, town }) => {
    const address = parseAddress(`${street}, ${postcode}`, town);
    const addressLabel = formatAddress(address);
    const addressKey = normalizeText(`${addressLabel} ${address.postcode}`);
    return {
      key: `${name}\n${addressKey}`,
      name,
      address,
      addressLabel,
      addressKey,
      sortKey,
      // join returns a flat string, which is faster to search than a concatenation.
      searchText: [sortKey, addressKey].join(' '),
    };
  });
}

/** Avoids localeCompare, which on Hermes calls the platform for each comparison. */
function compareEntries(first: ContactEntry, second: ContactEntry): number {
  return (
    Number(first.sortKey > second.sortKey) -
    Number(first.sortKey < second.sortKey)
  );
}

/** Of entries that read the same, only those with different postcodes are distinct. */
function selectDistinctEntries(entries: ContactEntry[]): ContactEntry[] {
  const postcodeEntries = removeDuplicates(
    entries.filter(({ address }) => address.postcode !== ''),
    ({ address }) => address.postcode,
  );
  if (postcodeEntries.length < 2) {
    return [postcodeEntries.at(0) ?? entries[0]];
  }
  return postcodeEntries.map(entry => {
    const town = `${entry.address.postcode} ${entry.address.town}`;
    return {
      ...entry,
      addressLabel: formatAddress({ ...entry.address, town }),
    };
  });
}

/** Returns one entry per address, sorted by name. Copies from other accounts appear once. */
export function buildContactEntries(contacts: Contact[]): ContactEntry[] {
  return groupItems(
    contacts.flatMap(createEntries).filter(entry => entry.addressLabel !== ''),
    ({ name, addressLabel }) => `${name}\n${normalizeText(addressLabel)}`,
  )
    .flatMap(entries =>
      entries.length > 1 ? selectDistinctEntries(entries) : entries,
    )
    .sort(compareEntries);
}

export function applyCorrections(
  entries: ContactEntry[],
  corrections: AddressCorrection[],
): ContactEntry[] {
  const locations = new Map(
    corrections.map(({ addressKey, location }) => [addressKey, location]),
  );
  return entries.map(entry => {
    const correctedLocation = locations.get(entry.addressKey);
    return correctedLocation ? { ...entry, correctedLocation } : entry;
  });
}

export function filterContactEntries(
  entries: ContactEntry[],
  text: string,
): ContactEntry[] {
  const isMatch = createQueryMatcher(normalizeName(text));
  return entries.filter(entry => isMatch(entry.searchText));
}
