import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DataAgeBanner } from '../../../components/states';
import { MapSheet, Text } from '../../../components/ui';
import type { NearbyStop } from '../../../domain/nearby/nearbyStops';
import type { DevicePosition } from '../../../services';
import { spacing } from '../../../theme';
import { AccuracyWarning } from '../components/AccuracyWarning';
import { NearbyMap } from '../components/NearbyMap';
import { NearbySkeleton } from '../components/NearbySkeleton';
import {
  NearbyStopList,
  type NearbyStopListProps,
} from '../components/NearbyStopList';
import { useSheetLayout } from '../hooks/useSheetLayout';

interface NearbyScreenViewProps extends NearbyStopListProps {
  position: DevicePosition | null;
  /** The list starts at its top again when this changes. */
  relocationCount: number;
  isPermissionLimited: boolean;
  nearbyStops: NearbyStop[];
}

export function NearbyScreenView({
  position,
  relocationCount,
  isPermissionLimited,
  nearbyStops,
  ...listProps
}: NearbyScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const { loadState, onOpenStop } = listProps;
  const hasStops = nearbyStops.length > 0;
  const sheet = useSheetLayout(!hasStops && loadState.status !== 'loading');

  return (
    <View
      style={styles.screen}
      onLayout={event =>
        sheet.updateScreenHeight(event.nativeEvent.layout.height)
      }
    >
      {position && (
        <NearbyMap
          position={position}
          nearbyStops={nearbyStops}
          bottomPadding={sheet.mapPadding}
          onOpenStop={onOpenStop}
        />
      )}
      {/* At height 0 all snap points coincide, and the sheet would stay collapsed. */}
      {sheet.mapPadding > 0 && (
        <MapSheet snapPoints={sheet.snapPoints} onChange={sheet.setSnapIndex}>
          {position ? (
            <NearbyStopList
              {...listProps}
              key={relocationCount}
              header={
                <AccuracyWarning
                  accuracyMeters={position.accuracyMeters}
                  isPermissionLimited={isPermissionLimited}
                />
              }
            />
          ) : (
            <>
              <Text variant="rowTitle" style={styles.locating}>
                {t('nearby.locating')}
              </Text>
              <NearbySkeleton />
            </>
          )}
        </MapSheet>
      )}
      {hasStops && (
        <DataAgeBanner loadState={loadState} position="overlay" showsError />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  locating: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
