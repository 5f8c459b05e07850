export const MODES = ['bus', 'tram', 'metro', 'train', 'ferry'] as const;
export type Mode = (typeof MODES)[number];

/** The fields that identify a line on a departure, a trip and a leg. */
export interface Line {
  mode: Mode;
  /** The badge text: "12", "F4", "IC", "SPR". Empty when it is unknown. */
  line: string;
  /** "#RRGGBB", or null for the mode's default colour. */
  lineColor: string | null;
  /** "Intercity", "Sprinter", or "Snelbus" for a replacement bus. Otherwise null. */
  trainCategory: string | null;
  /** True for a bus that runs instead of a train. */
  isReplacementBus: boolean;
  isReservationRequired: boolean;
}

/** One direction of one line at a stop. */
export interface LineDirection {
  mode: Mode;
  line: string;
  /** Null stands for all directions. */
  destination: string | null;
  /** Identifies the direction while no run has `destination`. */
  directionId?: string | null;
}

/** A plain-text operator message that is in effect. */
export interface Notice {
  title: string;
  /** Empty when `title` is the complete message. */
  text: string;
}
