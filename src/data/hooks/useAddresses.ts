import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Coordinates, Location } from '../../domain/types';
import {
  useDeviceLocator,
  type DeviceLocator,
  type LocationFix,
} from '../../hooks/useDeviceLocator';
import { fetchResponse } from '../providerQuery';
import { createNearestAddressQuery } from '../search/searchQuery';
import { useDataLayer } from './DataLayerContext';
import { useProviderQueries } from './useProviderQuery';

type AddressErrorKind = 'approximate' | 'noAddress' | 'lookupFailed';

interface CurrentAddress {
  findAddress: () => void;
  isLoading: boolean;
  errorKind: AddressErrorKind | null;
  locator: DeviceLocator;
}

interface NearestAddress {
  /** Null without a response, and where there is no address. */
  address: Location | null;
  isLoading: boolean;
}

export function useNearestAddress(
  position: Coordinates | null,
): NearestAddress {
  const dataLayer = useDataLayer();
  const result = useProviderQueries(
    position ? [createNearestAddressQuery(dataLayer, position)] : [],
  ).at(0);
  return {
    address: result?.value ?? null,
    isLoading: result?.dataState.status === 'loading',
  };
}

/** Finds the device's position, labelled with the nearest street address. */
export function useCurrentAddress(
  onFound: (location: Location) => void,
): CurrentAddress {
  const dataLayer = useDataLayer();
  const [errorKind, setErrorKind] = useState<AddressErrorKind | null>(null);
  const lookup = useMutation({
    mutationFn: (position: Coordinates) =>
      fetchResponse(dataLayer, createNearestAddressQuery(dataLayer, position)),
  });

  function lookUpAddress({ isApproximate, ...position }: LocationFix): void {
    if (isApproximate) {
      setErrorKind('approximate');
      return;
    }
    lookup.mutate(position, {
      onSuccess: ({ value: address }) =>
        address === null
          ? setErrorKind('noAddress')
          : onFound({ ...address, ...position, type: 'gps' }),
      onError: () => setErrorKind('lookupFailed'),
    });
  }

  const locator = useDeviceLocator(lookUpAddress);

  return {
    findAddress() {
      setErrorKind(null);
      locator.locateDevice();
    },
    isLoading: locator.isLocating || lookup.isPending,
    errorKind,
    locator,
  };
}
