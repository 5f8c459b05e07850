import type { Line, LineDirection, Mode, Notice } from './line';
import type { Coordinates, Stop, StopReference } from './location';

export type BoardDirection = 'departures' | 'arrivals';

/** A link does not give the `kind` of its stop. */
export type BoardStop = StopReference & Partial<Pick<Stop, 'kind'>>;

/** One platform or side of the road. `name` and `town` are those of its stop. */
export interface BoardingPoint extends Coordinates {
  id: string;
  name: string;
  town: string;
}

export interface LaterCall {
  name: string;
  /** From 0 to 1; the stops with the most service have the highest value. */
  importance: number;
}

export interface Departure extends Line {
  /** The stop to which `boardingPoint` belongs. A station's board has several. */
  stopId: string;
  boardingPoint: BoardingPoint;
  tripId: string;
  /** Equal for the trips of one line in one direction, whatever their destination. */
  directionId: string | null;
  /** Where the vehicle really goes. On an arrivals board, the origin of the trip. */
  destination: string;
  /** The destination that a shortened trip does not reach; otherwise null. */
  plannedDestination: string | null;
  /** The later stops that allow alighting, the last included. Null when unknown. */
  laterCalls: LaterCall[] | null;
  plannedTime: string;
  /** Null unless `realtime` is true. */
  expectedTime: string | null;
  delayMin: number;
  platform: string | null;
  plannedPlatform: string | null;
  /** True when the vehicle does not call here, also for a skipped stop. */
  cancelled: boolean;
  /** True when the trip runs, but without this call. */
  isSkipped: boolean;
  realtime: boolean;
  /** True for a trip that is absent from the timetable and added in real time. */
  isAdded: boolean;
  /** The titles of the notices about this row's boarding point, line or trip. */
  noticeTitles: string[];
}

export interface Board {
  /** `stop.id` is the current id, which can differ from the requested id. */
  stop: Stop;
  departures: Departure[];
  notices: Notice[];
  /** All rows before this time are present. Null when the timetable has no later rows. */
  endTime: number | null;
}

export interface StoredStop extends Coordinates {
  stopId: string;
  stopName: string;
  town: string;
  kind: Stop['kind'];
  modes: Mode[];
}

export interface Favourite extends StoredStop {
  order: number;
  inWidget: boolean;
  /** The lines shown on the card, widgets and watch. Empty means all lines. */
  lineFilter: LineDirection[];
}

export interface RecentStop extends StoredStop {
  usedAt: string;
}
