import { findFocusedRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { getTripStopReference } from '../../../domain/trips/trip';
import type { TripStop } from '../../../domain/types';
import type { ScreenProps, TripParams } from '../../../types/navigation';

type TripScreenName = 'TripDetail' | 'VehicleMap';

interface TripNavigation {
  /** Switches between the stop list and the map of this trip. */
  switchScreen: () => void;
  openStopBoard: (stop: TripStop) => void;
}

export function useTripNavigation({
  navigation,
  route,
}: ScreenProps<'TripDetail'> | ScreenProps<'VehicleMap'>): TripNavigation {
  const { name, params } = route;

  const switchScreen = useCallback(() => {
    const otherName: TripScreenName =
      name === 'TripDetail' ? 'VehicleMap' : 'TripDetail';
    // Popping to an earlier screen of that name would drop the screens in between.
    const previousRoute = findFocusedRoute({
      routes: navigation.getState().routes.slice(-2, -1),
    });
    if (
      previousRoute?.name === otherName &&
      (previousRoute.params as TripParams).tripId === params.tripId
    ) {
      navigation.goBack();
    } else {
      navigation.push(otherName, params);
    }
  }, [name, navigation, params]);

  const openStopBoard = useCallback(
    (tripStop: TripStop) => {
      const stop = getTripStopReference(tripStop);
      if (stop) {
        navigation.push('StopBoard', { stop });
      }
    },
    [navigation],
  );

  return { switchScreen, openStopBoard };
}
