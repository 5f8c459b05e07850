import type { LineDirection, Mode, StopReference } from '../../domain/types';
import type { PreparedRequest } from '../../services/TravelProvider';
import type {
  BadgeSnapshot,
  PlatformSnapshot,
  UpdateTime,
  WidgetSnapshot,
} from './snapshot';

export interface WatchStop {
  /** The watch sends it back in a board request. */
  stop: StopReference;
  /** The mode whose icon represents the stop. */
  mode: Mode;
  /** The town of a favourite, or the distance of a nearby stop. */
  caption: string | null;
}

export interface WatchJourneyStep {
  /** The step is the next one while start <= now < end. The first starts at 0. */
  startEpochSeconds: number;
  endEpochSeconds: number;
  /** The start of the expected minute, to which the next step counts down. Null when it is cancelled. */
  countdownEpochSeconds: number | null;
  /** From this instant until its end, the step taps the wrist once. */
  alertEpochSeconds: number | null;
  /** The vehicle to board. */
  badge: BadgeSnapshot | null;
  streetMode: 'walk' | 'bike' | null;
  /** "10:02": the planned time, or the expected time when early. */
  timeText: string;
  /** "+4" */
  delayText: string | null;
  platform: PlatformSnapshot | null;
  /** "Sprinter naar Zandvoort aan Zee" or "Uitstappen: Haarlem" */
  text: string;
  /** "vanaf Amsterdam Centraal" */
  caption: string | null;
  /** "Rijdt niet" or "Stopt niet in Delft" */
  warningText: string | null;
  /** A lesser warning: "Krappe overstap · 1 min" or "Reserveren verplicht". */
  noteText: string | null;
  /** "Gemist? 10:26 · aankomst 11:05" or "Laatste verbinding" */
  fallbackText: string | null;
}

export interface WatchJourney {
  id: string;
  /** The destination: "Haarlem". */
  title: string;
  /** "vanaf Rokin" */
  caption: string;
  /** "vr 5 mrt 09:46 – 10:21" */
  timeText: string;
  /** "Dit reisadvies vervalt" or "Overstap waarschijnlijk niet haalbaar" */
  warningText: string | null;
  /** From this instant the journey has ended. */
  endEpochSeconds: number;
  /** The time of the oldest data among the legs that are still ahead. */
  updatedAt: UpdateTime;
  steps: WatchJourneyStep[];
}

export interface GlanceStop {
  /** `BoardSnapshot.key` */
  key: string;
  stop: StopReference;
  isStation: boolean;
  lineFilter: LineDirection[];
}

/** What the Apple Watch glance needs to download by itself. Wear OS ignores it. */
export interface GlanceConfiguration {
  /** Swift replaces the parameters that name a position or a stop. */
  nearbyStopsRequest: PreparedRequest | null;
  boardRequest: PreparedRequest | null;
  disruptionsRequest: PreparedRequest | null;
  favourites: GlanceStop[];
}

/** What the phone pushes and the watch stores. */
export interface WatchState {
  version: number;
  /** The time of the push. */
  updatedAt: UpdateTime;
  favourites: WatchStop[];
  /** In order of departure. */
  journeys: WatchJourney[];
  snapshot: WidgetSnapshot;
  glanceConfiguration: GlanceConfiguration;
}
