import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { MapSheet, SectionTitle, type Action } from '../../../components/ui';
import { NEARBY_RADIUS_METERS } from '../../../domain/limits';
import type { NearbyStop } from '../../../domain/nearby';
import type { Stop } from '../../../domain/types';
import type { LoadState } from '../../../hooks/useLoadState';
import { formatDistance } from '../../../i18n/formatTransit';
import type { DevicePosition } from '../../../services';
import { AccuracyWarning } from '../components/AccuracyWarning';
import { NearbyMap } from '../components/NearbyMap';
import { NearbySkeleton } from '../components/NearbySkeleton';
import { NearbyStopList } from '../components/NearbyStopList';
import { styles } from './NearbyScreen.styles';

const SNAP_POINTS: [string, string, string] = ['22%', '58%', '98%'];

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
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [snapIndex, setSnapIndex] = useState(1);
  const sheetHeights = SNAP_POINTS.map(
    percentage => (height * parseFloat(percentage)) / 100,
  );
  const [collapsedHeight, initialHeight] = sheetHeights;
  const count = nearbyStops.length;
  const radius = formatDistance(NEARBY_RADIUS_METERS);

  return (
    <View
      style={styles.screen}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {position && (
        <NearbyMap
          position={position}
          nearbyStops={nearbyStops}
          bottomPadding={snapIndex === 0 ? collapsedHeight : initialHeight}
          onOpenStop={onOpenStop}
        />
      )}
      <MapSheet snapPoints={SNAP_POINTS} onChange={setSnapIndex}>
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
            visibleHeight={sheetHeights[snapIndex]}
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
    </View>
  );
}
