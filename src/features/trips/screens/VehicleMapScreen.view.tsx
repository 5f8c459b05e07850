import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProviderContent } from '../../../components/states';
import {
  DepartureRow,
  DepartureRowSkeleton,
  type DepartureRowModel,
} from '../../../components/transit';
import { MapBackButton, Skeleton } from '../../../components/ui';
import type { Trip, TripStop } from '../../../domain/types';
import { useBottomInset } from '../../../hooks/useBottomInset';
import type { LoadState } from '../../../data/hooks/useLoadState';
import { spacing } from '../../../theme';
import { PositionStatus } from '../components/PositionStatus';
import { TripMap } from '../components/TripMap';
import type { VehiclePositionState } from '../../../data/hooks/useVehiclePosition';
import { useStyles } from './VehicleMapScreen.styles';

interface VehicleMapScreenViewProps {
  trip: Trip | undefined;
  selectedStop: TripStop | undefined;
  departureRow: DepartureRowModel | undefined;
  positionState: VehiclePositionState;
  loadState: LoadState;
  onDeparturePress: () => void;
  onBackPress: () => void;
}

export function VehicleMapScreenView({
  trip,
  selectedStop,
  departureRow,
  positionState,
  loadState,
  onDeparturePress,
  onBackPress,
}: VehicleMapScreenViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.lg;

  return (
    <View style={styles.screen}>
      {trip && (
        <TripMap
          trip={trip}
          selectedStop={selectedStop}
          vehicle={positionState.position}
          isLocating={positionState.isLocating}
        />
      )}
      <View style={[styles.panel, { paddingBottom }]}>
        <ProviderContent
          loadState={loadState}
          isBottomAligned
          skeleton={
            <Skeleton>
              <DepartureRowSkeleton />
            </Skeleton>
          }
        >
          {departureRow && (
            <DepartureRow {...departureRow} onPress={onDeparturePress} />
          )}
          <View style={styles.positionStatus}>
            <PositionStatus {...positionState} />
          </View>
        </ProviderContent>
      </View>
      <MapBackButton onPress={onBackPress} />
    </View>
  );
}
