import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TransitMap } from '../../../components/transit';
import { IconButton } from '../../../components/ui';
import type { Coordinates, Trip, TripStop } from '../../../domain/types';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { createMapOverlays, createTripRoute } from '../vehicleMapModel';

interface TripMapProps {
  trip: Trip;
  selectedStop: TripStop | undefined;
  vehicle: Coordinates | null;
  isLocating: boolean;
}

/** The camera moves when the first position request ends, then only on a recenter. */
export const TripMap = memo(function TripMap({
  trip,
  selectedStop,
  vehicle,
  isLocating,
}: TripMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [recenterCount, setRecenterCount] = useState(0);
  const route = useMemo(() => createTripRoute(trip), [trip]);
  const cameraCoordinates = vehicle
    ? [vehicle, selectedStop?.coordinates ?? vehicle]
    : route.coordinates;

  return (
    <View style={styles.map}>
      <TransitMap
        {...createMapOverlays({ trip, route, selectedStop, vehicle, colors })}
        camera={{
          key: `${isLocating}-${recenterCount}`,
          coordinates: cameraCoordinates,
        }}
        padding={{ top: top + sizes.touchTarget, bottom: radii.sheet }}
      />
      <IconButton
        icon={LocateFixed}
        isFloating
        accessibilityLabel={t('trips.recenter')}
        onPress={() => setRecenterCount(recenterCount + 1)}
        style={styles.recenterButton}
      />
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
