import type { Coordinates } from './location';

export const TRAIN_TYPES = [
  'all',
  'international',
  'highSpeed',
  'intercity',
  'stopping',
] as const;
export type TrainType = (typeof TRAIN_TYPES)[number];

export const END_KINDS = ['estimate', 'lowerBound', 'restOfDay'] as const;
export type EndKind = (typeof END_KINDS)[number];

export interface Timespan {
  start: string;
  end: string | null;
}

export interface SectionStation {
  name: string;
  coordinates: Coordinates | null;
}

/** The track on which trains are affected. */
export interface AffectedSection {
  /** In track order. A single station is itself the subject. */
  stations: SectionStation[];
  /** True when only trains from the first towards the last station are affected. */
  isOneWay: boolean;
  trainType: TrainType;
}

/** One situation, with every timespan in which it holds. */
export interface DisruptionPhase {
  /** In order of time; never empty. */
  timespans: Timespan[];
  /** What is wrong: "Minder treinen door een seinstoring". */
  title: string;
  /** "Tussen Heino en Raalte". Null when the entry's `section` says the same. */
  location: string | null;
  text: string;
  sections: AffectedSection[];
  alternativeTransport: string | null;
  additionalTravelTime: string | null;
  advices: string[];
}

export interface ReplacementBusStop {
  stationName: string;
  /** "Vanaf het busstation" */
  description: string;
}

export interface Disruption {
  id: string;
  type: 'disruption' | 'works';
  /** The title of the first phase, or of a calamity. */
  title: string;
  /** "Utrecht Centraal – Gouda". Empty for a calamity. */
  section: string;
  /** `start` and `end` span all phases. Null for a calamity. */
  start: string | null;
  /** Null when it is unknown. */
  end: string | null;
  /** What `end` means for type "disruption". Works end at a fixed time. */
  endKind: EndKind;
  /** Plain text; paragraphs are separated by a blank line. */
  text: string;
  /** An announcement is listed but not counted as a disruption. */
  isAnnouncement: boolean;
  /** The source lists a resolved disruption until the trains run normally. */
  isResolved: boolean;
  /** Every station of the lines in `section`, affected or not. */
  stationNames: string[];
  /** Empty for a calamity, which has no period or section. */
  phases: DisruptionPhase[];
  busStops: ReplacementBusStop[];
}

export interface DisruptionList {
  disruptions: Disruption[];
  /** False when an invalid row was dropped, so the list proves no absence. */
  isComplete: boolean;
}
