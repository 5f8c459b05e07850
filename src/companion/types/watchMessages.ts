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
import type { WatchStop } from './watchState';

export type WatchRequest = { version: number } & (
  | { type: 'board'; stop: StopReference; direction: BoardDirection }
  | { type: 'nearby'; position: Coordinates }
  | { type: 'disruptions' }
  | { type: 'glance'; position: Coordinates }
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
}

export interface GlanceReply {
  type: 'glance';
  updatedAt: UpdateTime;
  /** The board of the nearest stop; null shows `emptyText`. */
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
  | GlanceReply
  | StateReply
  | ErrorReply;

export type WatchReply = { version: number } & WatchReplyBody;
