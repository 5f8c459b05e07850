import { useCallback, type ReactElement } from 'react';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { ScreenProps } from '../../../types/navigation';
import { useTrip } from '../../../data/hooks/useTrip';
import { createTripStopModels } from '../tripStopModel';
import { TripDetailScreenView } from './TripDetailScreen.view';

export function TripDetailScreen({
  navigation,
  route,
}: ScreenProps<'TripDetail'>): ReactElement {
  const { tripId, selectedStop } = route.params;
  const { trip, loadState } = useTrip(tripId);
  const now = useCurrentTime();

  const openStopBoard = useCallback(
    (stopIndex: number) => {
      const stop = trip?.stops[stopIndex];
      if (stop?.stopId && stop.coordinates) {
        navigation.navigate('StopBoard', {
          stop: { id: stop.stopId, name: stop.name, ...stop.coordinates },
        });
      }
    },
    [navigation, trip],
  );

  return (
    <TripDetailScreenView
      trip={trip}
      stops={trip ? createTripStopModels(trip, selectedStop, now) : []}
      loadState={loadState}
      onStopPress={openStopBoard}
      onMapPress={() =>
        navigation.navigate('VehicleMap', route.params, { pop: true })
      }
    />
  );
}
