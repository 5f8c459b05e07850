import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ProviderContent } from '../../../components/states';
import {
  DepartureRow,
  DepartureRowSkeleton,
  type DepartureRowModel,
} from '../../../components/transit';
import { MapBackButton, SheetSurface, Skeleton } from '../../../components/ui';
import type { Trip, TripStop } from '../../../domain/types';
import { useBottomInset } from '../../../hooks/useBottomInset';
import type { LoadState } from '../../../data/hooks/useLoadState';
import { spacing } from '../../../theme';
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
      <SheetSurface style={[styles.panel, { paddingBottom }]}>
        <ProviderContent
          loadState={loadState}
          isBottomAligned
          skeleton={
            <Skeleton>
              <DepartureRowSkeleton />
            </Skeleton>
          }
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {departureRow && (
              <DepartureRow {...departureRow} onPress={onDeparturePress} />
            )}
            <View style={styles.positionStatus}>
              <PositionStatus {...positionState} />
            </View>
          </ScrollView>
        </ProviderContent>
      </SheetSurface>
      <MapBackButton onPress={onBackPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  panel: { maxHeight: '70%', overflow: 'hidden' },
  content: { paddingTop: spacing.sm },
  positionStatus: { paddingHorizontal: spacing.lg },
});
