import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MapSheet, SectionTitle, type Action } from '../../../components/ui';
import { NEARBY_RADIUS_METERS } from '../../../domain/limits';
import type { NearbyStop } from '../../../domain/boards/nearby';
import type { Stop } from '../../../domain/types';
import type { LoadState } from '../../../data/hooks/useLoadState';
import { formatDistance } from '../../../i18n/formatTransit';
import type { DevicePosition } from '../../../services';
import { AccuracyWarning } from '../components/AccuracyWarning';
import { NearbyMap } from '../components/NearbyMap';
import { NearbySkeleton } from '../components/NearbySkeleton';
import { NearbyStopList } from '../components/NearbyStopList';
import { useSheetLayout } from '../hooks/useSheetLayout';
import { styles } from './NearbyScreen.styles';

interface NearbyScreenViewProps {
  position: DevicePosition | null;
  isPermissionLimited: boolean;
  nearbyStops: NearbyStop[];
  loadState: LoadState;
  searchAction: Action;
  onOpenStop: (stop: Stop) => void;
}

export function NearbyScreenView({
  position,
  isPermissionLimited,
  nearbyStops,
  loadState,
  searchAction,
  onOpenStop,
}: NearbyScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const count = nearbyStops.length;
  const isLoading = loadState.status === 'loading';
  const sheet = useSheetLayout(count === 0 && !isLoading);
  const radius = formatDistance(NEARBY_RADIUS_METERS);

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
      {sheet.height > 0 && (
        <MapSheet snapPoints={sheet.snapPoints} onChange={sheet.setSnapIndex}>
          <View style={styles.title}>
            <SectionTitle
              title={
                position ? t('nearby.title', { radius }) : t('nearby.locating')
              }
              caption={count > 0 ? t('nearby.stopCount', { count }) : undefined}
            />
          </View>
          {position ? (
            <NearbyStopList
              nearbyStops={nearbyStops}
              loadState={loadState}
              visibleHeight={sheet.height}
              header={
                <AccuracyWarning
                  accuracyMeters={position.accuracyMeters}
                  isPermissionLimited={isPermissionLimited}
                />
              }
              searchAction={searchAction}
              onOpenStop={onOpenStop}
            />
          ) : (
            <NearbySkeleton />
          )}
        </MapSheet>
      )}
    </View>
  );
}
