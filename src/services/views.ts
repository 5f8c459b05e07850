import type { ClockTime } from '../domain/time/time';
import type { Coordinates, Mode } from '../domain/types';

export interface MapPolyline {
  id: string;
  coordinates: Coordinates[];
  color: string;
  isDotted?: boolean;
}

export type MapMarkerSymbol =
  /** A ring on a route, optionally with a visible label. */
  | { kind: 'routeStop'; color: string; label?: string }
  /** A stop that the traveller can open. */
  | { kind: 'stop'; color: string; mode: Mode }
  /** Animates to its new coordinates when they change. */
  | { kind: 'vehicle'; color: string; mode: Mode }
  | { kind: 'devicePosition' };

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  symbol: MapMarkerSymbol;
  accessibilityLabel: string;
}

export interface MapCamera {
  /** The camera fits `coordinates` on mount and whenever `key` changes. */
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
}

export interface TimePickerProps {
  value: ClockTime;
  onChange: (value: ClockTime) => void;
}
