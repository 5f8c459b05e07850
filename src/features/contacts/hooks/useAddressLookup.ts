import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { retryLoad } from '../../../components/states';
import type { LoadErrorKind } from '../../../data/hooks/useLoadState';
import { useSearch } from '../../../data/hooks/useSearch';
import {
  resolveAddress,
  type AddressResolution,
} from '../../../domain/search/addressMatching';
import {
  buildAddressQuery,
  parseAddress,
  type ParsedAddress,
} from '../../../domain/search/addressParsing';
import type { Location, SearchResult } from '../../../domain/types';
import { useUserDataActions } from '../../../store';
import type { ContactEntry } from '../contactEntries';

export interface UnresolvedAddress {
  entry: ContactEntry;
  /** Null while the lookup is pending or has failed. */
  resolution: AddressResolution | null;
  errorKind: LoadErrorKind | null;
  isLoading: boolean;
}

export interface AddressLookup {
  loadingEntry: ContactEntry | null;
  unresolvedAddress: UnresolvedAddress | null;
  lookUpEntry: (entry: ContactEntry) => void;
  lookUpEditedText: (text: string) => void;
  selectCandidate: (result: SearchResult) => void;
  cancelLookup: () => void;
}

/** Calls `onResolved` for a certain match or the traveller's own choice, which it remembers. */
export function useAddressLookup(
  onResolved: (location: Location) => void,
): AddressLookup {
  const { setAddressCorrection } = useUserDataActions();
  const [entry, setEntry] = useState<ContactEntry | null>(null);
  const [editedAddress, setEditedAddress] = useState<ParsedAddress | null>(
    null,
  );
  const correctedLocation = entry?.correctedLocation;
  const address =
    entry && !correctedLocation ? (editedAddress ?? entry.address) : null;
  const text = address ? buildAddressQuery(address) : '';

  const { results, loadState } = useSearch(
    { text, scope: 'addresses' },
    address !== null,
  );
  // The postcode can belong to another town than the one in `text`.
  const postcodeText =
    address?.postcode && results && !resolveAddress(address, results).match
      ? `${address.postcode} ${address.houseNumber}`
      : '';
  const postcodeSearch = useSearch(
    { text: postcodeText, scope: 'addresses' },
    postcodeText !== '',
  );
  const isLoading =
    loadState.status === 'loading' ||
    loadState.isRefreshing ||
    (postcodeText !== '' && postcodeSearch.loadState.status === 'loading');
  const errorKind = results ? null : loadState.errorKind;
  const resolution =
    address && results && !isLoading
      ? resolveAddress(address, [...(postcodeSearch.results ?? []), ...results])
      : null;
  const location = correctedLocation ?? resolution?.match?.location;

  function acceptLocation(
    chosenLocation: Location,
    isCorrection: boolean,
  ): void {
    onResolved(chosenLocation);
    setEntry(null);
    if (entry && isCorrection) {
      void setAddressCorrection(entry.addressKey, chosenLocation);
    }
  }

  const handleLocation = useEffectEvent((resolvedLocation: Location) =>
    acceptLocation(
      resolvedLocation,
      editedAddress !== null && editedAddress !== entry?.address,
    ),
  );
  useEffect(() => {
    if (location) {
      handleLocation(location);
    }
  }, [location]);

  const lookUpEntry = useCallback((nextEntry: ContactEntry) => {
    setEntry(nextEntry);
    setEditedAddress(null);
  }, []);

  function lookUpEditedText(editedText: string): void {
    // The unchanged text has no postcode, so a retry uses the contact's own address.
    const isRetry = errorKind !== null && editedText === entry?.addressLabel;
    const nextAddress = isRetry ? entry.address : parseAddress(editedText);
    setEditedAddress(nextAddress);
    if (buildAddressQuery(nextAddress) === text) {
      void retryLoad(loadState);
    }
  }

  const needsCorrection =
    !location && Boolean(resolution || errorKind || editedAddress);
  return {
    loadingEntry: isLoading ? entry : null,
    unresolvedAddress:
      entry && needsCorrection
        ? { entry, resolution, errorKind, isLoading }
        : null,
    lookUpEntry,
    lookUpEditedText,
    selectCandidate: result => acceptLocation(result.location, true),
    cancelLookup: () => setEntry(null),
  };
}
