import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { retryLoad } from '../../../components/states';
import { useSearch } from '../../../data/hooks/useSearch';
import { findAddressMatch } from '../../../domain/search/addressMatching';
import {
  buildAddressQuery,
  parseAddress,
  type ParsedAddress,
} from '../../../domain/search/addressParsing';
import type { SearchResult } from '../../../domain/types';
import type { LoadErrorKind } from '../../../data/hooks/useLoadState';
import type { ContactEntry } from '../contactEntries';

export interface UnresolvedAddress {
  entry: ContactEntry;
  /** Doubtful matches, which only the traveller can accept. */
  candidates: SearchResult[];
  errorKind: LoadErrorKind | null;
  isLoading: boolean;
}

export interface AddressLookup {
  loadingEntry: ContactEntry | null;
  unresolvedAddress: UnresolvedAddress | null;
  lookUpEntry: (entry: ContactEntry) => void;
  lookUpEditedText: (text: string) => void;
  cancelLookup: () => void;
}

/** Geocodes a contact's address, and calls `onResolved` only for a certain match. */
export function useAddressLookup(
  onResolved: (result: SearchResult) => void,
): AddressLookup {
  const [entry, setEntry] = useState<ContactEntry | null>(null);
  const [editedAddress, setEditedAddress] = useState<ParsedAddress | null>(
    null,
  );
  const address = entry && (editedAddress ?? entry.address);
  const text = address ? buildAddressQuery(address) : '';

  const { results, loadState } = useSearch(
    { text, scope: 'addresses' },
    address !== null,
  );
  const isLoading = loadState.status === 'loading' || loadState.isRefreshing;
  const errorKind = results ? null : loadState.errorKind;
  const match = address && findAddressMatch(address, results ?? []);
  const needsCorrection =
    match === null && Boolean(results || errorKind || editedAddress);

  const handleMatch = useEffectEvent(onResolved);
  useEffect(() => {
    if (match) {
      handleMatch(match);
    }
  }, [match]);

  const lookUpEntry = useCallback((nextEntry: ContactEntry) => {
    setEntry(nextEntry);
    setEditedAddress(null);
  }, []);

  function lookUpEditedText(editedText: string): void {
    const nextAddress = parseAddress(editedText);
    setEditedAddress(nextAddress);
    if (buildAddressQuery(nextAddress) === text) {
      retryLoad(loadState);
    }
  }

  return {
    loadingEntry: isLoading ? entry : null,
    unresolvedAddress:
      entry && needsCorrection
        ? {
            entry,
            candidates: results ?? [],
            errorKind,
            isLoading,
          }
        : null,
    lookUpEntry,
    lookUpEditedText,
    cancelLookup: () => setEntry(null),
  };
}
