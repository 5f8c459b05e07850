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

type AddressProblem = 'approximate' | 'noAddress' | 'lookupFailed';

interface CurrentAddress {
  findAddress: () => void;
  isLoading: boolean;
  problem: AddressProblem | null;
  locator: DeviceLocator;
}

/** Finds the device's position, labelled with the nearest street address. */
export function useCurrentAddress(
  onFound: (location: Location) => void,
): CurrentAddress {
  const { travelProvider } = useServices();
  const [problem, setProblem] = useState<AddressProblem | null>(null);
  const lookup = useMutation({
    mutationFn: (position: Coordinates) =>
      travelProvider.findNearestAddress(position),
    networkMode: 'always',
  });

  function lookUpAddress({ isApproximate, ...position }: LocationFix): void {
    if (isApproximate) {
      setProblem('approximate');
      return;
    }
    lookup.mutate(position, {
      onSuccess: address =>
        address === null
          ? setProblem('noAddress')
          : onFound({ ...address, ...position, type: 'gps' }),
      onError: () => setProblem('lookupFailed'),
    });
  }

  const locator = useDeviceLocator(lookUpAddress);

  return {
    findAddress() {
      Keyboard.dismiss();
      setProblem(null);
      locator.locateDevice();
    },
    isLoading: locator.isLocating || lookup.isPending,
    problem,
    locator,
  };
}
