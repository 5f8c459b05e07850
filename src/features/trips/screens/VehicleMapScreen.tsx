import type { ReactElement } from 'react';
import { createDepartureRowModel } from '../../../components/transit';
import {
  createTripDeparture,
  findSelectedStop,
} from '../../../domain/trips/trip';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { ScreenProps } from '../../../types/navigation';
import { useTrip } from '../../../data/hooks/useTrip';
import { useVehiclePosition } from '../../../data/hooks/useVehiclePosition';
import { useTripNavigation } from '../hooks/useTripNavigation';
import { VehicleMapScreenView } from './VehicleMapScreen.view';

export function VehicleMapScreen(
  props: ScreenProps<'VehicleMap'>,
): ReactElement {
  const { tripId, selectedStop: selection } = props.route.params;
  const { switchScreen, openStopBoard } = useTripNavigation(props);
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
      {
        now,
        direction: selection.direction,
        isFresh: loadState.status === 'fresh',
      },
    );

  return (
    <VehicleMapScreenView
      trip={trip}
      selectedStop={selectedStop}
      departureRow={departureRow}
      positionState={positionState}
      loadState={loadState}
      onDeparturePress={switchScreen}
      onStopPress={openStopBoard}
      onBackPress={props.navigation.goBack}
    />
  );
}
