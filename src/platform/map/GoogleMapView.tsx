import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  PROVIDER_GOOGLE,
  type Details,
  type Region,
} from 'react-native-maps';
import type { MapViewProps } from '../../services';
import { useTheme } from '../../theme';
import {
  darkMapStyle,
  lightMapStyle,
  MAP_EDGE_PADDING,
} from '../../theme/mapStyles';
import { GoogleMapMarker } from './GoogleMapMarker';
import { GoogleMapPolyline } from './GoogleMapPolyline';
import { calculateRegion, getRegionCorners } from './mapGeometry';

/** Google Maps cannot fit a region when the padding leaves no visible area. */
const MIN_VISIBLE_HEIGHT = 120;
/**
 * Android runs a view command before the props of the same frame, and a new
 * `mapPadding` cancels the camera's animation. A fit therefore waits for the props.
 */
const FIT_DELAY_MS = 50;

export function GoogleMapView({
  camera,
  polylines,
  markers,
  padding,
  onMarkerPress,
  onGestureStart,
  onGestureEnd,
}: MapViewProps): ReactElement {
  const { isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const fittedKeyRef = useRef<string | null>(null);
  const [initialRegion] = useState(() => calculateRegion(camera.coordinates));
  const [isMapReady, setIsMapReady] = useState(false);
  const [height, setHeight] = useState(0);
  const canMoveCamera = isMapReady && height > 0;
  const maxBottomPadding = Math.max(
    height - padding.top - MIN_VISIBLE_HEIGHT,
    0,
  );

  useEffect(() => {
    if (!canMoveCamera || camera.key === fittedKeyRef.current) {
      return;
    }
    const timeoutId = setTimeout(() => {
      mapRef.current?.fitToCoordinates(
        getRegionCorners(calculateRegion(camera.coordinates)),
        {
          edgePadding: MAP_EDGE_PADDING,
          animated: fittedKeyRef.current !== null,
        },
      );
      fittedKeyRef.current = camera.key;
    }, FIT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [canMoveCamera, camera]);

  function handleMoveStart(_: Region, { isGesture }: Details): void {
    if (isGesture) {
      onGestureStart?.();
    }
  }

  // Both SDKs derive the region from the visible region, which excludes mapPadding.
  function handleMoveEnd(region: Region, { isGesture }: Details): void {
    if (isGesture) {
      onGestureEnd?.({ lat: region.latitude, lon: region.longitude });
    }
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        customMapStyle={isDark ? darkMapStyle : lightMapStyle}
        initialRegion={initialRegion}
        mapPadding={{
          top: padding.top,
          right: 0,
          bottom: Math.min(padding.bottom, maxBottomPadding),
          left: 0,
        }}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        showsIndoors={false}
        toolbarEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        onRegionChangeStart={handleMoveStart}
        onRegionChangeComplete={handleMoveEnd}
      >
        {polylines.map(polyline => (
          <GoogleMapPolyline key={polyline.id} {...polyline} />
        ))}
        {markers.map(marker => (
          <GoogleMapMarker
            key={marker.id}
            marker={marker}
            onPress={onMarkerPress}
          />
        ))}
      </MapView>
    </View>
  );
}
