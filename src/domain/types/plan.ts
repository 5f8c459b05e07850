import type { StreetLeg } from './journey';
import type { Mode } from './line';
import type { JourneyEnd, StopReference, StreetMode } from './location';

export const WALKING_SPEEDS = ['slow', 'normal', 'fast'] as const;
export type WalkingSpeed = (typeof WALKING_SPEEDS)[number];

export interface TravelOptions {
  excludedModes: Mode[];
  extraTransferMinutes: number;
  walkingSpeed: WalkingSpeed;
  isDirectOnly: boolean;
}

/** How the traveller reaches the first vehicle, and goes on from the last. */
export type StreetModes = Record<'from' | 'to', StreetMode>;

export interface PlanTime {
  /** Epoch milliseconds; null means the moment at which the request is sent. */
  time: number | null;
  arriveBy: boolean;
  /** True asks for the last journey of the night that ends at `time`. */
  isLastJourney?: boolean;
}

export interface StreetChoices {
  /** An end without a mode takes that of its place, otherwise "walk". */
  streetModes?: Partial<StreetModes>;
  /** The ride to the destination from the stop where the traveller left a bike. */
  parkedBikeLeg?: StreetLeg;
}

export interface PlanForm extends PlanTime, StreetChoices {
  from: JourneyEnd | null;
  to: JourneyEnd | null;
  via: StopReference | null;
}

/** What the traveller asks for, before "Nu" and the current location are resolved. */
export interface JourneySearch extends PlanForm {
  from: JourneyEnd;
  to: JourneyEnd;
}

export interface RecentPlan {
  from: JourneyEnd;
  to: JourneyEnd;
  usedAt: string;
}
