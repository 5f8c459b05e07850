import type { BoardDirection } from './board';
import type { Line, Notice } from './line';
import type { Coordinates } from './location';

export interface EncodedPolyline {
  points: string;
  precision: number;
}

export interface TripStop {
  name: string;
  stopId: string | null;
  /** Null when the provider has no position or reports 0,0. */
  coordinates: Coordinates | null;
  /** The planned arrival; at the first stop of a trip, the planned departure. */
  time: string;
  expectedTime: string | null;
  /** The planned departure; at the last stop of a trip, the planned arrival. */
  departureTime: string;
  expectedDepartureTime: string | null;
  platform: string | null;
  plannedPlatform: string | null;
  cancelled: boolean;
  /** False where the timetable forbids it, like `canAlight`. See also `cancelled`. */
  canBoard: boolean;
  canAlight: boolean;
}

/** The traveller's call on a trip. A loop trip calls twice at one stop. */
export interface SelectedTripStop {
  stopId: string | null;
  plannedTime: string;
  direction: BoardDirection;
}

/** The trip as which a vehicle continues, with its first call. */
export interface TripContinuation extends Line {
  tripId: string;
  destination: string;
  stopId: string | null;
  plannedTime: string;
}

/** One run of one vehicle. */
export interface Trip extends Line {
  id: string;
  /** The headsign. `getTripDestination` tells where the vehicle really goes. */
  destination: string;
  operator: string | null;
  stops: TripStop[];
  continuation: TripContinuation | null;
  /** Null when the provider has no shape; the route then joins the stops. */
  geometry: EncodedPolyline | null;
  cancelled: boolean;
  realtime: boolean;
  notices: Notice[];
}

export interface VehiclePosition extends Coordinates {
  tripId: string;
  bearing: number | null;
  timestamp: string;
}
