import { useCallback, type ReactElement } from 'react';
import { createDepartureRowModel } from '../../../components/transit';
import {
  createTripDeparture,
  findSelectedStop,
} from '../../../domain/trips/trip';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { ScreenProps } from '../../../types/navigation';
import { useTrip } from '../../../data/hooks/useTrip';
import { useVehiclePosition } from '../../../data/hooks/useVehiclePosition';
import { VehicleMapScreenView } from './VehicleMapScreen.view';

export function VehicleMapScreen({
  navigation,
  route,
}: ScreenProps<'VehicleMap'>): ReactElement {
  const { tripId, selectedStop: selection } = route.params;
  const { trip, loadState } = useTrip(tripId);
  const positionState = useVehiclePosition(tripId);
  const now = useCurrentTime();

  const selectedStop = trip && findSelectedStop(trip, selection);
  const departure =
    trip &&
    createTripDeparture(
      trip,
      selectedStop ?? trip.stops[0],
      selection.direction,
    );
  const departureRow =
    departure &&
    createDepartureRowModel(
      { key: tripId, departure, isReplacement: false },
      { now, direction: 'departures', isFresh: loadState.status === 'fresh' },
    );

  const openTripDetail = useCallback(
    () => navigation.navigate('TripDetail', route.params, { pop: true }),
    [navigation, route.params],
  );

  return (
    <VehicleMapScreenView
      trip={trip}
      selectedStop={selectedStop}
      departureRow={departureRow}
      positionState={positionState}
      loadState={loadState}
      onDeparturePress={openTripDetail}
      onBackPress={navigation.goBack}
    />
  );
}
