import type { ClockTime } from '../domain/time/time';
import type { Coordinates, Mode } from '../domain/types';

export interface MapPolyline {
  id: string;
  coordinates: Coordinates[];
  color: string;
  isDotted?: boolean;
}

/** In drawing order: the device position covers every other shape. */
type MapMarkerShape =
  /** A ring on a route. */
  | { kind: 'routeStop'; color: string }
  /** A stop that the traveller can open. `platform` replaces the icon of `mode`. */
  | { kind: 'stop'; color: string; mode: Mode; platform?: string | null }
  | { kind: 'destination' }
  /** Animates to its new coordinates when they change. */
  | { kind: 'vehicle'; color: string; mode: Mode }
  | { kind: 'devicePosition' };

export type MapMarkerSymbol = MapMarkerShape & {
  /** A visible name above the shape. */
  label?: string;
  /** Moves the label to the right, in dp. */
  labelOffsetX?: number;
  isLabelBelow?: boolean;
  /** Inverts the colours of the label. */
  isLabelProminent?: boolean;
};

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  symbol: MapMarkerSymbol;
  accessibilityLabel: string;
}

export interface MapCamera {
  /** The camera fits `coordinates` on mount, and animates to them when `key` changes. */
  key: string;
  coordinates: Coordinates[];
}

/** The map fills its parent. */
export interface MapViewProps {
  camera: MapCamera;
  polylines: MapPolyline[];
  markers: MapMarker[];
  /** The heights in dp that the status bar and a sheet cover. */
  padding: { top: number; bottom: number };
  onMarkerPress?: (markerId: string) => void;
  /** The traveller starts to pan or zoom. A change of `camera` does not call it. */
  onGestureStart?: () => void;
  /** The map is at rest after a gesture. `center` is the middle of the area inside `padding`. */
  onGestureEnd?: (center: Coordinates) => void;
}

export interface TimePickerProps {
  value: ClockTime;
  onChange: (value: ClockTime) => void;
}
