import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { MapSymbol } from '../../../src/components/transit/MapSymbol';
import type { MapMarker, MapViewProps } from '../../../src/services';
import { createProjection, type Point, type Size } from './createProjection';
import { MapBackground } from './MapBackground';

interface FakeMarkerProps {
  marker: MapMarker;
  point: Point;
  onPress: MapViewProps['onMarkerPress'];
}

function FakeMarker({ marker, point, onPress }: FakeMarkerProps): ReactElement {
  const symbol = <MapSymbol symbol={marker.symbol} />;
  const transform = [
    { translateX: point.x },
    { translateY: point.y },
    { translateX: '-50%' },
    { translateY: '-50%' },
  ] as const;
  const commonProps = {
    'aria-label': marker.accessibilityLabel,
    style: [styles.marker, { transform }],
  };

  return onPress ? (
    <Pressable
      {...commonProps}
      role="button"
      onPress={() => onPress(marker.id)}
    >
      {symbol}
    </Pressable>
  ) : (
    <View {...commonProps} accessible role="img">
      {symbol}
    </View>
  );
}

/** Draws the map's props in SVG, without tiles or gestures. */
export function FakeMapView({
  camera,
  polylines,
  markers,
  padding,
  onMarkerPress,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [fittedCamera, setFittedCamera] = useState(camera);
  if (camera.key !== fittedCamera.key) {
    setFittedCamera(camera);
  }
  const projection = createProjection(fittedCamera.coordinates, size, padding);

  return (
    <View
      testID="map"
      style={styles.map}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <Svg width="100%" height="100%" aria-hidden>
        <MapBackground projection={projection} />
        {polylines.map(({ id, coordinates, color, isDotted }) => (
          <Polyline
            key={id}
            testID="map-polyline"
            points={coordinates
              .map(projection.projectCoordinates)
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={isDotted ? 4 : 5}
            strokeDasharray={isDotted ? '0.1 8' : undefined}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {markers.map(marker => (
        <FakeMarker
          key={marker.id}
          marker={marker}
          point={projection.projectCoordinates(marker.coordinates)}
          onPress={onMarkerPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  marker: { position: 'absolute', left: 0, top: 0 },
});
