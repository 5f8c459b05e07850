import {
  formatAddress,
  parseAddress,
  type ParsedAddress,
} from '../../domain/search/addressParsing';
import { matchesQuery, normalizeText } from '../../domain/search/text';
import { i18n } from '../../i18n/i18n';
import type { Contact } from '../../services';

/** One address of one contact. */
export interface ContactEntry {
  key: string;
  name: string;
  address: ParsedAddress;
  addressLabel: string;
  sortKey: string;
  searchText: string;
}

/** Keeps a name in a non-Latin script, which normalizeText reduces to nothing. */
function normalizeName(name: string): string {
  return normalizeText(name) || name.trim().toLowerCase();
}

function createEntries(contact: Contact): ContactEntry[] {
  const name = contact.name.trim() || i18n.t('contacts.unnamed');
  const sortKey = normalizeName(name);

  return contact.postalAddresses.map(({ street, postcode, town }) => {
    const address = parseAddress(`${street}, ${postcode}`, town);
    const addressLabel = formatAddress(address);
    const searchText = `${sortKey} ${normalizeText(addressLabel)}`;
    return {
      key: `${name}\n${addressLabel}`,
      name,
      address,
      addressLabel,
      sortKey,
      searchText,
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

/** Returns one entry per address, sorted by name. Copies from other accounts appear once. */
export function buildContactEntries(contacts: Contact[]): ContactEntry[] {
  const entriesByKey = new Map(
    contacts
      .flatMap(createEntries)
      .filter(entry => entry.addressLabel !== '')
      .map(entry => [entry.key, entry]),
  );
  return [...entriesByKey.values()].sort(compareEntries);
}

export function filterContactEntries(
  entries: ContactEntry[],
  text: string,
): ContactEntry[] {
  const query = normalizeName(text);
  return entries.filter(entry => matchesQuery(entry.searchText, query));
}
