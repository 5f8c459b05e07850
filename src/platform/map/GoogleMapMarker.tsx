import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { getSymbolZIndex, MapSymbol } from '../../components/transit/MapSymbol';
import type { MapMarker, MapMarkerSymbol, MapViewProps } from '../../services';
import { useTheme } from '../../theme';
import { convertToLatLng } from './mapGeometry';
import { useAnimatedCoordinates } from './useAnimatedCoordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const VIEW_TRACKING_DURATION_MS = 500;
const VEHICLE_ANIMATION_DURATION_MS = 1000;

interface GoogleMapMarkerProps {
  marker: MapMarker;
  onPress: MapViewProps['onMarkerPress'];
}

/**
 * Google Maps converts a tracked marker view to a bitmap on every frame, so
 * tracking stays enabled only until a changed `symbol` or theme has been drawn.
 */
function useViewTracking(symbol: MapMarkerSymbol): boolean {
  const appearanceKey = JSON.stringify([symbol, useTheme().isDark]);
  const [drawnKey, setDrawnKey] = useState<string | null>(null);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setDrawnKey(appearanceKey),
      VIEW_TRACKING_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [appearanceKey]);

  return appearanceKey !== drawnKey;
}

function SymbolMarker({ marker, onPress }: GoogleMapMarkerProps): ReactElement {
  const isTrackingView = useViewTracking(marker.symbol);
  return (
    <Marker
      identifier={marker.id}
      coordinate={convertToLatLng(marker.coordinates)}
      anchor={CENTER_ANCHOR}
      zIndex={getSymbolZIndex(marker.symbol)}
      tracksViewChanges={isTrackingView}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => onPress?.(marker.id)}
    >
      {/* Android sizes the bitmap from the first native child. */}
      <View collapsable={false}>
        <MapSymbol symbol={marker.symbol} />
      </View>
    </Marker>
  );
}

function VehicleMarker({
  marker,
  onPress,
}: GoogleMapMarkerProps): ReactElement {
  const durationMs = useReducedMotion() ? 0 : VEHICLE_ANIMATION_DURATION_MS;
  const coordinates = useAnimatedCoordinates(marker.coordinates, durationMs);
  return <SymbolMarker marker={{ ...marker, coordinates }} onPress={onPress} />;
}

export function GoogleMapMarker(props: GoogleMapMarkerProps): ReactElement {
  return props.marker.symbol.kind === 'vehicle' ? (
    <VehicleMarker {...props} />
  ) : (
    <SymbolMarker {...props} />
  );
}
