import type { Line, Mode, Notice } from './line';
import type {
  Coordinates,
  JourneyEnd,
  Location,
  StopReference,
} from './location';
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

export interface StreetLeg extends BaseLeg {
  mode: 'walk';
  walkMeters: number | null;
}

export interface TransitLeg extends BaseLeg, Line {
  tripId: string;
  direction: string;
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
}

export type Leg = StreetLeg | TransitLeg;

export interface Journey {
  /** A name-based UUID: equal ends, lines, stops and planned times give equal ids. */
  id: string;
  from: Location;
  to: Location;
  /** The planned departure, like the planned `arrival`. */
  departure: string;
  arrival: string;
  transfers: number;
  legs: Leg[];
  /** Provider ids for a refresh: none for a walk, several after a recovery. */
  itineraryIds: string[];
  savedAt: string | null;
  /** The time of the response that supplied the real-time fields. */
  lastRefreshedAt: string | null;
}

export interface TravelOptions {
  excludedModes: Mode[];
  extraTransferMinutes: number;
}

/** What the traveller asks for, before "Nu" and the current location are resolved. */
export interface JourneySearch {
  from: JourneyEnd;
  to: JourneyEnd;
  /** Epoch milliseconds; null means the moment at which the request is sent. */
  time: number | null;
  arriveBy: boolean;
  via: StopReference | null;
}

export interface RecentPlan {
  from: JourneyEnd;
  to: JourneyEnd;
  usedAt: string;
}
