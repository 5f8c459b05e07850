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
import {
  createStylesHook,
  FLOATING_SHADOW,
  radii,
  spacing,
} from '../../../theme';
import { PositionStatus } from '../components/PositionStatus';
import { TripMap } from '../components/TripMap';
import type { VehiclePositionState } from '../../../data/hooks/useVehiclePosition';

interface VehicleMapScreenViewProps {
  trip: Trip | undefined;
  selectedStop: TripStop | undefined;
  departureRow: DepartureRowModel | undefined;
  positionState: VehiclePositionState;
  loadState: LoadState;
  onDeparturePress: () => void;
  onStopPress: (stop: TripStop) => void;
  onBackPress: () => void;
}

export function VehicleMapScreenView({
  trip,
  selectedStop,
  departureRow,
  positionState,
  loadState,
  onDeparturePress,
  onStopPress,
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
          onStopPress={onStopPress}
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

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    maxHeight: '80%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.cardBackground,
    boxShadow: FLOATING_SHADOW,
  },
  positionStatus: { paddingHorizontal: spacing.lg },
}));
