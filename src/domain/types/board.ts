import type { Line, LineDirection, Mode, Notice } from './line';
import type { Coordinates, Stop } from './location';

export type BoardDirection = 'departures' | 'arrivals';

export interface Departure extends Line {
  stopId: string;
  tripId: string;
  /** On an arrivals board, the origin of the trip. */
  destination: string;
  plannedTime: string;
  /** Null unless `realtime` is true. */
  expectedTime: string | null;
  delayMin: number;
  platform: string | null;
  plannedPlatform: string | null;
  cancelled: boolean;
  realtime: boolean;
  /** True for a trip that is absent from the timetable and added in real time. */
  isAdded: boolean;
}

export interface Board {
  /** `stop.id` is the current id, which can differ from the requested id. */
  stop: Stop;
  departures: Departure[];
  notices: Notice[];
  nextCursor: string | null;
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
