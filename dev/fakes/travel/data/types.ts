import type { Mode, Notice } from '../../../../src/domain/types';

/** The id of a stop is its name in kebab case, so stop names are unique. */
export type PointRow = [name: string, lat: number, lon: number];

type PerDirection<Value> = [outbound: Value, inbound: Value];

export interface LineDefinition {
  id: string;
  mode: Mode;
  line: string;
  operator: string;
  /** A divisor of 60, so that the timetable repeats every hour. */
  headwayMinutes: number;
  /** One stop of the line, and the minute past the hour at which a trip leaves it. */
  timingPoint: { stopId: string; minutes: PerDirection<number> };
  /** Whitespace-separated, in outbound order. */
  stopIds: string;
  platforms?: Record<string, PerDirection<string>>;
  isScheduleOnly?: boolean;
  notice?: Notice;
}

/** The real-time difference between a trip and its timetable. */
export interface Deviation {
  /** Less than the headway, so that the trips of a route stay in order. */
  delayMinutes: number;
  isCancelled?: boolean;
  platformsByStopId?: Record<string, string>;
}
