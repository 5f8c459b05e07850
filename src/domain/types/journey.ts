import type { Line, Notice } from './line';
import type { Coordinates, Location, StreetMode } from './location';
import type { EncodedPolyline, TripStop } from './trip';

export interface LegEnd extends Coordinates {
  stopId: string | null;
}

interface BaseLeg {
  fromName: string;
  toName: string;
  from: LegEnd;
  to: LegEnd;
  depPlanned: string;
  /** Null without real-time data, like `arrExpected`. */
  depExpected: string | null;
  arrPlanned: string;
  arrExpected: string | null;
  /** Null when the provider has no shape; the route then joins the stops. */
  geometry: EncodedPolyline | null;
}

/** A walk or a bike ride. */
export interface StreetLeg extends BaseLeg {
  mode: StreetMode;
  /** The distance, also of a bike ride. */
  walkMeters: number | null;
  /** The part of the leg's duration that is spent parking or collecting a bike. */
  parkingMinutes: number;
  /** In the order of the route; empty when the provider gives none. */
  streetNames: string[];
  /** Set under way, when the leg starts at its own time instead of with a vehicle. */
  hasFixedStart?: boolean;
}

export interface TransitLeg extends BaseLeg, Line {
  tripId: string;
  /** Where the vehicle really goes. */
  direction: string;
  /** The destination that a shortened trip does not reach; otherwise null. */
  plannedDestination: string | null;
  operator: string | null;
  platform: string | null;
  plannedPlatform: string | null;
  arrivalPlatform: string | null;
  plannedArrivalPlatform: string | null;
  /** The stops between `fromName` and `toName`, excluding both. */
  stops: TripStop[];
  cancelled: boolean;
  isFromSkipped: boolean;
  isToSkipped: boolean;
  /** True when the vehicle of the previous leg continues as this line. */
  isStaySeated: boolean;
  notices: Notice[];
  /** The provider's id for a refresh. Without one, the leg refreshes by its trip. */
  itineraryId: string | null;
  /** The time of the response that supplied this leg's real-time fields. */
  refreshedAt: string | null;
  /** When the traveller confirmed being on board, against the prediction. */
  caughtAt?: string;
}

export type Leg = StreetLeg | TransitLeg;

/** How to go on after missing one vehicle. */
export interface Fallback {
  /** The `getTransitLegKey` of that vehicle's leg. */
  legKey: string;
  /** From its boarding stop to the destination. Empty without a usable connection. */
  legs: Leg[];
  /** True when no connection follows that night. */
  isLastConnection: boolean;
  plannedAt: string;
}

export interface Journey {
  /** An opaque UUID. `isSameJourney` finds duplicates. */
  id: string;
  from: Location;
  to: Location;
  /** The planned departure, like the planned `arrival`. */
  departure: string;
  arrival: string;
  transfers: number;
  legs: Leg[];
  /** At most one for each boarding; read them with `getFallback`. */
  fallbacks: Fallback[];
  savedAt: string | null;
  /** The oldest `refreshedAt` of the legs; without a vehicle, the time of planning. */
  lastRefreshedAt: string | null;
}

/** A link supplies only the id of a saved journey. */
export type JourneyReference = Journey | Pick<Journey, 'id'>;
