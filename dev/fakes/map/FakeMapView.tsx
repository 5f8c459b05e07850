import { useRef, useState, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import {
  getSymbolZIndex,
  MapSymbol,
} from '../../../src/components/transit/MapSymbol';
import type { MapMarker, MapViewProps } from '../../../src/services';
import { createProjection, type Point, type Size } from './createProjection';
import { MapBackground } from './MapBackground';

const NO_OFFSET: Point = { x: 0, y: 0 };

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
    style: [
      styles.marker,
      { transform, zIndex: getSymbolZIndex(marker.symbol) },
    ],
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

/** Draws the map's props in SVG, without tiles. It can be dragged, but not zoomed. */
export function FakeMapView({
  camera,
  polylines,
  markers,
  padding,
  onMarkerPress,
  onGestureStart,
  onGestureEnd,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [fittedCamera, setFittedCamera] = useState(camera);
  const [offset, setOffset] = useState(NO_OFFSET);
  const dragRef = useRef({ origin: NO_OFFSET, hasMoved: false });
  if (camera.key !== fittedCamera.key) {
    setFittedCamera(camera);
    setOffset(NO_OFFSET);
  }
  const projection = createProjection(
    fittedCamera.coordinates,
    size,
    padding,
    offset,
  );

  function startDrag({
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent): void {
    const origin = { x: pageX - offset.x, y: pageY - offset.y };
    dragRef.current = { origin, hasMoved: false };
  }

  function continueDrag({
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent): void {
    const { origin, hasMoved } = dragRef.current;
    if (!hasMoved) {
      dragRef.current.hasMoved = true;
      onGestureStart?.();
    }
    setOffset({ x: pageX - origin.x, y: pageY - origin.y });
  }

  function endDrag(): void {
    if (dragRef.current.hasMoved) {
      onGestureEnd?.(projection.center);
    }
  }

  return (
    <View
      testID="map"
      style={styles.map}
      onLayout={event => setSize(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      onResponderRelease={endDrag}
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
  map: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    userSelect: 'none',
  },
  marker: { position: 'absolute', left: 0, top: 0 },
});
