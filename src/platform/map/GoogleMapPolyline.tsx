import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import type { MapPolyline } from '../../services';
import { convertToLatLng } from './mapGeometry';

// iOS measures dashes in metres. Android measures gaps in pixels and, with a
// round cap, draws each dash as a dot.
const DOT_PATTERN = Platform.select({ ios: [6, 6], default: [1, 12] });

/** Memoized, because a route can have thousands of coordinates. */
export const GoogleMapPolyline = memo(function GoogleMapPolyline({
  coordinates,
  color,
  isDotted,
}: MapPolyline): ReactElement {
  return (
    <Polyline
      coordinates={coordinates.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={isDotted ? 4 : 5}
      lineDashPattern={isDotted ? DOT_PATTERN : undefined}
      lineCap="round"
      lineJoin="round"
    />
  );
});
