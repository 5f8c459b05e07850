// Swift and Kotlin decode these types. Every field is present in the JSON, an
// absent value is null, and a name that ends in EpochSeconds is an integer.
import type { Mode, StopReference } from '../../domain/types';

/** Increment it for a change that existing native code cannot decode. */
export const PAYLOAD_VERSION = 2;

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

export interface BadgeSnapshot {
  mode: Mode;
  /** When it is empty, the badge has only the mode icon. */
  text: string;
  /** "#RRGGBB", like `textColor`. */
  color: string;
  textColor: string;
  /** True draws `color` as a border, around text in the theme's text colour. */
  isOutlined: boolean;
}

export interface PlatformSnapshot {
  /** "Spoor 9" or "Spoor 7a (was 5)" */
  text: string;
  /** "9" or "7a" */
  compactText: string;
  hasChanged: boolean;
}

export interface RowNote {
  /** "Reserveren verplicht" or "Vervangende trein"; " · " joins several. */
  text: string;
  /** One word for the most important of them: "Reserveren". */
  compactText: string;
}

export interface RowSnapshot {
  /** From this instant the row is hidden. Rows are sorted by it. */
  expiryEpochSeconds: number;
  badge: BadgeSnapshot;
  /** "Nieuw Sloten"; on an arrivals board, "uit Nieuw Sloten". */
  destination: string;
  /** "10:00" or "za 06:10": the planned time, or the expected time when early. */
  timeText: string;
  /** "+4" */
  delayText: string | null;
  platform: PlatformSnapshot | null;
  status: 'live' | 'scheduled' | 'cancelled';
  /** Null for "live"; else "Dienstregeling", "Rijdt niet" or "Stopt hier niet". */
  statusText: string | null;
  note: RowNote | null;
  spokenLabel: string;
}

export interface BoardSnapshot {
  /** Identifies the stop and its line filter. */
  key: string;
  stop: StopReference;
  link: string;
  /** Null when no response has been received for this board. */
  updatedAt: UpdateTime | null;
  /** "Vernieuwen mislukt" when a request after `updatedAt` has failed. */
  refreshErrorText: string | null;
  rows: RowSnapshot[];
  /** "Alleen jouw lijnen" when a line filter applies. */
  filterText: string | null;
  /** Explains an empty `rows`: "Geen vertrekken", "Halte niet gevonden". */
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
  /** "Vernieuwen mislukt" when a request after `updatedAt` has failed. */
  refreshErrorText: string | null;
  count: number | null;
  /** From this instant `outOfDateText` replaces the count and the headlines. */
  expiryEpochSeconds: number | null;
  /** The first 2 counted disruptions, in the phone's order. */
  headlines: DisruptionHeadline[];
  /** "2 treinstoringen", "Geen treinstoringen" or "Niet beschikbaar" */
  summaryText: string;
  outOfDateText: string;
}

export interface WidgetSnapshot {
  version: number;
  /** At most 3. The departures widget shows the first, and the favourites widget shows all. */
  boards: BoardSnapshot[];
  /** Shown when `boards` is empty, with `emptyLink` as the tap target. */
  emptyText: string;
  emptyLink: string;
  disruptions: DisruptionSummary;
}
