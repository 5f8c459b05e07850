import type {
  BoardDirection,
  Coordinates,
  StopReference,
} from '../../domain/types';
import type {
  BoardSnapshot,
  DisruptionHeadline,
  DisruptionSummary,
  UpdateTime,
} from './snapshot';
import type { WatchJourney, WatchStop } from './watchState';

export interface WatchPosition extends Coordinates {
  /** The instant at which the position was measured. */
  epochSeconds: number;
}

export type WatchRequest = { version: number } & (
  | { type: 'board'; stop: StopReference; direction: BoardDirection }
  | { type: 'nearby'; position: Coordinates }
  | { type: 'disruptions' }
  | { type: 'journey'; journeyId: string }
  | { type: 'glance'; position: WatchPosition | null }
  | { type: 'state' }
);

export interface BoardReply {
  type: 'board';
  board: BoardSnapshot;
}

export interface NearbyReply {
  type: 'nearby';
  updatedAt: UpdateTime;
  /** At most 5, nearest first. */
  stops: WatchStop[];
  emptyText: string;
}

export interface WatchDisruption extends DisruptionHeadline {
  id: string;
  kind: 'disruption' | 'works' | 'announcement';
  /** "Storing", "Werkzaamheden" or "Mededeling" */
  kindText: string;
  /** "Tot vr 5 mrt 12:00" */
  periodText: string | null;
  text: string;
}

export interface DisruptionsReply {
  type: 'disruptions';
  updatedAt: UpdateTime;
  items: WatchDisruption[];
  /** "Nog 85 op je telefoon" when `items` is truncated. */
  overflowText: string | null;
  emptyText: string;
  /** Replaces `emptyText` once the reply is stale or a later request has failed. */
  outOfDateText: string;
}

export interface JourneyReply {
  type: 'journey';
  /** The time of the reply. A state that is pushed later replaces it. */
  updatedAt: UpdateTime;
  /** Null when the journey is no longer saved. */
  journey: WatchJourney | null;
}

/** Wear OS requests it from the phone. Apple Watch builds it from its own download. */
export interface GlanceReply {
  type: 'glance';
  /**
   * Until this instant `board` is that of the nearest stop. Null when it is that
   * of the widgets' first favourite.
   */
  positionExpiryEpochSeconds: number | null;
  /** Null shows `emptyText`. */
  board: BoardSnapshot | null;
  emptyText: string;
  disruptions: DisruptionSummary;
}

/** An acknowledgement: the state exceeds a message, so it arrives as a push. */
export interface StateReply {
  type: 'state';
}

export type WatchErrorCode =
  | 'invalidRequest'
  | 'unsupportedVersion'
  | 'offline'
  | 'notFound'
  | 'notConfigured'
  | 'unavailable';

export interface ErrorReply {
  type: 'error';
  code: WatchErrorCode;
  /** The cause, for the traveller. */
  errorText: string;
}

export type WatchReplyBody =
  | BoardReply
  | NearbyReply
  | DisruptionsReply
  | JourneyReply
  | GlanceReply
  | StateReply
  | ErrorReply;

export type WatchReply = { version: number } & WatchReplyBody;
