import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TransitMap } from '../../../components/transit';
import { IconButton } from '../../../components/ui';
import {
  roundPosition,
  type NearbyStop,
} from '../../../domain/nearby/nearbyStops';
import { getPrimaryMode } from '../../../domain/places/stop';
import { getStopKey } from '../../../domain/boards/stopBoard';
import type { Coordinates, Stop } from '../../../domain/types';
import { i18n } from '../../../i18n/i18n';
import type { MapCamera, MapMarker } from '../../../services';
import { MODE_COLORS, spacing } from '../../../theme';

/** One name above its pin and one below, so that they cannot overlap. */
const NAMED_STOP_COUNT = 2;
const LABEL_MARGIN = spacing.md;

interface NearbyMapProps {
  position: Coordinates;
  nearbyStops: NearbyStop[];
  bottomPadding: number;
  onOpenStop: (stop: Stop) => void;
}

function createStopMarker(stop: Stop, namedStops: Stop[]): MapMarker {
  const mode = getPrimaryMode(stop.modes);
  return {
    id: getStopKey(stop),
    coordinates: stop,
    symbol: {
      kind: 'stop',
      mode,
      color: MODE_COLORS[mode],
      ...(namedStops.includes(stop) && {
        label: stop.name,
        isLabelBelow: namedStops.some(({ lat }) => lat > stop.lat),
      }),
    },
    accessibilityLabel: `${i18n.t(`transit.stopKind.${mode}`)} ${stop.name}`,
  };
}

export const NearbyMap = memo(function NearbyMap({
  position,
  nearbyStops,
  bottomPadding,
  onOpenStop,
}: NearbyMapProps): ReactElement {
  const { t } = useTranslation();
  const [recenterCount, setRecenterCount] = useState(0);
  const stops = nearbyStops.map(({ stop }) => stop);
  const namedStops = stops.slice(0, NAMED_STOP_COUNT);

  // The camera follows a move to another grid cell or nearest stop, not each position fix.
  const camera: MapCamera = {
    key: JSON.stringify([
      roundPosition(position),
      stops.at(0)?.id,
      recenterCount,
    ]),
    coordinates: [position, ...namedStops],
  };
  const deviceMarker: MapMarker = {
    id: 'devicePosition',
    coordinates: position,
    symbol: { kind: 'devicePosition' },
    accessibilityLabel: t('nearby.devicePosition'),
  };

  function openMarker(markerId: string): void {
    const stop = stops.find(item => getStopKey(item) === markerId);
    if (stop) {
      onOpenStop(stop);
    }
  }

  return (
    <TransitMap
      camera={camera}
      polylines={[]}
      markers={[
        deviceMarker,
        ...stops.map(stop => createStopMarker(stop, namedStops)),
      ]}
      padding={{ top: LABEL_MARGIN, bottom: bottomPadding + LABEL_MARGIN }}
      onMarkerPress={openMarker}
    >
      <IconButton
        icon={LocateFixed}
        isFloating
        accessibilityLabel={t('nearby.recenter')}
        onPress={() => setRecenterCount(count => count + 1)}
        style={styles.recenterButton}
      />
    </TransitMap>
  );
});

const styles = StyleSheet.create({
  recenterButton: { position: 'absolute', top: spacing.md, right: spacing.md },
});
