import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Coordinates, Location } from '../../../domain/types';
import { useServices } from '../../../services';
import {
  useDeviceLocator,
  type DeviceLocator,
  type LocationFix,
} from './useDeviceLocator';

type AddressErrorKind = 'approximate' | 'noAddress' | 'lookupFailed';

interface CurrentAddress {
  findAddress: () => void;
  isLoading: boolean;
  errorKind: AddressErrorKind | null;
  locator: DeviceLocator;
}

/** Finds the device's position, labelled with the nearest street address. */
export function useCurrentAddress(
  onFound: (location: Location) => void,
): CurrentAddress {
  const { travelProvider } = useServices();
  const [errorKind, setErrorKind] = useState<AddressErrorKind | null>(null);
  const lookup = useMutation({
    mutationFn: (position: Coordinates) =>
      travelProvider.findNearestAddress(position),
  });

  function lookUpAddress({ isApproximate, ...position }: LocationFix): void {
    if (isApproximate) {
      setErrorKind('approximate');
      return;
    }
    lookup.mutate(position, {
      onSuccess: address =>
        address === null
          ? setErrorKind('noAddress')
          : onFound({ ...address, ...position, type: 'gps' }),
      onError: () => setErrorKind('lookupFailed'),
    });
  }

  const locator = useDeviceLocator(lookUpAddress);

  return {
    findAddress() {
      Keyboard.dismiss();
      setErrorKind(null);
      locator.locateDevice();
    },
    isLoading: locator.isLocating || lookup.isPending,
    errorKind,
    locator,
  };
}
