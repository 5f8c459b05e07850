// Swift and Kotlin decode these types. Every field is present in the JSON, an
// absent value is null, and a name that ends in EpochSeconds is an integer.
import type { Mode, StopReference } from '../../domain/types';

/** Increment it for a change that existing native code cannot decode. */
export const PAYLOAD_VERSION = 1;

export interface UpdateTime {
  epochSeconds: number;
  /** From this instant the data is marked as stale. */
  staleEpochSeconds: number;
  /** From this instant `datedText` replaces `clockText`. */
  dayEndEpochSeconds: number;
  /** "09:56" */
  clockText: string;
  /** "5 mrt 09:56" */
  datedText: string;
}

export interface RowSnapshot {
  /** From this instant the row is hidden. Rows are sorted by it. */
  expiryEpochSeconds: number;
  mode: Mode;
  /** The badge text; when it is empty, the badge has only the mode icon. */
  line: string;
  /** "#RRGGBB", like `badgeTextColor`. */
  badgeColor: string;
  badgeTextColor: string;
  /** "Nieuw Sloten"; on an arrivals board, "uit Nieuw Sloten". */
  destination: string;
  /** "10:00" or "za 06:10": the planned time, or the expected time when early. */
  timeText: string;
  /** "+4" */
  delayText: string | null;
  /** "Spoor 9" or "Spoor 7a (was 5)" */
  platformText: string | null;
  hasPlatformChanged: boolean;
  /** "Rijdt niet", "Vervangende trein" or "Dienstregeling" */
  statusText: string | null;
  isCancelled: boolean;
  spokenLabel: string;
}

export interface BoardSnapshot {
  /** Identifies the stop and its line filter. */
  key: string;
  stop: StopReference;
  link: string;
  /** Null when no response has been received for this board. */
  updatedAt: UpdateTime | null;
  rows: RowSnapshot[];
  /** "Alleen jouw lijnen" when a line filter applies. */
  filterText: string | null;
  /** Explains an empty `rows`: "Geen vertrekken", "Niet beschikbaar". */
  emptyText: string;
  outOfDateText: string;
}

export interface DisruptionHeadline {
  /** "Utrecht Centraal – Gouda" */
  title: string;
  /** "Minder treinen door een seinstoring" */
  subtitle: string | null;
}

export interface DisruptionSummary {
  link: string;
  /** Null when no response has been received, like `count` and `expiryEpochSeconds`. */
  updatedAt: UpdateTime | null;
  count: number | null;
  /** From this instant `outOfDateText` replaces the count and the headlines. */
  expiryEpochSeconds: number | null;
  /** The first 2 counted disruptions. */
  headlines: DisruptionHeadline[];
  /** "2 treinstoringen", "Geen treinstoringen" or "Niet beschikbaar" */
  summaryText: string;
  outOfDateText: string;
}

export interface WidgetSnapshot {
  version: number;
  /** At most 3. Widget A shows the first, and Widget B shows all. */
  boards: BoardSnapshot[];
  /** Shown when `boards` is empty, with `emptyLink` as the tap target. */
  emptyText: string;
  emptyLink: string;
  disruptions: DisruptionSummary;
}
