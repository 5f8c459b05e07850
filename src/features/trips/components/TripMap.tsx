import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TransitMap } from '../../../components/transit';
import { IconButton } from '../../../components/ui';
import { createTripRoute } from '../../../domain/trips/tripRoute';
import type { Coordinates, Trip, TripStop } from '../../../domain/types';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import {
  createMapOverlays,
  getCameraCoordinates,
  getStopMarkerId,
} from '../vehicleMapModel';

interface TripMapProps {
  trip: Trip;
  selectedStop: TripStop | undefined;
  vehicle: Coordinates | null;
  onStopPress: (stop: TripStop) => void;
}

/** The camera follows the vehicle until the traveller moves the map; a recenter resumes it. */
export const TripMap = memo(function TripMap({
  trip,
  selectedStop,
  vehicle,
  onStopPress,
}: TripMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [recenterCount, setRecenterCount] = useState(0);
  const [pausedCameraKey, setPausedCameraKey] = useState<string | null>(null);
  const route = useMemo(() => createTripRoute(trip), [trip]);
  const cameraKey =
    pausedCameraKey ?? [recenterCount, vehicle?.lat, vehicle?.lon].join();

  function recenterMap(): void {
    setPausedCameraKey(null);
    setRecenterCount(recenterCount + 1);
  }

  function openMarkerStop(markerId: string): void {
    const routeStop = route.stops.find(
      (_, index) => getStopMarkerId(index) === markerId,
    );
    if (routeStop) {
      onStopPress(routeStop.stop);
    }
  }

  return (
    <View style={styles.map}>
      <TransitMap
        {...createMapOverlays({ trip, route, selectedStop, vehicle, colors })}
        camera={{
          key: cameraKey,
          coordinates: getCameraCoordinates(route, selectedStop, vehicle),
        }}
        padding={{
          top: top + sizes.touchTarget,
          bottom: radii.sheet + spacing.sm,
        }}
        onGestureStart={() => setPausedCameraKey(cameraKey)}
        onMarkerPress={openMarkerStop}
      >
        <IconButton
          icon={LocateFixed}
          isFloating
          color={pausedCameraKey === null ? 'primaryText' : 'text'}
          accessibilityLabel={t('trips.recenter')}
          onPress={recenterMap}
          style={styles.recenterButton}
        />
      </TransitMap>
    </View>
  );
});

const styles = StyleSheet.create({
  // The map continues under the rounded corners of the panel below it.
  map: { flex: 1, marginBottom: -radii.sheet },
  recenterButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: radii.sheet + spacing.lg,
  },
});
